/**
 * Compares two readings of the sample strip. A moving edge changes the samples that it passes, so
 * the total change is proportional to the distance moved, up to the width of the putter head.
 *
 * @typedef {object} StripChange
 * @property {number} changedCount Samples whose change exceeds the noise.
 * @property {number} totalLuma Sum of their changes beyond the noise.
 * @property {number} distanceM Their mean distance behind the ball, weighted by change.
 * @property {number} spreadM Standard deviation of that distance.
 */

const PROBE_COUNT = 31;
const MIN_THRESHOLD_LUMA = 4;
// The median absolute residual is 0.67 standard deviations, so this is about four of them.
const THRESHOLD_PER_MEDIAN_RESIDUAL = 6;
// Tone curves make an exposure change not exactly one gain, which shows most on bright samples.
const GAIN_TOLERANCE = 0.04;
const MAX_LUMA = 255;

/** Returns the brightness ratio (flicker, exposure) and the noise threshold of two readings. */
function estimateLighting(sampleCount, previousLumas, lumas) {
  'worklet';

  const probeCount = Math.min(PROBE_COUNT, sampleCount);
  const probeStep = Math.floor(sampleCount / probeCount);
  const medianIndex = Math.floor(probeCount / 2);
  const values = new Float64Array(probeCount);
  for (let probe = 0; probe < probeCount; probe += 1) {
    values[probe] = (lumas[probe * probeStep] + 1) / (previousLumas[probe * probeStep] + 1);
  }
  const gain = values.sort()[medianIndex];
  for (let probe = 0; probe < probeCount; probe += 1) {
    values[probe] = Math.abs(lumas[probe * probeStep] - gain * previousLumas[probe * probeStep]);
  }
  const noiseLuma = THRESHOLD_PER_MEDIAN_RESIDUAL * values.sort()[medianIndex];
  return { gain, thresholdLuma: Math.max(MIN_THRESHOLD_LUMA, noiseLuma) };
}

/** @returns {StripChange} */
export function measureStripChange(strip, previousLumas, lumas) {
  'worklet';

  const { sampleCount, distancesM } = strip;
  const { gain, thresholdLuma } = estimateLighting(sampleCount, previousLumas, lumas);
  const squaredThreshold = thresholdLuma * thresholdLuma;
  let changedCount = 0;
  let totalLuma = 0;
  let firstMoment = 0;
  let secondMoment = 0;

  for (let index = 0; index < sampleCount; index += 1) {
    const residual = lumas[index] - gain * previousLumas[index];
    if (residual * residual > squaredThreshold) {
      const expectedLuma = Math.min(MAX_LUMA, gain * previousLumas[index]);
      const change =
        Math.abs(lumas[index] - expectedLuma) - thresholdLuma - GAIN_TOLERANCE * expectedLuma;
      if (change > 0) {
        const distanceM = distancesM[index];
        changedCount += 1;
        totalLuma += change;
        firstMoment += change * distanceM;
        secondMoment += change * distanceM * distanceM;
      }
    }
  }
  if (changedCount === 0) {
    return { changedCount, totalLuma, distanceM: 0, spreadM: 0 };
  }
  const meanM = firstMoment / totalLuma;
  const varianceM2 = Math.max(0, secondMoment / totalLuma - meanM * meanM);
  return { changedCount, totalLuma, distanceM: meanM, spreadM: Math.sqrt(varianceM2) };
}
