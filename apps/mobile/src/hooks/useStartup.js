import { useCallback, useEffect, useState } from 'react';

/**
 * Loads the runtime's stored state, then runs its listeners while the app is mounted.
 * @returns {{status: 'loading' | 'ready' | 'error', retryStartup: () => void}}
 */
export default function useStartup(runtime) {
  const [status, setStatus] = useState('loading');

  const loadState = useCallback(() => {
    runtime.loadState().then(
      () => setStatus('ready'),
      () => setStatus('error'),
    );
  }, [runtime]);

  useEffect(loadState, [loadState]);
  useEffect(() => (status === 'ready' ? runtime.startListeners() : undefined), [runtime, status]);

  return { status, retryStartup: loadState };
}
