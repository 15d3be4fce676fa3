import { expect, test } from './support/fixtures.js';
import { startSubscribed } from './support/setups.js';

test('a newer format asks for an update, and its alarm still rings and stops', async ({
  app,
}) => {
  const live = '{"formatVersion":2}';
  await startSubscribed(app);
  await app.replaceStorage({ live });
  await app.ring();
  await app.press("I'm up");
  await expect(app.getText('Update Dawnate to continue')).toBeVisible();
  expect(await app.callPhone('storage.readValue', 'live')).toBe(live);
});

test('Retry opens the records once they can be read', async ({ app }) => {
  await startSubscribed(app);
  await app.callPhone('storage.setMode', 'unreadable');
  await app.restart();
  await app.callPhone('storage.setMode', 'normal');
  await app.press('Retry');
  await expect(app.getRow('Work')).toBeVisible();
});

test('full storage is reported, and Retry saves the pledge', async ({
  app,
}) => {
  await startSubscribed(app);
  await app.callPhone('storage.setMode', 'full');
  await app.snooze();
  await expect(app.getText('Your latest changes aren’t saved')).toBeVisible();
  await app.callPhone('storage.setMode', 'normal');
  await app.press('Retry');
  await app.restart();
  await expect(app.getRow('Unpaid this month, €0.50')).toBeVisible();
});

test('a ringing screen that throws leaves the alarm stoppable', async ({
  app,
}) => {
  await startSubscribed(app);
  await app.page.evaluate(() => {
    window.phone.display.setKeepAwake = () => {
      throw new Error('setKeepAwake failed');
    };
  });
  await app.callPhone('jumpToNextRing');
  await app.press('Stop the alarm');
  await expect(app.getControl('heading', 'Morning receipt')).toBeVisible();
  expect(app.takeConsoleMessages().join()).toContain('setKeepAwake failed');
});
