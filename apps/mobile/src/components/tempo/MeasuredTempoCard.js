/** The golfer's mean tempo in the latest session that measured it, and the nearest preset. */

import { subDays } from 'date-fns/subDays';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import AppText from '../../design-system/components/AppText';
import Button from '../../design-system/components/Button';
import Card from '../../design-system/components/Card';
import Chip from '../../design-system/components/Chip';
import MetricValue from '../../design-system/components/MetricValue';
import { sizes, spacing } from '../../design-system/spacing';
import { summarizePutts } from '../../domain/statistics';
import { findNearestPreset } from '../../domain/tempo';
import useRecordQuery from '../../hooks/useRecordQuery';
import useSettings from '../../hooks/useSettings';
import { formatTempoRatio } from '../../i18n/createFormatter';

const WINDOW_DAYS = 30;

const styles = StyleSheet.create({
  card: { gap: spacing.xs },
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: spacing.sm,
  },
  adopted: { minHeight: sizes.touchTarget, justifyContent: 'center' },
});

async function queryLatestTempo(records) {
  const activity = await records.listActivitySince(subDays(new Date(), WINDOW_DAYS));
  return activity.map(({ putts }) => summarizePutts(putts).tempo).find(Boolean) ?? null;
}

export default function MeasuredTempoCard() {
  const { t } = useTranslation('tempo');
  const { tempoBpm, tempoRatio, updateSettings } = useSettings();
  const { data: tempo } = useRecordQuery(queryLatestTempo);

  function renderTempo() {
    const backstrokeMs = Math.round(tempo.backstrokeMs.mean);
    const forwardMs = Math.round(tempo.forwardMs.mean);
    const { bpm, ratio } = findNearestPreset({ backstrokeMs, forwardMs });
    const isAdopted = bpm === tempoBpm && ratio === tempoRatio;
    return (
      <>
        <View style={styles.row}>
          <MetricValue size={32} value={formatTempoRatio(tempo.ratio)} />
          {isAdopted ? (
            <Chip
              variant="tonal"
              icon="checkmark-circle"
              iconColor="success"
              label={t('measured.adopted')}
              style={styles.adopted}
            />
          ) : (
            <Button
              isCompact
              testID="adopt-tempo"
              variant="tonal"
              label={t('measured.adopt', { bpm, ratio })}
              onPress={() => updateSettings({ tempoBpm: bpm, tempoRatio: ratio })}
            />
          )}
        </View>
        <AppText variant="bodySmall" color="textSecondary">
          {t('measured.value', { backstrokeMs, forwardMs })}
        </AppText>
      </>
    );
  }

  return (
    <Card testID="measured-tempo" padding="dense" style={styles.card}>
      <AppText role="heading" variant="bodyStrong">
        {t('measured.title')}
      </AppText>
      {tempo ? (
        renderTempo()
      ) : (
        <AppText variant="bodySmall" color="textSecondary">
          {t('measured.empty')}
        </AppText>
      )}
    </Card>
  );
}
