/** The choice between Practice and 18-Hole Play. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../design-system/components/AppText';
import Icon from '../../../design-system/components/Icon';
import RadioCard from '../../../design-system/components/RadioCard';
import { spacing } from '../../../design-system/spacing';
import { HOLE_DISTANCE_RANGE_M } from '../../../domain/green/createRound';
import { GREEN_MODES } from '../../../domain/settings';
import useFormatter from '../../../hooks/useFormatter';

const MODE_ICONS = { practice: 'repeat', play18: 'flag' };

const styles = StyleSheet.create({
  modes: { flexDirection: 'row', gap: spacing.sm },
});

function ModePicker({ mode, onChange }) {
  const { t } = useTranslation('green');
  const { formatTargetDistance } = useFormatter();
  const shortest = formatTargetDistance(HOLE_DISTANCE_RANGE_M.min);
  const longest = formatTargetDistance(HOLE_DISTANCE_RANGE_M.max);
  const range = `${Math.round(shortest.value)}–${Math.round(longest.value)} ${longest.unit}`;

  return (
    <View role="radiogroup" aria-label={t('startingLine.mode')} style={styles.modes}>
      {GREEN_MODES.map(option => {
        const isSelected = option === mode;
        const icon = (
          <Icon
            name={isSelected ? MODE_ICONS[option] : `${MODE_ICONS[option]}-outline`}
            color={isSelected ? 'primaryText' : 'textSecondary'}
          />
        );
        return (
          <RadioCard
            key={option}
            testID={`green-mode-${option}`}
            heading={icon}
            isSelected={isSelected}
            onPress={() => onChange(option)}
          >
            <View>
              <AppText variant="headline">{t(`modes.${option}.name`)}</AppText>
              <AppText variant="caption" color="textSecondary">
                {t(`modes.${option}.description`, { range })}
              </AppText>
            </View>
          </RadioCard>
        );
      })}
    </View>
  );
}

ModePicker.propTypes = {
  mode: PropTypes.oneOf(GREEN_MODES).isRequired,
  onChange: PropTypes.func.isRequired,
};

export default ModePicker;
