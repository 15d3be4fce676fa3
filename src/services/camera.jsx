import pTimeout from 'p-timeout';
import { useImperativeHandle, useState } from 'react';
import {
  Camera,
  CommonResolutions,
  usePhotoOutput,
  VisionCamera,
} from 'react-native-vision-camera';
import { createDevicePermission } from './devicePermission.js';

const CAMERA_TIMEOUT = { milliseconds: 10_000 };

const PERMISSION_STATUSES = {
  authorized: 'granted',
  'not-determined': 'unrequested',
  denied: 'denied',
  restricted: 'denied',
};

/** @returns {import('./devicePermission.js').DevicePermission} */
export function createCamera() {
  return createDevicePermission({
    readStatus: () => PERMISSION_STATUSES[VisionCamera.cameraPermissionStatus],
    showPrompt: () => VisionCamera.requestCameraPermission(),
  });
}

function createDeferred() {
  const deferred = {};
  deferred.promise = new Promise(resolve => {
    deferred.resolve = resolve;
  });
  return deferred;
}

/**
 * Shows the back camera; mount it only while the permission is granted.
 * `ref.capturePhoto()` resolves to the URI of a temporary JPEG file, which the
 * caller deletes.
 */
export function Viewfinder({ ref, style, onError }) {
  const [sessionStart] = useState(createDeferred);
  const photoOutput = usePhotoOutput({
    targetResolution: CommonResolutions.HD_4_3,
    containerFormat: 'jpeg',
  });

  useImperativeHandle(ref, () => ({
    async capturePhoto() {
      // The shutter can be pressed before the session runs, when a capture would fail.
      await pTimeout(sessionStart.promise, CAMERA_TIMEOUT);
      const { filePath } = await pTimeout(
        photoOutput.capturePhotoToFile({ enableShutterSound: false }, {}),
        CAMERA_TIMEOUT,
      );
      return `file://${filePath}`;
    },
  }));

  return (
    <Camera
      style={style}
      device="back"
      isActive
      outputs={[photoOutput]}
      orientationSource="interface"
      resizeMode="cover"
      // Android's default SurfaceView ignores rounded corners and opacity.
      implementationMode="compatible"
      onStarted={sessionStart.resolve}
      onError={onError}
    />
  );
}
