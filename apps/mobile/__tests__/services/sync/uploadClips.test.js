import { CHUNK_BYTES } from '../../../src/services/sync/uploadClips';
import createSyncedDevice, { EMAIL, waitForSync } from '../../../test/sync/createSyncedDevice';
import { advanceTime, runUntilSettled } from '../../../test/sync/fakeClock';

const clipBytes = Buffer.from('clip');

let server;
let device;

beforeEach(async () => {
  jest.useFakeTimers();
  ({ server, device } = await createSyncedDevice());
});

const getServerClip = putt => server.getAccount(EMAIL).clips.get(putt.clipLocalUri)?.bytes;

const listChunkIndexes = () =>
  server
    .listRequests('PUT /clips')
    .map(({ headers }) => headers['Content-Range'].match(/\d+/)[0] / CHUNK_BYTES);

it("resumes at the server's offset after a restart", async () => {
  const longClip = Buffer.alloc(3 * CHUNK_BYTES + 5, 'seven b');
  server.queueFault('delayedReply', { prefix: 'PUT /clips', count: 3 });
  const putt = await device.recordPutt({ clipBytes: longClip });
  await advanceTime(12_000);

  await device.restartApp();
  await waitForSync();

  expect(listChunkIndexes()).toEqual([0, 1, 2, 0, 3]);
  expect(getServerClip(putt).equals(longClip)).toBe(true);
});

it.each([
  ['Wi-Fi connects', () => device.setConnectionType('wifi')],
  ['the setting is switched off', () => device.updateSettings({ isClipUploadWifiOnly: false })],
])('holds back only the clip on cellular until %s', async (_, allowUpload) => {
  await device.updateSettings({ isClipUploadWifiOnly: true });
  device.setConnectionType('cellular');
  const putt = await device.recordPutt({ clipBytes });
  await waitForSync();
  expect(server.getRecords(EMAIL).putts).toMatchObject([{ clipRemoteKey: null }]);

  await allowUpload();
  await waitForSync();

  expect(getServerClip(putt)).toEqual(clipBytes);
});

it('pauses a Wi-Fi-only upload when Wi-Fi is lost', async () => {
  await device.updateSettings({ isClipUploadWifiOnly: true });
  server.queueFault('delayedReply', { prefix: 'PUT /clips' });
  await device.recordPutt({ clipBytes: Buffer.alloc(CHUNK_BYTES + 1) });
  await waitForSync();

  device.setConnectionType('cellular');
  await advanceTime(60_000);

  expect(listChunkIndexes()).toEqual([0]);
});

it('uploads records while clip uploads fail', async () => {
  server.queueFault('serverError', { prefix: 'PUT /clips', count: 100 });
  await device.recordPutt({ clipBytes });
  await advanceTime(60_000);

  await device.recordPutt();
  await waitForSync();

  expect(server.getRecords(EMAIL).putts).toHaveLength(2);
});

it('uploads older clips while the newest one always fails', async () => {
  device.setConnectionType('none');
  const olderPutt = await device.recordPutt({ clipBytes });
  const { clipLocalUri } = await device.recordPutt({ clipBytes });
  server.queueFault('serverError', { prefix: `PUT /clips/${clipLocalUri}`, count: 100 });

  device.setConnectionType('wifi');
  await advanceTime(3000);

  expect(getServerClip(olderPutt)).toEqual(clipBytes);
});

it('keeps a clip that exceeds the quota, and uploads it on request later', async () => {
  server.setClipQuota(1);
  const putt = await device.recordPutt({ clipBytes });
  await waitForSync();
  expect((await device.records.summarizeUploads()).rejections).toMatchObject([
    { uploadType: 'clip', code: 'quota_exceeded' },
  ]);

  server.setClipQuota(Infinity);
  await runUntilSettled(device.stores.sync.getState().retryRejections());
  await waitForSync();

  expect(getServerClip(putt)).toEqual(clipBytes);
});

it('clears the reference to a clip file that is gone', async () => {
  const { id } = await device.recordPutt({ clipLocalUri: 'missing.mp4' });
  await waitForSync();

  expect(await device.records.getPutt(id)).toMatchObject({ clipLocalUri: null, synced: true });
});
