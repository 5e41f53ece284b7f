/** Serial, atomic transactions on the records of every owner on this phone. */

import createTaskQueue from '../createTaskQueue';
import { forEachBatch } from '../iteration';
import createJournaledStorage from './journaledStorage';
import openPartition from './partition';
import repairStorage from './repairStorage';
import { GUEST_OWNER_ID, parseKey, REPAIR_MARKER_KEY } from './storageKeys';
import { CorruptStorageError, createTransaction } from './transaction';

/** The most putts to write in one transaction: Android cannot read a journal above 2 MB. */
export const WRITE_BATCH_SIZE = 25;

const REMOVAL_BATCH_SIZE = 2000;

export default function createRecordDatabase(keyValueStorage) {
  const storage = createJournaledStorage(keyValueStorage);
  const enqueueTask = createTaskQueue();
  const erasedAccountIds = new Set();
  let mayNeedRepair = true;

  async function resumeRepair() {
    if (mayNeedRepair && (await storage.readValues([REPAIR_MARKER_KEY]))[0]) {
      await repairStorage(storage);
    }
    mayNeedRepair = false;
  }

  async function attemptTransaction(ownerId, runOperation) {
    await resumeRepair();
    const transaction = createTransaction(storage.readValues);
    const result = await runOperation(openPartition(transaction, ownerId));
    const changes = transaction.listChanges();
    // A capture that was open when its account was deleted must not write new keys.
    if (changes.length > 0 && !erasedAccountIds.has(ownerId)) {
      await storage.commitChanges(changes);
    }
    return result;
  }

  return {
    listKeys: () => enqueueTask(storage.listKeys),

    /**
     * Calls `runOperation` with the partition of `ownerId`, and commits all of its writes or none.
     * If it reads a corrupt value, it is called again after a repair.
     */
    runTransaction: (ownerId, runOperation) =>
      enqueueTask(async () => {
        try {
          return await attemptTransaction(ownerId, runOperation);
        } catch (error) {
          if (!(error instanceof CorruptStorageError)) {
            throw error;
          }
          mayNeedRepair = true;
          await repairStorage(storage);
          return attemptTransaction(ownerId, runOperation);
        }
      }),

    /** Removes every key of `ownerId`. It is not atomic, so the caller repeats it after a crash. */
    removePartition: ownerId =>
      enqueueTask(async () => {
        if (ownerId !== GUEST_OWNER_ID) {
          erasedAccountIds.add(ownerId);
        }
        const keys = (await storage.listKeys()).filter(key => parseKey(key).ownerId === ownerId);
        const changes = keys.map(key => [key, null]);
        await forEachBatch(changes, REMOVAL_BATCH_SIZE, storage.commitChanges);
      }),
  };
}
