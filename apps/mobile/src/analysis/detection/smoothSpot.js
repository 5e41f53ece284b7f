/** Finds a ball on coarse carpet, where its outline is no stronger than the carpet's own edges. */

import { computeQuantile } from '../math/statistics';
import { MAGNITUDE_PER_LUMA, mapTileCircle, TILE_SIZE } from './gradientTile';

// Half-widths of two concentric squares: one inside the ball and one around it.
const INNER_RADII = 0.55;
const OUTER_RADII = 1.3;
const CENTER_STEP_CELLS = 2;
const RADIUS_STEP_CELLS = 2;
const MIN_SMOOTHNESS = 0.25;
const MIN_TEXTURE_MAGNITUDE = 4 * MAGNITUDE_PER_LUMA;
const TEXTURE_PROBE_STRIDE = 37;

/**
 * Entry (row, column) is the sum of the magnitudes above and left of that cell. They are limited to
 * `maxMagnitude`, so that a printed line or a putter's edge counts no more than the carpet.
 */
function createSummedAreaTable(magnitudes, maxMagnitude) {
  'worklet';

  const size = TILE_SIZE;
  const table = new Int32Array(size * size);
  for (let row = 1; row < size; row += 1) {
    let rowSum = 0;
    for (let index = row * size + 1, end = (row + 1) * size; index < end; index += 1) {
      const magnitude = magnitudes[index - size - 1];
      rowSum += magnitude < maxMagnitude ? magnitude : maxMagnitude;
      table[index] = table[index - size] + rowSum;
    }
  }
  return table;
}

/**
 * Returns the circle, in pixels, that is smoothest relative to its surroundings and comes within
 * `reach` cells of the tile's centre, or null.
 */
export function findSmoothSpot(tile, minRadius, maxRadius, reach) {
  'worklet';

  const size = TILE_SIZE;
  const probes = Array.from(
    { length: Math.floor((size * size) / TEXTURE_PROBE_STRIDE) },
    (_, index) => tile.magnitudes[index * TEXTURE_PROBE_STRIDE],
  );
  const textureMagnitude = computeQuantile(probes, 0.5);
  if (textureMagnitude < MIN_TEXTURE_MAGNITUDE) {
    return null;
  }
  const table = createSummedAreaTable(tile.magnitudes, textureMagnitude);
  const sumSquare = (center, half) => {
    const corner = center - half * size - half;
    const side = 2 * half + 1;
    const below = corner + side * size;
    return table[below + side] - table[below] - table[corner + side] + table[corner];
  };
  let best = null;
  let bestDifference = MIN_SMOOTHNESS * textureMagnitude;
  for (let radius = minRadius + 1; radius < maxRadius; radius += RADIUS_STEP_CELLS) {
    const inner = Math.round(INNER_RADII * radius);
    const outer = Math.round(OUTER_RADII * radius);
    const innerArea = (2 * inner + 1) ** 2;
    const ringArea = (2 * outer + 1) ** 2 - innerArea;
    for (let row = outer; row < size - outer - 1; row += CENTER_STEP_CELLS) {
      for (let column = outer; column < size - outer - 1; column += CENTER_STEP_CELLS) {
        const innerSum = sumSquare(row * size + column, inner);
        const ringMean = (sumSquare(row * size + column, outer) - innerSum) / ringArea;
        const difference = ringMean - innerSum / innerArea;
        if (
          difference > bestDifference &&
          Math.hypot(row - size / 2, column - size / 2) <= radius + reach
        ) {
          bestDifference = difference;
          best = { column, row, radius };
        }
      }
    }
  }
  return best === null ? null : mapTileCircle(tile, best.column, best.row, best.radius);
}
