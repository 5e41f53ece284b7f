/**
 * Measures a putt from the stored frames, as a queue of tasks. This half finds which of the moving
 * things is the ball; `trackRefinement.js` then follows it precisely.
 */

import { computeMean, computeQuantile } from '../math/statistics';
import { listBlurs } from './ballLocation';
import { createPuttScene } from './changeMap';
import { MIN_FLIGHT_MS } from './frameStore';
import { findMovingBlobs } from './movingBlobs';
import { addTask } from './taskQueue';
import { createHypothesis, selectDistinctHypotheses } from './trackHypotheses';
import { planLocation, planRefinement } from './trackRefinement';

const MIN_SCANNED_FRAME_COUNT = 6;
// The frames whose blobs start a hypothesis, besides the last. A fast ball shows only in the first.
const ANCHOR_FRAME_INDEXES = [2, 3, 8];
const MAX_CANDIDATE_COUNT = 3;
const MIN_RIVAL_SCORE_RATIO = 0.35;
const MIN_RIVAL_SPEED_RATIO = 1.2;
const ROUND_TRIAL_WEIGHT = 0.2;
const TRIAL_MATCH_COUNT = 2;
const BASE_TRIAL_WEIGHT = 0.05;

/** The ball is the roundest of the moving things, and faster than the putter behind it. */
function rankCandidate({ hypothesis, observations }) {
  'worklet';

  const weight = computeMean(observations.map(point => point?.weight ?? 0));
  return hypothesis.score * (BASE_TRIAL_WEIGHT + weight) * hypothesis.roll.launchSpeedMps;
}

/** Locates the ball of each hypothesis in its last frames, where the putter is farthest behind. */
function planTrials(analysis, hypotheses, onFinish) {
  'worklet';

  const { scene, tasks, timing } = analysis;
  const candidates = [];
  hypotheses.forEach(hypothesis =>
    addTask(tasks, 'exposure', () =>
      listBlurs(scene, hypothesis, timing.intervalMs).forEach(blur =>
        candidates.push({ hypothesis, blur, pendingMatches: hypothesis.matches, observations: [] }),
      ),
    ),
  );
  addTask(tasks, 'plan', () => {
    candidates.forEach(candidate =>
      planLocation(analysis, candidate, candidate.pendingMatches.slice(-TRIAL_MATCH_COUNT)),
    );
    addTask(tasks, 'plan', () => onFinish(candidates));
  });
}

/** After a failed attempt with `attemptedBlur`, prefers the other way of locating the ball. */
function selectCandidate(ranking, attemptedBlur) {
  'worklet';

  const [best] = ranking;
  const isAlternative = ({ hypothesis, blur }) =>
    hypothesis === best.hypothesis && blur.isStreak !== attemptedBlur?.isStreak;
  return ranking.find(isAlternative) ?? best;
}

/** Tries the best hypothesis, and its rivals unless it is clearly round and none is faster. */
function planSelection(analysis, hypotheses) {
  'worklet';

  const [leader, ...others] = selectDistinctHypotheses(
    hypotheses.filter(Boolean),
    MAX_CANDIDATE_COUNT,
  );
  if (!leader) {
    analysis.outcome = { type: 'trackLost' };
    return;
  }
  planTrials(analysis, [leader], leaders => {
    const isRound = leaders[0].observations.every(point => point?.weight >= ROUND_TRIAL_WEIGHT);
    const minSpeedMps = isRound ? MIN_RIVAL_SPEED_RATIO * leader.roll.launchSpeedMps : 0;
    const rivals = others.filter(
      ({ score, roll }) =>
        score >= MIN_RIVAL_SCORE_RATIO * leader.score && roll.launchSpeedMps >= minSpeedMps,
    );
    planTrials(analysis, rivals, candidates => {
      const ranking = leaders
        .concat(candidates)
        .sort((a, b) => rankCandidate(b) - rankCandidate(a));
      const candidate = selectCandidate(ranking, analysis.attemptedBlur);
      analysis.attemptedBlur = candidate.blur;
      planRefinement(analysis, candidate);
    });
  });
}

function planHypotheses(analysis, frames) {
  'worklet';

  const { scene, tasks, timing } = analysis;
  const type = frames.length > MIN_SCANNED_FRAME_COUNT ? 'longHypothesis' : 'hypothesis';
  const hypotheses = [];
  frames
    .filter((_, index) => ANCHOR_FRAME_INDEXES.includes(index) || index === frames.length - 1)
    .forEach(({ image, blobs }) =>
      blobs.forEach(blob =>
        addTask(tasks, type, () =>
          hypotheses.push(createHypothesis(scene, frames, blob, image.timestampMs, timing)),
        ),
      ),
    );
  addTask(tasks, 'hypothesis', () => planSelection(analysis, hypotheses));
}

function planScan(analysis, frame) {
  'worklet';

  frame.isScanned = true;
  addTask(analysis.tasks, 'blobs', () => {
    frame.blobs = findMovingBlobs(analysis.scene, frame.image);
  });
}

/** A doubtful track gets a second attempt, from all frames instead of the first ones. */
function handleOutcome(analysis, outcome) {
  'worklet';

  const skippedFrames = analysis.frames.filter(frame => !frame.isScanned);
  if (skippedFrames.length > 0 && ['trackLost', 'implausibleTrack'].includes(outcome.type)) {
    skippedFrames.forEach(frame => planScan(analysis, frame));
    addTask(analysis.tasks, 'plan', () => planHypotheses(analysis, analysis.frames));
  } else {
    analysis.outcome = outcome;
  }
}

/**
 * Run `analysis.tasks` with `runTasks` until `analysis.outcome` is a result of `evaluateTrack` or
 * `{type: 'trackLost'}`. `history` holds the last frames before the ball was missed.
 */
export function createFlightAnalysis(groundFrame, ball, background, history) {
  'worklet';

  const analysis = {
    tasks: [],
    scene: null,
    history,
    frames: [],
    timing: null,
    attemptedBlur: null,
    hasAllFrames: false,
    outcome: null,
  };
  analysis.onOutcome = outcome => handleOutcome(analysis, outcome);
  addTask(analysis.tasks, 'scene', () => {
    analysis.scene = createPuttScene(groundFrame, ball, background);
  });
  return analysis;
}

/**
 * Adds a stored frame, which must stay unchanged until the analysis ends. The first frames identify
 * the ball; at a low frame rate that work then runs while the last ones arrive.
 *
 * @param {number[]} flightTimesMs The times of all frames since the ball left, stored or not.
 */
export function addFlightImage(analysis, image, flightTimesMs) {
  'worklet';

  const { tasks, frames, history } = analysis;
  const frame = { image, blobs: [], isScanned: false };
  frames.push(frame);
  if (analysis.timing !== null) {
    return;
  }
  planScan(analysis, frame);
  const departureMs = flightTimesMs[0];
  if (
    frames.length >= MIN_SCANNED_FRAME_COUNT &&
    image.timestampMs - departureMs >= MIN_FLIGHT_MS
  ) {
    const intervalsMs = flightTimesMs
      .slice(1)
      .map((timeMs, index) => timeMs - flightTimesMs[index]);
    const restMs = history[history.length - 1].timestampMs;
    analysis.timing = { restMs, departureMs, intervalMs: computeQuantile(intervalsMs, 0.5) };
    const scannedFrames = frames.slice();
    addTask(tasks, 'plan', () => planHypotheses(analysis, scannedFrames));
  }
}

/** Call after the last image. */
export function endFlightImages(analysis, flightTimesMs) {
  'worklet';

  const { timing, history, frames } = analysis;
  timing.frameTimesMs = history.map(image => image.timestampMs).concat(flightTimesMs);
  timing.storedTimesMs = frames.map(frame => frame.image.timestampMs);
  analysis.hasAllFrames = true;
}
