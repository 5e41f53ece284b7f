/**
 * Movement as plain data, so that a recording can store it.
 *
 * A motion is `{startMs, from, segments}`, and each segment is `{durationMs, to, easing?}`. A
 * position of null means that the object is out of the scene. A track is a list of motions in
 * order of `startMs`, each of which replaces the one before it.
 */

import { addVectors } from './pinholeCamera';

export const ROLL_SPEED_RATIO = 5 / 7;

const EASINGS = {
  smooth: t => (1 - Math.cos(Math.PI * t)) / 2,
  accelerate: t => 1 - Math.cos((Math.PI * t) / 2),
  decelerate: t => t * (2 - t),
  skid: t => (t * (2 - (1 - ROLL_SPEED_RATIO) * t)) / (1 + ROLL_SPEED_RATIO),
};

export function getMotionDuration({ segments }) {
  return segments.reduce((totalMs, segment) => totalMs + segment.durationMs, 0);
}

export function getMotionPosition({ from, segments }, elapsedMs) {
  let position = from;
  let remainingMs = elapsedMs;
  for (const { durationMs, to, easing = 'smooth' } of segments) {
    if (remainingMs < durationMs) {
      const progress = EASINGS[easing](remainingMs / durationMs);
      return addVectors(position, addVectors(to, position, -1), progress);
    }
    position = to;
    remainingMs -= durationMs;
  }
  return position;
}

function getTrackPosition(track, timeMs) {
  const motion = track.findLast(({ startMs }) => startMs <= timeMs);
  return motion ? getMotionPosition(motion, timeMs - motion.startMs) : null;
}

export function getPositions(tracks, timeMs) {
  return {
    ball: getTrackPosition(tracks.ball, timeMs),
    putter: getTrackPosition(tracks.putter, timeMs),
    foot: getTrackPosition(tracks.foot, timeMs),
  };
}

/** Drops the motions that were replaced before `timeMs`. */
export function trimTracks(tracks, timeMs) {
  const trimTrack = track => track.filter((_, index) => !(track[index + 1]?.startMs <= timeMs));
  return Object.fromEntries(
    Object.entries(tracks).map(([name, track]) => [name, trimTrack(track)]),
  );
}
