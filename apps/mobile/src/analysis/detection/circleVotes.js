/**
 * Hough transform for circles. An edge votes toward each side on which the image is smooth,
 * whichever is brighter, so a ball is found in front of a white shoe and half hidden by the putter.
 */

import { MAGNITUDE_PER_LUMA, mapTileCircle, TILE_SIZE } from './gradientTile';

const MIN_EDGE_MAGNITUDE = 4 * MAGNITUDE_PER_LUMA;
const SMOOTH_SIDE_DISTANCE_CELLS = 2.5;
const MAX_SMOOTH_SIDE_RATIO = 0.5;
const MAX_VOTER_COUNT = 260;
const MIN_VOTES_PER_RADIUS_CELL = 0.9;
const MIN_VOTE_COUNT = 7;
const MIN_SEPARATION_CELLS = 2.5;
const BORDER_CELLS = 3;

/** Returns the strongest edge cells, each with the unit vector toward its smooth side. */
export function listVoters(tile) {
  'worklet';

  const { gradientsX, gradientsY, magnitudes } = tile;
  const size = TILE_SIZE;
  const end = size - BORDER_CELLS;
  const voters = [];
  for (let row = BORDER_CELLS; row < end; row += 1) {
    for (let column = BORDER_CELLS; column < end; column += 1) {
      const index = row * size + column;
      const magnitude = magnitudes[index];
      if (magnitude < MIN_EDGE_MAGNITUDE) {
        continue;
      }
      const unitX = gradientsX[index] / magnitude;
      const unitY = gradientsY[index] / magnitude;
      const across = unitX * unitX > 0.5 ? 1 : size;
      if (magnitude < magnitudes[index - across] || magnitude <= magnitudes[index + across]) {
        continue;
      }
      const side =
        Math.round(SMOOTH_SIDE_DISTANCE_CELLS * unitY) * size +
        Math.round(SMOOTH_SIDE_DISTANCE_CELLS * unitX);
      if (magnitudes[index + side] < MAX_SMOOTH_SIDE_RATIO * magnitude) {
        voters.push({ column, row, unitX, unitY, magnitude });
      }
      if (magnitudes[index - side] < MAX_SMOOTH_SIDE_RATIO * magnitude) {
        voters.push({ column, row, unitX: -unitX, unitY: -unitY, magnitude });
      }
    }
  }
  if (voters.length <= MAX_VOTER_COUNT) {
    return voters;
  }
  const sorted = new Int16Array(voters.map(voter => voter.magnitude)).sort();
  const minMagnitude = sorted[voters.length - MAX_VOTER_COUNT];
  return voters.filter(voter => voter.magnitude >= minMagnitude);
}

/** Each vote covers the four cells around its position. */
function findBestCenter(voters, radius) {
  'worklet';

  const size = TILE_SIZE;
  const votes = new Uint8Array(size * size);
  let bestIndex = 0;
  let voteCount = 0;
  for (let voterIndex = 0; voterIndex < voters.length; voterIndex += 1) {
    const voter = voters[voterIndex];
    const x = voter.column + radius * voter.unitX;
    const y = voter.row + radius * voter.unitY;
    if (x < 0 || y < 0 || x >= size - 1 || y >= size - 1) {
      continue;
    }
    let index = (y | 0) * size + (x | 0);
    for (let corner = 0; corner < 4; corner += 1) {
      const count = votes[index] + 1;
      votes[index] = count;
      if (count > voteCount) {
        voteCount = count;
        bestIndex = index;
      }
      index += corner === 1 ? size - 1 : 1;
    }
  }
  return { column: bestIndex % size, row: Math.floor(bestIndex / size), radius, voteCount };
}

/** Returns distinct circles of `minRadius` to `maxRadius` cells, in pixels, likeliest first. */
export function findVotedCircles(tile, voters, minRadius, maxRadius) {
  'worklet';

  const peaks = Array.from({ length: maxRadius - minRadius + 1 }, (_, index) =>
    findBestCenter(voters, minRadius + index),
  )
    .filter(
      peak => peak.voteCount >= Math.max(MIN_VOTE_COUNT, MIN_VOTES_PER_RADIUS_CELL * peak.radius),
    )
    .sort((a, b) => b.voteCount / Math.sqrt(b.radius) - a.voteCount / Math.sqrt(a.radius));
  const isNear = (a, b) => Math.hypot(a.column - b.column, a.row - b.row) < MIN_SEPARATION_CELLS;
  return peaks
    .filter((peak, index) => peaks.findIndex(other => isNear(peak, other)) === index)
    .map(peak => mapTileCircle(tile, peak.column, peak.row, peak.radius));
}
