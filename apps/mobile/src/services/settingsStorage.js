/** Reads and writes the settings that the user has chosen on this phone. */

import { z } from 'zod';
import { parseJson } from './records/recordSchemas';
import { SETTINGS_KEY } from './records/storageKeys';

/** Resolves to the stored choices; corrupt JSON counts as none. Rejects when the read fails. */
export async function loadSettingChoices(keyValueStorage) {
  return parseJson(await keyValueStorage.getItem(SETTINGS_KEY), z.object({})) ?? {};
}

export function saveSettingChoices(keyValueStorage, choices) {
  return keyValueStorage.setItem(SETTINGS_KEY, JSON.stringify(choices));
}
