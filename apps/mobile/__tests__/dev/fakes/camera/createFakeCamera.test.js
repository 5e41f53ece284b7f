import { act, render } from '@testing-library/react-native';
import { createRef } from 'react';
import createFakeCamera from '../../../../dev/fakes/camera/createFakeCamera';

const armingAnalyzer = {
  createTracker: () => [],
  applyCommand: (events, { type }) => type === 'arm' && events.push({ type: 'armed' }),
  processFrame: events => events.splice(0),
};

function renderCamera() {
  const { CameraView, controls } = createFakeCamera({ fps: 30, timeScale: 10 });
  const ref = createRef();
  const { unmount } = render(
    <CameraView
      ref={ref}
      position="back"
      isActive
      frameAnalyzer={armingAnalyzer}
      onEvent={jest.fn()}
      onGeometry={jest.fn()}
      onError={jest.fn()}
    />,
  );
  return { camera: ref.current, controls, unmount };
}

const advanceTime = durationMs => act(() => jest.advanceTimersByTimeAsync(durationMs));

beforeEach(() => jest.useFakeTimers());

describe('createFakeCamera', () => {
  it('strikes only once a disarmed tracker is armed again', async () => {
    const { camera, controls } = renderCamera();
    const onStruck = jest.fn();
    camera.sendCommand({ type: 'arm' });
    camera.sendCommand({ type: 'disarm' });

    controls.strikePutt().then(onStruck);
    await advanceTime(15_000);
    expect(onStruck).not.toHaveBeenCalled();

    camera.sendCommand({ type: 'arm' });
    await advanceTime(1000);
    expect(onStruck).toHaveBeenCalledWith(
      expect.objectContaining({ distanceM: expect.any(Number) }),
    );
  });

  it('refuses a stroke in Setup, and reports the reason', async () => {
    const { controls } = renderCamera();

    expect(await controls.strikePutt()).toBeNull();
    expect(controls.statusStore.getState()).toEqual({ status: 'setup' });
  });

  it('finishes a stroke after the view has unmounted', async () => {
    const { camera, controls, unmount } = renderCamera();
    camera.sendCommand({ type: 'arm' });
    const outcome = controls.strikePutt();
    await advanceTime(100);

    unmount();
    await advanceTime(1000);

    expect((await outcome).distanceM).toBeGreaterThan(2);
  });

  it('fails only the next recording', async () => {
    const { camera, controls } = renderCamera();
    controls.failNextRecording();

    camera.startRecording();
    await expect(camera.stopRecording()).rejects.toThrow('The recording failed');

    camera.startRecording();
    expect((await camera.stopRecording()).path).toMatch(/^data:/);
  });

  it('frames the ball and the hole above the capture panel', () => {
    const { controls } = createFakeCamera();
    const bounds = { width: 390, height: 620 };

    expect(controls.getBallViewPoint(bounds).map(Math.round)).toEqual([195, 371]);
    expect(controls.getTargetViewPoint(bounds).map(Math.round)).toEqual([195, 169]);
  });
});
