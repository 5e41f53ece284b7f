import { createSampleHistory } from '../../../dev/sampleHistory';
import { seedRecords } from '../../../dev/storedRecords';
import { buildRound, buildSession } from '../../../test/builders';
import createSyncedDevice, { EMAIL, waitForSync } from '../../../test/sync/createSyncedDevice';
import { advanceTime } from '../../../test/sync/fakeClock';

let server;
let first;
let second;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ server, device: first } = await createSyncedDevice());
  ({ device: second } = await createSyncedDevice(server));
});

async function recordSyncedPutt(fields) {
  const putt = await first.recordPutt(fields);
  await waitForSync();
  return putt;
}

it('receives a putt, without its clip, after a socket notice', async () => {
  const putt = await recordSyncedPutt({ clipBytes: new Uint8Array(1) });

  expect(await second.records.getPutt(putt.id)).toEqual({
    ...putt,
    clipLocalUri: null,
    clipRemoteKey: putt.clipLocalUri,
    synced: true,
  });
});

it('pulls on return to the foreground when the socket died silently', async () => {
  server.getAccount(EMAIL).sockets.clear();
  const { id } = await recordSyncedPutt();
  expect(await second.records.getPutt(id)).toBeNull();

  second.services.lifecycle.controls.enterForeground();
  await waitForSync();

  expect(await second.records.getPutt(id)).toMatchObject({ id });
});

it('reopens the socket when its token expires', async () => {
  server.expireAccessTokens();
  server.getAccount(EMAIL).sockets.forEach(socket => socket.refuseToken());

  const { id } = await recordSyncedPutt();

  expect(await second.records.getPutt(id)).toMatchObject({ id });
});

it('receives a history of several pages across a crash', async () => {
  second.setConnectionType('none');
  await seedRecords(first.services, createSampleHistory({ sessionCount: 3, puttsPerSession: 40 }));
  await first.restartApp();
  await advanceTime(20_000);

  second.process.killAfterWrites(90);
  second.setConnectionType('wifi');
  await advanceTime(5000);
  expect(second.process.isKilled()).toBe(true);
  await second.restartApp();
  await advanceTime(5000);

  expect((await second.readRecords()).putts).toEqual((await first.readRecords()).putts);
});

it('lets the later of two edits win, whichever uploads last', async () => {
  const { sessionId } = await recordSyncedPutt();
  first.setConnectionType('none');
  await first.records.updateSession(sessionId, { note: 'Earlier' });
  await second.records.updateSession(sessionId, { note: 'Later' });
  await waitForSync();

  first.setConnectionType('wifi');
  await waitForSync();

  expect(await first.records.getSession(sessionId)).toMatchObject({ note: 'Later', synced: true });
});

it('lets a deletion win over a later edit, and deletes the clips', async () => {
  const { sessionId } = await recordSyncedPutt({ clipBytes: new Uint8Array(1) });
  first.setConnectionType('none');
  await second.records.deleteSession(sessionId);
  await waitForSync();
  await first.records.updateSession(sessionId, { note: 'Later' });

  first.setConnectionType('wifi');
  await waitForSync();

  expect(await first.readRecords()).toEqual({ sessions: [], putts: [], rounds: [] });
  expect(await first.services.files.listClips()).toEqual([]);
});

it("does not offer to resume or close another phone's open session", async () => {
  const { id: sessionId } = await first.records.saveSession(
    buildSession({ kind: 'green', endedAt: null }),
  );
  await first.records.saveRound(buildRound({ sessionId }));
  await waitForSync();

  expect(await first.records.listOpenSessions()).toHaveLength(1);
  expect(await second.records.getSessionRound(sessionId)).toMatchObject({ state: 'in_progress' });
  expect(await second.records.listOpenSessions()).toEqual([]);
  expect(await second.records.findRoundInProgress()).toBeNull();
});

it("restores a quarantined putt from the server's copy", async () => {
  const { id } = await recordSyncedPutt();
  await first.services.keyValueStorage.setItem(`v1/${first.getUser().id}/putt/${id}`, '{');
  expect(await first.records.getPutt(id)).toBeNull();

  await first.restartApp();
  await waitForSync();

  expect(await first.records.getPutt(id)).toMatchObject({ id, synced: true });
});
