import createFakeKeyValueStorage from '../../../dev/fakes/createFakeKeyValueStorage';
import { seedRecords } from '../../../dev/storedRecords';
import transferGuestRecords from '../../../src/services/sync/transferGuestRecords';
import { buildPutt, buildSession } from '../../../test/builders';
import createTestRecords from '../../../test/createTestRecords';
import listCrashStates from '../../../test/sync/listCrashStates';

jest.useFakeTimers({ now: new Date('2027-01-05T09:00:00Z') });

const OPERATIONS = {
  'saving a putt': ({ records }) =>
    records.savePutt(buildPutt({ id: 'new', sessionId: 'session' })),
  'ending a session': ({ records }) =>
    records.updateSession('session', { endedAt: new Date().toISOString() }),
  'deleting a session': ({ records }) => records.deleteSession('session'),
  'moving a guest session to an account': ({ database }) =>
    transferGuestRecords({
      runTransaction: runOperation => database.runTransaction('mina', runOperation),
    }),
};

async function createEntries() {
  const context = createTestRecords();
  await seedRecords(context, {
    sessions: [buildSession({ id: 'session', endedAt: null })],
    putts: [buildPutt({ id: 'putt', sessionId: 'session' })],
  });
  return context.entries;
}

async function recoverEntries(entries) {
  await createTestRecords({ entries }).records.listOpenSessions();
  return Object.fromEntries(entries);
}

it.each(Object.keys(OPERATIONS))(
  'leaves all or none of %s after a crash at any write',
  async name => {
    const crashStates = await listCrashStates(await createEntries(), OPERATIONS[name]);

    const [before, ...laterStates] = await Promise.all(crashStates.map(recoverEntries));

    const after = laterStates.at(-1);
    expect(before).toEqual(await recoverEntries(await createEntries()));
    expect(after).not.toEqual(before);
    laterStates.forEach(state => expect(state).toEqual(after));
  },
);

it('counts a write as stored once its journal is', async () => {
  const entries = await createEntries();
  const keyValueStorage = {
    ...createFakeKeyValueStorage(entries),
    multiSet: () => Promise.reject(new Error('Disk full')),
  };
  const { records } = createTestRecords({ keyValueStorage });

  const putt = await records.savePutt(buildPutt({ sessionId: 'session' }));

  expect(await records.getPutt(putt.id)).toEqual(putt);
  await expect(records.deletePutt('putt')).rejects.toThrow('Disk full');
  expect(await createTestRecords({ entries }).records.listPutts('session')).toHaveLength(2);
});
