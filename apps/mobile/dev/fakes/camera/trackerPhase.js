/**
 * What the app is doing with the camera, inferred from the tracker's commands and events.
 *
 * @typedef {'setup' | 'disarmed' | 'searching' | 'armed' | 'measuring'} TrackerPhase
 */

const PHASES_FROM_ANY = {
  lockBall: 'setup',
  reset: 'setup',
  phoneMoved: 'setup',
  arm: 'searching',
};

const PHASES_WHILE_TRACKING = {
  disarm: 'disarmed',
  armed: 'armed',
  impact: 'measuring',
  ballLost: 'searching',
  puttMeasured: 'searching',
  puttFailed: 'searching',
};

export function isTrackingPhase(phase) {
  return ['searching', 'armed', 'measuring'].includes(phase);
}

/** @returns {TrackerPhase} The phase after a command or an event of type `type`. */
export function reduceTrackerPhase(phase, type) {
  const nextPhase = isTrackingPhase(phase) ? PHASES_WHILE_TRACKING[type] : undefined;
  return PHASES_FROM_ANY[type] ?? nextPhase ?? phase;
}
