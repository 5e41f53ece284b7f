/** Applies the server's change feed. */

import { z } from 'zod';
import { forEachBatch, forEachInSeries, repeatWhile } from '../iteration';
import { deleteClipFiles } from '../records/clipFiles';
import { WRITE_BATCH_SIZE } from '../records/recordDatabase';
import { removeRecordTree } from '../records/recordWrites';
import { getRevisionKey } from '../records/storageKeys';
import { mergeRemoteRecord } from './remoteRecords';

const PAGE_SIZE = 50;

async function readRevision({ transaction, ownerId }) {
  const [revision] = await transaction.getValues([getRevisionKey(ownerId)], z.number());
  return revision ?? 0;
}

async function applyPage({ files, runTransaction }, page) {
  const mergeRecords = (type, records) =>
    forEachBatch(records, WRITE_BATCH_SIZE, batch =>
      runTransaction(partition =>
        forEachInSeries(batch, record => mergeRemoteRecord(partition, type, record)),
      ),
    );

  await mergeRecords('session', page.sessions);
  await mergeRecords('putt', page.putts);
  await mergeRecords('round', page.rounds);
  await forEachInSeries(page.tombstones, async ({ type, id }) => {
    const puttIds = await runTransaction(partition => removeRecordTree(partition, type, id));
    await deleteClipFiles(files, puttIds);
  });
}

/**
 * The revision is stored after its page, so an interrupted page is applied again.
 * @param {import('./syncEngine').SyncContext} context
 * @param {number | null} serverRevision When it equals the stored revision, nothing is requested.
 */
export default function pullChanges(context, serverRevision) {
  const { api, runTransaction, notifyChange } = context;
  return repeatWhile(async () => {
    const sinceRevision = await runTransaction(readRevision);
    if (sinceRevision === serverRevision) {
      return false;
    }
    const page = await api.getChanges(sinceRevision, PAGE_SIZE);
    if (page.revision === sinceRevision) {
      return false;
    }
    await applyPage(context, page).finally(notifyChange);
    await runTransaction(async partition => {
      // A repair during the page resets the revision, and that reset must stand.
      if ((await readRevision(partition)) === sinceRevision) {
        partition.transaction.setValue(getRevisionKey(partition.ownerId), page.revision);
      }
    });
    return page.hasMore;
  });
}
