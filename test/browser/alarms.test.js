import { DAY_MS, HOUR_MS } from '../../src/domain/durations.js';
import { expect, test } from './support/fixtures.js';
import { dragBy } from './support/gestures.js';
import {
  addAlarm,
  finishSnoozedMorning,
  startSubscribed,
} from './support/setups.js';

test('acceptance check 4: the third snooze is over the limit and not billed', async ({
  app,
}) => {
  await app.launch();
  await app.getField('Monthly limit').fill('1');
  await app.press('Get started');
  await addAlarm(app);
  await app.snooze(2);
  await app.ring();
  await app.press('Snooze (limit reached, not billed)');
  await app.press("I'm up now");
  await expect(app.page.getByText(/^(Billable|Over limit)$/)).toHaveText([
    'Billable',
    'Billable',
    'Over limit',
  ]);
  await app.press('Done');
  await app.openTab('Account');
  await expect(app.getText('Pledged, not yet sent€1.00')).toBeVisible();
});

test('acceptance check 6: offline, "I\'m up" stops the sound inside the tap', async ({
  app,
}) => {
  await startSubscribed(app);
  await app.openTab('Alarms');
  await app.callPhone('connectivity.setOnline', false);
  await app.ring();
  await expect
    .poll(() => app.callPhone('sound.getPlayingToneId'))
    .toBe('first_light');
  await app.callPhone('storage.setMode', 'hang');
  const toneAfterTap = await app.getButton("I'm up").evaluate(button => {
    button.click();
    return window.phone.sound.getPlayingToneId();
  });
  expect(toneAfterTap).toBeNull();
  await expect(app.getControl('heading', 'Morning receipt')).toBeVisible();
});

test('acceptance check 10: snoozes in EUR stay in EUR after a switch to TRY', async ({
  app,
}) => {
  await startSubscribed(app);
  await app.snooze();
  await finishSnoozedMorning(app);
  await app.openTab('Account');
  await app.pressRow('Currency');
  await app.choose('Turkish lira');
  await app.getControl('switch', '06:45 Work').click();
  await app.getField('New pledge for 06:45 Work').fill('25');
  await app.press('Save');
  await app.snooze();
  await expect(app.getText('Pledged, not yet sent€0.50')).toBeVisible();
  await expect(app.getText('Pledged, not yet sentTRY 25.00')).toBeVisible();
});

test('the alarm rings by itself at its time', async ({ app }) => {
  await startSubscribed(app);
  await app.callPhone('clock.setNow', Date.parse('2027-06-07T04:44:58Z'));
  await expect(app.getButton("I'm up")).toBeVisible();
});

test('a double tap on "I\'m up" does not also close the receipt', async ({
  app,
}) => {
  await startSubscribed(app);
  await app.ring();
  await app.getButton("I'm up").dblclick();
  await app.getButton('Done').hover();
  await expect(app.getControl('heading', 'Morning receipt')).toBeVisible();
});

test('the countdown follows the clock', async ({ app }) => {
  await startSubscribed(app, { hour: 9, minute: 0 });
  await expect(app.getText('Today · in 3 h')).toBeVisible();
  await app.advanceClock(HOUR_MS);
  await expect(app.getText('Today · in 2 h')).toBeVisible();
});

test('a one-off switched on after midnight is described as today', async ({
  app,
}) => {
  await app.launch('2027-06-07T21:50:00Z');
  await app.press('Get started');
  await addAlarm(app);
  await app.getControl('switch', 'Alarm at 07:00').click();
  await app.callPhone('clock.setNow', Date.parse('2027-06-07T22:30:00Z'));
  await app.getControl('switch', 'Alarm at 07:00').click();
  await expect(app.getText('Today · in 6 h 30 min')).toBeVisible();
});

test('switching off offers to skip one ring, which can be undone', async ({
  app,
}) => {
  await startSubscribed(app);
  await app.getControl('switch', 'Alarm at 06:45').click();
  await app.press('Skip next only (Today)');
  await expect(app.getText('Tomorrow · in 1 day')).toBeVisible();
  await app.press('Undo skip');
  await expect(app.getText('Today · in 45 min')).toBeVisible();
});

test("last month's pledges stay on Alarms", async ({ app }) => {
  await startSubscribed(app, { weekdays: [] });
  await app.snooze();
  await app.advanceClock(30 * DAY_MS);
  await expect(app.getText('Plus €0.50 from earlier months')).toBeVisible();
});

for (const [language, locale, x] of [
  ['en', 'en-IE', -140],
  ['ar', 'ar-EG', 140],
]) {
  test.describe(`in "${language}"`, () => {
    test.use({ language, locale });

    test('a swipe against the reading direction deletes after a confirmation', async ({
      app,
    }) => {
      await startSubscribed(app);
      await dragBy(app.getRow(app.t('date.everyDay')), { x });
      await app.press(app.t('alarms.confirmDelete'));
      await expect(app.getText(app.t('alarms.emptyTitle'))).toBeVisible();
    });
  });
}
