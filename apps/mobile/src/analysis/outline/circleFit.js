/**
 * Robust circle fit: Gauss-Newton with Tukey's biweight, so that edges of the putter, of shadows
 * and of the ball's markings get no weight.
 *
 * @typedef {object} Edge
 * @property {number} x
 * @property {number} y
 * @property {number} normalX Outward, with `normalY`.
 * @property {number} normalY
 * @property {number} weight
 * @property {number} tolerancePx The residual at which the edge loses all weight.
 * @property {number} contrastLuma
 * @property {boolean} isStrongest On its ray.
 *
 * @typedef {{edges: Edge[], rayCount: number}} EdgeSet
 *
 * @typedef {import('./outlineShape').Circle & {support: number, contrastLuma: number}} CircleFit
 *   `support` is the fraction of rays with an edge on the circle; `contrastLuma` is their mean.
 */

import { solveSymmetricSystem } from '../math/linearSystem';

const ITERATION_COUNT = 5;
const TOLERANCE_DECAY = 0.62;
const INLIER_TOLERANCE_FRACTION = 0.6;
const MAX_ARC_GAP_RAD = 0.6;
// Keeps the step finite when the edges cover only a short arc.
const DAMPING = 0.002;

function listInliers(edgeSet, { x, y, radiusPx }) {
  'worklet';

  const { abs, hypot } = Math;
  return edgeSet.edges.filter(
    edge =>
      abs(hypot(edge.x - x, edge.y - y) - radiusPx) < INLIER_TOLERANCE_FRACTION * edge.tolerancePx,
  );
}

/** Returns the longest nearly unbroken run of edges on `circle`, in radians. */
export function measureLongestArcRad(edgeSet, circle) {
  'worklet';

  const anglesRad = listInliers(edgeSet, circle).map(edge =>
    Math.atan2(edge.y - circle.y, edge.x - circle.x),
  );
  let longestRad = 0;
  let arcRad = 0;
  // Two turns, because an arc may include the first ray.
  for (let index = 1; index < 2 * anglesRad.length; index += 1) {
    const gapRad =
      (anglesRad[index % anglesRad.length] -
        anglesRad[(index - 1) % anglesRad.length] +
        2 * Math.PI) %
      (2 * Math.PI);
    arcRad = gapRad <= MAX_ARC_GAP_RAD ? arcRad + gapRad : 0;
    longestRad = Math.max(longestRad, arcRad);
  }
  return Math.min(longestRad, 2 * Math.PI);
}

/**
 * @param {EdgeSet} edgeSet
 * @param {import('./outlineShape').Circle} start
 * @param {number} startToleranceFactor Widens the tolerance in the first iterations.
 * @returns {CircleFit}
 */
export function fitCircle(edgeSet, start, isRadiusFree, startToleranceFactor) {
  'worklet';

  const { edges } = edgeSet;
  const { sqrt } = Math;
  let { x, y, radiusPx } = start;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration += 1) {
    const toleranceFactor = Math.max(1, startToleranceFactor * TOLERANCE_DECAY ** iteration);
    let sum = 0;
    let sumX = 0;
    let sumY = 0;
    let sumXX = 0;
    let sumXY = 0;
    let error = 0;
    let errorX = 0;
    let errorY = 0;
    for (let index = 0; index < edges.length; index += 1) {
      const edge = edges[index];
      const dx = edge.x - x;
      const dy = edge.y - y;
      const distancePx = sqrt(dx * dx + dy * dy);
      const residualPx = distancePx - radiusPx;
      const ratio = residualPx / (toleranceFactor * edge.tolerancePx);
      const closeness = 1 - ratio * ratio;
      if (closeness > 0) {
        const weight = edge.weight * closeness * closeness;
        const weightX = (weight * dx) / distancePx;
        const weightY = (weight * dy) / distancePx;
        sum += weight;
        sumX += weightX;
        sumY += weightY;
        sumXX += (weightX * dx) / distancePx;
        sumXY += (weightX * dy) / distancePx;
        error += weight * residualPx;
        errorX += weightX * residualPx;
        errorY += weightY * residualPx;
      }
    }
    const damping = DAMPING * sum;
    const sumYY = sum - sumXX;
    const matrix = isRadiusFree
      ? [sumXX + damping, sumXY, sumX, sumYY + damping, sumY, sum + damping]
      : [sumXX + damping, sumXY, 0, sumYY + damping, 0, 1];
    const step = solveSymmetricSystem(matrix, [errorX, errorY, isRadiusFree ? error : 0]);
    if (step === null) {
      break;
    }
    x += step[0];
    y += step[1];
    radiusPx += step[2];
  }
  const inliers = listInliers(edgeSet, { x, y, radiusPx });
  const contrastSum = inliers.reduce((total, inlier) => total + inlier.contrastLuma, 0);
  return {
    x,
    y,
    radiusPx,
    support: inliers.length / edgeSet.rayCount,
    contrastLuma: contrastSum / Math.max(1, inliers.length),
  };
}
