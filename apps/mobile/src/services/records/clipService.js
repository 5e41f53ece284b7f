/** The current owner's clip files: their size, their removal, and downloads on demand. */

import { forEachBatch, forEachInSeries } from '../iteration';
import { getClipName } from './clipFiles';
import { WRITE_BATCH_SIZE } from './recordDatabase';
import { LOCAL_ONLY_CLIP_INDEXES, UPLOADED_CLIPS_INDEX } from './recordIndexes';
import { setLocalFields } from './recordWrites';

export default function createClipService({ api, database, files, getOwnerId, notifyChange }) {
  const downloadsByPuttId = new Map();

  const listPuttIds = (ownerId, indexes) =>
    database.runTransaction(ownerId, partition => partition.listIds(indexes));

  async function fetchClip(puttId) {
    const ownerId = getOwnerId();
    const clipName = getClipName(puttId);
    await api.downloadClip(clipName);
    const putt = await database.runTransaction(ownerId, partition =>
      setLocalFields(partition, 'putt', puttId, { clipLocalUri: clipName }),
    );
    if (!putt) {
      await files.deleteClip(clipName);
    }
    notifyChange();
    return putt;
  }

  async function removeClips(indexes) {
    const ownerId = getOwnerId();
    const removeBatch = puttIds =>
      database.runTransaction(ownerId, partition =>
        forEachInSeries(puttIds, async id => {
          // The file goes first, because a full disk has no room for the changed record.
          await files.deleteClip(getClipName(id));
          await setLocalFields(partition, 'putt', id, { clipLocalUri: null });
        }),
      );
    await forEachBatch(await listPuttIds(ownerId, indexes), WRITE_BATCH_SIZE, removeBatch).finally(
      notifyChange,
    );
  }

  return {
    removeUploadedClips: () => removeClips([UPLOADED_CLIPS_INDEX]),
    removeAllClips: () => removeClips([UPLOADED_CLIPS_INDEX, ...LOCAL_ONLY_CLIP_INDEXES]),

    /** Resolves to the putt with its `clipLocalUri`, or null if it was deleted meanwhile. */
    downloadClip({ id }) {
      if (!downloadsByPuttId.has(id)) {
        downloadsByPuttId.set(
          id,
          fetchClip(id).finally(() => downloadsByPuttId.delete(id)),
        );
      }
      return downloadsByPuttId.get(id);
    },

    /** Resolves to `{count, sizeBytes}` of the `uploaded` and of the `localOnly` clips. */
    async getClipUsage() {
      const ownerId = getOwnerId();
      const sizesByName = new Map(
        (await files.listClips()).map(clip => [clip.name, clip.sizeBytes]),
      );

      async function measureClips(indexes) {
        const sizes = (await listPuttIds(ownerId, indexes))
          .map(id => sizesByName.get(getClipName(id)))
          .filter(Boolean);
        return { count: sizes.length, sizeBytes: sizes.reduce((sum, size) => sum + size, 0) };
      }

      return {
        uploaded: await measureClips([UPLOADED_CLIPS_INDEX]),
        localOnly: await measureClips(LOCAL_ONLY_CLIP_INDEXES),
      };
    },
  };
}
