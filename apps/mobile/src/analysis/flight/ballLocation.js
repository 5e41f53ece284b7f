/**
 * Turns rough positions of the moving ball into observations.
 *
 * @typedef {{x: number, y: number, timestampMs: number, weight: number}} Observation
 */

import { computeMean, computeQuantile } from '../math/statistics';
import { fitOutline, searchOutline } from '../outline/outlineFit';
import { getPathCircle, getPathDistanceM, isCircleInView } from './ballPath';
import { locateStreak, measureExposureMs } from './streak';

const MIN_STREAK_BLUR_RADII = 1.5;
const STREAK_WEIGHT = 0.25;
const MIN_SUPPORT = 0.22;
const REFIT_SHIFT_PX = 0.8;
const EXPOSURE_MATCH_COUNT = 5;

/** Returns the exposure time, from the last matches, where the ball is clear of the putter. */
export function estimateExposureMs(scene, hypothesis, intervalMs) {
  'worklet';

  const exposuresMs = hypothesis.matches
    .slice(-EXPOSURE_MATCH_COUNT)
    .map(match => measureExposureMs(scene, hypothesis.path, match, intervalMs))
    .filter(exposureMs => Number.isFinite(exposureMs));
  return exposuresMs.length === 0 ? 0 : Math.min(intervalMs, computeQuantile(exposuresMs, 0.5));
}

function createView(scene, path, match, blurPx) {
  'worklet';

  return {
    camera: scene.groundFrame.camera,
    image: match.image,
    background: { image: scene.background, gain: match.blob.gain, ball: scene.ball },
    blurPx: [blurPx * path.unitX, blurPx * path.unitY],
  };
}

function observeOutline(view, start) {
  'worklet';

  const first = fitOutline(view, start);
  const hasConverged = Math.hypot(first.x - start.x, first.y - start.y) < REFIT_SHIFT_PX;
  const { x, y, support } = hasConverged ? first : fitOutline(view, first);
  const { timestampMs } = view.image;
  return support < MIN_SUPPORT ? null : { x, y, timestampMs, weight: support * support };
}

function observeStreak(scene, path, match, blurPx) {
  'worklet';

  const center = locateStreak(scene, path, match, blurPx);
  if (center === null) {
    return null;
  }
  const leadingEnd = {
    x: center.x + (blurPx / 2) * path.unitX,
    y: center.y + (blurPx / 2) * path.unitY,
    radiusPx: match.radiusPx,
  };
  return isCircleInView(scene.groundFrame.camera, leadingEnd)
    ? { x: center.x, y: center.y, timestampMs: match.image.timestampMs, weight: STREAK_WEIGHT }
    : null;
}

/** Returns whether the matches of `hypothesis` are too blurred for an outline fit. */
export function isStreaked(hypothesis, exposureMs) {
  'worklet';

  const blursRadii = hypothesis.matches.map(match => (exposureMs * match.pxPerMs) / match.radiusPx);
  return computeMean(blursRadii) >= MIN_STREAK_BLUR_RADII;
}

/**
 * @param {{exposureMs: number, isStreak: boolean}} blur
 * @returns {Observation | null} The ball near the matched blob.
 */
export function locateMatchedBall(scene, path, match, blur) {
  'worklet';

  const blurPx = blur.exposureMs * match.pxPerMs;
  if (blur.isStreak) {
    return observeStreak(scene, path, match, blurPx);
  }
  const view = createView(scene, path, match, blurPx);
  const withRadius = ({ x, y }) => ({
    x,
    y,
    radiusPx: getPathCircle(path, getPathDistanceM(path, { x, y })).radiusPx,
  });
  return observeOutline(view, withRadius(searchOutline(view, withRadius(match.blob), false)));
}

/** @returns {Observation | null} The ball within two pixels of `match.blob`, a prediction. */
export function locatePredictedBall(scene, path, match, blur) {
  'worklet';

  const blurPx = blur.exposureMs * match.pxPerMs;
  const { x, y } = match.blob;
  return observeOutline(createView(scene, path, match, blurPx), { x, y, radiusPx: match.radiusPx });
}
