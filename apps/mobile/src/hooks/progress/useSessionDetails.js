import { useCallback } from 'react';
import useRecordQuery from '../useRecordQuery';

/** Queries the `putts` of a session, and its `round`, which only a green session has. */
export default function useSessionDetails({ id, kind }) {
  return useRecordQuery(
    useCallback(
      async records => ({
        putts: await records.listPutts(id),
        round: kind === 'green' ? await records.getSessionRound(id) : null,
      }),
      [id, kind],
    ),
  );
}
