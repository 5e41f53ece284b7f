/**
 * The tracker's state, and the transitions that several phases share.
 *
 * The phase is the first of these fields that is not null: `lock` (finding the tapped ball),
 * `flight` (the ball left), `rest` (watching the ball). With none, the tracker searches.
 */

import { createFrameStore, clearRestFrames } from '../flight/frameStore';
import { createBall } from '../geometry/cameraModel';
import { aimGroundFrame } from '../geometry/targetLine';
import { createRestingBall } from '../rest/restingBall';
import { createStrokeMonitor, isPutterStill, setStrokeLine } from '../stroke/strokeMonitor';

// Places the stroke's line when no ball was ever seen: a ball about a metre away at 720p.
const ASSUMED_RADIUS_PX = 20;

export function createTrackerState() {
  'worklet';

  return {
    cameraSettings: null,
    camera: null,
    guideBox: null,
    // The line starts at `ballPoint`, which follows the resting ball until an armed one leaves.
    ballPoint: null,
    target: null,
    isLineFixed: false,
    // From `arm` until the line is set again, the phone must keep the pose of `poseReference`.
    isPoseFixed: false,
    poseReference: null,
    shiftStartMs: null,
    isArmed: false,
    isPuttExpected: false,
    lastBall: null,
    lock: null,
    flight: null,
    rest: null,
    // The event that last announced the resting ball: null, 'ballLocked' or 'armed'.
    restAnnouncement: null,
    search: null,
    retry: null,
    status: null,
    strokeBall: null,
    strokeMonitor: createStrokeMonitor(),
    frameStore: createFrameStore(),
    events: [],
  };
}

/** Returns the current ball, or else where a ball was last seen or expected. */
export function getReferenceBall(tracker) {
  'worklet';

  const { camera, rest, lastBall, ballPoint } = tracker;
  const circle = rest?.circle ?? lastBall;
  return createBall(
    camera,
    circle ?? { x: ballPoint[0], y: ballPoint[1], radiusPx: ASSUMED_RADIUS_PX },
  );
}

/** @returns {import('../geometry/targetLine').TargetLine | null} */
export function getTargetLine(tracker) {
  'worklet';

  const { ballPoint, target } = tracker;
  if (ballPoint === null || target === null) {
    return null;
  }
  const { point, targetDistanceM, aimMode } = target;
  return { ballPoint, targetPoint: point, targetDistanceM, aimMode };
}

/** Returns the ground frame of the reference ball, or null without a usable line. */
export function getGroundFrame(tracker) {
  'worklet';

  const line = getTargetLine(tracker);
  return line === null ? null : aimGroundFrame(tracker.camera, line, getReferenceBall(tracker));
}

/** Points the stroke monitor at the reference ball, after `strokeBall` was cleared. */
export function updateStrokeLine(tracker) {
  'worklet';

  if (tracker.strokeBall === null) {
    tracker.strokeBall = getReferenceBall(tracker);
    setStrokeLine(tracker.strokeMonitor, getGroundFrame(tracker));
  }
}

export function startResting(tracker, circle, timestampMs) {
  'worklet';

  const { strokeBall } = tracker;
  tracker.rest = createRestingBall(circle, timestampMs);
  tracker.restAnnouncement = null;
  clearRestFrames(tracker.frameStore);
  // A ball about where the stroke monitor expects it keeps the stroke recorded so far.
  const isExpected =
    strokeBall !== null &&
    Math.hypot(circle.x - strokeBall.x, circle.y - strokeBall.y) < circle.radiusPx &&
    Math.abs(circle.radiusPx - strokeBall.radiusPx) < circle.radiusPx / 2;
  if (!isExpected || isPutterStill(tracker.strokeMonitor)) {
    tracker.strokeBall = null;
  }
}

/** Drops the ball and any putt in progress. */
export function loseBall(tracker) {
  'worklet';

  if (tracker.restAnnouncement !== null || tracker.flight !== null) {
    tracker.events.push({ type: 'ballLost' });
  }
  tracker.flight = null;
  tracker.rest = null;
  tracker.restAnnouncement = null;
}

/** Emits a putt's `event` and starts the search for the next ball. */
export function finishPutt(tracker, event) {
  'worklet';

  tracker.events.push(event);
  tracker.isPuttExpected = false;
  tracker.flight = null;
  tracker.rest = null;
  tracker.restAnnouncement = null;
}

export function failPutt(tracker, reason, impactMs) {
  'worklet';

  finishPutt(tracker, { type: 'puttFailed', reason, impactMs, captureFps: tracker.status.fps });
}
