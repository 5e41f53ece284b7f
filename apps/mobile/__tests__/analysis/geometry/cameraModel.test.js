import fc from 'fast-check';
import {
  createBall,
  createCamera,
  getPixelRay,
  projectBall,
  projectPoint,
} from '../../../src/analysis/geometry/cameraModel';

const SETTINGS = { width: 1280, height: 720, fieldOfViewDeg: 90, gravity: [0, 0, 9.81] };
const camera = createCamera(SETTINGS);

describe('camera model', () => {
  it('spans the field of view along the longer side', () => {
    expect(createCamera({ ...SETTINGS, width: 720, height: 1280 }).focalLengthPx).toBeCloseTo(640);
  });

  it('projects the ray of a pixel back onto that pixel', () => {
    expect(projectPoint(camera, getPixelRay(camera, 100, 650))).toEqual([
      expect.closeTo(100),
      expect.closeTo(650),
    ]);
  });

  it('projects nothing behind the lens', () => {
    expect(projectPoint(camera, [0, 0, -1])).toBeNull();
  });

  it('recovers the range of a ball from its image', () => {
    const offset = fc.double({ min: -1, max: 1, noNaN: true });
    const centers = fc.tuple(offset, offset, fc.double({ min: 0.2, max: 3, noNaN: true }));
    fc.assert(
      fc.property(centers, center => {
        expect(createBall(camera, projectBall(camera, center)).rangeM).toBeCloseTo(
          Math.hypot(...center),
          6,
        );
      }),
      { seed: 1 },
    );
  });
});
