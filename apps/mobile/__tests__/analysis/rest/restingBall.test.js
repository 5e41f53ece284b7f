import {
  createRestingBall,
  isBallResting,
  refineRestingBall,
} from '../../../src/analysis/rest/restingBall';
import {
  applyGain,
  BALL,
  buildImage,
  CAMERA,
  COARSE_CARPET,
  getErrorPx,
  GRASS,
  paintBox,
  paintDisc,
} from '../../../test/imageBuilders';

function isRestingAfter(ground, layers) {
  const rest = createRestingBall({ ...BALL, support: 0.8, score: 3 }, 0);
  isBallResting(rest, CAMERA, buildImage([ground, paintDisc(BALL)]), 0.3);
  return isBallResting(rest, CAMERA, buildImage([ground, ...layers]), 0.3);
}

describe('resting ball', () => {
  it.each([
    ['the exposure halves', [paintDisc(BALL), applyGain(0.5)]],
    ['the putter hides half of it', [paintDisc(BALL), paintBox([20, 101, 140, 130], 230)]],
  ])('still rests when %s', (_, layers) => {
    expect(isRestingAfter(GRASS, layers)).toBe(true);
  });

  it.each([
    ['it moves two pixels', GRASS, [paintDisc({ ...BALL, x: BALL.x + 2 })]],
    ['a white putter takes its position', GRASS, [paintBox([60, 50, 100, 150], 220)]],
    ['only coarse carpet remains', COARSE_CARPET, []],
  ])('has left when %s', (_, ground, layers) => {
    expect(isRestingAfter(ground, layers)).toBe(false);
  });

  it.each([
    ['covered only part of the ball', { y: BALL.y - 6, radiusPx: 14 }],
    ['included ground beside the ball', { y: BALL.y + 2, radiusPx: 29 }],
  ])('corrects a first outline that %s', (_, outline) => {
    const rest = createRestingBall({ ...BALL, ...outline, support: 0.4, score: 1 }, 0);
    const image = buildImage([GRASS, paintDisc(BALL)]);
    for (let index = 1; index <= 24; index += 1) {
      refineRestingBall(rest, CAMERA, { ...image, timestampMs: 33 * index });
    }
    expect(getErrorPx(rest.circle, BALL)).toBeLessThan(0.2);
  });
});
