/** Erases all of one owner's records and clips from this phone. */

import { forEachInSeries } from '../iteration';
import { deleteClipFiles, listPuttKeys } from './clipFiles';
import { SESSIONS_INDEX } from './recordIndexes';
import { removeRecordTree } from './recordWrites';
import { GUEST_OWNER_ID } from './storageKeys';

/** An interruption leaves the partition inconsistent, so the caller must then call it again. */
export async function erasePartition({ database, files }, ownerId) {
  const puttKeys = (await listPuttKeys(database)).filter(key => key.ownerId === ownerId);
  await deleteClipFiles(
    files,
    puttKeys.map(key => key.id),
  );
  await database.removePartition(ownerId);
}

/** Erases one session at a time, so that an interruption leaves the others usable. */
export async function eraseGuestRecords({ database, files }) {
  const sessionIds = await database.runTransaction(GUEST_OWNER_ID, partition =>
    partition.listIds([SESSIONS_INDEX]),
  );
  await forEachInSeries(sessionIds, async id => {
    const puttIds = await database.runTransaction(GUEST_OWNER_ID, partition =>
      removeRecordTree(partition, 'session', id),
    );
    await deleteClipFiles(files, puttIds);
  });
  await erasePartition({ database, files }, GUEST_OWNER_ID);
}
