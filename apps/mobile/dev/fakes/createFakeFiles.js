import axios from 'axios';
import { fromByteArray, toByteArray } from 'base64-js';

const DEFAULT_FREE_BYTES = 20e9;

/** The clip directory as a Map from clip name to base64 content. */
export default function createFakeFiles(clips = new Map(), transport = null) {
  let freeBytes = DEFAULT_FREE_BYTES;

  const readClip = clipName => toByteArray(clips.get(clipName));
  const writeClip = (clipName, bytes) => clips.set(clipName, fromByteArray(new Uint8Array(bytes)));

  async function downloadClip({ url, headers, clipName }) {
    const { status, data } = await axios.get(url, {
      adapter: transport.sendRequest,
      headers,
      responseType: 'arraybuffer',
      validateStatus: null,
    });
    if (status === 200) {
      writeClip(clipName, data);
    }
    return status;
  }

  return {
    downloadClip,
    // The fake camera's recordings are data URIs, so there is no temporary file to discard.
    async importClip(dataUri, clipName) {
      writeClip(clipName, await (await fetch(dataUri)).arrayBuffer());
    },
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
      writeClip,
    },
  };
}
