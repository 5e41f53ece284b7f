/** Tells a struck ball, which is fastest at the start, from one that is pushed or lifted. */

import { getPathDistancesM } from './ballPath';

const MAX_SPEED_GAIN = 0.25;
const START_SHARE = 0.15;
const MIN_START_SPEED_RATIO = 0.85;

/** Returns whether the ball gains speed over the whole track. */
export function isPushed(track) {
  'worklet';

  const { roll, inliers } = track;
  const durationS = (inliers[inliers.length - 1].timestampMs - roll.impactMs) / 1000;
  return -roll.skidMps2 * durationS > MAX_SPEED_GAIN * roll.launchSpeedMps;
}

/** Returns whether the ball is as fast in its first frames as from there to the track's middle. */
export function hasSuddenStart({ path, inliers }) {
  'worklet';

  const distancesM = getPathDistancesM(path, inliers);
  const getSpeed = (from, to) =>
    (distancesM[to] - distancesM[from]) / (inliers[to].timestampMs - inliers[from].timestampMs);
  const startIndex = Math.max(1, Math.floor(START_SHARE * inliers.length));
  return (
    getSpeed(0, startIndex) >=
    MIN_START_SPEED_RATIO * getSpeed(startIndex, Math.ceil(inliers.length / 2))
  );
}
