import { Platform } from 'react-native';
import { createFakeAsyncStorage } from './asyncStorage.js';
import { createFakeAudio } from './audio.js';
import { createFakeNotifee } from './notifee.js';
import { createFakeReactHost } from './reactHost.js';

const DEFAULT_SETTINGS = {
  zone: 'Europe/Berlin',
  isRightToLeft: false,
  notifications: 'granted',
  hasNotificationSound: true,
  blockedChannelId: null,
  canScheduleExactAlarms: true,
  canUseFullScreenIntent: true,
  isBatteryOptimized: false,
  alarmVolume: 1,
};

function createAlarmSupport(settings, directBootRings) {
  return {
    setShowOverLockScreen: jest.fn(),
    createBackstopChannel: jest.fn().mockResolvedValue(null),
    getAlarmVolume: jest.fn(async () => settings.alarmVolume),
    saveDirectBootRing: (id, ring) => directBootRings.set(id, ring),
    removeDirectBootRing: id => directBootRings.delete(id),
  };
}

function createSystemModules(settings) {
  return {
    I18nManager: {
      allowRTL: jest.fn(),
      forceRTL: jest.fn(),
      getConstants: () => ({ isRTL: settings.isRightToLeft }),
    },
    RNLocalize: {
      getTimeZone: () => settings.zone,
      getLocales: () => [{ languageTag: 'en-DE' }, { languageTag: 'tr-TR' }],
      getCountry: () => 'DE',
      getCurrencies: () => ['EUR'],
      uses24HourClock: () => true,
    },
    RNPermissions: {
      canUseFullScreenIntent: async () => settings.canUseFullScreenIntent,
      openSettings: jest.fn().mockResolvedValue(),
    },
    RNCNetInfo: {
      addListener: jest.fn(),
      removeListeners: jest.fn(),
      configure: jest.fn(),
      getCurrentState: async () => ({ type: 'wifi', isConnected: true }),
    },
    RNCClipboard: {
      addListener: jest.fn(),
      removeListeners: jest.fn(),
      setString: jest.fn(),
    },
    RNHapticFeedback: { trigger: jest.fn() },
    RNRestart: { restart: jest.fn() },
  };
}

/**
 * Fakes the native modules that a ring needs, on fake timers. Their state
 * outlives a process. Billing, camera, photos and motion are absent, so loading
 * one of those libraries throws.
 */
export function createFakePhone({
  now = Date.parse('2027-06-07T04:00Z'),
  ...overrides
} = {}) {
  jest.useFakeTimers({ now });
  // Hermes keeps the launch zone: Berlin's summer time.
  const offsetSpy = jest
    .spyOn(Date.prototype, 'getTimezoneOffset')
    .mockReturnValue(-120);

  const settings = { ...DEFAULT_SETTINGS, ...overrides };
  const host = createFakeReactHost();
  const notifications = createFakeNotifee(host, settings);
  const audio = createFakeAudio();
  const storage = createFakeAsyncStorage();
  const directBootRings = new Map();
  const nativeModules = {
    ...createSystemModules(settings),
    ...audio.nativeModules,
    NotifeeApiModule: notifications.nativeModule,
    RNAsyncStorage: storage.nativeModule,
    AlarmSupport: Platform.select({
      android: createAlarmSupport(settings, directBootRings),
    }),
  };

  /** Kills any running process. Returns the new one's react-native module. */
  function startProcess(appState = 'background') {
    audio.releasePlayers();
    notifications.stopService();
    return host.startProcess(nativeModules, appState);
  }

  return {
    settings,
    host,
    notifications,
    audio,
    storage,
    directBootRings,
    nativeModules,
    offsetSpy,
    startProcess,
  };
}
