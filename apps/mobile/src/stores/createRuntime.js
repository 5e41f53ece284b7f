/** Builds the app's services and stores on the adapters that the entry point supplies. */

import createI18n from '../i18n/createI18n';
import { scheduleClipCleanup } from '../services/records/clipFiles';
import createRecordDatabase from '../services/records/recordDatabase';
import createRecordService from '../services/records/recordService';
import { toOwnerId } from '../services/records/storageKeys';
import createAccountStore from './accountStore';
import createPremiumStore from './premiumStore';
import createSettingsStore from './settingsStore';
import createToastStore from './toastStore';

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
  const account = createAccountStore(adapters);
  const { files } = adapters;
  const database = createRecordDatabase(adapters.keyValueStorage);
  const getOwnerId = () => toOwnerId(account.getState().user);
  const records = createRecordService({ database, files, getOwnerId });

  settings.subscribe(({ language }) => {
    if (language !== i18n.language) {
      i18n.changeLanguage(language);
    }
  });

  return {
    i18n,
    services: { ...adapters, records },
    stores: { account, premium, settings, toast },

    /** Reads what the first screen needs. Rejects when storage cannot be read. */
    async loadState() {
      await Promise.all([settings.getState().loadSettings(), account.getState().loadAccount()]);
    },

    /** Starts background work, and returns the function that stops it. */
    startListeners() {
      const stopFunctions = [
        scheduleClipCleanup({ database, files }),
        premium.getState().watchEntitlement(),
        adapters.locale.addLocaleListener(settings.getState().refreshDefaults),
      ];
      return () => stopFunctions.forEach(stopListener => stopListener());
    },
  };
}
