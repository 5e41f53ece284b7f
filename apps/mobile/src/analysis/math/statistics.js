/** Statistics of small samples. */

/** Returns the value that `fraction` of `values` lie below; undefined for an empty list. */
export function computeQuantile(values, fraction) {
  'worklet';

  return new Float64Array(values).sort()[Math.round(fraction * (values.length - 1))];
}

export function computeMean(values) {
  'worklet';

  return values.reduce((sum, value) => sum + value, 0) / values.length;
}
