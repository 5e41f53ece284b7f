/** Decides whether a track is a putt that can be trusted, and reads the putt's numbers from it. */

import { BALL_RADIUS_M, DEGREES_PER_RADIAN } from '../geometry/cameraModel';
import { mapPixelToGround } from '../geometry/groundFrame';
import { computeMean, computeQuantile } from '../math/statistics';
import { getPathCircles, getPathDistancesM } from './ballPath';
import { MAX_START_ANGLE_DEG } from './corridor';
import { hasSuddenStart, isPushed } from './launchShape';
import { estimateTravelM, getRollDistancesM } from './rollModel';
import { MIN_TRACK_FRAME_COUNT } from './trackHypotheses';

const SPEED_FRAME_COUNT = 10;
const MIN_TRAVEL_M = 0.05;
const MAX_SPEED_MPS = 8;
const MIN_SEEN_FRACTION = 0.5;
const MAX_UNNOTICED_SHIFT_PX = 3;
const MAX_START_OFFSET_RADII = 0.6;
// Standard errors of the speed: from the positions' jitter, and from their distance to the roll,
// which a bouncing ball or uneven timestamps also raise.
const MAX_JITTER_SPEED_ERROR = 0.04;
const MAX_MODEL_SPEED_ERROR = 0.08;
const MAX_ANGLE_ERROR_DEG = 1.5;

function fitSlope(xs, ys) {
  'worklet';

  const meanX = computeMean(xs);
  const covariance = computeMean(xs.map((x, index) => (x - meanX) * ys[index]));
  return covariance / computeMean(xs.map(x => (x - meanX) ** 2));
}

/** Returns the median distance of a point from where its two neighbours put it. */
function measureJitterPx(points) {
  'worklet';

  const distancesPx = points.slice(1, -1).map((point, index) => {
    const before = points[index];
    const after = points[index + 2];
    const share =
      (point.timestampMs - before.timestampMs) / (after.timestampMs - before.timestampMs);
    return Math.hypot(
      before.x + share * (after.x - before.x) - point.x,
      before.y + share * (after.y - before.y) - point.y,
    );
  });
  return computeQuantile(distancesPx, 0.5);
}

/** Returns whether the scatter of the observations leaves speed and angle well determined. */
function isPrecise(scene, track) {
  'worklet';

  const { path, inliers } = track;
  const first = inliers[0];
  const last = inliers[inliers.length - 1];
  // The standard error of a slope over n evenly spread points is sigma * sqrt(12 / n) / span.
  const errorFactor = Math.sqrt(12 / inliers.length);
  const speedErrorPerPx = errorFactor / Math.hypot(last.x - first.x, last.y - first.y);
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
  // The path's fit includes the resting position, so its span starts there.
  const [spanM] = getPathDistancesM(path, [last]);
  const angleErrorDeg = DEGREES_PER_RADIAN * Math.abs((shiftedEnd[1] - end[1]) / spanM);
  return (
    speedErrorPerPx * measureJitterPx(inliers) <= MAX_JITTER_SPEED_ERROR &&
    speedErrorPerPx * track.alongNoisePx <= MAX_MODEL_SPEED_ERROR &&
    angleErrorDeg <= MAX_ANGLE_ERROR_DEG
  );
}

/** Returns whether the track passes the resting position about when the ball left it. */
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

/** Bounds the roll's start by what the frames show: the ball at rest, and then moving. */
function findImpactMs({ path, roll, inliers }, timing) {
  'worklet';

  const msPerM = 1000 / roll.launchSpeedMps;
  const firstMs = inliers[0].timestampMs;
  const impactMs =
    roll.impactMs < firstMs
      ? roll.impactMs
      : firstMs - msPerM * getPathDistancesM(path, inliers)[0];
  return Math.max(impactMs, timing.restMs - (msPerM * MAX_UNNOTICED_SHIFT_PX) / path.pxPerM);
}

/** Returns the fitted ball at those of `timesMs` when it has been struck and is in view. */
function listVisibleBalls({ path, roll, impactMs }, timesMs) {
  'worklet';

  return getPathCircles(path, getRollDistancesM(roll, timesMs)).flatMap(
    ({ x, y, radiusPx, isInView }, index) =>
      isInView && timesMs[index] >= impactMs
        ? [{ x, y, radiusPx, timestampMs: timesMs[index] }]
        : [],
  );
}

/** Returns the least-squares speed over the first frames; NaN when too few show the ball. */
function measureSpeedMps(track, frameTimesMs) {
  'worklet';

  // The fitted position stands in for a frame in which the putter hid the ball.
  const balls = listVisibleBalls(track, frameTimesMs)
    .slice(0, SPEED_FRAME_COUNT)
    .map(ball => track.inliers.find(point => point.timestampMs === ball.timestampMs) ?? ball);
  const timesS = balls.map(ball => (ball.timestampMs - track.impactMs) / 1000);
  return balls.length < MIN_TRACK_FRAME_COUNT
    ? NaN
    : fitSlope(timesS, getPathDistancesM(track.path, balls));
}

/**
 * @param {{restMs: number, departureMs: number, intervalMs: number, frameTimesMs: number[],
 *   storedTimesMs: number[]}} timing The last frame with the ball at rest, the first without it,
 *   the frame interval, the times of all frames around impact, and of those stored after it.
 * @returns {{type: 'measured', impactMs: number, speedMps: number, startAngleDeg: number,
 *   ballPath: object[], isSudden: boolean}
 *   | {type: 'notStruck' | 'shortTravel' | 'implausibleTrack'}}
 */
export function evaluateTrack(scene, fittedTrack, timing) {
  'worklet';

  const track = { ...fittedTrack, impactMs: findImpactMs(fittedTrack, timing) };

  const { path, roll, inliers, impactMs } = track;
  if (isPushed(track)) {
    return { type: 'notStruck' };
  }
  if (estimateTravelM(roll.launchSpeedMps) < MIN_TRAVEL_M) {
    return { type: 'shortTravel' };
  }
  const speedMps = measureSpeedMps(track, timing.frameTimesMs);
  const isPlausible =
    speedMps > 0 &&
    speedMps <= MAX_SPEED_MPS &&
    Math.abs(path.angleDeg) <= MAX_START_ANGLE_DEG &&
    inliers.length >= MIN_SEEN_FRACTION * listVisibleBalls(track, timing.storedTimesMs).length &&
    startsAtRest(scene, track, timing) &&
    isPrecise(scene, track);
  if (!isPlausible) {
    return { type: 'implausibleTrack' };
  }
  const ballPath = listVisibleBalls(track, [impactMs].concat(timing.storedTimesMs));
  return {
    type: 'measured',
    impactMs,
    speedMps,
    startAngleDeg: path.angleDeg,
    ballPath,
    isSudden: hasSuddenStart(track),
  };
}
