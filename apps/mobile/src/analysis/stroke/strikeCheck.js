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

  // Going back in time, this is the farthest position of the uninterrupted motion that follows.
  let farthestM = -Infinity;
  for (let ageMs = APPROACH_MS; ageMs <= MAX_STROKE_MS; ageMs += WINDOW_MS) {
    const startMs = impactMs - ageMs;
    const { lumaPerMs, distanceM } = averageMotion(entries, startMs, startMs + WINDOW_MS);
    const isNearBall = distanceM > 0 && distanceM <= MAX_TAKEAWAY_DISTANCE_M;
    farthestM = lumaPerMs < minRate ? -Infinity : Math.max(farthestM, distanceM);
    if (isNearBall && farthestM - distanceM >= MIN_TRAVEL_M) {
      return true;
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
