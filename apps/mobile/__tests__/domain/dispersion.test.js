import fc from 'fast-check';
import {
  computeDispersionLayout,
  computeEllipse,
  computeTickStep,
} from '../../src/domain/dispersion';

const AREA = { left: 60, right: 300, top: 10, bottom: 170 };
const MAX_HOLE_RADIUS = 30;

const buildMiss = (offlineCm, distanceM, targetDistanceM = 3) => ({
  status: 'analysed',
  offlineCm,
  distanceM,
  targetDistanceM,
});
const computeLayout = putts => computeDispersionLayout(putts, AREA, MAX_HOLE_RADIUS);
const toPoints = pairs => pairs.map(([x, y]) => ({ x, y }));

const GROUP = [buildMiss(7, 3.3), buildMiss(-6, 2.9), buildMiss(2, 3.4), buildMiss(11, 3.1)];

describe('computeEllipse', () => {
  it('has radii of two standard deviations along the principal axes', () => {
    // The variance is 12 along the diagonal and 4/3 across it.
    const points = toPoints([
      [13, 23],
      [7, 17],
      [11, 19],
      [9, 21],
    ]);

    expect(computeEllipse(points)).toEqual({
      x: 10,
      y: 20,
      majorRadius: expect.closeTo(6.9282, 4),
      minorRadius: expect.closeTo(2.3094, 4),
      rotationDeg: expect.closeTo(45, 9),
    });
  });

  it('needs three points', () => {
    expect(computeLayout(GROUP.slice(0, 2)).ellipse).toBeNull();
  });
});

describe('computeDispersionLayout', () => {
  it('draws a long miss to the right above and to the right of the hole', () => {
    const { hole, dots } = computeLayout([buildMiss(8, 3.4)]);

    expect(dots[0].x).toBeGreaterThan(hole.x);
    expect(dots[0].y).toBeLessThan(hole.y);
  });

  it("draws a miss of 5.4 cm on the hole's edge", () => {
    const { hole, dots } = computeLayout([buildMiss(-5.4, 3), buildMiss(60, 3)]);

    expect(dots[0].x).toBeCloseTo(hole.x - hole.radius, 9);
  });

  it('positions each putt relative to its own target distance', () => {
    const { dots } = computeLayout([buildMiss(8, 2.5, 2), buildMiss(8, 9.5, 9)]);

    expect(dots[0]).toEqual(dots[1]);
  });

  it('draws no dot for a failed putt', () => {
    expect(computeLayout([{ status: 'failed' }]).dots).toEqual([]);
  });

  it('keeps the scales and the ellipse of the group when an outlier is added', () => {
    const layout = computeLayout([...GROUP, buildMiss(250, 3.2)]);

    expect({ ...layout, dots: layout.dots.slice(0, -1) }).toEqual(computeLayout(GROUP));
  });

  it('clamps an outlier to the edge of the area', () => {
    const { dots } = computeLayout([...GROUP, buildMiss(3, 12)]);

    expect(dots.at(-1)).toMatchObject({ y: AREA.top, isClamped: true });
  });

  it('keeps the hole and every dot inside the area', () => {
    const puttArbitrary = fc
      .tuple(
        fc.double({ min: -500, max: 500, noNaN: true }),
        fc.double({ min: 0, max: 60, noNaN: true }),
        fc.double({ min: 0.5, max: 20, noNaN: true }),
      )
      .map(values => buildMiss(...values));
    const isInsideArea = ({ x, y, radius = 0 }) =>
      Math.min(x - AREA.left, AREA.right - x, y - AREA.top, AREA.bottom - y) >= radius - 1e-6;

    fc.assert(
      fc.property(fc.array(puttArbitrary), putts => {
        const { hole, dots } = computeLayout(putts);
        expect([hole, ...dots].filter(mark => !isInsideArea(mark))).toEqual([]);
      }),
      { seed: 5 },
    );
  });
});

describe('computeTickStep', () => {
  it.each([
    [0.21, 0.5],
    [1, 1],
    [1.01, 2],
    [6, 10],
    [130, 200],
  ])('rounds %f up to %f', (minimumStep, expected) => {
    expect(computeTickStep(minimumStep)).toBeCloseTo(expected, 9);
  });
});
