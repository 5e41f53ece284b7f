import createSyncedDevice, { waitForSync } from '../../../test/sync/createSyncedDevice';

const clipBytes = new Uint8Array([1, 2, 3]);

beforeEach(() => jest.useFakeTimers());

async function createWithUploadedClip() {
  const { server, device } = await createSyncedDevice();
  const putt = await device.recordPutt({ clipBytes });
  await waitForSync();
  return { server, device, putt };
}

it('frees only the clips that the server has', async () => {
  const { device, putt } = await createWithUploadedClip();
  device.setConnectionType('none');
  const localPutt = await device.recordPutt({ clipBytes });

  await device.clips.removeUploadedClips();

  expect(await device.services.files.listClips()).toMatchObject([{ name: localPutt.clipLocalUri }]);
  expect(await device.records.getPutt(putt.id)).toMatchObject({ clipLocalUri: null, synced: true });
});

it('downloads a clip on a second phone, after a refresh if needed', async () => {
  const { server, putt } = await createWithUploadedClip();
  const { device } = await createSyncedDevice(server);
  server.expireAccessTokens();

  expect(await device.clips.downloadClip(putt)).toMatchObject({
    clipLocalUri: putt.clipLocalUri,
    synced: true,
  });
  expect((await device.clips.getClipUsage()).uploaded).toEqual({ count: 1, sizeBytes: 3 });
});

it('rejects a failed download and leaves the putt unchanged', async () => {
  const { server, device, putt } = await createWithUploadedClip();
  await device.clips.removeUploadedClips();
  server.queueFault('serverError', { prefix: 'GET /clips' });

  await expect(device.clips.downloadClip(putt)).rejects.toMatchObject({ status: 500 });
  expect(await device.records.getPutt(putt.id)).toMatchObject({ clipLocalUri: null });
});
