/**
 * Times the two moments at which the putter starts from rest. Its first millimetre is invisible,
 * but its speed rises about linearly, so the rising rate of change is extrapolated back to zero.
 */

// The extrapolated line passes through these two fractions of the peak rate.
const LOW_RATE_FRACTION = 0.15;
const HIGH_RATE_FRACTION = 0.5;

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
  return lowMs - ((highMs - lowMs) * LOW_RATE_FRACTION) / (HIGH_RATE_FRACTION - LOW_RATE_FRACTION);
}

/** Returns the start of the backstroke of `path`, or null when it precedes the first entry. */
export function findBackstrokeStartMs(entries, path) {
  'worklet';

  let peakRate = 0;
  for (let index = path.takeawayIndex; index >= 0; index -= 1) {
    peakRate = Math.max(peakRate, entries[index].lumaPerMs);
    if (entries[index].lumaPerMs < LOW_RATE_FRACTION * peakRate) {
      return extrapolateOnsetMs(entries, index, peakRate);
    }
  }
  return null;
}

/** Returns the start of the forward stroke of `path`. A pause at the top precedes it. */
export function findForwardStartMs(entries, path) {
  'worklet';

  let restIndex = path.turnStartIndex;
  for (let index = restIndex; index <= path.turnEndIndex; index += 1) {
    if (entries[index].lumaPerMs <= entries[restIndex].lumaPerMs) {
      restIndex = index;
    }
  }
  const rates = entries.slice(restIndex, path.turnEndIndex + 1).map(entry => entry.lumaPerMs);
  return extrapolateOnsetMs(entries, restIndex, Math.max(...rates));
}
