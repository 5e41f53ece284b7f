/** One owner's records within a transaction. Every write also updates the indexes. */

import { forEachInSeries, repeatWhile } from '../iteration';
import { getEntryId, listIndexEntries } from './recordIndexes';
import { RECORD_SCHEMAS } from './recordSchemas';
import openSortedIndex from './sortedIndex';
import { buildKey } from './storageKeys';
import { CorruptStorageError } from './transaction';

function subtractEntries(indexEntries, excludedEntries) {
  return indexEntries.filter(
    ({ index, entry }) =>
      !excludedEntries.some(other => other.index.name === index.name && other.entry === entry),
  );
}

export default function openPartition(transaction, ownerId) {
  const openIndex = index => openSortedIndex(transaction, ownerId, index);

  function getRecords(type, ids) {
    const keys = ids.map(id => buildKey(ownerId, type, id));
    return transaction.getValues(keys, RECORD_SCHEMAS[type]);
  }

  const getRecord = async (type, id) => (await getRecords(type, [id]))[0];

  /** Reads records that an index or another record refers to, and that therefore must exist. */
  async function requireRecords(type, ids) {
    const records = await getRecords(type, ids);
    if (records.includes(null)) {
      throw new CorruptStorageError(buildKey(ownerId, type, ids[records.indexOf(null)]));
    }
    return records;
  }

  const resolveEntries = (type, entries) => requireRecords(type, entries.map(getEntryId));

  async function replaceRecord(type, id, record) {
    const previousRecord = await getRecord(type, id);
    const previousEntries = previousRecord ? listIndexEntries(type, previousRecord) : [];
    const entries = record ? listIndexEntries(type, record) : [];
    await forEachInSeries(subtractEntries(previousEntries, entries), ({ index, entry }) =>
      openIndex(index).removeEntry(entry),
    );
    await forEachInSeries(subtractEntries(entries, previousEntries), ({ index, entry }) =>
      openIndex(index).addEntry(entry),
    );
    transaction.setValue(buildKey(ownerId, type, id), record);
    return record;
  }

  return {
    ownerId,
    transaction,
    openIndex,
    getRecord,
    requireRecords,
    resolveEntries,
    removeRecord: (type, id) => replaceRecord(type, id, null),

    /** Stores `record` as it is. Rejects when it would be unreadable afterwards. */
    async putRecord(type, record) {
      RECORD_SCHEMAS[type].parse(record);
      return replaceRecord(type, record.id, record);
    },

    async listIds(indexes) {
      const entries = await Promise.all(indexes.map(index => openIndex(index).listEntries()));
      return entries.flat().map(getEntryId);
    },

    /** Resolves to the records in `index` from the timestamp `since`, oldest first. */
    async listRecords(type, index, since) {
      return resolveEntries(type, await openIndex(index).listEntries(since));
    },

    /** Resolves to the newest `limit` records in `index` that satisfy `isIncluded`. */
    async listNewestRecords(type, index, limit, isIncluded = () => true) {
      const records = [];
      let cursor = null;
      await repeatWhile(async () => {
        const missingCount = limit - records.length;
        const entries = await openIndex(index).listNewestEntries({ cursor, limit: missingCount });
        records.push(...(await resolveEntries(type, entries)).filter(isIncluded));
        cursor = entries.at(-1);
        return entries.length === missingCount && records.length < limit;
      });
      return records;
    },
  };
}
