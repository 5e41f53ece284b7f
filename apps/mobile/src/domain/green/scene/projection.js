/**
 * Perspective projection of the green. The camera's axis is parallel to the surface and its lens
 * is shifted, so the horizon stays on one row and the sky never has to be redrawn.
 *
 * @typedef {object} Viewport In points.
 * @property {number} width
 * @property {number} height
 * @property {number} horizonY
 * @property {number} nearY The row of the nearest framed point.
 * @property {number} focalLength
 * @property {number} markerScale Enlarges the ball, the hole, the flag and the lines.
 *
 * @typedef {object} Camera
 * @property {number} headingRad
 * @property {number} x Metres to the right of the hole, across the heading.
 * @property {number} y Metres beyond the hole, along the heading.
 * @property {number} heightM Above the surface.
 * @property {number} crossGradient The drawn fall of the surface per metre to the right.
 */

import { interpolatePoint } from '../plane';

/** Returns `points` relative to the camera: x to its right, and y the depth. */
function toCameraSpace(points, camera) {
  'worklet';

  // `alignToHeading`, with its sine and cosine computed once: this runs for every point of a frame.
  const cosine = Math.cos(camera.headingRad);
  const sine = Math.sin(camera.headingRad);
  return points.map(({ x, y }) => ({
    x: x * cosine - y * sine - camera.x,
    y: x * sine + y * cosine - camera.y,
  }));
}

function toScreen(cameraPoints, { heightM, crossGradient }, { width, horizonY, focalLength }) {
  'worklet';

  return cameraPoints.map(({ x, y }) => {
    const scale = focalLength / y;
    return { x: width / 2 + scale * x, y: horizonY + scale * (heightM + crossGradient * x), scale };
  });
}

/** Returns each point's screen position and `scale` per metre, negative behind the camera. */
export function projectPoints(points, camera, viewport) {
  'worklet';

  return toScreen(toCameraSpace(points, camera), camera, viewport);
}

export function projectPoint(point, camera, viewport) {
  'worklet';

  return projectPoints([point], camera, viewport)[0];
}

/** Projects the part of a polyline beyond the near clipping plane, which lies below the viewport. */
export function projectPolyline(points, camera, viewport) {
  'worklet';

  const { height, horizonY, focalLength } = viewport;
  const nearDepth = (focalLength * camera.heightM) / (1.5 * (height - horizonY));
  const cameraPoints = toCameraSpace(points, camera);
  const visiblePoints = [];
  let wasVisible = false;
  for (let index = 0; index < cameraPoints.length; index += 1) {
    const point = cameraPoints[index];
    const isVisible = point.y >= nearDepth;
    if (index > 0 && isVisible !== wasVisible) {
      const previous = cameraPoints[index - 1];
      const fraction = (nearDepth - previous.y) / (point.y - previous.y);
      visiblePoints.push(interpolatePoint(previous, point, fraction));
    }
    if (isVisible) {
      visiblePoints.push(point);
    }
    wasVisible = isVisible;
  }
  return toScreen(visiblePoints, camera, viewport);
}

export function projectPolygon(points, camera, viewport) {
  'worklet';

  return projectPolyline(points.concat(points[0]), camera, viewport);
}
