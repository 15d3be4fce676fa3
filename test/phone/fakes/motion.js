import { createWalkSamples } from '../../../dev/standIns/motionSamples.js';
import { createFakePermission } from './devicePermission.js';

/** Creates the real motion service on fake sensor and permission modules. */
export function setUpMotion() {
  // react-native-sensors caches the sensor's availability in module scope.
  jest.resetModules();
  const {
    DeviceEventEmitter,
    NativeModules,
    Platform,
  } = require('react-native');
  const state = { isBroken: false, isSensorOn: false };
  const permission = createFakePermission({
    unrequested: 'denied',
    granted: 'granted',
    denied: 'blocked',
  });

  const permissionsModule = {
    check: jest.fn(async () => permission.readNativeStatus()),
    request: jest.fn(async () => {
      permission.showPrompt();
      return permission.readNativeStatus();
    }),
  };
  const sensorModule = {
    async isAvailable() {
      if (state.isBroken) {
        throw new Error('No accelerometer found');
      }
    },
    setUpdateInterval: jest.fn(),
    startUpdates: () => Object.assign(state, { isSensorOn: true }),
    stopUpdates: () => Object.assign(state, { isSensorOn: false }),
    addListener() {},
    removeListeners() {},
  };
  NativeModules.RNPermissions = permissionsModule;
  NativeModules.RNSensorsAccelerometer = sensorModule;

  function emitReading({ t, x, y, z }) {
    const unit = Platform.OS === 'ios' ? -9.80665 : 1;
    DeviceEventEmitter.emit('RNSensorsAccelerometer', {
      timestamp: t,
      x: x / unit,
      y: y / unit,
      z: z / unit,
    });
  }

  const { createMotion } = require('../../../src/services/motion.js');
  return {
    service: createMotion(),
    permissionsModule,
    sensorModule,
    device: {
      ...permission,
      setBroken: isBroken => Object.assign(state, { isBroken }),
      isSensorOn: () => state.isSensorOn,
      simulateWalk: stepCount =>
        createWalkSamples({ stepCount }).forEach(emitReading),
    },
  };
}
