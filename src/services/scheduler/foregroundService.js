import notifee from '@notifee/react-native';
import { waitForTimeout } from '../waitForTimeout.js';
import { decodeTrigger } from './triggerData.js';

// stopForegroundService() resolves before the service has stopped.
const STOP_DELAY_MS = 300;
// The store's timer that ends an unanswered ring must fire while the service runs.
const TIMEOUT_MARGIN_MS = 15_000;

async function isServiceNotification(id) {
  const displayed = await notifee.getDisplayedNotifications();
  return displayed.some(
    ({ notification }) =>
      notification.id === id && notification.android.asForegroundService,
  );
}

/**
 * Tracks which ring holds notifee's single foreground service. The service, and
 * with it the JavaScript timers, runs until its task's promise resolves.
 */
export function createForegroundService({ displayTrigger, onStart }) {
  let activeTrigger = null;
  let requestedTrigger = null;
  let timeoutId;
  const taskResolvers = [];

  function finishTasks() {
    activeTrigger = null;
    clearTimeout(timeoutId);
    taskResolvers.splice(0).forEach(resolve => resolve());
  }

  function runTask(notification) {
    const trigger = decodeTrigger(notification);
    activeTrigger = trigger;
    clearRequest(trigger.id);
    clearTimeout(timeoutId);
    timeoutId = setTimeout(finishTasks, trigger.durationMs + TIMEOUT_MARGIN_MS);
    const task = new Promise(resolve => taskResolvers.push(resolve));
    onStart(trigger);
    return task;
  }

  function clearRequest(id) {
    if (requestedTrigger?.id === id) {
      requestedTrigger = null;
    }
  }

  function isClaimed() {
    return activeTrigger !== null || requestedTrigger !== null;
  }

  // Also stops a service whose task has not started, as during a cold start.
  async function forceStop() {
    finishTasks();
    await notifee.stopForegroundService();
    await waitForTimeout(STOP_DELAY_MS);
  }

  async function showTrigger(trigger) {
    // Displaying emits 'delivered', so a repeat could loop through a listener.
    if ([activeTrigger?.id, requestedTrigger?.id].includes(trigger.id)) {
      return;
    }
    requestedTrigger = trigger;
    finishTasks();
    try {
      await displayTrigger(trigger);
    } catch (error) {
      clearRequest(trigger.id);
      throw error;
    }
  }

  /** notifee dropped notification `id` because another one holds the service. */
  async function resolveConflict(id) {
    if (requestedTrigger?.id !== id) {
      return;
    }
    await forceStop();
    if (requestedTrigger?.id === id) {
      await displayTrigger(requestedTrigger);
    }
  }

  async function releaseTrigger(id) {
    clearRequest(id);
    if (activeTrigger?.id === id) {
      finishTasks();
    } else if ((await isServiceNotification(id)) && !isClaimed()) {
      await forceStop();
    }
  }

  notifee.registerForegroundService(runTask);

  return {
    showTrigger,
    resolveConflict,
    releaseTrigger,
    listTriggers: () => [activeTrigger, requestedTrigger].filter(Boolean),
  };
}
