import { isRadiusPlausible } from '../../../src/analysis/flight/radiusCheck';
import {
  BALL,
  buildImage,
  buildPuttScene,
  COARSE_CARPET,
  paintDisc,
  paintGround,
} from '../../../test/imageBuilders';

const BALL_LUMA = 205;
const PX_PER_MS = 4;
const SMOOTH_MAT = paintGround(100, 0);

/** The resting outline has a radius of 20 pixels; `radiusPx` is that of the ball in flight. */
function checkRadius({ ground = COARSE_CARPET, support = 0.6, radiusPx = 20, blurPx = 0 }) {
  const { scene, path } = buildPuttScene({ ground, luma: BALL_LUMA, support });
  const positionsPx = [180, 290, 400];
  const image = buildImage([
    ground,
    ...positionsPx.map(x => paintDisc({ ...BALL, x, radiusPx }, { luma: BALL_LUMA, blurPx })),
  ]);
  const matches = positionsPx.map(x => ({
    image,
    blob: { x, y: BALL.y, gain: 1 },
    radiusPx: BALL.radiusPx,
    pxPerMs: PX_PER_MS,
  }));
  return isRadiusPlausible(scene, path, matches, blurPx / PX_PER_MS);
}

describe('isRadiusPlausible', () => {
  describe.each([0, 30])('with a blur of %d pixels', blurPx => {
    it('confirms the correct radius of a short arc', () => {
      expect(checkRadius({ support: 0.35, blurPx })).toBe(true);
    });

    it.each([17, 23])(
      'rejects the resting radius when the ball in flight has %d pixels',
      radiusPx => {
        expect(checkRadius({ radiusPx, blurPx })).toBe(false);
      },
    );
  });

  it('trusts a long arc on ground without texture', () => {
    expect(checkRadius({ ground: SMOOTH_MAT })).toBe(true);
  });

  it('rejects a short arc on ground without texture', () => {
    expect(checkRadius({ ground: SMOOTH_MAT, support: 0.4 })).toBe(false);
  });
});
