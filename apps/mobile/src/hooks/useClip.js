import { useCallback, useEffect, useState } from 'react';
import { useServices } from '../context/RuntimeContext';

/**
 * Finds a putt's clip, and fetches it from the server on request. `status` is `checking`, `local`,
 * `playbackError`, `remote`, `downloading`, `downloadError` or `none`. `uri` is null unless
 * `status` is `local`.
 */
export default function useClip(putt) {
  const { clips, files } = useServices();
  const { clipLocalUri: clipName, clipRemoteKey } = putt;
  const [fileStatus, setFileStatus] = useState('checking');
  const [downloadStatus, setDownloadStatus] = useState('remote');

  // A record can name a file that is gone, because phone backups restore records and not clips.
  const checkFile = useCallback(async () => {
    try {
      const hasFile = Boolean(clipName) && (await files.getClipSize(clipName)) !== null;
      setFileStatus(hasFile ? 'local' : 'none');
    } catch {
      setFileStatus('playbackError');
    }
  }, [clipName, files]);

  useEffect(() => {
    checkFile();
  }, [checkFile]);

  async function downloadClip() {
    setDownloadStatus('downloading');
    try {
      await clips.downloadClip(putt);
      setFileStatus('local');
    } catch {
      setDownloadStatus('downloadError');
    }
  }

  const hasFile = Boolean(clipName) && fileStatus !== 'none';
  const statusWithoutFile = clipRemoteKey ? downloadStatus : 'none';
  const status = hasFile ? fileStatus : statusWithoutFile;
  return {
    status,
    uri: status === 'local' ? files.getClipUri(clipName) : null,
    downloadClip,
    retryPlayback: checkFile,
    reportPlaybackError: () => setFileStatus('playbackError'),
  };
}
