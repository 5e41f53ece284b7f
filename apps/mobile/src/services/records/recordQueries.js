/** Reads of one partition. Their cost depends on the size of the result, not of the history. */

import {
  getChildIndex,
  getDrillScoreIndex,
  OPEN_ROUNDS_INDEX,
  OPEN_SESSIONS_INDEX,
  PUTTS_INDEX,
  SESSIONS_INDEX,
} from './recordIndexes';

const DEFAULT_PAGE_SIZE = 20;

export async function listPutts(partition, sessionId) {
  const putts = await partition.listRecords('putt', getChildIndex('putt', sessionId));
  return putts.sort((first, second) => first.index - second.index);
}

export async function getSessionRound(partition, sessionId) {
  const [round] = await partition.listNewestRecords('round', getChildIndex('round', sessionId), 1);
  return round ?? null;
}

export async function findRoundInProgress(partition) {
  const [round] = await partition.listNewestRecords('round', OPEN_ROUNDS_INDEX, 1);
  return round ?? null;
}

export function listOpenSessions(partition) {
  return partition.listNewestRecords('session', OPEN_SESSIONS_INDEX, Infinity);
}

/** Resolves to sessions with a positive score, highest first, and newest first among equals. */
export function listBestDrillSessions(partition, drillType, limit) {
  return partition.listNewestRecords('session', getDrillScoreIndex(drillType), limit);
}

export async function listSessionPage(partition, { cursor, limit = DEFAULT_PAGE_SIZE } = {}) {
  const index = partition.openIndex(SESSIONS_INDEX);
  const entries = await index.listNewestEntries({ cursor, limit: limit + 1 });
  return {
    sessions: await partition.resolveEntries('session', entries.slice(0, limit)),
    nextCursor: entries.length > limit ? entries[limit - 1] : null,
  };
}

/** Resolves to each session that has a putt at or after `date`, with all its putts. */
export async function listActivitySince(partition, date) {
  const recentPutts = await partition.listRecords(
    'putt',
    PUTTS_INDEX,
    new Date(date).toISOString(),
  );
  const sessionIds = [...new Set(recentPutts.map(putt => putt.sessionId))];
  const sessions = await partition.requireRecords('session', sessionIds);
  sessions.sort((first, second) => Date.parse(second.startedAt) - Date.parse(first.startedAt));
  return Promise.all(
    sessions.map(async session => ({ session, putts: await listPutts(partition, session.id) })),
  );
}
