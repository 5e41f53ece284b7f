/**
 * Pinhole camera. Axes: x right, y down, z forward. The first pixel's centre is (0.5, 0.5).
 *
 * @typedef {object} Camera
 * @property {number} width
 * @property {number} height
 * @property {number} focalLengthPx
 * @property {number[]} gravity Unit vector toward the ground.
 * @property {boolean} isMirrored
 */

import { normalizeVector } from './vector';

export const BALL_RADIUS_M = 0.04267 / 2;
export const DEGREES_PER_RADIAN = 180 / Math.PI;

/** @returns {Camera} `fieldOfViewDeg` spans the longer side of the buffer. */
export function createCamera({ width, height, fieldOfViewDeg, gravity, isMirrored }) {
  'worklet';

  const halfAngleRad = fieldOfViewDeg / DEGREES_PER_RADIAN / 2;
  return {
    width,
    height,
    focalLengthPx: Math.max(width, height) / 2 / Math.tan(halfAngleRad),
    gravity: normalizeVector(gravity),
    isMirrored: Boolean(isMirrored),
  };
}

/** Returns the unit vector from the lens through the pixel position (`x`, `y`). */
export function getPixelRay(camera, x, y) {
  'worklet';

  return normalizeVector([x - camera.width / 2, y - camera.height / 2, camera.focalLengthPx]);
}

/** Returns the pixel position of `point` (camera axes), or null when it is behind the lens. */
export function projectPoint(camera, point) {
  'worklet';

  if (point[2] <= 0) {
    return null;
  }
  const scale = camera.focalLengthPx / point[2];
  return [camera.width / 2 + scale * point[0], camera.height / 2 + scale * point[1]];
}

/**
 * Returns the image of a ball whose centre is at `center` (camera axes, metres), or null when it
 * is behind the lens. Off the optical axis the outline is an ellipse; `radiusPx` is its minor
 * semi-axis, and (`x`, `y`) is the projection of the centre.
 *
 * @returns {import('../trackerProtocol').Ball | null}
 */
export function projectBall(camera, center) {
  'worklet';

  if (center[2] <= 2 * BALL_RADIUS_M) {
    return null;
  }
  const pixel = projectPoint(camera, center);
  const tangentLengthM = Math.sqrt(center[2] * center[2] - BALL_RADIUS_M * BALL_RADIUS_M);
  return {
    x: pixel[0],
    y: pixel[1],
    radiusPx: (camera.focalLengthPx * BALL_RADIUS_M) / tangentLengthM,
    rangeM: Math.hypot(center[0], center[1], center[2]),
  };
}

/** Adds the range to a ball's image `{x, y, radiusPx}`; the inverse of `projectBall`. */
export function createBall(camera, circle) {
  'worklet';

  const { x, y, radiusPx } = circle;
  const depthM = BALL_RADIUS_M * Math.hypot(1, camera.focalLengthPx / radiusPx);
  return { x, y, radiusPx, rangeM: depthM / getPixelRay(camera, x, y)[2] };
}
