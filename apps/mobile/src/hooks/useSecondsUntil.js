import { useEffect, useReducer } from 'react';

/** Returns the whole seconds left until the epoch time `deadlineMs`, and 0 from then on. */
export default function useSecondsUntil(deadlineMs = 0) {
  const [, renderAgain] = useReducer(count => count + 1, 0);
  const remainingSeconds = Math.max(0, Math.ceil((deadlineMs - Date.now()) / 1000));
  const isCounting = remainingSeconds > 0;

  useEffect(() => {
    const timer = isCounting ? setInterval(renderAgain, 1000) : undefined;
    return () => clearInterval(timer);
  }, [isCounting, deadlineMs]);

  return remainingSeconds;
}
