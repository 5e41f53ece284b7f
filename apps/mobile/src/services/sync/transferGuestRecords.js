/** Moves the guest's records to the signed-in account, in atomic batches that can resume. */

import { forEachInSeries, repeatWhile } from '../iteration';
import openPartition from '../records/partition';
import { WRITE_BATCH_SIZE } from '../records/recordDatabase';
import { getChildIndex, SESSIONS_INDEX } from '../records/recordIndexes';
import { removeRecordTree } from '../records/recordWrites';
import { GUEST_OWNER_ID } from '../records/storageKeys';

/** Moves a batch of the newest session's records; resolves to false when the guest has none. */
async function transferBatch(account) {
  const guest = openPartition(account.transaction, GUEST_OWNER_ID);
  const [session] = await guest.listNewestRecords('session', SESSIONS_INDEX, 1);
  if (!session) {
    return false;
  }
  if (await account.getRecord('tombstone', session.id)) {
    await removeRecordTree(guest, 'session', session.id);
    return true;
  }
  if (!(await account.getRecord('session', session.id))) {
    await account.putRecord('session', { ...session, userId: account.ownerId });
  }

  async function moveChildren(type) {
    const index = getChildIndex(type, session.id);
    const children = await guest.listNewestRecords(type, index, WRITE_BATCH_SIZE);
    await forEachInSeries(children, async child => {
      await account.putRecord(type, child);
      await guest.removeRecord(type, child.id);
    });
    return children.length;
  }

  const movedCount = (await moveChildren('round')) + (await moveChildren('putt'));
  if (movedCount < WRITE_BATCH_SIZE) {
    await guest.removeRecord('session', session.id);
  }
  return true;
}

export default function transferGuestRecords({ runTransaction, notifyChange = () => {} }) {
  return repeatWhile(async () => {
    const hasMovedRecords = await runTransaction(transferBatch);
    if (hasMovedRecords) {
      notifyChange();
    }
    return hasMovedRecords;
  });
}
