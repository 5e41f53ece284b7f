/** Finds the balls in one tile of the image, in steps that each fit in one frame's time budget. */

import { CONCLUSIVE_SUPPORT, findRoughOutline, verifyBall } from './ballVerification';
import { findVotedCircles, listVoters } from './circleVotes';
import { createGradientTile } from './gradientTile';
import { findSmoothSpot } from './smoothSpot';

const MAX_VOTED_CANDIDATE_COUNT = 3;

/**
 * @param {{x: number, y: number, cellPx: number, minRadius: number, maxRadius: number,
 *   reachPx: number}} area Radii are in cells. A ball counts when its outline comes within
 *   `reachPx` of (`x`, `y`).
 */
export function createTileScan(area) {
  'worklet';

  return { area, tile: null, voters: null, candidates: null, roughOutline: null, balls: [] };
}

function isInReach(area, circle) {
  'worklet';

  return Math.hypot(circle.x - area.x, circle.y - area.y) <= circle.radiusPx + area.reachPx;
}

function listCandidates(scan) {
  'worklet';

  const { area, tile, voters } = scan;
  const spot = findSmoothSpot(tile, area.minRadius, area.maxRadius, area.reachPx / area.cellPx);
  const circles = findVotedCircles(tile, voters, area.minRadius, area.maxRadius)
    .filter(circle => isInReach(area, circle))
    .slice(0, MAX_VOTED_CANDIDATE_COUNT);
  return spot === null ? circles : circles.slice(0, 1).concat([spot], circles.slice(1));
}

/** Runs the next step and returns whether `scan.balls` is complete. */
export function stepTileScan(scan, camera, image) {
  'worklet';

  const { area } = scan;
  if (scan.tile === null) {
    scan.tile = createGradientTile(image, area.x, area.y, area.cellPx);
    scan.voters = listVoters(scan.tile);
    return false;
  }
  if (scan.candidates === null) {
    scan.candidates = listCandidates(scan);
  } else if (scan.roughOutline === null) {
    const rough = findRoughOutline(camera, image, scan.candidates.shift());
    scan.roughOutline = rough !== null && isInReach(area, rough) ? rough : null;
  } else {
    const ball = verifyBall(camera, image, scan.roughOutline);
    scan.roughOutline = null;
    if (ball !== null && isInReach(area, ball)) {
      scan.balls.push(ball);
      if (ball.support >= CONCLUSIVE_SUPPORT) {
        scan.candidates = scan.candidates.filter(
          ({ x, y }) => Math.hypot(x - ball.x, y - ball.y) > ball.radiusPx,
        );
      }
    }
  }
  return scan.candidates.length === 0 && scan.roughOutline === null;
}
