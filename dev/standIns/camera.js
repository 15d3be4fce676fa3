import { createDeviceAccess } from './deviceAccess.js';
import { SCENES } from './scenes/index.js';

export const SCENE_IDS = Object.keys(SCENES);

const SCENE_KEY = 'cameraScene';

export function createCameraStandIn({ persistence, photos }) {
  const access = createDeviceAccess({ persistence, key: 'cameraAccess' });
  const listeners = new Set();
  const notifyListeners = () => listeners.forEach(listener => listener());
  const getScene = () => persistence.readValue(SCENE_KEY) ?? 'kettle';

  return {
    ...access,
    async capturePhoto() {
      if (!access.isUsable()) {
        throw new Error(
          'The camera is broken or its permission is not granted',
        );
      }
      return photos.addTemporaryPhoto(getScene());
    },
    getScene,
    setScene(sceneId) {
      if (!SCENE_IDS.includes(sceneId)) {
        throw new RangeError(`sceneId must be one of ${SCENE_IDS}: ${sceneId}`);
      }
      persistence.writeValue(SCENE_KEY, sceneId);
      notifyListeners();
    },
    setBroken(isBroken) {
      access.setBroken(isBroken);
      notifyListeners();
    },
    /** Calls `listener` after `setScene` and `setBroken`. */
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
