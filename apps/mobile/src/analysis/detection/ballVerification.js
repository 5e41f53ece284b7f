/** Decides whether a candidate circle is a ball: a round outline around a smooth interior. */

import { listDiscPoints, readLumas } from '../image/lumaImage';
import { computeQuantile } from '../math/statistics';
import { measureOutline, searchOutline } from '../outline/outlineFit';

// From behind a low phone the putter hides the lower half of the ball.
const MIN_SUPPORT = 0.33;
// Any speck has a few pixels of round outline.
const MIN_SUPPORTED_ARC_PX = 34;
const MIN_CONTRAST_LUMA = 8;
const MIN_COARSE_SUPPORT = 0.25;
const MAX_RADIUS_CHANGE_FACTOR = 1.5;
const INTERIOR_RADII = 0.75;
const INTERIOR_PROBE_COUNT = 32;
const ROUGHNESS_SPAN_PX = 2;
const MAX_ROUGHNESS_PER_CONTRAST = 0.25;

function measureRoughnessLuma(image, circle) {
  'worklet';

  const radiusPx = INTERIOR_RADII * circle.radiusPx - 1;
  const points = listDiscPoints(circle.x, circle.y, radiusPx, INTERIOR_PROBE_COUNT);
  const neighbors = points.map((point, index) =>
    index % 2 === 0
      ? [point[0] + ROUGHNESS_SPAN_PX, point[1]]
      : [point[0], point[1] + ROUGHNESS_SPAN_PX],
  );
  const neighborLumas = readLumas(image, neighbors);
  const steps = readLumas(image, points).map((luma, index) =>
    Math.abs(luma - neighborLumas[index]),
  );
  return computeQuantile(steps, 0.5) + 1;
}

/** @returns {import('../outline/circleFit').CircleFit | null} The ball near `candidate`. */
export function verifyBall(camera, image, candidate) {
  'worklet';

  const view = { camera, image, background: null, blurPx: [0, 0] };
  const coarse = searchOutline(view, candidate, true);
  const radiusChange = Math.abs(Math.log(coarse.radiusPx / candidate.radiusPx));
  if (coarse.support < MIN_COARSE_SUPPORT || !(radiusChange < Math.log(MAX_RADIUS_CHANGE_FACTOR))) {
    return null;
  }
  const fit = measureOutline(view, coarse);
  const isBall =
    fit.support >= MIN_SUPPORT &&
    2 * Math.PI * fit.radiusPx * fit.support >= MIN_SUPPORTED_ARC_PX &&
    fit.contrastLuma >= MIN_CONTRAST_LUMA &&
    measureRoughnessLuma(image, fit) <= MAX_ROUGHNESS_PER_CONTRAST * fit.contrastLuma;
  return isBall ? fit : null;
}
