import { useMemo, useState } from 'react';
import { useFocusEffect } from '@react-navigation/native';
import { useServices } from '../context/RuntimeContext';
import createQueryWatcher from '../services/records/createQueryWatcher';

/**
 * Runs `query` while the screen is focused, and again after records change. `data` is undefined
 * until the first result, and keeps the previous result during later reads and after an error.
 * @param {(records: object) => Promise<*>} query Must be memoized.
 * @returns {{data: *, status: 'loading' | 'ready' | 'error', reload: () => Promise<void>}}
 */
export default function useRecordQuery(query) {
  const { records } = useServices();
  const [result, setResult] = useState({});

  const watcher = useMemo(
    () =>
      createQueryWatcher({
        records,
        query,
        onData: data => setResult({ query, data, status: 'ready' }),
        onError: () => setResult(({ data }) => ({ query, data, status: 'error' })),
      }),
    [records, query],
  );
  useFocusEffect(watcher.startWatching);

  return {
    data: result.data,
    status: result.query === query ? result.status : 'loading',
    reload: watcher.reloadResult,
  };
}
