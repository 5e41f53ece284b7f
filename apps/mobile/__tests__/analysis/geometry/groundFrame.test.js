import fc from 'fast-check';
import {
  BALL_RADIUS_M,
  createCamera,
  projectBall,
} from '../../../src/analysis/geometry/cameraModel';
import {
  createGroundFrame,
  mapGroundToCamera,
  mapGroundToPixel,
  mapPixelToGround,
  predictRadiusPx,
} from '../../../src/analysis/geometry/groundFrame';

const camera = createCamera({
  width: 720,
  height: 1280,
  fieldOfViewDeg: 70,
  gravity: [0.05, 0.95, 0.3],
});
const ball = projectBall(camera, [0, 0.2, 1]);
const groundFrame = createGroundFrame(camera, ball, [0, 0, 1]);

describe('ground frame', () => {
  it('maps a ground position to a pixel and back', () => {
    const positions = fc.tuple(
      fc.double({ min: 0, max: 5, noNaN: true }),
      fc.double({ min: -1, max: 1, noNaN: true }),
    );
    fc.assert(
      fc.property(positions, position => {
        const pixel = mapGroundToPixel(groundFrame, ...position, 0);
        expect(mapPixelToGround(groundFrame, ...pixel, 0)).toEqual(
          position.map(value => expect.closeTo(value, 6)),
        );
      }),
      { seed: 1 },
    );
  });

  it.each([
    [false, 1],
    [true, -1],
  ])('with isMirrored %s, gives the right of the image the sign %d', (isMirrored, sign) => {
    const frame = createGroundFrame({ ...camera, isMirrored }, ball, [0, 0, 1]);
    expect(Math.sign(mapPixelToGround(frame, ball.x + 100, ball.y, 0)[1])).toBe(sign);
  });

  it('finds no ground above the horizon', () => {
    expect(mapPixelToGround(groundFrame, 360, 10, 0)).toBeNull();
  });

  it('predicts the radius of a ball elsewhere on the ground', () => {
    const other = projectBall(camera, mapGroundToCamera(groundFrame, 0.8, 0.2, BALL_RADIUS_M));
    expect(predictRadiusPx(camera, ball, other.x, other.y)).toBeCloseTo(other.radiusPx, 2);
  });
});
