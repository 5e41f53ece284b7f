/** Writes and reads the current owner's records directly in storage, outside the running app. */

import { loadAccountState } from '../src/services/account/accountStorage';
import { forEachInSeries } from '../src/services/iteration';
import createRecordDatabase from '../src/services/records/recordDatabase';
import { parseKey, toOwnerId } from '../src/services/records/storageKeys';

async function openDatabase(keyValueStorage) {
  const { user } = await loadAccountState(keyValueStorage);
  return { database: createRecordDatabase(keyValueStorage), ownerId: toOwnerId(user) };
}

/** Stores the records exactly as given. A running app shows them after a restart. */
export async function seedRecords({ keyValueStorage }, { sessions = [], putts = [], rounds = [] }) {
  const { database, ownerId } = await openDatabase(keyValueStorage);
  await database.runTransaction(ownerId, async partition => {
    await forEachInSeries(sessions, session => partition.putRecord('session', session));
    await forEachInSeries(putts, putt => partition.putRecord('putt', putt));
    await forEachInSeries(rounds, round => partition.putRecord('round', round));
  });
}

/** Resolves to `{sessions, putts, rounds}`, each oldest first. */
export async function readRecords({ keyValueStorage }) {
  const { database, ownerId } = await openDatabase(keyValueStorage);
  const keys = (await database.listKeys()).map(parseKey).filter(key => key.ownerId === ownerId);

  async function listRecords(type, timestampField) {
    const ids = keys.filter(key => key.section === type).map(key => key.name);
    const records = await database.runTransaction(ownerId, partition =>
      Promise.all(ids.map(id => partition.getRecord(type, id))),
    );
    return records
      .filter(Boolean)
      .sort(
        (first, second) =>
          first[timestampField].localeCompare(second[timestampField]) || first.index - second.index,
      );
  }

  return {
    sessions: await listRecords('session', 'startedAt'),
    putts: await listRecords('putt', 'createdAt'),
    rounds: await listRecords('round', 'updatedAt'),
  };
}
