/**
 * The capture state machine. Its events are the tracker's and the user's. One putt runs through
 *
 *     idle -> armed -> recording -> analysing -> result | error -> armed
 *
 * @typedef {object} CaptureState
 * @property {'idle' | 'armed' | 'recording' | 'analysing' | 'result' | 'error'} status
 * @property {string | null} reason Refines `status`; see the keys of TRANSITIONS.
 * @property {boolean} hasStarted Start has been pressed at least once.
 * @property {boolean} isSuspended The app is in the background, covered, or held by its screen.
 * @property {boolean} isBallReady The tracker has a resting ball.
 * @property {boolean} wasArmedAtImpact False when the ball moved while a putt was still shown.
 * @property {boolean} hasPhoneMoved The line must be confirmed before the next putt.
 * @property {boolean} hasCameraError
 * @property {string | null} cameraErrorCode The `code` of the latest camera error.
 * @property {number | null} noBallSinceMs On the clock of the frames.
 * @property {object | null} outcome The `puttMeasured` or `puttFailed` event that awaits storage.
 * @property {object | null} putt The stored putt that is shown.
 * @property {'countdown' | 'nextBall' | 'manual' | null} rearmTrigger What closes the shown putt.
 */

import { isTracking } from './captureSelectors';

const NO_BALL_TIMEOUT_MS = 180_000;

/** @type {CaptureState} */
export const INITIAL_CAPTURE_STATE = {
  status: 'idle',
  reason: 'setup',
  hasStarted: false,
  isSuspended: false,
  isBallReady: false,
  wasArmedAtImpact: false,
  hasPhoneMoved: false,
  hasCameraError: false,
  cameraErrorCode: null,
  noBallSinceMs: null,
  outcome: null,
  putt: null,
  rearmTrigger: null,
};

function enterState(state, stateName, fields = {}) {
  const [status, reason = null] = stateName.split('.');
  return { ...state, status, reason, outcome: null, putt: null, rearmTrigger: null, ...fields };
}

/** Enters the state from which the next putt starts, or the one that first needs the user. */
function prepareNextPutt(state) {
  if (state.hasCameraError) {
    return enterState(state, 'error.cameraFailed');
  }
  if (state.hasPhoneMoved) {
    return enterState(state, 'idle.setup');
  }
  return enterState(state, state.isBallReady ? 'armed' : 'idle.waiting');
}

/** Events that update a flag in every state. A transition may then react to the new value. */
const FLAG_UPDATES = {
  armed: state => ({ isBallReady: isTracking(state) }),
  ballLost: () => ({ isBallReady: false }),
  impact: state => ({ isBallReady: false, wasArmedAtImpact: state.status === 'armed' }),
  phoneMoved: state => ({ hasPhoneMoved: state.hasPhoneMoved || state.reason !== 'setup' }),
  cameraFailed: (state, { errorCode = null }) => ({
    hasCameraError: true,
    cameraErrorCode: errorCode,
  }),
  suspended: () => ({ isSuspended: true, isBallReady: false }),
  unsuspended: () => ({ isSuspended: false }),
};

/** Ignores an event that the tracker emitted before it received `disarm`. */
const requireTracking = transition => (state, event) =>
  isTracking(state) ? transition(state, event) : state;

const startSaving = requireTracking((state, outcome) =>
  enterState(state, 'analysing.saving', { outcome, isBallReady: false, noBallSinceMs: null }),
);

const checkNoBallTimeout = requireTracking((state, { timestampMs }) => {
  if (state.isBallReady) {
    return state;
  }
  if (state.noBallSinceMs === null) {
    return { ...state, noBallSinceMs: timestampMs };
  }
  const hasTimedOut = timestampMs - state.noBallSinceMs >= NO_BALL_TIMEOUT_MS;
  return hasTimedOut ? enterState(state, 'idle.timedOut') : state;
});

function showPutt(state, putt, rearmTrigger) {
  const stateName = putt.status === 'failed' ? 'error.puttFailed' : 'result';
  return enterState(state, stateName, { putt, rearmTrigger });
}

function rearmIfDue(state) {
  return state.rearmTrigger === 'nextBall' && state.isBallReady ? prepareNextPutt(state) : state;
}

const openSetup = state => enterState(state, 'idle.setup');
const pauseCapture = state => enterState(state, 'idle.paused');
const reopenPutt = (state, { putt }) => showPutt(state, putt, 'manual');

const STROKE_TRANSITIONS = {
  impact: requireTracking(state => enterState(state, 'recording')),
  puttMeasured: startSaving,
  puttFailed: startSaving,
};

const LIVE_TRANSITIONS = {
  ...STROKE_TRANSITIONS,
  armed: prepareNextPutt,
  ballLost: prepareNextPutt,
  phoneMoved: prepareNextPutt,
  cameraFailed: prepareNextPutt,
  suspended: prepareNextPutt,
};

const BETWEEN_PUTTS_TRANSITIONS = {
  ...LIVE_TRANSITIONS,
  status: checkNoBallTimeout,
  pausePressed: pauseCapture,
  setupOpened: openSetup,
  puttOpened: reopenPutt,
};

const PAUSED_TRANSITIONS = {
  resumeRequested: prepareNextPutt,
  nextPuttPressed: prepareNextPutt,
  setupOpened: openSetup,
  puttOpened: reopenPutt,
};

// The tracker keeps running under a shown putt, so that a quick next stroke is measured too.
const SHOWN_PUTT_TRANSITIONS = {
  ...STROKE_TRANSITIONS,
  status: checkNoBallTimeout,
  armed: rearmIfDue,
  countdownEnded: state => rearmIfDue({ ...state, rearmTrigger: 'nextBall' }),
  nextPuttPressed: prepareNextPutt,
  resumeRequested: prepareNextPutt,
  pausePressed: pauseCapture,
  setupOpened: openSetup,
};

/** For each state, named `status` or `status.reason`: the transition of each event it accepts. */
const TRANSITIONS = {
  'idle.setup': {
    startPressed: state => prepareNextPutt({ ...state, hasStarted: true, hasPhoneMoved: false }),
    cameraFailed: prepareNextPutt,
  },
  'idle.waiting': BETWEEN_PUTTS_TRANSITIONS,
  'idle.paused': PAUSED_TRANSITIONS,
  'idle.timedOut': PAUSED_TRANSITIONS,
  armed: BETWEEN_PUTTS_TRANSITIONS,
  recording: { ...LIVE_TRANSITIONS, trackEnded: state => enterState(state, 'analysing') },
  analysing: LIVE_TRANSITIONS,
  'analysing.saving': {
    puttStored: (state, { putt }) => showPutt(state, putt, 'countdown'),
    saveFailed: state => enterState(state, 'error.saveFailed', { outcome: state.outcome }),
  },
  result: SHOWN_PUTT_TRANSITIONS,
  'error.puttFailed': SHOWN_PUTT_TRANSITIONS,
  'error.saveFailed': {
    saveRetried: state => enterState(state, 'analysing.saving', { outcome: state.outcome }),
    outcomeDiscarded: prepareNextPutt,
  },
  'error.cameraFailed': {
    cameraRestarted: state => openSetup({ ...state, hasCameraError: false, hasPhoneMoved: false }),
  },
};

/** Clears what is known only while the tracker runs, or only while it has no ball. */
function clearStaleFields(state) {
  if (!isTracking(state)) {
    return { ...state, isBallReady: false, noBallSinceMs: null };
  }
  return state.isBallReady ? { ...state, noBallSinceMs: null } : state;
}

/** @returns {CaptureState} `state` itself when `event` does not concern it. */
export function reduceCapture(state, event) {
  const stateName = state.reason ? `${state.status}.${state.reason}` : state.status;
  const flags = FLAG_UPDATES[event.type]?.(state, event);
  const flaggedState = flags ? { ...state, ...flags } : state;
  const nextState = TRANSITIONS[stateName][event.type]?.(flaggedState, event) ?? flaggedState;
  return nextState === state ? state : clearStaleFields(nextState);
}
