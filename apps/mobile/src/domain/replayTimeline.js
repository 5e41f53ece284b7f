/**
 * The frames of a clip that Replay plays.
 *
 * @typedef {object} Timeline
 * @property {number} startMs Clip time at which frame 0 begins.
 * @property {number} frameIntervalMs
 * @property {number} frameCount
 */

import clamp from './clamp';

export const PLAYBACK_RATES = [0.25, 0.5, 1];

const DEFAULT_FPS = 30;
const MARKER_FIELDS = { start: 'startMs', top: 'topMs', impact: 'impactMs' };

/**
 * Returns the timeline of the stroke's window, or of the whole clip for a putt without `replay`.
 * @param {number | null} clipDurationMs null until the clip has loaded.
 * @returns {Timeline}
 */
export function createTimeline({ replay, captureFps }, clipDurationMs) {
  const frameIntervalMs = 1000 / (captureFps || DEFAULT_FPS);
  const durationMs = clipDurationMs ?? replay?.windowEndMs ?? 0;
  const countFramesBefore = timeMs => Math.round(clamp(timeMs, 0, durationMs) / frameIntervalMs);
  const firstFrame = countFramesBefore(replay?.windowStartMs ?? 0);
  const frameCount = Math.max(countFramesBefore(replay?.windowEndMs ?? durationMs) - firstFrame, 1);
  return { startMs: firstFrame * frameIntervalMs, frameIntervalMs, frameCount };
}

/** Returns the index of the frame shown at `timeMs`, which may lie outside the timeline. */
export function getFrameIndex({ startMs, frameIntervalMs }, timeMs) {
  return Math.floor((timeMs - startMs) / frameIntervalMs);
}

/** Returns the middle of a frame, because players round a seek to whole milliseconds. */
export function getFrameTimeMs({ startMs, frameIntervalMs }, frameIndex) {
  'worklet';

  return startMs + (frameIndex + 0.5) * frameIntervalMs;
}

/** Returns the measured moments of the stroke, each at a `fraction` of the timeline. */
export function listStrokeMarkers({ startMs, frameIntervalMs, frameCount }, replay) {
  return Object.entries(MARKER_FIELDS)
    .filter(([, fieldName]) => Number.isFinite(replay?.[fieldName]))
    .map(([name, fieldName]) => ({
      name,
      fraction: clamp((replay[fieldName] - startMs) / (frameCount * frameIntervalMs), 0, 1),
    }));
}

/** Shifts labels centred on ascending `positions` so that none overlaps or leaves the track. */
export function separateLabels(positions, labelWidth, trackWidth) {
  const centres = [];
  let maxCentre = trackWidth - labelWidth / 2;
  for (let index = positions.length - 1; index >= 0; index -= 1) {
    centres[index] = clamp(positions[index], (index + 0.5) * labelWidth, maxCentre);
    maxCentre = centres[index] - labelWidth;
  }
  return centres;
}
