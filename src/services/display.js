import { AppState, Platform } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { AlarmSupport } from './alarmSupport.js';

/**
 * @typedef {object} Display
 * @property {(isEnabled: boolean) => void} setKeepAwake
 * @property {(isEnabled: boolean) => void} setShowOverLockScreen iOS has no equivalent.
 */

/** @returns {Display} */
export function createDisplay() {
  let isKeepAwakeEnabled = false;

  // Android's flag belongs to the activity, which a ring may start later.
  AppState.addEventListener('change', state => {
    if (state === 'active') {
      InCallManager.setKeepScreenOn(isKeepAwakeEnabled);
    }
  });

  return {
    setKeepAwake(isEnabled) {
      isKeepAwakeEnabled = isEnabled;
      InCallManager.setKeepScreenOn(isEnabled);
    },

    setShowOverLockScreen(isEnabled) {
      if (Platform.OS === 'android') {
        AlarmSupport.setShowOverLockScreen(isEnabled);
      }
    },
  };
}
