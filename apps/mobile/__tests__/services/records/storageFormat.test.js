/** Every release must open these entries. Never edit them; add a snapshot for a new format. */

import createFakeServices from '../../../dev/fakes/createFakeServices';
import createRuntime from '../../../src/stores/createRuntime';
import VERSION_1_ENTRIES from './storageVersion1.json';

const SESSION_ID = '5e551011-0000-4000-8000-000000000001';
const GREEN_SESSION_ID = '5e551011-0000-4000-8000-000000000002';

async function openSnapshot(extraEntries = {}) {
  const services = createFakeServices();
  await services.keyValueStorage.multiSet(
    Object.entries({ ...VERSION_1_ENTRIES, ...extraEntries }),
  );
  // A repair needs writes, so it cannot hide an index that has become unreadable.
  services.keyValueStorage.controls.setWritesFailing(true);
  const runtime = createRuntime(services);
  await runtime.loadState();
  return { ...runtime.services, ...runtime.stores };
}

it('reads the account and the settings', async () => {
  const { account, settings } = await openSnapshot();

  expect(account.getState().user.email).toBe('mina@example.com');
  expect(settings.getState().handedness).toBe('left');
});

it('reads sessions and their putts', async () => {
  const { records } = await openSnapshot();

  expect(await records.listActivitySince(new Date(0))).toMatchObject([
    {
      session: { id: SESSION_ID, note: '부드럽게', synced: true },
      putts: [
        { index: 1, speedMps: 2.1, replay: { impactMs: 900 }, synced: true },
        { index: 2, status: 'failed', syncError: 'validation_error' },
        { index: 3, speedMps: 1.9, synced: false },
      ],
    },
  ]);
  expect((await records.listSessionPage()).sessions).toHaveLength(2);
});

it('reads a round whose commit is still in the journal', async () => {
  const { records } = await openSnapshot();

  expect(await records.listOpenSessions()).toMatchObject([{ id: GREEN_SESSION_ID }]);
  expect(await records.findRoundInProgress()).toMatchObject({
    sessionId: GREEN_SESSION_ID,
    seed: 7,
  });
});

it('finds the work that has not been uploaded', async () => {
  const { records } = await openSnapshot();

  expect(await records.summarizeUploads()).toMatchObject({
    pendingRecordCount: 4,
    pendingClipCount: 1,
    rejectedCount: 1,
  });
});

it("reads the guest's records", async () => {
  const { records } = await openSnapshot({
    'v1/account': '{"user":null,"isGuest":true,"erasingOwnerId":null}',
  });

  expect((await records.listSessionPage()).sessions).toMatchObject([{ note: 'Guest session' }]);
});
