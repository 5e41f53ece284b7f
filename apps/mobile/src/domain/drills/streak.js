/** The Streak drill: the longest run of putts that would be holed, until the third miss. */

import { findIdealPutt } from '../green/idealPutt';
import { createSurface, simulateRollOut } from '../green/rollOut';
import { DEFAULT_STIMP_FT, METRES_PER_FOOT, toRadians } from '../puttMetrics';

export const STREAK_DISTANCE_M = 5 * METRES_PER_FOOT;
export const STREAK_MISS_LIMIT = 3;

// Every putt is rolled out on the same flat green, so that scores compare across surfaces.
const SURFACE = createSurface({ stimpFt: DEFAULT_STIMP_FT, firmness: 'medium' }, { slopePct: 0 });
const START = { x: 0, y: -STREAK_DISTANCE_M };
const IDEAL_SPEED_MPS = findIdealPutt(START, SURFACE).speedMps;

function isHoledAtSpeed({ startAngleDeg }, speedMps) {
  const headingRad = toRadians(startAngleDeg);
  return simulateRollOut({ start: START, headingRad, speedMps, surface: SURFACE }).isHoled;
}

/** An uncalibrated distance is unreliable, so such a putt is judged by its line alone. */
function judgePutt(putt) {
  if (!isHoledAtSpeed(putt, IDEAL_SPEED_MPS)) {
    return putt.startAngleDeg < 0 ? 'left' : 'right';
  }
  const equivalentSpeedMps = Math.sqrt(2 * SURFACE.resistanceMps2 * putt.distanceM);
  if (!putt.isCalibrated || isHoledAtSpeed(putt, equivalentSpeedMps)) {
    return 'hit';
  }
  return putt.distanceM < STREAK_DISTANCE_M ? 'short' : 'long';
}

export function evaluateStreak(putts) {
  const progress = { attempts: [], score: 0, runLength: 0, remainingCount: STREAK_MISS_LIMIT };
  for (let index = 0; index < putts.length && progress.remainingCount > 0; index += 1) {
    const outcome = judgePutt(putts[index]);
    progress.attempts.push({ puttId: putts[index].id, outcome });
    if (outcome === 'hit') {
      progress.runLength += 1;
      progress.score = Math.max(progress.score, progress.runLength);
    } else {
      progress.runLength = 0;
      progress.remainingCount -= 1;
    }
  }
  return progress;
}
