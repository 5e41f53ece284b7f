/**
 * Measures putts in a stream of luma frames. These three worklets are the analysis's whole
 * interface; `trackerProtocol.js` defines what they exchange, and docs/measurement.md the method.
 */

import { clearRestFrames } from './flight/frameStore';
import { createCamera } from './geometry/cameraModel';
import { viewFrame } from './image/lumaImage';
import { detectStroke, recordStrokeFrame } from './stroke/strokeMonitor';
import { runCommand } from './tracker/commands';
import { stepFlightPhase } from './tracker/flightPhase';
import { stepRestPhase } from './tracker/restPhase';
import { stepLockPhase, stepSearchPhase } from './tracker/searchPhase';
import { createStatus, updateStatus } from './tracker/statusReport';
import { createTrackerState, failPutt, loseBall, updateStrokeLine } from './tracker/trackerState';

// A longer gap between frames means that the camera was interrupted.
const MAX_FRAME_GAP_MS = 500;

export function createTracker() {
  'worklet';

  return createTrackerState();
}

/** @param {import('./trackerProtocol').TrackerCommand} command */
export function applyCommand(tracker, command) {
  'worklet';

  runCommand(tracker, command);
}

/** Discards what depends on earlier timestamps. A ball that is gone by now was not putted. */
function restartClock(tracker, timestampMs) {
  'worklet';

  if (tracker.flight !== null || tracker.restAnnouncement === null) {
    loseBall(tracker);
  }
  if (tracker.rest !== null) {
    tracker.restAnnouncement = 'ballLocked';
    tracker.rest.fitMs = timestampMs;
  }
  tracker.status = createStatus(timestampMs);
  tracker.shiftStartMs = null;
  tracker.search = null;
  tracker.retry = null;
  tracker.strokeBall = null;
  clearRestFrames(tracker.frameStore);
}

function stepPhase(tracker, frame) {
  'worklet';

  const image = viewFrame(frame);
  // A frame has time for a status report or for one heavy step, but not for both.
  const hasSpareTime = !updateStatus(tracker, image);
  if (tracker.flight !== null) {
    stepFlightPhase(tracker, image);
    return;
  }
  if (tracker.ballPoint === null) {
    return;
  }
  updateStrokeLine(tracker);
  recordStrokeFrame(tracker.strokeMonitor, frame);
  if (tracker.rest !== null) {
    stepRestPhase(tracker, image, hasSpareTime);
  } else if (hasSpareTime && tracker.lock !== null) {
    stepLockPhase(tracker, image);
  } else if (hasSpareTime) {
    stepSearchPhase(tracker, image);
  }
  if (tracker.isPuttExpected && tracker.restAnnouncement === null) {
    const impactMs = detectStroke(tracker.strokeMonitor);
    if (impactMs !== null) {
      failPutt(tracker, 'noBall', impactMs);
    }
  }
}

/**
 * Frames before the first `setCamera` command are ignored.
 *
 * @param {import('./trackerProtocol').Frame} frame
 * @returns {import('./trackerProtocol').TrackerEvent[] | null}
 */
export function processFrame(tracker, frame) {
  'worklet';

  const { cameraSettings, camera, status } = tracker;
  const { width, height, timestampMs } = frame;
  if (cameraSettings === null) {
    return null;
  }
  if (camera === null || camera.width !== width || camera.height !== height) {
    const { fieldOfViewDeg, gravity, isMirrored } = cameraSettings;
    tracker.camera = createCamera({ width, height, fieldOfViewDeg, gravity, isMirrored });
  }
  if (
    status === null ||
    timestampMs < status.frameMs ||
    timestampMs > status.frameMs + MAX_FRAME_GAP_MS
  ) {
    restartClock(tracker, timestampMs);
  }
  stepPhase(tracker, frame);
  return tracker.events.length === 0 ? null : tracker.events.splice(0);
}
