import { isStrike } from '../../../src/analysis/stroke/strikeCheck';
import { ADDRESS_DISTANCE_M, buildStroke, buildTraceEntries } from '../../../test/strokeBuilders';

const stroke = buildStroke();

describe('isStrike', () => {
  it.each([
    [true, 'a full stroke', stroke.getDistanceM],
    [true, 'a nudge', buildStroke({ lengthM: 0.015 }).getDistanceM],
    [true, 'a stroke mostly out of view', timeMs => Math.min(0.15, stroke.getDistanceM(timeMs))],
    [false, 'a push without a backstroke', timeMs => 0.23 - timeMs / 10000],
    [false, 'a still putter', () => ADDRESS_DISTANCE_M],
    [false, 'a rake from the target side', timeMs => -0.2 + timeMs / 10000],
    [false, 'a putter that moves away', timeMs => timeMs / 10000],
  ])('is %s for %s', (expected, _, getDistanceM) => {
    const entries = buildTraceEntries(getDistanceM, stroke.impactMs);

    expect(isStrike(entries, stroke.impactMs)).toBe(expected);
  });
});
