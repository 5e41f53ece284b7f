/**
 * What a golfer does, planned as motions of the ball, the putter and a foot. The ball's position is
 * its lowest point, and the putter's is the middle of the lower edge of its face.
 */

import { computeDeceleration, toRadians } from '../../src/domain/puttMetrics';
import { getMotionPosition, ROLL_SPEED_RATIO } from './motions';
import { addVectors } from './pinholeCamera';
import { BALL_RADIUS_M } from './shapes';

const ORIGIN = [0, 0, 0];
const TARGET_DIRECTION = [0, 1, 0];
const OUT_OF_VIEW_OFFSET = [-0.7, 0, 0.45];
const REMOVAL = { durationMs: 0, to: null };

const APPROACH_MS = 400;
const ADDRESS_GAP_M = 0.012;
const BACKSTROKE_RANGE_M = { min: 0.03, max: 0.3 };
const SMASH_FACTOR = 1.7;
const SKID_DECELERATION_MPS2 = 3;
const SPEED_FRAME_COUNT = 10;

const DEFAULT_STROKE = {
  speedMps: 2,
  startAngleDeg: 0,
  addressMs: 500,
  backstrokeMs: 600,
  forwardMs: 300,
};

function planExit(position) {
  return [{ durationMs: APPROACH_MS, to: addVectors(position, OUT_OF_VIEW_OFFSET) }, REMOVAL];
}

function planEntry(position, segments) {
  return {
    from: addVectors(position, OUT_OF_VIEW_OFFSET),
    segments: [{ durationMs: APPROACH_MS, to: position }, ...segments],
  };
}

function planRoll(from, direction, launchSpeedMps, stimpFt) {
  const rollSpeedMps = launchSpeedMps * ROLL_SPEED_RATIO;
  const skidS = (launchSpeedMps - rollSpeedMps) / SKID_DECELERATION_MPS2;
  const rollS = rollSpeedMps / computeDeceleration(stimpFt);
  const skidEnd = addVectors(from, direction, (skidS * (launchSpeedMps + rollSpeedMps)) / 2);
  const rollEnd = addVectors(skidEnd, direction, (rollS * rollSpeedMps) / 2);
  return {
    from,
    segments: [
      { durationMs: 1000 * skidS, to: skidEnd, easing: 'skid' },
      { durationMs: 1000 * rollS, to: rollEnd, easing: 'decelerate' },
    ],
  };
}

/** Returns the least-squares speed of a roll along y that starts midway between two frames. */
function fitSpeed(roll, frameIntervalMs) {
  let covariance = 0;
  let variance = 0;
  for (let index = 0; index < SPEED_FRAME_COUNT; index += 1) {
    const offsetMs = (index - (SPEED_FRAME_COUNT - 1) / 2) * frameIntervalMs;
    covariance += offsetMs * getMotionPosition(roll, (index + 0.5) * frameIntervalMs)[1];
    variance += offsetMs ** 2;
  }
  return (1000 * covariance) / variance;
}

/** Finds, by bisection, the launch speed whose first frames have a fitted speed of `speedMps`. */
function solveLaunchSpeed(speedMps, { stimpFt, frameIntervalMs }) {
  let launchSpeedMps = speedMps;
  for (let stepMps = 2; stepMps > 1e-6; stepMps /= 2) {
    const roll = planRoll(ORIGIN, TARGET_DIRECTION, launchSpeedMps + stepMps, stimpFt);
    if (fitSpeed(roll, frameIntervalMs) <= speedMps) {
      launchSpeedMps += stepMps;
    }
  }
  return launchSpeedMps;
}

/** Plans a stroke of the putter alone through `ballPosition`. */
export function planSwing(ballPosition, stroke, maxFollowThroughM = Infinity) {
  const { speedMps, addressMs, backstrokeMs, forwardMs } = { ...DEFAULT_STROKE, ...stroke };
  const pendulumLengthM = ((speedMps / SMASH_FACTOR) * 2 * forwardMs) / (1000 * Math.PI);
  const { min, max } = BACKSTROKE_RANGE_M;
  const lengthM = Math.min(Math.max(pendulumLengthM, min), max);
  const getArcPoint = offsetM =>
    addVectors(ballPosition, [0, offsetM - BALL_RADIUS_M, 0.002 + 0.3 * offsetM ** 2]);
  const address = getArcPoint(-ADDRESS_GAP_M);
  const finish = getArcPoint(Math.min(0.6 * lengthM, maxFollowThroughM));
  return {
    putter: planEntry(address, [
      { durationMs: addressMs, to: address },
      { durationMs: backstrokeMs, to: getArcPoint(-lengthM) },
      { durationMs: forwardMs, to: getArcPoint(0), easing: 'accelerate' },
      { durationMs: forwardMs, to: finish, easing: 'decelerate' },
      { durationMs: 300, to: finish },
      ...planExit(finish),
    ]),
  };
}

export function planStrike(ballPosition, options, { stimpFt, frameIntervalMs }) {
  const stroke = { ...DEFAULT_STROKE, ...options };
  // An impact midway between two frames leaves no doubt about which frame is the first after it.
  const earliestMs = APPROACH_MS + stroke.addressMs + stroke.backstrokeMs + stroke.forwardMs;
  const impactDelayMs = (Math.ceil(earliestMs / frameIntervalMs) + 0.5) * frameIntervalMs;
  const addressMs = stroke.addressMs + impactDelayMs - earliestMs;

  const angleRad = toRadians(stroke.startAngleDeg);
  const direction = [Math.sin(angleRad), Math.cos(angleRad), 0];
  const launchSpeedMps = solveLaunchSpeed(stroke.speedMps, { stimpFt, frameIntervalMs });
  const ball = planRoll(ballPosition, direction, launchSpeedMps, stimpFt);
  ball.segments.unshift({ durationMs: impactDelayMs, to: ballPosition });
  const distanceM = Math.hypot(...addVectors(getMotionPosition(ball, Infinity), ballPosition, -1));
  const { putter } = planSwing(ballPosition, { ...stroke, addressMs }, 0.4 * distanceM);
  return { motions: { ball, putter }, impactDelayMs, launchSpeedMps, distanceM };
}

export function planPlacement(position) {
  return {
    ball: planEntry(addVectors(position, [0, 0, 0.03]), [{ durationMs: 150, to: position }]),
  };
}

export function planLift(position) {
  const raised = addVectors(position, [0, 0, 0.12]);
  return {
    ball: { from: position, segments: [{ durationMs: 350, to: raised }, ...planExit(raised)] },
  };
}

/** Plans the putter dragging a ball, from the ball's far side. */
export function planRake(from, to) {
  const durationMs = 1000;
  const putterOffset = [0, BALL_RADIUS_M + 0.03, 0.002];
  const putterEnd = addVectors(to, putterOffset);
  const raised = addVectors(putterEnd, [0, 0.02, 0.08]);
  return {
    ball: {
      from,
      segments: [
        { durationMs: APPROACH_MS, to: from },
        { durationMs, to },
      ],
    },
    putter: planEntry(addVectors(from, putterOffset), [
      { durationMs, to: putterEnd },
      { durationMs: 200, to: raised },
      ...planExit(raised),
    ]),
  };
}

/** Plans four steps across the target line, `distanceM` along it. */
export function planWalk(distanceM) {
  const steps = [-0.6, 0, 0.6, 1.2].flatMap(x => [
    { durationMs: 180, to: [x - 0.3, distanceM, 0.08], easing: 'accelerate' },
    { durationMs: 180, to: [x, distanceM, 0], easing: 'decelerate' },
    { durationMs: 240, to: [x, distanceM, 0] },
  ]);
  return { foot: { from: [-1.2, distanceM, 0], segments: [...steps, REMOVAL] } };
}
