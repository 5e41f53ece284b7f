import { createBallSearch, stepBallSearch } from '../../../src/analysis/detection/ballSearch';
import {
  BALL,
  buildImage,
  CAMERA,
  getErrorPx,
  GRASS,
  paintBox,
  paintDisc,
} from '../../../test/imageBuilders';

const GUIDE_BOX = { x: 20, y: 40, width: 240, height: 120 };
const FRAMES_PER_IMAGE = 90;

/** Shows each list of layers in turn, and returns the first ball found. */
function searchImages(...layerLists) {
  const search = createBallSearch(CAMERA, GUIDE_BOX, [BALL.x, BALL.y], { ...BALL, support: 1 });
  const images = layerLists.map(layers => buildImage([GRASS, ...layers]));
  let ball = null;
  for (let index = 0; ball === null && index < FRAMES_PER_IMAGE * images.length; index += 1) {
    ball = stepBallSearch(search, CAMERA, {
      ...images[Math.floor(index / FRAMES_PER_IMAGE)],
      timestampMs: 10 * index,
    });
  }
  return ball;
}

describe('ball search', () => {
  it('finds a ball that arrives in a far corner of the guide box', () => {
    const ball = { ...BALL, x: 235, y: 145 };
    expect(getErrorPx(searchImages([], [paintDisc(ball)]), ball)).toBeLessThan(0.3);
  });

  it.each([
    ['a ball outside the guide box', [paintDisc({ ...BALL, x: 310 })]],
    ['a disc of the wrong size', [paintDisc({ ...BALL, radiusPx: 25 })]],
    ['the round back of a mallet putter', [paintDisc(BALL), paintBox([76, 50, 110, 150], 220)]],
  ])('ignores %s', (_, layers) => {
    expect(searchImages(layers)).toBeNull();
  });
});
