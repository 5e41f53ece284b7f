/**
 * Searches the guide box for the next ball. Its size at each position is known from an earlier
 * ball, and only tiles whose pixels changed are scanned again, so an empty green costs little.
 */

import { predictRadiusPx } from '../geometry/groundFrame';
import { listDiscPoints, readLumas } from '../image/lumaImage';
import { compareProbes } from '../image/probeChange';
import { createTileScan, stepTileScan } from './tileScan';

const RADIUS_CELLS = 6;
const TILE_PITCH_RADII = 5;
const TILE_REACH_RADII = 3.6;
const MAX_TILE_RING = 5;
const MIN_RADIUS_PX = 5;
const MAX_RADIUS_ERROR = 0.15;
// More than the round toe of a shoe has.
const MIN_UNKNOWN_SIZE_SUPPORT = 0.65;

const PROBE_COUNT = 56;
const MIN_CHANGED_PROBE_COUNT = 2;
const PROBED_TILES_PER_FRAME = 3;
const MIN_RESCAN_INTERVAL_MS = 150;
// An unchanged tile is also scanned now and then, in case the ball fell between its probes.
const IDLE_SCAN_INTERVAL_MS = 500;

function isInBox(box, x, y, marginPx) {
  'worklet';

  const isInRange = (value, start, size) =>
    value >= start - marginPx && value <= start + size + marginPx;
  return isInRange(x, box.x, box.width) && isInRange(y, box.y, box.height);
}

/**
 * Lays tiles over `box`, nearest to `reference` first. Unless `isSizeKnown`, the radius of
 * `reference` is a guess, and balls of up to nearly twice that size are found.
 */
export function createBallSearch(camera, box, reference, isSizeKnown) {
  'worklet';

  const pitchPx = TILE_PITCH_RADII * reference.radiusPx;
  const tiles = [];
  for (let row = -MAX_TILE_RING; row <= MAX_TILE_RING; row += 1) {
    for (let column = -MAX_TILE_RING; column <= MAX_TILE_RING; column += 1) {
      const x = reference.x + column * pitchPx;
      const y = reference.y + row * pitchPx;
      const distance = Math.hypot(row, column);
      const radiusPx = predictRadiusPx(camera, reference, x, y);
      if (distance === 0 || (radiusPx >= MIN_RADIUS_PX && isInBox(box, x, y, pitchPx / 2))) {
        tiles.push({ x, y, radiusPx, distance, probes: null, lumas: null, scanMs: -Infinity });
      }
    }
  }
  tiles.sort((a, b) => a.distance - b.distance);
  return { box, reference, isSizeKnown, tiles, nextTileIndex: 0, scan: null, scanMs: -Infinity };
}

function needsScan(tile, image) {
  'worklet';

  if (image.timestampMs - tile.scanMs < MIN_RESCAN_INTERVAL_MS) {
    return false;
  }
  return (
    tile.lumas === null ||
    compareProbes(tile.lumas, readLumas(image, tile.probes)).changedCount >= MIN_CHANGED_PROBE_COUNT
  );
}

/** The first tile, where the ball is usually put, may take every other turn. */
function selectTile(search, image) {
  'worklet';

  const { tiles } = search;
  if (tiles[0].scanMs < search.scanMs && needsScan(tiles[0], image)) {
    return tiles[0];
  }
  for (let count = 0; count < PROBED_TILES_PER_FRAME; count += 1) {
    const tile = tiles[search.nextTileIndex];
    search.nextTileIndex = (search.nextTileIndex + 1) % tiles.length;
    if (needsScan(tile, image)) {
      return tile;
    }
  }
  return image.timestampMs - search.scanMs < IDLE_SCAN_INTERVAL_MS
    ? null
    : tiles.reduce((oldest, other) => (other.scanMs < oldest.scanMs ? other : oldest));
}

function startScan(search, tile, image) {
  'worklet';

  const { x, y, radiusPx } = tile;
  const reachPx = TILE_REACH_RADII * radiusPx;
  tile.probes = tile.probes ?? listDiscPoints(x, y, reachPx, PROBE_COUNT);
  tile.lumas = readLumas(image, tile.probes);
  tile.scanMs = image.timestampMs;
  search.scanMs = image.timestampMs;
  search.scan = createTileScan({
    x,
    y,
    cellPx: radiusPx / RADIUS_CELLS,
    minRadius: RADIUS_CELLS - 1,
    maxRadius: search.isSizeKnown ? RADIUS_CELLS + 1 : 2 * RADIUS_CELLS - 1,
    reachPx,
  });
}

/** Runs one frame's share. Returns the ball nearest to the reference in a finished tile, or null. */
export function stepBallSearch(search, camera, image) {
  'worklet';

  if (search.scan === null) {
    const tile = selectTile(search, image);
    if (tile === null) {
      return null;
    }
    startScan(search, tile, image);
  }
  const { scan, reference, box } = search;
  if (!stepTileScan(scan, camera, image)) {
    return null;
  }
  search.scan = null;
  const getDistancePx = ball => Math.hypot(ball.x - reference.x, ball.y - reference.y);
  const hasBallSize = ball =>
    search.isSizeKnown
      ? Math.abs(ball.radiusPx / predictRadiusPx(camera, reference, ball.x, ball.y) - 1) <=
        MAX_RADIUS_ERROR
      : ball.support >= MIN_UNKNOWN_SIZE_SUPPORT;
  const balls = scan.balls
    .filter(
      ball =>
        isInBox(box, ball.x, ball.y, ball.radiusPx) || getDistancePx(ball) <= scan.area.reachPx,
    )
    .filter(hasBallSize)
    .sort((a, b) => getDistancePx(a) - getDistancePx(b));
  return balls[0] ?? null;
}
