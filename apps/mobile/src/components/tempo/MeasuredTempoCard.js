/** The golfer's mean tempo in the latest session that measured it, and the nearest preset. */

import { subDays } from 'date-fns/subDays';
import { useTranslation } from 'react-i18next';
import Button from '../../design-system/components/Button';
import Card from '../../design-system/components/Card';
import ListRow from '../../design-system/components/ListRow';
import { computeMeanTempo, findNearestPreset } from '../../domain/tempo';
import useRecordQuery from '../../hooks/useRecordQuery';
import useSettings from '../../hooks/useSettings';

const WINDOW_DAYS = 30;

async function queryLatestTempo(records) {
  const activity = await records.listActivitySince(subDays(new Date(), WINDOW_DAYS));
  return activity.map(({ putts }) => computeMeanTempo(putts)).find(Boolean) ?? null;
}

export default function MeasuredTempoCard() {
  const { t } = useTranslation('tempo');
  const { tempoBpm, tempoRatio, updateSettings } = useSettings();
  const { data: tempo } = useRecordQuery(queryLatestTempo);

  if (!tempo) {
    return (
      <Card padding="horizontal">
        <ListRow title={t('measured.title')} subtitle={t('measured.empty')} />
      </Card>
    );
  }

  const { bpm, ratio } = findNearestPreset(tempo);
  const isAdopted = bpm === tempoBpm && ratio === tempoRatio;
  return (
    <Card padding="horizontal">
      <ListRow
        title={t('measured.title')}
        subtitle={t('measured.value', {
          backstrokeMs: Math.round(tempo.backstrokeMs),
          forwardMs: Math.round(tempo.forwardMs),
        })}
        trailing={
          <Button
            isCompact
            variant="tonal"
            label={isAdopted ? t('measured.adopted') : t('measured.adopt', { bpm, ratio })}
            isDisabled={isAdopted}
            onPress={() => updateSettings({ tempoBpm: bpm, tempoRatio: ratio })}
          />
        }
      />
    </Card>
  );
}
