/** The roll of a ball on a tilted plane, and whether it drops into the hole. */

import { computeDeceleration, HOLE_RADIUS_M } from '../puttMetrics';
import { getDistance, HOLE_POSITION, interpolateNumber, interpolatePoint } from './plane';

const MAX_HOLING_SPEED_MPS = 1.3;
const GRAVITY_MPS2 = 9.81;
// A rolling solid sphere spends 2/7 of the slope's force on its rotation.
const ROLLING_SPHERE_FACTOR = 5 / 7;
const RESISTANCE_FACTORS = { soft: 1.1, medium: 1, firm: 0.9 };

export const TIME_STEP_S = 0.04;
const REST_SPEED_MPS = 0.002;
const PATH_SEGMENT_COUNT = 48;

/**
 * @typedef {object} Surface Resistance exceeds the slope's acceleration for every green setting.
 * @property {number} resistanceMps2 Opposes the velocity.
 * @property {number} slopeMps2 Along x.
 * @property {number} gradient The fall per metre along x.
 *
 * @typedef {object} RollOut
 * @property {{x: number, y: number}[]} path Positions at equal intervals of time. It ends where
 *   the ball rests, or on the rim when the ball is holed.
 * @property {{x: number, y: number}} end The last point of `path`.
 * @property {number} durationS
 * @property {boolean} isHoled
 * @property {number} missDistanceM From the resting ball to the hole's centre; 0 when holed.
 */

/** @returns {Surface} The surface of a hole that falls towards `slopeSide`. */
export function createSurface({ stimpFt, firmness }, { slopePct, slopeSide }) {
  const gradient = (slopeSide === 'left' ? -slopePct : slopePct) / 100;
  return {
    resistanceMps2: computeDeceleration(stimpFt) * RESISTANCE_FACTORS[firmness],
    slopeMps2: ROLLING_SPHERE_FACTOR * GRAVITY_MPS2 * gradient,
    gradient,
  };
}

export function createBallState({ x, y }, headingRad, speedMps) {
  const velocityX = speedMps * Math.sin(headingRad);
  const velocityY = speedMps * Math.cos(headingRad);
  return { x, y, velocityX, velocityY, speedMps, timeS: 0 };
}

/** Integrates one step by the midpoint method. A negative `stepS` goes back in time. */
export function advanceBall(state, { resistanceMps2, slopeMps2 }, stepS) {
  const damping = resistanceMps2 / state.speedMps;
  const midpointX = state.velocityX + ((slopeMps2 - damping * state.velocityX) * stepS) / 2;
  const midpointY = state.velocityY - (damping * state.velocityY * stepS) / 2;
  const midpointDamping = resistanceMps2 / Math.hypot(midpointX, midpointY);
  const velocityX = state.velocityX + (slopeMps2 - midpointDamping * midpointX) * stepS;
  const velocityY = state.velocityY - midpointDamping * midpointY * stepS;
  return {
    x: state.x + midpointX * stepS,
    y: state.y + midpointY * stepS,
    velocityX,
    velocityY,
    speedMps: Math.hypot(velocityX, velocityY),
    timeS: state.timeS + stepS,
  };
}

/** Returns the fraction of the segment at which it enters the hole's circle, or null. */
function findRimFraction(from, to) {
  const deltaX = to.x - from.x;
  const deltaY = to.y - from.y;
  const squaredLength = deltaX * deltaX + deltaY * deltaY;
  const projection = from.x * deltaX + from.y * deltaY;
  const clearance = from.x * from.x + from.y * from.y - HOLE_RADIUS_M * HOLE_RADIUS_M;
  const discriminant = projection * projection - squaredLength * clearance;
  if (clearance < 0 || projection >= 0 || discriminant < 0) {
    return null;
  }
  const fraction = (-projection - Math.sqrt(discriminant)) / squaredLength;
  return fraction <= 1 ? fraction : null;
}

/** Returns the position and time at which the ball drops between two states, or null. */
function findDrop(from, to) {
  const fraction = findRimFraction(from, to);
  if (fraction === null) {
    return null;
  }
  // The square of the speed is linear in distance.
  const speedMps = Math.sqrt(interpolateNumber(from.speedMps ** 2, to.speedMps ** 2, fraction));
  if (speedMps > MAX_HOLING_SPEED_MPS) {
    return null;
  }
  const timeS = interpolateNumber(from.timeS, to.timeS, fraction);
  return { ...interpolatePoint(from, to, fraction), timeS };
}

function resamplePath(states, durationS) {
  let index = 0;
  return Array.from({ length: PATH_SEGMENT_COUNT + 1 }, (_, sampleIndex) => {
    const timeS = durationS * (sampleIndex / PATH_SEGMENT_COUNT);
    while (states[index].timeS < timeS) {
      index += 1;
    }
    const to = states[index];
    if (index === 0) {
      return { x: to.x, y: to.y };
    }
    const from = states[index - 1];
    return interpolatePoint(from, to, (timeS - from.timeS) / (to.timeS - from.timeS));
  });
}

/** @returns {RollOut} */
export function simulateRollOut({ start, headingRad, speedMps, surface }) {
  let state = createBallState(start, headingRad, speedMps);
  let drop = null;
  const states = [state];
  while (!drop && state.speedMps > REST_SPEED_MPS) {
    // Steps shrink as the ball stops, so that resistance never reverses the velocity.
    const stepS = Math.min(TIME_STEP_S, state.speedMps / (4 * surface.resistanceMps2));
    const nextState = advanceBall(state, surface, stepS);
    drop = findDrop(state, nextState);
    states.push(drop ?? nextState);
    state = nextState;
  }
  const durationS = (drop ?? state).timeS;
  const path = resamplePath(states, durationS);
  const end = path[PATH_SEGMENT_COUNT];
  const isHoled = drop !== null;
  const missDistanceM = isHoled ? 0 : getDistance(end, HOLE_POSITION);
  return { path, end, durationS, isHoled, missDistanceM };
}
