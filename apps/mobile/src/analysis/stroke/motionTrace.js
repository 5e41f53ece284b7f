/**
 * The last few seconds of motion on the sample strip, oldest entry first.
 *
 * @typedef {object} TraceEntry The change between two readings of the strip.
 * @property {number} timeMs Midway between the readings.
 * @property {number} endMs Time of the later reading.
 * @property {number} lumaPerMs Rate of change, which grows with the putter's speed.
 * @property {boolean} isMoving Whether enough samples changed for the next two fields to be valid.
 * @property {number} distanceM Position of the motion behind the ball.
 * @property {number} spreadM Extent of the motion along the line, as a standard deviation.
 */

import { MAX_SAMPLE_COUNT, readSampleStrip } from './sampleStrip';
import { measureStripChange } from './stripChange';

// About 60 readings a second, each compared with the one about 1/30 s before it.
const MIN_READING_INTERVAL_MS = 14;
const MIN_LAG_MS = 2 * MIN_READING_INTERVAL_MS;
const READING_COUNT = 3;
const MAX_FRAME_GAP_MS = 250;
const TRACE_DURATION_MS = 3600;
const INITIAL_NOISE_LUMA = 4;
const NOISE_ADAPTATION_RATE = 0.25;
const MIN_CHANGED_COUNT = 3;
const MIN_TOTAL_LUMA = 12;

export function createMotionTrace() {
  'worklet';

  return { readings: [], entries: [], noiseLuma: INITIAL_NOISE_LUMA };
}

/** Adds the motion up to `frame` to `trace`, unless the last reading is too recent. */
export function extendMotionTrace(trace, strip, frame) {
  'worklet';

  const { readings, entries } = trace;
  const { timestampMs } = frame;
  if (readings.length > 0) {
    const intervalMs = timestampMs - readings[0].timestampMs;
    if (intervalMs < 0 || intervalMs > MAX_FRAME_GAP_MS) {
      readings.length = 0;
      entries.length = 0;
    } else if (intervalMs < MIN_READING_INTERVAL_MS) {
      return;
    }
  }

  const isFull = readings.length === READING_COUNT;
  const lumas = isFull ? readings.pop().lumas : new Uint8Array(MAX_SAMPLE_COUNT);
  readSampleStrip(strip, frame, lumas);
  const previous = readings.find(reading => timestampMs - reading.timestampMs >= MIN_LAG_MS);
  readings.unshift({ timestampMs, lumas });
  if (previous === undefined) {
    return;
  }

  const change = measureStripChange(strip, previous.lumas, lumas, trace.noiseLuma);
  trace.noiseLuma += NOISE_ADAPTATION_RATE * (change.noiseLuma - trace.noiseLuma);
  entries.push({
    timeMs: (previous.timestampMs + timestampMs) / 2,
    endMs: timestampMs,
    lumaPerMs: change.totalLuma / (timestampMs - previous.timestampMs),
    isMoving: change.changedCount >= MIN_CHANGED_COUNT && change.totalLuma >= MIN_TOTAL_LUMA,
    distanceM: change.distanceM,
    spreadM: change.spreadM,
  });
  while (entries[0].endMs < timestampMs - TRACE_DURATION_MS) {
    entries.shift();
  }
}

/**
 * Returns the mean rate of the entries strictly between `startMs` and `endMs`, and their position
 * and spread weighted by rate. Without motion, position and spread are NaN and fail any comparison.
 */
export function averageMotion(entries, startMs, endMs) {
  'worklet';

  let entryCount = 0;
  let rateSum = 0;
  let distanceSum = 0;
  let spreadSum = 0;
  for (let index = entries.length - 1; index >= 0 && entries[index].timeMs > startMs; index -= 1) {
    const entry = entries[index];
    if (entry.timeMs < endMs) {
      entryCount += 1;
      rateSum += entry.lumaPerMs;
      distanceSum += entry.lumaPerMs * entry.distanceM;
      spreadSum += entry.lumaPerMs * entry.spreadM;
    }
  }
  return {
    lumaPerMs: rateSum / Math.max(1, entryCount),
    distanceM: distanceSum / rateSum,
    spreadM: spreadSum / rateSum,
  };
}
