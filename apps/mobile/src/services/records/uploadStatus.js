/** What a partition has not uploaded: pending work, and what the server rejected. */

import { forEachBatch, forEachInSeries } from '../iteration';
import { WRITE_BATCH_SIZE } from './recordDatabase';
import {
  getChildIndex,
  getPendingIndex,
  getRecordDate,
  getRejectedIndex,
  UPLOAD_ORDER,
} from './recordIndexes';
import { setLocalFields } from './recordWrites';

const MAX_LISTED_REJECTIONS = 5;

const REJECTABLE_UPLOADS = [
  { uploadType: 'session', recordType: 'session', errorField: 'syncError' },
  { uploadType: 'putt', recordType: 'putt', errorField: 'syncError' },
  { uploadType: 'round', recordType: 'round', errorField: 'syncError' },
  { uploadType: 'clip', recordType: 'putt', errorField: 'clipSyncError' },
];

async function listRejections(partition, { uploadType, recordType, errorField }) {
  const index = getRejectedIndex(uploadType);
  const records = await partition.listNewestRecords(recordType, index, MAX_LISTED_REJECTIONS);
  return records.map(record => ({
    uploadType,
    id: record.id,
    date: getRecordDate(record),
    code: record[errorField],
  }));
}

/** Resolves to the counts of outstanding uploads, and the first few rejections. */
export async function summarizeUploads(partition) {
  const countIds = async indexes => (await partition.listIds(indexes)).length;
  const rejections = await Promise.all(
    REJECTABLE_UPLOADS.map(upload => listRejections(partition, upload)),
  );
  return {
    pendingRecordCount: await countIds(UPLOAD_ORDER.map(getPendingIndex)),
    pendingClipCount: await countIds([getPendingIndex('clip')]),
    rejectedCount: await countIds(
      REJECTABLE_UPLOADS.map(({ uploadType }) => getRejectedIndex(uploadType)),
    ),
    rejections: rejections.flat().slice(0, MAX_LISTED_REJECTIONS),
  };
}

/** Makes rejected uploads pending again: all of them, or the putts and rounds of `sessionId`. */
export function requeueRejections({ runTransaction }, sessionId = null) {
  return forEachInSeries(REJECTABLE_UPLOADS, async ({ uploadType, recordType, errorField }) => {
    const ids = await runTransaction(async partition => {
      const rejectedIds = await partition.listIds([getRejectedIndex(uploadType)]);
      if (sessionId === null || rejectedIds.length === 0) {
        return rejectedIds;
      }
      const childIds = new Set(await partition.listIds([getChildIndex(recordType, sessionId)]));
      return rejectedIds.filter(id => childIds.has(id));
    });
    await forEachBatch(ids, WRITE_BATCH_SIZE, batch =>
      runTransaction(partition =>
        forEachInSeries(batch, id =>
          setLocalFields(partition, recordType, id, { [errorField]: undefined }),
        ),
      ),
    );
  });
}
