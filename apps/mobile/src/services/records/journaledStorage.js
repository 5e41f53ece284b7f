/**
 * Atomic writes of several keys. AsyncStorage writes one key atomically, but on iOS `multiSet`
 * can stop part-way, so each commit is first written to a single journal key.
 */

import { z } from 'zod';
import { parseJson } from './recordSchemas';
import { JOURNAL_KEY, REPAIR_MARKER_KEY } from './storageKeys';

const journalSchema = z.array(z.tuple([z.string(), z.string().nullable()]));

// A corrupt journal may have been applied in part, so it is replaced by a request for a repair.
const CORRUPT_JOURNAL_CHANGES = [[REPAIR_MARKER_KEY, 'true']];

/** Calls must not overlap. */
export default function createJournaledStorage(keyValueStorage) {
  let unappliedChanges = null;

  async function applyJournal() {
    const changes = [...unappliedChanges];
    const writtenPairs = changes.filter(([, value]) => value !== null);
    const removedKeys = changes.filter(([, value]) => value === null).map(([key]) => key);
    // AsyncStorage refuses an empty array.
    if (writtenPairs.length > 0) {
      await keyValueStorage.multiSet(writtenPairs);
    }
    if (removedKeys.length > 0) {
      await keyValueStorage.multiRemove(removedKeys);
    }
    if (changes.length > 0) {
      await keyValueStorage.removeItem(JOURNAL_KEY);
      unappliedChanges.clear();
    }
  }

  // A journaled commit is already durable: reads see it, and the next commit applies it.
  const tryApplyJournal = () => applyJournal().catch(() => {});

  async function loadJournal() {
    if (!unappliedChanges) {
      const json = (await keyValueStorage.getItem(JOURNAL_KEY)) ?? '[]';
      unappliedChanges = new Map(parseJson(json, journalSchema) ?? CORRUPT_JOURNAL_CHANGES);
      await tryApplyJournal();
    }
    return unappliedChanges;
  }

  return {
    /** Resolves to the string, or null, of each key. */
    async readValues(keys) {
      const journal = await loadJournal();
      const storedValues = new Map(keys.length > 0 ? await keyValueStorage.multiGet(keys) : []);
      return keys.map(key => (journal.has(key) ? journal : storedValues).get(key) ?? null);
    },

    async listKeys() {
      const journal = await loadJournal();
      const keys = new Set([...(await keyValueStorage.getAllKeys()), ...journal.keys()]);
      return [...keys].filter(key => journal.get(key) !== null);
    },

    /** @param {[string, string | null][]} changes Key-value pairs; null removes the key. */
    async commitChanges(changes) {
      await loadJournal();
      await applyJournal();
      await keyValueStorage.setItem(JOURNAL_KEY, JSON.stringify(changes));
      unappliedChanges = new Map(changes);
      await tryApplyJournal();
    },
  };
}
