/** Finds a ball on coarse carpet, where its outline is no stronger than the carpet's own edges. */

import { computeQuantile } from '../math/statistics';
import { MAGNITUDE_PER_LUMA, mapTileCircle, TILE_SIZE } from './gradientTile';

// One square lies inside the ball, and four small ones at its sides.
const INNER_HALF_WIDTH_RADII = 0.6;
const SIDE_HALF_WIDTH_CELLS = 2;
const CENTER_STEP_CELLS = 2;
const RADIUS_STEP_CELLS = 2;
const MIN_SMOOTHNESS = 0.25;
const OFF_CENTER_WEIGHT = 0.7;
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
  const averageSquare = (center, half) => {
    const corner = center - half * size - half;
    const side = 2 * half + 1;
    const below = corner + side * size;
    return (table[below + side] - table[below] - table[corner + side] + table[corner]) / side ** 2;
  };
  const minDifference = MIN_SMOOTHNESS * textureMagnitude;
  // The putter, which is also smooth, may cover one side.
  const measureSurroundings = (center, offset) =>
    [offset, -offset, offset * size, -offset * size]
      .map(step => averageSquare(center + step, SIDE_HALF_WIDTH_CELLS))
      .sort((a, b) => a - b)[1];
  let best = null;
  let bestScore = 0;
  for (let radius = minRadius + 1; radius < maxRadius; radius += RADIUS_STEP_CELLS) {
    const innerHalf = Math.round(INNER_HALF_WIDTH_RADII * radius - 0.5);
    const margin = Math.max(
      radius + 1 + SIDE_HALF_WIDTH_CELLS,
      Math.round(size / 2 - radius - reach),
    );
    for (let row = margin; row < size - margin - 1; row += CENTER_STEP_CELLS) {
      for (let column = margin; column < size - margin - 1; column += CENTER_STEP_CELLS) {
        const inner = averageSquare(row * size + column, innerHalf);
        if (textureMagnitude - inner < Math.max(minDifference, bestScore)) {
          continue;
        }
        const difference = measureSurroundings(row * size + column, radius + 1) - inner;
        const isCentral = Math.hypot(row - size / 2, column - size / 2) <= radius;
        const score = isCentral ? difference : OFF_CENTER_WEIGHT * difference;
        if (difference >= minDifference && score > bestScore) {
          bestScore = score;
          best = { column, row, radius };
        }
      }
    }
  }
  return best === null ? null : mapTileCircle(tile, best.column, best.row, best.radius);
}
