import { findIdealPutt } from '../../../src/domain/green/idealPutt';
import { rollFromLie } from '../../../src/domain/green/strokes';
import { assertProperty, lieArbitrary } from '../../../test/greenArbitraries';
import { buildLie } from '../../../test/greenBuilders';

const findFromLie = lie => findIdealPutt(lie.position, lie.surface);

describe('findIdealPutt', () => {
  it('aims straight on a flat green, at the speed that rolls 40 cm past the hole', () => {
    const { aimOffsetDeg, speedMps } = findFromLie(buildLie());

    expect(aimOffsetDeg).toBeCloseTo(0, 3);
    expect(speedMps).toBeCloseTo(2.037, 3);
  });

  it('aims left when the green falls to the right', () => {
    const lie = buildLie({ slopePct: 2.5, slopeSide: 'right' });

    expect(findFromLie(lie).aimOffsetDeg).toBeLessThan(-5);
  });

  it.each([
    ['uphill', 3, 2.415],
    ['downhill', -3, 1.571],
  ])('aims straight %s', (description, x, expectedMps) => {
    const lie = buildLie({ position: { x, y: 0 }, slopePct: 4, slopeSide: 'right' });

    const { aimOffsetDeg, speedMps } = findFromLie(lie);

    expect(aimOffsetDeg).toBeCloseTo(0, 2);
    expect(speedMps).toBeCloseTo(expectedMps, 3);
  });

  it('holes the ball from any lie', () => {
    assertProperty(lieArbitrary, lie => {
      const { aimOffsetDeg, speedMps } = findFromLie(lie);

      expect(rollFromLie(lie, aimOffsetDeg, speedMps).isHoled).toBe(true);
    });
  });
});
