/**
 * Finds what could be the moving ball in one frame: changed regions as wide as a ball with nothing
 * ahead or beside them. What lies behind is ignored, because blur and the putter are there.
 *
 * @typedef {{x: number, y: number, score: number, gain: number}} Blob The centre of the region's
 *   leading end, its likeness to a ball up to 1, and the exposure there.
 */

import { CENTER_ROW, COLUMN_STRIDE, createChangeMap, PADDING_CELLS } from './changeMap';
import { SECTION_COLUMN_COUNT } from './corridor';

const MAX_BLOB_COUNT = 5;
// Bounds the work when a person fills the corridor.
const MAX_SCORED_CELL_COUNT = 500;
const MIN_SCORE = 0.1;
const MIN_SEPARATION_CELLS = 3;

/** A cell's score is the mean change of the 3×3 cells at it, less that of nine cells around. */
function scoreCells(changeMap) {
  'worklet';

  const { changes } = changeMap;
  const indexes = changeMap.changedIndexes.slice(-MAX_SCORED_CELL_COUNT);
  const stride = COLUMN_STRIDE;
  const cells = [];
  for (let position = 0; position < indexes.length; position += 1) {
    const index = indexes[position];
    const ahead = index + 3 * stride;
    let sum = -changes[ahead - 2] - changes[ahead] - changes[ahead + 2];
    for (let center = index - stride; center <= index + stride; center += stride) {
      sum += changes[center - 1] + changes[center] + changes[center + 1];
      sum -= changes[center - 3] + changes[center + 3];
    }
    if (sum > 9 * MIN_SCORE) {
      cells.push({ column: (index / stride) | 0, row: index % stride, score: sum / 9 });
    }
  }
  return cells;
}

function removeNeighbors(cells, peak) {
  'worklet';

  const squaredSeparation = MIN_SEPARATION_CELLS * MIN_SEPARATION_CELLS;
  return cells.filter(cell => {
    const columnCount = cell.column - peak.column;
    const rowCount = cell.row - peak.row;
    return columnCount * columnCount + rowCount * rowCount > squaredSeparation;
  });
}

/** @returns {Blob[]} Best first. */
export function findMovingBlobs(scene, image) {
  'worklet';

  const changeMap = createChangeMap(scene, image);
  const blobs = [];
  let cells = scoreCells(changeMap);
  while (cells.length > 0 && blobs.length < MAX_BLOB_COUNT) {
    const peak = cells.reduce((best, cell) => (cell.score >= best.score ? cell : best));
    const columnIndex = peak.column - PADDING_CELLS;
    const column = scene.corridor.columns[columnIndex];
    blobs.push({
      x: column.x + (peak.row - CENTER_ROW) * column.stepX,
      y: column.y + (peak.row - CENTER_ROW) * column.stepY,
      score: peak.score,
      gain: changeMap.exposures[Math.floor(columnIndex / SECTION_COLUMN_COUNT)].gain,
    });
    cells = removeNeighbors(cells, peak);
  }
  return blobs;
}
