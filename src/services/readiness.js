import notifee, {
  AndroidNotificationSetting,
  AuthorizationStatus,
  IOSNotificationSetting,
} from '@notifee/react-native';
import { Linking, Platform } from 'react-native';
import { canUseFullScreenIntent, openSettings } from 'react-native-permissions';
import { AlarmSupport } from './alarmSupport.js';
import { CHANNEL_IDS } from './scheduler/androidNotification.js';

/**
 * @typedef {object} Check
 * @property {string} id
 * @property {'ok' | 'failed' | 'unknown' | 'unrequested'} status
 * @property {boolean} isBlocking Whether the status rules out ringing.
 *
 * @typedef {object} Readiness The phone settings that a ring depends on.
 * @property {() => Promise<Check[]>} getChecks Only those that the platform has.
 * @property {() => Promise<boolean>} requestNotifications
 * @property {(id: string) => Promise<void>} openCheckSettings
 * @property {() => Promise<void>} openAppSettings
 */

// Above the lowest step, usually 1/7, which is too quiet to rely on.
const MIN_ALARM_VOLUME = 0.2;

const PASSED = { status: 'ok', isBlocking: false };
const UNKNOWN = { status: 'unknown', isBlocking: false };
const DEGRADED = { status: 'failed', isBlocking: false };
const BLOCKED = { status: 'failed', isBlocking: true };
const UNREQUESTED = { status: 'unrequested', isBlocking: true };

function isAuthorized(settings) {
  return settings.authorizationStatus === AuthorizationStatus.AUTHORIZED;
}

const ANDROID_CHECKS = {
  notifications: {
    async readResult() {
      const settings = await notifee.getNotificationSettings();
      const blockedFlags = await Promise.all(
        Object.values(CHANNEL_IDS).map(id => notifee.isChannelBlocked(id)),
      );
      const isAllowed = isAuthorized(settings) && !blockedFlags.includes(true);
      return isAllowed ? PASSED : BLOCKED;
    },
    openSettings: () => openSettings('notifications'),
  },
  exactAlarms: {
    async readResult() {
      const { android } = await notifee.getNotificationSettings();
      const isAllowed = android.alarm !== AndroidNotificationSetting.DISABLED;
      return isAllowed ? PASSED : BLOCKED;
    },
    openSettings: () => openSettings('alarms'),
  },
  fullScreen: {
    readResult: async () =>
      (await canUseFullScreenIntent()) ? PASSED : DEGRADED,
    openSettings: () => openSettings('fullscreen'),
  },
  battery: {
    readResult: async () =>
      (await notifee.isBatteryOptimizationEnabled()) ? DEGRADED : PASSED,
    openSettings: () => notifee.openBatteryOptimizationSettings(),
  },
  alarmVolume: {
    async readResult() {
      const volume = await AlarmSupport.getAlarmVolume();
      if (volume === 0) {
        return BLOCKED;
      }
      return volume < MIN_ALARM_VOLUME ? DEGRADED : PASSED;
    },
    openSettings: () => Linking.sendIntent('android.settings.SOUND_SETTINGS'),
  },
};

const IOS_CHECKS = {
  notifications: {
    async readResult() {
      const settings = await notifee.getNotificationSettings();
      if (settings.authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
        return UNREQUESTED;
      }
      const hasSound = settings.ios.sound === IOSNotificationSetting.ENABLED;
      return isAuthorized(settings) && hasSound ? PASSED : BLOCKED;
    },
    openSettings: () => openSettings('notifications'),
  },
  silentSwitch: {
    // iOS has no public API for the switch.
    readResult: async () => UNKNOWN,
    openSettings: () => openSettings('application'),
  },
};

/** @returns {Readiness} */
export function createReadiness() {
  const checks = Platform.select({ android: ANDROID_CHECKS, ios: IOS_CHECKS });

  async function runCheck(id) {
    return { id, ...(await checks[id].readResult().catch(() => UNKNOWN)) };
  }

  return {
    getChecks: () => Promise.all(Object.keys(checks).map(runCheck)),
    requestNotifications: async () =>
      isAuthorized(await notifee.requestPermission({ badge: false })),
    openCheckSettings: id => checks[id].openSettings(),
    openAppSettings: () => openSettings('application'),
  };
}
