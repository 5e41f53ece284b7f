/**
 * Measures a putt from the stored frames, as a queue of tasks. This half finds which of the moving
 * things is the ball; `trackRefinement.js` then follows it precisely.
 */

import { computeMean, computeQuantile } from '../math/statistics';
import { listBlurs } from './ballLocation';
import { createPuttScene } from './changeMap';
import { findMovingBlobs } from './movingBlobs';
import { addTask } from './taskQueue';
import { createHypothesis, selectDistinctHypotheses } from './trackHypotheses';
import { planLocation, planRefinement } from './trackRefinement';

const ANCHOR_FRAME_INDEXES = [1, 2, 4, 8];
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
      planRefinement(analysis, ranking[0]);
    });
  });
}

/**
 * Run `analysis.tasks` with `runTasks` until `analysis.outcome` is a result of `evaluateTrack` or
 * `{type: 'trackLost'}`. `history` holds the last frames before the ball was missed.
 */
export function createFlightAnalysis(groundFrame, ball, background, history) {
  'worklet';

  const analysis = { tasks: [], scene: null, history, frames: [], timing: null, outcome: null };
  addTask(analysis.tasks, 'scene', () => {
    analysis.scene = createPuttScene(groundFrame, ball, background);
  });
  return analysis;
}

/** `image` must stay unchanged until the analysis ends. */
export function addFlightImage(analysis, image) {
  'worklet';

  addTask(analysis.tasks, 'blobs', () => {
    analysis.frames.push({ image, blobs: findMovingBlobs(analysis.scene, image) });
  });
}

/** Call after the last image. `flightTimesMs` includes the frames that were not stored. */
export function endFlightImages(analysis, flightTimesMs) {
  'worklet';

  addTask(analysis.tasks, 'plan', () => {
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
          addTask(analysis.tasks, 'hypothesis', () =>
            hypotheses.push(
              createHypothesis(scene, frames, blob, image.timestampMs, analysis.timing),
            ),
          ),
        ),
      );
    addTask(analysis.tasks, 'hypothesis', () => planSelection(analysis, hypotheses));
  });
}
