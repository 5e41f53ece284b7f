/**
 * Uploads pending records and deletions, parents first. A record on which the server fails is
 * deferred: it is retried on its own, so that it holds back only its children.
 *
 * @typedef {import('./syncEngine').SyncContext} SyncContext
 * @typedef {Map<string, string>} DeferredTypes The type of each deferred record, by id.
 */

import { isRequestSpecific } from '../api/httpClient';
import { forEachInSeries, repeatWhile } from '../iteration';
import { getPendingIndex, UPLOAD_ORDER } from '../records/recordIndexes';
import pushRecord from './pushRecord';

const BATCH_SIZE = 20;

/** Resolves to pending records of the first type that has any which are not deferred. */
async function findNextBatch(partition, deferredTypes, [type, ...laterTypes] = UPLOAD_ORDER) {
  const isReady = ({ id, sessionId }) =>
    deferredTypes.get(id) !== type && deferredTypes.get(sessionId) !== 'session';
  const index = getPendingIndex(type);
  const records = await partition.listNewestRecords(type, index, BATCH_SIZE, isReady);
  const isLastType = laterTypes.length === 0;
  return records.length > 0 || isLastType
    ? { type, records }
    : findNextBatch(partition, deferredTypes, laterTypes);
}

/**
 * Rejects at the first failure, so that a server outage costs one request per attempt.
 * @param {SyncContext} context
 * @param {DeferredTypes} deferredTypes
 */
export function pushPendingRecords(context, deferredTypes) {
  async function pushOrDefer(type, record) {
    try {
      await pushRecord(context, type, record);
    } catch (error) {
      if (isRequestSpecific(error)) {
        deferredTypes.set(record.id, type);
      }
      throw error;
    }
  }

  return repeatWhile(async () => {
    const { type, records } = await context.runTransaction(partition =>
      findNextBatch(partition, deferredTypes),
    );
    if (records.length === 0) {
      return false;
    }
    await forEachInSeries(records, record => pushOrDefer(type, record)).finally(
      context.notifyChange,
    );
    return true;
  });
}

/**
 * Rejects at the first failure, and leaves that record last in `deferredTypes`.
 * @param {SyncContext} context
 * @param {DeferredTypes} deferredTypes
 */
export function pushDeferredRecords(context, deferredTypes) {
  return forEachInSeries([...deferredTypes], async ([id, type]) => {
    const record = await context.runTransaction(partition => partition.getRecord(type, id));
    deferredTypes.delete(id);
    if (!record || record.synced) {
      return;
    }
    try {
      await pushRecord(context, type, record);
    } catch (error) {
      deferredTypes.set(id, type);
      throw error;
    }
    context.notifyChange();
  });
}
