/** The periodic work: the `status` event, the frame rate and the check for a moved phone. */

import { measureFraming } from '../framing/measureFraming';
import { computeMean } from '../math/statistics';
import { comparePose, createPoseReference } from '../scene/phoneMotion';
import { isPutterStill } from '../stroke/strokeMonitor';
import { getTargetLine, loseBall } from './trackerState';

const STATUS_INTERVAL_MS = 250;
const FPS_INTERVAL_COUNT = 4;
// A touch, or a person who fills the view while passing, is over sooner.
const LASTING_SHIFT_MS = 1000;

export function createStatus(timestampMs) {
  'worklet';

  return { frameMs: timestampMs, reportMs: timestampMs, frameCount: 0, rates: [], fps: 0 };
}

/** The line holds for the pose in which it was first armed. Until then the reference follows. */
function checkPose(tracker, image) {
  'worklet';

  const { gravity } = tracker.camera;
  const { timestampMs } = image;
  if (tracker.poseReference === null) {
    tracker.poseReference = createPoseReference(image, gravity);
    return;
  }
  if (!comparePose(tracker.poseReference, image, gravity)) {
    tracker.shiftStartMs = null;
    return;
  }
  tracker.shiftStartMs = tracker.shiftStartMs ?? timestampMs;
  if (tracker.isArmed && timestampMs - tracker.shiftStartMs >= LASTING_SHIFT_MS) {
    loseBall(tracker);
    tracker.isArmed = false;
    tracker.isPuttExpected = false;
    tracker.isLineFixed = false;
    tracker.isPoseFixed = false;
    tracker.events.push({ type: 'phoneMoved' });
  }
  if (!tracker.isPoseFixed) {
    tracker.poseReference = null;
  }
}

/** Counts the frame, and emits `status` when it is due. Returns whether it was. */
export function updateStatus(tracker, image) {
  'worklet';

  const { status } = tracker;
  const { timestampMs } = image;
  status.frameCount += timestampMs > status.frameMs ? 1 : 0;
  status.frameMs = timestampMs;
  if (timestampMs - status.reportMs < STATUS_INTERVAL_MS) {
    return false;
  }
  const rate = (1000 * status.frameCount) / (timestampMs - status.reportMs);
  status.rates = status.rates.slice(1 - FPS_INTERVAL_COUNT).concat([rate]);
  status.fps = Math.round(computeMean(status.rates));
  status.frameCount = 0;
  status.reportMs = timestampMs;
  if (tracker.flight === null) {
    checkPose(tracker, image);
  }
  tracker.events.push({
    type: 'status',
    fps: status.fps,
    timestampMs,
    isPutterStill: tracker.flight === null && isPutterStill(tracker.strokeMonitor),
    framing: measureFraming(image, {
      camera: tracker.camera,
      circle: tracker.restAnnouncement === null ? null : tracker.rest.circle,
      line: getTargetLine(tracker),
      isSteady: tracker.shiftStartMs === null,
    }),
  });
  return true;
}
