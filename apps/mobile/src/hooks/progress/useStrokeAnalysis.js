import { useEffect, useMemo } from 'react';
import { useStore } from 'zustand';
import { useStores } from '../../context/RuntimeContext';
import { buildRuleBasedReport } from '../../domain/coachingRules';
import useAccount from '../useAccount';

/**
 * Returns the server's report when it covers `putts`, and otherwise the rule-based one.
 * @returns {{report: object, refreshReport: () => void,
 *   fallbackReason: 'guest' | 'offline' | 'unavailable' | 'pending' | null}}
 */
export default function useStrokeAnalysis(putts, windowDays) {
  const isGuest = useAccount(account => account.user === null);
  const { report, isConnected, hasRequestFailed, refreshReport } = useStore(useStores().coaching);
  const ruleBasedReport = useMemo(
    () => buildRuleBasedReport(putts, windowDays),
    [putts, windowDays],
  );
  // A putt that the server rejected is not retried, so the report does not wait for it.
  const arePuttsSynced = putts.every(putt => putt.synced || putt.syncError);

  // Any change of `putts` can change the server's report.
  useEffect(() => {
    if (arePuttsSynced) {
      refreshReport();
    }
  }, [putts, arePuttsSynced, refreshReport]);

  function getFallbackReason() {
    if (isGuest) {
      return 'guest';
    }
    if (!isConnected) {
      return 'offline';
    }
    if (hasRequestFailed) {
      return 'unavailable';
    }
    return arePuttsSynced && report?.windowDays === windowDays ? null : 'pending';
  }

  const fallbackReason = getFallbackReason();
  return { report: fallbackReason ? ruleBasedReport : report, fallbackReason, refreshReport };
}
