/**
 * A scriptable putting green, seen through a pinhole camera as luma frames. Its clock counts
 * frames. It starts with a ball at rest, 3 m from the hole.
 *
 * Every action starts at the current time and returns at least `{durationMs}`:
 *
 *     const scene = createScene({ fps: 120 });
 *     const { durationMs } = scene.strikeBall({ speedMps: 2, startAngleDeg: -1 });
 *     scene.renderFrames(durationMs, frame => processFrame(tracker, frame));
 */

import { DEFAULT_STIMP_FT } from '../../src/domain/puttMetrics';
import { planLift, planPlacement, planRake, planStrike, planSwing, planWalk } from './actions';
import { createLumaRenderer } from './lumaRenderer';
import { getMotionDuration, getPositions } from './motions';
import { addVectors, createPinholeCamera, POSES } from './pinholeCamera';
import { BALL_RADIUS_M, HOLE_POSITION } from './shapes';

const DEFAULT_SETTINGS = {
  fps: 240,
  pose: POSES.behind,
  rotationDeg: 0,
  isMirrored: false,
  exposureGain: 1,
  stimpFt: DEFAULT_STIMP_FT,
  seed: 1,
};
const PRACTICE_OFFSET = [-0.12, 0, 0];
const RAKE_OFFSET = [0.3, 0.25, 0];

/** @param {Partial<typeof DEFAULT_SETTINGS>} [options] */
export default function createScene(options) {
  let settings = { ...DEFAULT_SETTINGS, ...options };
  let camera = createPinholeCamera(settings);
  let renderPositions = null;
  let timeMs = 0;
  let addressPosition = [0, 0, 0];
  const tracks = {
    ball: [{ startMs: 0, from: addressPosition, segments: [] }],
    putter: [],
    foot: [],
  };

  function updateImageSettings(changes) {
    settings = { ...settings, ...changes };
    camera = createPinholeCamera(settings);
    renderPositions = null;
  }

  /** The action lasts as long as the golfer's part in it; a struck ball rolls on. */
  function startMotions(motions) {
    Object.entries(motions).forEach(([name, motion]) => {
      tracks[name].push({ ...motion, startMs: timeMs });
    });
    return { durationMs: getMotionDuration(motions.putter ?? motions.foot ?? motions.ball) };
  }

  function getBallPosition() {
    const { ball } = getPositions(tracks, timeMs);
    if (!ball) {
      throw new Error('The scene has no ball; call placeBall() first.');
    }
    return ball;
  }

  /** Advances the clock by one frame. The next call overwrites `pixels`. */
  function renderFrame() {
    timeMs += 1000 / settings.fps;
    renderPositions ??= createLumaRenderer(camera, settings);
    const pixels = renderPositions(getPositions(tracks, timeMs));
    const { width, height } = camera;
    return { pixels, lumaOffset: 0, rowStride: width, width, height, timestampMs: timeMs };
  }

  return {
    renderFrame,
    renderFrames(durationMs, onFrame) {
      const frameCount = Math.ceil((durationMs * settings.fps) / 1000);
      for (let index = 0; index < frameCount; index += 1) {
        onFrame(renderFrame());
      }
    },
    skipFrame() {
      timeMs += 1000 / settings.fps;
    },

    getTimeMs: () => timeMs,
    getSettings: () => settings,
    getTracks: () => tracks,
    /** Returns the fields of the tracker's `setCamera` command. */
    getCamera: () => ({
      fieldOfViewDeg: camera.fieldOfViewDeg,
      gravity: camera.gravity,
      isMirrored: settings.isMirrored,
    }),
    /** Returns the pixel at the centre of a ball at address. */
    getBallPoint: () => camera.projectPoint(addVectors(addressPosition, [0, 0, BALL_RADIUS_M])),
    /** Returns the pixel of the ground `distanceM` along the target line; by default, the hole. */
    getTargetPoint: (distanceM = HOLE_POSITION[1]) => camera.projectPoint([0, distanceM, 0]),

    setFrameRate(fps) {
      settings = { ...settings, fps };
    },
    setExposureGain: exposureGain => updateImageSettings({ exposureGain }),
    setMirrored: isMirrored => updateImageSettings({ isMirrored }),
    setPose: changes => updateImageSettings({ pose: { ...settings.pose, ...changes } }),
    shiftCamera(offset = [0.03, 0, 0]) {
      const position = addVectors(settings.pose.position, offset);
      updateImageSettings({ pose: { ...settings.pose, position } });
    },

    /**
     * @param {object} [stroke] `{speedMps, startAngleDeg, addressMs, backstrokeMs, forwardMs}`,
     *   where `speedMps` is the least-squares speed over the first 10 frames after impact.
     * @returns {object} `{durationMs, impactMs, launchSpeedMps, distanceM}`, where `distanceM` is
     *   how far the ball really travels.
     */
    strikeBall(stroke) {
      const { motions, impactDelayMs, ...outcome } = planStrike(getBallPosition(), stroke, {
        stimpFt: settings.stimpFt,
        frameIntervalMs: 1000 / settings.fps,
      });
      return { ...startMotions(motions), ...outcome, impactMs: timeMs + impactDelayMs };
    },
    /** Swings through the address position and moves no ball; call `hideBall` first. */
    swingWithoutBall: stroke => startMotions(planSwing(addressPosition, stroke)),
    swingBesideBall: stroke =>
      startMotions(planSwing(addVectors(addressPosition, PRACTICE_OFFSET), stroke)),
    hideBall: () => startMotions({ ball: { from: null, segments: [] } }),
    liftBall: () => startMotions(planLift(getBallPosition())),
    placeBall([x, y] = [0, 0]) {
      addressPosition = [x, y, 0];
      return startMotions(planPlacement(addressPosition));
    },
    rakeBallIn([x, y] = [0, 0]) {
      addressPosition = [x, y, 0];
      return startMotions(planRake(addVectors(addressPosition, RAKE_OFFSET), addressPosition));
    },
    /** A negative `distanceM` passes behind the ball, and hides it from the default pose. */
    walkThrough: (distanceM = -0.12) => startMotions(planWalk(distanceM)),
  };
}
