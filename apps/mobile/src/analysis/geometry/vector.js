/** Operations on `[x, y, z]` vectors. */

export function computeDot(a, b) {
  'worklet';

  return a[0] * b[0] + a[1] * b[1] + a[2] * b[2];
}

export function computeCross(a, b) {
  'worklet';

  return [a[1] * b[2] - a[2] * b[1], a[2] * b[0] - a[0] * b[2], a[0] * b[1] - a[1] * b[0]];
}

export function scaleVector(vector, factor) {
  'worklet';

  return [vector[0] * factor, vector[1] * factor, vector[2] * factor];
}

/** Returns `a + factor * b`. */
export function addScaled(a, b, factor) {
  'worklet';

  return [a[0] + factor * b[0], a[1] + factor * b[1], a[2] + factor * b[2]];
}

export function normalizeVector(vector) {
  'worklet';

  const length = Math.hypot(vector[0], vector[1], vector[2]);
  return [vector[0] / length, vector[1] / length, vector[2] / length];
}
