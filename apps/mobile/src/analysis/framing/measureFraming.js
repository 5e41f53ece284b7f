/**
 * Collects, in the frame worklet, the facts that `assessFraming` judges.
 *
 * @typedef {object} Framing
 * @property {import('../geometry/cameraModel').Camera} camera
 * @property {import('../trackerProtocol').Ball | null} ball
 * @property {import('../geometry/targetLine').TargetLine | null} line
 * @property {number} luma Of the ball; without one, of the middle of the image.
 * @property {number | null} contrastLuma Across the ball's outline.
 * @property {boolean} isSteady
 */

import { createBall } from '../geometry/cameraModel';
import { listDiscPoints, readLumas } from '../image/lumaImage';
import { computeMean } from '../math/statistics';

const LUMA_PROBE_COUNT = 24;

/** @returns {Framing} `circle` is the resting ball's outline, or null. */
export function measureFraming(image, { camera, circle, line, isSteady }) {
  'worklet';

  const { width, height } = camera;
  const disc = circle ?? { x: width / 2, y: height / 2, radiusPx: Math.min(width, height) / 2 };
  return {
    camera,
    ball: circle === null ? null : createBall(camera, circle),
    line,
    luma: computeMean(
      readLumas(image, listDiscPoints(disc.x, disc.y, disc.radiusPx, LUMA_PROBE_COUNT)),
    ),
    contrastLuma: circle?.contrastLuma ?? null,
    isSteady,
  };
}
