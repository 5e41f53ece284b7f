/** A decorative bar of coloured segments, each a `fraction` of its length. */

import PropTypes from 'prop-types';
import { View } from 'react-native';
import { useTheme } from '../../context/ThemeContext';
import createThemedStyles from '../../design-system/createThemedStyles';
import { stylePropType } from '../../design-system/propTypes';
import { radii } from '../../design-system/spacing';

const useStyles = createThemedStyles(({ colors }) => ({
  track: {
    height: 10,
    borderRadius: radii.full,
    flexDirection: 'row',
    gap: 2,
    backgroundColor: colors.surfaceMuted,
  },
  segment: { flexShrink: 1, borderRadius: radii.full },
}));

function ProportionBar({ segments, style = undefined }) {
  const styles = useStyles();
  const { colors } = useTheme();
  return (
    <View aria-hidden style={[styles.track, style]}>
      {segments
        .filter(({ fraction }) => fraction > 0)
        .map(({ fraction, color }) => (
          <View
            key={color}
            style={[
              styles.segment,
              { width: `${100 * fraction}%`, backgroundColor: colors[color] },
            ]}
          />
        ))}
    </View>
  );
}

ProportionBar.propTypes = {
  segments: PropTypes.arrayOf(
    PropTypes.shape({ fraction: PropTypes.number.isRequired, color: PropTypes.string.isRequired }),
  ).isRequired,
  style: stylePropType,
};

export default ProportionBar;
