/** Exports every putt, with the fields of its session, in metric units. */

import Papa from 'papaparse';
import { forEachInSeries } from '../iteration';

// Without it, Excel does not read the file as UTF-8.
const BYTE_ORDER_MARK = '\uFEFF';
const FORMULA_PATTERN = /^[=+\-@\t\r]/;

function buildRow(session, putt) {
  return {
    sessionId: session.id,
    sessionStartedAt: session.startedAt,
    sessionKind: session.kind,
    drillType: session.drillType,
    surfaceName: session.surfaceName,
    sessionNote: session.note,
    puttIndex: putt.index,
    createdAt: putt.createdAt,
    status: putt.status,
    targetDistanceM: putt.targetDistanceM,
    stimpFt: putt.stimpFt,
    speedMps: putt.speedMps,
    startAngleDeg: putt.startAngleDeg,
    distanceM: putt.distanceM,
    offlineCm: putt.offlineCm,
    backstrokeMs: putt.backstrokeMs,
    forwardMs: putt.forwardMs,
    captureFps: putt.captureFps,
  };
}

/** Resolves to the CSV text, oldest putt first, or null when there are no putts. */
export default async function buildPuttCsv(records) {
  const { sessions } = await records.listSessionPage({ limit: Infinity });
  const rows = [];
  await forEachInSeries(sessions.reverse(), async session => {
    const putts = await records.listPutts(session.id);
    rows.push(...putts.map(putt => buildRow(session, putt)));
  });
  if (rows.length === 0) {
    return null;
  }
  return BYTE_ORDER_MARK + Papa.unparse(rows, { escapeFormulae: FORMULA_PATTERN });
}
