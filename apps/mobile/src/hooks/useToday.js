import { useEffect, useMemo, useState } from 'react';
import { startOfToday } from 'date-fns/startOfToday';
import { startOfTomorrow } from 'date-fns/startOfTomorrow';
import useIsAppActive from './useIsAppActive';

/** Returns the start of the local day. It changes at midnight, and on return to the foreground. */
export default function useToday() {
  const isAppActive = useIsAppActive();
  const [todayMs, setTodayMs] = useState(() => startOfToday().getTime());

  useEffect(() => {
    let midnightTimer;
    function updateToday() {
      setTodayMs(startOfToday().getTime());
      midnightTimer = setTimeout(updateToday, startOfTomorrow() - Date.now());
    }
    if (isAppActive) {
      updateToday();
    }
    return () => clearTimeout(midnightTimer);
  }, [isAppActive]);

  return useMemo(() => new Date(todayMs), [todayMs]);
}
