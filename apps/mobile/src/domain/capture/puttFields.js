/** The fields of a putt record that follow from the tracker's outcome. */

import { computeDistanceM, computeOfflineCm } from '../puttMetrics';
import buildReplayData from './replayData';

const FAILED_FIELDS = {
  status: 'failed',
  speedMps: null,
  startAngleDeg: null,
  distanceM: null,
  offlineCm: null,
  backstrokeMs: null,
  forwardMs: null,
  clipLocalUri: null,
  replay: null,
};

const roundDuration = durationMs => (durationMs === null ? null : Math.round(durationMs));

/**
 * @param {object} outcome A `puttMeasured` or `puttFailed` event.
 * @param {{targetDistanceM: number, stimpFt: number, isCalibrated: boolean, clip: object | null,
 *   geometry: object}} context
 */
export default function buildPuttFields(outcome, { clip, geometry, ...conditions }) {
  const commonFields = { ...conditions, tip: null, clipRemoteKey: null };
  if (outcome.type === 'puttFailed') {
    return { ...commonFields, ...FAILED_FIELDS, captureFps: outcome.captureFps };
  }
  const { measurement } = outcome;
  const { speedMps, startAngleDeg, captureFps } = measurement;
  return {
    ...commonFields,
    status: 'analysed',
    captureFps,
    speedMps,
    startAngleDeg,
    distanceM: computeDistanceM(speedMps, conditions.stimpFt),
    offlineCm: computeOfflineCm(startAngleDeg, conditions.targetDistanceM),
    backstrokeMs: roundDuration(measurement.backstrokeMs),
    forwardMs: roundDuration(measurement.forwardMs),
    clipLocalUri: clip?.name ?? null,
    replay: clip && buildReplayData(measurement, clip, geometry),
  };
}
