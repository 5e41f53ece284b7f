import { useCallback, useMemo } from 'react';
import { getMaxWindowDays, listWindowDates, selectTrendPutts } from '../../domain/trends';
import usePremium from '../usePremium';
import useRecordQuery from '../useRecordQuery';
import useToday from '../useToday';

/**
 * Reads the putts that count towards trends, over the longest window of the user's tier. `putts`
 * is undefined until the first read. It narrows at midnight and on expiry without waiting for one.
 */
export default function usePracticePutts() {
  const today = useToday();
  const windowDays = getMaxWindowDays(usePremium().isPremium);
  const dates = useMemo(() => listWindowDates(today, windowDays), [today, windowDays]);
  const { data, status, reload } = useRecordQuery(
    useCallback(records => records.listActivitySince(dates[0]), [dates]),
  );
  const putts = useMemo(() => data && selectTrendPutts(data, dates), [data, dates]);
  return { putts, dates, windowDays, status, reload };
}
