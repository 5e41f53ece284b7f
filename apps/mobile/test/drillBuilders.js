/** Builds the records of drill sessions. */

import evaluateDrill from '../src/domain/drills/evaluateDrill';
import { buildPutt, buildSession } from './builders';

/**
 * Returns `{sessions, putts}` of one drill with a putt for each element of `strokes`. It is ended
 * with its score, unless `sessionFields` has `endedAt: null`.
 */
export function buildDrillRecords(drillType, strokes, sessionFields = {}) {
  const session = buildSession({ drillType, ...sessionFields });
  const putts = strokes.map((fields, index) =>
    buildPutt({ sessionId: session.id, index: index + 1, createdAt: session.startedAt, ...fields }),
  );
  const drillScore = session.endedAt && evaluateDrill(drillType, putts).score;
  return { sessions: [{ ...session, drillScore }], putts };
}

export const buildAngleStrokes = anglesDeg => anglesDeg.map(startAngleDeg => ({ startAngleDeg }));

export const buildSpeedStrokes = speedsMps => speedsMps.map(speedMps => ({ speedMps }));
