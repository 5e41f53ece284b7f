import { listLatestStrokes } from '../../../src/domain/green/roundRules';
import {
  computeStrokesGained,
  summarizeRound,
  summarizeStrokes,
} from '../../../src/domain/green/roundStatistics';
import { buildHole } from '../../../test/builders';
import { buildGame, playPutts } from '../../../test/greenBuilders';

const TEN_FEET_M = 3.048;

function buildPlayedHole(puttCount, fields = {}) {
  return buildHole({
    distanceM: TEN_FEET_M,
    puttIds: Array(puttCount).fill('putt'),
    holed: true,
    ...fields,
  });
}

describe('summarizeRound', () => {
  it('totals a finished round', () => {
    const scores = [2, 1, 2, 2, 3, 1, 2, 2, 2, 1, 2, 3, 1, 2, 2, 1, 2, 2];

    expect(summarizeRound({ holes: scores.map(score => buildPlayedHole(score)) })).toEqual({
      puttCount: 33,
      frontNinePuttCount: 17,
      backNinePuttCount: 16,
      completeHoleCount: 18,
      holedPct: expect.closeTo(54.55, 2),
      meanPuttCount: expect.closeTo(1.83, 2),
      onePuttCount: 5,
      threePuttCount: 2,
    });
  });

  it('counts a conceded tap-in as one holed putt', () => {
    expect(summarizeRound({ holes: [buildPlayedHole(1, { isConceded: true })] })).toMatchObject({
      puttCount: 2,
      holedPct: 50,
      onePuttCount: 0,
    });
  });

  it('counts no one-putt on a hole that was left unfinished', () => {
    expect(summarizeRound({ holes: [buildPlayedHole(1, { holed: false })] })).toMatchObject({
      puttCount: 1,
      completeHoleCount: 0,
      onePuttCount: 0,
    });
  });
});

describe('computeStrokesGained', () => {
  it("subtracts the putts from the baseline's", () => {
    const holes = [buildPlayedHole(1), buildPlayedHole(2)];

    expect(computeStrokesGained({ holes }, 'tour')).toBeCloseTo(0.22, 6);
  });

  it('charges six putts for a hole that ended at the limit', () => {
    const holes = [buildPlayedHole(5, { holed: false })];

    expect(computeStrokesGained({ holes }, 'scratch')).toBeCloseTo(-4.32, 6);
  });

  it('leaves out unfinished holes', () => {
    expect(computeStrokesGained({ holes: [buildPlayedHole(2, { holed: false })] }, 'tour')).toBe(0);
  });
});

describe('summarizeStrokes', () => {
  it('counts holed putts, and averages only the misses', () => {
    const strokes = [{ speedMps: 2 }, { speedMps: 2 }, { speedMps: 1.7 }, { speedMps: 2.5 }];
    const { round, putts } = playPutts(buildGame({ mode: 'practice' }), strokes);

    expect(summarizeStrokes(listLatestStrokes(round, putts))).toEqual({
      puttCount: 4,
      holedCount: 2,
      holedPct: 50,
      meanMissM: expect.closeTo(1.376, 3),
      missCounts: { short: 1, long: 1, left: 0, right: 0 },
    });
  });

  it('has no mean miss without strokes', () => {
    expect(summarizeStrokes([])).toMatchObject({ holedPct: 0, meanMissM: null });
  });
});
