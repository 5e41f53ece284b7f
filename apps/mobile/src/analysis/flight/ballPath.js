/**
 * A straight path of the ball's centre over the ground, and its image, which is also straight.
 *
 * @typedef {object} BallPath
 * @property {number} x Pixel position of the start, with `y`.
 * @property {number} y
 * @property {number} radiusPx At the start.
 * @property {number} unitX Direction in the image, with `unitY`.
 * @property {number} unitY
 * @property {number} pxPerM Scale along the path at the start.
 * @property {number} recessionPerM Relative growth of the ball's depth per metre.
 * @property {number} angleDeg From the target line; left is negative.
 */

import { BALL_RADIUS_M, DEGREES_PER_RADIAN } from '../geometry/cameraModel';
import { mapPixelToGround, predictRadiusPx } from '../geometry/groundFrame';

const VIEW_MARGIN_RADII = 1.2;

/** @returns {BallPath | null} The path from `start` (`{x, y}`) along a unit vector of the image. */
export function createBallPath(scene, start, unitX, unitY) {
  'worklet';

  const { groundFrame, ball } = scene;
  const { x, y } = start;
  const from = mapPixelToGround(groundFrame, x, y, BALL_RADIUS_M);
  const to = mapPixelToGround(groundFrame, x + unitX, y + unitY, BALL_RADIUS_M);
  if (from === null || to === null) {
    return null;
  }
  const stepM = Math.hypot(to[0] - from[0], to[1] - from[1]);
  const radiusPx = predictRadiusPx(groundFrame.camera, ball, x, y);
  const depthRatio = radiusPx / predictRadiusPx(groundFrame.camera, ball, x + unitX, y + unitY);
  return {
    x,
    y,
    radiusPx,
    unitX,
    unitY,
    pxPerM: depthRatio / stepM,
    recessionPerM: (depthRatio - 1) / stepM,
    angleDeg: DEGREES_PER_RADIAN * Math.atan2(to[1] - from[1], to[0] - from[0]),
  };
}

/** Returns the ball's circle after `distanceM`, and the scale along the path there. */
export function getPathCircle(path, distanceM) {
  'worklet';

  const depthRatio = 1 + path.recessionPerM * distanceM;
  const distancePx = (path.pxPerM * distanceM) / depthRatio;
  return {
    x: path.x + distancePx * path.unitX,
    y: path.y + distancePx * path.unitY,
    radiusPx: path.radiusPx / depthRatio,
    pxPerM: path.pxPerM / (depthRatio * depthRatio),
  };
}

/** Returns the distance along `path` of its pixel that is nearest to `point` (`{x, y}`). */
export function getPathDistanceM(path, point) {
  'worklet';

  const distancePx = (point.x - path.x) * path.unitX + (point.y - path.y) * path.unitY;
  return distancePx / (path.pxPerM - path.recessionPerM * distancePx);
}

export function isCircleInView(camera, circle) {
  'worklet';

  const { x, y, radiusPx } = circle;
  const clearancePx = Math.min(x, y, camera.width - x, camera.height - y);
  return radiusPx > 0 && clearancePx > VIEW_MARGIN_RADII * radiusPx;
}
