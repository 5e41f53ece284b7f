/** Fits a ball's outline: coarsely from a rough position, and to a fraction of a pixel. */

import { findConsensusCircle, scoreCircle } from './circleConsensus';
import { fitCircle, measureLongestArcRad } from './circleFit';
import { getOutlineShape, mapFitToImage } from './outlineShape';
import { findRayEdges } from './rayEdges';

// How far the circle fit widens its tolerance at first, by the quality of its start.
const ROUGH_START_FACTOR = 3.5;
const START_FACTOR_PER_REACH_PX = 1.7;
const CLOSE_START_FACTOR = 1.2;

const FIT_RAY_COUNT = 36;
const MEASURE_RAY_COUNT = 48;
const MEASURE_REACH_PX = 2;
const FINE_STEPS_PER_RADIUS = 26;
const MEASURE_EXTRA_REACH_RADII = 0.15;
const MIN_FINE_ALIGNMENT = 0.88;

const COARSE_RAY_COUNT = 24;
const COARSE_REACH_STEPS = 6;
const COARSE_STEPS_PER_RADIUS = 9;
const MIN_COARSE_ALIGNMENT = 0.6;
const VOTE_TOLERANCE_RADII = 0.3;

function findFineEdges(view, shape, rayCount, reachSteps, keepsSecond) {
  'worklet';

  const stepPx = Math.max(1, shape.radiusPx / FINE_STEPS_PER_RADIUS);
  return findRayEdges(view, shape, {
    rayCount,
    reachSteps,
    stepPx,
    keepsSecond,
    minAlignment: MIN_FINE_ALIGNMENT,
  });
}

/**
 * Fits the position of the outline within about `reachPx` of `circle`, keeping its radius.
 *
 * @returns {import('./circleFit').CircleFit}
 */
export function fitOutline(view, circle, reachPx) {
  'worklet';

  const shape = getOutlineShape(view.camera, circle);
  const edgeSet = findFineEdges(view, shape, FIT_RAY_COUNT, reachPx, false);
  const start = { x: 0, y: 0, radiusPx: circle.radiusPx };
  const fit = fitCircle(edgeSet, start, false, START_FACTOR_PER_REACH_PX * reachPx);
  return mapFitToImage(circle, shape, fit);
}

/**
 * Fits the position and radius of the sharp outline that lies within a quarter radius of `circle`.
 *
 * @returns {import('./circleFit').CircleFit & {score: number, arcRad: number}} `score` ranks fits
 *   of one ball, and `arcRad` is the outline's longest arc.
 */
export function measureOutline(view, circle) {
  'worklet';

  const shape = getOutlineShape(view.camera, circle);
  const extraSteps = Math.round(
    MEASURE_EXTRA_REACH_RADII * Math.min(circle.radiusPx, FINE_STEPS_PER_RADIUS),
  );
  const edgeSet = findFineEdges(
    view,
    shape,
    MEASURE_RAY_COUNT,
    MEASURE_REACH_PX + extraSteps,
    true,
  );
  const start = findConsensusCircle(edgeSet, { x: 0, y: 0, radiusPx: circle.radiusPx });
  const fit = fitCircle(edgeSet, start, true, CLOSE_START_FACTOR);
  return {
    ...mapFitToImage(circle, shape, fit),
    score: scoreCircle(edgeSet, fit),
    arcRad: measureLongestArcRad(edgeSet, fit),
  };
}

/** Each edge votes for the point one radius behind it. Returns the densest cluster's mean. */
function voteForCenter(edges, radiusPx) {
  'worklet';

  const votesX = edges.map(edge => edge.x - radiusPx * edge.normalX);
  const votesY = edges.map(edge => edge.y - radiusPx * edge.normalY);
  const squaredTolerance = (VOTE_TOLERANCE_RADII * radiusPx) ** 2;
  let best = { x: 0, y: 0, radiusPx, weight: 0 };
  for (let index = 0; index < edges.length; index += 1) {
    const x = votesX[index];
    const y = votesY[index];
    let weight = 0;
    let sumX = 0;
    let sumY = 0;
    for (let other = 0; other < edges.length; other += 1) {
      const dx = votesX[other] - x;
      const dy = votesY[other] - y;
      if (dx * dx + dy * dy < squaredTolerance) {
        const voteWeight = edges[other].weight;
        weight += voteWeight;
        sumX += voteWeight * dx;
        sumY += voteWeight * dy;
      }
    }
    if (weight > best.weight) {
      best = { x: x + sumX / weight, y: y + sumY / weight, radiusPx, weight };
    }
  }
  return best;
}

/** Finds, to about a pixel, the outline whose centre is within 0.7 radii of `circle`. */
export function searchOutline(view, circle, isRadiusFree) {
  'worklet';

  const { camera, image, background } = view;
  const shape = getOutlineShape(camera, circle);
  const edgeSet = findRayEdges({ camera, image, background, blurPx: [0, 0] }, shape, {
    rayCount: COARSE_RAY_COUNT,
    reachSteps: COARSE_REACH_STEPS,
    stepPx: circle.radiusPx / COARSE_STEPS_PER_RADIUS,
    keepsSecond: true,
    minAlignment: MIN_COARSE_ALIGNMENT,
  });
  const fit = fitCircle(
    edgeSet,
    voteForCenter(edgeSet.edges, circle.radiusPx),
    isRadiusFree,
    ROUGH_START_FACTOR,
  );
  // The votes assume the given radius, so other radii are tried by consensus.
  const best = isRadiusFree
    ? fitCircle(edgeSet, findConsensusCircle(edgeSet, fit), true, CLOSE_START_FACTOR)
    : fit;
  return mapFitToImage(circle, shape, best);
}
