import { Platform } from 'react-native';
import { check, PERMISSIONS, request } from 'react-native-permissions';
import {
  accelerometer,
  SensorTypes,
  setUpdateIntervalForType,
} from 'react-native-sensors';
import { createDevicePermission } from './devicePermission.js';

const SAMPLE_INTERVAL_MS = 20;
// iOS reports multiples of g, with the opposite sign to Android's m/s².
const UNIT_FACTORS = { android: 1, ios: -9.80665 };

const PERMISSION_STATUSES = {
  granted: 'granted',
  // The permission does not exist below Android 10, and the sensor works.
  unavailable: 'granted',
  denied: 'unrequested',
  blocked: 'denied',
};

/**
 * @typedef {{ t: number, x: number, y: number, z: number }} Sample ms and m/s², including gravity.
 *
 * @typedef {import('./devicePermission.js').DevicePermission & {
 *   subscribe: (onSample: (sample: Sample) => void, onError: (error: Error) => void) => () => void,
 * }} Motion
 */

/** @returns {Motion} */
export function createMotion() {
  const permission = createDevicePermission({
    readStatus: async () =>
      PERMISSION_STATUSES[await check(getPermissionName())],
    showPrompt: () => request(getPermissionName()),
  });
  return { ...permission, subscribe };
}

function getPermissionName() {
  return Platform.OS === 'ios'
    ? PERMISSIONS.IOS.MOTION
    : PERMISSIONS.ANDROID.ACTIVITY_RECOGNITION;
}

function convertReading({ timestamp, x, y, z }) {
  const factor = UNIT_FACTORS[Platform.OS];
  return { t: timestamp, x: x * factor, y: y * factor, z: z * factor };
}

function subscribe(onSample, onError) {
  let isSubscribed = true;
  let hasSensorStarted = false;

  setUpdateIntervalForType(SensorTypes.accelerometer, SAMPLE_INTERVAL_MS);
  const subscription = accelerometer.subscribe({
    next(reading) {
      hasSensorStarted = true;
      if (isSubscribed) {
        onSample(convertReading(reading));
      } else {
        subscription.unsubscribe();
      }
    },
    error(message) {
      if (isSubscribed) {
        onError(new Error(message));
      }
    },
  });

  return function unsubscribe() {
    isSubscribed = false;
    // The library starts the sensor asynchronously and never stops it if
    // unsubscribed before then. In that case the first reading unsubscribes.
    if (hasSensorStarted) {
      subscription.unsubscribe();
    }
  };
}
