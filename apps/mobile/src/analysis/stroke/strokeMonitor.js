/** Watches the putter on the target line. The tracker uses the stroke stages through this file. */

import { createMotionTrace, extendMotionTrace } from './motionTrace';
import { createSampleStrip } from './sampleStrip';
import { isStrike } from './strikeCheck';
import { findCompletedStrokeMs, isStill } from './strokeDetection';
import { computeTempo } from './strokeTempo';

const MIN_STROKE_INTERVAL_MS = 500;

export function createStrokeMonitor() {
  'worklet';

  return {
    groundFrame: null,
    strip: null,
    trace: createMotionTrace(),
    reportedStrokeMs: -Infinity,
  };
}

/** Watches the line of `groundFrame` from the next frame on, and discards the recorded motion. */
export function setStrokeLine(monitor, groundFrame) {
  'worklet';

  monitor.groundFrame = groundFrame;
  monitor.strip = null;
  monitor.trace = createMotionTrace();
}

/** Records the motion in `frame`. Does nothing without a line. */
export function recordStrokeFrame(monitor, frame) {
  'worklet';

  if (monitor.groundFrame === null) {
    return;
  }
  if (monitor.strip?.rowStride !== frame.rowStride) {
    monitor.strip = createSampleStrip(monitor.groundFrame, frame.rowStride);
  }
  extendMotionTrace(monitor.trace, monitor.strip, frame);
}

/** Returns whether no stroke is under way, so that an interruption would cut none. */
export function isPutterStill(monitor) {
  'worklet';

  return isStill(monitor.trace.entries);
}

/** Returns the impact time of a stroke that the last frame completed, once; otherwise null. */
export function detectStroke(monitor) {
  'worklet';

  const impactMs = findCompletedStrokeMs(monitor.trace.entries);
  if (impactMs === null || Math.abs(impactMs - monitor.reportedStrokeMs) < MIN_STROKE_INTERVAL_MS) {
    return null;
  }
  monitor.reportedStrokeMs = impactMs;
  return impactMs;
}

/** Returns whether the ball was struck from behind at `impactMs`, as opposed to raked or lifted. */
export function hasForwardStroke(monitor, impactMs) {
  'worklet';

  return isStrike(monitor.trace.entries, impactMs);
}

/** Returns `{backstrokeMs, forwardMs}` of the stroke that ends at `impactMs`; null if unknown. */
export function measureTempo(monitor, impactMs) {
  'worklet';

  return computeTempo(monitor.trace.entries, monitor.strip, impactMs);
}
