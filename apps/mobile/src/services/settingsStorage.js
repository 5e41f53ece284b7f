/** Reads and writes the settings that the user has chosen on this phone. */

const SETTINGS_KEY = 'v1/settings';

/** Resolves to the stored choices; corrupt JSON counts as none. Rejects when the read fails. */
export async function loadSettingChoices(keyValueStorage) {
  const json = await keyValueStorage.getItem(SETTINGS_KEY);
  try {
    return { ...JSON.parse(json) };
  } catch {
    return {};
  }
}

export function saveSettingChoices(keyValueStorage, choices) {
  return keyValueStorage.setItem(SETTINGS_KEY, JSON.stringify(choices));
}
