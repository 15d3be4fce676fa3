import { EventEmitter } from 'node:events';
import { createFakePermission } from './devicePermission.js';
import { installFakeNitro } from './nitro.js';

let permission;

// The library keeps this object in module scope, so each setup replaces its methods.
const cameraFactory = {
  get cameraPermissionStatus() {
    return permission.readNativeStatus();
  },
  async requestCameraPermission() {
    permission.showPrompt();
    return permission.readNativeStatus() === 'authorized';
  },
  createDeviceFactory: async () => ({
    cameraDevices: [],
    addOnCameraDevicesChangedListener() {},
  }),
  createOrientationManager: () => ({
    currentOrientation: 'up',
    startOrientationUpdates() {},
    stopOrientationUpdates() {},
  }),
  createPreviewOutput: () => ({}),
};

/** Creates the real camera service on a fake of vision-camera's native module. */
export function setUpCamera() {
  const state = { isBroken: false, isRunning: false };
  const events = new EventEmitter();
  const filePaths = [];

  function addListener(eventName, listener) {
    events.on(eventName, listener);
    return { remove: () => events.off(eventName, listener) };
  }

  async function startSession() {
    if (state.isBroken) {
      throw new Error('The camera is disabled');
    }
    state.isRunning = true;
    events.emit('started');
  }

  const session = {
    configure: jest.fn(async connections => connections.map(() => ({}))),
    start: jest.fn(startSession),
    stop: async () => Object.assign(state, { isRunning: false }),
    addOnStartedListener: listener => addListener('started', listener),
    addOnErrorListener: listener => addListener('failed', listener),
  };
  const photoOutput = {
    capturePhotoToFile: jest.fn(async () => {
      if (!state.isRunning) {
        throw new Error('The camera session is not running');
      }
      filePaths.push(`/app/tmp/${filePaths.length}.jpg`);
      return { filePath: filePaths.at(-1) };
    }),
  };

  permission = createFakePermission({
    unrequested: 'not-determined',
    granted: 'authorized',
    denied: 'denied',
  });
  cameraFactory.createCameraSession = async () => session;
  cameraFactory.createPhotoOutput = jest.fn(() => photoOutput);
  installFakeNitro({ CameraFactory: cameraFactory });

  const {
    createCamera,
    Viewfinder,
  } = require('../../../src/services/camera.jsx');
  return {
    service: createCamera(),
    Viewfinder,
    cameraFactory,
    session,
    photoOutput,
    device: {
      ...permission,
      startSession,
      isRunning: () => state.isRunning,
      listPhotoUris: () => filePaths.map(path => `file://${path}`),
      setBroken(isBroken) {
        state.isBroken = isBroken;
        if (isBroken) {
          state.isRunning = false;
          events.emit('failed', new Error('The camera is disabled'));
        }
      },
    },
  };
}
