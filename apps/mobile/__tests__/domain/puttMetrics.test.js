import fc from 'fast-check';
import { computeDistanceM, computeOfflineCm, getMissSide } from '../../src/domain/puttMetrics';

describe('computeDistanceM', () => {
  it('gives 2.37 m for 1.7 m/s at stimp 9', () => {
    expect(computeDistanceM(1.7, 9)).toBeCloseTo(2.367, 3);
  });

  it('equals the stimp at the release speed of a stimpmeter', () => {
    fc.assert(
      fc.property(fc.double({ min: 2, max: 20, noNaN: true }), stimpFt => {
        expect(computeDistanceM(1.83, stimpFt)).toBeCloseTo(stimpFt * 0.3048, 9);
      }),
      { seed: 1 },
    );
  });
});

describe('computeOfflineCm', () => {
  it('gives 5.24 cm for 1° at 3 m', () => {
    expect(computeOfflineCm(1, 3)).toBeCloseTo(5.237, 3);
  });

  it('is negative for a start angle to the left', () => {
    expect(computeOfflineCm(-2, 10)).toBeCloseTo(-34.92, 2);
  });
});

describe('getMissSide', () => {
  it.each([
    [-5.5, 'left'],
    [-5.4, 'onLine'],
    [5.4, 'onLine'],
    [5.5, 'right'],
  ])('classifies %d cm as %s', (offlineCm, expected) => {
    expect(getMissSide(offlineCm)).toBe(expected);
  });
});
