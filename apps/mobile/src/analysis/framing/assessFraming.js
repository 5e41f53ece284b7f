/**
 * Judges the phone's position from the `framing` of a `status` event.
 *
 * @typedef {{isOk: boolean | null, problem: string | null}} Check `isOk` is null until the ball or
 *   the target that the check needs is known.
 */

import { DEGREES_PER_RADIAN, getPixelRay } from '../geometry/cameraModel';
import { mapPixelToGround } from '../geometry/groundFrame';
import { aimGroundFrame, measureVisibleLengthM } from '../geometry/targetLine';
import { computeDot } from '../geometry/vector';
import { estimateAccuracy, estimateTiltError } from './expectedAccuracy';

const BALL_RADIUS_RANGE_PX = { min: 12, max: 60 };
const MIN_SCENE_LUMA = 35;
const MIN_BALL_LUMA = 90;
const MIN_CONTRAST_LUMA = 18;
const MIN_DEPRESSION_DEG = 5;
const TYPICAL_GREEN_SLOPE = 0.02;
const MAX_SLOPE_SPEED_ERROR_PCT = 5;
const MIN_TRAVEL_ROOM_M = 0.4;
const MIN_TARGET_OFFSET_M = 0.25;

const UNKNOWN = { isOk: null, problem: null };

/** `problems` maps each problem code to whether it applies; the first that does is reported. */
function createCheck(problems) {
  const problem = Object.keys(problems).find(code => problems[code]) ?? null;
  return { isOk: problem === null, problem };
}

function checkBallSize({ radiusPx }) {
  return createCheck({
    ballTooSmall: radiusPx < BALL_RADIUS_RANGE_PX.min,
    ballTooLarge: radiusPx > BALL_RADIUS_RANGE_PX.max,
  });
}

function checkLight({ ball, luma, contrastLuma }) {
  return createCheck({
    tooDark: luma < (ball ? MIN_BALL_LUMA : MIN_SCENE_LUMA),
    lowContrast: ball && contrastLuma < MIN_CONTRAST_LUMA,
  });
}

function checkViewingAngle({ camera, ball }, slopeError) {
  const descent = computeDot(getPixelRay(camera, ball.x, ball.y), camera.gravity);
  return createCheck({
    phoneTooLow:
      DEGREES_PER_RADIAN * Math.asin(descent) < MIN_DEPRESSION_DEG ||
      slopeError?.speedPct > MAX_SLOPE_SPEED_ERROR_PCT,
  });
}

function checkTravelRoom(groundFrame) {
  return createCheck({
    noTravelRoom: measureVisibleLengthM(groundFrame, MIN_TRAVEL_ROOM_M) < MIN_TRAVEL_ROOM_M,
  });
}

function checkTarget(groundFrame, { targetPoint }) {
  const target = mapPixelToGround(groundFrame, targetPoint[0], targetPoint[1], 0);
  return createCheck({
    targetAboveHorizon: !target,
    targetTooNear: target && Math.hypot(...target) < MIN_TARGET_OFFSET_M,
  });
}

/**
 * @param {import('./measureFraming').Framing} framing
 * @returns {{checks: Record<string, Check>, accuracy: {speedPct: number, angleDeg: number,
 *   slopeSpeedPct: number} | null}} The errors to expect on level ground, and the further speed
 *   error on a green that slopes 2%; null without a ball and a target.
 */
export function assessFraming(framing) {
  const { camera, ball, line, isSteady } = framing;
  const groundFrame = ball && line && aimGroundFrame(camera, line, ball);
  const slopeError = groundFrame && estimateTiltError(groundFrame, line, ball, TYPICAL_GREEN_SLOPE);
  const light = checkLight(framing);
  return {
    checks: {
      ballSize: ball ? checkBallSize(ball) : UNKNOWN,
      light,
      steadiness: createCheck({ phoneShaking: !isSteady }),
      viewingAngle: ball ? checkViewingAngle(framing, slopeError) : UNKNOWN,
      travelRoom: groundFrame ? checkTravelRoom(groundFrame) : UNKNOWN,
      target: groundFrame ? checkTarget(groundFrame, line) : UNKNOWN,
    },
    accuracy: groundFrame
      ? {
          ...estimateAccuracy(groundFrame, line, ball, light.isOk),
          slopeSpeedPct: slopeError.speedPct,
        }
      : null,
  };
}
