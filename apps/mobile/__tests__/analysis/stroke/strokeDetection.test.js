import { findCompletedStrokeMs, isStill } from '../../../src/analysis/stroke/strokeDetection';
import { ADDRESS_DISTANCE_M, buildStroke, buildTraceEntries } from '../../../test/strokeBuilders';

const stroke = buildStroke();
const getClippedDistanceM = timeMs => Math.min(0.15, stroke.getDistanceM(timeMs));

/** Returns the first stroke that is found while the trace grows, or undefined. */
function findFirstStrokeMs(getDistanceM, options) {
  const entries = buildTraceEntries(getDistanceM, 3000, options);
  return entries
    .map((_, index) => findCompletedStrokeMs(entries.slice(0, index)))
    .find(impactMs => impactMs !== null);
}

describe('findCompletedStrokeMs', () => {
  it.each([
    ['in view', stroke.getDistanceM],
    ['out of view', getClippedDistanceM],
  ])('finds the impact of a stroke whose top is %s', (_, getDistanceM) => {
    expect(Math.abs(findFirstStrokeMs(getDistanceM) - stroke.impactMs)).toBeLessThan(25);
  });

  it.each([
    ['passes once along the line', timeMs => 0.6 - timeMs / 2000],
    ['comes from the target side and returns', timeMs => 2 * stroke.getDistanceM(timeMs) - 0.2],
    [
      'returns to address and stops',
      timeMs => Math.max(ADDRESS_DISTANCE_M, stroke.getDistanceM(timeMs)),
    ],
    ['returns after a long rest', buildStroke({ startMs: 200, pauseMs: 1500 }).getDistanceM],
    ['is a waggle', buildStroke({ lengthM: 0.03 }).getDistanceM],
  ])('ignores motion that %s', (_, getDistanceM) => {
    expect(findFirstStrokeMs(getDistanceM)).toBeUndefined();
  });

  it('ignores a swaying shadow that covers the whole strip', () => {
    expect(findFirstStrokeMs(stroke.getDistanceM, { spreadM: 0.2 })).toBeUndefined();
  });
});

describe('isStill', () => {
  it.each([
    [true, 'before any frame', 0],
    [true, 'at address', stroke.startMs],
    [false, 'early in the takeaway', stroke.startMs + 100],
    [false, 'while the head is out of view', stroke.topMs],
    [true, 'after the finish', stroke.impactMs + 1200],
  ])('is %s %s', (expected, _, nowMs) => {
    expect(isStill(buildTraceEntries(getClippedDistanceM, nowMs))).toBe(expected);
  });
});
