/** A mock of @dr.pogodin/react-native-fs, with the failures of its native code. */

import { basename, dirname, resolve } from 'path/posix';
import { Platform } from 'react-native';
import { sendRequest } from './networking';
import { CACHE_DIRECTORY, DOCUMENT_DIRECTORY, phoneState, TEMPORARY_DIRECTORY } from './phoneState';

export const CachesDirectoryPath = CACHE_DIRECTORY;
export const DocumentDirectoryPath = DOCUMENT_DIRECTORY;
export const TemporaryDirectoryPath = `${TEMPORARY_DIRECTORY}/`;

const toPath = location => resolve(location.replace(/^file:\/\//, ''));
const listPaths = () => [...phoneState.directories, ...phoneState.files.keys()];

/** Returns the bytes at a path or a file URL, or undefined. */
export const findFile = location => phoneState.files.get(toPath(location));

function requirePath(location) {
  if (!listPaths().includes(toPath(location))) {
    throw new Error(`ENOENT: no such file or directory, '${location}'`);
  }
  return toPath(location);
}

const readBytes = location => findFile(requirePath(location));

function writeBytes(location, bytes) {
  requirePath(dirname(toPath(location)));
  phoneState.files.set(toPath(location), bytes);
}

export const exists = async location => listPaths().includes(toPath(location));
export const getFSInfo = async () => ({ freeSpace: phoneState.freeBytes });
export const stat = async location => ({ size: readBytes(location).length });

export async function mkdir(location) {
  phoneState.directories.add(toPath(location));
}

export async function readDir(location) {
  const directory = requirePath(location);
  return listPaths()
    .filter(path => dirname(path) === directory)
    .map(path => ({ path, name: basename(path), size: findFile(path)?.length ?? 64 }));
}

export async function unlink(location) {
  const removedPath = requirePath(location);
  listPaths()
    .filter(path => `${path}/`.startsWith(`${removedPath}/`))
    .forEach(path => phoneState.files.delete(path) || phoneState.directories.delete(path));
}

export async function read(location, length, position, encoding) {
  const bytes = readBytes(location);
  if (Platform.OS === 'android' && position >= bytes.length) {
    throw new Error(`position ${position} is at or after the end of '${location}'`);
  }
  return bytes.toString(encoding, position, position + length);
}

export async function writeFile(location, text, encoding) {
  writeBytes(location, Buffer.from(text, encoding));
}

export async function appendFile(location, text, encoding) {
  const bytes = findFile(location) ?? Buffer.alloc(0);
  writeBytes(location, Buffer.concat([bytes, Buffer.from(text, encoding)]));
}

export async function copyFile(source, destination) {
  if (Platform.OS === 'ios' && findFile(destination)) {
    throw new Error(`An item with the name '${destination}' already exists.`);
  }
  writeBytes(destination, readBytes(source));
}

export async function moveFile(source, destination) {
  await copyFile(source, destination);
  await unlink(source);
}

/** A lost connection counts as resumable, and iOS then leaves the promise pending. */
export function downloadFile({ fromUrl, toFile, headers, resumable }) {
  function storeResponse({ status, data }) {
    if (status < 300) {
      writeBytes(toFile, data);
    }
    return { statusCode: status };
  }

  function handleLostConnection(error) {
    if (Platform.OS === 'android') {
      writeBytes(toFile, Buffer.alloc(1));
      throw error;
    }
    resumable?.();
    return new Promise(() => {});
  }

  const response = sendRequest({ method: 'GET', url: fromUrl, headers });
  return { promise: response.then(storeResponse, handleLostConnection) };
}
