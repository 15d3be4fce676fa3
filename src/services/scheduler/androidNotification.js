import { AndroidCategory, AndroidVisibility } from '@notifee/react-native';
import escapeHtml from 'escape-html';
import { encodeTrigger } from './triggerData.js';

/** Channel ids by trigger kind. BackstopChannel.kt creates the second. */
export const CHANNEL_IDS = { ring: 'ring', backstop: 'backstop' };

const SMALL_ICON = 'ic_notification';
const OPEN_APP = { id: 'default' };

function buildAction(title, pressAction) {
  return { title: escapeHtml(title), pressAction };
}

function buildRingOptions({ text }) {
  const actions = [
    text.snoozeAction && buildAction(text.snoozeAction, { id: 'snooze' }),
    buildAction(text.getUpAction, { id: 'getUp', launchActivity: 'default' }),
  ];
  return {
    asForegroundService: true,
    autoCancel: false,
    onlyAlertOnce: true,
    actions: actions.filter(Boolean),
  };
}

// Native code handles autoCancel and timeoutAfter, so a backstop stops even if
// JavaScript cannot run.
function buildBackstopOptions({ text, durationMs }) {
  return {
    loopSound: true,
    autoCancel: true,
    timeoutAfter: durationMs,
    actions: [buildAction(text.stopAction, { id: 'getUp' })],
  };
}

/** notifee parses every Android text as HTML. */
export function buildAndroidNotification(trigger) {
  const buildOptions =
    trigger.kind === 'ring' ? buildRingOptions : buildBackstopOptions;
  return {
    id: trigger.id,
    title: escapeHtml(trigger.text.title),
    body: escapeHtml(trigger.text.body),
    data: encodeTrigger(trigger),
    android: {
      channelId: CHANNEL_IDS[trigger.kind],
      category: AndroidCategory.ALARM,
      visibility: AndroidVisibility.PUBLIC,
      smallIcon: SMALL_ICON,
      ongoing: true,
      pressAction: OPEN_APP,
      fullScreenAction: OPEN_APP,
      ...buildOptions(trigger),
    },
  };
}
