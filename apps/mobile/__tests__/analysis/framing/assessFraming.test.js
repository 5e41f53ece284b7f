import { createPinholeCamera } from '../../../dev/scene/pinholeCamera';
import { assessFraming } from '../../../src/analysis/framing/assessFraming';
import {
  BALL_RADIUS_M,
  createCamera,
  projectBall,
} from '../../../src/analysis/geometry/cameraModel';

function buildFraming({
  position = [0, -0.7, 0.7],
  yawDeg = 0,
  pitchDeg = 30,
  targetM = 2,
  targetPoint,
  ...fields
} = {}) {
  const view = createPinholeCamera({
    pose: { position, yawDeg, pitchDeg, rollDeg: 0 },
    rotationDeg: 0,
    isMirrored: false,
  });
  const camera = createCamera(view);
  const ball = projectBall(camera, view.toCameraPoint([0, 0, BALL_RADIUS_M]));
  const line = {
    ballPoint: [ball.x, ball.y],
    targetPoint: targetPoint ?? view.projectPoint([0, targetM, 0]),
    targetDistanceM: 3,
    aimMode: 'target',
  };
  return { camera, ball, line, luma: 200, contrastLuma: 80, isSteady: true, ...fields };
}

const LOW_BEHIND = { position: [0, -0.8, 0.14], pitchDeg: 8 };

describe('assessFraming', () => {
  it('passes every check for a raised phone behind the ball', () => {
    expect(Object.values(assessFraming(buildFraming()).checks)).toEqual(
      Array(6).fill({ isOk: true, problem: null }),
    );
  });

  it.each([
    ['ballSize', 'ballTooSmall', { position: [0, -1.6, 1.2] }],
    ['ballSize', 'ballTooLarge', { position: [0, -0.2, 0.2] }],
    ['light', 'tooDark', { luma: 60 }],
    ['light', 'lowContrast', { contrastLuma: 12 }],
    ['steadiness', 'phoneShaking', { isSteady: false }],
    ['viewingAngle', 'phoneTooLow', LOW_BEHIND],
    ['travelRoom', 'noTravelRoom', { position: [0.7, -0.2, 0.6], yawDeg: -90 }],
    ['target', 'targetTooNear', { targetM: 0.15 }],
    ['target', 'targetAboveHorizon', { targetPoint: [360, 20] }],
  ])('fails %s with %s', (name, problem, changes) => {
    expect(assessFraming(buildFraming(changes)).checks[name]).toEqual({ isOk: false, problem });
  });

  it('leaves open what needs a ball', () => {
    expect(
      assessFraming(buildFraming({ ball: null, line: null, contrastLuma: null })),
    ).toMatchObject({
      checks: { ballSize: { isOk: null }, target: { isOk: null }, light: { isOk: true } },
      accuracy: null,
    });
  });

  it('expects a slope to spoil the speed from a low phone, but not from overhead', () => {
    const getSlopePct = changes => assessFraming(buildFraming(changes)).accuracy.slopeSpeedPct;
    expect(getSlopePct(LOW_BEHIND)).toBeGreaterThan(10);
    expect(getSlopePct({ position: [0, 0.1, 1], pitchDeg: 88 })).toBeLessThan(1);
  });

  it('expects larger errors in poor light', () => {
    expect(assessFraming(buildFraming({ luma: 60 })).accuracy.speedPct).toBeGreaterThan(
      assessFraming(buildFraming()).accuracy.speedPct,
    );
  });
});
