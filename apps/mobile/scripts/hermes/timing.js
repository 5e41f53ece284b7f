/** Timing for code that runs on the Hermes VM, whose only clock counts whole milliseconds. */

import { evaluateSource } from './rebuildWorklets';

export const REPEAT_COUNT = 15;

const MIN_BATCH_MS = 4;
const SCAN_PIXEL_COUNT = 1280 * 720;
// Bands are as short as the work that is compared with them, so preemption affects both alike.
const SCAN_BAND_COUNT = 16;
const SCAN_SOURCE = `(function (pixels, start, end) {
  let sum = 0;
  for (let index = start; index < end; index += 1) {
    sum += pixels[index];
  }
  return sum;
})`;

/**
 * Returns the duration of work that was timed repeatedly in whole milliseconds. Undisturbed runs
 * read one of two adjacent values, whose mean is the duration; longer runs were preempted.
 */
export function estimateDurationMs(samplesMs) {
  const minMs = Math.min(...samplesMs);
  const undisturbedMs = samplesMs.filter(sampleMs => sampleMs <= minMs + 1);
  return undisturbedMs.reduce((sum, sampleMs) => sum + sampleMs, 0) / undisturbedMs.length;
}

function timeBatchMs(callback, callCount) {
  const startMs = Date.now();
  for (let index = 0; index < callCount; index += 1) {
    callback();
  }
  return Date.now() - startMs;
}

/** Returns the duration of one call of `callback`, which must do the same work on every call. */
export function measureCallMs(callback) {
  let callCount = 1;
  while (
    Math.min(timeBatchMs(callback, callCount), timeBatchMs(callback, callCount)) < MIN_BATCH_MS
  ) {
    callCount *= 2;
  }
  const samplesMs = Array.from({ length: REPEAT_COUNT }, () => timeBatchMs(callback, callCount));
  return estimateDurationMs(samplesMs) / callCount;
}

/** Returns the duration of each step, from the step durations of several identical runs. */
export function estimateStepDurationsMs(runs) {
  return runs[0].map((_, stepIndex) => estimateDurationMs(runs.map(run => run[stepIndex])));
}

/** Sums one 720p frame, as an evaluated string like a worklet. Returns each band's duration. */
export function timeScanBandsMs() {
  const sumPixels = evaluateSource(SCAN_SOURCE);
  const pixels = new Uint8Array(SCAN_PIXEL_COUNT).fill(1);
  const bandSize = SCAN_PIXEL_COUNT / SCAN_BAND_COUNT;
  return Array.from({ length: SCAN_BAND_COUNT }, (_, band) =>
    timeBatchMs(() => sumPixels(pixels, band * bandSize, (band + 1) * bandSize), 1),
  );
}

/** Returns the duration of the baseline scan from several results of `timeScanBandsMs`. */
export function estimateScanMs(runs) {
  return estimateStepDurationsMs(runs).reduce((sum, bandMs) => sum + bandMs, 0);
}

/** Returns the duration of the baseline scan: a loop that sums one 720p frame. */
export function measureScanMs() {
  return estimateScanMs(Array.from({ length: REPEAT_COUNT }, timeScanBandsMs));
}
