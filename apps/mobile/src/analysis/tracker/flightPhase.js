/** The phase after an armed ball disappears: it was struck, moved otherwise, or only hidden. */

import { addFlightImage, createFlightAnalysis, endFlightImages } from '../flight/flightAnalysis';
import { clearFlightFrames, storeFlightFrame, storeRestFrame } from '../flight/frameStore';
import { runTasks } from '../flight/taskQueue';
import { getVisibleSegment } from '../geometry/targetLine';
import { hasForwardStroke, measureTempo } from '../stroke/strokeMonitor';
import { failPutt, finishPutt, loseBall } from './trackerState';

const RETURN_CHECK_INTERVAL_MS = 25;
// Longer than a practice stroke hides the ball.
const OCCLUSION_TIMEOUT_MS = 600;
// A slower ball counts only after a stroke, because a raked ball can roll like this too.
const MIN_UNAMBIGUOUS_SPEED_MPS = 0.6;

// The runtime compiles each worklet on its first call, which takes longer than a frame at such
// rates. The analysis therefore waits until the frames that it needs are stored.
const MIN_DEFERRED_ANALYSIS_FPS = 180;

function captureFrame(tracker, image) {
  'worklet';

  const { flight, frameStore } = tracker;
  const storedCount = frameStore.flightImages.length;
  const isLast = storeFlightFrame(frameStore, image);
  if (frameStore.flightImages.length > storedCount) {
    addFlightImage(flight.analysis, frameStore.flightImages[storedCount], frameStore.flightTimesMs);
  }
  if (isLast) {
    endFlightImages(flight.analysis, frameStore.flightTimesMs);
    tracker.events.push({ type: 'trackEnded' });
  }
}

/**
 * `hasBallReturned(image)` comes from the rest phase, whose copy of the outline fit is already
 * compiled.
 */
export function startFlight(tracker, groundFrame, image, hasBallReturned) {
  'worklet';

  const { backgrounds, history } = tracker.frameStore;
  tracker.flight = {
    analysis: createFlightAnalysis(groundFrame, tracker.rest.circle, backgrounds[0], history),
    groundFrame,
    impactMs: (history[history.length - 1].timestampMs + image.timestampMs) / 2,
    returnCheckMs: image.timestampMs,
    isAnnounced: false,
    isDeferred: tracker.status.fps >= MIN_DEFERRED_ANALYSIS_FPS,
    hasBallReturned,
  };
  clearFlightFrames(tracker.frameStore);
  captureFrame(tracker, image);
  if (!tracker.flight.isDeferred) {
    runTasks(tracker.flight.analysis.tasks, ['returnCheck', 'frameCopy']);
  }
}

/** Ends the flight, and returns true, when the ball is still in its position. */
function checkReturn(tracker, image) {
  'worklet';

  const { flight, rest } = tracker;
  flight.returnCheckMs = image.timestampMs;
  if (flight.hasBallReturned(image)) {
    storeRestFrame(tracker.frameStore, image, rest.circle);
    tracker.flight = null;
    if (flight.isAnnounced) {
      tracker.restAnnouncement = 'ballLocked';
    }
    return true;
  }
  if (!flight.isAnnounced) {
    flight.isAnnounced = true;
    tracker.events.push({ type: 'impact', impactMs: flight.impactMs });
  }
  return false;
}

function reportMeasurement(tracker, outcome) {
  'worklet';

  const { impactMs, speedMps, startAngleDeg, ballPath } = outcome;
  const { backstrokeMs, forwardMs } = measureTempo(tracker.strokeMonitor, impactMs);
  const measurement = {
    impactMs,
    speedMps,
    startAngleDeg,
    backstrokeMs,
    forwardMs,
    captureFps: tracker.status.fps,
    ballPath,
    targetLine: getVisibleSegment(tracker.flight.groundFrame, tracker.target.targetDistanceM),
  };
  finishPutt(tracker, { type: 'puttMeasured', measurement });
}

function reportOutcome(tracker, outcome) {
  'worklet';

  const { impactMs, returnCheckMs } = tracker.flight;
  const isMeasured = outcome.type === 'measured';
  if (!isMeasured && returnCheckMs - impactMs < OCCLUSION_TIMEOUT_MS) {
    return;
  }
  const isStruck =
    outcome.type !== 'notStruck' && hasForwardStroke(tracker.strokeMonitor, impactMs);
  if (
    isMeasured &&
    (isStruck || (outcome.isSudden && outcome.speedMps >= MIN_UNAMBIGUOUS_SPEED_MPS))
  ) {
    reportMeasurement(tracker, outcome);
  } else if (isStruck) {
    failPutt(tracker, outcome.type, impactMs);
  } else {
    loseBall(tracker);
  }
}

export function stepFlightPhase(tracker, image) {
  'worklet';

  const { flight } = tracker;
  const { timing, hasAllFrames, outcome } = flight.analysis;
  const isComputing = timing !== null && outcome === null;
  const isCheckDue =
    !isComputing && image.timestampMs - flight.returnCheckMs >= RETURN_CHECK_INTERVAL_MS;
  if (isCheckDue && outcome?.type !== 'measured' && checkReturn(tracker, image)) {
    return;
  }
  const finishedTypes = isCheckDue ? ['returnCheck'] : [];
  if (!hasAllFrames) {
    captureFrame(tracker, image);
  }
  // The frames of a deferred analysis are short, so it keeps the smaller budget after the copies.
  if (!hasAllFrames || flight.isDeferred) {
    finishedTypes.push('frameCopy');
  }
  if (hasAllFrames || !flight.isDeferred) {
    runTasks(flight.analysis.tasks, finishedTypes);
  }
  if (flight.analysis.outcome !== null) {
    reportOutcome(tracker, flight.analysis.outcome);
  }
}
