/** Facts derived from a `CaptureState`. */

const PAUSE_REASONS = ['paused', 'timedOut'];
const UNTRACKED_REASONS = [...PAUSE_REASONS, 'setup', 'saveFailed', 'cameraFailed'];
const SPOKEN_REASONS = ['puttFailed', 'saveFailed', 'timedOut'];

export function isPaused({ reason }) {
  return PAUSE_REASONS.includes(reason);
}

/** True from impact until the putt is stored. */
export function isMeasuring({ status }) {
  return status === 'recording' || status === 'analysing';
}

/** True while the tracker is to look for balls and measure their putts. */
export function isTracking({ reason, isSuspended, hasPhoneMoved, hasCameraError }) {
  return !(UNTRACKED_REASONS.includes(reason) || isSuspended || hasPhoneMoved || hasCameraError);
}

/**
 * Returns what a golfer who cannot see the screen is told about a transition, or null.
 * @returns {'ready' | 'result' | 'puttFailed' | 'saveFailed' | 'timedOut' | 'phoneMoved'
 *   | 'cameraFailed' | null}
 */
export function selectVoiceCue(previous, next) {
  if (next.status === 'result' && previous.status === 'analysing') {
    return 'result';
  }
  if (next.reason !== previous.reason && SPOKEN_REASONS.includes(next.reason)) {
    return next.reason;
  }
  if (next.hasCameraError && !previous.hasCameraError) {
    return 'cameraFailed';
  }
  if (next.hasPhoneMoved && !previous.hasPhoneMoved) {
    return 'phoneMoved';
  }
  // A false impact returns to `armed` with the golfer still over the ball, so it stays silent.
  const wasArmed = previous.status === 'armed' || isMeasuring(previous);
  return next.status === 'armed' && !wasArmed ? 'ready' : null;
}
