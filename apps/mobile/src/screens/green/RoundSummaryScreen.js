/** The summary of the round, in either mode, that was played in the session with `sessionId`. */

import { useCallback } from 'react';
import { useNavigation, useRoute } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import ReplaceRoundSheet from '../../components/green/ReplaceRoundSheet';
import RoundOverview from '../../components/green/summary/RoundOverview';
import ShareRoundButton from '../../components/green/summary/ShareRoundButton';
import AdSlot from '../../components/premium/AdSlot';
import DeleteSessionButton from '../../components/review/DeleteSessionButton';
import RecordFallback from '../../components/review/RecordFallback';
import BottomActionBar from '../../design-system/components/BottomActionBar';
import Button from '../../design-system/components/Button';
import Card from '../../design-system/components/Card';
import ListRow from '../../design-system/components/ListRow';
import NavigationHeader from '../../design-system/components/NavigationHeader';
import Screen from '../../design-system/components/Screen';
import { hasPutts } from '../../domain/green/roundRules';
import { listRoundStrokes } from '../../domain/green/strokes';
import { isVirtualGreenRegion } from '../../domain/region';
import useRoundLauncher from '../../hooks/green/useRoundLauncher';
import useFormatter from '../../hooks/useFormatter';
import useRecordQuery from '../../hooks/useRecordQuery';
import useSettings from '../../hooks/useSettings';
import { formatRoundSettings } from '../../i18n/greenText';
import { loadRound } from '../../services/greenRounds';

async function loadSummary(records, sessionId, customAim) {
  const session = await records.getSession(sessionId);
  const loaded = await loadRound(records, await records.getSessionRound(sessionId), customAim);
  if (!session || !loaded) {
    return null;
  }
  const { round, putts } = loaded;
  return { round, strokes: listRoundStrokes(round, putts), startedAt: session.startedAt };
}

export default function RoundSummaryScreen() {
  const { t } = useTranslation('green');
  const { formatDate, formatDay } = useFormatter();
  const navigation = useNavigation();
  const { sessionId } = useRoute().params;
  const customAim = useSettings(settings => settings.greenAim);
  const canPlay = useSettings(settings => isVirtualGreenRegion(settings.region));
  const launcher = useRoundLauncher('replace');
  const { data, status, reload } = useRecordQuery(
    useCallback(records => loadSummary(records, sessionId, customAim), [customAim, sessionId]),
  );
  const leaveScreen = () => navigation.goBack();

  if (!data) {
    return (
      <RecordFallback
        title={t('modes.play18.summary')}
        deletedTitle={t('summary.deleted')}
        status={status}
        onRetry={reload}
        onLeave={leaveScreen}
      />
    );
  }

  const { round, strokes, startedAt } = data;
  const { mode, settings } = round;
  const isResumable = round.state === 'in_progress' && launcher.openRound?.id === round.id;
  const header = (
    <NavigationHeader
      leaveKind="close"
      title={t(`modes.${mode}.summary`)}
      subtitle={formatRoundSettings(t, round)}
      onLeave={leaveScreen}
      action={hasPutts(round) && <ShareRoundButton {...data} />}
    />
  );
  const footer = (
    <BottomActionBar hasEqualWidths>
      <Button variant="tonal" label={t('common:done')} onPress={leaveScreen} />
      {canPlay && isResumable && (
        <Button icon="play" label={t('resume')} onPress={launcher.resumeRound} />
      )}
      {canPlay && !isResumable && (
        <Button
          icon="refresh"
          label={t('summary.playAgain')}
          isDisabled={launcher.status !== 'ready'}
          isLoading={launcher.isStarting}
          onPress={() => launcher.requestRound({ mode, settings })}
        />
      )}
    </BottomActionBar>
  );

  return (
    <Screen testID="round-summary" header={header} footer={footer}>
      <RoundOverview round={round} strokes={strokes} />
      <Card padding="horizontal">
        <ListRow
          icon="calendar-outline"
          title={`${formatDay(startedAt)} · ${formatDate(startedAt, 'time')}`}
          trailing={<DeleteSessionButton sessionId={sessionId} onDeleted={leaveScreen} />}
        />
      </Card>
      {round.state !== 'in_progress' && <AdSlot />}
      <ReplaceRoundSheet launcher={launcher} />
    </Screen>
  );
}
