/** The server's coaching report for the signed-in user, kept current in the background. */

import { createStore } from 'zustand';
import { getMaxWindowDays } from '../domain/trends';
import { loadFaults, saveFaults } from '../services/coaching/faultStorage';
import { selectIsPremium } from './premiumStore';

// Every putt changes the records, so the changes of this interval share one request.
const REFRESH_DELAY_MS = 60_000;

const INITIAL_STATE = { report: null, faults: [], hasRequestFailed: false };

// The stored faults are a cache: tips use rules without it, and the next response rewrites it.
const ignoreCacheError = () => {};

export default function createCoachingStore({ api, database, records, network, account, premium }) {
  const getUserId = () => account.getState().user?.id;
  const getWindowDays = () => getMaxWindowDays(selectIsPremium(premium.getState()));
  let latestRequestId = 0;
  let refreshTimer = null;

  function cancelScheduledRefresh() {
    clearTimeout(refreshTimer);
    refreshTimer = null;
  }

  return createStore((set, get) => {
    /** Never rejects. A later call discards the response of an earlier one. */
    async function refreshReport() {
      cancelScheduledRefresh();
      latestRequestId += 1;
      const requestId = latestRequestId;
      const userId = getUserId();
      if (!userId || !get().isConnected) {
        return;
      }
      const report = await api.getCoaching(getWindowDays()).catch(() => null);
      if (requestId !== latestRequestId) {
        return;
      }
      if (report) {
        set({ report, faults: report.faults, hasRequestFailed: false });
        await saveFaults(database, userId, report.faults).catch(ignoreCacheError);
      } else {
        set({ hasRequestFailed: true });
      }
    }

    async function restoreFaults() {
      const userId = getUserId();
      const faults = userId && (await loadFaults(database, userId).catch(ignoreCacheError));
      if (faults && userId === getUserId() && !get().report) {
        set({ faults });
      }
    }

    return {
      ...INITIAL_STATE,
      isConnected: false,
      refreshReport,

      /** Follows the account, tier, connection and records until the returned function is called. */
      watchCoaching() {
        restoreFaults();
        const stopFunctions = [
          cancelScheduledRefresh,
          account.subscribe((state, previousState) => {
            if (state.user?.id !== previousState.user?.id) {
              set(INITIAL_STATE);
              restoreFaults();
              refreshReport();
            }
          }),
          premium.subscribe((state, previousState) => {
            if (selectIsPremium(state) !== selectIsPremium(previousState)) {
              refreshReport();
            }
          }),
          network.addNetworkListener(({ isConnected }) => {
            if (isConnected !== get().isConnected) {
              set({ isConnected });
              refreshReport();
            }
          }),
          records.addChangeListener(() => {
            refreshTimer ??= setTimeout(refreshReport, REFRESH_DELAY_MS);
          }),
        ];
        return () => stopFunctions.forEach(stopListener => stopListener());
      },
    };
  });
}
