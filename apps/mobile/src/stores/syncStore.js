/** Runs the sync engine of the signed-in account, and holds its status. */

import { createStore } from 'zustand';
import { getProfileChanges } from '../domain/profile';
import { isClipUploadAllowed } from '../domain/syncStatus';
import connectAccount from '../services/account/connectAccount';
import createSyncEngine from '../services/sync/syncEngine';
import { requeueRejections } from '../services/records/uploadStatus';

const INITIAL_PROGRESS = {
  hasRecordSyncFailed: false,
  hasClipSyncFailed: false,
  lastSyncedAt: null,
};

export default function createSyncStore({
  adapters,
  httpClient,
  database,
  records,
  account,
  settings,
}) {
  const { lifecycle, network } = adapters;
  let connection = null;

  return createStore((set, get) => {
    const syncNow = () => connection?.engine.syncNow();

    function openConnection(userId) {
      const { signOut, syncProfile } = account.getState();
      const controller = new AbortController();
      const { signal } = controller;
      const context = connectAccount({
        userId,
        adapters,
        httpClient,
        database,
        signal,
        notifyChange: records.notifyChange,
        // If the sign-out cannot be stored, the next retry is refused and attempts it again.
        onRefused: reason => signal.aborted || signOut({ userId, reason }).catch(() => {}),
      });
      const engine = createSyncEngine({
        context,
        signal,
        isConnected: () => get().isConnected,
        canUploadClips: () => isClipUploadAllowed(get(), settings.getState()),
        syncProfile: () => syncProfile(context.api),
        onProgress: changes => signal.aborted || set(changes),
      });
      return { userId, controller, context, engine };
    }

    function switchUser(user) {
      if (user?.id !== connection?.userId) {
        connection?.controller.abort();
        connection = user && openConnection(user.id);
        set(INITIAL_PROGRESS);
        syncNow();
      }
    }

    function handleNetworkChange({ isConnected, isWifi }) {
      if (isConnected !== get().isConnected || isWifi !== get().isWifi) {
        set({ isConnected, isWifi });
        syncNow();
      }
    }

    function handleSettingsChange(current, previous) {
      if (Object.keys(getProfileChanges(current, getProfileChanges(previous))).length > 0) {
        connection?.engine.requestProfileSync();
      }
      if (current.isClipUploadWifiOnly !== previous.isClipUploadWifiOnly) {
        connection?.engine.requestClipSync();
      }
    }

    return {
      ...INITIAL_PROGRESS,
      isConnected: true,
      isWifi: false,

      /** @throws {Error} When no account is signed in. */
      getApi() {
        if (!connection) {
          throw new Error('The API needs a signed-in account');
        }
        return connection.context.api;
      },

      /** Syncs at once, including the uploads that the server has rejected. */
      async retryRejections() {
        const { context } = connection;
        await requeueRejections(context).finally(context.notifyChange);
        syncNow();
      },

      /** Syncs whichever account is signed in, until the returned function is called. */
      startSync() {
        const stopFunctions = [
          network.addNetworkListener(handleNetworkChange),
          lifecycle.addForegroundListener(syncNow),
          records.addEditListener(() => connection?.engine.requestRecordSync()),
          settings.subscribe(handleSettingsChange),
          account.subscribe(({ user }) => switchUser(user)),
          () => switchUser(null),
        ];
        switchUser(account.getState().user);
        return () => stopFunctions.forEach(stopListener => stopListener());
      },
    };
  });
}
