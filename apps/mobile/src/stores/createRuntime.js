/** Builds the app's services and stores on the adapters that the entry point supplies. */

import createI18n from '../i18n/createI18n';
import createAuthApi from '../services/api/authApi';
import { createHttpClient } from '../services/api/httpClient';
import { scheduleClipCleanup } from '../services/records/clipFiles';
import createClipService from '../services/records/clipService';
import createRecordDatabase from '../services/records/recordDatabase';
import createRecordService from '../services/records/recordService';
import { toOwnerId } from '../services/records/storageKeys';
import createAccountStore from './accountStore';
import createCoachingStore from './coachingStore';
import createPremiumStore from './premiumStore';
import createSettingsStore from './settingsStore';
import createSyncStore from './syncStore';
import createToastStore from './toastStore';

/** Builds the record storage, the account and the sync between them. */
function createDataLayer(adapters, settings) {
  const { files } = adapters;
  const httpClient = createHttpClient(adapters);
  const database = createRecordDatabase(adapters.keyValueStorage);
  const account = createAccountStore({
    adapters,
    authApi: createAuthApi(httpClient),
    database,
    settings,
  });
  const getOwnerId = () => toOwnerId(account.getState().user);
  const records = createRecordService({ database, files, getOwnerId });
  const { notifyChange } = records;
  const sync = createSyncStore({ adapters, httpClient, database, records, account, settings });
  const { getApi } = sync.getState();
  const api = {
    getCoaching: async windowDays => getApi().getCoaching(windowDays),
    downloadClip: async key => getApi().downloadClip(key),
    deleteAccount: async () => getApi().deleteAccount(),
  };
  const clips = createClipService({ api, database, files, getOwnerId, notifyChange });
  return { database, account, sync, services: { api, clips, records } };
}

export default function createRuntime(adapters) {
  const i18n = createI18n(adapters.locale.getLocale().language);
  const toast = createToastStore();
  const settings = createSettingsStore({
    ...adapters,
    onSaveError: ({ retrySave }) =>
      toast.getState().showToast({
        tone: 'error',
        message: i18n.t('settingsSaveError'),
        actionLabel: i18n.t('retry'),
        onAction: retrySave,
      }),
  });
  const premium = createPremiumStore(adapters);
  const { database, account, sync, services } = createDataLayer(adapters, settings);
  const { files, network } = adapters;
  const coaching = createCoachingStore({ ...services, database, network, account, premium });

  account.subscribe(({ user }) => premium.getState().setGrantedByServer(user?.isPremium ?? false));
  settings.subscribe(({ language }) => {
    if (language !== i18n.language) {
      i18n.changeLanguage(language);
    }
  });

  return {
    i18n,
    services: { ...adapters, ...services },
    stores: { account, coaching, premium, settings, sync, toast },

    /** Reads what the first screen needs. Rejects when storage cannot be read. */
    async loadState() {
      // Loading the account can finish an erasure, which changes the settings.
      await settings.getState().loadSettings();
      await account.getState().loadAccount();
    },

    /** Starts background work, and returns the function that stops it. */
    startListeners() {
      const stopFunctions = [
        scheduleClipCleanup({ database, files }),
        sync.getState().startSync(),
        coaching.getState().watchCoaching(),
        premium.getState().watchEntitlement(),
        adapters.locale.addLocaleListener(settings.getState().refreshDefaults),
      ];
      return () => stopFunctions.forEach(stopListener => stopListener());
    },
  };
}
