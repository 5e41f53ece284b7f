/**
 * Times the two moments at which the putter starts from rest. Its first millimetre is invisible,
 * but its speed rises about linearly, so the rising rate of change is extrapolated back to zero.
 */

import { averageMotion } from './motionTrace';

// The extrapolated line passes through these two fractions of the peak rate.
const LOW_RATE_FRACTION = 0.12;
const HIGH_RATE_FRACTION = 0.4;
const MAX_EXTRAPOLATION_MS = 75;
// The top is within half an entry's duration of the entry with the least motion.
const MAX_TOP_LEAD_MS = 17;
const DIP_WINDOW_MS = 110;

/** Returns the time at which the rate first reaches `lumaPerMs`, from `restIndex` on. */
function findCrossingMs(entries, restIndex, lumaPerMs) {
  'worklet';

  let index = restIndex;
  while (entries[index].lumaPerMs < lumaPerMs) {
    index += 1;
  }
  if (index === restIndex) {
    return entries[index].timeMs;
  }
  const below = entries[index - 1];
  const above = entries[index];
  const fraction = (lumaPerMs - below.lumaPerMs) / (above.lumaPerMs - below.lumaPerMs);
  return below.timeMs + fraction * (above.timeMs - below.timeMs);
}

/** Returns the start of the motion that rises from `restIndex` to a later `peakRate`. */
function extrapolateOnsetMs(entries, restIndex, peakRate) {
  'worklet';

  const lowMs = findCrossingMs(entries, restIndex, LOW_RATE_FRACTION * peakRate);
  const highMs = findCrossingMs(entries, restIndex, HIGH_RATE_FRACTION * peakRate);
  const leadMs = ((highMs - lowMs) * LOW_RATE_FRACTION) / (HIGH_RATE_FRACTION - LOW_RATE_FRACTION);
  return lowMs - Math.min(leadMs, MAX_EXTRAPOLATION_MS);
}

/** Returns whether the head kept going back at `timeMs`, over ground of its own brightness. */
function isContrastDip(entries, timeMs, minRate) {
  'worklet';

  const before = averageMotion(entries, timeMs - DIP_WINDOW_MS, timeMs);
  const after = averageMotion(entries, timeMs, timeMs + DIP_WINDOW_MS);
  return before.lumaPerMs >= minRate && before.distanceM < after.distanceM;
}

/** Returns the start of the backstroke of `path`, or null when it precedes the first entry. */
export function findBackstrokeStartMs(entries, path) {
  'worklet';

  let peakRate = 0;
  for (let index = path.takeawayIndex; index >= 0; index -= 1) {
    const { lumaPerMs, timeMs } = entries[index];
    peakRate = Math.max(peakRate, lumaPerMs);
    const lowRate = LOW_RATE_FRACTION * peakRate;
    if (lumaPerMs < lowRate && !isContrastDip(entries, timeMs, lowRate)) {
      return extrapolateOnsetMs(entries, index, peakRate);
    }
  }
  return null;
}

/** Returns the index of the last entry with the least motion in the turn of `path`. */
function findTopIndex(entries, path) {
  'worklet';

  // Neighbours count too, so that a single entry with little contrast is not taken for the top.
  let topIndex = path.turnStartIndex;
  let minRateSum = Infinity;
  for (let index = path.turnStartIndex; index <= path.turnEndIndex; index += 1) {
    const rateSum =
      entries[index - 1].lumaPerMs + 2 * entries[index].lumaPerMs + entries[index + 1].lumaPerMs;
    if (rateSum <= minRateSum) {
      minRateSum = rateSum;
      topIndex = index;
    }
  }
  return entries[topIndex + 1].lumaPerMs < entries[topIndex].lumaPerMs ? topIndex + 1 : topIndex;
}

/** Returns the start of the forward stroke of `path`. A pause at the top precedes it. */
export function findForwardStartMs(entries, path) {
  'worklet';

  const restIndex = Math.min(findTopIndex(entries, path), path.turnEndIndex);
  const rates = entries.slice(restIndex, path.turnEndIndex + 1).map(entry => entry.lumaPerMs);
  const onsetMs = extrapolateOnsetMs(entries, restIndex, Math.max(...rates));
  return Math.max(onsetMs, entries[restIndex].timeMs - MAX_TOP_LEAD_MS);
}
