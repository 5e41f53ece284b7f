/** The system share sheet. Android shares only from the internal cache, so files are put there. */

import { CachesDirectoryPath, copyFile, mkdir, writeFile } from '@dr.pogodin/react-native-fs';
import { PixelRatio, Platform } from 'react-native';
import Share from 'react-native-share';
import { captureRef, releaseCapture } from 'react-native-view-shot';
import { deleteFile } from './files';

const EXPORT_DIRECTORY = `${CachesDirectoryPath}/exports`;

const deleteExports = () => deleteFile(EXPORT_DIRECTORY);

/** Deletes the previous export, which its receiver has read by now, and returns a new path. */
async function prepareExportPath(fileName) {
  await deleteExports();
  await mkdir(EXPORT_DIRECTORY);
  return `${EXPORT_DIRECTORY}/${fileName}`;
}

async function openShareSheet(path, { mimeType, message }) {
  await Share.open({ url: `file://${path}`, type: mimeType, message, failOnCancel: false });
}

async function shareFile({ uri, fileName, mimeType, message }) {
  const path = await prepareExportPath(fileName);
  await copyFile(uri, path);
  await openShareSheet(path, { mimeType, message });
}

async function shareTextFile({ text, fileName, mimeType }) {
  const path = await prepareExportPath(fileName);
  await writeFile(path, text, 'utf8');
  await openShareSheet(path, { mimeType });
}

/** Shares `message` with a PNG of a mounted view, which needs `collapsable={false}`. */
async function shareViewImage({ viewRef, widthPx, heightPx, fileName, message }) {
  // view-shot takes the size in points on iOS, and in pixels on Android.
  const pixelsPerUnit = Platform.OS === 'ios' ? PixelRatio.get() : 1;
  const uri = await captureRef(viewRef, {
    format: 'png',
    width: widthPx / pixelsPerUnit,
    height: heightPx / pixelsPerUnit,
  });
  try {
    await shareFile({ uri, fileName, mimeType: 'image/png', message });
  } finally {
    releaseCapture(uri);
  }
}

export default { deleteExports, shareFile, shareTextFile, shareViewImage };
