import { useRef, useState } from 'react';

/** Tracks the progress and error of `action`. A call made while it is running is ignored. */
export default function useAsyncAction(action) {
  const isRunningRef = useRef(false);
  const [isRunning, setIsRunning] = useState(false);
  const [error, setError] = useState(null);

  async function runAction(...values) {
    if (isRunningRef.current) {
      return;
    }
    isRunningRef.current = true;
    setIsRunning(true);
    setError(null);
    try {
      await action(...values);
    } catch (actionError) {
      setError(actionError);
    }
    isRunningRef.current = false;
    setIsRunning(false);
  }

  return { runAction, isRunning, error, clearError: () => setError(null) };
}
