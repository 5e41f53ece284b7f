import { useCallback, useState } from 'react';
import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../context/RuntimeContext';
import { hasPutts } from '../../domain/green/roundRules';
import { loadRound, saveRound, startRound } from '../../services/greenRounds';
import useRecordQuery from '../useRecordQuery';
import useSettings from '../useSettings';
import useToast from '../useToast';

/**
 * Opens Green play with a new round or the one in progress. A new round ends that one, so
 * `isConfirming` asks first when it is an 18-hole round.
 * @param {'navigate' | 'replace'} navigationMethod
 */
export default function useRoundLauncher(navigationMethod) {
  const { t } = useTranslation('green');
  const navigation = useNavigation();
  const { records } = useServices();
  const showToast = useToast();
  const customAim = useSettings(settings => settings.greenAim);
  const practiceDistanceM = useSettings(settings => settings.greenPracticeDistanceM);
  const [pendingOptions, setPendingOptions] = useState(null);
  const [isStarting, setIsStarting] = useState(false);

  const { data, status, reload } = useRecordQuery(
    useCallback(
      async source => loadRound(source, await source.findRoundInProgress(), customAim),
      [customAim],
    ),
  );
  const openRound = data && hasPutts(data.round) ? data.round : null;
  const openGreenPlay = round => navigation[navigationMethod]('GreenPlay', { roundId: round.id });

  async function launchRound(options) {
    setPendingOptions(null);
    setIsStarting(true);
    try {
      openGreenPlay(await startRound(records, { ...options, practiceDistanceM }, customAim));
    } catch {
      showToast({ tone: 'error', message: t('startingLine.startError') });
    }
    setIsStarting(false);
  }

  /** A round whose last putt was stored just before the app stopped only needs to be saved. */
  async function resumeRound() {
    if (openRound.state === 'in_progress') {
      openGreenPlay(openRound);
      return;
    }
    try {
      await saveRound(records, openRound);
      navigation[navigationMethod]('RoundSummary', { sessionId: openRound.sessionId });
    } catch {
      showToast({ tone: 'error', message: t('play.saveError') });
    }
  }

  return {
    openRound,
    status,
    reload,
    isStarting,
    isConfirming: pendingOptions !== null,
    /** @param {{mode: string, settings: object}} options */
    requestRound: options =>
      openRound?.mode === 'play18' ? setPendingOptions(options) : launchRound(options),
    confirmRound: () => launchRound(pendingOptions),
    cancelRound: () => setPendingOptions(null),
    resumeRound,
  };
}
