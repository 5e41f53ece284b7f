import { useCallback } from 'react';
import useRecordQuery from '../useRecordQuery';

/**
 * Reads the drill's highest-scoring session other than `excludedSessionId`. `bestScore` is 0 when
 * there is none, and null until it has been read.
 */
export default function usePersonalBest(drillType, excludedSessionId = null) {
  const query = useCallback(records => records.listBestDrillSessions(drillType, 2), [drillType]);
  const { data: sessions, status, reload } = useRecordQuery(query);
  const bestSession = sessions?.find(({ id }) => id !== excludedSessionId);
  const bestScore = sessions ? (bestSession?.drillScore ?? 0) : null;
  return { bestSession, bestScore, status, reload };
}
