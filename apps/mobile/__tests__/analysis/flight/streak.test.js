import { locateStreak, measureExposureMs } from '../../../src/analysis/flight/streak';
import {
  BALL,
  buildImage,
  buildPuttScene,
  COARSE_CARPET,
  getErrorPx,
  GRASS,
  paintBox,
  paintDisc,
} from '../../../test/imageBuilders';

const { scene, path } = buildPuttScene();
const carpetScene = buildPuttScene({ ground: COARSE_CARPET, luma: 195 }).scene;
const MOVED_BALL = { ...BALL, x: 300, y: 104 };

function buildMatch(layers, blurPx) {
  return {
    image: buildImage(layers),
    blob: { x: 300 + blurPx / 3, y: 100, gain: 1 },
    radiusPx: 20,
    pxPerMs: 4,
  };
}

describe('streak', () => {
  it.each([0, 20, 100])('measures the exposure from a blur of %d pixels', blurPx => {
    const match = buildMatch([GRASS, paintDisc(MOVED_BALL, { blurPx })], blurPx);
    expect(Math.abs(measureExposureMs(scene, path, match, 33) - blurPx / 4)).toBeLessThan(3);
  });

  it('locates the middle of a streak several diameters long', () => {
    const match = buildMatch([GRASS, paintDisc(MOVED_BALL, { blurPx: 100 })], 100);
    expect(getErrorPx(locateStreak(scene, path, match, 100), MOVED_BALL)).toBeLessThan(2);
  });

  it.each([0, 40])('locates a ball as bright as the carpet, with a blur of %d pixels', blurPx => {
    const match = buildMatch([COARSE_CARPET, paintDisc(MOVED_BALL, { luma: 195, blurPx })], blurPx);
    expect(getErrorPx(locateStreak(carpetScene, path, match, blurPx), MOVED_BALL)).toBeLessThan(2);
  });

  it('rejects a putter head by its width', () => {
    expect(
      locateStreak(scene, path, buildMatch([GRASS, paintBox([270, 65, 330, 135], 220)], 40), 40),
    ).toBeNull();
  });
});
