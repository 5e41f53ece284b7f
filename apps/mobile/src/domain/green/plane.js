/**
 * Geometry on the green. Points are `{x, y}` in metres. The hole is the origin, a hole's first
 * putt starts at negative y, and x points to its right. A heading is clockwise from +y.
 */

export const HOLE_POSITION = { x: 0, y: 0 };

export function interpolateNumber(from, to, fraction) {
  'worklet';

  return from + (to - from) * fraction;
}

export function interpolatePoint(from, to, fraction) {
  'worklet';

  return {
    x: interpolateNumber(from.x, to.x, fraction),
    y: interpolateNumber(from.y, to.y, fraction),
  };
}

export function getDistance(from, to) {
  'worklet';

  return Math.hypot(to.x - from.x, to.y - from.y);
}

export function getHeadingRad(from, to) {
  'worklet';

  return Math.atan2(to.x - from.x, to.y - from.y);
}

export function movePoint(point, headingRad, distanceM) {
  'worklet';

  return {
    x: point.x + distanceM * Math.sin(headingRad),
    y: point.y + distanceM * Math.cos(headingRad),
  };
}

/** Returns `point` in axes whose y runs along `headingRad` and whose x runs to its right. */
export function alignToHeading(point, headingRad) {
  'worklet';

  const cosine = Math.cos(headingRad);
  const sine = Math.sin(headingRad);
  return { x: point.x * cosine - point.y * sine, y: point.x * sine + point.y * cosine };
}
