import fc from 'fast-check';
import computePuttDiagramLayout from '../../../src/domain/capture/puttDiagramLayout';
import { buildPutt } from '../../../test/builders';

const SIZE = { width: 160, height: 280 };
const createNumberArbitrary = (min, max) => fc.double({ min, max, noNaN: true });

describe('computePuttDiagramLayout', () => {
  it('draws a long miss to the left beyond and left of the hole', () => {
    const putt = buildPutt({ startAngleDeg: -2, distanceM: 3.4 });

    const { end, hole } = computePuttDiagramLayout(putt, SIZE, 'metric');

    expect(end.x).toBeLessThan(hole.x - hole.radius);
    expect(end.y).toBeLessThan(hole.y);
  });

  it.each([
    ['metric', [1, 2, 3]],
    ['imperial', [5, 10]],
  ])('labels round %s distances', (units, expectedValues) => {
    const { ticks } = computePuttDiagramLayout(buildPutt({ distanceM: 3.4 }), SIZE, units);

    expect(ticks.map(tick => tick.value)).toEqual(expectedValues);
  });

  it('keeps the ball and the hole inside the diagram', () => {
    const fields = fc.record({
      speedMps: createNumberArbitrary(0.1, 8),
      startAngleDeg: createNumberArbitrary(-80, 80),
      targetDistanceM: createNumberArbitrary(0.5, 20),
    });
    const isInside = ({ x, y }) => x > 0 && x < SIZE.width && y > 0 && y < SIZE.height;

    fc.assert(
      fc.property(fields, puttFields => {
        const { end, hole } = computePuttDiagramLayout(buildPutt(puttFields), SIZE, 'metric');
        expect([end, hole].every(isInside)).toBe(true);
      }),
      { seed: 1 },
    );
  });
});
