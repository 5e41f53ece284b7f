/** Chooses the one status that best describes the state of sync. */

/**
 * @returns {'offline' | 'retrying' | 'uploadingRecords' | 'syncing' | 'rejected' | 'waitingForWifi'
 *   | 'uploadingClips' | 'synced'}
 */
export function getSyncStatus({ isConnected, canUploadClips, hasFailed, lastSyncedAt, uploads }) {
  if (!isConnected) {
    return 'offline';
  }
  if (hasFailed) {
    return 'retrying';
  }
  if (uploads?.pendingRecordCount > 0) {
    return 'uploadingRecords';
  }
  if (!uploads || lastSyncedAt === null) {
    return 'syncing';
  }
  if (uploads.rejectedCount > 0) {
    return 'rejected';
  }
  if (uploads.pendingClipCount > 0) {
    return canUploadClips ? 'uploadingClips' : 'waitingForWifi';
  }
  return 'synced';
}

export function isClipUploadAllowed({ isConnected, isWifi }, { isClipUploadWifiOnly }) {
  return isConnected && (isWifi || !isClipUploadWifiOnly);
}
