/** Distance and offline miss, derived from a putt's measured speed and start angle. */

export const METRES_PER_FOOT = 0.3048;
export const HOLE_RADIUS_M = 0.054;
export const DEFAULT_STIMP_FT = 9;
export const STIMP_RANGE_FT = { min: 2, max: 20 };
export const TARGET_DISTANCE_RANGE_M = { min: 0.5, max: 20 };

const STIMPMETER_SPEED_MPS = 1.83;

export function toRadians(angleDeg) {
  return (angleDeg * Math.PI) / 180;
}

export function toDegrees(angleRad) {
  return (angleRad * 180) / Math.PI;
}

/** Returns the rolling deceleration, in m/s², of a surface with the given stimp. */
export function computeDeceleration(stimpFt) {
  return STIMPMETER_SPEED_MPS ** 2 / (2 * stimpFt * METRES_PER_FOOT);
}

export function computeDistanceM(speedMps, stimpFt) {
  return speedMps ** 2 / (2 * computeDeceleration(stimpFt));
}

/** Returns the lateral miss at `targetDistanceM`; left is negative. */
export function computeOfflineCm(startAngleDeg, targetDistanceM) {
  return 100 * targetDistanceM * Math.tan(toRadians(startAngleDeg));
}

/** @returns {'left' | 'onLine' | 'right'} `onLine` when `offlineCm` is within the hole's radius. */
export function getMissSide(offlineCm) {
  if (Math.abs(offlineCm) <= 100 * HOLE_RADIUS_M) {
    return 'onLine';
  }
  return offlineCm < 0 ? 'left' : 'right';
}
