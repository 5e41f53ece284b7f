/** One frame of the scene, as SVG path data by layer name. A hidden layer is empty or absent. */

import { HOLE_RADIUS_M } from '../../puttMetrics';
import { HOLE_POSITION, interpolatePoint } from '../plane';
import { drawGround } from './drawGround';
import { drawGuides, drawTrace } from './drawLines';
import { drawBall, drawDisc, drawHole } from './drawMarkers';
import { followBall } from './framing';

const DROP_DURATION_S = 0.3;
const RIPPLE_DURATION_S = 0.6;
const RIPPLE_RADII_M = [2, 3.2, 4.6].map(factor => factor * HOLE_RADIUS_M);

/** Returns how long `rollOut` takes to show, the drop into the hole included. */
export function getPlaybackDurationS(rollOut) {
  return rollOut.durationS + (rollOut.isHoled ? RIPPLE_DURATION_S : 0);
}

function getProgress(elapsedS, durationS) {
  'worklet';

  return elapsedS >= durationS ? 1 : Math.max(0, elapsedS / durationS);
}

/** Returns the part of `path` up to `timeFraction`; its last point is the ball. */
function slicePath(path, timeFraction) {
  'worklet';

  const position = timeFraction * (path.length - 1);
  const index = Math.max(1, Math.ceil(position));
  const ball = interpolatePoint(path[index - 1], path[index], position - index + 1);
  return path.slice(0, index).concat(ball);
}

function drawRipples(holedForS, camera, viewport) {
  'worklet';

  const progress = getProgress(holedForS, RIPPLE_DURATION_S);
  const size = progress * (2 - progress);
  return RIPPLE_RADII_M.map(radiusM =>
    drawDisc(HOLE_POSITION, size * radiusM, camera, viewport),
  ).join('');
}

/**
 * Draws the green with the ball at `ball`. `tracePath` may be empty.
 * @param {{gradient: number, guides: object, ball: object, tracePath: object[], holedForS: number}} content
 */
export function drawScene({ gradient, guides, ball, tracePath, holedForS }, camera, viewport) {
  'worklet';

  const dropFraction = getProgress(holedForS, DROP_DURATION_S);
  const ballPosition = interpolatePoint(ball, HOLE_POSITION, Math.min(1, 2 * dropFraction));
  return {
    ...drawGround(gradient, camera, viewport),
    ...drawGuides(guides, camera, viewport),
    ...drawTrace(tracePath, camera, viewport),
    ...drawHole(camera, viewport),
    ...drawBall(ballPosition, dropFraction, camera, viewport),
    ripples: holedForS > 0 ? drawRipples(holedForS, camera, viewport) : '',
  };
}

/** Draws `shot.rollOut` at `elapsedS`, through a camera that follows the ball. */
export function drawRollOut(shot, elapsedS, viewport) {
  'worklet';

  const { gradient, rollOut, guides, startCamera, endCamera } = shot;
  const timeFraction = getProgress(elapsedS, rollOut.durationS);
  const tracePath = slicePath(rollOut.path, timeFraction);
  const ball = tracePath[tracePath.length - 1];
  const holedForS = rollOut.isHoled ? elapsedS - rollOut.durationS : 0;
  const camera = followBall(startCamera, endCamera, rollOut, ball, timeFraction);
  return drawScene({ gradient, guides, ball, tracePath, holedForS }, camera, viewport);
}
