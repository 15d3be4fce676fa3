import { createFakePhone } from '../fakes/phone.js';

function setUpReadiness(settings) {
  createFakePhone(settings).startProcess();
  return require('../../../src/services/readiness.js').createReadiness();
}

test('the silent switch is unknown on a ready phone', async () => {
  expect(await setUpReadiness().getChecks()).toEqual([
    { id: 'notifications', status: 'ok', isBlocking: false },
    { id: 'silentSwitch', status: 'unknown', isBlocking: false },
  ]);
});

test.each([
  [{ notifications: 'unrequested' }, 'unrequested'],
  [{ notifications: 'denied' }, 'failed'],
  [{ notifications: 'provisional' }, 'failed'],
  [{ hasNotificationSound: false }, 'failed'],
])('with %j the notification check is %s', async (settings, status) => {
  const checks = await setUpReadiness(settings).getChecks();

  expect(checks).toContainEqual({
    id: 'notifications',
    status,
    isBlocking: true,
  });
});

test.each([
  ['granted', true],
  ['denied', false],
])('a %s request resolves %s', async (notifications, expected) => {
  const readiness = setUpReadiness({ notifications });

  expect(await readiness.requestNotifications()).toBe(expected);
});
