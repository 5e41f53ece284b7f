import { useEffect, useState } from 'react';
import useStableCallback from '../useStableCallback';

export const COUNTDOWN_SECONDS = 3;

/** Returns the seconds left. The count starts over whenever `isRunning` becomes true. */
export default function useRearmCountdown({ isRunning, onEnd }) {
  const [remainingSeconds, setRemainingSeconds] = useState(COUNTDOWN_SECONDS);
  const reportEnd = useStableCallback(onEnd);

  useEffect(() => {
    if (!isRunning) {
      return undefined;
    }
    const interval = setInterval(() => setRemainingSeconds(count => Math.max(count - 1, 1)), 1000);
    const timeout = setTimeout(reportEnd, 1000 * COUNTDOWN_SECONDS);
    return () => {
      clearInterval(interval);
      clearTimeout(timeout);
      setRemainingSeconds(COUNTDOWN_SECONDS);
    };
  }, [isRunning, reportEnd]);

  return remainingSeconds;
}
