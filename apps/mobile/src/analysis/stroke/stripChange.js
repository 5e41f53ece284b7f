/**
 * Compares two readings of the sample strip. A moving edge changes the samples that it passes, so
 * the total change is proportional to the distance moved, up to the depth of the putter head.
 *
 * @typedef {object} StripChange
 * @property {number} changedCount Samples whose change exceeds the noise.
 * @property {number} totalLuma Sum of their changes beyond the noise.
 * @property {number} distanceM Their mean distance behind the ball, weighted by change.
 * @property {number} spreadM Standard deviation of that distance.
 * @property {number} noiseLuma Root mean square change of the other samples.
 */

const GAIN_PROBE_COUNT = 31;
const MIN_THRESHOLD_LUMA = 4;
const THRESHOLD_PER_NOISE = 3;
// Tone curves make an exposure change not exactly one gain, which shows most on bright samples.
const GAIN_TOLERANCE = 0.04;
// A rolling shutter turns flicker into bands, so the gain follows the unchanged samples.
const GAIN_ADAPTATION_RATE = 1 / 32;
const DARK_OFFSET_LUMA = 8;
const MIN_CLIPPED_LUMA = 230;

/** Returns the median brightness ratio of two readings, which flicker and exposure change. */
function estimateGain(sampleCount, previousLumas, lumas) {
  'worklet';

  const ratios = new Float64Array(GAIN_PROBE_COUNT);
  for (let probe = 0; probe < GAIN_PROBE_COUNT; probe += 1) {
    const index = Math.floor((probe * sampleCount) / GAIN_PROBE_COUNT);
    ratios[probe] = (lumas[index] + 1) / (previousLumas[index] + 1);
  }
  return ratios.sort()[(GAIN_PROBE_COUNT - 1) / 2];
}

/**
 * @param {number} expectedNoiseLuma The `noiseLuma` of recent comparisons.
 * @returns {StripChange}
 */
export function measureStripChange(strip, previousLumas, lumas, expectedNoiseLuma) {
  'worklet';

  const { sampleCount, distancesM } = strip;
  const thresholdLuma = Math.max(MIN_THRESHOLD_LUMA, THRESHOLD_PER_NOISE * expectedNoiseLuma);
  const medianGain = estimateGain(sampleCount, previousLumas, lumas);
  let gain = medianGain;
  let noiseSquareSum = 0;
  let changedCount = 0;
  let totalLuma = 0;
  let firstMoment = 0;
  let secondMoment = 0;

  for (let index = 0; index < sampleCount; index += 1) {
    const previousLuma = previousLumas[index];
    const residual = lumas[index] - gain * previousLuma;
    const limit = thresholdLuma + GAIN_TOLERANCE * previousLuma;
    if (residual <= limit && residual >= -limit) {
      noiseSquareSum += residual * residual;
      gain += (GAIN_ADAPTATION_RATE * residual) / (previousLuma + DARK_OFFSET_LUMA);
    } else if ((residual > 0 ? previousLuma : lumas[index]) < MIN_CLIPPED_LUMA) {
      // A clipped highlight does not follow the gain, so its residual is no motion.
      const change = Math.abs(residual) - thresholdLuma;
      const distanceM = distancesM[index];
      changedCount += 1;
      totalLuma += change;
      firstMoment += change * distanceM;
      secondMoment += change * distanceM * distanceM;
      gain += GAIN_ADAPTATION_RATE * (medianGain - gain);
    }
  }

  const noiseLuma = Math.sqrt(noiseSquareSum / Math.max(1, sampleCount - changedCount));
  if (changedCount === 0) {
    return { changedCount, totalLuma, distanceM: 0, spreadM: 0, noiseLuma };
  }
  const meanM = firstMoment / totalLuma;
  const spreadM = Math.sqrt(Math.max(0, secondMoment / totalLuma - meanM * meanM));
  return { changedCount, totalLuma, distanceM: meanM, spreadM, noiseLuma };
}
