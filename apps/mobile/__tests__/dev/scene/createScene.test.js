import createScene from '../../../dev/scene/createScene';
import { getPositions } from '../../../dev/scene/motions';

function getLuma({ pixels, rowStride }, [x, y]) {
  return pixels[Math.floor(y) * rowStride + Math.floor(x)];
}

describe('createScene', () => {
  it.each([30, 240])('moves the ball at the requested speed over 10 frames at %i fps', fps => {
    const scene = createScene({ fps });
    const { impactMs } = scene.strikeBall({ speedMps: 2 });

    const firstFrameIndex = Math.ceil((impactMs * fps) / 1000);
    const weightedDistances = Array.from({ length: 10 }, (_, index) => {
      const { ball } = getPositions(scene.getTracks(), (1000 * (firstFrameIndex + index)) / fps);
      return (index - 4.5) * ball[1];
    });

    expect((fps * weightedDistances.reduce((a, b) => a + b)) / 82.5).toBeCloseTo(2, 4);
  });

  it('reports the distance of a ball that skids and then rolls', () => {
    const { launchSpeedMps, distanceM } = createScene().strikeBall({ speedMps: 2 });

    expect(launchSpeedMps).toBeCloseTo(2.0625, 4);
    expect(distanceM).toBeCloseTo(0.347 + 1.778, 2);
  });

  it('draws the ball where getBallPoint says until it is hidden', () => {
    const scene = createScene({ rotationDeg: 90 });
    expect(getLuma(scene.renderFrame(), scene.getBallPoint())).toBeGreaterThan(200);

    scene.hideBall();

    expect(getLuma(scene.renderFrame(), scene.getBallPoint())).toBeLessThan(150);
  });

  it('restores every pixel after an object has left', () => {
    const scene = createScene({ fps: 30 });
    const pixelsBefore = Buffer.from(scene.renderFrame().pixels);

    scene.renderFrames(scene.swingBesideBall().durationMs, () => {});

    expect(pixelsBefore.equals(scene.renderFrame().pixels)).toBe(true);
  });

  it('shows a ball that lies to the right on the left of a mirrored picture', () => {
    const scene = createScene({ isMirrored: true });

    scene.placeBall([0.1, 0]);

    expect(scene.getBallPoint()[0]).toBeLessThan(300);
  });
});
