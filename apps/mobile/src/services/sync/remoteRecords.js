/** Merges the server's copies of records into a partition. */

import { RECORD_SCHEMAS } from '../records/recordSchemas';

const NEW_RECORD_FIELDS = {
  session: { isFromOtherDevice: true },
  putt: { clipLocalUri: null },
  round: { isFromOtherDevice: true },
};

/** Returns `record` without the fields that exist only on the device. */
export function omitLocalFields(record) {
  const { synced, syncError, clipLocalUri, clipSyncError, isFromOtherDevice, ...fields } = record;
  return fields;
}

async function isDeletedLocally(partition, { id, sessionId }) {
  const isParentMissing = sessionId && !(await partition.getRecord('session', sessionId));
  return Boolean(isParentMissing || (await partition.getRecord('tombstone', id)));
}

/**
 * Stores a record from the change feed or from the reply to its upload. A local deletion wins,
 * and a later local edit, such as one made during the request, stays pending.
 */
export async function mergeRemoteRecord(partition, type, remoteRecord) {
  RECORD_SCHEMAS[type].parse(remoteRecord);
  if (await isDeletedLocally(partition, remoteRecord)) {
    return;
  }
  const localRecord = await partition.getRecord(type, remoteRecord.id);
  if (localRecord && Date.parse(localRecord.updatedAt) > Date.parse(remoteRecord.updatedAt)) {
    return;
  }
  const { syncError, ...localFields } = localRecord ?? NEW_RECORD_FIELDS[type];
  await partition.putRecord(type, { ...localFields, ...remoteRecord, synced: true });
}
