/** Ends camera sessions, including those that a killed app left open. */

import { isSameDay } from 'date-fns/isSameDay';

/**
 * Stores `changes` on the session, which by default end it at its last putt.
 * @returns {Promise<object | null>} null when the session had no putts and was discarded.
 */
export async function closeSession(records, sessionId, changes = {}) {
  const putts = await records.listPutts(sessionId);
  if (putts.length === 0) {
    await records.deleteSession(sessionId);
    return null;
  }
  const endedAt = putts[putts.length - 1].createdAt;
  return records.updateSession(sessionId, { endedAt, ...changes });
}

/** Leaves out virtual-green sessions, whose rounds can be resumed on any day. Newest first. */
export async function listOpenCameraSessions(records) {
  const sessions = await records.listOpenSessions();
  return sessions.filter(session => session.kind === 'camera');
}

/** Resolves to the newest open session if its last putt was on the day of `now`, or to null. */
export async function findResumableSession(records, now) {
  const [session] = await listOpenCameraSessions(records);
  const putts = session ? await records.listPutts(session.id) : [];
  return putts.some(putt => isSameDay(putt.createdAt, now)) ? session : null;
}

/** Closes every open camera session that cannot be resumed at `now`. */
export async function closeStaleSessions(records, now) {
  const resumableSession = await findResumableSession(records, now);
  const sessions = await listOpenCameraSessions(records);
  const staleSessions = sessions.filter(session => session.id !== resumableSession?.id);
  await Promise.all(staleSessions.map(session => closeSession(records, session.id)));
}
