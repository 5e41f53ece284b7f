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
 * Returns what a golfer who cannot see the screen is told about a transition.
 * @returns {('result' | 'puttFailed' | 'saveFailed' | 'timedOut' | 'phoneMoved' | 'cameraFailed'
 *   | 'ready')[]}
 */
export function listVoiceCues(previous, next) {
  // A false impact returns to `armed` with the golfer still over the ball, so it stays silent.
  const wasArmed = isMeasuring(previous) ? previous.wasArmedAtImpact : previous.status === 'armed';
  return [
    next.status === 'result' && previous.status === 'analysing' && 'result',
    next.reason !== previous.reason && SPOKEN_REASONS.includes(next.reason) && next.reason,
    next.hasPhoneMoved && !previous.hasPhoneMoved && 'phoneMoved',
    next.hasCameraError && !previous.hasCameraError && 'cameraFailed',
    next.status === 'armed' && !wasArmed && 'ready',
  ].filter(Boolean);
}
