/**
 * A drill's progress follows from its stored putts alone, so it is the same after a restart and on
 * every phone.
 *
 * @typedef {object} Attempt One analysed putt, as its drill judges it.
 * @property {string} puttId
 * @property {'hit' | 'left' | 'right' | 'short' | 'long' | 'baseline' | 'stepTooSmall'
 *   | 'stepTooLarge'} outcome
 *
 * @typedef {object} DrillProgress
 * @property {'gate' | 'ladder' | 'streak'} drillType
 * @property {Attempt[]} attempts
 * @property {number} score Never decreases as putts are added.
 * @property {number | null} maxScore null for Streak, which has no fixed length.
 * @property {number} remainingCount Putts until the drill finishes; for Streak, misses.
 * @property {boolean} isFinished
 */

import { selectAnalysedPutts } from '../statistics';
import { evaluateGate, GATE_TOLERANCES_DEG } from './gate';
import { evaluateLadder, LADDER_STEP_COUNT } from './ladder';
import { evaluateStreak } from './streak';

const DRILLS = {
  gate: { evaluatePutts: evaluateGate, maxScore: GATE_TOLERANCES_DEG.length },
  ladder: { evaluatePutts: evaluateLadder, maxScore: LADDER_STEP_COUNT },
  streak: { evaluatePutts: evaluateStreak, maxScore: null },
};

export const DRILL_TYPES = Object.keys(DRILLS);

export function getMaxScore(drillType) {
  return DRILLS[drillType].maxScore;
}

/**
 * Ignores failed putts, and putts after the one that finishes the drill.
 * @param {object[]} putts Oldest first.
 * @returns {DrillProgress}
 */
export default function evaluateDrill(drillType, putts) {
  const { evaluatePutts, maxScore } = DRILLS[drillType];
  const progress = evaluatePutts(selectAnalysedPutts(putts));
  return { ...progress, drillType, maxScore, isFinished: progress.remainingCount === 0 };
}
