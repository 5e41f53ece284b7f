import { findStrokePath } from '../../../src/analysis/stroke/strokePath';
import { buildStroke, buildTraceEntries } from '../../../test/strokeBuilders';

function findPath(getDistanceM, impactMs) {
  return findStrokePath(buildTraceEntries(getDistanceM, impactMs), impactMs);
}

describe('findStrokePath', () => {
  it('finds the top of the backstroke', () => {
    const { getDistanceM, impactMs } = buildStroke({ lengthM: 0.2 });

    expect(findPath(getDistanceM, impactMs).topDistanceM).toBeCloseTo(0.24, 2);
  });

  it('ignores a longer rehearsal before the stroke', () => {
    const rehearsal = buildStroke({ startMs: 0, lengthM: 0.4 });
    const stroke = buildStroke({ startMs: 1500, lengthM: 0.1 });
    const getDistanceM = timeMs =>
      (timeMs < rehearsal.impactMs ? rehearsal : stroke).getDistanceM(timeMs);

    expect(findPath(getDistanceM, stroke.impactMs).topDistanceM).toBeCloseTo(0.14, 2);
  });

  it('measures a pause at the top', () => {
    const { getDistanceM, impactMs } = buildStroke({ pauseMs: 400 });

    expect(findPath(getDistanceM, impactMs).pauseMs).toBeGreaterThan(400);
  });

  it.each([
    ['a still putter', () => 0.04],
    ['a push without a backstroke', timeMs => 0.5 - timeMs / 2000],
  ])('finds no path for %s', (_, getDistanceM) => {
    expect(findPath(getDistanceM, 1000)).toBeNull();
  });
});
