/**
 * Fits a straight path and a roll to the observations, and discounts those that disagree.
 *
 * @typedef {object} Track
 * @property {import('./ballPath').BallPath} path
 * @property {import('./rollModel').Roll} roll
 * @property {import('./ballLocation').Observation[]} inliers
 * @property {number} lateralNoisePx Robust standard deviation across the path.
 * @property {number} alongNoisePx The same along it.
 */

import { computeQuantile } from '../math/statistics';
import { createBallPath, getPathCircles, getPathDistancesM } from './ballPath';
import { fitRoll, getRollDistancesM } from './rollModel';
import { MIN_TRACK_FRAME_COUNT } from './trackHypotheses';

const ITERATION_COUNT = 4;
const SIGMA_PER_MEDIAN = 1.48;
const OUTLIER_SIGMAS = 4;

// What scatters the ball along its path, such as a bounce, also scatters it sideways.
const MIN_LATERAL_TO_ALONG_NOISE = 0.12;
// Of the track's length: no surface follows the roll model exactly.
const ROLL_MODEL_ERROR = 0.004;
const MIN_INLIER_CLOSENESS = 0.2;
// With fewer observations an outlier cannot be told from the rest.
const MIN_ROBUST_COUNT = 5;

/** Total least squares in the image, where the errors are alike in both directions. */
function fitPath(scene, points, weights) {
  'worklet';

  const { ball } = scene;
  let total = 0;
  let sumX = 0;
  let sumY = 0;
  let sumXY = 0;
  let sumSquareDifference = 0;
  for (let index = 0; index < points.length; index += 1) {
    const x = points[index].x - ball.x;
    const y = points[index].y - ball.y;
    const weight = weights[index];
    total += weight;
    sumX += weight * x;
    sumY += weight * y;
    sumXY += weight * x * y;
    sumSquareDifference += weight * (x * x - y * y);
  }
  const covariance = sumXY - (sumX * sumY) / total;
  const axisRad =
    Math.atan2(2 * covariance, sumSquareDifference - (sumX * sumX - sumY * sumY) / total) / 2;
  const sign = sumX * Math.cos(axisRad) + sumY * Math.sin(axisRad) < 0 ? -1 : 1;
  const unitX = sign * Math.cos(axisRad);
  const unitY = sign * Math.sin(axisRad);
  const offsetPx = (sumY * unitX - sumX * unitY) / total;
  const start = { x: ball.x - offsetPx * unitY, y: ball.y + offsetPx * unitX };
  return createBallPath(scene, start, unitX, unitY);
}

function estimateNoisePx(residualsPx, minNoisePx) {
  'worklet';

  const medianPx = computeQuantile(residualsPx.map(Math.abs), 0.5);
  const rootMeanSquarePx = Math.hypot(...residualsPx) / Math.sqrt(residualsPx.length - 1);
  return Math.max(minNoisePx, Math.min(rootMeanSquarePx, SIGMA_PER_MEDIAN * medianPx));
}

/** One round of iteratively reweighted least squares. */
function refineTrack(scene, observations, previous, { restWeight, minNoisePx }) {
  'worklet';

  const weights = observations.map(
    (point, index) => point.weight * previous.closenesses[index] ** 2,
  );
  const path = fitPath(scene, observations.concat([scene.ball]), weights.concat([restWeight]));
  if (path === null) {
    return null;
  }
  const distancesM = getPathDistancesM(path, observations);
  const scales = getPathCircles(path, distancesM).map(circle => circle.pxPerM);
  const timesMs = observations.map(point => point.timestampMs);
  const samples = timesMs.map((timestampMs, index) => ({
    timestampMs,
    distanceM: distancesM[index],
    weight: weights[index] * (scales[index] / previous.alongNoisePx) ** 2,
  }));
  const roll = fitRoll(samples, previous.roll);
  if (roll === null) {
    return null;
  }
  const alongsPx = getRollDistancesM(roll, timesMs).map(
    (distanceM, index) => scales[index] * (distancesM[index] - distanceM),
  );
  const lateralsPx = observations.map(
    point => (point.y - path.y) * path.unitX - (point.x - path.x) * path.unitY,
  );
  const alongNoisePx = estimateNoisePx(alongsPx, minNoisePx);
  const lateralNoisePx = estimateNoisePx(
    lateralsPx,
    Math.max(minNoisePx, MIN_LATERAL_TO_ALONG_NOISE * alongNoisePx),
  );
  const last = observations[observations.length - 1];
  const alongScalePx = Math.max(
    alongNoisePx,
    ROLL_MODEL_ERROR * Math.hypot(last.x - path.x, last.y - path.y),
  );
  const closenesses = observations.map((_, index) => {
    const sigmas = Math.hypot(alongsPx[index] / alongScalePx, lateralsPx[index] / lateralNoisePx);
    return observations.length < MIN_ROBUST_COUNT
      ? 1
      : Math.max(0, 1 - (sigmas / OUTLIER_SIGMAS) ** 2);
  });
  const inliers = observations.filter((_, index) => closenesses[index] >= MIN_INLIER_CLOSENESS);
  return { path, roll, inliers, closenesses, alongNoisePx, lateralNoisePx };
}

/**
 * @param {import('./rollModel').Roll} startRoll
 * @param {{restWeight: number, minNoisePx: number}} options The weight of the resting position as
 *   a point of the path, and the least error that an observation is assumed to have.
 * @returns {Track | null}
 */
export function fitTrack(scene, observations, startRoll, options) {
  'worklet';

  if (observations.length < MIN_TRACK_FRAME_COUNT) {
    return null;
  }
  let track = { roll: startRoll, closenesses: observations.map(() => 1), alongNoisePx: 1 };
  for (let iteration = 0; iteration < ITERATION_COUNT && track !== null; iteration += 1) {
    track = refineTrack(scene, observations, track, options);
  }
  return track !== null && track.inliers.length >= MIN_TRACK_FRAME_COUNT ? track : null;
}
