/** Where the camera stands: behind the ball, beside the finish, and in between as the ball rolls. */

import {
  alignToHeading,
  getDistance,
  HOLE_POSITION,
  interpolateNumber,
  interpolatePoint,
} from '../plane';

// A slope of a few percent is invisible at its true angle.
const TILT_EXAGGERATION = 2.5;
const MIN_SPAN_M = 0.8;
const SPAN_GROWTH_FACTOR = 1.08;
const USABLE_WIDTH_FRACTION = 0.84;
const MIN_APPROACH_M = 1.5;

const MIN_OPEN_HEIGHT = 160;
const SKY_FRACTION = 0.17;
const FOREGROUND_FRACTION = 0.07;
const FOCAL_LENGTH_FACTOR = 1.6;

/**
 * Returns the viewport of a scene whose top and bottom are covered by other views.
 * @returns {import('./projection').Viewport}
 */
export function createViewport({ width, height, topInset, bottomInset }) {
  const openHeight = Math.max(MIN_OPEN_HEIGHT, height - topInset - bottomInset);
  const horizonY = Math.round(height - bottomInset - (1 - SKY_FRACTION) * openHeight);
  const nearY = height - bottomInset - FOREGROUND_FRACTION * openHeight;
  const focalLength = FOCAL_LENGTH_FACTOR * (nearY - horizonY);
  return { width, height, horizonY, nearY, focalLength, markerScale: 1 };
}

/** Returns the nearest point's depth over the farthest one's. Long putts get more of the screen. */
function getDepthRatio(spanM) {
  return 0.2 + 0.38 / (1 + spanM / 7);
}

/** Returns the closest camera on the lie's heading that shows `points`, centred on `centre`. */
function framePoints(points, centre, lie, viewport) {
  const { headingRad, surface } = lie;
  const aligned = points.map(point => alignToHeading(point, headingRad));
  const nearestY = Math.min(...aligned.map(point => point.y));
  const farthestY = Math.max(...aligned.map(point => point.y));
  const maxTangent = (USABLE_WIDTH_FRACTION * viewport.width) / 2 / viewport.focalLength;

  function createCamera(spanM) {
    const depthRatio = getDepthRatio(spanM);
    const nearDepthM = (spanM * depthRatio) / (1 - depthRatio);
    const spareM = spanM - (farthestY - nearestY);
    return {
      headingRad,
      x: alignToHeading(centre, headingRad).x,
      y: nearestY - spareM / 4 - nearDepthM,
      heightM: (nearDepthM * (viewport.nearY - viewport.horizonY)) / viewport.focalLength,
      crossGradient: TILT_EXAGGERATION * surface.gradient * Math.cos(headingRad),
    };
  }
  const showsAllPoints = camera =>
    aligned.every(point => Math.abs(point.x - camera.x) <= maxTangent * (point.y - camera.y));

  let spanM = Math.max(farthestY - nearestY, MIN_SPAN_M);
  while (!showsAllPoints(createCamera(spanM))) {
    spanM *= SPAN_GROWTH_FACTOR;
  }
  return createCamera(spanM);
}

/** Returns the camera behind `lie` that shows the hole and the whole of `path`. */
export function framePath(lie, path, viewport) {
  return framePoints([...path, HOLE_POSITION], HOLE_POSITION, lie, viewport);
}

/** Returns the camera that shows the hole, the end of `rollOut` and the ball's last approach. */
export function frameFinish(lie, rollOut, viewport) {
  const { path, end, missDistanceM } = rollOut;
  const approachM = Math.max(MIN_APPROACH_M, missDistanceM / 2);
  const approach = path.filter(point => getDistance(point, end) <= approachM);
  const centre = interpolatePoint(end, HOLE_POSITION, 0.5);
  return framePoints([...approach, HOLE_POSITION], centre, lie, viewport);
}

/** Orbits the hole from one camera to another, the shorter way round. */
export function interpolateCamera(from, to, fraction) {
  'worklet';

  const turnRad = to.headingRad - from.headingRad;
  return {
    headingRad: from.headingRad + fraction * Math.atan2(Math.sin(turnRad), Math.cos(turnRad)),
    x: interpolateNumber(from.x, to.x, fraction),
    y: interpolateNumber(from.y, to.y, fraction),
    heightM: interpolateNumber(from.heightM, to.heightM, fraction),
    crossGradient: interpolateNumber(from.crossGradient, to.crossGradient, fraction),
  };
}

/**
 * Returns the camera once `timeFraction` of `rollOut` has elapsed. Its offset from `ball` is
 * interpolated, so on screen the ball stays between its first and last positions.
 */
export function followBall(from, to, rollOut, ball, timeFraction) {
  'worklet';

  // The fraction of its distance that a uniformly slowing ball has covered.
  const fraction = timeFraction * (2 - timeFraction);
  const camera = interpolateCamera(from, to, fraction);
  const chordPoint = interpolatePoint(rollOut.path[0], rollOut.end, fraction);
  const offset = alignToHeading(
    { x: ball.x - chordPoint.x, y: ball.y - chordPoint.y },
    camera.headingRad,
  );
  return { ...camera, x: camera.x + offset.x, y: camera.y + offset.y };
}
