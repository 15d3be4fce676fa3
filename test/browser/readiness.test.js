import { expect, test } from './support/fixtures.js';
import { addAlarm, startFree, startSubscribed } from './support/setups.js';

test('the first Save asks for notifications, with a reason', async ({
  app,
}) => {
  await startFree(app);
  await app.callPhone('readiness.setStatus', 'notifications', 'unrequested');
  await app.resume();
  await addAlarm(app);
  await expect(
    app.getText('Your alarm rings through a notification'),
  ).toBeVisible();
  await app.press('Allow notifications');
  await expect(app.getText('Today · in 1 h')).toBeVisible();
});

test('a warning replaces the countdown and leads to the fix', async ({
  app,
}) => {
  await startFree(app);
  await app.callPhone('readiness.setStatus', 'exactAlarms', 'failed');
  await app.resume();
  await addAlarm(app);
  await expect(app.getText('Next alarm')).toBeHidden();
  await app.press('Fix it now');
  await app.press('Fix: Exact alarms');
  await expect(app.getText('Ready to ring')).toBeVisible();
  expect(await app.callPhone('scheduler.listPending')).toHaveLength(6);
});

test('a test ring offers no snooze and leaves no morning', async ({ app }) => {
  await startFree(app);
  await app.openTab('Account');
  await app.pressRow('Will it ring?');
  await app.press('Test ring in 10 seconds');
  await app.ring();
  await expect(app.page.getByRole('button')).toHaveText(["I'm up"]);
  await app.press("I'm up");
  await app.press('Back');
  await app.openTab('Mornings');
  await expect(app.getText('Your mornings will appear here.')).toBeVisible();
});

test('bedside mode keeps the screen on through a snooze, until it is left', async ({
  app,
}) => {
  const isKeptAwake = async () =>
    (await app.callPhone('display.getState')).isKeptAwake;
  await startSubscribed(app);
  await app.press('Bedside mode');
  await app.snooze();
  await expect(app.getText('Snoozed until 06:54')).toBeVisible();
  expect(await isKeptAwake()).toBe(true);
  await app.press('Leave bedside mode');
  await expect.poll(isKeptAwake).toBe(false);
});
