/** Finds a ball of unknown size at a tapped point, by scanning tiles of several scales. */

import { CONCLUSIVE_SUPPORT } from './ballVerification';
import { createTileScan, stepTileScan } from './tileScan';

// Likeliest scale first. Together they cover radii of 5 to 88 pixels.
const CELL_SIZES_PX = [2.8, 1.7, 4.7, 1, 8];
const MIN_RADIUS_CELLS = 5;
const MAX_RADIUS_CELLS = 11;
const TAP_REACH_PX = 14;

function containsPoint(ball, point) {
  'worklet';

  return Math.hypot(ball.x - point[0], ball.y - point[1]) <= ball.radiusPx;
}

function isConclusive(ball, point) {
  'worklet';

  return ball !== null && ball.support >= CONCLUSIVE_SUPPORT && containsPoint(ball, point);
}

/** `knownBall` is an outline that was found earlier, or null. */
export function createBallLock(point, knownBall) {
  'worklet';

  return {
    point,
    scanCount: 0,
    scan: null,
    ball: isConclusive(knownBall, point) ? knownBall : null,
  };
}

/** Runs one frame's share and returns whether the lock is finished; `lock.ball` is the result. */
export function stepBallLock(lock, camera, image) {
  'worklet';

  const [x, y] = lock.point;
  if (isConclusive(lock.ball, lock.point)) {
    return true;
  }
  if (lock.scan === null) {
    lock.scan = createTileScan({
      x,
      y,
      cellPx: CELL_SIZES_PX[lock.scanCount],
      minRadius: MIN_RADIUS_CELLS,
      maxRadius: MAX_RADIUS_CELLS,
      reachPx: TAP_REACH_PX,
    });
  }
  const { balls } = lock.scan;
  if (stepTileScan(lock.scan, camera, image)) {
    lock.scan = null;
    lock.scanCount += 1;
  }
  const getScore = ball => ball.score * (containsPoint(ball, lock.point) ? 1 : 0.5);
  lock.ball = balls.reduce(
    (best, ball) => (best === null || getScore(ball) > getScore(best) ? ball : best),
    lock.ball,
  );
  // A partial outline at the tap is enough, because the resting ball's later fits correct it.
  const isFound = lock.ball !== null && containsPoint(lock.ball, lock.point);
  return (
    isConclusive(lock.ball, lock.point) ||
    (isFound && lock.scan === null) ||
    lock.scanCount === CELL_SIZES_PX.length
  );
}
