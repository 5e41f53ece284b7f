/**
 * The session that a capture screen writes to. A new session is stored with its first putt, so one
 * that is abandoned in Setup leaves no record.
 */

import { createStore } from 'zustand';
import { closeSession } from '../services/capture/openSessions';

export default function createCaptureSessionStore({ records, sessionId }) {
  const startedAt = new Date().toISOString();
  const pendingDeletions = [];
  let isLoaded = false;

  return createStore((set, get) => ({
    /** Oldest first, without the putts that await deletion. */
    putts: [],
    /** Indexes are not reused, because Undo can bring a deleted putt back. */
    nextIndex: 1,

    async loadPutts() {
      if (!isLoaded) {
        const putts = await records.listPutts(sessionId);
        isLoaded = true;
        set({ putts, nextIndex: (putts[putts.length - 1]?.index ?? 0) + 1 });
      }
    },

    /** Numbers and stores `putt`. `sessionFields` apply only if the session is not stored yet. */
    async addPutt(putt, sessionFields) {
      await get().loadPutts();
      if (!(await records.getSession(sessionId))) {
        const session = { id: sessionId, startedAt, endedAt: null, note: '', ...sessionFields };
        await records.saveSession(session);
      }
      const storedPutt = await records.savePutt({ ...putt, sessionId, index: get().nextIndex });
      set({ putts: [...get().putts, storedPutt], nextIndex: storedPutt.index + 1 });
      return storedPutt;
    },

    hidePutt: putt => set({ putts: get().putts.filter(({ id }) => id !== putt.id) }),
    restorePutt: putt => set({ putts: [...get().putts, putt].sort((a, b) => a.index - b.index) }),

    /** Deletes a hidden putt. Rejects when storage fails. */
    deletePutt(putt) {
      const deletion = records.deletePutt(putt.id);
      pendingDeletions.push(deletion);
      return deletion;
    },

    /** @returns {Promise<object | null>} null when the session had no putts and was discarded. */
    async endSession(changes) {
      await Promise.allSettled(pendingDeletions);
      return closeSession(records, sessionId, { endedAt: new Date().toISOString(), ...changes });
    },
  }));
}
