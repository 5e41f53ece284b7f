import { measureStripChange } from '../../../src/analysis/stroke/stripChange';

const SAMPLE_COUNT = 500;
const STRIP = {
  sampleCount: SAMPLE_COUNT,
  distancesM: Float32Array.from({ length: SAMPLE_COUNT }, (_, index) => index / 1000),
};

/** Returns textured ground with a dark head, 30 mm deep, whose face is at `faceMm`. */
function buildReading(faceMm) {
  return Uint8ClampedArray.from({ length: SAMPLE_COUNT }, (_, index) =>
    index >= faceMm && index < faceMm + 30 ? 30 : 90 + ((index * 7) % 20),
  );
}

describe('measureStripChange', () => {
  it('locates a head that moved', () => {
    const change = measureStripChange(STRIP, buildReading(200), buildReading(210), 1);

    expect(change.changedCount).toBe(20);
    expect(change.distanceM).toBeCloseTo(0.22, 2);
    expect(change.spreadM).toBeCloseTo(0.015, 2);
  });

  it('doubles the total when the head moves twice as far', () => {
    const slow = measureStripChange(STRIP, buildReading(200), buildReading(210), 1);
    const fast = measureStripChange(STRIP, buildReading(200), buildReading(220), 1);

    expect(fast.totalLuma / slow.totalLuma).toBeCloseTo(2, 1);
  });

  it.each([
    ['doubled brightness', luma => 2 * luma],
    ['halved brightness', luma => luma / 2],
    ['flicker bands', (luma, index) => luma * (1 + 0.15 * Math.sin(index / 100))],
  ])('ignores %s', (_, relight) => {
    const reading = buildReading(200);

    expect(measureStripChange(STRIP, reading, reading.map(relight), 1).changedCount).toBe(0);
  });

  it('ignores a highlight that stays clipped while the light changes', () => {
    const bright = buildReading(200).fill(255, 0, 40);
    const dim = bright.map(luma => 0.8 * luma).fill(255, 0, 40);

    expect(measureStripChange(STRIP, bright, dim, 1).changedCount).toBe(0);
    expect(measureStripChange(STRIP, dim, bright, 1).changedCount).toBe(0);
  });

  it('finds no change on a strip without samples', () => {
    const strip = { ...STRIP, sampleCount: 0 };

    expect(measureStripChange(strip, buildReading(0), buildReading(50), 1)).toMatchObject({
      totalLuma: 0,
      noiseLuma: 0,
    });
  });
});
