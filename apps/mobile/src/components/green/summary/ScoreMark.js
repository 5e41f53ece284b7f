/** A hole's putts: a circle for one, a square for three or more, and a dash before any. */

import PropTypes from 'prop-types';
import { View } from 'react-native';
import AppText from '../../../design-system/components/AppText';
import createThemedStyles from '../../../design-system/createThemedStyles';
import { radii } from '../../../design-system/spacing';
import { countHolePutts } from '../../../domain/green/roundStatistics';
import { holePropType } from '../propTypes';

const TEXT_COLORS = { circle: 'onPrimary', square: 'onSecondary', plain: 'textPrimary' };

const useStyles = createThemedStyles(({ colors }) => ({
  mark: { paddingHorizontal: 2, alignItems: 'center', justifyContent: 'center' },
  circle: { borderRadius: radii.full, backgroundColor: colors.primary },
  square: { borderRadius: 5, backgroundColor: colors.secondary },
  plain: {},
}));

function getShape(hole, puttCount) {
  if (puttCount >= 3) {
    return 'square';
  }
  return puttCount === 1 && hole.holed ? 'circle' : 'plain';
}

function ScoreMark({ hole, size = 20, ...textProps }) {
  const styles = useStyles();
  const puttCount = countHolePutts(hole);
  const shape = getShape(hole, puttCount);
  return (
    <View style={[styles.mark, styles[shape], { minWidth: size, minHeight: size }]}>
      <AppText variant="label" color={TEXT_COLORS[shape]} {...textProps}>
        {puttCount === 0 ? '–' : `${puttCount}${hole.holed ? '' : '*'}`}
      </AppText>
    </View>
  );
}

ScoreMark.propTypes = {
  hole: holePropType.isRequired,
  size: PropTypes.number,
};

export default ScoreMark;
