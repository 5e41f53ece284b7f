import { findMovingBlobs } from '../../../src/analysis/flight/movingBlobs';
import {
  applyGain,
  BALL,
  buildImage,
  buildPuttScene,
  getErrorPx,
  GRASS,
  paintBox,
  paintDisc,
} from '../../../test/imageBuilders';

const { scene } = buildPuttScene();
const MOVED_BALL = { ...BALL, x: 300, y: 110 };
const findBlobs = (...layers) => findMovingBlobs(scene, buildImage([GRASS, ...layers]));

describe('findMovingBlobs', () => {
  it('ranks the ball above a brighter putter', () => {
    const [best] = findBlobs(paintDisc(MOVED_BALL), paintBox([150, 45, 180, 155], 255));
    expect(getErrorPx(best, MOVED_BALL)).toBeLessThan(12);
  });

  it('finds the leading end of a streak', () => {
    const [best] = findBlobs(paintDisc(MOVED_BALL, { blurPx: 100 }));
    expect(getErrorPx(best, { x: 335, y: 110 })).toBeLessThan(15);
  });

  it.each([
    ['a shadow', paintDisc(MOVED_BALL, { luma: 40 })],
    ['a change of exposure', applyGain(2)],
    ['a ball far off the line', paintDisc({ ...BALL, x: 90, y: 5 })],
  ])('ignores %s', (_, layer) => {
    expect(findBlobs(layer)).toEqual([]);
  });
});
