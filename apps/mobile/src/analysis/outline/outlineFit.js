/** Fits a ball's outline: coarsely from a rough position, and to a fraction of a pixel. */

import { fitCircle } from './circleFit';
import { getOutlineShape, mapFitToImage } from './outlineShape';
import { findRayEdges } from './rayEdges';

const FINE_RAY_COUNT = 48;
const FINE_HALF_LENGTH = 5;
const FINE_STEPS_PER_RADIUS = 26;
const MIN_FINE_ALIGNMENT = 0.88;

const COARSE_RAY_COUNT = 24;
const COARSE_HALF_LENGTH = 9;
const COARSE_STEPS_PER_RADIUS = 9;
const MIN_COARSE_ALIGNMENT = 0.6;
const VOTE_TOLERANCE_RADII = 0.3;

/** Returns the edges within two pixels of the outline of `circle`, for `fitOutlineEdges`. */
export function findOutlineEdges(view, circle) {
  'worklet';

  const shape = getOutlineShape(view.camera, circle);
  const edges = findRayEdges(view, shape, {
    rayCount: FINE_RAY_COUNT,
    halfLength: FINE_HALF_LENGTH,
    stepPx: Math.max(1, circle.radiusPx / FINE_STEPS_PER_RADIUS),
    peakCount: 1,
  }).filter(edge => edge.alignment >= MIN_FINE_ALIGNMENT);
  return { circle, shape, edges, rayCount: FINE_RAY_COUNT };
}

/** @returns {import('./circleFit').CircleFit} */
export function fitOutlineEdges(edgeSet, isRadiusFree) {
  'worklet';

  const { circle, shape } = edgeSet;
  const start = { x: 0, y: 0, radiusPx: circle.radiusPx };
  return mapFitToImage(circle, shape, fitCircle(edgeSet, start, isRadiusFree));
}

/** Fits the outline that lies within two pixels of `circle`. */
export function fitOutline(view, circle, isRadiusFree) {
  'worklet';

  return fitOutlineEdges(findOutlineEdges(view, circle), isRadiusFree);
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
  const edges = findRayEdges({ camera, image, background, blurPx: [0, 0] }, shape, {
    rayCount: COARSE_RAY_COUNT,
    halfLength: COARSE_HALF_LENGTH,
    stepPx: circle.radiusPx / COARSE_STEPS_PER_RADIUS,
    peakCount: 2,
  }).filter(edge => edge.alignment >= MIN_COARSE_ALIGNMENT);
  const start = voteForCenter(edges, circle.radiusPx);
  const fit = fitCircle({ edges, rayCount: COARSE_RAY_COUNT }, start, isRadiusFree);
  return mapFitToImage(circle, shape, fit);
}
