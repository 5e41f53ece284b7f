/** Builds records that the server accepts. Pass the fields that matter to the test. */

import { computeDistanceM, computeOfflineCm } from '../src/domain/puttMetrics';
import createId from '../src/services/createId';

const FAILED_PUTT_METRICS = {
  speedMps: null,
  startAngleDeg: null,
  distanceM: null,
  offlineCm: null,
  backstrokeMs: null,
  forwardMs: null,
};

/** Returns an ended camera session; pass `endedAt: null` for an open one. */
export function buildSession(fields = {}) {
  const { startedAt = fields.endedAt ?? new Date().toISOString() } = fields;
  return {
    id: createId(),
    userId: null,
    kind: 'camera',
    startedAt,
    endedAt: startedAt,
    note: '',
    surfaceName: null,
    drillType: null,
    drillScore: null,
    updatedAt: startedAt,
    synced: false,
    ...fields,
  };
}

/** Derives `distanceM` and `offlineCm` unless given. `status: 'failed'` makes the metrics null. */
export function buildPutt(fields = {}) {
  const { speedMps = 2, startAngleDeg = 0, targetDistanceM = 3, stimpFt = 9 } = fields;
  const { createdAt = new Date().toISOString() } = fields;
  return {
    id: createId(),
    sessionId: createId(),
    index: 1,
    status: 'analysed',
    targetDistanceM,
    stimpFt,
    isCalibrated: false,
    captureFps: 240,
    speedMps,
    startAngleDeg,
    distanceM: computeDistanceM(speedMps, stimpFt),
    offlineCm: computeOfflineCm(startAngleDeg, targetDistanceM),
    backstrokeMs: 600,
    forwardMs: 300,
    ...(fields.status === 'failed' && FAILED_PUTT_METRICS),
    tip: null,
    replay: null,
    clipLocalUri: null,
    clipRemoteKey: null,
    createdAt,
    updatedAt: createdAt,
    synced: false,
    ...fields,
  };
}

export function buildHole(fields = {}) {
  const { puttIds = [] } = fields;
  return {
    number: 1,
    distanceM: 3,
    slopePct: 0,
    slopeSide: 'left',
    puttIds,
    aimOffsetsDeg: puttIds.map(() => 0),
    holed: false,
    isConceded: false,
    ...fields,
  };
}

export function buildRound(fields = {}) {
  const { id = createId() } = fields;
  return {
    id,
    sessionId: createId(),
    mode: 'practice',
    state: 'in_progress',
    seed: 1,
    settings: { speedLevel: 3, stimpFt: 9, slope: 'flat', firmness: 'medium' },
    holes: [buildHole({ roundId: id })],
    updatedAt: new Date().toISOString(),
    synced: false,
    ...fields,
  };
}
