/** The five green speeds, by stimp. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import AppText from '../../../design-system/components/AppText';
import PressableScale from '../../../design-system/components/PressableScale';
import createThemedStyles from '../../../design-system/createThemedStyles';
import { radii, spacing } from '../../../design-system/spacing';
import { createNumeralStyle } from '../../../design-system/typography';
import { getStimpFt, SPEED_LEVELS } from '../../../domain/green/createRound';
import { DENSE_TEXT_PROPS } from '../../denseText';

const useStyles = createThemedStyles(({ colors, controlEdge }) => ({
  options: { flexDirection: 'row', gap: spacing.xs },
  option: {
    ...controlEdge,
    flex: 1,
    minHeight: 62,
    borderRadius: radii.control,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.surfaceMuted,
  },
  selected: { backgroundColor: colors.secondary },
  stimp: createNumeralStyle(28),
}));

function SpeedPicker({ label, speedLevel, onChange }) {
  const styles = useStyles();
  const { t } = useTranslation('green');
  return (
    <View role="radiogroup" aria-label={label} style={styles.options}>
      {SPEED_LEVELS.map(level => {
        const isSelected = level === speedLevel;
        const name = t(`speeds.${level}`);
        return (
          <PressableScale
            key={level}
            role="radio"
            aria-checked={isSelected}
            aria-label={`${t('common:stimp', { value: getStimpFt(level) })}, ${name}`}
            onPress={() => onChange(level)}
            style={[styles.option, isSelected && styles.selected]}
          >
            <AppText
              allowFontScaling={false}
              color={isSelected ? 'onSecondary' : 'textPrimary'}
              style={styles.stimp}
            >
              {getStimpFt(level)}
            </AppText>
            <AppText
              variant="caption"
              color={isSelected ? 'onSecondary' : 'textSecondary'}
              numberOfLines={1}
              adjustsFontSizeToFit
              {...DENSE_TEXT_PROPS}
            >
              {name}
            </AppText>
          </PressableScale>
        );
      })}
    </View>
  );
}

SpeedPicker.propTypes = {
  label: PropTypes.string.isRequired,
  speedLevel: PropTypes.number.isRequired,
  onChange: PropTypes.func.isRequired,
};

export default SpeedPicker;
