import { useEffect, useState } from 'react';
import { useReducedMotion } from 'react-native-reanimated';
import { getPlaybackDurationS } from '../../domain/green/scene/drawScene';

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
