/** The sessions, putts and rounds of the current owner: the guest or the signed-in user. */

import { createStore } from 'zustand';
import { deleteClipFiles } from './clipFiles';
import { eraseGuestRecords } from './eraseRecords';
import * as queries from './recordQueries';
import { deleteRecord, saveRecord, updateRecord } from './recordWrites';
import { GUEST_OWNER_ID } from './storageKeys';
import { summarizeUploads } from './uploadStatus';

export default function createRecordService({ database, files, getOwnerId }) {
  const changeCounter = createStore(() => 0);
  const editCounter = createStore(() => 0);
  const accountIdByRecordId = new Map();

  const notifyChange = () => changeCounter.setState(count => count + 1);

  const createReader =
    query =>
    (...parameters) =>
      database.runTransaction(getOwnerId(), partition => query(partition, ...parameters));

  const createGetter = type => createReader((partition, id) => partition.getRecord(type, id));

  /** A write that arrives after a sign-out still goes to the account that owns its session. */
  function resolveOwnerId({ id, sessionId = id, userId }) {
    const ownerId = accountIdByRecordId.get(sessionId) ?? userId ?? getOwnerId();
    if (ownerId !== GUEST_OWNER_ID) {
      accountIdByRecordId.set(sessionId, ownerId).set(id, ownerId);
    }
    return ownerId;
  }

  async function writeRecord(record, runOperation) {
    const result = await database.runTransaction(resolveOwnerId(record), runOperation);
    notifyChange();
    editCounter.setState(count => count + 1);
    return result;
  }

  const createSaver = type => record =>
    writeRecord(record, partition => saveRecord(partition, type, record));

  const createDeleter = type => async id => {
    const puttIds = await writeRecord({ id }, partition => deleteRecord(partition, type, id));
    await deleteClipFiles(files, puttIds);
  };

  return {
    saveSession: createSaver('session'),
    savePutt: createSaver('putt'),
    saveRound: createSaver('round'),
    updateSession: (id, changes) =>
      writeRecord({ id }, partition => updateRecord(partition, 'session', id, changes)),
    deleteSession: createDeleter('session'),
    deletePutt: createDeleter('putt'),
    eraseGuestRecords: () => eraseGuestRecords({ database, files }).finally(notifyChange),

    getSession: createGetter('session'),
    getPutt: createGetter('putt'),
    getRound: createGetter('round'),
    getSessionRound: createReader(queries.getSessionRound),
    findRoundInProgress: createReader(queries.findRoundInProgress),
    listPutts: createReader(queries.listPutts),
    listOpenSessions: createReader(queries.listOpenSessions),
    listBestDrillSessions: createReader(queries.listBestDrillSessions),
    listSessionPage: createReader(queries.listSessionPage),
    listActivitySince: createReader(queries.listActivitySince),
    summarizeUploads: createReader(summarizeUploads),

    notifyChange,
    getChangeCount: changeCounter.getState,
    addChangeListener: changeCounter.subscribe,
    /** Reports the user's own writes, and not those of sync. */
    addEditListener: editCounter.subscribe,
  };
}
