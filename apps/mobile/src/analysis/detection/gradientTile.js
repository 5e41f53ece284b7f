/**
 * A square of the image, resampled so that a ball is a few cells wide, with its Sobel gradients.
 *
 * @typedef {object} GradientTile
 * @property {number} left Pixel position of the centre of cell (0, 0), with `top`.
 * @property {number} top
 * @property {number} cellPx
 * @property {Int16Array} gradientsX By rows, as are `gradientsY` and `magnitudes`.
 * @property {Int16Array} gradientsY
 * @property {Int16Array} magnitudes
 */

export const TILE_SIZE = 48;
// Each cell sums four pixels, and the Sobel weights sum to four.
export const MAGNITUDE_PER_LUMA = 16;

function sampleCells(image, left, top, cellPx) {
  'worklet';

  const { pixels, offset, rowStride } = image;
  const size = TILE_SIZE;
  const right = Math.floor(cellPx / 2);
  const down = right * rowStride;
  const getStart = (position, first, end) =>
    Math.min(Math.max(Math.floor(position - right / 2), first), end - 1 - right);
  const columns = Array.from({ length: size }, (_, column) =>
    getStart(left + column * cellPx, 0, image.width),
  );
  const cells = new Int16Array(size * size);
  for (let row = 0; row < size; row += 1) {
    const rowStart = offset + rowStride * getStart(top + row * cellPx, image.top, image.bottom);
    for (let column = 0; column < size; column += 1) {
      const index = rowStart + columns[column];
      cells[row * size + column] =
        pixels[index] + pixels[index + right] + pixels[index + down] + pixels[index + down + right];
    }
  }
  return cells;
}

/** @returns {GradientTile} The tile centred on (`x`, `y`). Border cells have no gradient. */
export function createGradientTile(image, x, y, cellPx) {
  'worklet';

  const size = TILE_SIZE;
  const { sqrt } = Math;
  const left = Math.floor(x - (size / 2) * cellPx) + 0.5;
  const top = Math.floor(y - (size / 2) * cellPx) + 0.5;
  const cells = sampleCells(image, left, top, cellPx);
  const gradientsX = new Int16Array(size * size);
  const gradientsY = new Int16Array(size * size);
  const magnitudes = new Int16Array(size * size);
  for (let row = 1; row < size - 1; row += 1) {
    let leftSum = 0;
    let middleSum = 0;
    let leftRise = 0;
    let middleRise = 0;
    for (let column = 0; column < size; column += 1) {
      const index = row * size + column;
      const above = cells[index - size];
      const below = cells[index + size];
      const rightSum = above + 2 * cells[index] + below;
      if (column >= 2) {
        const gradientX = rightSum - leftSum;
        const gradientY = leftRise + 2 * middleRise + below - above;
        gradientsX[index - 1] = gradientX;
        gradientsY[index - 1] = gradientY;
        magnitudes[index - 1] = sqrt(gradientX * gradientX + gradientY * gradientY) | 0;
      }
      leftSum = middleSum;
      middleSum = rightSum;
      leftRise = middleRise;
      middleRise = below - above;
    }
  }
  return { left, top, cellPx, gradientsX, gradientsY, magnitudes };
}

/** Converts a circle in cells of `tile` to pixels. */
export function mapTileCircle(tile, column, row, radius) {
  'worklet';

  const { left, top, cellPx } = tile;
  return { x: left + column * cellPx, y: top + row * cellPx, radiusPx: radius * cellPx };
}
