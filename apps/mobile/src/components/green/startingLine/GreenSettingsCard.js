/** The pickers for green speed, slope and firmness. */

import PropTypes from 'prop-types';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../../design-system/components/AppText';
import Card from '../../../design-system/components/Card';
import SegmentedControl from '../../../design-system/components/SegmentedControl';
import { spacing } from '../../../design-system/spacing';
import { SLOPES_PCT } from '../../../domain/green/createRound';
import { GREEN_FIRMNESS_LEVELS, GREEN_SLOPES } from '../../../domain/settings';
import useSettings from '../../../hooks/useSettings';
import SpeedPicker from './SpeedPicker';

const styles = StyleSheet.create({
  card: { gap: spacing.dense },
  field: { gap: spacing.sm },
  heading: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: spacing.sm,
  },
});

function Field({ label, hint = '', children }) {
  return (
    <View style={styles.field}>
      <View style={styles.heading}>
        <AppText variant="label">{label}</AppText>
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      </View>
      {children}
    </View>
  );
}

Field.propTypes = {
  label: PropTypes.string.isRequired,
  hint: PropTypes.string,
  children: PropTypes.node.isRequired,
};

export default function GreenSettingsCard() {
  const { t } = useTranslation('green');
  const { greenSpeedLevel, greenSlope, greenFirmness, greenMode, updateSettings } = useSettings();
  const createOptions = (values, group) =>
    values.map(value => ({ value, label: t(`${group}.${value}`) }));
  const slopeHint =
    greenMode === 'play18' ? t('startingLine.randomSlope') : `${SLOPES_PCT[greenSlope]}%`;

  return (
    <Card style={styles.card}>
      <Field label={t('startingLine.speed')} hint={t('startingLine.speedHint')}>
        <SpeedPicker
          label={t('startingLine.speed')}
          speedLevel={greenSpeedLevel}
          onChange={level => updateSettings({ greenSpeedLevel: level })}
        />
      </Field>
      <Field label={t('slope')} hint={slopeHint}>
        <SegmentedControl
          label={t('slope')}
          options={createOptions(GREEN_SLOPES, 'slopes')}
          value={greenSlope}
          onChange={slope => updateSettings({ greenSlope: slope })}
        />
      </Field>
      <Field label={t('startingLine.firmness')}>
        <SegmentedControl
          label={t('startingLine.firmness')}
          options={createOptions(GREEN_FIRMNESS_LEVELS, 'firmnessLevels')}
          value={greenFirmness}
          onChange={firmness => updateSettings({ greenFirmness: firmness })}
        />
      </Field>
    </Card>
  );
}
