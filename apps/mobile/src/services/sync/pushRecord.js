/** Uploads one record or deletion, and stores the server's answer. */

import { isRejection } from '../api/httpClient';
import { deleteClipFiles } from '../records/clipFiles';
import { removeRecordTree, setLocalFields } from '../records/recordWrites';
import { requeueRejections } from '../records/uploadStatus';
import { mergeRemoteRecord, omitLocalFields } from './remoteRecords';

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

/**
 * Resolves once the record is no longer pending, and rejects when it must be sent again.
 * @param {import('./syncEngine').SyncContext} context
 */
export default async function pushRecord(context, type, record) {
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
