/** The phases without a ball: finding the tapped one, and waiting for the next. */

import { createBallLock, stepBallLock } from '../detection/ballLock';
import { createBallSearch, stepBallSearch } from '../detection/ballSearch';
import { createBall } from '../geometry/cameraModel';
import { startResting } from './trackerState';

const FIRST_RETRY_DELAY_MS = 150;
const RETRY_DELAY_MS = 1500;

export function stepLockPhase(tracker, image) {
  'worklet';

  const { lock, camera } = tracker;
  if (!stepBallLock(lock, camera, image)) {
    return;
  }
  tracker.lock = null;
  if (lock.ball === null) {
    tracker.events.push({ type: 'ballNotFound' });
    return;
  }
  startResting(tracker, lock.ball, image.timestampMs);
  tracker.restAnnouncement = 'ballLocked';
  tracker.events.push({ type: 'ballLocked', ball: createBall(camera, lock.ball) });
}

/** Runs one frame's share of the search of the guide box. Returns a ball's outline, or null. */
export function searchGuideBox(tracker, image) {
  'worklet';

  const { camera, guideBox, ballPoint, lastBall } = tracker;
  tracker.search = tracker.search ?? createBallSearch(camera, guideBox, ballPoint, lastBall);
  return stepBallSearch(tracker.search, camera, image);
}

/** Without an earlier ball the size is unknown, so the tapped point is also tried again. */
function searchFirstBall(tracker, image) {
  'worklet';

  const scheduleRetry = delayMs => ({
    lock: createBallLock(tracker.ballPoint, null),
    startMs: image.timestampMs + delayMs,
  });
  tracker.retry = tracker.retry ?? scheduleRetry(FIRST_RETRY_DELAY_MS);
  const { lock, startMs } = tracker.retry;
  if (image.timestampMs < startMs) {
    return searchGuideBox(tracker, image);
  }
  if (!stepBallLock(lock, tracker.camera, image)) {
    return null;
  }
  tracker.retry = scheduleRetry(RETRY_DELAY_MS);
  return lock.ball;
}

export function stepSearchPhase(tracker, image) {
  'worklet';

  if (tracker.lastBall === null && !tracker.isArmed) {
    return;
  }
  const circle =
    tracker.lastBall === null ? searchFirstBall(tracker, image) : searchGuideBox(tracker, image);
  if (circle !== null) {
    startResting(tracker, circle, image.timestampMs);
  }
}
