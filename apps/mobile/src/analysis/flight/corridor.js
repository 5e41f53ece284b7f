/**
 * The wedge of the image that a putt can cross, as columns of cells across the target line. A cell
 * is half as wide as the radius of a ball at its position, so a ball always covers as many cells.
 *
 * @typedef {object} Corridor
 * @property {{x: number, y: number, stepX: number, stepY: number, firstRow: number,
 *   lastRow: number}[]} columns Row 0 is at (`x`, `y`), on the line.
 * @property {[number, number][][]} probeSections Points that measure exposure and noise, for each
 *   run of `SECTION_COLUMN_COUNT` columns.
 */

import { BALL_RADIUS_M, DEGREES_PER_RADIAN } from '../geometry/cameraModel';
import { mapGroundToPixel, predictRadiusPx } from '../geometry/groundFrame';

export const MAX_START_ANGLE_DEG = 20;
const CELLS_PER_RADIUS = 2;
export const MAX_ROW = 22;
export const SECTION_COLUMN_COUNT = 36;

const MAX_COLUMN_COUNT = 4 * SECTION_COLUMN_COUNT;
const COLUMNS_BEHIND_BALL = 2;
const MARGIN_ROWS = 5;
const MIN_RADIUS_PX = 4;
const DIRECTION_STEP_M = 0.02;
const PROBE_ROWS = [-13, 5, -9, 9, -5, 13];

function getImageAngleRad(groundFrame, ball, startAngleDeg) {
  'worklet';

  const lateralM = DIRECTION_STEP_M * Math.tan(startAngleDeg / DEGREES_PER_RADIAN);
  const pixel = mapGroundToPixel(groundFrame, DIRECTION_STEP_M, lateralM, BALL_RADIUS_M);
  return Math.atan2(pixel[1] - ball.y, pixel[0] - ball.x);
}

/** Narrows `column` to the rows whose coordinate `start + row * step` lies within `size`. */
function clipColumn(column, start, step, size) {
  'worklet';

  const rowAtStart = (1 - start) / step;
  const rowAtEnd = (size - 1 - start) / step;
  column.firstRow = Math.max(column.firstRow, Math.ceil(Math.min(rowAtStart, rowAtEnd)));
  column.lastRow = Math.min(column.lastRow, Math.floor(Math.max(rowAtStart, rowAtEnd)));
}

function listProbeSections(columns) {
  'worklet';

  const probes = columns.map((column, index) => {
    const row = PROBE_ROWS[index % PROBE_ROWS.length];
    return [column.x + row * column.stepX, column.y + row * column.stepY];
  });
  // A short last section borrows probes from the one before it.
  return Array.from({ length: Math.ceil(columns.length / SECTION_COLUMN_COUNT) }, (_, section) =>
    probes.slice(0, (section + 1) * SECTION_COLUMN_COUNT).slice(-SECTION_COLUMN_COUNT),
  );
}

/** @returns {Corridor} */
export function createCorridor(groundFrame, ball) {
  'worklet';

  const { camera } = groundFrame;
  const lineRad = getImageAngleRad(groundFrame, ball, 0);
  const getSpread = angleDeg =>
    Math.abs(Math.tan(getImageAngleRad(groundFrame, ball, angleDeg) - lineRad));
  const spread = Math.max(getSpread(-MAX_START_ANGLE_DEG), getSpread(MAX_START_ANGLE_DEG));
  const cos = Math.cos(lineRad);
  const sin = Math.sin(lineRad);
  const radiusPerPx = predictRadiusPx(camera, ball, ball.x + cos, ball.y + sin) - ball.radiusPx;

  const columns = [];
  let distancePx = (-COLUMNS_BEHIND_BALL * ball.radiusPx) / CELLS_PER_RADIUS;
  while (columns.length < MAX_COLUMN_COUNT) {
    const x = ball.x + distancePx * cos;
    const y = ball.y + distancePx * sin;
    const radiusPx = ball.radiusPx + distancePx * radiusPerPx;
    const isInImage = x > 1 && x < camera.width - 1 && y > 1 && y < camera.height - 1;
    if (!isInImage || radiusPx < MIN_RADIUS_PX) {
      break;
    }
    const cellPx = radiusPx / CELLS_PER_RADIUS;
    const lastRow = Math.min(
      MAX_ROW,
      MARGIN_ROWS + Math.ceil((Math.max(0, distancePx) * spread) / cellPx),
    );
    const column = { x, y, stepX: -sin * cellPx, stepY: cos * cellPx, firstRow: -lastRow, lastRow };
    clipColumn(column, x, column.stepX, camera.width);
    clipColumn(column, y, column.stepY, camera.height);
    columns.push(column);
    distancePx += cellPx;
  }
  return { columns, probeSections: listProbeSections(columns) };
}
