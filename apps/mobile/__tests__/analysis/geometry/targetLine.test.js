import {
  BALL_RADIUS_M,
  createCamera,
  projectBall,
  projectPoint,
} from '../../../src/analysis/geometry/cameraModel';
import { aimGroundFrame, getVisibleSegment } from '../../../src/analysis/geometry/targetLine';

// A level camera 0.5 m above the ground.
const camera = createCamera({ width: 720, height: 1280, fieldOfViewDeg: 70, gravity: [0, 1, 0] });
const buildBall = xM => projectBall(camera, [xM, 0.5 - BALL_RADIUS_M, 1]);
const firstBall = buildBall(0.2);
const line = {
  ballPoint: [firstBall.x, firstBall.y],
  targetPoint: projectPoint(camera, [0.2, 0.5, 1.5]),
  targetDistanceM: 2,
  aimMode: 'target',
};
const getSlope = ({ forward }) => forward[0] / forward[2];

describe('target line', () => {
  it('runs from the ground under the ball to the tapped ground point', () => {
    expect(getSlope(aimGroundFrame(camera, line, firstBall))).toBeCloseTo(0, 6);
  });

  it('aims a later ball at the target distance, not at the tapped point', () => {
    expect(getSlope(aimGroundFrame(camera, line, buildBall(0.1)))).toBeCloseTo(0.05, 6);
  });

  it('keeps a later line parallel in parallel mode', () => {
    expect(
      getSlope(aimGroundFrame(camera, { ...line, aimMode: 'parallel' }, buildBall(0.1))),
    ).toBeCloseTo(0, 6);
  });

  it('treats a tap above the horizon as infinitely far', () => {
    expect(
      aimGroundFrame(camera, { ...line, targetPoint: [360, 100] }, firstBall).forward[2],
    ).toBeCloseTo(1, 6);
  });

  it('has no ground frame for a ball above the horizon', () => {
    expect(aimGroundFrame(camera, line, projectBall(camera, [0, -0.1, 1]))).toBeNull();
  });

  it('ends the visible segment at the border of the image', () => {
    const targetPoint = projectPoint(camera, [0.3, 0.5, 1]);
    const [, end] = getVisibleSegment(
      aimGroundFrame(camera, { ...line, targetPoint }, firstBall),
      2,
    );
    expect(end[0]).toBeCloseTo(720, 0);
  });
});
