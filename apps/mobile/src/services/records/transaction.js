/** Reads JSON values and collects writes, which later reads of the same transaction see. */

import { parseJson } from './recordSchemas';

export class CorruptStorageError extends Error {
  constructor(key) {
    super(`The stored value of "${key}" is invalid or missing`);
    this.name = 'CorruptStorageError';
  }
}

/** @param {(keys: string[]) => Promise<(string | null)[]>} readValues */
export function createTransaction(readValues) {
  const values = new Map();
  const changedKeys = new Set();

  const serializeValue = value => (value === null ? null : JSON.stringify(value));

  return {
    /**
     * Resolves to the value, or null, of each key.
     * @throws {CorruptStorageError} When a stored value does not satisfy `schema`.
     */
    async getValues(keys, schema) {
      const unreadKeys = keys.filter(key => !values.has(key));
      (await readValues(unreadKeys)).forEach((json, index) => {
        const value = json === null ? null : parseJson(json, schema);
        if (value === undefined) {
          throw new CorruptStorageError(unreadKeys[index]);
        }
        values.set(unreadKeys[index], value);
      });
      return keys.map(key => values.get(key));
    },

    /** A null `value` removes the key. */
    setValue(key, value) {
      values.set(key, value);
      changedKeys.add(key);
    },

    listChanges: () => [...changedKeys].map(key => [key, serializeValue(values.get(key))]),
  };
}
