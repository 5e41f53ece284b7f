import fc from 'fast-check';
import { computeSignedAxis, computeUnsignedAxis } from '../../src/domain/trendAxis';

describe('computeUnsignedAxis', () => {
  it('rounds the largest value up to a tick', () => {
    expect(computeUnsignedAxis([0.07, 0.16], 0.01).ticks).toEqual([0, 0.1, 0.2]);
  });

  it.each([[[]], [[0]]])('has a range for the values %j', values => {
    expect(computeUnsignedAxis(values, 0.01).ticks).toEqual([0, 0.01, 0.02]);
  });
});

describe('computeSignedAxis', () => {
  it('shows both sides when every value is on one', () => {
    expect(computeSignedAxis([9.5, 5.8], 1).ticks).toEqual([-5, 0, 10]);
  });

  it('contains every value within six steps', () => {
    const valueArbitrary = fc.integer({ min: -50_000, max: 50_000 }).map(value => value / 100);
    fc.assert(
      fc.property(fc.array(valueArbitrary, { minLength: 1 }), values => {
        const { min, max, step } = computeSignedAxis(values, 1);
        expect(min).toBeLessThanOrEqual(Math.min(...values));
        expect(max).toBeGreaterThanOrEqual(Math.max(...values));
        expect((max - min) / step).toBeLessThanOrEqual(6);
      }),
      { seed: 1 },
    );
  });
});
