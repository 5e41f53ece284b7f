/** Inputs of the stroke stages: ground frames, head motions and motion traces. */

import { createPinholeCamera } from '../dev/scene/pinholeCamera';
import { createCamera } from '../src/analysis/geometry/cameraModel';

export const ADDRESS_DISTANCE_M = 0.04;

const LAG_MS = 1000 / 30;
const LUMA_PER_METRE = 60000;

/** Progress from 0 to 1 of a backstroke. The forward stroke follows the first half of the curve. */
export const PROFILES = {
  pendulum: fraction => (1 - Math.cos(Math.PI * fraction)) / 2,
  minimumJerk: fraction => fraction ** 3 * (10 - 15 * fraction + 6 * fraction ** 2),
  constantAcceleration: fraction =>
    fraction < 0.5 ? 2 * fraction ** 2 : 1 - 2 * (1 - fraction) ** 2,
};

/** Returns the exact ground frame of the first ball of a scene with these settings. */
export function buildGroundFrame({ pose, rotationDeg = 90, isMirrored = false }) {
  const sceneCamera = createPinholeCamera({ pose, rotationDeg, isMirrored });
  return {
    camera: createCamera({ ...sceneCamera, isMirrored }),
    origin: sceneCamera.toCameraPoint([0, 0, 0]),
    forward: sceneCamera.toCameraDirection([0, 1, 0]),
    right: sceneCamera.toCameraDirection([1, 0, 0]),
  };
}

/** Returns a stroke's key times, and the head's distance behind the ball as a function of time. */
export function buildStroke({
  startMs = 1000,
  backstrokeMs = 600,
  pauseMs = 0,
  forwardMs = 300,
  lengthM = 0.2,
  profile = PROFILES.pendulum,
} = {}) {
  const topMs = startMs + backstrokeMs + pauseMs;
  const getProgress = fraction => profile(Math.min(1, Math.max(0, fraction)));
  const getDistanceM = timeMs =>
    ADDRESS_DISTANCE_M +
    lengthM * getProgress((timeMs - startMs) / backstrokeMs) -
    2 * lengthM * getProgress((timeMs - topMs) / (2 * forwardMs));
  return { startMs, topMs, impactMs: topMs + forwardMs, getDistanceM };
}

/** Returns the trace entries, from time 0 to `endMs`, of an object at `getDistanceM(timeMs)`. */
export function buildTraceEntries(getDistanceM, endMs, { fps = 60, spreadM = 0.02 } = {}) {
  return Array.from({ length: Math.floor((endMs * fps) / 1000) }, (_, index) => {
    const frameMs = ((index + 1) * 1000) / fps;
    const travelM = Math.abs(getDistanceM(frameMs) - getDistanceM(frameMs - LAG_MS));
    return {
      timeMs: frameMs - LAG_MS / 2,
      endMs: frameMs,
      lumaPerMs: (LUMA_PER_METRE * travelM) / LAG_MS,
      isMoving: travelM > 0.0005,
      distanceM: getDistanceM(frameMs - LAG_MS / 2),
      spreadM,
    };
  });
}
