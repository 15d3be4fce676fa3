import { createFakePhone } from '../fakes/phone.js';
import { buildTrigger } from '../fakes/trigger.js';

let phone;
let scheduler;

function launchScheduler() {
  phone.startProcess();
  scheduler = require('../../../src/services/scheduler.js').createScheduler();
}

async function armNotification(overrides) {
  await scheduler.armTrigger(buildTrigger(overrides));
  return phone.notifications.listArmed().at(-1).notification;
}

function getActions(notification) {
  const [categories] =
    phone.nativeModules.NotifeeApiModule.setNotificationCategories.mock
      .lastCall;
  return categories.find(({ id }) => id === notification.ios.categoryId)
    .actions;
}

beforeEach(() => {
  phone = createFakePhone();
  launchScheduler();
});

test("a notification is time-sensitive and plays the alarm's tone", async () => {
  const notification = await armNotification();

  expect(notification.ios).toMatchObject({
    interruptionLevel: 'timeSensitive',
    sound: 'marimba.wav',
  });
});

test('a notification is not presented over the open app', async () => {
  const notification = await armNotification();

  expect(notification.ios.foregroundPresentationOptions).toMatchObject({
    alert: false,
    banner: false,
    sound: false,
  });
});

test('text is not escaped, because iOS parses no markup', async () => {
  const notification = await armNotification({ text: { title: 'Tea & <3' } });

  expect(notification.title).toBe('Tea & <3');
});

test('the payload has no null, which a property list cannot hold', async () => {
  const { data, ...notification } = await armNotification({
    text: { snoozeAction: null },
  });

  expect(data).toEqual({ trigger: expect.any(String) });
  expect(JSON.stringify(notification)).not.toContain('null');
});

test('both actions open the app', async () => {
  const notification = await armNotification();

  expect(getActions(notification)).toEqual([
    { id: 'snooze', title: 'Snooze (+€0.50)', foreground: true },
    { id: 'getUp', title: 'Get up', foreground: true },
  ]);
});

test('Snooze is omitted when its text is null', async () => {
  const notification = await armNotification({ text: { snoozeAction: null } });

  expect(getActions(notification)).toMatchObject([{ id: 'getUp' }]);
});

test('triggers armed concurrently each keep their own pledge', async () => {
  const titles = ['Snooze (+€1.00)', 'Snooze (+€2.00)'];

  await Promise.all(
    titles.map((snoozeAction, index) =>
      armNotification({ id: `ring_${index}`, text: { snoozeAction } }),
    ),
  );

  const armedTitles = phone.notifications
    .listArmed()
    .map(({ notification }) => getActions(notification)[0].title);
  expect(armedTitles).toEqual(titles);
});

test('a notification from an earlier launch keeps its actions', async () => {
  const notification = await armNotification();

  launchScheduler();
  await armNotification({
    id: 'ring_2',
    text: { snoozeAction: 'Snooze (+€2.00)' },
  });

  expect(getActions(notification)[0].title).toBe('Snooze (+€0.50)');
});
