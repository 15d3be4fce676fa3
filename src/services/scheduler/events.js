import notifee, { EventType } from '@notifee/react-native';
import { decodeTrigger } from './triggerData.js';

function getEventType({ type, detail }, trigger) {
  switch (type) {
    case EventType.DELIVERED:
      return 'delivered';
    case EventType.PRESS:
      return 'pressed';
    case EventType.ACTION_PRESS:
      return detail.pressAction.id;
    case EventType.DISMISSED:
      // Android reports a backstop's timeout as a dismissal.
      return trigger.kind === 'ring' ? 'dismissed' : null;
    default:
      return null;
  }
}

/** Translates notifee's events, in the foreground and background alike. */
export function createEventSource({ onServiceConflict } = {}) {
  const listeners = new Set();

  async function emitEvent(event) {
    await Promise.all([...listeners].map(listener => listener(event)));
  }

  async function handleNotifeeEvent(event) {
    const trigger = decodeTrigger(event.detail.notification);
    if (!trigger) {
      return;
    }
    const type = getEventType(event, trigger);
    if (type) {
      await emitEvent({ type, trigger });
    } else if (event.type === EventType.FG_ALREADY_EXIST) {
      await onServiceConflict(trigger.id);
    }
  }

  function subscribe(listener) {
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  notifee.onBackgroundEvent(handleNotifeeEvent);
  notifee.onForegroundEvent(handleNotifeeEvent);

  return { emitEvent, subscribe };
}
