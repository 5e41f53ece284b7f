/** Tells a putting stroke from other motion, without help from the ball. */

import { findStrokePath } from './strokePath';
import { findBackstrokeStartMs } from './strokeTiming';

// Positions of the head's centre behind the ball's centre.
const CONTACT_DISTANCE_M = 0.035;
const FOLLOW_THROUGH_DISTANCE_M = -0.02;
const MAX_FOLLOW_THROUGH_MS = 300;
const MIN_LENGTH_M = 0.04;
const MIN_STROKE_MS = 400;
const MAX_STROKE_MS = 3000;
// Limits for one small object: its step between entries, relative to the stroke, and its extent.
const MAX_STEP_FRACTION = 0.6;
const MAX_MEAN_SPREAD_M = 0.16;

const APPROACH_WINDOW_MS = 400;
const MIN_APPROACH_M = 0.003;
const MIN_APPROACH_START_M = 0.02;

function computeMean(values) {
  'worklet';

  return values.reduce((sum, value) => sum + value, 0) / values.length;
}

/** Returns whether one small object left the ball's position from rest and returned at `impactMs`. */
function isStroke(entries, impactMs) {
  'worklet';

  const path = findStrokePath(entries, impactMs);
  if (path === null || path.lengthM < MIN_LENGTH_M) {
    return false;
  }
  const startMs = findBackstrokeStartMs(entries, path);
  if (
    startMs === null ||
    impactMs - startMs < MIN_STROKE_MS ||
    impactMs - startMs > MAX_STROKE_MS
  ) {
    return false;
  }
  const moving = entries.filter(entry => entry.isMoving && entry.timeMs > startMs);
  return (
    path.maxStepM <= MAX_STEP_FRACTION * path.lengthM &&
    moving.every(entry => entry.distanceM > FOLLOW_THROUGH_DISTANCE_M) &&
    computeMean(moving.map(entry => entry.spreadM)) <= MAX_MEAN_SPREAD_M
  );
}

/**
 * Returns the time at which the head passed the ball's position, when the newest entry completes
 * a stroke's follow-through; otherwise null.
 */
export function findCompletedStrokeMs(entries) {
  'worklet';

  const newest = entries[entries.length - 1];
  if (!newest?.isMoving || newest.distanceM > FOLLOW_THROUGH_DISTANCE_M) {
    return null;
  }
  for (let index = entries.length - 2; index >= 0; index -= 1) {
    const { isMoving, distanceM, endMs } = entries[index];
    const wasComplete = isMoving && distanceM <= FOLLOW_THROUGH_DISTANCE_M;
    if (wasComplete || newest.endMs - endMs > MAX_FOLLOW_THROUGH_MS) {
      return null;
    }
    if (isMoving && distanceM >= CONTACT_DISTANCE_M) {
      return isStroke(entries.slice(0, index + 1), endMs) ? endMs : null;
    }
  }
  return null;
}

/** Returns whether something approached the ball from behind just before `impactMs`. */
export function hasApproach(entries, impactMs) {
  'worklet';

  const distancesM = entries
    .filter(entry => entry.endMs <= impactMs && entry.endMs > impactMs - APPROACH_WINDOW_MS)
    .filter(entry => entry.isMoving)
    .map(entry => entry.distanceM);
  if (distancesM.length < 2) {
    return false;
  }
  const halfCount = Math.floor(distancesM.length / 2);
  const earlyM = computeMean(distancesM.slice(0, halfCount));
  const lateM = computeMean(distancesM.slice(halfCount));
  return earlyM >= MIN_APPROACH_START_M && earlyM - lateM >= MIN_APPROACH_M;
}
