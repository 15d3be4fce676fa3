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
 * @typedef {'ok' | 'failed' | 'unknown' | 'unrequested'} CheckStatus
 *
 * @typedef {object} Readiness The phone settings that a ring depends on.
 * @property {() => Promise<{id: string, status: CheckStatus}[]>} getChecks Only those that the platform has.
 * @property {() => Promise<boolean>} requestNotifications
 * @property {(id: string) => Promise<void>} openCheckSettings
 * @property {() => Promise<void>} openAppSettings
 */

// Android's lowest alarm volume is one step above zero, usually 1/7.
const MIN_ALARM_VOLUME = 0.2;

function toStatus(isOk) {
  return isOk ? 'ok' : 'failed';
}

function isAuthorized(settings) {
  return settings.authorizationStatus === AuthorizationStatus.AUTHORIZED;
}

const ANDROID_CHECKS = {
  notifications: {
    async readStatus() {
      const settings = await notifee.getNotificationSettings();
      const blockedFlags = await Promise.all(
        Object.values(CHANNEL_IDS).map(id => notifee.isChannelBlocked(id)),
      );
      return toStatus(isAuthorized(settings) && !blockedFlags.includes(true));
    },
    openSettings: () => openSettings('notifications'),
  },
  exactAlarms: {
    async readStatus() {
      const { android } = await notifee.getNotificationSettings();
      return toStatus(android.alarm !== AndroidNotificationSetting.DISABLED);
    },
    openSettings: () => openSettings('alarms'),
  },
  fullScreen: {
    readStatus: async () => toStatus(await canUseFullScreenIntent()),
    openSettings: () => openSettings('fullscreen'),
  },
  battery: {
    readStatus: async () =>
      toStatus(!(await notifee.isBatteryOptimizationEnabled())),
    openSettings: () => notifee.openBatteryOptimizationSettings(),
  },
  alarmVolume: {
    readStatus: async () =>
      toStatus((await AlarmSupport.getAlarmVolume()) >= MIN_ALARM_VOLUME),
    openSettings: () => Linking.sendIntent('android.settings.SOUND_SETTINGS'),
  },
};

const IOS_CHECKS = {
  notifications: {
    async readStatus() {
      const settings = await notifee.getNotificationSettings();
      if (settings.authorizationStatus === AuthorizationStatus.NOT_DETERMINED) {
        return 'unrequested';
      }
      const hasSound = settings.ios.sound === IOSNotificationSetting.ENABLED;
      return toStatus(isAuthorized(settings) && hasSound);
    },
    openSettings: () => openSettings('notifications'),
  },
  silentSwitch: {
    // iOS has no public API for the switch.
    readStatus: async () => 'unknown',
    openSettings: () => openSettings('application'),
  },
};

/** @returns {Readiness} */
export function createReadiness() {
  const checks = Platform.select({ android: ANDROID_CHECKS, ios: IOS_CHECKS });

  async function runCheck(id) {
    return { id, status: await checks[id].readStatus().catch(() => 'unknown') };
  }

  return {
    getChecks: () => Promise.all(Object.keys(checks).map(runCheck)),
    requestNotifications: async () =>
      isAuthorized(await notifee.requestPermission({ badge: false })),
    openCheckSettings: id => checks[id].openSettings(),
    openAppSettings: () => openSettings('application'),
  };
}
