/** Predicts errors by measuring an imaginary straight putt with slightly wrong inputs. */

import { BALL_RADIUS_M, DEGREES_PER_RADIAN } from '../geometry/cameraModel';
import { mapGroundToPixel, mapPixelToGround } from '../geometry/groundFrame';
import { aimGroundFrame } from '../geometry/targetLine';
import { addScaled, normalizeVector } from '../geometry/vector';

const TRACK_LENGTH_M = 0.25;
const RADIUS_ERROR_PX = 0.35;
const POSITION_ERROR_PX = 0.35;
const POOR_LIGHT_ERROR_FACTOR = 2.5;
const GRAVITY_ERROR_RAD = 0.25 / DEGREES_PER_RADIAN;
const UNMEASURABLE = { speedPct: 100, angleDeg: 90 };

function measureError(camera, line, ball, [x, y]) {
  const groundFrame = aimGroundFrame(camera, line, ball);
  const end = groundFrame && mapPixelToGround(groundFrame, x, y, BALL_RADIUS_M);
  if (!end) {
    return UNMEASURABLE;
  }
  return {
    speedPct: 100 * (Math.hypot(...end) / TRACK_LENGTH_M - 1),
    angleDeg: DEGREES_PER_RADIAN * Math.atan2(end[1], end[0]),
  };
}

function combineErrors(errors) {
  return {
    speedPct: Math.hypot(...errors.map(error => error.speedPct)),
    angleDeg: Math.hypot(...errors.map(error => error.angleDeg)),
  };
}

function getEndPixel(groundFrame) {
  return mapGroundToPixel(groundFrame, TRACK_LENGTH_M, 0, BALL_RADIUS_M);
}

/** Returns `{speedPct, angleDeg}` on ground that slopes by `tiltRad` in the worst direction. */
export function estimateTiltError(groundFrame, line, ball, tiltRad) {
  const { camera, forward, right } = groundFrame;
  const endPixel = getEndPixel(groundFrame);
  if (!endPixel) {
    return UNMEASURABLE;
  }
  return combineErrors(
    [forward, right].map(axis => {
      const gravity = normalizeVector(addScaled(camera.gravity, axis, -tiltRad));
      return measureError({ ...camera, gravity }, line, ball, endPixel);
    }),
  );
}

/** Returns the `{speedPct, angleDeg}` that about nine putts in ten stay within on level ground. */
export function estimateAccuracy(groundFrame, line, ball, hasGoodLight) {
  const endPixel = getEndPixel(groundFrame);
  if (!endPixel) {
    return UNMEASURABLE;
  }
  const [x, y] = endPixel;
  const factor = hasGoodLight ? 1 : POOR_LIGHT_ERROR_FACTOR;
  return combineErrors([
    { speedPct: (100 * factor * RADIUS_ERROR_PX) / ball.radiusPx, angleDeg: 0 },
    measureError(groundFrame.camera, line, ball, [x + factor * POSITION_ERROR_PX, y]),
    measureError(groundFrame.camera, line, ball, [x, y + factor * POSITION_ERROR_PX]),
    estimateTiltError(groundFrame, line, ball, GRAVITY_ERROR_RAD),
  ]);
}
