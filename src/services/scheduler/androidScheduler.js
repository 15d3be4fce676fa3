import notifee, {
  AndroidImportance,
  AndroidVisibility,
} from '@notifee/react-native';
import { AlarmSupport } from '../alarmSupport.js';
import { cancelAlarmClock, setAlarmClock } from './alarmClock.js';
import {
  CHANNEL_IDS,
  buildAndroidNotification,
} from './androidNotification.js';
import { createEventSource } from './events.js';
import { createForegroundService } from './foregroundService.js';
import { listTriggers } from './listTriggers.js';

const BACKGROUND_START_DELAY_MS = 1000;

// Creating an existing channel renames it, so its name follows the language.
function createChannels({ ringChannelName, backstopChannelName }) {
  return Promise.all([
    notifee.createChannel({
      id: CHANNEL_IDS.ring,
      name: ringChannelName,
      importance: AndroidImportance.HIGH,
      visibility: AndroidVisibility.PUBLIC,
      vibration: false,
      badge: false,
    }),
    AlarmSupport.createBackstopChannel(backstopChannelName),
  ]);
}

async function armTrigger(trigger) {
  const { id, kind, at, durationMs, text } = trigger;
  await createChannels(text);
  await setAlarmClock(buildAndroidNotification(trigger), at);
  if (kind === 'ring') {
    // This storage is readable before the first unlock, so it gets no label.
    AlarmSupport.saveDirectBootRing(id, {
      startAt: at,
      endAt: at + durationMs,
      stopAction: text.stopAction,
    });
  }
}

async function displayTrigger(trigger) {
  const notification = buildAndroidNotification(trigger);
  await createChannels(trigger.text);
  try {
    await notifee.displayNotification(notification);
  } catch {
    // Android 12 refuses to start a service from the background, unless an
    // exact alarm starts it.
    await setAlarmClock(notification, Date.now() + BACKGROUND_START_DELAY_MS);
  }
}

/** @returns {import('../scheduler.js').Scheduler} */
export function createAndroidScheduler() {
  const events = createEventSource({
    onServiceConflict: id => service.resolveConflict(id),
  });
  const service = createForegroundService({
    displayTrigger,
    onStart: trigger => events.emitEvent({ type: 'delivered', trigger }),
  });

  async function withdrawTrigger(id) {
    await cancelAlarmClock(id);
    AlarmSupport.removeDirectBootRing(id);
    await service.releaseTrigger(id);
  }

  return {
    ringStyle: 'service',
    armTrigger,
    showTrigger: service.showTrigger,
    withdrawTrigger,
    // With notifications denied, the service runs but nothing is displayed.
    listTriggers: () => listTriggers(service.listTriggers()),
    subscribe: events.subscribe,
  };
}
