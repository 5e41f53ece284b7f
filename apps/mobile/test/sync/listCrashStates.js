import createFakeKeyValueStorage from '../../dev/fakes/createFakeKeyValueStorage';
import createTestRecords from '../createTestRecords';
import createKillableProcess from './createKillableProcess';

/** Resolves to the entries after a crash before each write of `runOperation`, then after none. */
export default async function listCrashStates(initialEntries, runOperation) {
  const states = [];
  let process;
  do {
    const entries = new Map(initialEntries);
    process = createKillableProcess();
    process.killAfterWrites(states.length);
    const keyValueStorage = process.guardStorage(createFakeKeyValueStorage(entries));
    await Promise.race([runOperation(createTestRecords({ keyValueStorage })), process.exit]);
    states.push(entries);
  } while (process.isKilled());
  return states;
}
