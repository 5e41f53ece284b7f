/** Ends camera sessions, including those that a killed app left open. */

import evaluateDrill from '../../domain/drills/evaluateDrill';

/**
 * Ends the session at `changes.endedAt`, or else at its last putt, and scores its drill.
 * @returns {Promise<object | null>} null when the session was never stored, or had no putts and
 *   was discarded.
 */
export async function closeSession(records, sessionId, changes = {}) {
  const session = await records.getSession(sessionId);
  if (!session) {
    return null;
  }
  const putts = await records.listPutts(sessionId);
  if (putts.length === 0) {
    await records.deleteSession(sessionId);
    return null;
  }
  const endedAt = putts[putts.length - 1].createdAt;
  const drillScore = session.drillType ? evaluateDrill(session.drillType, putts).score : null;
  return records.updateSession(sessionId, { endedAt, drillScore, ...changes });
}

// A virtual-green session stays open with its round, which can be resumed on any day.
const isCameraSession = session => session.kind === 'camera';

/** Resolves to the latest camera session with a putt since `dayStart` if it is open, or to null. */
export async function findResumableSession(records, dayStart) {
  const openSessions = await records.listOpenSessions();
  if (!openSessions.some(isCameraSession)) {
    return null;
  }
  const activity = await records.listActivitySince(dayStart);
  const latestSession = activity.map(({ session }) => session).find(isCameraSession);
  return openSessions.find(session => session.id === latestSession?.id) ?? null;
}

/** Closes every open camera session that cannot be resumed on the day of `dayStart`. */
export async function closeStaleSessions(records, dayStart) {
  const resumableSession = await findResumableSession(records, dayStart);
  const staleSessions = (await records.listOpenSessions()).filter(
    session => isCameraSession(session) && session.id !== resumableSession?.id,
  );
  await Promise.all(staleSessions.map(session => closeSession(records, session.id)));
}
