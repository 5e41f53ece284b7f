import createFakeFiles from '../../dev/fakes/createFakeFiles';
import createCaptureStore from '../../src/stores/captureStore';
import { createCameraHandle } from '../../test/createScriptedCamera';
import {
  ARMED_EVENT,
  buildMeasuredEvent,
  buildStatusEvent,
  GEOMETRY,
  toEvent,
} from '../../test/trackerEvents';

let camera;
let files;
let store;

async function dispatchEvents(...events) {
  for (const event of events) {
    store.getState().dispatchEvent(toEvent(event));
    await new Promise(setImmediate);
  }
}

const saveClip = () => store.getState().recorder.saveClip({ clipName: 'putt.mp4', delayMs: 0 });
const listCommands = () => camera.sendCommand.mock.calls.map(([command]) => command);

beforeEach(() => {
  camera = createCameraHandle();
  files = { ...createFakeFiles(), discardRecording: jest.fn() };
  store = createCaptureStore({ files, targetDistanceM: 3, aimMode: 'parallel' });
  store.getState().attachCamera(camera);
  store.getState().setGeometry(GEOMETRY);
});

describe('tracker commands', () => {
  it('expects a putt after Start, but not after an interruption', async () => {
    await dispatchEvents('startPressed', 'suspended', 'unsuspended');

    expect(listCommands()).toEqual([
      { type: 'arm', isAutomatic: false },
      { type: 'disarm' },
      { type: 'arm', isAutomatic: true },
    ]);
  });

  it('sends the target, then a changed distance alone', async () => {
    await dispatchEvents(
      { type: 'targetPlaced', point: [320, 360] },
      { type: 'targetDistanceChanged', targetDistanceM: 5 },
    );

    expect(listCommands()).toEqual([
      { type: 'setTarget', point: [320, 360], targetDistanceM: 3, aimMode: 'parallel' },
      { type: 'setTargetDistance', targetDistanceM: 5 },
    ]);
  });
});

describe('recording', () => {
  it('starts only when a ball rests', async () => {
    await dispatchEvents('startPressed');
    expect(camera.startRecording).not.toHaveBeenCalled();

    await dispatchEvents(ARMED_EVENT);
    expect(camera.startRecording).toHaveBeenCalledTimes(1);
  });

  it.each([
    [9_900, true, 0],
    [10_000, true, 1],
    [29_900, false, 0],
    [30_000, false, 1],
  ])(
    'after %d ms with isPutterStill %s, has restarted %d times',
    async (timestampMs, isPutterStill, restartCount) => {
      await dispatchEvents('startPressed', ARMED_EVENT, buildStatusEvent({ timestampMs: 0 }));
      await dispatchEvents(buildStatusEvent({ timestampMs, isPutterStill }));

      expect(camera.cancelRecording).toHaveBeenCalledTimes(restartCount);
      expect(camera.startRecording).toHaveBeenCalledTimes(1 + restartCount);
    },
  );

  it('does not restart after impact', async () => {
    await dispatchEvents('startPressed', ARMED_EVENT, buildStatusEvent({ timestampMs: 0 }));
    await dispatchEvents('impact', buildStatusEvent({ timestampMs: 31_000 }));

    expect(camera.cancelRecording).not.toHaveBeenCalled();
  });

  it('continues through a practice stroke', async () => {
    await dispatchEvents('startPressed', ARMED_EVENT, 'impact', ARMED_EVENT);

    expect(camera.startRecording).toHaveBeenCalledTimes(1);
    expect(camera.cancelRecording).not.toHaveBeenCalled();
  });

  it.each(['ballLost', 'phoneMoved', 'pausePressed', 'suspended'])(
    'is cancelled by %s',
    async type => {
      await dispatchEvents('startPressed', ARMED_EVENT, type);

      expect(camera.cancelRecording).toHaveBeenCalledTimes(1);
      expect(store.getState().isRecording).toBe(false);
    },
  );

  it.each([
    [199_999_999, 0],
    [200_000_000, 1],
  ])('with %d bytes free, starts %d times', async (freeBytes, startCount) => {
    files.controls.setFreeBytes(freeBytes);
    await dispatchEvents('startPressed', ARMED_EVENT);

    expect(camera.startRecording).toHaveBeenCalledTimes(startCount);
  });

  it('starts over a resting ball once storage has been freed', async () => {
    files.controls.setFreeBytes(0);
    await dispatchEvents('startPressed', ARMED_EVENT, buildStatusEvent({ timestampMs: 0 }));

    files.controls.setFreeBytes(1e9);
    await dispatchEvents(buildStatusEvent({ timestampMs: 10_000 }));

    expect(store.getState()).toMatchObject({ isRecording: true, isStorageLow: false });
  });

  it('is discarded when storage runs low during the stroke', async () => {
    await dispatchEvents('startPressed', ARMED_EVENT, 'impact', buildMeasuredEvent());
    files.controls.setFreeBytes(0);

    expect(await saveClip()).toBeNull();
    expect(files.discardRecording).toHaveBeenCalledTimes(1);
    expect(await files.listClips()).toEqual([]);
  });
});
