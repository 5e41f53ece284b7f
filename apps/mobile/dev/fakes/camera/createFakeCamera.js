/**
 * The camera service on a synthetic green. It supplies pixels, timestamps, gravity and field of
 * view, and the real analysis measures them. `controls` operates the golfer and the hardware.
 */

import { createStore } from 'zustand/vanilla';
import { mapBufferToView } from '../../../src/domain/viewMapping';
import createScene from '../../scene/createScene';
import createFakeCameraView, { GEOMETRY } from './createFakeCameraView';
import createFrameLoop from './createFrameLoop';
import createGolfer from './createGolfer';

const PHONE_SHIFT_M = 0.04;

/** `timeScale` speeds up the golfer's actions; between them, frames arrive in real time. */
export default function createFakeCamera({ fps = 240, timeScale = 1 } = {}) {
  const store = createStore(() => ({
    /** @type {'notRequested' | 'granted' | 'denied'} */
    permission: 'notRequested',
    isCameraAvailable: true,
    settingsOpenCount: 0,
    shouldFailRecording: false,
    timeScale,
    view: null,
    onError: null,
  }));
  const { getState, setState } = store;
  const scene = createScene({ fps, rotationDeg: GEOMETRY.rotationDeg });
  const frameLoop = createFrameLoop(scene, () => getState().timeScale);
  const golfer = createGolfer(scene, frameLoop);

  /** Jest has no layout, so a Jest test passes the view's `{width, height}` as `bounds`. */
  function toPagePoint(point, bounds = getState().view.getBoundingClientRect()) {
    const { left = 0, top = 0 } = bounds;
    const [x, y] = mapBufferToView(point, GEOMETRY, bounds);
    return [left + x, top + y];
  }

  return {
    CameraView: createFakeCameraView({ scene, frameLoop, golfer, store }),
    hasCamera: () => getState().isCameraAvailable,
    hasPermission: () => getState().permission === 'granted',
    async requestPermission() {
      if (getState().permission === 'notRequested') {
        setState({ permission: 'granted' });
      }
      return getState().permission;
    },
    openSettings: async () => setState({ settingsOpenCount: getState().settingsOpenCount + 1 }),

    controls: {
      ...golfer.controls,
      getBallViewPoint: bounds => toPagePoint(scene.getBallPoint(), bounds),
      getTargetViewPoint: bounds => toPagePoint(scene.getTargetPoint(), bounds),
      getSettingsOpenCount: () => getState().settingsOpenCount,
      /** Shifts the phone sideways; a second call shifts it back. */
      movePhone() {
        const [x] = scene.getSettings().pose.position;
        scene.shiftCamera([x > 0 ? -PHONE_SHIFT_M : PHONE_SHIFT_M, 0, 0]);
      },
      setPermission: permission => setState({ permission }),
      setCameraAvailable: isCameraAvailable => setState({ isCameraAvailable }),
      setFrameRate: scene.setFrameRate,
      /** Multiplies the scene's light; 1 is daylight. */
      setLight: scene.setExposureGain,
      setTimeScale: scale => setState({ timeScale: scale }),
      failNextRecording: () => setState({ shouldFailRecording: true }),
      failCamera: () =>
        getState().onError?.(new Error('The camera failed, as failCamera() requested.')),
    },
  };
}
