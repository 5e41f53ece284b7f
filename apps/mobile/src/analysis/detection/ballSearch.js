/**
 * Searches the guide box for the next ball. Its size at each position is known from an earlier
 * ball, and only tiles whose pixels changed are scanned again, so an empty green costs little.
 */

import { predictRadiusPx } from '../geometry/groundFrame';
import { listDiscPoints, readLumas } from '../image/lumaImage';
import { compareProbes } from '../image/probeChange';
import { CONCLUSIVE_SUPPORT } from './ballVerification';
import { createTileScan, stepTileScan } from './tileScan';

const RADIUS_CELLS = 6;
const TILE_PITCH_RADII = 5;
const TILE_REACH_RADII = 3.6;
const MAX_TILE_RING = 5;
const MIN_RADIUS_PX = 5;
const MAX_RADIUS_ERROR = 0.15;
// Relative to the last ball. The curved back of a mallet putter has less.
const MIN_SUPPORT_RATIO = 0.6;
const GUESSED_RADIUS_PX = 16;
const DEFAULT_BOX_RADII = 14;

const PROBE_COUNT = 48;
const MIN_CHANGED_PROBE_COUNT = 2;
const PROBED_TILES_PER_FRAME = 2;
// Between scans, for the battery.
const MIN_IDLE_FRAME_COUNT = 4;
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
 * Lays tiles over `guideBox` (null for the default), nearest to `point` first. Without `lastBall`
 * the size is a guess, and balls of up to nearly twice that size are found.
 */
export function createBallSearch(camera, guideBox, point, lastBall) {
  'worklet';

  const isSizeKnown = lastBall !== null;
  const reference = {
    x: point[0],
    y: point[1],
    radiusPx: isSizeKnown
      ? predictRadiusPx(camera, lastBall, point[0], point[1])
      : GUESSED_RADIUS_PX,
  };
  const sizePx = DEFAULT_BOX_RADII * reference.radiusPx;
  const box = guideBox ?? {
    x: point[0] - sizePx / 2,
    y: point[1] - sizePx / 2,
    width: sizePx,
    height: sizePx,
  };
  const minSupport = isSizeKnown ? MIN_SUPPORT_RATIO * lastBall.support : CONCLUSIVE_SUPPORT;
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
  return {
    box,
    reference,
    isSizeKnown,
    minSupport,
    tiles,
    nextTileIndex: 0,
    scan: null,
    scannedTile: null,
    idleFrameCount: 0,
    scanMs: -Infinity,
  };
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
  if (search.scannedTile !== tiles[0] && needsScan(tiles[0], image)) {
    return tiles[0];
  }
  search.idleFrameCount += 1;
  if (search.idleFrameCount <= MIN_IDLE_FRAME_COUNT) {
    return null;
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
  search.scannedTile = tile;
  search.idleFrameCount = 0;
  search.scan = createTileScan({
    x,
    y,
    cellPx: radiusPx / RADIUS_CELLS,
    minRadius: RADIUS_CELLS - 1,
    maxRadius: search.isSizeKnown ? RADIUS_CELLS + 1 : 2 * RADIUS_CELLS - 1,
    reachPx,
  });
}

/** Runs one frame's share. Returns a finished tile's ball nearest to the reference, or null. */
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
    Math.abs(ball.radiusPx / predictRadiusPx(camera, reference, ball.x, ball.y) - 1) <=
    MAX_RADIUS_ERROR;
  const balls = scan.balls
    .filter(
      ball =>
        isInBox(box, ball.x, ball.y, ball.radiusPx) || getDistancePx(ball) <= scan.area.reachPx,
    )
    .filter(ball => ball.support >= search.minSupport && (!search.isSizeKnown || hasBallSize(ball)))
    .sort((a, b) => getDistancePx(a) - getDistancePx(b));
  if (balls.length === 0) {
    return null;
  }
  // The next ball may rest in exactly this position, which the probes would not notice.
  search.scannedTile.lumas = null;
  return balls[0];
}
