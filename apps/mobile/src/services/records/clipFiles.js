/** Names and deletes the clip files of putts. */

import { forEachInSeries } from '../iteration';
import { parseKey } from './storageKeys';

export const CLEANUP_DELAY_MS = 10_000;

export const getClipName = puttId => `${puttId}.mp4`;

/** A file that cannot be deleted now is an orphan, which the next start-up deletes. */
export function deleteClipFiles(files, puttIds) {
  return forEachInSeries(puttIds, id => files.deleteClip(getClipName(id)).catch(() => {}));
}

/** Resolves to `{ownerId, id}` for the stored and quarantined putts of every owner. */
export async function listPuttKeys(database) {
  return (await database.listKeys())
    .map(parseKey)
    .filter(({ section }) => section === 'putt' || section === 'quarantine')
    .map(({ ownerId, name }) => ({ ownerId, id: name }));
}

async function deleteOrphanedClips({ database, files }, clips) {
  const ownedNames = new Set((await listPuttKeys(database)).map(({ id }) => getClipName(id)));
  const orphans = clips.filter(clip => !ownedNames.has(clip.name));
  await forEachInSeries(orphans, clip => files.deleteClip(clip.name));
}

/**
 * Deletes the clips that belong to no putt, and returns the function that cancels the cleanup.
 * The files are listed at once, which excludes every clip saved in this run. The keys are read
 * after a delay, so that the first screen does not wait for them. A failure leaves the files for
 * the next start-up.
 */
export function scheduleClipCleanup({ database, files }) {
  files.deleteTemporaryFiles().catch(() => {});
  const listing = files.listClips().catch(() => []);
  const timer = setTimeout(() => {
    listing.then(clips => deleteOrphanedClips({ database, files }, clips)).catch(() => {});
  }, CLEANUP_DELAY_MS);
  return () => clearTimeout(timer);
}
