import { buildRound, buildSession } from '../../../test/builders';
import createSyncedDevice, { EMAIL, waitForSync } from '../../../test/sync/createSyncedDevice';
import { advanceTime } from '../../../test/sync/fakeClock';

let server;
let device;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ server, device } = await createSyncedDevice());
});

it('queues work offline, then sends sessions, putts, rounds, deletions and clips', async () => {
  device.setConnectionType('none');
  const earlierCount = server.listRequests().length;
  const { id: sessionId } = await device.records.saveSession(buildSession({ kind: 'green' }));
  await device.records.deletePutt((await device.recordPutt({ sessionId })).id);
  await device.records.saveRound(buildRound({ sessionId }));
  await device.recordPutt({ sessionId, clipBytes: new Uint8Array(1) });
  await advanceTime(60_000);
  expect(server.listRequests()).toHaveLength(earlierCount);

  device.setConnectionType('cellular');
  await waitForSync();

  const writes = server.listRequests().map(({ line }) => line.match(/^(PUT|DELETE) \/\w+/)?.[0]);
  expect(writes.filter(Boolean)).toEqual([
    'PUT /sessions',
    'PUT /putts',
    'PUT /rounds',
    'DELETE /putts',
    'PUT /clips',
  ]);
  expect(await device.records.summarizeUploads()).toMatchObject({
    pendingRecordCount: 0,
    pendingClipCount: 0,
  });
});

it.each([
  ['serverError', 1000, 2000],
  ['proxyNotFound', 1000, 2000],
  ['lostReply', 1000, 2000],
  ['delayedRequest', 16_000, 17_000],
  ['throttled', 30_000, 30_000],
])('retries after %s in %i to %i ms', async (fault, minDelayMs, maxDelayMs) => {
  const storageLatencyMs = 50;
  server.queueFault(fault, { prefix: 'PUT /putts' });
  const { id } = await device.recordPutt();
  await waitForSync();
  expect((await device.records.getPutt(id)).synced).toBe(false);

  await advanceTime(50_000);

  const [first, retry] = server.listRequests('PUT /putts');
  expect(retry.timeMs - first.timeMs).toBeGreaterThanOrEqual(minDelayMs);
  expect(retry.timeMs - first.timeMs).toBeLessThan(maxDelayMs + storageLatencyMs);
  expect((await device.records.getPutt(id)).synced).toBe(true);
  expect(server.getRecords(EMAIL).putts).toMatchObject([{ id }]);
});

it('uploads an edit that was made during the request', async () => {
  server.queueFault('delayedReply', { prefix: 'PUT /sessions' });
  const { id } = await device.records.saveSession(buildSession());
  await waitForSync();

  await device.records.updateSession(id, { note: 'Edited' });
  await advanceTime(6000);

  expect(server.getRecords(EMAIL).sessions).toMatchObject([{ note: 'Edited' }]);
});

it('does not restore a record that was deleted during its upload', async () => {
  server.queueFault('delayedReply', { prefix: 'PUT /sessions' });
  server.queueFault('serverError', { prefix: 'DELETE', count: 10 });
  const { id } = await device.records.saveSession(buildSession());
  await waitForSync();

  await device.records.deleteSession(id);
  await advanceTime(6000);

  expect(await device.records.getSession(id)).toBeNull();
});

it('keeps and reports a rejected putt, and uploads the others with their clips', async () => {
  const clipBytes = new Uint8Array(1);
  device.setConnectionType('none');
  const accepted = await device.recordPutt({ clipBytes });
  const rejected = await device.recordPutt({ clipBytes, targetDistanceM: 50 });
  device.setConnectionType('wifi');
  await advanceTime(600_000);

  expect(server.getRecords(EMAIL).putts).toMatchObject([{ clipRemoteKey: accepted.clipLocalUri }]);
  expect(server.listRequests(`PUT /putts/${rejected.id}`)).toHaveLength(1);
  expect((await device.records.summarizeUploads()).rejections).toMatchObject([
    { uploadType: 'putt', id: rejected.id, code: 'validation_error' },
  ]);
});

it('uploads the putts of a rejected session once it is corrected', async () => {
  const { id: sessionId } = await device.records.saveSession(
    buildSession({ note: 'x'.repeat(501) }),
  );
  await device.recordPutt({ sessionId });
  await waitForSync();
  expect((await device.records.summarizeUploads()).rejectedCount).toBe(2);

  await device.records.updateSession(sessionId, { note: 'Shorter' });
  await waitForSync();

  expect(server.getRecords(EMAIL).putts).toHaveLength(1);
});

describe('a record on which the server always fails', () => {
  const clipBytes = new Uint8Array(1);

  async function recordFailingPutt() {
    device.setConnectionType('none');
    const olderPutt = await device.recordPutt({ clipBytes });
    const failingPutt = await device.recordPutt({ clipBytes });
    server.queueFault('serverError', { prefix: `PUT /putts/${failingPutt.id}`, count: 100 });
    device.setConnectionType('wifi');
    await advanceTime(600_000);
    return { olderPutt, failingPutt };
  }

  it('holds back no older putt or clip', async () => {
    const { olderPutt } = await recordFailingPutt();

    expect(server.getRecords(EMAIL).putts).toMatchObject([
      { clipRemoteKey: olderPutt.clipLocalUri },
    ]);
  });

  it('does not delay a new putt', async () => {
    await recordFailingPutt();

    const { id } = await device.recordPutt();
    await waitForSync();

    expect((await device.records.getPutt(id)).synced).toBe(true);
  });

  it("does not delay the pull of another phone's putt", async () => {
    await recordFailingPutt();

    const { id } = await (await createSyncedDevice(server)).device.recordPutt();
    await waitForSync();

    expect(await device.records.getPutt(id)).toMatchObject({ id });
  });

  it('is reported and retried until the server accepts it', async () => {
    const { failingPutt } = await recordFailingPutt();
    expect(device.stores.sync.getState().hasRecordSyncFailed).toBe(true);

    server.clearFaults();
    await advanceTime(301_000);

    expect(device.stores.sync.getState().hasRecordSyncFailed).toBe(false);
    expect(await device.records.getPutt(failingPutt.id)).toMatchObject({
      synced: true,
      clipRemoteKey: failingPutt.clipLocalUri,
    });
  });

  it('holds back its own putts, which the server would reject', async () => {
    server.queueFault('serverError', { prefix: 'PUT /sessions', count: 100 });
    await device.recordPutt();
    await advanceTime(60_000);

    expect(server.listRequests('PUT /putts')).toEqual([]);
  });
});

it('sends one request per attempt while the server fails on every record', async () => {
  server.queueFault('serverError', { prefix: 'PUT', count: 100 });
  await device.recordPutt();
  await device.recordPutt();
  await device.recordPutt();
  await advanceTime(2100);

  expect(server.listRequests('PUT')).toHaveLength(2);
});
