import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { getPlaybackDurationS } from '../../domain/green/scene/drawScene';
import useStableCallback from '../useStableCallback';

const RESULT_DURATION_MS = 3000;

/** Steps through the phases of showing `stroke`: `rolling`, `result`, and back to `address`. */
export default function usePlayback(stroke, initialPhase) {
  const isMotionReduced = useReducedMotion();
  const [phase, setPhase] = useState(initialPhase);
  const [isReplay, setIsReplay] = useState(false);

  useEffect(() => {
    if (phase !== 'rolling') {
      return undefined;
    }
    const durationMs = 1000 * getPlaybackDurationS(stroke.rollOut);
    const timerId = setTimeout(() => setPhase('result'), durationMs);
    return () => clearTimeout(timerId);
  }, [phase, stroke]);

  return {
    phase,
    isReplay,
    startPlayback(options) {
      setIsReplay(options.isReplay);
      setPhase(isMotionReduced ? 'result' : 'rolling');
    },
    showResult: () => setPhase('result'),
    endPlayback: () => setPhase('address'),
  };
}

/** Announces a result, unless it is a replay's, and calls `onTimeout` 3 s after the speech ends. */
export function useResultTimeout({ phase, isReplay }, { announceResult, onTimeout }) {
  const announceNewResult = useStableCallback(async () => {
    if (!isReplay) {
      await announceResult();
    }
  });
  const handleTimeout = useStableCallback(onTimeout);

  useEffect(() => {
    if (phase !== 'result') {
      return undefined;
    }
    let timerId;
    let isCancelled = false;
    announceNewResult().then(() => {
      if (!isCancelled) {
        timerId = setTimeout(handleTimeout, RESULT_DURATION_MS);
      }
    });
    return () => {
      isCancelled = true;
      clearTimeout(timerId);
    };
  }, [announceNewResult, handleTimeout, phase]);
}
