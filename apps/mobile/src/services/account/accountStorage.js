/** Who uses this phone. The tokens are in the keychain, not here. */

import { z } from 'zod';
import { parseJson } from '../records/recordSchemas';
import { ACCOUNT_KEY } from '../records/storageKeys';

/**
 * @typedef {object} AccountState
 * @property {import('../api/schema').components['schemas']['User'] | null} user
 * @property {boolean} isGuest Whether the user chose to continue without an account.
 * @property {string | null} erasingOwnerId The deleted account whose data is being erased from this phone.
 */
export const SIGNED_OUT_STATE = {
  user: null,
  isGuest: false,
  erasingOwnerId: null,
};

const accountStateSchema = z
  .object({
    user: z.object({ id: z.string(), email: z.string() }).nullable(),
    isGuest: z.boolean(),
    erasingOwnerId: z.string().nullable(),
  })
  .partial();

/** @returns {Promise<AccountState>} A corrupt value counts as signed out, which loses no record. */
export async function loadAccountState(keyValueStorage) {
  const json = await keyValueStorage.getItem(ACCOUNT_KEY);
  return { ...SIGNED_OUT_STATE, ...parseJson(json, accountStateSchema) };
}

export function saveAccountState(keyValueStorage, { user, isGuest, erasingOwnerId }) {
  return keyValueStorage.setItem(ACCOUNT_KEY, JSON.stringify({ user, isGuest, erasingOwnerId }));
}
