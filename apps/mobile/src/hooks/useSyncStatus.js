import { useStore } from 'zustand';
import { useStores } from '../context/RuntimeContext';
import { getSyncStatus, isClipUploadAllowed } from '../domain/syncStatus';
import useRecordQuery from './useRecordQuery';
import useSettings from './useSettings';

const summarizeUploads = records => records.summarizeUploads();

/** Returns the signed-in account's sync status and actions. `uploads` is undefined at first. */
export default function useSyncStatus() {
  const sync = useStore(useStores().sync);
  const canUploadClips = useSettings(settings => isClipUploadAllowed(sync, settings));
  const { data: uploads } = useRecordQuery(summarizeUploads);
  const { isConnected, lastSyncedAt, retryRejections } = sync;
  const hasFailed = sync.hasRecordSyncFailed || (canUploadClips && sync.hasClipSyncFailed);
  return {
    status: getSyncStatus({ isConnected, canUploadClips, hasFailed, lastSyncedAt, uploads }),
    uploads,
    lastSyncedAt,
    retryRejections,
  };
}
