/**
 * The second half of a flight analysis: locates the ball of the chosen candidate in every frame,
 * fits the track and calls `analysis.onOutcome`.
 *
 * @typedef {object} Candidate
 * @property {import('./trackHypotheses').Hypothesis} hypothesis
 * @property {import('./ballLocation').Blur} blur
 * @property {import('./trackHypotheses').Match[]} pendingMatches Those not yet located.
 * @property {(import('./ballLocation').Observation | null)[]} observations
 */

import { CONCLUSIVE_SUPPORT } from '../detection/ballVerification';
import { computeQuantile } from '../math/statistics';
import { locateMatchedBall, locatePredictedBall } from './ballLocation';
import { getPathCircles } from './ballPath';
import { isRadiusPlausible } from './radiusCheck';
import { getRollDistancesM } from './rollModel';
import { addTask } from './taskQueue';
import { fitTrack } from './trackFit';
import { evaluateTrack } from './trackValidation';

const REST_WEIGHT = 1;
const STREAK_REST_WEIGHT = 0.06;
const OUTLINE_NOISE_PX = 0.15;
const STREAK_NOISE_RADII = 0.12;
const MIN_DISPLACEMENT_PX = 1;
const SEED_COUNT = 3;
// A track this tight predicts the other frames well enough to spare them the search.
const MAX_SEED_NOISE_PX = 0.5;
const MIN_KEPT_WEIGHT_RATIO = 0.3;

function fitObservations(scene, blur, observations, startRoll) {
  'worklet';

  const points = observations
    .filter(
      point =>
        point !== null &&
        Math.hypot(point.x - scene.ball.x, point.y - scene.ball.y) >= MIN_DISPLACEMENT_PX,
    )
    .sort((a, b) => a.timestampMs - b.timestampMs);
  const options = blur.isStreak
    ? { restWeight: STREAK_REST_WEIGHT, minNoisePx: STREAK_NOISE_RADII * scene.ball.radiusPx }
    : { restWeight: REST_WEIGHT, minNoisePx: OUTLINE_NOISE_PX };
  return fitTrack(scene, points, startRoll, options);
}

/** Returns a match at the fitted position for each stored frame that shows the moving ball. */
function predictMatches(analysis, track) {
  'worklet';

  const { path, roll } = track;
  const frames = analysis.history.map(image => ({ image, blobs: [] })).concat(analysis.frames);
  const lastBlob = frames.flatMap(frame => frame.blobs).pop();
  const timesMs = frames.map(frame => frame.image.timestampMs);
  const distancesM = getRollDistancesM(roll, timesMs).map(distanceM => Math.max(0, distanceM));
  // The impact time is uncertain, so a frame shortly before it may already show movement.
  const startMs = roll.impactMs - analysis.timing.intervalMs / 2;
  return getPathCircles(path, distancesM).flatMap((circle, index) => {
    const { image, blobs } = frames[index];
    const blob = { x: circle.x, y: circle.y, gain: (blobs[0] ?? lastBlob).gain };
    const pxPerMs = (circle.pxPerM * roll.launchSpeedMps) / 1000;
    const isShown = image.timestampMs > startMs && circle.isInView;
    return isShown ? [{ image, blob, radiusPx: circle.radiusPx, pxPerMs }] : [];
  });
}

function isObserved(observations, match) {
  'worklet';

  return observations.some(point => point.timestampMs === match.image.timestampMs);
}

function finishAnalysis(analysis, blur, track) {
  'worklet';

  const { scene, tasks, timing, onOutcome } = analysis;
  const outcome = track === null ? { type: 'trackLost' } : evaluateTrack(scene, track, timing);
  if (outcome.type !== 'measured' || scene.ball.support >= CONCLUSIVE_SUPPORT) {
    onOutcome(outcome);
    return;
  }
  addTask(tasks, 'radiusCheck', () => {
    const matches = predictMatches(analysis, track);
    const isPlausible = isRadiusPlausible(scene, track.path, matches, blur.exposureMs);
    onOutcome(isPlausible ? outcome : { type: 'implausibleTrack' });
  });
}

/** Looks again, at the fitted position, in the frames that gave no good observation. */
function planGapFilling(analysis, blur, track) {
  'worklet';

  const { scene, tasks } = analysis;
  const minWeight =
    MIN_KEPT_WEIGHT_RATIO *
    computeQuantile(
      track.inliers.map(point => point.weight),
      0.5,
    );
  const observations = track.inliers.filter(point => point.weight >= minWeight && !point.isRough);
  predictMatches(analysis, track)
    .filter(match => !isObserved(observations, match))
    .forEach(match =>
      addTask(tasks, blur.isStreak ? 'streak' : 'outlineFit', () =>
        observations.push(locatePredictedBall(scene, track.path, match, blur)),
      ),
    );
  addTask(tasks, 'result', () =>
    finishAnalysis(analysis, blur, fitObservations(scene, blur, observations, track.roll)),
  );
}

/** Queues the location of the ball at `matches`; the results join `candidate.observations`. */
export function planLocation(analysis, candidate, matches) {
  'worklet';

  const { hypothesis, blur, observations } = candidate;
  candidate.pendingMatches = candidate.pendingMatches.filter(match => !matches.includes(match));
  matches.forEach(match =>
    addTask(analysis.tasks, blur.isStreak ? 'streak' : 'outlineSearch', () =>
      observations.push(locateMatchedBall(analysis.scene, hypothesis.path, match, blur)),
    ),
  );
}

function planCompletion(analysis, blur, track) {
  'worklet';

  if (track === null) {
    finishAnalysis(analysis, blur, track);
  } else {
    addTask(
      analysis.tasks,
      'plan',
      () => planGapFilling(analysis, blur, track),
      () => analysis.hasAllFrames,
    );
  }
}

/** Searches a few evenly spaced frames first, and the others only if those disagree. */
export function planRefinement(analysis, candidate) {
  'worklet';

  const { hypothesis, blur, observations, pendingMatches } = candidate;
  const fitCandidate = () => fitObservations(analysis.scene, blur, observations, hypothesis.roll);
  const seedSpacing = Math.ceil(pendingMatches.length / SEED_COUNT);
  planLocation(
    analysis,
    candidate,
    pendingMatches.filter((_, index) => index % seedSpacing === 1),
  );
  addTask(analysis.tasks, 'track', () => {
    const track = fitCandidate();
    if (
      !blur.isStreak &&
      track?.inliers.length === observations.length &&
      Math.max(track.alongNoisePx, track.lateralNoisePx) <= MAX_SEED_NOISE_PX
    ) {
      planCompletion(analysis, blur, track);
      return;
    }
    planLocation(analysis, candidate, candidate.pendingMatches);
    addTask(analysis.tasks, 'track', () => planCompletion(analysis, blur, fitCandidate()));
  });
}
