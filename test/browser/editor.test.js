import { expect, test } from './support/fixtures.js';
import { dragBy } from './support/gestures.js';
import { startFree } from './support/setups.js';

const PLEDGE = 'Pledge for each snooze';

async function saveAlarm(app) {
  await app.press('Save');
  await app.getControl('heading', 'Alarms').waitFor();
  return (await app.getRecord()).alarms[0];
}

test.beforeEach(async ({ app }) => {
  await startFree(app);
  await app.press('Add alarm');
});

test('acceptance check 2: "1,50" is saved as 1.50 and shown on the ring', async ({
  app,
}) => {
  await app.getField(PLEDGE).fill('1,50');
  await expect(
    app.getText('€1.50 a snooze. Your limit covers 13 a month.'),
  ).toBeVisible();
  expect((await saveAlarm(app)).pledgeMinor).toBe(150);
  await app.ring();
  await expect(app.getButton('Snooze (+€1.50)')).toBeVisible();
});

for (const [text, expected] of Object.entries({
  '1,23': 123,
  '0,29': 29,
  19.99: 1999,
})) {
  test(`"${text}" typed key by key is ${expected} after two saves`, async ({
    app,
  }) => {
    await app.getField(PLEDGE).clear();
    await app.getField(PLEDGE).pressSequentially(text, { delay: 30 });
    await saveAlarm(app);
    await app.pressRow('Once');
    expect((await saveAlarm(app)).pledgeMinor).toBe(expected);
  });
}

test('the stepper adds 0.10 to a typed pledge, with haptics', async ({
  app,
}) => {
  await app.getField(PLEDGE).fill('1,50');
  await app.press('Increase pledge');
  await expect(app.getField(PLEDGE)).toHaveValue('1.60');
  expect(await app.callPhone('haptics.getFeedbackCount')).toBe(1);
});

test('holding the stepper repeats down to the minimum', async ({ app }) => {
  await app.getButton('Decrease pledge').hover();
  await app.page.mouse.down();
  await expect(app.getField(PLEDGE)).toHaveValue('0.10');
});

for (const [fieldName, text, expectedMessage] of [
  [PLEDGE, '51', 'The largest amount is €50.00.'],
  ['Hour', '24', 'Enter a number from 0 to 23.'],
  ['Label', 'x'.repeat(41), 'Use at most 40 characters.'],
]) {
  test(`Save refuses an invalid "${fieldName}" and focuses it`, async ({
    app,
  }) => {
    await app.getField(fieldName).fill(text);
    await app.press('Save');
    await expect(app.page.getByRole('alert')).toHaveText(expectedMessage);
    await expect(app.getField(fieldName)).toBeFocused();
  });
}

test('Save stores every field and says when the alarm rings', async ({
  app,
}) => {
  await app.getField('Hour').fill('8');
  await app.press('A minute earlier');
  await app.getControl('checkbox', 'Monday').click();
  await app.pressRow('Snooze length');
  await app.choose('5 minutes');
  await app.getControl('switch', 'Vibration').click();
  await app.getField('Label').fill(' <b>Gym</b> ');
  expect(await saveAlarm(app)).toMatchObject({
    hour: 8,
    minute: 59,
    weekdays: [1],
    snoozeMinutes: 5,
    hasVibration: false,
    label: '<b>Gym</b>',
  });
  await expect(app.page.getByRole('status')).toHaveText(
    'Alarm set. It rings in 2 h 59 min.',
  );
});

test('dragging the wheel two rows changes the hour by two', async ({ app }) => {
  await app.page.emulateMedia({ reducedMotion: 'reduce' });
  await dragBy(app.getButton('An hour later'), { y: -100 });
  await expect(app.getButton('An hour later')).toBeEnabled();
  await expect(app.getField('Hour')).toHaveValue('09');
});

test('tapping the middle of a wheel replaces its number with what is typed', async ({
  app,
}) => {
  await app.getField('Minute').locator('..').click();
  await expect(app.getField('Minute')).toHaveJSProperty('selectionStart', 0);
  await app.page.keyboard.type('45', { delay: 50 });
  expect((await saveAlarm(app)).minute).toBe(45);
});

test('a tone is previewed until its sheet closes', async ({ app }) => {
  await app.pressRow('Tone');
  await app.choose('Marimba');
  await expect
    .poll(() => app.callPhone('sound.getPlayingToneId'))
    .toBe('marimba');
  await app.press('Done');
  expect(await app.callPhone('sound.getPlayingToneId')).toBeNull();
});

test('Cancel discards the changes after asking', async ({ app }) => {
  await app.getField('Label').fill('Gym');
  await app.press('Cancel');
  await app.press('Discard');
  await expect(app.getText('No alarms yet')).toBeVisible();
});

test('a ring covers an open sheet, and the draft is there afterwards', async ({
  app,
}) => {
  await saveAlarm(app);
  await app.pressRow('Once');
  await app.getField('Label').fill('Draft');
  await app.pressRow('Tone');
  await app.ring();
  await app.press("I'm up");
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
  await app.press('Done');
  await expect(app.page.getByLabel('Label')).toHaveValue('Draft');
});

test.describe('on a 12-hour clock', () => {
  test.use({ locale: 'en-US' });

  test('turning the wheel from 11 AM gives 12 PM', async ({ app }) => {
    await app.getField('Hour').fill('11');
    await app.press('An hour later');
    expect((await saveAlarm(app)).hour).toBe(12);
  });

  for (const [period, hour] of Object.entries({ AM: 0, PM: 12 })) {
    test(`12:30 ${period} is hour ${hour}`, async ({ app }) => {
      await app.getField('Hour').fill('12');
      await app.getField('Minute').fill('30');
      await app.choose(period);
      expect(await saveAlarm(app)).toMatchObject({ hour, minute: 30 });
    });
  }
});
