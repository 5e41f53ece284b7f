/** Compares two readings of the same probe points, ignoring a change of exposure. */

import { computeQuantile } from '../math/statistics';

// Added to both lumas of a ratio, so that noise in black areas does not read as a gain.
const DARK_OFFSET_LUMA = 8;
const MIN_THRESHOLD_LUMA = 5;
// The median absolute residual is 0.67 standard deviations, so this is three of them.
const THRESHOLD_PER_MEDIAN_RESIDUAL = 4.5;

/**
 * @returns {{gain: number, thresholdLuma: number, changedCount: number}} The exposure `gain` of
 *   `lumas` relative to `referenceLumas`, the difference that noise stays below, and the number of
 *   probes that exceed it.
 */
export function compareProbes(referenceLumas, lumas) {
  'worklet';

  const ratios = lumas.map(
    (luma, index) => (luma + DARK_OFFSET_LUMA) / (referenceLumas[index] + DARK_OFFSET_LUMA),
  );
  const gain = computeQuantile(ratios, 0.5);
  const residuals = lumas.map((luma, index) => Math.abs(luma - gain * referenceLumas[index]));
  const thresholdLuma =
    MIN_THRESHOLD_LUMA + THRESHOLD_PER_MEDIAN_RESIDUAL * computeQuantile(residuals, 0.5);
  const changedCount = residuals.filter(residual => residual > thresholdLuma).length;
  return { gain, thresholdLuma, changedCount };
}
