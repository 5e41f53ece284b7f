/** Uploads pending records and deletions, parents first. */

import { isRejection } from '../api/httpClient';
import { forEachInSeries, repeatWhile } from '../iteration';
import { deleteClipFiles } from '../records/clipFiles';
import { getPendingIndex, UPLOAD_ORDER } from '../records/recordIndexes';
import { removeRecordTree, setLocalFields } from '../records/recordWrites';
import { mergeRemoteRecord, omitLocalFields } from './remoteRecords';
import { requeueRejections } from '../records/uploadStatus';

const BATCH_SIZE = 20;

/** Resolves to pending records of the first type that has any. */
async function findNextBatch(partition, [type, ...laterTypes] = UPLOAD_ORDER) {
  const records = await partition.listNewestRecords(type, getPendingIndex(type), BATCH_SIZE);
  const isLastType = laterTypes.length === 0;
  return records.length > 0 || isLastType
    ? { type, records }
    : findNextBatch(partition, laterTypes);
}

async function storeRejection(partition, type, sentRecord, code) {
  const record = await partition.getRecord(type, sentRecord.id);
  if (record?.updatedAt === sentRecord.updatedAt) {
    await setLocalFields(partition, type, record.id, { syncError: code });
  }
}

async function sendRecord(context, type, record) {
  const { api, runTransaction } = context;
  if (type === 'tombstone') {
    await api.deleteRecord(record.type, record.id);
    await runTransaction(partition => partition.removeRecord(type, record.id));
    return;
  }
  const remoteRecord = await api.putRecord(type, omitLocalFields(record));
  if (type === 'session') {
    // Its putts were rejected if an earlier version of the session was.
    await requeueRejections(context, record.id);
  }
  await runTransaction(partition => mergeRemoteRecord(partition, type, remoteRecord));
}

async function pushRecord(context, type, record) {
  const { files, runTransaction } = context;
  try {
    await sendRecord(context, type, record);
  } catch (error) {
    if (!isRejection(error)) {
      throw error;
    }
    // A deletion is refused only for an id that this account never had on the server.
    if (error.code === 'record_deleted' || type === 'tombstone') {
      const puttIds = await runTransaction(partition =>
        removeRecordTree(partition, type, record.id),
      );
      await deleteClipFiles(files, puttIds);
    } else {
      await runTransaction(partition => storeRejection(partition, type, record, error.code));
    }
  }
}

/** @param {import('./syncEngine').SyncContext} context */
export default function pushRecords(context) {
  return repeatWhile(async () => {
    const { type, records } = await context.runTransaction(findNextBatch);
    if (records.length === 0) {
      return false;
    }
    await forEachInSeries(records, record => pushRecord(context, type, record)).finally(
      context.notifyChange,
    );
    return true;
  });
}
