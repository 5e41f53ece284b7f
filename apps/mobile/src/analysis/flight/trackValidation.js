/** Decides whether a track is a putt that can be trusted, and reads the putt's numbers from it. */

import { BALL_RADIUS_M, DEGREES_PER_RADIAN } from '../geometry/cameraModel';
import { mapPixelToGround } from '../geometry/groundFrame';
import { computeMean } from '../math/statistics';
import { getPathCircle, getPathDistanceM, isCircleInView } from './ballPath';
import { MAX_START_ANGLE_DEG } from './corridor';
import { estimateTravelM, getRollDistanceM } from './rollModel';
import { MIN_TRACK_FRAME_COUNT } from './trackHypotheses';

const SPEED_FRAME_COUNT = 10;
const MIN_TRAVEL_M = 0.05;
const MAX_SPEED_MPS = 8;
// A ball that gains this share of its speed is being pushed or carried.
const MAX_SPEED_GAIN = 0.25;
const MIN_SEEN_FRACTION = 0.5;
const MAX_START_OFFSET_RADII = 0.6;
const MAX_SPEED_ERROR = 0.05;
const MAX_ANGLE_ERROR_DEG = 1;

function fitSlope(xs, ys) {
  'worklet';

  const meanX = computeMean(xs);
  const covariance = computeMean(xs.map((x, index) => (x - meanX) * ys[index]));
  return covariance / computeMean(xs.map(x => (x - meanX) ** 2));
}

/** Returns whether the scatter of the observations leaves speed and angle well determined. */
function isPrecise(scene, track) {
  'worklet';

  const { path, inliers } = track;
  const first = inliers[0];
  const last = inliers[inliers.length - 1];
  // The standard error of a slope over n evenly spread points is sigma * sqrt(12 / n) / span.
  const errorFactor = Math.sqrt(12 / inliers.length);
  const speedError =
    (errorFactor * track.alongNoisePx) / Math.hypot(last.x - first.x, last.y - first.y);
  const lateralPx = errorFactor * track.lateralNoisePx;
  const end = mapPixelToGround(scene.groundFrame, last.x, last.y, BALL_RADIUS_M);
  const shiftedEnd = mapPixelToGround(
    scene.groundFrame,
    last.x - lateralPx * path.unitY,
    last.y + lateralPx * path.unitX,
    BALL_RADIUS_M,
  );
  if (end === null || shiftedEnd === null) {
    return false;
  }
  const spanM = getPathDistanceM(path, last) - getPathDistanceM(path, first);
  const angleErrorDeg = DEGREES_PER_RADIAN * Math.abs((shiftedEnd[1] - end[1]) / spanM);
  return speedError <= MAX_SPEED_ERROR && angleErrorDeg <= MAX_ANGLE_ERROR_DEG;
}

/** Returns whether the track passes the resting position about when the ball was last seen there. */
function startsAtRest(scene, track, timing) {
  'worklet';

  const { path, roll } = track;
  const { ball } = scene;
  const earlyMs = timing.restMs - timing.intervalMs - roll.impactMs;
  const lateMs = roll.impactMs - timing.departureMs - timing.intervalMs;
  const alongPx = (Math.max(0, earlyMs, lateMs) * roll.launchSpeedMps * path.pxPerM) / 1000;
  return (
    Math.hypot(alongPx, path.x - ball.x, path.y - ball.y) <=
    MAX_START_OFFSET_RADII * ball.radiusPx + Math.hypot(track.alongNoisePx, track.lateralNoisePx)
  );
}

function isPushed(track) {
  'worklet';

  const { roll, inliers } = track;
  const durationS = (inliers[inliers.length - 1].timestampMs - roll.impactMs) / 1000;
  return -roll.skidMps2 * durationS > MAX_SPEED_GAIN * roll.launchSpeedMps;
}

/**
 * @param {{restMs: number, departureMs: number, intervalMs: number, frameTimesMs: number[],
 *   storedTimesMs: number[]}} timing The last frame with the ball at rest, the first without it,
 *   the frame interval, the times of all frames around impact, and of those stored after it.
 * @returns {{type: 'measured', impactMs: number, speedMps: number, startAngleDeg: number,
 *   ballPath: object[]} | {type: 'notStruck' | 'shortTravel' | 'implausibleTrack'}}
 */
export function evaluateTrack(scene, track, timing) {
  'worklet';

  const { path, roll, inliers } = track;
  if (isPushed(track)) {
    return { type: 'notStruck' };
  }
  if (estimateTravelM(roll.launchSpeedMps) < MIN_TRAVEL_M) {
    return { type: 'shortTravel' };
  }
  const getCircle = timestampMs => getPathCircle(path, getRollDistanceM(roll, timestampMs));
  const isInView = timestampMs =>
    timestampMs > roll.impactMs && isCircleInView(scene.groundFrame.camera, getCircle(timestampMs));
  const speedTimesMs = timing.frameTimesMs
    .filter(timestampMs => timestampMs > roll.impactMs)
    .slice(0, SPEED_FRAME_COUNT)
    .filter(isInView);
  // The roll stands in for a frame in which the putter hid the ball.
  const distancesM = speedTimesMs.map(timestampMs => {
    const observation = inliers.find(point => point.timestampMs === timestampMs);
    return observation ? getPathDistanceM(path, observation) : getRollDistanceM(roll, timestampMs);
  });
  const speedMps = 1000 * fitSlope(speedTimesMs, distancesM);
  const isPlausible =
    speedTimesMs.length >= MIN_TRACK_FRAME_COUNT &&
    speedMps > 0 &&
    speedMps <= MAX_SPEED_MPS &&
    Math.abs(path.angleDeg) <= MAX_START_ANGLE_DEG &&
    inliers.length >= MIN_SEEN_FRACTION * timing.storedTimesMs.filter(isInView).length &&
    startsAtRest(scene, track, timing) &&
    isPrecise(scene, track);
  if (!isPlausible) {
    return { type: 'implausibleTrack' };
  }
  const ballPath = [roll.impactMs]
    .concat(inliers.map(point => point.timestampMs).filter(isInView))
    .map(timestampMs => {
      const { x, y, radiusPx } = getCircle(timestampMs);
      return { x, y, radiusPx, timestampMs };
    });
  return {
    type: 'measured',
    impactMs: roll.impactMs,
    speedMps,
    startAngleDeg: path.angleDeg,
    ballPath,
  };
}
