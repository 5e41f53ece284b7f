/** Green play: loads the round in progress with `roundId`, and plays it. */

import { useCallback, useState } from 'react';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import GreenPlay from '../../components/green/play/GreenPlay';
import RecordFallback from '../../components/review/RecordFallback';
import useRecordQuery from '../../hooks/useRecordQuery';
import useSettings from '../../hooks/useSettings';
import { loadRound } from '../../services/greenRounds';

export default function GreenPlayScreen() {
  const { t } = useTranslation('green');
  const navigation = useNavigation();
  const { roundId } = useRoute().params;
  const customAim = useSettings(settings => settings.greenAim);
  // Play holds the round from the first read on, so later putts cause no further reads.
  const [loadedRound, setLoadedRound] = useState(null);
  const query = useCallback(
    async records => loadedRound ?? loadRound(records, await records.getRound(roundId), customAim),
    [customAim, loadedRound, roundId],
  );
  const { data, status, reload } = useRecordQuery(query);
  if (data && !loadedRound) {
    setLoadedRound(data);
  }

  return loadedRound ? (
    <GreenPlay loadedRound={loadedRound} />
  ) : (
    <RecordFallback
      title={t('play.title')}
      deletedTitle={t('summary.deleted')}
      status={status}
      onRetry={reload}
      onLeave={() => navigation.goBack()}
    />
  );
}
