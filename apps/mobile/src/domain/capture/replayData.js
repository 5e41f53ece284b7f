/** Converts a measurement from buffer pixels and frame times to its clip's fractions and times. */

import clamp from '../clamp';
import { getUprightSize, mapBufferToClip } from '../viewMapping';

const MAX_PATH_LENGTH = 240;
const LEAD_IN_MS = 300;
const UNTIMED_STROKE_MS = 1200;
const LEAD_OUT_MS = 1000;

const roundFraction = value => Number(value.toFixed(4));

/** Keeps at most MAX_PATH_LENGTH evenly spaced positions, including the first and the last. */
function downsamplePath(path) {
  if (path.length <= MAX_PATH_LENGTH) {
    return path;
  }
  const stride = (path.length - 1) / (MAX_PATH_LENGTH - 1);
  return Array.from({ length: MAX_PATH_LENGTH }, (_, index) => path[Math.round(index * stride)]);
}

/**
 * @param {import('../../analysis/trackerProtocol').Measurement} measurement
 * @param {{startTimestampMs: number, durationMs: number}} clip
 * @param {import('../viewMapping').CameraGeometry} geometry
 */
export default function buildReplayData(measurement, clip, geometry) {
  const { backstrokeMs, forwardMs } = measurement;
  const { width, height } = getUprightSize(geometry);

  const toClipTime = timestampMs => Number((timestampMs - clip.startTimestampMs).toFixed(1));
  const toClipPoint = point => {
    const [x, y] = mapBufferToClip(point, geometry).map(roundFraction);
    return { x, y };
  };
  const clampToClip = timeMs => clamp(timeMs, 0, clip.durationMs);

  const impactMs = toClipTime(measurement.impactMs);
  const getMarkerMs = leadMs => (leadMs && leadMs <= impactMs ? impactMs - leadMs : null);
  const strokeMs = backstrokeMs && forwardMs ? backstrokeMs + forwardMs : null;
  const ballPath = downsamplePath(measurement.ballPath).map(position => ({
    ...toClipPoint([position.x, position.y]),
    radius: roundFraction(position.radiusPx / width),
    timeMs: toClipTime(position.timestampMs),
  }));
  const pathEndMs = ballPath[ballPath.length - 1].timeMs;

  return {
    aspectRatio: width / height,
    ballPath,
    targetLine: measurement.targetLine.map(toClipPoint),
    windowStartMs: clampToClip(impactMs - (strokeMs ?? UNTIMED_STROKE_MS) - LEAD_IN_MS),
    windowEndMs: clampToClip(Math.max(impactMs + LEAD_OUT_MS, pathEndMs)),
    startMs: getMarkerMs(strokeMs),
    topMs: getMarkerMs(forwardMs),
    impactMs: clampToClip(impactMs),
  };
}
