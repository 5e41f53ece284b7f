/** Uploads clips in chunks. The server keeps the offset, so an upload resumes after a restart. */

import { isRejection } from '../api/httpClient';
import { repeatWhile } from '../iteration';
import { getClipName } from '../records/clipFiles';
import { getPendingIndex } from '../records/recordIndexes';
import { setLocalFields } from '../records/recordWrites';

// A chunk fits in the request timeout from about 140 kbit/s.
export const CHUNK_BYTES = 256 * 1024;

async function sendChunk({ api, files }, { key, offset, totalBytes }) {
  const chunk = await files.readClipChunk(key, offset, Math.min(CHUNK_BYTES, totalBytes - offset));
  try {
    return await api.putClipChunk({ key, offset, totalBytes, chunk });
  } catch (error) {
    if (error.code === 'offset_mismatch') {
      return { offset: error.offset, isComplete: false };
    }
    throw error;
  }
}

/** Resolves to the putt's changed fields, of which a paused upload has none. */
async function uploadClip(context, key, canContinue) {
  const totalBytes = await context.files.getClipSize(key);
  if (!totalBytes) {
    return { clipLocalUri: null };
  }
  let status = { offset: 0, isComplete: false };
  try {
    await repeatWhile(async () => {
      status = await sendChunk(context, { key, offset: status.offset, totalBytes });
      return !status.isComplete && canContinue();
    });
  } catch (error) {
    if (isRejection(error)) {
      return { clipSyncError: error.code };
    }
    throw error;
  }
  return status.isComplete ? { clipRemoteKey: key } : {};
}

/** Prefers the newest clip that has not failed. The server needs a putt before its clip. */
async function findNextPutt(partition, failedPuttIds) {
  const isReady = ({ id, synced }) => synced && !failedPuttIds.has(id);
  const [putt] = await partition.listNewestRecords('putt', getPendingIndex('clip'), 1, isReady);
  if (putt || failedPuttIds.size === 0) {
    return putt;
  }
  failedPuttIds.clear();
  return findNextPutt(partition, failedPuttIds);
}

/**
 * @param {import('./syncEngine').SyncContext} context
 * @param {() => boolean} canContinue Checked after each chunk.
 * @param {Set<string>} failedPuttIds Kept between calls, so that a failing clip blocks no other.
 */
export default function uploadClips(context, canContinue, failedPuttIds) {
  const { runTransaction, notifyChange } = context;
  return repeatWhile(async () => {
    const putt = await runTransaction(partition => findNextPutt(partition, failedPuttIds));
    if (!putt) {
      return false;
    }
    const changes = await uploadClip(context, getClipName(putt.id), canContinue).catch(error => {
      failedPuttIds.add(putt.id);
      throw error;
    });
    await runTransaction(partition => setLocalFields(partition, 'putt', putt.id, changes));
    notifyChange();
    return canContinue();
  });
}
