import fc from 'fast-check';
import { HOLE_POSITION } from '../../../../src/domain/green/plane';
import {
  createViewport,
  followBall,
  frameFinish,
  framePath,
  interpolateCamera,
} from '../../../../src/domain/green/scene/framing';
import { projectPoint } from '../../../../src/domain/green/scene/projection';
import { planIdealPutt, rollFromLie } from '../../../../src/domain/green/strokes';
import { assertProperty, generateNumber, lieArbitrary } from '../../../../test/greenArbitraries';

const viewportArbitrary = fc.constantFrom(
  createViewport({ width: 390, height: 678, topInset: 140, bottomInset: 28 }),
  createViewport({ width: 360, height: 496, topInset: 117, bottomInset: 28 }),
);

function isInView(point, camera, viewport) {
  const { x, y } = projectPoint(point, camera, viewport);
  return x > 0 && x < viewport.width && y > viewport.horizonY && y < viewport.height - 28;
}

describe('framePath', () => {
  it('shows the ball, the hole and the ideal line of any lie', () => {
    assertProperty(lieArbitrary, viewportArbitrary, (lie, viewport) => {
      const { path } = planIdealPutt(lie).rollOut;

      const camera = framePath(lie, path, viewport);

      expect([...path, HOLE_POSITION].filter(point => !isInView(point, camera, viewport))).toEqual(
        [],
      );
    });
  });
});

describe('followBall', () => {
  it('keeps any roll in view, and ends with the hole in view', () => {
    const strokeArbitrary = fc.tuple(generateNumber(-70, 70), generateNumber(0.1, 6));
    assertProperty(lieArbitrary, strokeArbitrary, viewportArbitrary, (lie, stroke, viewport) => {
      const rollOut = rollFromLie(lie, ...stroke);
      const from = framePath(lie, planIdealPutt(lie).rollOut.path, viewport);
      const to = frameFinish(lie, rollOut, viewport);

      const hiddenPoints = rollOut.path.filter((ball, index) => {
        const timeFraction = index / (rollOut.path.length - 1);
        return !isInView(ball, followBall(from, to, rollOut, ball, timeFraction), viewport);
      });

      expect(hiddenPoints).toEqual([]);
      expect(isInView(HOLE_POSITION, to, viewport)).toBe(true);
    });
  });
});

describe('interpolateCamera', () => {
  it('turns the shorter way round', () => {
    const camera = { x: 0, y: -4, heightM: 1, crossGradient: 0 };

    const halfway = interpolateCamera(
      { ...camera, headingRad: 3 },
      { ...camera, headingRad: -3 },
      0.5,
    );

    expect(halfway.headingRad).toBeCloseTo(Math.PI, 6);
  });
});
