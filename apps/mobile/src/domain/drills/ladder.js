/**
 * The Ladder drill: after a baseline putt, each putt must roll a little farther than the previous
 * one. Distance is proportional to the square of the speed on any surface, so the ratio of two
 * distances needs no calibration.
 */

export const LADDER_STEP_COUNT = 8;
export const LADDER_STEP_RANGE_PCT = { min: 5, max: 25 };

const PUTT_COUNT = LADDER_STEP_COUNT + 1;

const computeDistanceRatio = (putt, referencePutt) => (putt.speedMps / referencePutt.speedMps) ** 2;

function judgeStep(putt, previousPutt) {
  if (!previousPutt) {
    return { outcome: 'baseline', stepPct: null };
  }
  const stepPct = Math.round(100 * (computeDistanceRatio(putt, previousPutt) - 1));
  if (stepPct < LADDER_STEP_RANGE_PCT.min) {
    return { outcome: 'stepTooSmall', stepPct };
  }
  return { outcome: stepPct > LADDER_STEP_RANGE_PCT.max ? 'stepTooLarge' : 'hit', stepPct };
}

export function evaluateLadder(putts) {
  const attempts = putts.slice(0, PUTT_COUNT).map((putt, index) => ({
    puttId: putt.id,
    relativeDistance: computeDistanceRatio(putt, putts[0]),
    ...judgeStep(putt, putts[index - 1]),
  }));
  return {
    attempts,
    score: attempts.filter(({ outcome }) => outcome === 'hit').length,
    remainingCount: PUTT_COUNT - attempts.length,
  };
}
