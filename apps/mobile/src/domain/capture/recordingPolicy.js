/** When the camera records, so that a clip holds the whole stroke and little else. */

import { isMeasuring } from './captureSelectors';

const MIN_FREE_BYTES = 200e6;
const STILL_RESTART_MS = 10_000;
const FORCED_RESTART_MS = 30_000;
const FOLLOW_THROUGH_MS = 600;

/** @returns {'stroke' | 'address' | 'off'} A recording starts or restarts only at `address`. */
export function getRecordingMode(captureState) {
  if (isMeasuring(captureState)) {
    return 'stroke';
  }
  return captureState.isBallReady ? 'address' : 'off';
}

export function isRestartDue({ elapsedMs, isPutterStill }) {
  return elapsedMs >= (isPutterStill ? STILL_RESTART_MS : FORCED_RESTART_MS);
}

export function isStorageLow(freeBytes) {
  return freeBytes < MIN_FREE_BYTES;
}

/** Returns how much longer to record: a fast camera measures before the follow-through ends. */
export function computeStopDelayMs({ impactMs, ballPath }) {
  const trackedMs = ballPath[ballPath.length - 1].timestampMs - impactMs;
  return Math.max(FOLLOW_THROUGH_MS - trackedMs, 0);
}
