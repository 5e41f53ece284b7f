import { evaluateGate } from '../../../src/domain/drills/gate';
import { buildPutt } from '../../../test/builders';

const evaluateAngles = anglesDeg =>
  evaluateGate(anglesDeg.map(startAngleDeg => buildPutt({ startAngleDeg })));

describe('evaluateGate', () => {
  it.each([
    [3.1, 0],
    [3, 2],
    [2.5, 4],
    [2, 6],
    [1.5, 8],
    [1, 10],
  ])('scores ten putts at %p° as %p', (angleDeg, expectedScore) => {
    expect(evaluateAngles(Array(10).fill(angleDeg))).toMatchObject({
      score: expectedScore,
      remainingCount: 0,
    });
  });

  it.each([
    [-3.06, 'left'],
    [-3.04, 'hit'],
    [3.04, 'hit'],
    [3.06, 'right'],
  ])('judges %p° by its displayed value as %s', (angleDeg, expectedOutcome) => {
    expect(evaluateAngles([angleDeg]).attempts[0].outcome).toBe(expectedOutcome);
  });
});
