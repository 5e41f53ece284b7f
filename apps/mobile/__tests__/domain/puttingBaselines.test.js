import { getExpectedPutts } from '../../src/domain/puttingBaselines';

describe('getExpectedPutts', () => {
  it.each([
    ['tour', 1.61],
    ['scratch', 1.68],
    ['ninetyShooter', 1.82],
  ])('returns the published figure for %s at 10 ft', (baseline, expected) => {
    expect(getExpectedPutts(3.048, baseline)).toBeCloseTo(expected, 6);
  });

  it('interpolates between two rows', () => {
    expect(getExpectedPutts(7.62, 'tour')).toBeCloseTo(1.925, 6);
  });

  it('is constant beyond both ends of the table', () => {
    expect(getExpectedPutts(0.1, 'scratch')).toBe(1);
    expect(getExpectedPutts(30, 'scratch')).toBe(2.3);
  });
});
