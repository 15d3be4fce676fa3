import { expect, test } from './support/fixtures.js';
import { addAlarm, startFree, startSubscribed } from './support/setups.js';

const SUBSCRIBE = 'Subscribe · €1.99 a month';

async function endSubscription(app) {
  await app.callPhone('billing.setSubscribed', false);
  await app.resume();
}

async function reachAlarmLimit(app) {
  await startFree(app);
  await addAlarm(app);
  await app.press('Add alarm');
}

test('acceptance check 3: Add with one free alarm opens Subscription', async ({
  app,
}) => {
  await reachAlarmLimit(app);
  await expect(app.getControl('heading', 'Subscription')).toBeVisible();
});

test('acceptance check 11: editing a lapsed alarm keeps its step proof', async ({
  app,
}) => {
  await startSubscribed(app, { proofType: 'steps' });
  await endSubscription(app);
  await app.pressRow('Work');
  await app.getField('Label').fill('Office');
  await app.press('Save');
  await app.getRow('Office').waitFor();
  expect((await app.getRecord()).alarms).toMatchObject([
    { label: 'Office', proofType: 'steps' },
  ]);
});

test('after an approved pending purchase, adding the alarm carries on', async ({
  app,
}) => {
  await reachAlarmLimit(app);
  await app.callPhone('billing.setStoreMode', 'pending');
  await app.press(SUBSCRIBE);
  await expect(app.getText('Your purchase is pending')).toBeVisible();
  await app.callPhone('billing.approvePendingPurchase');
  await expect(app.getControl('heading', 'New alarm')).toBeVisible();
});

test('buying from a locked proof returns to the draft with that proof', async ({
  app,
}) => {
  await startFree(app);
  await app.press('Add alarm');
  await app.getField('Label').fill('Draft');
  await app.choose('Steps, needs Plus');
  await app.press(SUBSCRIBE);
  await expect(app.getControl('radio', 'Steps')).toBeChecked();
  await expect(app.getField('Label')).toHaveValue('Draft');
});

test('a lapse while a second alarm is being added is caught at Save', async ({
  app,
}) => {
  await startSubscribed(app);
  await app.press('Add alarm');
  await endSubscription(app);
  await app.press('Save');
  await expect(app.getButton(SUBSCRIBE)).toBeVisible();
  expect((await app.getRecord()).alarms).toHaveLength(1);
});

test('a refusal by the store shows a message and changes no tier', async ({
  app,
}) => {
  await reachAlarmLimit(app);
  await app.callPhone('billing.setStoreMode', 'refuse');
  await app.press(SUBSCRIBE);
  await expect(app.getText('The store didn’t complete that')).toBeVisible();
  expect((await app.getRecord()).settings.isPro).toBe(false);
});

test('Restore finds a subscription only if the store has one', async ({
  app,
}) => {
  await reachAlarmLimit(app);
  await app.press('Restore purchase');
  await expect(app.getText('No subscription to restore')).toBeVisible();
  await app.callPhone('billing.setSubscribed', true);
  await app.press('Restore purchase');
  await expect(app.getControl('heading', 'New alarm')).toBeVisible();
});

test('a lapse rings only the first-created alarm, and resubscribing restores all', async ({
  app,
}) => {
  const readRows = () => app.getControl('button', /a snooze/).allTextContents();
  await startFree(app);
  await app.openTab('Account');
  await app.pressRow('Subscription');
  await app.press(SUBSCRIBE);
  await app.press('Close');
  for (const hour of ['9', '7', '8']) {
    await addAlarm(app, async () => {
      await app.getField('Hour').fill(hour);
      await app.getControl('checkbox', 'Monday').click();
      await app.choose(hour === '9' ? 'None' : 'Steps');
    });
  }
  const expectedRows = await readRows();

  await endSubscription(app);
  await expect(
    app.getText('Paused until you resubscribe: 07:00, 08:00.'),
  ).toBeVisible();
  await app.ring();
  await expect(app.getText('09:00')).toBeVisible();
  await app.press("I'm up");
  await app.press('Done');

  await app.press('See Plus');
  await app.press(SUBSCRIBE);
  await app.press('Close');
  await expect(app.page.getByRole('switch', { checked: true })).toHaveCount(3);
  expect(await readRows()).toEqual(expectedRows);
});
