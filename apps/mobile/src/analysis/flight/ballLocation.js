/**
 * Turns rough positions of the moving ball into observations.
 *
 * @typedef {{x: number, y: number, timestampMs: number, weight: number, isRough?: boolean}}
 *   Observation `isRough` when the fit moved so far that a second one would improve it.
 * @typedef {{exposureMs: number, isStreak: boolean}} Blur
 */

import { predictRadiusPx } from '../geometry/groundFrame';
import { computeMean, computeQuantile } from '../math/statistics';
import { fitOutline, searchOutline } from '../outline/outlineFit';
import { getPathCircles, getPathDistancesM } from './ballPath';
import { locateStreak, measureExposureMs } from './streak';

const MAX_OUTLINE_BLUR_RADII = 1.5;
// That of an outline with 32% support. Rough ground gives a false outline almost as much.
const STREAK_WEIGHT = 0.1;
// Nearer than this, the background shows the resting ball instead of the ground.
const MIN_STREAK_DISTANCE_RADII = 2;
const MIN_SUPPORT = 0.22;
const SEARCH_ERROR_PX = 4;
const PREDICTION_ERROR_PX = 3;
const REFIT_SHIFT_PX = 0.8;
const EXPOSURE_MATCH_COUNT = 3;

/** Returns the exposure time, from the last matches, where the ball is clear of the putter. */
function estimateExposureMs(scene, hypothesis, intervalMs) {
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

function observeOutline(view, start, reachPx) {
  'worklet';

  const { x, y, support } = fitOutline(view, start, reachPx);
  const { timestampMs } = view.image;
  const isRough = Math.hypot(x - start.x, y - start.y) > REFIT_SHIFT_PX;
  return support < MIN_SUPPORT ? null : { x, y, timestampMs, weight: support * support, isRough };
}

function observeStreak(scene, path, match, blurPx) {
  'worklet';

  const center = locateStreak(scene, path, match, blurPx);
  const { ball } = scene;
  if (
    center === null ||
    Math.hypot(center.x - ball.x, center.y - ball.y) < MIN_STREAK_DISTANCE_RADII * ball.radiusPx
  ) {
    return null;
  }
  const leadingEnd = {
    x: center.x + (blurPx / 2) * path.unitX,
    y: center.y + (blurPx / 2) * path.unitY,
  };
  return getPathCircles(path, getPathDistancesM(path, [leadingEnd]))[0].isInView
    ? { x: center.x, y: center.y, timestampMs: match.image.timestampMs, weight: STREAK_WEIGHT }
    : null;
}

/** @returns {Blur[]} The ways in which the matches of `hypothesis` are worth locating. */
export function listBlurs(scene, hypothesis, intervalMs) {
  'worklet';

  const exposureMs = estimateExposureMs(scene, hypothesis, intervalMs);
  const blursRadii = hypothesis.matches.map(match => (exposureMs * match.pxPerMs) / match.radiusPx);
  const blurRadii = computeMean(blursRadii);
  const streak = { exposureMs, isStreak: true };
  return blurRadii > MAX_OUTLINE_BLUR_RADII ? [streak] : [{ exposureMs, isStreak: false }, streak];
}

/** @returns {Observation | null} The ball near the matched blob. */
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
    radiusPx: predictRadiusPx(view.camera, scene.ball, x, y),
  });
  return observeOutline(
    view,
    withRadius(searchOutline(view, withRadius(match.blob), false)),
    SEARCH_ERROR_PX,
  );
}

/** @returns {Observation | null} The ball close to `match.blob`, a prediction. */
export function locatePredictedBall(scene, path, match, blur) {
  'worklet';

  const blurPx = blur.exposureMs * match.pxPerMs;
  const { x, y, gain } = match.blob;
  if (blur.isStreak) {
    const blob = { x: x + (blurPx / 3) * path.unitX, y: y + (blurPx / 3) * path.unitY, gain };
    return observeStreak(scene, path, { ...match, blob }, blurPx);
  }
  return observeOutline(
    createView(scene, path, match, blurPx),
    { x, y, radiusPx: match.radiusPx },
    PREDICTION_ERROR_PX,
  );
}
