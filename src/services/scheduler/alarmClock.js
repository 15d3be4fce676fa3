import notifee, { AlarmType, TriggerType } from '@notifee/react-native';

const MAX_POLL_COUNT = 200;

// notifee resolves before its database write, and its writes are unordered. A
// late delete would remove a trigger that was armed again, and silence it.
// There is no delay between polls, because timers pause in the background.
async function waitForDatabase(id, { isStored }) {
  for (let pollCount = 0; pollCount < MAX_POLL_COUNT; pollCount++) {
    const storedIds = await notifee.getTriggerNotificationIds();
    if (storedIds.includes(id) === isStored) {
      return;
    }
  }
  throw new Error(
    `notifee did not ${isStored ? 'store' : 'delete'} trigger ${id}.`,
  );
}

export async function setAlarmClock(notification, timestamp) {
  await notifee.createTriggerNotification(notification, {
    type: TriggerType.TIMESTAMP,
    timestamp,
    alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
  });
  await waitForDatabase(notification.id, { isStored: true });
}

/** Also removes the notification, unless it holds the foreground service. */
export async function cancelAlarmClock(id) {
  await notifee.cancelNotification(id);
  await waitForDatabase(id, { isStored: false });
}
