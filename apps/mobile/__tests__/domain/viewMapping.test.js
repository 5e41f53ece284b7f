import fc from 'fast-check';
import {
  getUprightSize,
  getViewScale,
  mapBufferToClip,
  mapBufferToView,
  mapViewToBuffer,
} from '../../src/domain/viewMapping';

const GEOMETRY = {
  width: 1280,
  height: 720,
  rotationDeg: 90,
  isPreviewMirrored: false,
  isClipMirrored: false,
};
const UNCROPPED_VIEW = { width: 360, height: 640 };
const CROPPED_VIEW = { width: 360, height: 420 };

describe('viewMapping', () => {
  it('swaps the sides of a buffer that needs a quarter turn', () => {
    expect(getUprightSize(GEOMETRY)).toEqual({ width: 720, height: 1280 });
    expect(getUprightSize({ ...GEOMETRY, rotationDeg: 180 })).toEqual({ width: 1280, height: 720 });
  });

  it('scales the picture to cover the view', () => {
    expect(getViewScale(GEOMETRY, CROPPED_VIEW)).toBe(0.5);
    expect(getViewScale(GEOMETRY, { width: 100, height: 320 })).toBe(0.25);
  });

  it.each([
    [90, [360, 0]],
    [270, [0, 640]],
  ])('shows the origin of a buffer rotated by %i° at %j', (rotationDeg, expected) => {
    expect(mapBufferToView([0, 0], { ...GEOMETRY, rotationDeg }, UNCROPPED_VIEW)).toEqual(expected);
  });

  it('crops equally above and below', () => {
    expect(mapViewToBuffer([180, 0], GEOMETRY, CROPPED_VIEW)).toEqual([220, 360]);
    expect(mapViewToBuffer([180, 420], GEOMETRY, CROPPED_VIEW)).toEqual([1060, 360]);
  });

  it('mirrors the preview independently of the clip', () => {
    const geometry = { ...GEOMETRY, isPreviewMirrored: true };

    expect(mapBufferToView([320, 180], geometry, UNCROPPED_VIEW)).toEqual([90, 160]);
    expect(mapBufferToClip([320, 180], geometry)).toEqual([0.75, 0.25]);
  });

  it('mirrors a point of a mirrored clip', () => {
    expect(mapBufferToClip([320, 180], { ...GEOMETRY, isClipMirrored: true })).toEqual([
      0.25, 0.25,
    ]);
  });

  it('maps any buffer point to the view and back', () => {
    const length = fc.integer({ min: 1, max: 720 });
    const orientation = fc.record({
      rotationDeg: fc.constantFrom(0, 90, 180, 270),
      isPreviewMirrored: fc.boolean(),
    });
    const size = fc.record({ width: length, height: length });

    fc.assert(
      fc.property(fc.tuple(length, length), orientation, size, (point, changes, viewSize) => {
        const geometry = { ...GEOMETRY, ...changes };
        const viewPoint = mapBufferToView(point, geometry, viewSize);

        expect(mapViewToBuffer(viewPoint, geometry, viewSize)).toEqual(
          point.map(value => expect.closeTo(value, 6)),
        );
      }),
      { seed: 1 },
    );
  });
});
