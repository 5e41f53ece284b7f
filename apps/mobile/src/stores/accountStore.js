/** Who is signed in. Each change is stored before the app sees it. */

import { createStore } from 'zustand';
import { getProfileChanges, getSettingChanges } from '../domain/profile';
import {
  loadAccountState,
  saveAccountState,
  SIGNED_OUT_STATE,
} from '../services/account/accountStorage';
import createTaskQueue from '../services/createTaskQueue';
import { erasePartition } from '../services/records/eraseRecords';
import transferGuestRecords from '../services/sync/transferGuestRecords';

export default function createAccountStore({ adapters, authApi, database, settings }) {
  const { files, keyValueStorage, sharing, tokenStorage } = adapters;
  const { updateSettings } = settings.getState();
  const enqueueTransition = createTaskQueue();

  async function adoptProfile(user, requestSettings) {
    const changes = getSettingChanges(user, settings.getState(), requestSettings);
    if (Object.keys(changes).length > 0) {
      await updateSettings(changes);
    }
  }

  /** Erases the user's data that is not in a record: surface names, and the last shared file. */
  async function eraseAuxiliaryData() {
    await updateSettings({ surfaces: undefined, surfaceName: undefined });
    await sharing.deleteExports();
  }

  return createStore((set, get) => {
    async function saveState(changes) {
      await saveAccountState(keyValueStorage, { ...get(), ...changes });
      set(changes);
    }

    /** After a failure `erasingOwnerId` remains, and the next start-up continues. */
    async function finishErasure() {
      const { erasingOwnerId } = get();
      if (erasingOwnerId) {
        await erasePartition({ database, files }, erasingOwnerId)
          .then(eraseAuxiliaryData)
          .then(() => saveState({ erasingOwnerId: null }))
          .catch(() => {});
      }
    }

    /** Revocation is not awaited, so that signing out works offline. */
    async function discardTokens() {
      const tokens = await tokenStorage.loadTokens();
      await tokenStorage.clearTokens();
      if (tokens) {
        authApi.revokeRefreshToken(tokens.refresh).catch(() => {});
      }
    }

    const enqueueIfSignedIn = (userId, runTransition) =>
      enqueueTransition(() => (get().user?.id === userId ? runTransition() : undefined));

    return {
      ...SIGNED_OUT_STATE,
      signOutReason: null,
      eraseAuxiliaryData,

      async loadAccount() {
        set(await loadAccountState(keyValueStorage));
        await finishErasure();
      },

      /** If the choice cannot be stored, the next start-up asks again. */
      continueAsGuest: () =>
        enqueueTransition(() => saveState({ isGuest: true, signOutReason: null }).catch(() => {})),

      requestCode: email => authApi.requestCode({ email, locale: settings.getState().language }),

      async signIn({ email, code }) {
        const profile = getProfileChanges(settings.getState());
        const { refresh, user } = await authApi.verifyCode({ email, code, ...profile });
        await enqueueTransition(async () => {
          await tokenStorage.saveTokens({ userId: user.id, refresh });
          await adoptProfile(user);
          await saveState({ user, isGuest: false, signOutReason: null });
        });
      },

      /** Sends the settings that differ from the stored user, and adopts the server's others. */
      async syncProfile(api) {
        const requestSettings = settings.getState();
        const changes = getProfileChanges(requestSettings, get().user);
        const hasChanges = Object.keys(changes).length > 0;
        const user = await (hasChanges ? api.updateAccount(changes) : api.getAccount());
        await enqueueIfSignedIn(user.id, async () => {
          await adoptProfile(user, requestSettings);
          await saveState({ user });
        });
      },

      /**
       * Keeps the account's records on this phone, unless `reason` is `account_deleted`.
       * @param {{userId?: string, reason?: 'invalid_token' | 'account_deleted'}} [cause]
       */
      signOut: ({ userId = get().user.id, reason = null } = {}) =>
        enqueueIfSignedIn(userId, async () => {
          // Otherwise the rest of a partly moved guest history would go to the next account.
          await transferGuestRecords({
            runTransaction: runOperation => database.runTransaction(userId, runOperation),
          });
          const erasingOwnerId = reason === 'account_deleted' ? userId : get().erasingOwnerId;
          await saveState({ user: null, signOutReason: reason, erasingOwnerId });
          // A token that stays in the keychain is unused, and the next sign-in replaces it.
          await discardTokens().catch(() => {});
          await updateSettings({ region: undefined });
          await finishErasure();
        }),
    };
  });
}
