import { randomUUID } from 'node:crypto';
import { basename, dirname, join, resolve } from 'node:path/posix';
import sharp from 'sharp';
import { SCENES } from '../../../dev/standIns/scenes/index.js';
import { renderPixels } from '../../../dev/standIns/scenes/render.js';

// Where each platform's camera and resizer write, and with which extension.
const LAYOUTS = {
  android: {
    temporary: '/app/cache',
    caches: '/app/cache',
    documents: '/app/files',
    cameraExtension: 'jpg',
    resizerExtension: 'JPEG',
  },
  ios: {
    temporary: '/app/tmp/',
    caches: '/app/Library/Caches',
    documents: '/app/Documents',
    cameraExtension: 'jpeg',
    resizerExtension: 'jpg',
  },
};

function createFileSystemModule(files, { temporary, caches, documents }) {
  const directories = new Set(
    [temporary, caches, documents].map(path => resolve(path)),
  );
  const hasPath = path => files.has(path) || directories.has(resolve(path));

  function assertExists(path) {
    if (!hasPath(path)) {
      throw new Error(`ENOENT: ${path}`);
    }
  }

  return {
    getConstants: () => ({
      TemporaryDirectoryPath: temporary,
      CachesDirectoryPath: caches,
      DocumentDirectoryPath: documents,
      FileTypeRegular: 'file',
    }),
    exists: async path => hasPath(path),
    mkdir: jest.fn(async path => directories.add(path)),
    readFile: jest.fn(async path => files.get(path).toString('base64')),
    async readDir(directory) {
      assertExists(directory);
      return [...files.keys()]
        .filter(path => dirname(path) === resolve(directory))
        .map(path => ({ path, name: basename(path), type: 'file' }));
    },
    async unlink(path) {
      assertExists(path);
      files.delete(path);
    },
    moveFile: jest.fn(async (source, destination) => {
      assertExists(dirname(destination));
      if (hasPath(destination)) {
        throw new Error(`EEXIST: ${destination}`);
      }
      files.set(destination, files.get(source));
      files.delete(source);
    }),
  };
}

/** Creates the real photos service on an in-memory file system and a fake resizer. */
export function setUpPhotos() {
  // Both libraries keep their native module in module scope.
  jest.resetModules();
  const { NativeModules, Platform } = require('react-native');
  const layout = LAYOUTS[Platform.OS];
  const files = new Map();
  const fileSystemModule = createFileSystemModule(files, layout);

  async function writeImage(directory, extension, pipeline) {
    const path = join(directory, `${randomUUID()}.${extension}`);
    files.set(path, await pipeline.toBuffer());
    return { path, uri: `file://${path}` };
  }

  NativeModules.ReactNativeFs = fileSystemModule;
  NativeModules.ImageResizer = {
    async createResizedImage(uri, width, height, format, quality) {
      const pipeline = sharp(files.get(new URL(uri).pathname))
        .resize(width, height, { fit: 'inside' })
        .toFormat(format, { quality });
      return writeImage(layout.caches, layout.resizerExtension, pipeline);
    },
  };

  async function addTemporaryPhoto(sceneId) {
    const { width, height, data } = renderPixels(SCENES[sceneId]);
    const pipeline = sharp(Buffer.from(data), {
      raw: { width, height, channels: 4 },
    })
      .resize(4 * width)
      .jpeg();
    const { uri } = await writeImage(
      layout.temporary,
      layout.cameraExtension,
      pipeline,
    );
    return uri;
  }

  const { createPhotos } = require('../../../src/services/photos.js');
  return {
    photos: createPhotos(),
    files,
    fileSystemModule,
    device: {
      addTemporaryPhoto,
      listPhotoUris: () => [...files.keys()].map(path => `file://${path}`),
    },
  };
}
