/** Watches a resting ball: tells whether it is still there, and refines its outline. */

import {
  CONCLUSIVE_SUPPORT,
  findRoughOutline,
  measureRoughnessLuma,
} from '../detection/ballVerification';
import { readLumas } from '../image/lumaImage';
import { computeQuantile } from '../math/statistics';
import { fitOutline, measureOutline } from '../outline/outlineFit';
import { getOutlineShape } from '../outline/outlineShape';
import { createStillView } from '../outline/rayProfiles';

const RIM_PAIR_COUNT = 32;
const RIM_OFFSET_PX = 1.2;
const MAX_RIM_CHANGE = 0.35;

const FIT_INTERVAL_MS = 50;
// Keeps the fit out of most frames at any frame rate.
const MIN_FRAMES_PER_FIT = 3;
const MAX_FIT_COUNT = 40;
const MIN_BEST_SCORE_RATIO = 0.92;
const RIVAL_SEARCH_PERIOD = 3;
const INNER_RADIUS_FACTOR = 0.8;
const ENCLOSING_RADIUS_FACTOR = 1.4;
const MAX_ENCLOSING_GAP_RADII = 0.25;

// Support that other edges reach by chance is about a third of this.
const MIN_USUAL_SUPPORT = 0.7;
const FIT_REACH_PX = 2;
const MAX_SHIFT_PX = 1.5;
const MAX_SHIFT_RADII = 0.06;
// Coarse carpet can imitate the outline, but not the smooth interior.
const MAX_ROUGHNESS_GROWTH = 2;
const ROUGHNESS_MARGIN_LUMA = 3;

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

/** Returns the median of the best outlines, which come from frames where the putter is away. */
function combineBestFits(fits) {
  'worklet';

  const minScore = MIN_BEST_SCORE_RATIO * Math.max(...fits.map(fit => fit.score));
  const bestFits = fits.filter(fit => fit.score >= minScore);
  const getMedian = field =>
    computeQuantile(
      bestFits.map(fit => fit[field]),
      0.5,
    );
  return {
    x: getMedian('x'),
    y: getMedian('y'),
    radiusPx: getMedian('radiusPx'),
    support: getMedian('support'),
    contrastLuma: getMedian('contrastLuma'),
    score: getMedian('score'),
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
    roughnessLuma: Infinity,
    foundMs: timestampMs,
    fitMs: timestampMs,
    rivalOutline: null,
    fitCount: 0,
    framesSinceFit: 0,
  };
}

/** Returns whether the ball is in its position, with `minVisibleFraction` of its usual outline. */
export function isBallResting(rest, camera, image, minVisibleFraction) {
  'worklet';

  if (!hasRimChanged(rest, image)) {
    return true;
  }
  const { circle } = rest;
  const fit = fitOutline(createStillView(camera, image), circle, FIT_REACH_PX);
  const roughnessLuma = measureRoughnessLuma(image, circle);
  const shiftPx = Math.hypot(fit.x - circle.x, fit.y - circle.y);
  if (
    fit.support < minVisibleFraction * Math.max(MIN_USUAL_SUPPORT, circle.support) ||
    shiftPx > Math.max(MAX_SHIFT_PX, MAX_SHIFT_RADII * circle.radiusPx) ||
    roughnessLuma > MAX_ROUGHNESS_GROWTH * rest.roughnessLuma + ROUGHNESS_MARGIN_LUMA
  ) {
    return false;
  }
  rest.roughnessLuma = roughnessLuma;
  rest.rimPoints = listRimPoints(camera, circle);
  rest.rimLumas = readLumas(image, rest.rimPoints);
  return true;
}

/** An incomplete outline may be only the ball's bright part, which shares an arc with the whole. */
function findEnclosingOutline(camera, image, circle) {
  'worklet';

  const { x, y, radiusPx } = circle;
  const ball = findRoughOutline(camera, image, {
    x,
    y,
    radiusPx: ENCLOSING_RADIUS_FACTOR * radiusPx,
  });
  if (ball === null) {
    return null;
  }
  const gapPx = ball.radiusPx - radiusPx - Math.hypot(ball.x - x, ball.y - y);
  return Math.abs(gapPx) <= MAX_ENCLOSING_GAP_RADII * radiusPx ? ball : null;
}

/** An incomplete outline may also include the ball's shadow, or tufts of carpet beside it. */
function findInnerOutline(camera, image, { x, y, radiusPx }) {
  'worklet';

  return findRoughOutline(camera, image, { x, y, radiusPx: INNER_RADIUS_FACTOR * radiusPx });
}

/** Improves `rest.circle` from `image` when a measurement is due, and returns whether it was. */
export function refineRestingBall(rest, camera, image) {
  'worklet';

  rest.framesSinceFit += 1;
  if (
    rest.framesSinceFit < MIN_FRAMES_PER_FIT ||
    image.timestampMs - rest.fitMs < FIT_INTERVAL_MS
  ) {
    return false;
  }
  const { circle } = rest;
  if (circle.support < CONCLUSIVE_SUPPORT && rest.fitCount % RIVAL_SEARCH_PERIOD === 1) {
    const findRival = rest.fitCount % 2 === 0 ? findInnerOutline : findEnclosingOutline;
    rest.rivalOutline = findRival(camera, image, circle);
  } else {
    const fit = measureOutline(createStillView(camera, image), rest.rivalOutline ?? circle);
    rest.rivalOutline = null;
    rest.fits = rest.fits.slice(1 - MAX_FIT_COUNT).concat([fit]);
    rest.circle = combineBestFits(rest.fits);
  }
  rest.fitCount += 1;
  rest.framesSinceFit = 0;
  rest.fitMs = image.timestampMs;
  return true;
}
