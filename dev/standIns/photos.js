import { SCENES } from './scenes/index.js';
import { renderDataUri, renderPixels } from './scenes/render.js';

const PERSISTENCE_KEY = 'photos';

/** Keeps each photo as `{ path, sceneId }`. Its URI is an image that a browser can display. */
export function createPhotosStandIn({ persistence }) {
  const readFiles = () => persistence.readValue(PERSISTENCE_KEY) ?? [];
  const writeFiles = files => persistence.writeValue(PERSISTENCE_KEY, files);
  const getUri = ({ path, sceneId }) => renderDataUri(SCENES[sceneId], path);
  const getSpotPath = fileName => `spots/${fileName}`;

  function writeFile(newFile) {
    writeFiles([
      ...readFiles().filter(file => file.path !== newFile.path),
      newFile,
    ]);
  }

  function readSceneId(uri) {
    const photo = readFiles().find(file => getUri(file) === uri);
    if (!photo) {
      throw new Error('No photo exists at the given uri');
    }
    return photo.sceneId;
  }

  return {
    async readPixels(uri) {
      return renderPixels(SCENES[readSceneId(uri)]);
    },
    async deletePhoto(uri) {
      writeFiles(readFiles().filter(file => getUri(file) !== uri));
    },
    async saveSpotPhoto(uri, fileName) {
      writeFile({ path: getSpotPath(fileName), sceneId: readSceneId(uri) });
    },
    getSpotUri(fileName) {
      const path = getSpotPath(fileName);
      const photo = readFiles().find(file => file.path === path);
      // As on a phone, the uri of a missing file fails to load.
      return photo ? getUri(photo) : `data:,${path}`;
    },
    async deleteUnusedPhotos(spotFileNames) {
      const usedPaths = spotFileNames.map(getSpotPath);
      writeFiles(readFiles().filter(file => usedPaths.includes(file.path)));
    },

    addTemporaryPhoto(sceneId) {
      const photo = { path: `temporary/${crypto.randomUUID()}`, sceneId };
      writeFile(photo);
      return getUri(photo);
    },
    listPhotoUris: () => readFiles().map(getUri),
  };
}
