import fc from 'fast-check';
import { findConsensusCircle } from '../../../src/analysis/outline/circleConsensus';
import { fitCircle } from '../../../src/analysis/outline/circleFit';
import { getErrorPx } from '../../../test/imageBuilders';

const START = { x: 0, y: 0, radiusPx: 20 };

/** The first `falseCount` of 40 edges lie 5 pixels inside `circle`. */
function buildEdgeSet(circle, falseCount) {
  const edges = Array.from({ length: 40 }, (_, index) => {
    const distancePx = circle.radiusPx - (index < falseCount ? 5 : 0);
    const angleRad = (index * Math.PI) / 20;
    return {
      x: circle.x + distancePx * Math.cos(angleRad),
      y: circle.y + distancePx * Math.sin(angleRad),
      weight: 1,
      tolerancePx: 1,
      contrastLuma: 50,
      isStrongest: true,
    };
  });
  return { edges, rayCount: 40 };
}

describe('circle fitting', () => {
  it('converges on any nearby circle despite a quarter of false edges', () => {
    const offset = fc.double({ min: -0.7, max: 0.7, noNaN: true });
    const circles = fc.record({ x: offset, y: offset, radiusPx: offset.map(value => 20 + value) });
    fc.assert(
      fc.property(circles, circle => {
        expect(
          getErrorPx(fitCircle(buildEdgeSet(circle, 10), START, true, 3), circle),
        ).toBeLessThan(0.01);
      }),
      { seed: 1 },
    );
  });

  it('reports the share of rays on the circle as its support', () => {
    expect(fitCircle(buildEdgeSet(START, 10), START, true, 3).support).toBe(0.75);
  });

  it('keeps a fixed radius', () => {
    expect(fitCircle(buildEdgeSet({ ...START, radiusPx: 20.4 }, 0), START, false, 3).radiusPx).toBe(
      20,
    );
  });

  it('returns the start with no support when there are no edges', () => {
    expect(fitCircle({ edges: [], rayCount: 40 }, START, true, 3)).toMatchObject({
      ...START,
      support: 0,
    });
  });

  it('leaves a false circle by consensus', () => {
    const circle = { ...START, radiusPx: 25 };
    expect(getErrorPx(findConsensusCircle(buildEdgeSet(circle, 14), START), circle)).toBeLessThan(
      0.01,
    );
  });
});
