import fc from 'fast-check';
import { createRound } from '../../../src/domain/green/createRound';
import { MAX_SEED } from '../../../src/domain/green/seededRandom';
import { computeMean } from '../../../src/domain/statistics';
import { assertProperty } from '../../../test/greenArbitraries';

const seedArbitrary = fc.integer({ min: 0, max: MAX_SEED });

function createSeededRound({ mode = 'play18', seed = 1, ...settings }) {
  return createRound({
    id: 'round',
    sessionId: 'session',
    mode,
    seed,
    settings: { speedLevel: 3, slope: 'flat', firmness: 'medium', ...settings },
    practiceDistanceM: 4.5,
  });
}

describe('createRound', () => {
  it('gives the same round for the same seed', () => {
    assertProperty(seedArbitrary, seed => {
      expect(createSeededRound({ seed })).toEqual(createSeededRound({ seed }));
    });
  });

  it('draws 18 holes of 1 to 15 m and 0 to 4%', () => {
    assertProperty(seedArbitrary, seed => {
      const validHoles = createSeededRound({ seed }).holes.filter(
        ({ distanceM, slopePct }) =>
          distanceM >= 1 && distanceM <= 15 && slopePct >= 0 && slopePct <= 4,
      );

      expect(validHoles).toHaveLength(18);
    });
  });

  it('spreads the first hole evenly over consecutive seeds, whatever the slope setting', () => {
    const holes = Array.from({ length: 1000 }, (_, seed) => createSeededRound({ seed }).holes[0]);

    expect(computeMean(holes.map(hole => hole.distanceM))).toBeCloseTo(8, 0);
    expect(computeMean(holes.map(hole => hole.slopePct))).toBeCloseTo(2, 1);
    expect(computeMean(holes.map(hole => Number(hole.slopeSide === 'left')))).toBeCloseTo(0.5, 1);
  });

  it.each([
    ['flat', 0],
    ['gentle', 1],
    ['moderate', 2.5],
    ['severe', 4],
  ])('gives a %s practice round one hole of %d percent', (slope, slopePct) => {
    expect(createSeededRound({ mode: 'practice', slope }).holes).toMatchObject([
      { number: 1, distanceM: 4.5, slopePct },
    ]);
  });

  it.each([
    [1, 7],
    [5, 11],
  ])('maps speed level %d to stimp %d', (speedLevel, expectedFt) => {
    expect(createSeededRound({ speedLevel }).settings.stimpFt).toBe(expectedFt);
  });
});
