/** Tells a putting stroke from other motion, without help from the ball. */

import { listHeadPositions } from './headPositions';
import { averageMotion } from './motionTrace';
import { findStrokePath } from './strokePath';
import { findBackstrokeStartMs } from './strokeTiming';

// The head's centre is this far behind the ball's centre when they touch.
const CONTACT_DISTANCE_M = 0.035;
const MAX_FOLLOW_THROUGH_MS = 300;
const MIN_LENGTH_M = 0.04;
const MIN_STROKE_MS = 400;
const MAX_STROKE_MS = 3000;
const MAX_PAUSE_MS = 1000;
const TAKEAWAY_MS = 150;
const MIN_ADDRESS_DISTANCE_M = -0.04;
// Limits for one small object: its step between entries, relative to the stroke, and its extent.
const MAX_STEP_FRACTION = 0.6;
const MAX_SPREAD_M = 0.17;

// The long window outlasts a top that is out of view; the short one reacts to a takeaway.
const LONG_STILL_WINDOW_MS = 800;
const SHORT_STILL_WINDOW_MS = 100;
const MAX_STILL_LUMA_PER_MS = 2;

/** Returns whether one small object went back from rest at the ball and returned at `impactMs`. */
function isStroke(entries, impactMs) {
  'worklet';

  const path = findStrokePath(entries, impactMs);
  if (path === null || path.lengthM < MIN_LENGTH_M || path.pauseMs > MAX_PAUSE_MS) {
    return false;
  }
  const startMs = findBackstrokeStartMs(entries, path);
  return (
    startMs !== null &&
    impactMs - startMs >= MIN_STROKE_MS &&
    impactMs - startMs <= MAX_STROKE_MS &&
    path.maxStepM <= MAX_STEP_FRACTION * path.lengthM &&
    averageMotion(entries, startMs, startMs + TAKEAWAY_MS).distanceM >= MIN_ADDRESS_DISTANCE_M &&
    averageMotion(entries, startMs, impactMs).spreadM <= MAX_SPREAD_M
  );
}

/**
 * Returns the time at which the head reached the ball's position, when the newest entry is in the
 * follow-through of a stroke; otherwise null.
 */
export function findCompletedStrokeMs(entries) {
  'worklet';

  const newest = entries[entries.length - 1];
  if (!newest?.isMoving || newest.distanceM > 0) {
    return null;
  }
  const firstIndex = entries.findIndex(entry => newest.endMs - entry.endMs < MAX_FOLLOW_THROUGH_MS);
  const contact = listHeadPositions(entries.slice(firstIndex), newest.endMs)
    .filter(position => position.distanceM >= CONTACT_DISTANCE_M)
    .pop();
  if (contact === undefined) {
    return null;
  }
  const contactIndex = firstIndex + contact.index;
  const impactMs = entries[contactIndex].endMs;
  return isStroke(entries.slice(0, contactIndex + 1), impactMs) ? impactMs : null;
}

/** Returns whether the recent motion is no more than noise and the tremor of hands. */
export function isStill(entries) {
  'worklet';

  const nowMs = entries[entries.length - 1]?.endMs ?? 0;
  const longMotion = averageMotion(entries, nowMs - LONG_STILL_WINDOW_MS, nowMs);
  const shortMotion = averageMotion(entries, nowMs - SHORT_STILL_WINDOW_MS, nowMs);
  return Math.max(longMotion.lumaPerMs, shortMotion.lumaPerMs) <= MAX_STILL_LUMA_PER_MS;
}
