import { getDistance, HOLE_POSITION } from '../../../src/domain/green/plane';
import { simulateRollOut } from '../../../src/domain/green/rollOut';
import { rollFromLie } from '../../../src/domain/green/strokes';
import { assertProperty, generateNumber, lieArbitrary } from '../../../test/greenArbitraries';
import { buildLie } from '../../../test/greenBuilders';

const STIMP_9_DECELERATION_MPS2 = 1.83 ** 2 / (2 * 9 * 0.3048);
const AWAY_FROM_HOLE_DEG = 180;

function rollStraight(distanceM, speedMps, x = 0) {
  const { surface } = buildLie();
  return simulateRollOut({ start: { x, y: -distanceM }, headingRad: 0, speedMps, surface });
}

function computeLaunchSpeed(distanceM, rimSpeedMps) {
  return Math.sqrt(rimSpeedMps ** 2 + 2 * STIMP_9_DECELERATION_MPS2 * (distanceM - 0.054));
}

describe('on a flat green', () => {
  it.each([
    [3, 2],
    [2, 1.7],
  ])('holes a putt of %d m at %d m/s', (distanceM, speedMps) => {
    expect(rollStraight(distanceM, speedMps)).toMatchObject({ isHoled: true, missDistanceM: 0 });
  });

  it('leaves a putt of 3 m at 1.7 m/s 63 cm short', () => {
    const rollOut = rollStraight(3, 1.7);

    expect(rollOut.isHoled).toBe(false);
    expect(rollOut.end.y).toBeCloseTo(-0.633, 3);
    expect(rollOut.missDistanceM).toBeCloseTo(0.633, 3);
  });

  it('rolls v²/(2a) within 1 mm', () => {
    assertProperty(generateNumber(0, 8), generateNumber(7, 11), (speedMps, stimpFt) => {
      const lie = buildLie({ stimpFt });
      const expectedM = (speedMps / 1.83) ** 2 * stimpFt * 0.3048;

      const { end } = rollFromLie(lie, AWAY_FROM_HOLE_DEG, speedMps);

      expect(getDistance(lie.position, end)).toBeCloseTo(expectedM, 3);
    });
  });

  it.each([
    ['soft', 2.494],
    ['medium', 2.743],
    ['firm', 3.048],
  ])('rolls a stimpmeter ball on a %s green of stimp 9 for %d m', (firmness, expectedM) => {
    const lie = buildLie({ firmness });

    const { end } = rollFromLie(lie, AWAY_FROM_HOLE_DEG, 1.83);

    expect(getDistance(lie.position, end)).toBeCloseTo(expectedM, 3);
  });

  it('holes a ball that reaches the rim below 1.3 m/s, from any distance', () => {
    assertProperty(
      generateNumber(0.3, 20),
      generateNumber(0.01, 1.299),
      (distanceM, rimSpeedMps) => {
        const rollOut = rollStraight(distanceM, computeLaunchSpeed(distanceM, rimSpeedMps));

        expect(rollOut.isHoled).toBe(true);
        expect(getDistance(rollOut.end, HOLE_POSITION)).toBeCloseTo(0.054, 6);
      },
    );
  });

  it('lets a ball that reaches the rim above 1.3 m/s roll on', () => {
    assertProperty(generateNumber(0.3, 20), generateNumber(1.301, 4), (distanceM, rimSpeedMps) => {
      const rollOut = rollStraight(distanceM, computeLaunchSpeed(distanceM, rimSpeedMps));

      expect(rollOut.isHoled).toBe(false);
      expect(rollOut.end.y).toBeGreaterThan(1.3);
    });
  });

  it('holes a ball whose chord through the hole is shorter than one time step', () => {
    assertProperty(generateNumber(0.3, 20), distanceM => {
      expect(rollStraight(distanceM, computeLaunchSpeed(distanceM, 1.25), 0.0539).isHoled).toBe(
        true,
      );
    });
  });

  it('misses with a ball that passes just outside the rim', () => {
    expect(rollStraight(3, 2, 0.0541).isHoled).toBe(false);
  });
});

describe('on a slope', () => {
  it('stops within 1 mm of the exact solution', () => {
    assertProperty(lieArbitrary, generateNumber(0.2, 4), ({ surface }, speedMps) => {
      // For a launch across the slope, with resistance a and slope acceleration s.
      const { resistanceMps2: a, slopeMps2: s } = surface;
      const expected = {
        x: (s * speedMps ** 2) / (4 * (a ** 2 - s ** 2)),
        y: 1 + (2 * a * speedMps ** 2) / (4 * a ** 2 - s ** 2),
      };

      const { end } = simulateRollOut({ start: { x: 0, y: 1 }, headingRad: 0, speedMps, surface });

      expect(getDistance(end, expected)).toBeLessThan(0.001);
    });
  });

  it('accelerates the ball by 5/7 of gravity along the slope, towards its side', () => {
    expect(buildLie({ slopePct: 4, slopeSide: 'right' }).surface.slopeMps2).toBeCloseTo(0.2803, 4);
    expect(buildLie({ slopePct: 1, slopeSide: 'left' }).surface.slopeMps2).toBeCloseTo(-0.0701, 4);
  });

  it('mirrors the path when the slope, the start and the heading are mirrored', () => {
    assertProperty(
      lieArbitrary,
      generateNumber(0, 6),
      ({ position, headingRad, surface }, speedMps) => {
        const rollOut = simulateRollOut({ start: position, headingRad, speedMps, surface });

        const mirrored = simulateRollOut({
          start: { x: -position.x, y: position.y },
          headingRad: -headingRad,
          speedMps,
          surface: { ...surface, slopeMps2: -surface.slopeMps2 },
        });

        expect(mirrored.isHoled).toBe(rollOut.isHoled);
        expect(mirrored.end.x).toBeCloseTo(-rollOut.end.x, 9);
        expect(mirrored.end.y).toBeCloseTo(rollOut.end.y, 9);
      },
    );
  });

  it('always stops the ball, at the latest when a straight downhill roll would stop', () => {
    assertProperty(
      lieArbitrary,
      generateNumber(-180, 180),
      generateNumber(0, 10),
      (lie, offsetDeg, speedMps) => {
        const { resistanceMps2, slopeMps2 } = lie.surface;

        const { durationS } = rollFromLie(lie, offsetDeg, speedMps);

        expect(durationS).toBeLessThanOrEqual(speedMps / (resistanceMps2 - Math.abs(slopeMps2)));
      },
    );
  });
});
