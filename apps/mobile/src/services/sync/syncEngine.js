/** Schedules one account's background work. Each worker retries on its own. */

import createTaskQueue from '../createTaskQueue';
import pullChanges from './pullChanges';
import { pushDeferredRecords, pushPendingRecords } from './pushRecords';
import createRetryingWorker from './retryingWorker';
import transferGuestRecords from './transferGuestRecords';
import uploadClips from './uploadClips';

/**
 * @typedef {object} SyncContext Everything in it is bound to one account.
 * @property {ReturnType<import('../api/accountApi').default>} api
 * @property {object} files
 * @property {(runOperation: (partition: object) => Promise<*>) => Promise<*>} runTransaction
 * @property {() => void} notifyChange Makes the visible screen read its records again.
 */

/**
 * @param {object} options
 * @param {SyncContext} options.context
 * @param {AbortSignal} options.signal Stops the engine.
 * @param {() => boolean} options.isConnected
 * @param {() => boolean} options.canUploadClips
 * @param {() => Promise<void>} options.syncProfile
 * @param {(changes: object) => void} options.onProgress Receives changes to the sync store.
 */
export default function createSyncEngine({
  context,
  signal,
  isConnected,
  canUploadClips,
  syncProfile,
  onProgress,
}) {
  const deferredTypes = new Map();
  const failedClipPuttIds = new Set();
  // A reply that overlapped with the upload of a deletion could restore the deleted record.
  const enqueueRecordTask = createTaskQueue();
  let hasGuestRecords = true;
  // The revision that the open socket last announced, or null without a socket.
  let serverRevision = null;
  let socketController = new AbortController();

  const profileWorker = createRetryingWorker({ signal, canRun: isConnected, runTask: syncProfile });

  const clipWorker = createRetryingWorker({
    signal,
    canRun: canUploadClips,
    runTask: () => uploadClips(context, canUploadClips, failedClipPuttIds),
    onFinish: hasClipSyncFailed => onProgress({ hasClipSyncFailed }),
  });

  const deferredRecordWorker = createRetryingWorker({
    signal,
    canRun: () => isConnected() && deferredTypes.size > 0,
    runTask: () => enqueueRecordTask(() => pushDeferredRecords(context, deferredTypes)),
    // eslint-disable-next-line no-use-before-define -- each of the two workers starts the other
    onFinish: () => recordWorker.requestRun(),
  });

  const recordWorker = createRetryingWorker({
    signal,
    canRun: () => isConnected() && !hasGuestRecords,
    async runTask() {
      await enqueueRecordTask(() => pushPendingRecords(context, deferredTypes));
      deferredRecordWorker.requestRun();
      await enqueueRecordTask(() => pullChanges(context, serverRevision));
      onProgress({ lastSyncedAt: Date.now() });
      clipWorker.requestRun();
    },
    onFinish: hasFailed => onProgress({ hasRecordSyncFailed: hasFailed || deferredTypes.size > 0 }),
  });

  const guestWorker = createRetryingWorker({
    signal,
    canRun: () => hasGuestRecords,
    async runTask() {
      await transferGuestRecords(context);
      hasGuestRecords = false;
      recordWorker.requestRun();
    },
  });

  const socketWorker = createRetryingWorker({
    signal,
    canRun: isConnected,
    async runTask() {
      socketController = new AbortController();
      const onRevision = revision => {
        serverRevision = revision;
        socketWorker.resetBackoff();
        recordWorker.requestRun();
      };
      try {
        await context.api.watchRevisions({ signal: socketController.signal, onRevision });
      } finally {
        serverRevision = null;
      }
    },
  });

  signal.addEventListener('abort', () => socketController.abort());

  return {
    requestRecordSync: recordWorker.requestRun,
    requestClipSync: clipWorker.requestRun,
    requestProfileSync: profileWorker.requestRun,

    /** Ends every retry delay, and replaces the socket, which a suspended app loses silently. */
    syncNow() {
      serverRevision = null;
      socketController.abort();
      [guestWorker, profileWorker, recordWorker, socketWorker].forEach(worker => worker.runNow());
      [deferredRecordWorker, clipWorker].forEach(worker => worker.resetBackoff());
    },
  };
}
