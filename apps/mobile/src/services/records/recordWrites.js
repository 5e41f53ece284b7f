/** Changes to one partition's records. */

import { forEachInSeries } from '../iteration';
import { getChildIndex } from './recordIndexes';
import { GUEST_OWNER_ID, toUserId } from './storageKeys';

/** The server accepts only a later `updatedAt`, even if the phone's clock has moved back. */
function createUpdatedAt(storedRecord) {
  const minTimeMs = storedRecord ? Date.parse(storedRecord.updatedAt) + 1 : 0;
  return new Date(Math.max(Date.now(), minTimeMs)).toISOString();
}

/** The server rejects an end before the start, which a clock that moved back would cause. */
function getSessionFields({ startedAt, endedAt }, ownerId) {
  const endsBeforeStart = Date.parse(endedAt) < Date.parse(startedAt);
  return { userId: toUserId(ownerId), ...(endsBeforeStart && { endedAt: startedAt }) };
}

/** Stores the user's edit as pending. Rejects a putt or round whose session is not stored. */
export async function saveRecord(partition, type, fields) {
  const { ownerId } = partition;
  if (type !== 'session' && !(await partition.getRecord('session', fields.sessionId))) {
    throw new Error(`Cannot save ${type} ${fields.id}: session ${fields.sessionId} is not stored`);
  }
  const storedRecord = await partition.getRecord(type, fields.id);
  const { syncError, ...record } = { ...storedRecord, ...fields };
  return partition.putRecord(type, {
    ...record,
    ...(type === 'session' && getSessionFields(record, ownerId)),
    updatedAt: createUpdatedAt(storedRecord),
    synced: false,
  });
}

/** Resolves to the stored record, or null when there is none with `id`. */
export async function updateRecord(partition, type, id, changes) {
  const storedRecord = await partition.getRecord(type, id);
  return storedRecord && saveRecord(partition, type, { ...storedRecord, ...changes });
}

/** Like `updateRecord`, for bookkeeping fields: it changes neither `updatedAt` nor `synced`. */
export async function setLocalFields(partition, type, id, fields) {
  const storedRecord = await partition.getRecord(type, id);
  return storedRecord && partition.putRecord(type, { ...storedRecord, ...fields });
}

async function removeChildren(partition, type, sessionId) {
  const ids = await partition.listIds([getChildIndex(type, sessionId)]);
  await forEachInSeries(ids, id => partition.removeRecord(type, id));
  return ids;
}

/** Removes a record with its children, and resolves to the ids of the removed putts. */
export async function removeRecordTree(partition, type, id) {
  if (!(await partition.getRecord(type, id))) {
    return [];
  }
  await partition.removeRecord(type, id);
  if (type === 'session') {
    await removeChildren(partition, 'round', id);
    return removeChildren(partition, 'putt', id);
  }
  return type === 'putt' ? [id] : [];
}

/** Like `removeRecordTree`, and leaves a tombstone until the server has the deletion. */
export async function deleteRecord(partition, type, id) {
  if (partition.ownerId !== GUEST_OWNER_ID && (await partition.getRecord(type, id))) {
    await partition.putRecord('tombstone', {
      id,
      type,
      updatedAt: createUpdatedAt(),
      synced: false,
    });
  }
  return removeRecordTree(partition, type, id);
}
