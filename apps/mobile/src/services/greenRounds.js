/** Starts, loads, saves and ends rounds of the virtual green, together with their sessions. */

import { createRound } from '../domain/green/createRound';
import { applyNewPutts, hasPutts } from '../domain/green/roundRules';
import { MAX_SEED } from '../domain/green/seededRandom';
import createId from './createId';
import { forEachInSeries } from './iteration';

/**
 * Resolves to `{round, putts, isSaved}`, or to null when `storedRound` is null. `isSaved` is false
 * when `round` includes a putt that was stored just before the app stopped.
 */
export async function loadRound(records, storedRound, customAim) {
  if (!storedRound) {
    return null;
  }
  const putts = await records.listPutts(storedRound.sessionId);
  const round = applyNewPutts(storedRound, putts, customAim);
  return { round, putts, isSaved: round === storedRound };
}

async function endSession(records, sessionId) {
  const session = await records.getSession(sessionId);
  if (session && !session.endedAt) {
    await records.updateSession(sessionId, { endedAt: new Date().toISOString() });
  }
}

/** Saves `round`. A session ends before its round, so an interrupted end can be repeated. */
export async function saveRound(records, round) {
  if (round.state !== 'in_progress') {
    await endSession(records, round.sessionId);
  }
  await records.saveRound(round);
}

/** Ends `round` where it stands. Resolves to false when it had no putts and was discarded. */
export async function endRound(records, round) {
  if (!hasPutts(round)) {
    await records.deleteSession(round.sessionId);
    return false;
  }
  const isAbandoned = round.mode === 'play18' && round.state !== 'finished';
  await saveRound(records, { ...round, state: isAbandoned ? 'abandoned' : 'finished' });
  return true;
}

/** Ends the round in progress, and discards sessions whose round was never stored. */
async function endEarlierRounds(records, customAim) {
  const earlier = await loadRound(records, await records.findRoundInProgress(), customAim);
  if (earlier) {
    await endRound(records, earlier.round);
  }
  await forEachInSeries(await records.listOpenSessions(), async session => {
    if (session.kind === 'green' && (await records.listPutts(session.id)).length === 0) {
      await records.deleteSession(session.id);
    }
  });
}

/**
 * Ends any round in progress, and resolves to a new stored round.
 * @param {{mode: string, settings: object, practiceDistanceM: number}} options
 */
export async function startRound(records, options, customAim) {
  await endEarlierRounds(records, customAim);
  const session = await records.saveSession({
    id: createId(),
    kind: 'green',
    startedAt: new Date().toISOString(),
    endedAt: null,
    note: '',
  });
  const seed = Math.floor(Math.random() * MAX_SEED);
  return records.saveRound(
    createRound({ ...options, id: createId(), sessionId: session.id, seed }),
  );
}
