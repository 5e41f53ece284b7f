import { useImperativeHandle } from 'react';
import { act, fireEvent, fireEventAsync, screen } from '@testing-library/react-native';
import createFakeServices from '../../../dev/fakes/createFakeServices';
import { seedRecords } from '../../../dev/storedRecords';
import { buildPutt, buildSession } from '../../../test/builders';
import { createTestRuntime } from '../../../test/renderHelpers';
import renderReviewScreen from '../../../test/renderReviewScreen';

// At 100 fps the window holds 200 frames, the first of them centred on 1005 ms.
const REPLAY = {
  aspectRatio: 0.5625,
  ballPath: [
    { x: 0.5, y: 0.7, radius: 0.03, timeMs: 2200 },
    { x: 0.52, y: 0.4, radius: 0.01, timeMs: 2800 },
  ],
  targetLine: [
    { x: 0.5, y: 0.7 },
    { x: 0.5, y: 0.2 },
  ],
  windowStartMs: 1000,
  windowEndMs: 3000,
  startMs: 1300,
  topMs: 1900,
  impactMs: 2200,
};

const seekTo = jest.fn();
const VideoView = jest.fn(({ ref }) => {
  useImperativeHandle(ref, () => ({ seekTo }));
  return null;
});

const getVideoProps = () => VideoView.mock.lastCall[0];
const pressButton = name => fireEventAsync.press(screen.getByRole('button', { name }));
const advanceFrames = () => act(() => jest.advanceTimersByTimeAsync(50));

async function sendVideoEvent(name, event) {
  await act(async () => getVideoProps()[name](event));
  await advanceFrames();
}

async function createRuntimeWithPutt(puttFields) {
  const services = { ...createFakeServices(), video: { VideoView } };
  const session = buildSession();
  const putt = buildPutt({
    sessionId: session.id,
    captureFps: 100,
    replay: REPLAY,
    clipLocalUri: 'clip.mp4',
    ...puttFields,
  });
  await seedRecords(services, { sessions: [session], putts: [putt] });
  const runtime = await createTestRuntime({ services });
  // Lets the start-up sweep of orphaned clips finish first.
  await jest.advanceTimersByTimeAsync(0);
  services.files.controls.writeClip('clip.mp4', [1]);
  return { runtime, putt };
}

async function renderReplay(puttFields, routeParams) {
  const { runtime, putt } = await createRuntimeWithPutt(puttFields);
  await renderReviewScreen('Replay', { puttId: putt.id, ...routeParams }, { runtime });
  const layout = { width: 390, height: 540 };
  fireEvent(await screen.findByTestId('replay-stage'), 'layout', { nativeEvent: { layout } });
  return { ...runtime, putt };
}

async function renderLoadedReplay(durationMs = 5000) {
  const runtime = await renderReplay();
  await sendVideoEvent('onLoad', { durationMs });
  return runtime;
}

beforeEach(() => {
  jest.useFakeTimers();
  seekTo.mockClear();
});

describe('playback', () => {
  it('disables the controls until the clip has loaded', async () => {
    await renderReplay();

    expect(screen.getByText('Loading video…')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Play' })).toBeDisabled();
  });

  it("plays from the start of the stroke's window at 0.25×", async () => {
    await renderLoadedReplay();

    expect(seekTo.mock.calls).toEqual([[1005]]);
    expect(getVideoProps()).toMatchObject({ rate: 0.25, isPaused: false });
  });

  it('changes the rate', async () => {
    await renderLoadedReplay();

    await fireEventAsync.press(screen.getByRole('radio', { name: '0.5×' }));

    expect(getVideoProps().rate).toBe(0.5);
  });

  it('shows the current frame without rendering the player again', async () => {
    await renderLoadedReplay();
    const renderCount = VideoView.mock.calls.length;

    await sendVideoEvent('onProgress', { positionMs: 1504 });

    expect(screen.getByText('Frame 51 of 200')).toBeOnTheScreen();
    expect(VideoView).toHaveBeenCalledTimes(renderCount);
  });

  it('loops at the end of the window', async () => {
    await renderLoadedReplay();

    await sendVideoEvent('onProgress', { positionMs: 3001 });

    expect(seekTo.mock.calls).toEqual([[1005], [1005]]);
  });

  it('loops when the clip ends inside the window', async () => {
    await renderLoadedReplay(2500);

    await sendVideoEvent('onEnd');

    expect(seekTo.mock.calls).toEqual([[1005], [1005]]);
  });

  it('pauses one frame later on a step', async () => {
    await renderLoadedReplay();
    await sendVideoEvent('onProgress', { positionMs: 1504 });

    await pressButton('Next frame');

    expect(seekTo).toHaveBeenLastCalledWith(1515);
    expect(getVideoProps().isPaused).toBe(true);
  });

  it('does not step before the first frame', async () => {
    await renderLoadedReplay();

    await pressButton('Previous frame');

    expect(seekTo.mock.calls).toEqual([[1005], [1005]]);
  });

  it('ignores progress that arrives after a pause', async () => {
    await renderLoadedReplay();
    await pressButton('Pause');

    await sendVideoEvent('onProgress', { positionMs: 1504 });

    expect(screen.getByText('Frame 1 of 200')).toBeOnTheScreen();
  });

  it('lets a screen reader move through the stroke', async () => {
    await renderLoadedReplay();

    fireEvent(screen.getByRole('adjustable'), 'accessibilityAction', {
      nativeEvent: { actionName: 'increment' },
    });
    await advanceFrames();

    expect(screen.getByRole('adjustable')).toHaveAccessibilityValue({ text: 'Frame 11 of 200' });
  });
});

describe('a clip that cannot play', () => {
  it('still shows the path when no clip was kept', async () => {
    await renderReplay({ clipLocalUri: null });

    expect(screen.getByText('No video for this putt')).toBeOnTheScreen();
    expect(screen.getByLabelText('Ball path and target line')).toBeOnTheScreen();
  });

  it('explains a failed putt', async () => {
    await renderReplay({ status: 'failed', replay: null, clipLocalUri: null });

    expect(screen.getByText(/check lighting and framing/)).toBeOnTheScreen();
  });

  it('offers the uploaded clip when the local file is gone', async () => {
    await renderReplay({ clipLocalUri: 'missing.mp4', clipRemoteKey: 'key' });

    expect(screen.getByRole('button', { name: 'Download video' })).toBeOnTheScreen();
  });

  it('plays a clip after a failed download is retried', async () => {
    const { services } = await renderReplay({ clipLocalUri: null, clipRemoteKey: 'key' });
    jest
      .spyOn(services.clips, 'downloadClip')
      .mockRejectedValueOnce(new Error('Network error'))
      .mockImplementation(putt => services.records.savePutt({ ...putt, clipLocalUri: 'clip.mp4' }));

    await pressButton('Download video');
    expect(screen.getByText("Couldn't download the video")).toBeOnTheScreen();

    await pressButton('Try again');
    expect(await screen.findByText('Loading video…')).toBeOnTheScreen();
  });

  it('loads the clip again after a playback error', async () => {
    await renderLoadedReplay();

    await sendVideoEvent('onError', new Error('Decoder failed'));
    expect(screen.getByText("Couldn't play the video")).toBeOnTheScreen();

    await pressButton('Try again');
    expect(screen.getByText('Loading video…')).toBeOnTheScreen();
  });
});

describe('a putt that cannot be shown', () => {
  it('says so when the putt is deleted while it is open', async () => {
    const { services, putt } = await renderLoadedReplay();

    await act(() => services.records.deletePutt(putt.id));

    expect(await screen.findByText('This putt was deleted')).toBeOnTheScreen();
  });

  it('lets the user retry a failed read', async () => {
    const { runtime, putt } = await createRuntimeWithPutt();
    const { setReadsFailing } = runtime.services.keyValueStorage.controls;
    setReadsFailing(true);
    await renderReviewScreen('Replay', { puttId: putt.id }, { runtime });
    await screen.findByText("Couldn't open your data");

    setReadsFailing(false);
    await pressButton('Try again');

    expect(await screen.findByRole('heading', { name: 'Putt 1' })).toBeOnTheScreen();
  });
});

describe('actions', () => {
  it('opens the Premium sheet when a free user exports', async () => {
    const { services, stores } = await renderLoadedReplay();

    await pressButton('Export, a Premium feature');

    expect(stores.premium.getState().isSheetOpen).toBe(true);
    expect(services.sharing.controls.shares).toEqual([]);
  });

  it('shares the clip file for a premium user', async () => {
    const { services } = await renderLoadedReplay();
    await act(async () => services.billing.controls.grantEntitlement());

    await pressButton('Export');

    expect(services.sharing.controls.shares).toEqual([
      {
        uri: services.files.getClipUri('clip.mp4'),
        fileName: 'holeward-putt-1.mp4',
        mimeType: 'video/mp4',
      },
    ]);
  });

  it.each([
    ['Next putt', 'Previous'],
    ['Done', undefined],
  ])('goes back with "%s" when captureRouteName is %s', async (label, captureRouteName) => {
    await renderReplay({}, { captureRouteName });

    await pressButton(label);

    expect(screen.getByText('Previous screen')).toBeOnTheScreen();
  });
});
