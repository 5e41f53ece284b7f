/** Clip files. Callers use names, because iOS can move the app's container on update. */

import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  downloadFile,
  exists,
  getFSInfo,
  mkdir,
  moveFile,
  read,
  readDir,
  stat,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';

const CLIP_DIRECTORY = `${DocumentDirectoryPath}/clips`;

const getClipPath = clipName => `${CLIP_DIRECTORY}/${clipName}`;

/** Deletes the file at `path` if there is one. */
export async function deleteFile(path) {
  if (await exists(path)) {
    await unlink(path);
  }
}

/** Moves the file at `sourcePath` into the clip directory, replacing any clip of that name. */
async function importClip(sourcePath, clipName) {
  await mkdir(CLIP_DIRECTORY, { NSURLIsExcludedFromBackupKey: true });
  await deleteFile(getClipPath(clipName));
  await moveFile(sourcePath, getClipPath(clipName));
}

function downloadToPath({ url, headers, path }) {
  return new Promise((resolve, reject) => {
    const download = downloadFile({
      fromUrl: url,
      toFile: path,
      headers,
      cacheable: false,
      // When an interrupted download could be resumed, iOS calls this and never settles.
      resumable: () => reject(new Error(`The download of ${url} was interrupted.`)),
    });
    download.promise.then(resolve, reject);
  });
}

/** Resolves to the HTTP status code. Only a complete 200 response becomes the clip. */
async function downloadClip({ url, headers, clipName }) {
  const partialPath = `${CachesDirectoryPath}/${clipName}.part`;
  try {
    const { statusCode } = await downloadToPath({ url, headers, path: partialPath });
    if (statusCode === 200) {
      await importClip(partialPath, clipName);
    }
    return statusCode;
  } finally {
    await deleteFile(partialPath);
  }
}

/** Deletes the recordings, downloads and sounds that a killed app left. Call it at start-up. */
async function deleteTemporaryFiles() {
  // On Android the two directories are the same.
  const directories = [...new Set([TemporaryDirectoryPath, CachesDirectoryPath])];
  const entries = (await Promise.all(directories.map(readDir))).flat();
  await Promise.all(
    entries.filter(entry => /\.(mp4|part|wav)$/.test(entry.name)).map(entry => unlink(entry.path)),
  );
}

export default {
  deleteTemporaryFiles,
  importClip,
  downloadClip,
  discardRecording: deleteFile,
  getFreeBytes: async () => (await getFSInfo()).freeSpace,
  getClipUri: clipName => `file://${getClipPath(clipName)}`,
  deleteClip: clipName => deleteFile(getClipPath(clipName)),

  /** Resolves to the clip's size in bytes, or null when it does not exist. */
  async getClipSize(clipName) {
    const path = getClipPath(clipName);
    return (await exists(path)) ? Number((await stat(path)).size) : null;
  },

  async listClips() {
    const entries = (await exists(CLIP_DIRECTORY)) ? await readDir(CLIP_DIRECTORY) : [];
    return entries.map(entry => ({ name: entry.name, sizeBytes: Number(entry.size) }));
  },

  /** Resolves to an ArrayBuffer of exactly the range, which must lie inside the file. */
  async readClipChunk(clipName, offset, length) {
    return toByteArray(await read(getClipPath(clipName), length, offset, 'base64')).buffer;
  },
};
