/**
 * Finds the out-and-back path of the putter head that ends at an impact.
 *
 * @typedef {object} StrokePath Indexes refer to the trace entries.
 * @property {number} takeawayIndex Early in the backstroke, while the head is near the ball.
 * @property {number} turnStartIndex The head enters the far part of its path.
 * @property {number} turnEndIndex The head leaves the far part of its path.
 * @property {number} topDistanceM Farthest distance behind the ball.
 * @property {number} lengthM Distance from the top to the impact.
 * @property {number} maxStepM Longest distance between consecutive positions.
 * @property {number} pauseMs Longest time without visible motion during the turn.
 */

import { listHeadPositions } from './headPositions';

const MIN_LENGTH_M = 0.02;
const MIN_FORWARD_MS = 120;
// Fractions of the stroke's length.
const TAKEAWAY_FRACTION = 0.4;
const TURN_FRACTION = 0.65;

/** Describes the path whose `positions` run from the takeaway to the impact. */
function describePath(positions, topDistanceM, lengthM) {
  'worklet';

  const minTurnDistanceM = topDistanceM - (1 - TURN_FRACTION) * lengthM;
  const turn = positions.filter(position => position.distanceM >= minTurnDistanceM);
  const intervalsMs = turn.slice(1).map((position, index) => position.timeMs - turn[index].timeMs);
  const stepsM = positions
    .slice(1)
    .map((position, index) => Math.abs(position.distanceM - positions[index].distanceM));
  return {
    takeawayIndex: positions[0].index,
    turnStartIndex: turn[0].index,
    turnEndIndex: turn[turn.length - 1].index,
    topDistanceM,
    lengthM,
    maxStepM: Math.max(...stepsM),
    pauseMs: Math.max(0, ...intervalsMs),
  };
}

/**
 * @param {import('./motionTrace').TraceEntry[]} entries Those that end by `impactMs`.
 * @returns {StrokePath | null} Null when nothing moved away from the ball and back.
 */
export function findStrokePath(entries, impactMs) {
  'worklet';

  const positions = listHeadPositions(entries, impactMs);
  const impact = positions[positions.length - 1];
  let top = impact;
  for (let index = positions.length - 2; index >= 0; index -= 1) {
    const position = positions[index];
    if (position.distanceM > top.distanceM) {
      top = position;
    }
    const lengthM = top.distanceM - impact.distanceM;
    const isNearBall = position.distanceM - impact.distanceM < TAKEAWAY_FRACTION * lengthM;
    if (isNearBall && lengthM >= MIN_LENGTH_M && impactMs - top.timeMs >= MIN_FORWARD_MS) {
      return describePath(positions.slice(index), top.distanceM, lengthM);
    }
  }
  return null;
}
