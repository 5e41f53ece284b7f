import { compareProbes } from '../../../src/analysis/image/probeChange';

const REFERENCE = [90, 100, 110, 95, 105, 100, 98];

describe('compareProbes', () => {
  it('reads a change of exposure as a gain and no change', () => {
    expect(
      compareProbes(
        REFERENCE,
        REFERENCE.map(luma => 1.5 * luma),
      ),
    ).toMatchObject({ gain: expect.closeTo(1.5, 1), changedCount: 0 });
  });

  it('counts the probes that an object covers', () => {
    expect(compareProbes(REFERENCE, [220, 220, ...REFERENCE.slice(2)]).changedCount).toBe(2);
  });
});
