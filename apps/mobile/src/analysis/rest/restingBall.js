/** Watches a resting ball: tells in each frame whether it is still there, and refines its outline. */

import { readLumas } from '../image/lumaImage';
import { computeMean, computeQuantile } from '../math/statistics';
import { findOutlineEdges, fitOutlineEdges } from '../outline/outlineFit';
import { getOutlineShape } from '../outline/outlineShape';

const RIM_PAIR_COUNT = 32;
const RIM_OFFSET_PX = 1.2;
const MAX_RIM_CHANGE = 0.35;

const FIT_INTERVAL_MS = 50;
// Keeps the fit out of most frames at any frame rate.
const MIN_FRAMES_PER_FIT = 3;
const MAX_FIT_COUNT = 40;
const BEST_FIT_QUANTILE = 0.8;
const SUPPORT_TOLERANCE = 0.05;

const MIN_SUPPORT = 0.22;
const MAX_SHIFT_PX = 1;
const MAX_SHIFT_RADII = 0.04;

/** Returns points just inside and just outside the outline, alternately. */
function listRimPoints(camera, circle) {
  'worklet';

  const shape = getOutlineShape(camera, circle);
  const points = [];
  for (let index = 0; index < 2 * RIM_PAIR_COUNT; index += 1) {
    const angleRad = (2 * Math.PI * Math.floor(index / 2)) / RIM_PAIR_COUNT;
    const distancePx = circle.radiusPx + (index % 2 === 0 ? -RIM_OFFSET_PX : RIM_OFFSET_PX);
    const u = distancePx * Math.cos(angleRad);
    const v = distancePx * Math.sin(angleRad);
    points.push([shape.x + shape.xx * u + shape.xy * v, shape.y + shape.xy * u + shape.yy * v]);
  }
  return points;
}

/** A test of 64 pixels that spares most frames the outline fit. */
function hasRimChanged(rest, image) {
  'worklet';

  const { rimLumas } = rest;
  const lumas = readLumas(image, rest.rimPoints);
  let contrastSum = 0;
  let changeSum = 0;
  for (let index = 0; index < lumas.length; index += 2) {
    const contrast = rimLumas[index] - rimLumas[index + 1];
    contrastSum += Math.abs(contrast);
    changeSum += Math.abs(lumas[index] - lumas[index + 1] - contrast);
  }
  return changeSum >= MAX_RIM_CHANGE * contrastSum;
}

/** Averages the most complete outlines, which come from frames where the putter is away. */
function averageBestFits(fits) {
  'worklet';

  const supports = fits.map(fit => fit.support);
  const minSupport = computeQuantile(supports, BEST_FIT_QUANTILE) - SUPPORT_TOLERANCE;
  const bestFits = fits.filter(fit => fit.support >= minSupport);
  const average = field => computeMean(bestFits.map(fit => fit[field]));
  return {
    x: average('x'),
    y: average('y'),
    radiusPx: average('radiusPx'),
    support: average('support'),
    contrastLuma: average('contrastLuma'),
  };
}

/** @param {import('../outline/circleFit').CircleFit} circle */
export function createRestingBall(circle, timestampMs) {
  'worklet';

  return {
    circle,
    fits: [circle],
    rimPoints: [],
    rimLumas: [],
    foundMs: timestampMs,
    fitMs: timestampMs,
    framesSinceFit: 0,
  };
}

/** Returns whether the ball still rests in `image`. `rest.circle` is the best estimate so far. */
export function watchRestingBall(rest, camera, image, minVisibleFraction) {
  'worklet';

  const { timestampMs } = image;
  const { circle } = rest;
  rest.framesSinceFit += 1;
  const isFitDue =
    rest.framesSinceFit >= MIN_FRAMES_PER_FIT && timestampMs - rest.fitMs >= FIT_INTERVAL_MS;
  if (!isFitDue && !hasRimChanged(rest, image)) {
    return true;
  }

  const edgeSet = findOutlineEdges({ camera, image, background: null, blurPx: [0, 0] }, circle);
  const position = fitOutlineEdges(edgeSet, false);
  const shiftPx = Math.hypot(position.x - circle.x, position.y - circle.y);
  if (
    position.support < Math.max(MIN_SUPPORT, minVisibleFraction * circle.support) ||
    shiftPx > Math.max(MAX_SHIFT_PX, MAX_SHIFT_RADII * circle.radiusPx)
  ) {
    return false;
  }
  rest.fits = rest.fits.slice(1 - MAX_FIT_COUNT).concat([fitOutlineEdges(edgeSet, true)]);
  rest.circle = averageBestFits(rest.fits);
  rest.rimPoints = listRimPoints(camera, rest.circle);
  rest.rimLumas = readLumas(image, rest.rimPoints);
  rest.framesSinceFit = 0;
  rest.fitMs = timestampMs;
  return true;
}
