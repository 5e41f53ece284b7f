import { useCallback, useState } from 'react';
import createSessionPager from '../../services/createSessionPager';
import useRecordQuery from '../useRecordQuery';

/** Lists every session, newest first, one page at a time. */
export default function useSessionHistory() {
  const [readPages] = useState(createSessionPager);
  const [pageCount, setPageCount] = useState(1);
  const { data, status, reload } = useRecordQuery(
    useCallback(records => readPages(records, pageCount), [readPages, pageCount]),
  );

  function loadNextPage() {
    if (data?.hasNextPage) {
      setPageCount(data.pageCount + 1);
    }
  }

  return { sessions: data?.sessions, hasNextPage: data?.hasNextPage, status, reload, loadNextPage };
}
