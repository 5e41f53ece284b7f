/**
 * Mocks the native side of the camera adapter: VisionCamera, worklets-core and the gravity sensor.
 * Import it before the adapter, and use Jest's fake timers.
 */

import { act } from '@testing-library/react-native';
import { Platform } from 'react-native';
import { createCameraHardware } from './cameraHardware';
import { nativeState } from './visionCamera';
import { createWorkletRuntime } from './workletsCore';

jest.mock('react-native-vision-camera', () => jest.requireActual('./visionCamera'));
jest.mock('react-native-worklets-core', () => jest.requireActual('./workletsCore'));
jest.mock('react-native-reanimated', () => {
  const visionCamera = jest.requireActual('./visionCamera');
  const sensor = { get: () => visionCamera.nativeState.hardware.readGravity() };
  return {
    __esModule: true,
    ...jest.requireActual('react-native-reanimated'),
    useAnimatedSensor: () => ({ sensor }),
  };
});

const BATCH_MS = 100;

/** Delivers the scene's frames to the active camera, and advances Jest's timers in step. */
async function deliverFrames(durationMs) {
  const { hardware } = nativeState;
  const frameCount = (hardware.scene.getSettings().fps * BATCH_MS) / 1000;
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += BATCH_MS) {
    await act(async () => {
      for (let index = 0; index < frameCount; index += 1) {
        const frame = hardware.captureFrame();
        if (nativeState.cameraProps?.isActive) {
          nativeState.cameraProps.frameProcessor.frameProcessor(frame);
        }
      }
      await jest.advanceTimersByTimeAsync(BATCH_MS);
    });
  }
}

/**
 * Sets `Platform.OS`, and points the camera at `position` toward a new scene.
 * Other options go to `createScene`.
 */
export default function mockCamera({ platform, position = 'back', fps = 60, ...sceneOptions }) {
  jest.replaceProperty(Platform, 'OS', platform);
  Object.assign(nativeState, {
    hardware: createCameraHardware({ platform, position, fps, ...sceneOptions }),
    transferWorklet: createWorkletRuntime(),
    permission: platform === 'ios' ? 'not-determined' : 'denied',
    permissionAnswer: 'granted',
    recording: null,
    focusPoint: null,
  });
  return { scene: nativeState.hardware.scene, nativeState, deliverFrames };
}
