/** Finds a ball on coarse carpet, where its outline is no stronger than the carpet's own edges. */

import { MAGNITUDE_PER_LUMA, mapTileCircle, TILE_SIZE } from './gradientTile';

// Half-widths of two concentric squares: one inside the ball and one around it.
const INNER_RADII = 0.55;
const OUTER_RADII = 1.3;
const CENTER_STEP_CELLS = 2;
const RADIUS_STEP_CELLS = 2;
const MIN_ROUGHNESS_RATIO = 1.6;

/** Entry (row, column) of the table is the sum of the magnitudes above and left of that cell. */
function createSummedAreaTable(magnitudes) {
  'worklet';

  const size = TILE_SIZE;
  const table = new Int32Array(size * size);
  for (let row = 1; row < size; row += 1) {
    let rowSum = 0;
    for (let index = row * size + 1, end = (row + 1) * size; index < end; index += 1) {
      rowSum += magnitudes[index - size - 1];
      table[index] = table[index - size] + rowSum;
    }
  }
  return table;
}

/** Returns the circle, in pixels, that is smoothest relative to its surroundings, or null. */
export function findSmoothSpot(tile, minRadius, maxRadius) {
  'worklet';

  const size = TILE_SIZE;
  const table = createSummedAreaTable(tile.magnitudes);
  const sumSquare = (center, half) => {
    const corner = center - half * size - half;
    const side = 2 * half + 1;
    const below = corner + side * size;
    return table[below + side] - table[below] - table[corner + side] + table[corner];
  };
  let best = null;
  let bestRatio = MIN_ROUGHNESS_RATIO;
  for (let radius = minRadius + 1; radius < maxRadius; radius += RADIUS_STEP_CELLS) {
    const inner = Math.round(INNER_RADII * radius);
    const outer = Math.round(OUTER_RADII * radius);
    const innerArea = (2 * inner + 1) ** 2;
    const ringArea = (2 * outer + 1) ** 2 - innerArea;
    for (let row = outer; row < size - outer - 1; row += CENTER_STEP_CELLS) {
      for (let column = outer; column < size - outer - 1; column += CENTER_STEP_CELLS) {
        const innerSum = sumSquare(row * size + column, inner);
        const ringMean = (sumSquare(row * size + column, outer) - innerSum) / ringArea;
        const ratio = ringMean / (innerSum / innerArea + MAGNITUDE_PER_LUMA);
        if (ratio > bestRatio) {
          bestRatio = ratio;
          best = { column, row, radius };
        }
      }
    }
  }
  return best === null ? null : mapTileCircle(tile, best.column, best.row, best.radius);
}
