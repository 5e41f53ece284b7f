import { fromByteArray, toByteArray } from 'base64-js';

const DEFAULT_FREE_BYTES = 20e9;

/** The clip directory as a Map from clip name to base64 content. */
export default function createFakeFiles(clips = new Map()) {
  let freeBytes = DEFAULT_FREE_BYTES;

  const readClip = clipName => toByteArray(clips.get(clipName));

  async function downloadClip({ url, headers, clipName }) {
    const response = await fetch(url, { headers });
    if (response.status === 200) {
      clips.set(clipName, fromByteArray(new Uint8Array(await response.arrayBuffer())));
    }
    return response.status;
  }

  return {
    downloadClip,
    // The fake camera's recordings are data URIs, so there is no temporary file to discard.
    importClip: (sourcePath, clipName) => downloadClip({ url: sourcePath, clipName }),
    discardRecording: async () => {},
    deleteTemporaryFiles: async () => {},
    getFreeBytes: async () => freeBytes,
    getClipUri: clipName => `data:video/mp4;base64,${clips.get(clipName) ?? ''}`,
    getClipSize: async clipName => (clips.has(clipName) ? readClip(clipName).length : null),
    listClips: async () =>
      [...clips.keys()].map(name => ({ name, sizeBytes: readClip(name).length })),
    readClipChunk: async (clipName, offset, length) =>
      readClip(clipName).slice(offset, offset + length).buffer,
    async deleteClip(clipName) {
      clips.delete(clipName);
    },
    controls: {
      setFreeBytes(byteCount = DEFAULT_FREE_BYTES) {
        freeBytes = byteCount;
      },
      writeClip: (clipName, bytes) => clips.set(clipName, fromByteArray(bytes)),
    },
  };
}
