import createScene from '../../../dev/scene/createScene';
import { createClipAnalyzer } from '../../../scripts/analyze/clipAnalyzer';

const FPS = 30;

function analyzeScene(scene, durationMs, timestampCount = Math.ceil((durationMs * FPS) / 1000)) {
  const analyzer = createClipAnalyzer({
    ...scene.getCamera(),
    width: 720,
    height: 1280,
    timestampsMs: Array.from({ length: timestampCount }, (_, index) => (1000 * index) / FPS),
    ballTap: scene.getBallPoint(),
    targetTap: scene.getTargetPoint(),
    targetDistanceM: 3,
    stimpFt: 9,
  });
  scene.renderFrames(durationMs, frame => analyzer.addFrame(frame.pixels));
  return analyzer.finishClip();
}

describe('clip analyzer', () => {
  it('finishes the measurement of a clip that ends soon after impact', () => {
    const scene = createScene({ fps: FPS });
    const { impactMs } = scene.strikeBall({ speedMps: 1.83, startAngleDeg: -1 });
    expect(analyzeScene(scene, impactMs + 380)).toMatchObject({
      status: 'analysed',
      puttCount: 1,
      distanceM: expect.closeTo(2.74, 1),
      offlineCm: expect.closeTo(-5.2, 0),
    });
  });

  it('reports no putt for a ball that stays at rest', () => {
    expect(analyzeScene(createScene({ fps: FPS }), 500)).toMatchObject({
      status: 'none',
      puttCount: 0,
      speedMps: null,
    });
  });

  it('refuses a video whose frames do not match the timestamps', () => {
    expect(() => analyzeScene(createScene({ fps: FPS }), 100, 5)).toThrow(
      'has 3 frames of 720×1280, but timestampsMs has 5',
    );
  });
});
