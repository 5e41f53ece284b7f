import { hasSuddenStart } from '../../../src/analysis/flight/launchShape';
import { BALL, buildPuttScene } from '../../../test/imageBuilders';

const { path } = buildPuttScene();

describe('hasSuddenStart', () => {
  it.each([
    ['a struck ball', [10, 40, 68, 94, 118, 141], true],
    ['a struck ball seen in three frames', [60, 180, 296], true],
    ['a ball that a hand speeds up and slows down', [3, 10, 22, 37, 50, 58], false],
  ])('judges %s', (_, distancesPx, expected) => {
    const inliers = distancesPx.map((distancePx, index) => ({
      x: BALL.x + distancePx,
      y: BALL.y,
      timestampMs: 33 * index,
    }));
    expect(hasSuddenStart({ path, inliers })).toBe(expected);
  });
});
