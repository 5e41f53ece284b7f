/** The spoken and displayed text of a drill. `t` translates in the `drills` namespace. */

import compareWithBest from '../domain/drills/compareWithBest';
import { getMaxScore } from '../domain/drills/evaluateDrill';
import { GATE_TOLERANCES_DEG } from '../domain/drills/gate';
import { LADDER_STEP_COUNT, LADDER_STEP_RANGE_PCT } from '../domain/drills/ladder';
import { STREAK_DISTANCE_M, STREAK_MISS_LIMIT } from '../domain/drills/streak';
import { formatSignedNumber } from './createFormatter';
import { formatSpokenQuantity } from './speechText';

const joinSentences = sentences => sentences.filter(Boolean).join(' ');

/** Returns the values of the placeholders in the drills' rules and prompts. */
export function getRuleValues(t, formatter) {
  const distance = formatter.formatTargetDistance(STREAK_DISTANCE_M);
  return {
    gateCount: GATE_TOLERANCES_DEG.length,
    maxToleranceDeg: Math.max(...GATE_TOLERANCES_DEG),
    minToleranceDeg: Math.min(...GATE_TOLERANCES_DEG),
    stepCount: LADDER_STEP_COUNT,
    minStepPct: LADDER_STEP_RANGE_PCT.min,
    maxStepPct: LADDER_STEP_RANGE_PCT.max,
    missLimit: STREAK_MISS_LIMIT,
    distance: distance.text,
    spokenDistance: formatSpokenQuantity(t, distance),
  };
}

/** Returns "of 10" or "in a row". */
export function formatScoreUnit(t, drillType) {
  return t(`${drillType}.scoreUnit`, { maxScore: getMaxScore(drillType) });
}

/** Translates `key`, or its `_first` form before the first putt, for the next putt. */
function translatePrompt(t, formatter, { drillType, attempts }, key) {
  return t(`${drillType}.${key}`, {
    ...getRuleValues(t, formatter),
    ...(drillType === 'gate' && { count: GATE_TOLERANCES_DEG[attempts.length] }),
    context: attempts.length === 0 ? 'first' : undefined,
  });
}

/** Returns what the next putt has to do, such as "Start within 2.5°". */
export function formatGoal(t, formatter, progress) {
  return progress.isFinished ? t('complete') : translatePrompt(t, formatter, progress, 'goal');
}

/** Returns an attempt's outcome, such as "Through", or "Good step +12%" in a Ladder. */
export function formatVerdict(t, drillType, { outcome, stepPct = null }) {
  const verdict = t(`${drillType}.outcomes.${outcome}`);
  return stepPct === null ? verdict : `${verdict} ${formatSignedNumber(stepPct, 0)}%`;
}

export function formatReadySpeech(t, formatter, progress) {
  const isLastPutt = progress.maxScore !== null && progress.remainingCount === 1;
  return joinSentences([
    isLastPutt && t('speech.lastPutt'),
    translatePrompt(t, formatter, progress, 'speech.ready'),
  ]);
}

function formatSpokenAttempt(t, { drillType, attempts }) {
  const { outcome, angleDeg, stepPct } = attempts[attempts.length - 1];
  return t(`${drillType}.speech.${outcome}`, {
    amount: Math.abs(angleDeg ?? stepPct ?? 0),
    context: outcome === 'stepTooSmall' && stepPct <= 0 ? 'noGain' : undefined,
  });
}

function formatSpokenStanding(t, { drillType, attempts, score, runLength, remainingCount }) {
  if (drillType === 'streak') {
    return runLength > 0
      ? t('speech.run', { count: runLength })
      : t('speech.remainingMisses', { count: remainingCount });
  }
  const scoredCount = attempts.filter(({ outcome }) => outcome !== 'baseline').length;
  return scoredCount > 0 && t('speech.standing', { score, scoredCount });
}

/**
 * Returns the verdict on the last attempt, followed by the running or the final score.
 * @param {number | null} bestScore null when the personal best is unknown.
 */
export function formatResultSpeech(t, progress, bestScore) {
  const { drillType, score, maxScore, isFinished } = progress;
  const verdict = formatSpokenAttempt(t, progress);
  if (!isFinished) {
    return joinSentences([verdict, formatSpokenStanding(t, progress)]);
  }
  const comparison = compareWithBest(score, bestScore);
  return joinSentences([
    verdict,
    t(`${drillType}.speech.finish`, { score, maxScore }),
    comparison && t(`speech.${comparison}`),
  ]);
}
