/** The line and speed that roll a ball through the centre of the hole. */

import { toDegrees } from '../puttMetrics';
import { alignToHeading, getDistance, getHeadingRad, HOLE_POSITION } from './plane';
import { advanceBall, createBallState, TIME_STEP_S } from './rollOut';

// The ball arrives at the speed that would carry it this far past the hole on a flat green.
const OVERRUN_M = 0.4;
const BISECTION_COUNT = 24;

/** Rolls a ball back in time from the hole, and returns its state at `distanceM` from it. */
function traceBack(arrivalHeadingRad, distanceM, surface) {
  const arrivalSpeedMps = Math.sqrt(2 * surface.resistanceMps2 * OVERRUN_M);
  let inner = createBallState(HOLE_POSITION, arrivalHeadingRad, arrivalSpeedMps);
  let outer = advanceBall(inner, surface, -TIME_STEP_S);
  while (getDistance(outer, HOLE_POSITION) < distanceM) {
    inner = outer;
    outer = advanceBall(inner, surface, -TIME_STEP_S);
  }
  const innerM = getDistance(inner, HOLE_POSITION);
  const fraction = (distanceM - innerM) / (getDistance(outer, HOLE_POSITION) - innerM);
  return advanceBall(inner, surface, -fraction * TIME_STEP_S);
}

/**
 * Bisects the heading on which the ball arrives until its path leads back to `start`.
 * @returns {{aimOffsetDeg: number, speedMps: number}} The aim is relative to the straight line
 *   to the hole; left is negative.
 */
export function findIdealPutt(start, surface) {
  const distanceM = getDistance(start, HOLE_POSITION);
  // The slope acts along x only, so a ball keeps the sign of its velocity along y.
  let fromLeftRad = Math.PI / 2;
  let fromRightRad = start.y < 0 ? -Math.PI / 2 : (3 * Math.PI) / 2;
  let launch;
  for (let iteration = 0; iteration < BISECTION_COUNT; iteration += 1) {
    const arrivalHeadingRad = (fromLeftRad + fromRightRad) / 2;
    launch = traceBack(arrivalHeadingRad, distanceM, surface);
    if (launch.x / getDistance(launch, HOLE_POSITION) < start.x / distanceM) {
      fromLeftRad = arrivalHeadingRad;
    } else {
      fromRightRad = arrivalHeadingRad;
    }
  }
  const velocity = alignToHeading(
    { x: launch.velocityX, y: launch.velocityY },
    getHeadingRad(start, HOLE_POSITION),
  );
  return { aimOffsetDeg: toDegrees(Math.atan2(velocity.x, velocity.y)), speedMps: launch.speedMps };
}
