/**
 * Where the putter head was while it clearly moved.
 *
 * @typedef {{index: number, timeMs: number, distanceM: number}} HeadPosition `index` is that of
 *   the trace entry.
 */

const PEAK_WINDOW_MS = 250;
// Below this fraction of the forward stroke's peak rate, noise can dominate an entry's position.
const MIN_RATE_FRACTION = 0.08;

/**
 * @param {import('./motionTrace').TraceEntry[]} entries
 * @param {number} endMs The end of the forward stroke and of `entries`.
 * @returns {HeadPosition[]} Oldest first, each averaged with its two neighbours by rate.
 */
export function listHeadPositions(entries, endMs) {
  'worklet';

  const forwardRates = entries
    .filter(entry => entry.timeMs > endMs - PEAK_WINDOW_MS && entry.isMoving)
    .map(entry => entry.lumaPerMs);
  if (forwardRates.length === 0) {
    return [];
  }
  const minRate = MIN_RATE_FRACTION * Math.max(...forwardRates);
  const positions = [];
  entries.forEach((entry, index) => {
    if (entry.isMoving && entry.lumaPerMs >= minRate) {
      const before = entries[index - 1] ?? entry;
      const after = entries[index + 1] ?? entry;
      const moment =
        before.lumaPerMs * before.distanceM +
        entry.lumaPerMs * entry.distanceM +
        after.lumaPerMs * after.distanceM;
      const weight = before.lumaPerMs + entry.lumaPerMs + after.lumaPerMs;
      positions.push({ index, timeMs: entry.timeMs, distanceM: moment / weight });
    }
  });
  return positions;
}
