import { AndroidImportance } from '@notifee/react-native/dist/types/NotificationAndroid';
import {
  AlarmType,
  RepeatFrequency,
} from '@notifee/react-native/dist/types/Trigger';
import { createFakePhone } from '../fakes/phone.js';
import { buildTrigger } from '../fakes/trigger.js';

let phone;
let scheduler;

beforeEach(() => {
  phone = createFakePhone();
  phone.startProcess();
  scheduler = require('../../../src/services/scheduler.js').createScheduler();
});

async function armTrigger(overrides) {
  await scheduler.armTrigger(buildTrigger(overrides));
  return phone.notifications.listArmed()[0];
}

test('a trigger is a non-repeating alarm clock', async () => {
  const { trigger } = await armTrigger();

  expect(trigger).toMatchObject({
    timestamp: buildTrigger().at,
    repeatFrequency: RepeatFrequency.NONE,
    alarmManager: { type: AlarmType.SET_ALARM_CLOCK },
  });
});

test('a headless event task waits for its listener', async () => {
  const { notification } = await armTrigger();
  const onTaskFinish = jest.fn();
  scheduler.subscribe(() => new Promise(resolve => setTimeout(resolve, 5000)));

  phone.notifications.pressAction(notification, 'snooze').then(onTaskFinish);

  await jest.advanceTimersByTimeAsync(4999);
  expect(onTaskFinish).not.toHaveBeenCalled();
  await jest.advanceTimersByTimeAsync(1);
  expect(onTaskFinish).toHaveBeenCalled();
});

describe("notifee's asynchronous database", () => {
  test('is polled until it holds an armed trigger', async () => {
    const { getTriggerNotificationIds } = phone.nativeModules.NotifeeApiModule;
    getTriggerNotificationIds.mockResolvedValueOnce([]);

    await armTrigger();

    expect(getTriggerNotificationIds).toHaveBeenCalledTimes(2);
  });

  test('is polled until it has deleted a withdrawn trigger', async () => {
    const { getTriggerNotificationIds } = phone.nativeModules.NotifeeApiModule;
    getTriggerNotificationIds.mockResolvedValueOnce(['ring_1']);

    await scheduler.withdrawTrigger('ring_1');

    expect(getTriggerNotificationIds).toHaveBeenCalledTimes(2);
  });

  test('fails the arming if it never stores the trigger', async () => {
    const { getTriggerNotificationIds } = phone.nativeModules.NotifeeApiModule;
    getTriggerNotificationIds.mockResolvedValue([]);

    await expect(armTrigger()).rejects.toThrow('ring_1');
  });
});

describe('a ring', () => {
  test('is a full-screen foreground-service notification', async () => {
    const { notification } = await armTrigger();

    expect(notification.android).toMatchObject({
      channelId: 'ring',
      category: 'alarm',
      asForegroundService: true,
      ongoing: true,
      autoCancel: false,
      fullScreenAction: { launchActivity: 'default' },
    });
  });

  test('has a high-importance channel with no sound or vibration', async () => {
    await armTrigger();

    const [channel] =
      phone.nativeModules.NotifeeApiModule.createChannel.mock.lastCall;
    expect(channel).toMatchObject({
      id: 'ring',
      importance: AndroidImportance.HIGH,
      vibration: false,
    });
    expect(channel.sound).toBeUndefined();
  });

  test('opens the app to get up, but not to snooze', async () => {
    const { notification } = await armTrigger();

    expect(notification.android.actions).toEqual([
      { title: 'Snooze (+€0.50)', pressAction: { id: 'snooze' } },
      {
        title: 'Get up',
        pressAction: { id: 'getUp', launchActivity: 'default' },
      },
    ]);
  });

  test('omits Snooze when its text is null', async () => {
    const { notification } = await armTrigger({ text: { snoozeAction: null } });

    expect(notification.android.actions).toMatchObject([{ title: 'Get up' }]);
  });

  test('escapes markup in every text', async () => {
    const { notification } = await armTrigger({
      text: { title: '<b>Gym</b>', body: 'Cats & Dogs', snoozeAction: '<3' },
    });

    expect(notification.title).toBe('&lt;b&gt;Gym&lt;/b&gt;');
    expect(notification.body).toBe('Cats &amp; Dogs');
    expect(notification.android.actions[0].title).toBe('&lt;3');
  });
});

describe('a backstop', () => {
  test('loops on the native alarm channel without a service', async () => {
    const { notification } = await armTrigger({ kind: 'backstop' });

    expect(
      phone.nativeModules.AlarmSupport.createBackstopChannel,
    ).toHaveBeenCalledWith('Backup alarm');
    expect(notification.android).toMatchObject({
      channelId: 'backstop',
      loopSound: true,
      asForegroundService: false,
    });
  });

  test('has a Stop action and a timeout that need no JavaScript', async () => {
    const { notification } = await armTrigger({ kind: 'backstop' });

    expect(notification.android).toMatchObject({
      autoCancel: true,
      timeoutAfter: 600_000,
      actions: [{ title: 'Stop' }],
    });
  });

  test('does not report its timeout as a dismissal', async () => {
    const { notification } = await armTrigger({ kind: 'backstop' });
    const listener = jest.fn();
    scheduler.subscribe(listener);

    await phone.notifications.dismissNotification(notification);

    expect(listener).not.toHaveBeenCalled();
  });
});

describe('Direct Boot storage', () => {
  test("receives a ring's instants and no personal text", async () => {
    const { at } = buildTrigger();

    await armTrigger();

    expect([...phone.directBootRings.values()]).toEqual([
      { startAt: at, endAt: at + 600_000, stopAction: 'Stop' },
    ]);
  });

  test('does not receive a backstop', async () => {
    await armTrigger({ kind: 'backstop' });

    expect(phone.directBootRings.size).toBe(0);
  });

  test('loses a withdrawn ring', async () => {
    await armTrigger();

    await scheduler.withdrawTrigger('ring_1');

    expect(phone.directBootRings.size).toBe(0);
  });
});
