import createScene from '../../../dev/scene/createScene';
import { POSES } from '../../../dev/scene/pinholeCamera';
import {
  createStrokeMonitor,
  detectStroke,
  hasForwardStroke,
  isPutterStill,
  measureTempo,
  recordStrokeFrame,
  setStrokeLine,
} from '../../../src/analysis/stroke/strokeMonitor';
import { buildGroundFrame } from '../../../test/strokeBuilders';

const NO_TEMPO = { backstrokeMs: null, forwardMs: null };

function watchScene(options) {
  const scene = createScene({ fps: 30, rotationDeg: 90, ...options });
  const monitor = createStrokeMonitor();
  setStrokeLine(monitor, buildGroundFrame(scene.getSettings()));

  /** Returns the number of strokes detected during the action. */
  function playAction({ durationMs }) {
    let strokeCount = 0;
    scene.renderFrames(durationMs, frame => {
      recordStrokeFrame(monitor, frame);
      strokeCount += detectStroke(monitor) === null ? 0 : 1;
    });
    return strokeCount;
  }

  /** Plays a putt up to its impact, and returns the impact time. */
  function playPutt(stroke) {
    const { impactMs } = scene.strikeBall(stroke);
    playAction({ durationMs: impactMs - scene.getTimeMs() });
    return impactMs;
  }

  return { scene, monitor, playAction, playPutt };
}

describe('stroke monitor', () => {
  it.each([
    ['behind', 240, false],
    ['behind', 30, true],
    ['side', 60, false],
    ['overhead', 30, false],
    ['ground', 120, true],
  ])('measures tempo from pose %s at %i fps (mirrored: %s)', (poseName, fps, isMirrored) => {
    const { monitor, playPutt } = watchScene({ pose: POSES[poseName], fps, isMirrored });

    const impactMs = playPutt({ speedMps: 1.1, backstrokeMs: 680, forwardMs: 310 });

    const tempo = measureTempo(monitor, impactMs);
    expect(Math.abs(tempo.backstrokeMs - 680)).toBeLessThan(30);
    expect(Math.abs(tempo.forwardMs - 310)).toBeLessThan(30);
  });

  it('sees the stroke but gives no tempo when the top is out of view', () => {
    const { monitor, playPutt } = watchScene({ pose: POSES.ground });

    const impactMs = playPutt({ speedMps: 3 });

    expect(hasForwardStroke(monitor, impactMs)).toBe(true);
    expect(isPutterStill(monitor)).toBe(false);
    expect(measureTempo(monitor, impactMs)).toEqual(NO_TEMPO);
  });

  it('discards the motion on the previous line', () => {
    const { scene, monitor, playPutt } = watchScene();
    const impactMs = playPutt();

    setStrokeLine(monitor, buildGroundFrame(scene.getSettings()));

    expect(measureTempo(monitor, impactMs)).toEqual(NO_TEMPO);
  });

  it('reads no pixel before it has a line', () => {
    const monitor = createStrokeMonitor();

    recordStrokeFrame(monitor, { pixels: null, timestampMs: 0 });

    expect(isPutterStill(monitor)).toBe(true);
  });

  it.each(Object.keys(POSES))('detects a stroke without a ball once from pose %s', poseName => {
    const { scene, playAction } = watchScene({ pose: POSES[poseName], fps: 60 });
    scene.hideBall();

    expect(playAction(scene.swingWithoutBall())).toBe(1);
  });

  it.each(['walkThrough', 'rakeBallIn', 'liftBall', 'placeBall'])(
    'detects no stroke in %s',
    actionName => {
      const { scene, playAction } = watchScene();

      expect(playAction(scene[actionName]())).toBe(0);
    },
  );

  it('stays still when the exposure doubles', () => {
    const { scene, monitor, playAction } = watchScene();
    playAction({ durationMs: 500 });

    scene.setExposureGain(2);
    playAction({ durationMs: 60 });

    expect(isPutterStill(monitor)).toBe(true);
  });
});
