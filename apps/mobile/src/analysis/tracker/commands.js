/** Applies the commands of `trackerProtocol.js`. Their events are emitted with the next frame. */

import { createBallLock } from '../detection/ballLock';
import { clearRestFrames } from '../flight/frameStore';
import { DEGREES_PER_RADIAN } from '../geometry/cameraModel';
import { addScaled, computeDot, normalizeVector } from '../geometry/vector';

// Readings closer than this to the estimate are sensor noise, and are averaged.
const MAX_GRAVITY_NOISE_DEG = 0.5;
const GRAVITY_READING_WEIGHT = 0.2;

function setCamera(tracker, command) {
  'worklet';

  const { fieldOfViewDeg, isMirrored } = command;
  const reading = normalizeVector(command.gravity);
  const estimate = tracker.cameraSettings?.gravity ?? reading;
  const isNoise =
    computeDot(reading, estimate) > Math.cos(MAX_GRAVITY_NOISE_DEG / DEGREES_PER_RADIAN);
  const gravity = isNoise
    ? normalizeVector(addScaled(estimate, reading, GRAVITY_READING_WEIGHT))
    : reading;
  tracker.cameraSettings = { fieldOfViewDeg, gravity, isMirrored };
  tracker.camera = null;
}

/** A new ball or target point confirms the line for the phone's present pose. */
function releaseLine(tracker) {
  'worklet';

  if (tracker.shiftStartMs !== null) {
    tracker.poseReference = null;
    tracker.shiftStartMs = null;
  }
  tracker.isPoseFixed = tracker.isArmed;
  tracker.isLineFixed = false;
  tracker.strokeBall = null;
}

function setTarget(tracker, command) {
  'worklet';

  const { point, targetDistanceM, aimMode } = command;
  const previousPoint = tracker.target?.point;
  if (point[0] !== previousPoint?.[0] || point[1] !== previousPoint?.[1]) {
    releaseLine(tracker);
  }
  tracker.target = { point, targetDistanceM, aimMode };
}

function forgetBall(tracker) {
  'worklet';

  releaseLine(tracker);
  tracker.ballPoint = null;
  tracker.lastBall = null;
  tracker.lock = null;
  tracker.flight = null;
  tracker.rest = null;
  tracker.restAnnouncement = null;
  tracker.search = null;
  tracker.retry = null;
}

/** A point on the ball that is already locked is answered without a new search. */
function lockBall(tracker, point) {
  'worklet';

  const circle = tracker.flight === null ? tracker.rest?.circle : null;
  forgetBall(tracker);
  tracker.ballPoint = point;
  tracker.lock = createBallLock(point, circle ?? null);
}

function setArmed(tracker, isArmed) {
  'worklet';

  tracker.isArmed = isArmed;
  tracker.isPoseFixed = tracker.isPoseFixed || isArmed;
  tracker.isPuttExpected = false;
  if (!isArmed) {
    tracker.flight = null;
    clearRestFrames(tracker.frameStore);
  }
  // Every `arm` is answered by `armed` while a ball rests.
  if (tracker.restAnnouncement === 'armed') {
    tracker.restAnnouncement = 'ballLocked';
  }
}

/** @param {import('../trackerProtocol').TrackerCommand} command */
export function runCommand(tracker, command) {
  'worklet';

  switch (command.type) {
    case 'setCamera':
      setCamera(tracker, command);
      break;
    case 'setGuideBox':
      tracker.guideBox = command.box;
      tracker.search = null;
      break;
    case 'lockBall':
      lockBall(tracker, command.point);
      break;
    case 'setTarget':
      setTarget(tracker, command);
      break;
    case 'setTargetDistance':
      if (tracker.target !== null) {
        tracker.target.targetDistanceM = command.targetDistanceM;
      }
      break;
    case 'arm':
      setArmed(tracker, true);
      tracker.isPuttExpected = !command.isAutomatic;
      break;
    case 'disarm':
      setArmed(tracker, false);
      break;
    case 'reset':
      setArmed(tracker, false);
      forgetBall(tracker);
      tracker.target = null;
      break;
    default:
      throw new Error(`Unknown tracker command type "${command.type}"`);
  }
}
