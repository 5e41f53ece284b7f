/**
 * A straight path of the ball's centre over the ground, and its image, which is also straight.
 * The functions take lists, because each call to another worklet crosses into C++.
 *
 * @typedef {object} BallPath
 * @property {import('../geometry/cameraModel').Camera} camera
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
    camera: groundFrame.camera,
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

/** Returns the ball's circle at each distance, with the scale along the path and `isInView`. */
export function getPathCircles(path, distancesM) {
  'worklet';

  const { width, height } = path.camera;
  return distancesM.map(distanceM => {
    const depthRatio = 1 + path.recessionPerM * distanceM;
    const distancePx = (path.pxPerM * distanceM) / depthRatio;
    const x = path.x + distancePx * path.unitX;
    const y = path.y + distancePx * path.unitY;
    const radiusPx = path.radiusPx / depthRatio;
    const clearancePx = Math.min(x, y, width - x, height - y);
    const isInView = radiusPx > 0 && clearancePx > VIEW_MARGIN_RADII * radiusPx;
    return { x, y, radiusPx, pxPerM: path.pxPerM / (depthRatio * depthRatio), isInView };
  });
}

/** Returns, for each point `{x, y}`, the distance along `path` of the path's nearest pixel. */
export function getPathDistancesM(path, points) {
  'worklet';

  return points.map(point => {
    const distancePx = (point.x - path.x) * path.unitX + (point.y - path.y) * path.unitY;
    return distancePx / (path.pxPerM - path.recessionPerM * distancePx);
  });
}
