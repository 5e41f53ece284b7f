import { evaluateLadder } from '../../../src/domain/drills/ladder';
import { buildPutt } from '../../../test/builders';

const evaluateDistances = relativeDistances =>
  evaluateLadder(relativeDistances.map(distance => buildPutt({ speedMps: Math.sqrt(distance) })));

describe('evaluateLadder', () => {
  it('does not score the first putt', () => {
    expect(evaluateDistances([1])).toMatchObject({
      attempts: [{ outcome: 'baseline' }],
      score: 0,
      remainingCount: 8,
    });
  });

  it.each([
    [0.9, -10, 'stepTooSmall'],
    [1.04, 4, 'stepTooSmall'],
    [1.05, 5, 'hit'],
    [1.25, 25, 'hit'],
    [1.26, 26, 'stepTooLarge'],
  ])(
    'judges %p times the previous distance as a step of %p percent: %s',
    (ratio, stepPct, outcome) => {
      expect(evaluateDistances([1, ratio]).attempts[1]).toMatchObject({ stepPct, outcome });
    },
  );

  it('measures the step after a miss from the missed putt', () => {
    expect(evaluateDistances([1, 2, 2.2]).attempts[2]).toMatchObject({
      stepPct: 10,
      outcome: 'hit',
    });
  });

  it('does not depend on the stimp that the putts were stored with', () => {
    const putts = [
      buildPutt({ speedMps: 1, stimpFt: 12 }),
      buildPutt({ speedMps: 1.1, stimpFt: 6 }),
    ];

    expect(evaluateLadder(putts).score).toBe(1);
  });
});
