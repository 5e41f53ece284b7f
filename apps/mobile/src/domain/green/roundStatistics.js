/** Scores of an 18-hole round, and statistics of a practice round. */

import { getExpectedPutts } from '../puttingBaselines';
import { computeMean } from '../statistics';
import { HOLE_COUNT } from './createRound';
import { isHoleComplete } from './roundRules';
import { getMissDirection } from './strokes';

export const MISS_DIRECTIONS = ['short', 'long', 'left', 'right'];

function computePercentage(count, totalCount) {
  return totalCount === 0 ? 0 : (100 * count) / totalCount;
}

/** Returns the score of `hole`, in which a conceded tap-in counts as one putt. */
export function countHolePutts(hole) {
  return hole.puttIds.length + (hole.isConceded ? 1 : 0);
}

export function countPutts(holes) {
  return holes.reduce((sum, hole) => sum + countHolePutts(hole), 0);
}

/** Summarizes an 18-hole round, finished or not. */
export function summarizeRound({ holes }) {
  const completeHoles = holes.filter(isHoleComplete);
  const scores = completeHoles.map(countHolePutts);
  const puttCount = countPutts(holes);
  return {
    puttCount,
    frontNinePuttCount: countPutts(holes.slice(0, HOLE_COUNT / 2)),
    backNinePuttCount: countPutts(holes.slice(HOLE_COUNT / 2)),
    completeHoleCount: completeHoles.length,
    holedPct: computePercentage(holes.filter(hole => hole.holed).length, puttCount),
    meanPuttCount: computeMean(scores),
    onePuttCount: scores.filter(score => score === 1).length,
    threePuttCount: scores.filter(score => score >= 3).length,
  };
}

/**
 * Returns how many putts fewer than `baseline` the complete holes took. A hole that ended at the
 * putt limit is charged one more putt, the fewest that could have finished it.
 */
export function computeStrokesGained({ holes }, baseline) {
  return holes.filter(isHoleComplete).reduce((sum, hole) => {
    const puttCount = countHolePutts(hole) + (hole.holed ? 0 : 1);
    return sum + getExpectedPutts(hole.distanceM, baseline) - puttCount;
  }, 0);
}

/** Summarizes practice strokes. `meanMissM` is null when none missed. */
export function summarizeStrokes(strokes) {
  const misses = strokes.filter(stroke => !stroke.rollOut.isHoled);
  const directions = misses.map(stroke => getMissDirection(stroke));
  const holedCount = strokes.length - misses.length;
  return {
    puttCount: strokes.length,
    holedCount,
    holedPct: computePercentage(holedCount, strokes.length),
    meanMissM: computeMean(misses.map(stroke => stroke.rollOut.missDistanceM)),
    missCounts: Object.fromEntries(
      MISS_DIRECTIONS.map(name => [name, directions.filter(other => other === name).length]),
    ),
  };
}
