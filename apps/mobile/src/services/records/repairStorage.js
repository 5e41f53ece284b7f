/** Quarantines unreadable records and rebuilds every index from the remaining ones. */

import { forEachBatch, forEachInSeries } from '../iteration';
import openPartition from './partition';
import { listIndexEntries } from './recordIndexes';
import { parseJson, RECORD_SCHEMAS } from './recordSchemas';
import { buildKey, getRevisionKey, parseKey, REPAIR_MARKER_KEY, toUserId } from './storageKeys';
import { createTransaction } from './transaction';

const KEY_BATCH_SIZE = 100;

/** Keeps the putts of a lost session reachable. Any copy on the server has a later `updatedAt`. */
function buildReplacementSession(ownerId, id, children) {
  const timestamps = children.map(child => child.timestamp).sort();
  return {
    id,
    userId: toUserId(ownerId),
    kind: children.some(child => child.type === 'round') ? 'green' : 'camera',
    startedAt: timestamps[0],
    endedAt: timestamps[timestamps.length - 1],
    note: '',
    updatedAt: new Date(0).toISOString(),
    synced: false,
  };
}

async function rebuildPartition(storage, partition, recordKeys) {
  const { ownerId, transaction } = partition;
  const sessionIds = new Set();
  const childrenBySessionId = new Map();

  async function indexValue(key, json) {
    const { section: type, name: id } = parseKey(key);
    const record = parseJson(json, RECORD_SCHEMAS[type]);
    if (record?.id !== id) {
      transaction.setValue(buildKey(ownerId, 'quarantine', id), { type, json });
      // Without a revision, the next pull starts over and restores the server's copy.
      transaction.setValue(getRevisionKey(ownerId), null);
      transaction.setValue(key, null);
      return;
    }
    await forEachInSeries(listIndexEntries(type, record), ({ index, entry }) =>
      partition.openIndex(index).addEntry(entry),
    );
    if (type === 'session') {
      sessionIds.add(id);
    } else if (record.sessionId) {
      const children = childrenBySessionId.get(record.sessionId) ?? [];
      children.push({ type, timestamp: record.createdAt ?? record.updatedAt });
      childrenBySessionId.set(record.sessionId, children);
    }
  }

  await forEachBatch(recordKeys, KEY_BATCH_SIZE, async keys => {
    const values = await storage.readValues(keys);
    await forEachInSeries(keys.entries(), ([index, key]) => indexValue(key, values[index]));
  });
  const lostSessions = [...childrenBySessionId].filter(([id]) => !sessionIds.has(id));
  await forEachInSeries(lostSessions, ([id, children]) =>
    partition.putRecord('session', buildReplacementSession(ownerId, id, children)),
  );
}

/** Too large for one commit, so a marker makes an interrupted repair start again. */
export default async function repairStorage(storage) {
  await storage.commitChanges([[REPAIR_MARKER_KEY, 'true']]);
  const keys = await storage.listKeys();
  const recordKeys = keys.filter(key => parseKey(key).section in RECORD_SCHEMAS);

  const transaction = createTransaction(async unreadKeys => unreadKeys.map(() => null));
  keys
    .filter(key => parseKey(key).section === 'index')
    .forEach(key => transaction.setValue(key, null));
  await forEachInSeries(new Set(recordKeys.map(key => parseKey(key).ownerId)), ownerId => {
    const ownerKeys = recordKeys.filter(key => parseKey(key).ownerId === ownerId);
    return rebuildPartition(storage, openPartition(transaction, ownerId), ownerKeys);
  });

  await forEachBatch(transaction.listChanges(), KEY_BATCH_SIZE, storage.commitChanges);
  await storage.commitChanges([[REPAIR_MARKER_KEY, null]]);
}
