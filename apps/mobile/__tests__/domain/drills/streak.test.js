import fc from 'fast-check';
import { evaluateStreak } from '../../../src/domain/drills/streak';
import { buildPutt } from '../../../test/builders';

const getOutcome = fields => evaluateStreak([buildPutt(fields)]).attempts[0].outcome;
const evaluateAngles = anglesDeg =>
  evaluateStreak(anglesDeg.map(startAngleDeg => buildPutt({ startAngleDeg })));

describe('evaluateStreak', () => {
  it.each([
    [-2.1, 'left'],
    [-2, 'hit'],
    [2, 'hit'],
    [2.1, 'right'],
  ])('judges a start angle of %p° as %s', (startAngleDeg, expectedOutcome) => {
    expect(getOutcome({ startAngleDeg })).toBe(expectedOutcome);
  });

  it.each([
    [1.4, 'short'],
    [1.5, 'hit'],
    [2.8, 'hit'],
    [2.9, 'long'],
  ])('judges a calibrated roll of %p m as %s', (distanceM, expectedOutcome) => {
    expect(getOutcome({ distanceM, stimpFt: 5.5, isCalibrated: true })).toBe(expectedOutcome);
  });

  it('reports the side of a putt that misses in both line and pace', () => {
    expect(getOutcome({ startAngleDeg: 4, distanceM: 1, isCalibrated: true })).toBe('right');
  });

  it('holes an uncalibrated putt on line at any speed and stimp', () => {
    const puttFields = fc.record({
      startAngleDeg: fc.double({ min: -2, max: 2, noNaN: true }),
      speedMps: fc.double({ min: 0.1, max: 8, noNaN: true }),
      stimpFt: fc.integer({ min: 2, max: 20 }),
    });

    fc.assert(
      fc.property(puttFields, fields => {
        expect(getOutcome({ ...fields, isCalibrated: false })).toBe('hit');
      }),
      { seed: 1 },
    );
  });

  it('keeps the longest run as the score after a miss', () => {
    expect(evaluateAngles([0, 0, 0, 5, 0])).toMatchObject({
      score: 3,
      runLength: 1,
      remainingCount: 2,
    });
  });

  it('finishes at the third miss', () => {
    expect(evaluateAngles([5, 0, 5, 5])).toMatchObject({ score: 1, remainingCount: 0 });
  });
});
