/** Means, spreads and the start-line tendency of a set of putts. Failed putts count in none. */

import { getMissSide } from './puttMetrics';

export const MIN_TENDENCY_PUTT_COUNT = 3;

const MIN_TENDENCY_ANGLE_DEG = 0.5;
const MIN_TENDENCY_STANDARD_ERRORS = 2;

function computeSum(values) {
  return values.reduce((sum, value) => sum + value, 0);
}

/** @returns {number | null} null when `values` is empty. */
export function computeMean(values) {
  return values.length === 0 ? null : computeSum(values) / values.length;
}

/** @returns {number | null} The sample covariance of paired values; null below two pairs. */
export function computeCovariance(xValues, yValues) {
  if (xValues.length < 2) {
    return null;
  }
  const xMean = computeMean(xValues);
  const yMean = computeMean(yValues);
  const products = xValues.map((x, index) => (x - xMean) * (yValues[index] - yMean));
  return computeSum(products) / (xValues.length - 1);
}

/** @returns {number | null} The sample standard deviation; null below two values. */
export function computeStandardDeviation(values) {
  const variance = computeCovariance(values, values);
  return variance === null ? null : Math.sqrt(variance);
}

/** @returns {{min: number, max: number} | null} null when `values` is empty. */
export function computeRange(values) {
  if (values.length === 0) {
    return null;
  }
  return {
    min: values.reduce((min, value) => Math.min(min, value)),
    max: values.reduce((max, value) => Math.max(max, value)),
  };
}

export function selectAnalysedPutts(putts) {
  return putts.filter(putt => putt.status === 'analysed');
}

function summarizeField(putts, fieldName) {
  const values = putts.map(putt => putt[fieldName]);
  return { mean: computeMean(values), spread: computeStandardDeviation(values) };
}

function countMissSides(putts) {
  const counts = { left: 0, onLine: 0, right: 0 };
  putts.forEach(putt => {
    counts[getMissSide(putt.offlineCm)] += 1;
  });
  return counts;
}

/** Uses only putts that have both times, so that `ratio` compares the same strokes. */
function summarizeTempo(putts) {
  const timedPutts = putts.filter(putt => putt.backstrokeMs && putt.forwardMs);
  if (timedPutts.length === 0) {
    return null;
  }
  const backstrokeMs = summarizeField(timedPutts, 'backstrokeMs');
  const forwardMs = summarizeField(timedPutts, 'forwardMs');
  const ratio = backstrokeMs.mean / forwardMs.mean;
  return { puttCount: timedPutts.length, backstrokeMs, forwardMs, ratio };
}

/**
 * Each metric is `{mean, spread}`. `puttCount` counts analysed putts; with none, every mean,
 * `targetDistanceRangeM` and `tempo` are null.
 */
export function summarizePutts(putts) {
  const analysedPutts = selectAnalysedPutts(putts);
  return {
    puttCount: analysedPutts.length,
    sideCounts: countMissSides(analysedPutts),
    speedMps: summarizeField(analysedPutts, 'speedMps'),
    startAngleDeg: summarizeField(analysedPutts, 'startAngleDeg'),
    distanceM: summarizeField(analysedPutts, 'distanceM'),
    offlineCm: summarizeField(analysedPutts, 'offlineCm'),
    meanAbsoluteOfflineCm: computeMean(analysedPutts.map(putt => Math.abs(putt.offlineCm))),
    targetDistanceRangeM: computeRange(analysedPutts.map(putt => putt.targetDistanceM)),
    tempo: summarizeTempo(analysedPutts),
  };
}

/**
 * @param {'right' | 'left'} handedness A push starts on the side of the same name.
 * @returns {{kind: 'push' | 'pull', side: 'left' | 'right'} | null} null when the putts are too
 *   few, or their mean start angle is small or within the noise.
 */
export function findTendency(putts, handedness) {
  const analysedPutts = selectAnalysedPutts(putts);
  if (analysedPutts.length < MIN_TENDENCY_PUTT_COUNT) {
    return null;
  }
  const { mean, spread } = summarizeField(analysedPutts, 'startAngleDeg');
  const noiseDeg = (MIN_TENDENCY_STANDARD_ERRORS * spread) / Math.sqrt(analysedPutts.length);
  if (Math.abs(mean) <= Math.max(MIN_TENDENCY_ANGLE_DEG, noiseDeg)) {
    return null;
  }
  const side = mean < 0 ? 'left' : 'right';
  return { kind: side === handedness ? 'push' : 'pull', side };
}
