/** Path data of the hole, the flag and the ball. */

import { BALL_RADIUS_M } from '../../../analysis/geometry/cameraModel';
import { HOLE_RADIUS_M } from '../../puttMetrics';
import { HOLE_POSITION } from '../plane';
import { formatEllipse, formatPolygon } from './pathData';
import { projectPoint } from './projection';

const FLAGSTICK_HEIGHT_M = 0.62;
// From a higher camera, markers are enlarged in proportion so that they stay legible.
const TRUE_SIZE_CAMERA_HEIGHT_M = 1;
const MIN_DISC_ASPECT_RATIO = 0.38;
const MIN_BALL_RADIUS = 4;
const DROP_DEPTH_IN_RADII = 3.4;

const UNIT_CIRCLE = Array.from({ length: 24 }, (_, index) => ({
  x: Math.cos((index * Math.PI) / 12),
  y: Math.sin((index * Math.PI) / 12),
}));

const toPoints = pairs => pairs.map(([x, y]) => ({ x, y }));

// In heights of the flagstick, from its foot; y points down the screen.
const FLAGSTICK = toPoints([
  [-0.011, 0],
  [-0.011, -1],
  [0.011, -1],
  [0.011, 0],
]);
const FLAGSTICK_SHADOW = toPoints([
  [0, -0.006],
  [0.5, 0.05],
  [0.62, 0.085],
  [0.4, 0.058],
  [0, 0.008],
]);

/** Returns the part of a waving pennant between two fractions of its length. */
function createPennant(startFraction, endFraction) {
  const fractions = Array.from(
    { length: 9 },
    (_, index) => startFraction + ((endFraction - startFraction) * index) / 8,
  );
  const createEdge = side =>
    fractions.map(fraction => ({
      x: 0.011 + 0.34 * fraction,
      y: -0.87 + side * 0.12 * (1 - fraction) + 0.016 * Math.sin(2 * Math.PI * fraction),
    }));
  return [...createEdge(-1), ...createEdge(1).reverse()];
}

const FLAG = createPennant(0, 1);
const FLAG_FOLD = createPennant(0.3, 0.62);

export function getMagnification(camera, viewport) {
  'worklet';

  return (viewport.markerScale * camera.heightM) / TRUE_SIZE_CAMERA_HEIGHT_M;
}

/** Returns the screen ellipse of a disc on the surface, which is never drawn below its true size. */
function projectDisc(position, radiusM, camera, viewport) {
  'worklet';

  const { x, y, scale } = projectPoint(position, camera, viewport);
  const radiusX = scale * radiusM * Math.max(1, getMagnification(camera, viewport));
  const foreshortening = (scale * camera.heightM) / viewport.focalLength;
  const radiusY = radiusX * Math.max(MIN_DISC_ASPECT_RATIO, foreshortening);
  return { x, y, radiusX, radiusY, isVisible: scale > 0 && y < viewport.height };
}

export function drawDisc(position, radiusM, camera, viewport) {
  'worklet';

  const { x, y, radiusX, radiusY, isVisible } = projectDisc(position, radiusM, camera, viewport);
  return isVisible ? formatEllipse(x, y, radiusX, radiusY) : '';
}

export function drawHole(camera, viewport) {
  'worklet';

  const { x, y, radiusX, radiusY } = projectDisc(HOLE_POSITION, HOLE_RADIUS_M, camera, viewport);
  const { scale } = projectPoint(HOLE_POSITION, camera, viewport);
  const height = scale * FLAGSTICK_HEIGHT_M * getMagnification(camera, viewport);
  const drawShape = points =>
    formatPolygon(points.map(point => ({ x: x + height * point.x, y: y + height * point.y })));
  return {
    cupWall: formatEllipse(x, y, radiusX, radiusY),
    cupDepth: formatEllipse(x, y + 0.22 * radiusY, 0.88 * radiusX, 0.72 * radiusY),
    flagstickShadow: drawShape(FLAGSTICK_SHADOW),
    flagstick: drawShape(FLAGSTICK),
    flag: drawShape(FLAG),
    flagFold: drawShape(FLAG_FOLD),
  };
}

/** Draws the ball in three tones. As `dropFraction` nears 1 it sinks behind the near rim. */
export function drawBall(position, dropFraction, camera, viewport) {
  'worklet';

  const footprint = projectDisc(position, BALL_RADIUS_M, camera, viewport);
  if (!footprint.isVisible || dropFraction >= 1) {
    return {};
  }
  const { x, y, radiusY } = footprint;
  const radius = Math.max(MIN_BALL_RADIUS, footprint.radiusX);
  const cup = projectDisc(HOLE_POSITION, HOLE_RADIUS_M, camera, viewport);
  const isDropping = dropFraction > 0;
  const centreY = y + radius * (DROP_DEPTH_IN_RADII * dropFraction * dropFraction - 0.8);

  const getRimY = screenX => {
    const offset = Math.min(1, Math.abs(screenX - cup.x) / cup.radiusX);
    return cup.y + cup.radiusY * Math.sqrt(1 - offset * offset);
  };
  // A smaller tone lies closer to the light, at the upper left.
  const drawTone = size =>
    formatPolygon(
      UNIT_CIRCLE.map(point => {
        const pointX = x + radius * (size * point.x - 0.55 * (1 - size));
        const pointY = centreY + radius * (size * point.y - 0.7 * (1 - size));
        return { x: pointX, y: isDropping ? Math.min(pointY, getRimY(pointX)) : pointY };
      }),
    );
  return {
    ballShadow: isDropping ? '' : formatEllipse(x + 0.5 * radius, y, 1.15 * radius, 0.8 * radiusY),
    ballShade: drawTone(1),
    ballMidtone: drawTone(0.87),
    ballHighlight: drawTone(0.66),
  };
}
