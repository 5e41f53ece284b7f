/** Turns the motion before an impact into the durations of the stroke's two phases. */

import { findStrokePath } from './strokePath';
import { findBackstrokeStartMs, findForwardStartMs } from './strokeTiming';

const MIN_PHASE_MS = 200;
const MAX_PHASE_MS = 1500;
// A head that turns without a pause seems motionless for less than this much of the forward time.
const MAX_TURN_PAUSE_FRACTION = 0.8;
const BORDER_MARGIN_M = 0.1;
const HALF_HEAD_DEPTH_M = 0.012;

/** Returns the duration in whole milliseconds, or null when no putting stroke has such a phase. */
function getPhaseMs(startMs, endMs) {
  'worklet';

  if (startMs === null) {
    return null;
  }
  const durationMs = Math.round(endMs - startMs);
  return durationMs >= MIN_PHASE_MS && durationMs <= MAX_PHASE_MS ? durationMs : null;
}

function isTopInView(strip, path, forwardMs) {
  'worklet';

  const endDistanceM = strip.distancesM[strip.sampleCount - 1];
  const isNearBorder = path.topDistanceM > strip.unclippedDistanceM - BORDER_MARGIN_M;
  const hasDisappeared = isNearBorder && path.pauseMs > MAX_TURN_PAUSE_FRACTION * forwardMs;
  return !hasDisappeared && path.topDistanceM < endDistanceM - HALF_HEAD_DEPTH_M;
}

/** @returns {{backstrokeMs: number | null, forwardMs: number | null}} */
export function computeTempo(traceEntries, strip, impactMs) {
  'worklet';

  const entries = traceEntries.filter(entry => entry.endMs <= impactMs);
  const path = findStrokePath(entries, impactMs);
  const topMs = path === null ? null : findForwardStartMs(entries, path);
  if (topMs === null || !isTopInView(strip, path, impactMs - topMs)) {
    return { backstrokeMs: null, forwardMs: null };
  }
  return {
    backstrokeMs: getPhaseMs(findBackstrokeStartMs(entries, path), topMs),
    forwardMs: getPhaseMs(topMs, impactMs),
  };
}
