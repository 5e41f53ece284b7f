/**
 * Measures a putt from the stored frames. The work is a queue of small tasks, of which each frame
 * runs a few, because a long call in the frame processor would drop frames from the recording.
 */

import { computeMean, computeQuantile } from '../math/statistics';
import {
  estimateExposureMs,
  isStreaked,
  locateMatchedBall,
  locatePredictedBall,
} from './ballLocation';
import { getPathCircle, isCircleInView } from './ballPath';
import { createPuttScene } from './changeMap';
import { findMovingBlobs } from './movingBlobs';
import { getRollDistanceM } from './rollModel';
import { fitTrack } from './trackFit';
import { createHypothesis, selectDistinctHypotheses } from './trackHypotheses';
import { evaluateTrack } from './trackValidation';

// Task costs, in thousandths of the time that Hermes takes to read one 720p frame.
const FRAME_BUDGET = 62;
const SCENE_COST = 25;
const SCAN_COST = 40;
const HYPOTHESIS_COST = 5;
const EXPOSURE_COST = 12;
const LOCATE_COST = 31;
const RELOCATE_COST = 20;
const FIT_COST = 20;

const ANCHOR_FRAME_INDEXES = [1, 2, 4, 8];
const MAX_CANDIDATE_COUNT = 3;
const MIN_RIVAL_SCORE_RATIO = 0.35;
const TRIAL_MATCH_COUNT = 2;
const BASE_TRIAL_WEIGHT = 0.05;
const REST_WEIGHT = 1;
const STREAK_REST_WEIGHT = 0.02;

function addTask(analysis, cost, run) {
  'worklet';

  analysis.tasks.push({ cost, run });
}

function fitCandidate(analysis, candidate, observations, startRoll) {
  'worklet';

  const points = observations
    .filter(point => point !== null)
    .sort((a, b) => a.timestampMs - b.timestampMs);
  const restWeight = candidate.blur.isStreak ? STREAK_REST_WEIGHT : REST_WEIGHT;
  return fitTrack(analysis.scene, points, restWeight, startRoll);
}

function finishAnalysis(analysis, track) {
  'worklet';

  analysis.outcome =
    track === null ? { type: 'trackLost' } : evaluateTrack(analysis.scene, track, analysis.timing);
}

/** Looks again, at the fitted position, in the frames that gave no usable observation. */
function planGapFilling(analysis, candidate, track) {
  'worklet';

  const { scene } = analysis;
  const { path, roll } = track;
  const observations = track.inliers.filter(point => point.timestampMs > roll.impactMs);
  analysis.history
    .map(image => ({ image, blobs: [] }))
    .concat(analysis.frames)
    .forEach(({ image, blobs }) => {
      const { timestampMs } = image;
      const circle = getPathCircle(path, getRollDistanceM(roll, timestampMs));
      const isObserved = observations.some(point => point.timestampMs === timestampMs);
      if (
        isObserved ||
        timestampMs <= roll.impactMs ||
        !isCircleInView(scene.groundFrame.camera, circle)
      ) {
        return;
      }
      const match = {
        image,
        blob: { x: circle.x, y: circle.y, gain: blobs[0]?.gain ?? 1 },
        radiusPx: circle.radiusPx,
        pxPerMs: (circle.pxPerM * roll.launchSpeedMps) / 1000,
      };
      addTask(analysis, RELOCATE_COST, () =>
        observations.push(locatePredictedBall(scene, path, match, candidate.blur)),
      );
    });
  addTask(analysis, FIT_COST, () =>
    finishAnalysis(analysis, fitCandidate(analysis, candidate, observations, roll)),
  );
}

function planLocation(analysis, candidate, matches) {
  'worklet';

  const { path } = candidate.hypothesis;
  matches.forEach(match =>
    addTask(analysis, LOCATE_COST, () =>
      candidate.observations.push(locateMatchedBall(analysis.scene, path, match, candidate.blur)),
    ),
  );
}

/** The ball is the roundest of the moving things, and faster than the putter behind it. */
function rankCandidate({ hypothesis, observations }) {
  'worklet';

  const weight = computeMean(observations.map(point => point?.weight ?? 0));
  return hypothesis.score * (BASE_TRIAL_WEIGHT + weight) * hypothesis.roll.launchSpeedMps;
}

function planTracking(analysis, candidates) {
  'worklet';

  const candidate = candidates.reduce((best, other) =>
    rankCandidate(other) > rankCandidate(best) ? other : best,
  );
  planLocation(analysis, candidate, candidate.hypothesis.matches.slice(0, -TRIAL_MATCH_COUNT));
  addTask(analysis, FIT_COST, () => {
    const track = fitCandidate(
      analysis,
      candidate,
      candidate.observations,
      candidate.hypothesis.roll,
    );
    if (track === null || candidate.blur.isStreak) {
      finishAnalysis(analysis, track);
    } else {
      planGapFilling(analysis, candidate, track);
    }
  });
}

/** Tries each leading hypothesis on its last frames, where ball and putter are farthest apart. */
function planTrials(analysis, hypotheses) {
  'worklet';

  const leaders = selectDistinctHypotheses(hypotheses.filter(Boolean), MAX_CANDIDATE_COUNT);
  if (leaders.length === 0) {
    finishAnalysis(analysis, null);
    return;
  }
  const candidates = leaders
    .filter(hypothesis => hypothesis.score >= MIN_RIVAL_SCORE_RATIO * leaders[0].score)
    .map(hypothesis => ({ hypothesis, blur: null, observations: [] }));
  candidates.forEach(candidate => {
    addTask(analysis, EXPOSURE_COST, () => {
      const exposureMs = estimateExposureMs(
        analysis.scene,
        candidate.hypothesis,
        analysis.timing.intervalMs,
      );
      candidate.blur = { exposureMs, isStreak: isStreaked(candidate.hypothesis, exposureMs) };
    });
    planLocation(analysis, candidate, candidate.hypothesis.matches.slice(-TRIAL_MATCH_COUNT));
  });
  addTask(analysis, 0, () => planTracking(analysis, candidates));
}

/** `history` holds the last frames before the ball was missed. */
export function createFlightAnalysis(groundFrame, ball, background, history) {
  'worklet';

  const analysis = { tasks: [], scene: null, history, frames: [], timing: null, outcome: null };
  addTask(analysis, SCENE_COST, () => {
    analysis.scene = createPuttScene(groundFrame, ball, background);
  });
  return analysis;
}

/** `image` must stay unchanged until the analysis ends. */
export function addFlightImage(analysis, image) {
  'worklet';

  addTask(analysis, SCAN_COST, () => {
    analysis.frames.push({ image, blobs: findMovingBlobs(analysis.scene, image) });
  });
}

/** Call after the last image. `flightTimesMs` includes the frames that were not stored. */
export function endFlightImages(analysis, flightTimesMs) {
  'worklet';

  addTask(analysis, 0, () => {
    const { scene, frames, history } = analysis;
    const intervalsMs = flightTimesMs
      .slice(1)
      .map((timeMs, index) => timeMs - flightTimesMs[index]);
    const intervalMs = computeQuantile(intervalsMs, 0.5);
    analysis.timing = {
      intervalMs,
      restMs: history[history.length - 1].timestampMs,
      departureMs: flightTimesMs[0],
      frameTimesMs: history.map(image => image.timestampMs).concat(flightTimesMs),
      storedTimesMs: frames.map(frame => frame.image.timestampMs),
    };
    const hypotheses = [];
    frames
      .filter((_, index) => ANCHOR_FRAME_INDEXES.includes(index) || index === frames.length - 1)
      .forEach(({ image, blobs }) =>
        blobs.forEach(blob =>
          addTask(analysis, HYPOTHESIS_COST, () =>
            hypotheses.push(
              createHypothesis(scene, frames, blob, image.timestampMs, analysis.timing),
            ),
          ),
        ),
      );
    addTask(analysis, HYPOTHESIS_COST, () => planTrials(analysis, hypotheses));
  });
}

/** Runs one frame's share of the tasks. The last one sets `analysis.outcome`. */
export function stepFlightAnalysis(analysis) {
  'worklet';

  const { tasks } = analysis;
  let budget = FRAME_BUDGET;
  while (tasks.length > 0 && tasks[0].cost <= budget) {
    const task = tasks.shift();
    budget -= task.cost;
    task.run();
  }
}
