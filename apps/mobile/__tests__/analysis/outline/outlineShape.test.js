import {
  BALL_RADIUS_M,
  createCamera,
  getPixelRay,
  projectBall,
} from '../../../src/analysis/geometry/cameraModel';
import { computeCross } from '../../../src/analysis/geometry/vector';
import { getOutlineShape } from '../../../src/analysis/outline/outlineShape';

describe('getOutlineShape', () => {
  it.each([0, 1, 2, 3, 4, 5])('touches a sphere in the corner of the image at %d rad', angleRad => {
    const camera = createCamera({
      width: 1280,
      height: 720,
      fieldOfViewDeg: 70,
      gravity: [0, 0, 1],
    });
    const center = [0.3, -0.15, 0.5];
    const { x, y, xx, xy, yy, radiusPx } = getOutlineShape(camera, projectBall(camera, center));
    const [u, v] = [radiusPx * Math.cos(angleRad), radiusPx * Math.sin(angleRad)];

    const ray = getPixelRay(camera, x + xx * u + xy * v, y + xy * u + yy * v);

    expect(Math.hypot(...computeCross(ray, center))).toBeCloseTo(BALL_RADIUS_M, 4);
  });
});
