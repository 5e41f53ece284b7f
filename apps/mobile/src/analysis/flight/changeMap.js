/**
 * Marks the corridor's cells that differ from the background in a way that a ball can.
 *
 * @typedef {object} PuttScene What is known when the ball leaves.
 * @property {import('../geometry/groundFrame').GroundFrame} groundFrame
 * @property {import('../outline/circleFit').CircleFit} ball At rest.
 * @property {import('../image/lumaImage').LumaImage} background
 * @property {import('./corridor').Corridor} corridor
 * @property {number[][]} probeLumas The background at the corridor's probes.
 * @property {number} groundLuma Stands in for the ground that the resting ball hides.
 * @property {number} ballLuma
 */

import { listDiscPoints, readLumas } from '../image/lumaImage';
import { compareProbes } from '../image/probeChange';
import { computeQuantile } from '../math/statistics';
import { createCorridor, MAX_ROW, SECTION_COLUMN_COUNT } from './corridor';

// Empty cells around the corridor, so that a neighbourhood needs no bounds check.
export const PADDING_CELLS = 3;
export const CENTER_ROW = MAX_ROW + PADDING_CELLS;
export const COLUMN_STRIDE = 2 * CENTER_ROW + 1;

const DISC_PROBE_COUNT = 40;
const BALL_PROBE_RADII = 0.85;
const GROUND_PROBE_RADII = 4;
const HIDDEN_GROUND_RADII = 1.1;
const BALL_LUMA_QUANTILE = 0.6;
// A pixel that darkens to less than this share of the ball's luma is shadow.
const SHADOW_RATIO = 0.9;
const FULL_CHANGE_THRESHOLDS = 2;

/** @returns {PuttScene} */
export function createPuttScene(groundFrame, ball, background) {
  'worklet';

  const corridor = createCorridor(groundFrame, ball);
  const readDisc = radii =>
    readLumas(background, listDiscPoints(ball.x, ball.y, radii * ball.radiusPx, DISC_PROBE_COUNT));
  return {
    groundFrame,
    ball,
    background,
    corridor,
    probeLumas: corridor.probeSections.map(points => readLumas(background, points)),
    groundLuma: computeQuantile(readDisc(GROUND_PROBE_RADII), 0.5),
    ballLuma: computeQuantile(readDisc(BALL_PROBE_RADII), BALL_LUMA_QUANTILE),
  };
}

/**
 * @returns {{changes: Float32Array, changedIndexes: number[], exposures: object[]}} The change of
 *   each cell from 0 to 1, the indexes of the changed cells from near to far, and the result of
 *   `compareProbes` for each section.
 */
export function createChangeMap(scene, image) {
  'worklet';

  const { pixels, offset, rowStride } = image;
  const { groundLuma, corridor } = scene;
  const { x: ballX, y: ballY } = scene.ball;
  const shadowLuma = SHADOW_RATIO * scene.ballLuma;
  const backgroundPixels = scene.background.pixels;
  const hiddenRadiusPx = HIDDEN_GROUND_RADII * scene.ball.radiusPx;
  const exposures = corridor.probeSections.map((points, section) =>
    compareProbes(scene.probeLumas[section], readLumas(image, points)),
  );
  const changes = new Float32Array((corridor.columns.length + 2 * PADDING_CELLS) * COLUMN_STRIDE);
  const changedIndexes = [];

  for (let columnIndex = 0; columnIndex < corridor.columns.length; columnIndex += 1) {
    const column = corridor.columns[columnIndex];
    const { x: lineX, y: lineY, stepX, stepY, lastRow } = column;
    const { gain, thresholdLuma } = exposures[Math.floor(columnIndex / SECTION_COLUMN_COUNT)];
    const crossesBall = Math.hypot(lineX - ballX, lineY - ballY) < hiddenRadiusPx;
    // Unchanged ground is read in every other row; a change goes back for the row that was skipped.
    let row = column.firstRow;
    let hasSkippedRow = false;
    let denseEndRow = row;
    while (row <= lastRow) {
      const x = lineX + row * stepX;
      const y = lineY + row * stepY;
      const pixelIndex = offset + (y | 0) * rowStride + (x | 0);
      const isHidden = crossesBall && Math.hypot(x - ballX, y - ballY) < hiddenRadiusPx;
      const difference =
        pixels[pixelIndex] - gain * (isHidden ? groundLuma : backgroundPixels[pixelIndex]);
      if (
        difference > thresholdLuma ||
        (difference < -thresholdLuma && pixels[pixelIndex] > gain * shadowLuma)
      ) {
        denseEndRow = row + 1;
        if (hasSkippedRow) {
          hasSkippedRow = false;
          row -= 1;
          continue;
        }
        const cellIndex = (columnIndex + PADDING_CELLS) * COLUMN_STRIDE + CENTER_ROW + row;
        changes[cellIndex] = Math.min(
          1,
          Math.abs(difference) / (FULL_CHANGE_THRESHOLDS * thresholdLuma),
        );
        changedIndexes.push(cellIndex);
      }
      hasSkippedRow = row >= denseEndRow;
      row += hasSkippedRow ? 2 : 1;
    }
  }
  return { changes, changedIndexes, exposures };
}
