/** Compares a round's complete holes, of which it needs one, with the chosen baseline. */

import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import AppText from '../../../design-system/components/AppText';
import Card from '../../../design-system/components/Card';
import SegmentedControl from '../../../design-system/components/SegmentedControl';
import { spacing } from '../../../design-system/spacing';
import { computeStrokesGained, summarizeRound } from '../../../domain/green/roundStatistics';
import { STROKES_GAINED_BASELINES } from '../../../domain/settings';
import useSettings from '../../../hooks/useSettings';
import { formatSignedNumber } from '../../../i18n/createFormatter';
import { roundPropType } from '../propTypes';
import StatisticsRow from '../StatisticsRow';

const styles = StyleSheet.create({
  card: { gap: spacing.dense },
});

function StrokesGainedCard({ round }) {
  const { t } = useTranslation('green');
  const baseline = useSettings(settings => settings.strokesGainedBaseline);
  const updateSettings = useSettings(settings => settings.updateSettings);
  const { threePuttCount, meanPuttCount } = summarizeRound(round);
  const strokesGained = formatSignedNumber(computeStrokesGained(round, baseline), 1);
  return (
    <Card style={styles.card}>
      <StatisticsRow
        size={32}
        statistics={[
          { name: 'strokes-gained', label: t('summary.strokesGained'), value: strokesGained },
          { name: 'mean-putts', label: t('summary.puttsPerHole'), value: meanPuttCount.toFixed(2) },
          { name: 'three-putts', label: t('summary.threePutts'), value: threePuttCount },
        ]}
      />
      <SegmentedControl
        label={t('summary.baseline')}
        options={STROKES_GAINED_BASELINES.map(value => ({
          value,
          label: t(`summary.baselines.${value}`),
        }))}
        value={baseline}
        onChange={strokesGainedBaseline => updateSettings({ strokesGainedBaseline })}
      />
      <AppText variant="caption" color="textSecondary">
        {t('summary.strokesGainedNote')}
      </AppText>
    </Card>
  );
}

StrokesGainedCard.propTypes = {
  round: roundPropType.isRequired,
};

export default StrokesGainedCard;
