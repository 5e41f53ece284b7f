/**
 * Links blobs into tracks. One blob and an impact time fix a whole putt, because it starts at the
 * resting ball and runs straight; the other frames' blobs then score it.
 *
 * @typedef {{image: import('../image/lumaImage').LumaImage,
 *   blobs: import('./movingBlobs').Blob[]}} ScannedFrame
 * @typedef {{image: object, blob: import('./movingBlobs').Blob, radiusPx: number,
 *   pxPerMs: number}} Match
 * @typedef {{path: import('./ballPath').BallPath, roll: import('./rollModel').Roll,
 *   matches: Match[],   score: number}} Hypothesis
 */

import { createBallPath, getPathCircles, getPathDistancesM } from './ballPath';
import { createTypicalRoll, getRollDistancesM } from './rollModel';

export const MIN_TRACK_FRAME_COUNT = 3;

// Tried impact times, in frame intervals before the first frame without the ball.
const FIRST_IMPACT_LEAD_FRAMES = 0.25;
const IMPACT_LEAD_STEP_FRAMES = 0.5;
const IMPACT_LEAD_COUNT = 3;

const MAX_ROUGH_ANGLE_DEG = 45;
const TOLERANCE_RADII = 1;
const ALONG_TOLERANCE_FRAMES = 0.45;
// Favours long tracks without ruling out a ball that leaves the view early.
const SCORE_PRIOR_FRAME_COUNT = 1.5;

function scoreRoll(frames, path, roll, intervalMs) {
  'worklet';

  const { unitX, unitY } = path;
  const timesMs = frames.map(frame => frame.image.timestampMs);
  const circles = getPathCircles(path, getRollDistancesM(roll, timesMs));
  const matches = [];
  let scoreSum = 0;
  let inViewCount = 0;
  for (let index = 0; index < frames.length; index += 1) {
    const { image, blobs } = frames[index];
    const circle = circles[index];
    if (!circle.isInView) {
      break;
    }
    inViewCount += 1;
    const pxPerMs = (circle.pxPerM * roll.launchSpeedMps) / 1000;
    const lateralTolerancePx = TOLERANCE_RADII * circle.radiusPx;
    const alongTolerancePx = lateralTolerancePx + ALONG_TOLERANCE_FRAMES * intervalMs * pxPerMs;
    let blob = null;
    let bestScore = 0;
    for (let blobIndex = 0; blobIndex < blobs.length; blobIndex += 1) {
      const dx = blobs[blobIndex].x - circle.x;
      const dy = blobs[blobIndex].y - circle.y;
      const along = (dx * unitX + dy * unitY) / alongTolerancePx;
      const lateral = (dy * unitX - dx * unitY) / lateralTolerancePx;
      const score = blobs[blobIndex].score * (1 - along * along - lateral * lateral);
      if (score > bestScore) {
        bestScore = score;
        blob = blobs[blobIndex];
      }
    }
    if (blob !== null) {
      scoreSum += bestScore;
      matches.push({ image, blob, radiusPx: circle.radiusPx, pxPerMs });
    }
  }
  return { path, roll, matches, score: scoreSum / (inViewCount + SCORE_PRIOR_FRAME_COUNT) };
}

/** @returns {Hypothesis | null} The best putt that passes through `blob` at `timestampMs`. */
export function createHypothesis(scene, frames, blob, timestampMs, timing) {
  'worklet';

  const { ball } = scene;
  const { restMs, departureMs, intervalMs } = timing;
  const directionRad = Math.atan2(blob.y - ball.y, blob.x - ball.x);
  const path = createBallPath(scene, ball, Math.cos(directionRad), Math.sin(directionRad));
  const distanceM = path === null ? 0 : getPathDistancesM(path, [blob])[0];
  if (!(distanceM > 0) || Math.abs(path.angleDeg) > MAX_ROUGH_ANGLE_DEG) {
    return null;
  }
  let best = null;
  for (let index = 0; index < IMPACT_LEAD_COUNT; index += 1) {
    const leadFrames = FIRST_IMPACT_LEAD_FRAMES + index * IMPACT_LEAD_STEP_FRAMES;
    const impactMs = departureMs - leadFrames * (departureMs - restMs);
    const roll = createTypicalRoll(impactMs, timestampMs, distanceM);
    const hypothesis = scoreRoll(frames, path, roll, intervalMs);
    if (best === null || hypothesis.score > best.score) {
      best = hypothesis;
    }
  }
  return best.matches.length >= MIN_TRACK_FRAME_COUNT ? best : null;
}

/** Returns up to `count` hypotheses, best first, that each follow mostly their own blobs. */
export function selectDistinctHypotheses(hypotheses, count) {
  'worklet';

  const selected = [];
  const usedBlobs = new Set();
  hypotheses
    .slice()
    .sort((a, b) => b.score - a.score)
    .forEach(hypothesis => {
      const { matches } = hypothesis;
      const sharedCount = matches.filter(match => usedBlobs.has(match.blob)).length;
      if (selected.length < count && matches.length - sharedCount >= MIN_TRACK_FRAME_COUNT) {
        selected.push(hypothesis);
        matches.forEach(match => usedBlobs.add(match.blob));
      }
    });
  return selected;
}
