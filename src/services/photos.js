import ImageResizer from '@bam.tech/react-native-image-resizer';
import {
  CachesDirectoryPath,
  DocumentDirectoryPath,
  exists,
  mkdir,
  moveFile,
  readDir,
  readFile,
  TemporaryDirectoryPath,
  unlink,
} from '@dr.pogodin/react-native-fs';
import { toByteArray } from 'base64-js';
import decodeJpeg from 'jpeg-js/lib/decoder.js';

const FINGERPRINT_COPY = { longSidePx: 64, quality: 100 };
const SPOT_COPY = { longSidePx: 1024, quality: 85 };
const JPEG_FILE_NAME = /\.jpe?g$/i;

/**
 * @typedef {object} Photos
 * @property {(uri: string) => Promise<{ width: number, height: number, data: Uint8Array }>} readPixels
 *   Upright RGBA with 64 px on the long side. Keeps `uri` and leaves no copy.
 * @property {(uri: string) => Promise<void>} deletePhoto Resolves if it is already deleted.
 * @property {(uri: string, fileName: string) => Promise<void>} saveSpotPhoto
 *   Stores a copy without metadata, excluded from backups. `fileName` ends in .jpg.
 * @property {(fileName: string) => string} getSpotUri Must not be persisted:
 *   the directory moves when iOS updates the app.
 * @property {(spotFileNames: string[]) => Promise<void>} deleteUnusedPhotos
 *   Deletes every temporary photo and every spot photo that is not named.
 */

/** @returns {Photos} */
export function createPhotos() {
  return {
    readPixels,
    deletePhoto,
    saveSpotPhoto,
    getSpotUri,
    deleteUnusedPhotos,
  };
}

function getSpotDirectory() {
  return `${DocumentDirectoryPath}/spots`;
}

function getSpotUri(fileName) {
  return `file://${getSpotDirectory()}/${fileName}`;
}

async function deletePhoto(uri) {
  if (await exists(uri)) {
    await unlink(uri);
  }
}

/** The resizer applies the EXIF orientation and drops all metadata. */
async function withResizedCopy(uri, { longSidePx, quality }, consumeCopy) {
  const { path } = await ImageResizer.createResizedImage(
    uri,
    longSidePx,
    longSidePx,
    'JPEG',
    quality,
  );
  try {
    return await consumeCopy(path);
  } finally {
    await deletePhoto(path);
  }
}

function readPixels(uri) {
  return withResizedCopy(uri, FINGERPRINT_COPY, async path => {
    const bytes = toByteArray(await readFile(path, 'base64'));
    const { width, height, data } = decodeJpeg(bytes, { useTArray: true });
    return { width, height, data };
  });
}

function saveSpotPhoto(uri, fileName) {
  return withResizedCopy(uri, SPOT_COPY, async path => {
    // On Android the manifest excludes all of the app's files from backups.
    await mkdir(getSpotDirectory(), { NSURLIsExcludedFromBackupKey: true });
    // On iOS moveFile fails if the destination exists.
    await deletePhoto(getSpotUri(fileName));
    await moveFile(path, getSpotUri(fileName));
  });
}

async function deleteMatchingFiles(directory, isMatch) {
  const entries = (await exists(directory)) ? await readDir(directory) : [];
  const files = entries.filter(entry => entry.isFile() && isMatch(entry.name));
  await Promise.all(files.map(file => deletePhoto(file.path)));
}

async function deleteUnusedPhotos(spotFileNames) {
  // The camera writes to the first directory and the resizer to the second.
  for (const directory of [TemporaryDirectoryPath, CachesDirectoryPath]) {
    await deleteMatchingFiles(directory, name => JPEG_FILE_NAME.test(name));
  }
  await deleteMatchingFiles(
    getSpotDirectory(),
    name => !spotFileNames.includes(name),
  );
}
