import createFakeFiles from '../dev/fakes/createFakeFiles';
import createFakeKeyValueStorage from '../dev/fakes/createFakeKeyValueStorage';
import createRecordDatabase from '../src/services/records/recordDatabase';
import createRecordService from '../src/services/records/recordService';

/** Returns the record service on fake storage. Passing `entries` again simulates a restart. */
export default function createTestRecords({
  entries = new Map(),
  keyValueStorage = createFakeKeyValueStorage(entries),
  ownerId = 'guest',
} = {}) {
  const owner = { id: ownerId };
  const files = createFakeFiles();
  const database = createRecordDatabase(keyValueStorage);
  const records = createRecordService({ database, files, getOwnerId: () => owner.id });
  return { records, database, entries, files, keyValueStorage, owner };
}
