import { createBallLock, stepBallLock } from '../../../src/analysis/detection/ballLock';
import {
  BALL,
  buildImage,
  CAMERA,
  COARSE_CARPET,
  getErrorPx,
  GRASS,
  paintBox,
  paintDisc,
} from '../../../test/imageBuilders';

function lockBall(layers, point) {
  const image = buildImage(layers);
  const lock = createBallLock(point, null);
  let isFinished = false;
  while (!isFinished) {
    isFinished = stepBallLock(lock, CAMERA, image);
  }
  return lock.ball;
}

describe('ball lock', () => {
  it.each([7, 12, 20, 35, 60])('finds a ball of radius %d from a tap near its rim', radiusPx => {
    const ball = { x: 240.4, y: 99.7, radiusPx };
    expect(
      getErrorPx(lockBall([GRASS, paintDisc(ball)], [240 + 0.85 * radiusPx, 100]), ball),
    ).toBeLessThan(0.3);
  });

  it('accepts a tap just outside the ball', () => {
    expect(getErrorPx(lockBall([GRASS, paintDisc(BALL)], [108, 100]), BALL)).toBeLessThan(0.3);
  });

  it('finds a ball that the putter half hides', () => {
    const layers = [GRASS, paintDisc(BALL), paintBox([20, 101, 140, 130], 30)];
    expect(getErrorPx(lockBall(layers, [80, 105]), BALL)).toBeLessThan(0.5);
  });

  it('finds a smooth ball no brighter than the brightest tufts of a carpet', () => {
    expect(
      getErrorPx(lockBall([COARSE_CARPET, paintDisc(BALL, { luma: 222 })], [85, 95]), BALL),
    ).toBeLessThan(0.7);
  });

  it.each([
    ['grass', [GRASS]],
    ['carpet', [COARSE_CARPET]],
    ['a white putter', [GRASS, paintBox([65, 50, 95, 150], 230)]],
  ])('finds no ball on %s', (_, layers) => {
    expect(lockBall(layers, [80, 135])).toBeNull();
  });

  it('finishes in one step for a tap on the known ball', () => {
    const lock = createBallLock([85, 100], { ...BALL, support: 1 });
    expect(stepBallLock(lock, CAMERA, buildImage([GRASS, paintDisc(BALL)]))).toBe(true);
  });
});
