import { useEffect } from 'react';
import useStableCallback from '../useStableCallback';

const RESULT_DURATION_MS = 3000;

/** Announces a result, unless it is a replay's, and calls `onTimeout` 3 s after the speech ends. */
export default function useResultTimeout({ phase, isReplay }, { announceResult, onTimeout }) {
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
