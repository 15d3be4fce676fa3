import { Platform } from 'react-native';
import { createAndroidScheduler } from './scheduler/androidScheduler.js';
import { createIosScheduler } from './scheduler/iosScheduler.js';

/**
 * @typedef {object} TriggerText Translated plain text.
 * @property {string} title
 * @property {string} body
 * @property {string | null} snoozeAction Null offers no Snooze.
 * @property {string} getUpAction
 * @property {string} stopAction
 * @property {string} ringChannelName
 * @property {string} backstopChannelName
 *
 * @typedef {object} Trigger
 * @property {string} id
 * @property {'ring' | 'backstop'} kind A backstop sounds without JavaScript. Android only.
 * @property {number} at
 * @property {number} durationMs How long it sounds if nobody answers.
 * @property {{id: string, toneId: string}} ring JSON that events and lists return unchanged.
 * @property {TriggerText} text
 *
 * @typedef {object} SchedulerEvent May repeat. A backstop's Stop is a 'getUp'.
 * @property {'delivered' | 'snooze' | 'getUp' | 'dismissed' | 'pressed'} type
 * @property {Trigger} trigger
 *
 * @typedef {object} Scheduler Arms what the ring plan decides. Holds no product rule.
 * @property {'service' | 'chain'} ringStyle
 * @property {(trigger: Trigger) => Promise<void>} armTrigger Replaces a trigger with the same id, and rejects a
 *   past `at`.
 * @property {(trigger: Trigger) => Promise<void>} showTrigger Presents a ring now, replacing any other service ring.
 * @property {(id: string) => Promise<void>} withdrawTrigger Whether pending or displayed.
 * @property {() => Promise<Trigger[]>} listTriggers Pending and displayed.
 * @property {(listener: (event: SchedulerEvent) => Promise<void>) => () => void} subscribe A background handler
 *   awaits the listener.
 */

/**
 * Registers notifee's global handlers, so call it once, at launch.
 *
 * @returns {Scheduler}
 */
export function createScheduler() {
  return Platform.OS === 'android'
    ? createAndroidScheduler()
    : createIosScheduler();
}
