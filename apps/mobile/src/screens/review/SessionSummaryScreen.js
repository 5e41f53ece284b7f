/** One session's statistics, note and putts, with sharing and deletion. */

import { useCallback } from 'react';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import DeleteSessionButton from '../../components/review/DeleteSessionButton';
import PuttList from '../../components/review/PuttList';
import RecordFallback from '../../components/review/RecordFallback';
import SessionOverview from '../../components/review/SessionOverview';
import ShareSessionButton from '../../components/review/ShareSessionButton';
import BottomActionBar from '../../design-system/components/BottomActionBar';
import Button from '../../design-system/components/Button';
import NavigationHeader from '../../design-system/components/NavigationHeader';
import Screen from '../../design-system/components/Screen';
import { summarizePutts } from '../../domain/statistics';
import useFormatter from '../../hooks/useFormatter';
import useRecordQuery from '../../hooks/useRecordQuery';
import formatSessionTarget from '../../i18n/formatSessionTarget';

async function loadSession(records, sessionId) {
  const [session, putts] = await Promise.all([
    records.getSession(sessionId),
    records.listPutts(sessionId),
  ]);
  return session && { session, putts, summary: summarizePutts(putts) };
}

export default function SessionSummaryScreen() {
  const { t } = useTranslation('session');
  const formatter = useFormatter();
  const navigation = useNavigation();
  const { sessionId } = useRoute().params;
  const query = useCallback(records => loadSession(records, sessionId), [sessionId]);
  const { data, status, reload } = useRecordQuery(query);
  const leaveScreen = () => navigation.goBack();

  if (!data) {
    return (
      <RecordFallback
        title={t('title')}
        deletedTitle={t('deleted.title')}
        status={status}
        onRetry={reload}
        onLeave={leaveScreen}
      />
    );
  }

  const { session, putts, summary } = data;
  const subtitleParts = [
    formatter.formatDay(session.startedAt),
    t('common:puttCount', { count: summary.puttCount }),
    formatSessionTarget(session, summary, formatter),
  ];
  const header = (
    <NavigationHeader
      title={t('title')}
      subtitle={subtitleParts.filter(Boolean).join(' · ')}
      onLeave={leaveScreen}
      action={<DeleteSessionButton sessionId={sessionId} onDeleted={leaveScreen} />}
    />
  );
  const canShare = summary.puttCount > 0;
  const footer = (
    <BottomActionBar hasEqualWidths>
      <Button
        variant={canShare ? 'tonal' : 'primary'}
        label={t('common:done')}
        onPress={leaveScreen}
      />
      {canShare && <ShareSessionButton {...data} />}
    </BottomActionBar>
  );

  return (
    <Screen testID="session-summary" isScrollable={false} header={header} footer={footer}>
      <PuttList putts={putts} header={<SessionOverview {...data} />} />
    </Screen>
  );
}
