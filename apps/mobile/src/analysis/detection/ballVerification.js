/** Decides whether a candidate circle is a ball: a round outline around a smooth interior. */

import { listDiscPoints, readLumas } from '../image/lumaImage';
import { computeQuantile } from '../math/statistics';
import { measureOutline, searchOutline } from '../outline/outlineFit';
import { createStillView } from '../outline/rayProfiles';

// An outline this complete is a whole ball: not a part of one, nor the round toe of a shoe.
export const CONCLUSIVE_SUPPORT = 0.65;
// From behind a low phone the putter hides the lower half of the ball.
const MIN_SUPPORT = 0.33;
// Any speck has a few pixels of round outline.
const MIN_SUPPORTED_ARC_PX = 30;
// The end of a putter touches a circle on three sides, but each only briefly.
const MIN_ARC_RAD = 1.2;
const MIN_CONTRAST_LUMA = 8;
const MIN_COARSE_SUPPORT = 0.25;
const MAX_RADIUS_CHANGE_FACTOR = 1.7;
const INTERIOR_RADII = 0.75;
const INTERIOR_PROBE_COUNT = 32;
const ROUGHNESS_SPAN_PX = 2;
// Relative to the outline's contrast, averaged over all rays.
const MAX_ROUGHNESS_RATIO = 0.8;

/** Returns the typical luma step between nearby pixels inside `circle`; at least 1. */
export function measureRoughnessLuma(image, circle) {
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

/** Returns the rough outline near `candidate`, or null when nothing there is round. */
export function findRoughOutline(camera, image, candidate) {
  'worklet';

  const fit = searchOutline(createStillView(camera, image), candidate, true);
  const radiusChange = Math.abs(Math.log(fit.radiusPx / candidate.radiusPx));
  return fit.support >= MIN_COARSE_SUPPORT && radiusChange < Math.log(MAX_RADIUS_CHANGE_FACTOR)
    ? fit
    : null;
}

/** Returns the result of `measureOutline` at `roughOutline` if it is a ball; otherwise null. */
export function verifyBall(camera, image, roughOutline) {
  'worklet';

  const fit = measureOutline(createStillView(camera, image), roughOutline);
  const isBall =
    fit.support >= MIN_SUPPORT &&
    fit.arcRad >= MIN_ARC_RAD &&
    2 * Math.PI * fit.radiusPx * fit.support >= MIN_SUPPORTED_ARC_PX &&
    fit.contrastLuma >= MIN_CONTRAST_LUMA &&
    measureRoughnessLuma(image, fit) <= MAX_ROUGHNESS_RATIO * fit.support * fit.contrastLuma;
  return isBall ? fit : null;
}
