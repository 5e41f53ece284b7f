/** The user's settings. A setting that the user has not chosen follows the phone or its default. */

import { createStore } from 'zustand';
import { resolveSettings } from '../domain/settings';
import { loadSettingChoices, saveSettingChoices } from '../services/settingsStorage';

export default function createSettingsStore({ keyValueStorage, locale, onSaveError }) {
  const createState = choices => ({ ...resolveSettings(choices, locale.getLocale()), choices });

  return createStore((set, get) => ({
    ...createState({}),

    async loadSettings() {
      set(createState(await loadSettingChoices(keyValueStorage)));
    },

    /** Applies `changes` at once, then stores them. `undefined` restores a setting's default. */
    async updateSettings(changes) {
      set(createState({ ...get().choices, ...changes }));
      try {
        await saveSettingChoices(keyValueStorage, get().choices);
      } catch {
        onSaveError({ retrySave: () => get().updateSettings({}) });
      }
    },

    refreshDefaults() {
      set(createState(get().choices));
    },
  }));
}
