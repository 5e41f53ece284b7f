/** The slow-motion replay of one putt. */

import { useCallback } from 'react';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import PuttReplay from '../../components/review/PuttReplay';
import RecordFallback from '../../components/review/RecordFallback';
import useRecordQuery from '../../hooks/useRecordQuery';

export default function ReplayScreen() {
  const { t } = useTranslation('replay');
  const navigation = useNavigation();
  const { puttId, captureRouteName } = useRoute().params;
  const query = useCallback(records => records.getPutt(puttId), [puttId]);
  const { data: putt, status, reload } = useRecordQuery(query);
  const leaveScreen = () => navigation.goBack();
  const requestNextPutt = () =>
    navigation.popTo(captureRouteName, { isNextPuttRequested: true }, { merge: true });

  if (!putt) {
    return (
      <RecordFallback
        title={t('title')}
        deletedTitle={t('deleted')}
        status={status}
        onRetry={reload}
        onLeave={leaveScreen}
      />
    );
  }
  return (
    <PuttReplay
      key={putt.id}
      putt={putt}
      leaveLabel={t(captureRouteName ? 'nextPutt' : 'common:done')}
      onLeave={captureRouteName ? requestNextPutt : leaveScreen}
    />
  );
}
