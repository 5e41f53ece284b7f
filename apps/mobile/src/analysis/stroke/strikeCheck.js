/**
 * Decides whether a ball that moved was struck. The ball is evidence already, so this accepts
 * strokes that are too short, or too far out of view, for `findStrokePath`.
 */

import { averageMotion } from './motionTrace';

const APPROACH_MS = 400;
const WINDOW_MS = 100;
const MAX_STROKE_MS = 2500;
const MIN_TRAVEL_M = 0.003;
const MIN_APPROACH_DISTANCE_M = 0.02;
const MAX_TAKEAWAY_DISTANCE_M = 0.15;
// Of the rate just before impact.
const MIN_TAKEAWAY_RATE_FRACTION = 0.04;

/** Returns whether something moved away from the ball before its final approach. */
function hasTakeaway(entries, impactMs, minRate) {
  'worklet';

  let nearestM = Infinity;
  for (
    let timeMs = impactMs - MAX_STROKE_MS;
    timeMs <= impactMs - APPROACH_MS;
    timeMs += WINDOW_MS
  ) {
    const { lumaPerMs, distanceM } = averageMotion(entries, timeMs, timeMs + WINDOW_MS);
    if (lumaPerMs < minRate) {
      nearestM = Infinity;
    } else if (distanceM - nearestM >= MIN_TRAVEL_M) {
      return true;
    } else if (distanceM > 0 && distanceM <= MAX_TAKEAWAY_DISTANCE_M) {
      nearestM = Math.min(nearestM, distanceM);
    }
  }
  return false;
}

/** Returns whether something went back from the ball and returned to it at `impactMs`. */
export function isStrike(entries, impactMs) {
  'worklet';

  const early = averageMotion(entries, impactMs - APPROACH_MS, impactMs - WINDOW_MS);
  const late = averageMotion(entries, impactMs - WINDOW_MS, impactMs);
  return (
    early.distanceM >= MIN_APPROACH_DISTANCE_M &&
    early.distanceM - late.distanceM >= MIN_TRAVEL_M &&
    hasTakeaway(entries, impactMs, MIN_TAKEAWAY_RATE_FRACTION * late.lumaPerMs)
  );
}
