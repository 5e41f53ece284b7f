/**
 * Coordinates on the green, in metres: `alongM` toward the target, `lateralM` to the right of the
 * target line and `heightM` above the ground. The origin is the ground under the resting ball.
 *
 * @typedef {object} GroundFrame
 * @property {import('./cameraModel').Camera} camera
 * @property {number[]} origin In camera axes, as are the unit vectors `forward` and `right`.
 * @property {number[]} forward
 * @property {number[]} right
 */

import { BALL_RADIUS_M, getPixelRay, projectPoint } from './cameraModel';
import { addScaled, computeCross, computeDot, normalizeVector, scaleVector } from './vector';

const MIN_RAY_DESCENT = 1e-4;

/** Returns the centre of `ball` in camera axes. */
export function getBallCenter(camera, ball) {
  'worklet';

  return scaleVector(getPixelRay(camera, ball.x, ball.y), ball.rangeM);
}

/**
 * Returns the point (camera axes) where the ray through (`x`, `y`) meets the level plane `dropM`
 * below the lens, or null when the pixel is at or above the horizon.
 */
export function intersectLevelPlane(camera, x, y, dropM) {
  'worklet';

  const ray = getPixelRay(camera, x, y);
  const descent = computeDot(ray, camera.gravity);
  return descent < MIN_RAY_DESCENT ? null : scaleVector(ray, dropM / descent);
}

/** @returns {GroundFrame} The frame at `ball` whose line follows `direction` (camera axes). */
export function createGroundFrame(camera, ball, direction) {
  'worklet';

  const { gravity } = camera;
  const forward = normalizeVector(addScaled(direction, gravity, -computeDot(direction, gravity)));
  return {
    camera,
    origin: addScaled(getBallCenter(camera, ball), gravity, BALL_RADIUS_M),
    forward,
    right: scaleVector(computeCross(gravity, forward), camera.isMirrored ? -1 : 1),
  };
}

/** Returns the ground-frame position in camera axes. */
export function mapGroundToCamera(groundFrame, alongM, lateralM, heightM) {
  'worklet';

  const { camera, origin, forward, right } = groundFrame;
  const { gravity } = camera;
  return [
    origin[0] + alongM * forward[0] + lateralM * right[0] - heightM * gravity[0],
    origin[1] + alongM * forward[1] + lateralM * right[1] - heightM * gravity[1],
    origin[2] + alongM * forward[2] + lateralM * right[2] - heightM * gravity[2],
  ];
}

/** Returns `[x, y]`, which may lie outside the buffer, or null behind the lens. */
export function mapGroundToPixel(groundFrame, alongM, lateralM, heightM) {
  'worklet';

  const point = mapGroundToCamera(groundFrame, alongM, lateralM, heightM);
  return projectPoint(groundFrame.camera, point);
}

/** Returns `[alongM, lateralM]` of the point at `heightM` seen at (`x`, `y`), or null. */
export function mapPixelToGround(groundFrame, x, y, heightM) {
  'worklet';

  const { camera, origin, forward, right } = groundFrame;
  const point = intersectLevelPlane(camera, x, y, computeDot(origin, camera.gravity) - heightM);
  if (point === null) {
    return null;
  }
  const offset = addScaled(point, origin, -1);
  return [computeDot(offset, forward), computeDot(offset, right)];
}

/**
 * Returns the image radius of a ball at (`x`, `y`) on the same ground as `ball`. It falls linearly
 * to zero at the horizon.
 */
export function predictRadiusPx(camera, ball, x, y) {
  'worklet';

  const { gravity, width, height, focalLengthPx } = camera;
  const base = gravity[2] * focalLengthPx - (gravity[0] * width + gravity[1] * height) / 2;
  const ballDescent = base + gravity[0] * ball.x + gravity[1] * ball.y;
  return (ball.radiusPx * (base + gravity[0] * x + gravity[1] * y)) / ballDescent;
}
