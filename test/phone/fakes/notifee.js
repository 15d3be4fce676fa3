import { EventType } from '@notifee/react-native/dist/types/Notification';
import { Platform } from 'react-native';

const EVENT_KEY = 'app.notifee.notification-event';
const SERVICE_TASK_KEY = 'app.notifee.foreground-service-headless-task';

/**
 * Fakes notifee's native module, following its NotificationManager.java,
 * ForegroundService.java and NotifeeCore.m.
 */
export function createFakeNotifee(host, settings) {
  // notifee's database and the system's alarms are separate on Android.
  const storedById = new Map();
  const armedIds = new Set();
  const displayedById = new Map();
  const state = { serviceNotification: null, canStartService: true };

  async function emitEvent(type, detail) {
    if (host.isForeground()) {
      host.emitEvent(EVENT_KEY, { type, detail });
    } else if (Platform.OS === 'ios') {
      host.emitEvent(`${EVENT_KEY}-background`, { type, detail });
    } else {
      await host.runHeadlessTask(EVENT_KEY, { type, detail });
    }
  }

  function stopService() {
    state.serviceNotification = null;
  }

  function startService(notification) {
    if (state.serviceNotification === null) {
      state.serviceNotification = notification;
      // Completion reaches the main thread late, and ends whichever service runs then.
      host
        .runHeadlessTask(SERVICE_TASK_KEY, { notification })
        .then(() => setTimeout(stopService, 10));
    } else if (state.serviceNotification.id !== notification.id) {
      emitEvent(EventType.FG_ALREADY_EXIST, { notification });
    }
  }

  function displayNotification(notification) {
    if (notification.android?.asForegroundService) {
      startService(notification);
    } else {
      displayedById.set(notification.id, notification);
    }
    if (Platform.OS === 'android' || host.isForeground()) {
      emitEvent(EventType.DELIVERED, { notification });
    }
  }

  function listDisplayed() {
    const notifications = [
      ...displayedById.values(),
      state.serviceNotification,
    ];
    return settings.notifications === 'granted'
      ? notifications.filter(Boolean)
      : [];
  }

  function listArmed() {
    return [...armedIds]
      .map(id => storedById.get(id))
      .sort(
        (first, second) => first.trigger.timestamp - second.trigger.timestamp,
      );
  }

  function deliverTrigger(id) {
    const { notification } = storedById.get(id);
    armedIds.delete(id);
    storedById.delete(id);
    displayNotification(notification);
  }

  function deliverDueTriggers() {
    listArmed()
      .filter(({ trigger }) => trigger.timestamp <= Date.now())
      .forEach(({ notification }) => deliverTrigger(notification.id));
  }

  async function cancelNotification(id) {
    [storedById, armedIds, displayedById].forEach(items => items.delete(id));
  }

  async function getNotificationSettings() {
    return {
      authorizationStatus: {
        unrequested: -1,
        denied: 0,
        granted: 1,
        provisional: 2,
      }[settings.notifications],
      android: { alarm: Number(settings.canScheduleExactAlarms) },
      ios: { sound: Number(settings.hasNotificationSound) },
    };
  }

  const nativeModule = {
    ANDROID_API_LEVEL: 36,
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    createChannel: jest.fn().mockResolvedValue(),
    setNotificationCategories: jest.fn().mockResolvedValue(),
    openBatteryOptimizationSettings: jest.fn().mockResolvedValue(),
    getNotificationSettings,
    requestPermission: getNotificationSettings,
    isChannelBlocked: async id => id === settings.blockedChannelId,
    isBatteryOptimizationEnabled: async () => settings.isBatteryOptimized,
    getTriggerNotificationIds: jest.fn(async () => [...storedById.keys()]),
    getTriggerNotifications: async () => [...storedById.values()],
    getDisplayedNotifications: async () =>
      listDisplayed().map(notification => ({ notification })),
    cancelNotification,
    cancelAllNotificationsWithIds: ids =>
      Promise.all(ids.map(cancelNotification)),
    stopForegroundService: async () => stopService(),
    async createTriggerNotification(notification, trigger) {
      storedById.set(notification.id, { notification, trigger });
      if (settings.canScheduleExactAlarms) {
        armedIds.add(notification.id);
      }
    },
    displayNotification: jest.fn(async notification => {
      if (!state.canStartService) {
        throw new Error('ForegroundServiceStartNotAllowedException');
      }
      displayNotification(notification);
    }),
  };

  return {
    nativeModule,
    state,
    listArmed,
    listDisplayed,
    deliverTrigger,
    deliverDueTriggers,
    stopService,
    pressAction: (notification, id) =>
      emitEvent(EventType.ACTION_PRESS, { notification, pressAction: { id } }),
    pressNotification: notification =>
      emitEvent(EventType.PRESS, { notification }),
    dismissNotification: notification =>
      emitEvent(EventType.DISMISSED, { notification }),
    /** notifee arms every stored trigger again at boot, however old. */
    restoreAfterBoot() {
      displayedById.clear();
      storedById.forEach((stored, id) => armedIds.add(id));
    },
  };
}
