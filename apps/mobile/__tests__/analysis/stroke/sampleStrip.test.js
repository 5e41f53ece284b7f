import fc from 'fast-check';
import { POSES } from '../../../dev/scene/pinholeCamera';
import { mapPixelToGround } from '../../../src/analysis/geometry/groundFrame';
import { createSampleStrip, readSampleStrip } from '../../../src/analysis/stroke/sampleStrip';
import { buildGroundFrame } from '../../../test/strokeBuilders';

const ROW_STRIDE = 1344;

describe('createSampleStrip', () => {
  it('puts a sample at its stated distance behind the ball', () => {
    const groundFrame = buildGroundFrame({ pose: POSES.overhead });
    const strip = createSampleStrip(groundFrame, ROW_STRIDE);
    const offset = strip.offsets[strip.distancesM.findIndex(distanceM => distanceM >= 0.1)];

    const [alongM, lateralM] = mapPixelToGround(
      groundFrame,
      offset % ROW_STRIDE,
      Math.floor(offset / ROW_STRIDE),
      0.02,
    );

    expect(alongM).toBeCloseTo(-0.1, 2);
    expect(Math.abs(lateralM)).toBeLessThan(0.05);
  });

  it('keeps every sample inside the picture for any camera direction', () => {
    const angleDeg = fc.integer({ min: -180, max: 180 });
    fc.assert(
      fc.property(angleDeg, angleDeg, angleDeg, (yawDeg, pitchDeg, rollDeg) => {
        const pose = { position: [0.1, -0.4, 0.2], yawDeg, pitchDeg, rollDeg };
        const { offsets, sampleCount } = createSampleStrip(buildGroundFrame({ pose }), ROW_STRIDE);
        const isOutside = offset =>
          offset < 0 || offset % ROW_STRIDE >= 1280 || offset >= 720 * ROW_STRIDE;

        expect(offsets.slice(0, sampleCount).filter(isOutside)).toHaveLength(0);
      }),
      { seed: 1, numRuns: 50 },
    );
  });

  it('reports the distance at which the border starts to cut the strip', () => {
    const strip = createSampleStrip(buildGroundFrame({ pose: POSES.ground }), ROW_STRIDE);

    expect(strip.unclippedDistanceM).toBeCloseTo(0.19, 1);
  });
});

describe('readSampleStrip', () => {
  it('reads past the header of the luma plane', () => {
    const lumas = new Uint8Array(2);
    const frame = { pixels: Uint8Array.of(0, 0, 10, 11, 12), lumaOffset: 2 };

    readSampleStrip({ sampleCount: 2, offsets: [0, 2] }, frame, lumas);

    expect([...lumas]).toEqual([10, 12]);
  });
});
