import notifee, { TriggerType } from '@notifee/react-native';
import { createEventSource } from './events.js';
import { listTriggers } from './listTriggers.js';
import { encodeTrigger } from './triggerData.js';

// In the foreground the app shows the ring and plays the tone itself.
const NO_PRESENTATION = {
  alert: false,
  badge: false,
  banner: false,
  list: false,
  sound: false,
};

// Action titles belong to a category and include the pledge, so each distinct
// pair of titles needs its own category.
function buildCategory({ text }) {
  const actions = [
    { id: 'snooze', title: text.snoozeAction, foreground: true },
    { id: 'getUp', title: text.getUpAction, foreground: true },
  ].filter(action => action.title);
  return { id: actions.map(action => action.title).join('|'), actions };
}

function buildNotification(trigger) {
  return {
    id: trigger.id,
    title: trigger.text.title,
    body: trigger.text.body,
    data: encodeTrigger(trigger),
    ios: {
      categoryId: buildCategory(trigger).id,
      threadId: trigger.ring.id,
      sound: `${trigger.ring.toneId}.wav`,
      interruptionLevel: 'timeSensitive',
      foregroundPresentationOptions: NO_PRESENTATION,
    },
  };
}

/** @returns {import('../scheduler.js').Scheduler} */
export function createIosScheduler() {
  const events = createEventSource();
  const categoriesById = new Map();

  async function registerCategory(trigger) {
    if (categoriesById.has(buildCategory(trigger).id)) {
      return;
    }
    // The call replaces every category, including those of an earlier launch.
    const triggers = [...(await listTriggers()), trigger];
    for (const category of triggers.map(buildCategory)) {
      categoriesById.set(category.id, category);
    }
    await notifee.setNotificationCategories([...categoriesById.values()]);
  }

  async function armTrigger(trigger) {
    await registerCategory(trigger);
    await notifee.createTriggerNotification(buildNotification(trigger), {
      type: TriggerType.TIMESTAMP,
      timestamp: trigger.at,
    });
  }

  async function showTrigger(trigger) {
    await registerCategory(trigger);
    await notifee.displayNotification(buildNotification(trigger));
  }

  return {
    ringStyle: 'chain',
    armTrigger,
    showTrigger,
    withdrawTrigger: id => notifee.cancelNotification(id),
    listTriggers: () => listTriggers(),
    subscribe: events.subscribe,
  };
}
