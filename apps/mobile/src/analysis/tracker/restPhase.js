/** The phase in which a ball rests: announces it, and starts a flight when an armed ball leaves. */

import { growFlightPool, storeRestFrame } from '../flight/frameStore';
import { getVisibleSegment } from '../geometry/targetLine';
import { isBallResting, refineRestingBall } from '../rest/restingBall';
import { isPutterStill } from '../stroke/strokeMonitor';
import { startFlight } from './flightPhase';
import { searchGuideBox } from './searchPhase';
import { getGroundFrame, getReferenceBall, loseBall, startResting } from './trackerState';

const MIN_REST_MS = 250;
// The share of its usual outline that a ball must keep; the putter may hide the rest.
const MIN_VISIBLE_FRACTION = 0.3;
// Higher once the ball was missed, because the putter passes through the same position.
const MIN_RETURN_VISIBLE_FRACTION = 0.5;
// A ball replaces the armed one when it rests this much nearer to the first ball's position.
const MIN_REPLACEMENT_GAIN_RADII = 3;
const MIN_REPLACEMENT_SUPPORT = 0.55;

function announceBall(tracker) {
  'worklet';

  const { circle } = tracker.rest;
  tracker.lastBall = circle;
  if (!tracker.isLineFixed) {
    tracker.ballPoint = [circle.x, circle.y];
    tracker.search = null;
  }
  if (tracker.restAnnouncement === 'armed') {
    return;
  }
  const groundFrame = tracker.isArmed ? getGroundFrame(tracker) : null;
  if (groundFrame !== null) {
    const targetPoint = getVisibleSegment(groundFrame, tracker.target.targetDistanceM)[1];
    tracker.restAnnouncement = 'armed';
    tracker.events.push({ type: 'armed', ball: getReferenceBall(tracker), targetPoint });
  } else if (tracker.restAnnouncement === null) {
    tracker.restAnnouncement = 'ballLocked';
    tracker.events.push({ type: 'ballLocked', ball: getReferenceBall(tracker) });
  }
}

/** The armed ball may be a spare one at the side of the guide box. */
function replaceSpareBall(tracker, image) {
  'worklet';

  const { circle } = tracker.rest;
  const [x, y] = tracker.ballPoint;
  const maxDistancePx =
    Math.hypot(circle.x - x, circle.y - y) - MIN_REPLACEMENT_GAIN_RADII * circle.radiusPx;

  if (maxDistancePx <= 0 || !isPutterStill(tracker.strokeMonitor)) {
    return;
  }
  const other = searchGuideBox(tracker, image);
  if (
    other?.support >= MIN_REPLACEMENT_SUPPORT &&
    Math.hypot(other.x - x, other.y - y) < maxDistancePx
  ) {
    loseBall(tracker);
    startResting(tracker, other, image.timestampMs);
  }
}

/** Runs at most one of the steps that need not happen in any particular frame. */
function runOptionalWork(tracker, image) {
  'worklet';

  if (refineRestingBall(tracker.rest, tracker.camera, image)) {
    return;
  }
  if (!tracker.isArmed) {
    growFlightPool(tracker.frameStore, image);
  } else if (tracker.isLineFixed) {
    replaceSpareBall(tracker, image);
  }
}

/** Without `hasSpareTime`, only the work that every frame needs is done. */
export function stepRestPhase(tracker, image, hasSpareTime) {
  'worklet';

  const { rest } = tracker;
  if (isBallResting(rest, tracker.camera, image, MIN_VISIBLE_FRACTION)) {
    const hasSettled =
      image.timestampMs - rest.foundMs >= MIN_REST_MS && tracker.shiftStartMs === null;
    if (tracker.restAnnouncement !== null || hasSettled) {
      announceBall(tracker);
    }
    if (tracker.restAnnouncement === 'armed') {
      storeRestFrame(tracker.frameStore, image, rest.circle);
    }
    if (hasSpareTime) {
      runOptionalWork(tracker, image);
    }
    return;
  }
  const groundFrame = tracker.restAnnouncement === 'armed' ? getGroundFrame(tracker) : null;
  if (groundFrame === null) {
    loseBall(tracker);
  } else {
    tracker.isLineFixed = true;
    startFlight(tracker, groundFrame, image, laterImage =>
      isBallResting(rest, tracker.camera, laterImage, MIN_RETURN_VISIBLE_FRACTION),
    );
  }
}
