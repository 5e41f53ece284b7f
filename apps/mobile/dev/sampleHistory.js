/** A seeded practice history of a golfer who pushes putts to the right and slowly improves. */

import Chance from 'chance';
import { subDays } from 'date-fns/subDays';
import { buildPutt, buildSession } from '../test/builders';
import { computeDeceleration, DEFAULT_STIMP_FT } from '../src/domain/puttMetrics';

const PUTT_INTERVAL_MS = 20_000;
const TARGET_DISTANCES_M = [2, 3, 3, 3, 4];
const NOTES = ['', '', '', 'Lighter grip', 'Eyes over the ball'];

/** @param {number} ageFraction 0 for today's session and 1 for the oldest. */
function sampleStroke(chance, targetDistanceM, ageFraction) {
  const sampleNormal = (mean, dev) => chance.normal({ mean, dev });
  const idealSpeedMps = Math.sqrt(
    2 * computeDeceleration(DEFAULT_STIMP_FT) * (targetDistanceM + 0.3),
  );
  return {
    speedMps: idealSpeedMps * sampleNormal(1, 0.03 + 0.04 * ageFraction),
    startAngleDeg: sampleNormal(0.7 + 0.9 * ageFraction, 0.7 + 0.5 * ageFraction),
    backstrokeMs: chance.integer({ min: 540, max: 680 }),
    forwardMs: chance.integer({ min: 270, max: 330 }),
  };
}

function createSampleSession(chance, { endDate, puttCount, ageFraction }) {
  const getTimestamp = index =>
    new Date(endDate.getTime() - (puttCount - index) * PUTT_INTERVAL_MS).toISOString();
  const targetDistanceM = chance.pickone(TARGET_DISTANCES_M);
  const session = buildSession({
    id: chance.guid({ version: 4 }),
    startedAt: getTimestamp(0),
    endedAt: getTimestamp(puttCount),
    note: chance.pickone(NOTES),
  });
  const putts = Array.from({ length: puttCount }, (_, offset) =>
    buildPutt({
      id: chance.guid({ version: 4 }),
      sessionId: session.id,
      index: offset + 1,
      targetDistanceM,
      createdAt: getTimestamp(offset + 1),
      ...(chance.bool({ likelihood: 3 })
        ? { status: 'failed' }
        : sampleStroke(chance, targetDistanceM, ageFraction)),
    }),
  );
  return { session, putts };
}

/**
 * Returns `{sessions, putts, rounds}` with `sessionCount` sessions, newest first, spread evenly
 * over the `dayCount` days that end at `now`. Without `puttsPerSession`, each has 12 to 24 putts.
 */
export function createSampleHistory({
  dayCount = 30,
  sessionCount = Math.ceil(dayCount * 0.7),
  puttsPerSession = null,
  now = new Date(),
  seed = 1,
} = {}) {
  const chance = new Chance(seed);
  const activity = Array.from({ length: sessionCount }, (_, index) => {
    const ageFraction = index / Math.max(sessionCount - 1, 1);
    return createSampleSession(chance, {
      ageFraction,
      endDate: subDays(now, Math.round(ageFraction * (dayCount - 1))),
      puttCount: puttsPerSession ?? chance.integer({ min: 12, max: 24 }),
    });
  });
  return {
    sessions: activity.map(({ session }) => session),
    putts: activity.flatMap(({ putts }) => putts),
    rounds: [],
  };
}
