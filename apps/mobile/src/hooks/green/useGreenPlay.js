import { useEffect, useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { planIdealPutt } from '../../domain/green/strokes';
import { formatSpokenLie, formatSpokenOutcome } from '../../i18n/greenText';
import useCapture from '../capture/useCapture';
import useSpeech from '../capture/useSpeech';
import useFormatter from '../useFormatter';
import useAim from './useAim';
import useEmptyRoundCleanup from './useEmptyRoundCleanup';
import usePlayback from './usePlayback';
import useResultTimeout from './useResultTimeout';
import useRound from './useRound';
import useRoundExit from './useRoundExit';

// The server's limit for a putt of a green session.
const MAX_TARGET_DISTANCE_M = 100;

/**
 * Plays a round: each measured putt is added to it, rolled out and announced. Capture is held
 * until the next lie is shown, and while `isSheetOpen`. `lie` is the one on screen.
 */
export default function useGreenPlay(loadedRound, isSheetOpen) {
  const { t } = useTranslation('green');
  const formatter = useFormatter();
  const { speakText } = useSpeech();
  const { round, latestStrokes, nextLie, addPutt, hasSaveError, retrySave } = useRound(loadedRound);
  const { isExiting, finishRound, leaveRound } = useRoundExit(round);

  const lastStroke = latestStrokes[latestStrokes.length - 1];
  const playback = usePlayback(lastStroke, nextLie ? 'address' : 'result');
  const isAtAddress = playback.phase === 'address';
  const lie = isAtAddress ? nextLie : lastStroke.lie;
  const idealPutt = useMemo(() => planIdealPutt(lie), [lie]);
  const aim = useAim({ lie, idealPutt, isEnabled: isAtAddress && !hasSaveError });

  const capture = useCapture({
    sessionId: round.sessionId,
    sessionFields: { kind: 'green' },
    aimMode: 'parallel',
    targetDistanceM: Math.min(lie.distanceM, MAX_TARGET_DISTANCE_M),
    stimpFt: round.settings.stimpFt,
    isHeld: !isAtAddress || isSheetOpen || isExiting || hasSaveError,
    readySpeech:
      lie.key === lastStroke?.lie.key ? undefined : formatSpokenLie(t, formatter, lie, round.mode),
    getResultSpeech: () => null,
    onPuttStored(putt) {
      if (putt.status === 'analysed') {
        addPutt(putt);
        playback.startPlayback({ isReplay: false });
      }
    },
  });

  useEmptyRoundCleanup(round, capture.hasStarted);

  function continueRound() {
    if (nextLie) {
      playback.endPlayback();
      capture.resumeCapture();
    } else {
      finishRound(capture);
    }
  }

  useResultTimeout(playback, {
    announceResult: () => speakText(formatSpokenOutcome(t, formatter, lastStroke, round)),
    onTimeout: continueRound,
  });

  useEffect(() => {
    if (hasSaveError && isAtAddress) {
      speakText(t('play.saveError'));
    }
  }, [hasSaveError, isAtAddress, speakText, t]);

  return {
    round,
    lie,
    idealPutt,
    aim,
    capture,
    phase: playback.phase,
    strokes: latestStrokes,
    lastStroke,
    hasSaveError,
    retrySave,
    continueRound,
    skipRollOut: playback.showResult,
    replayRollOut: () => playback.startPlayback({ isReplay: true }),
    finishRound: () => finishRound(capture),
    leaveRound: () => leaveRound(capture),
  };
}
