import notifee from '@notifee/react-native';
import { decodeTrigger } from './triggerData.js';

/** Lists pending triggers, displayed ones and `extraTriggers`, each id once. */
export async function listTriggers(extraTriggers = []) {
  // In this order, a trigger delivered between the two reads is not missed.
  const pending = await notifee.getTriggerNotifications();
  const displayed = await notifee.getDisplayedNotifications();
  const decodedTriggers = [...displayed, ...pending]
    .map(({ notification }) => decodeTrigger(notification))
    .filter(Boolean);
  const triggersById = new Map(
    [...extraTriggers, ...decodedTriggers].map(trigger => [
      trigger.id,
      trigger,
    ]),
  );
  return [...triggersById.values()];
}
