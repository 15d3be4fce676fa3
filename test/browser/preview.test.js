import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createServer } from 'node:net';
import { createDriver } from './support/driver.js';
import { expect, test } from './support/fixtures.js';
import { startWithPledge } from './support/setups.js';

// Wide enough for the control panel to stand beside the app, without scrolling.
test.use({ viewport: { width: 1280, height: 720 } });

test('a new user sets an alarm, snoozes, reloads and gets up, with the control panel', async ({
  app: { page },
  stack,
}) => {
  const phone = page.frameLocator('iframe');
  const pressButton = name =>
    phone.getByRole('button', { name }).first().click();
  const jumpToNextRing = () =>
    page.getByRole('button', { name: 'Jump to next ring' }).click();
  const getPlayingTone = () =>
    page.evaluate(() => frames[0].phone.sound.getPlayingToneId());
  const readStoredRecord = () =>
    page.evaluate(() => frames[0].phone.storage.readValue('live'));

  await page.goto(stack.previewUrl);
  await pressButton('Currency');
  await phone.getByRole('radio', { name: 'Euro' }).click();
  await pressButton('Get started');
  await pressButton('Add alarm');
  await phone.getByLabel('Pledge for each snooze').fill('1,50');
  await pressButton('Save');
  await jumpToNextRing();
  await expect.poll(getPlayingTone).toBe('first_light');
  await pressButton('Snooze (+€1.50)');
  await expect.poll(readStoredRecord).toContain('"amountMinor":150');

  await page.reload();
  await expect(phone.getByText('Snoozed until 07:09')).toBeVisible();
  await jumpToNextRing();
  await expect.poll(getPlayingTone).toBe('first_light');
  await pressButton("I'm up");
  expect(await getPlayingTone()).toBeNull();
  await expect(phone.getByText('Pledged this morning€1.50')).toBeVisible();
});

test.describe('npm run dev without PostgreSQL', () => {
  let refusingDatabase;
  let devProcess;
  let output;

  test.beforeEach(async () => {
    refusingDatabase = createServer(socket => socket.destroy()).listen(
      0,
      '127.0.0.1',
    );
    await once(refusingDatabase, 'listening');
    const DATABASE_URL = `postgresql://127.0.0.1:${refusingDatabase.address().port}/dawnate`;
    devProcess = spawn(process.execPath, ['dev/start.js'], {
      env: { ...process.env, DATABASE_URL, PREVIEW_PORT: '0' },
    });
    output = '';
    for (const stream of [devProcess.stdout, devProcess.stderr]) {
      stream.on('data', chunk => (output += chunk));
    }
    await expect.poll(() => output).toContain('running at');
  });

  test.afterEach(() => {
    devProcess.kill();
    refusingDatabase.close();
  });

  test('names the cause, and Send reaches a receipt through the fake adapter', async ({
    page,
  }) => {
    expect(output).toContain('Cannot use PostgreSQL');
    const app = createDriver(page, {
      previewUrl: /running at (\S+)/.exec(output)[1],
    });
    await startWithPledge(app);
    await app.press('Send donations');
    await expect(app.getRow('Copy receipt reference TEST-')).toBeVisible();
  });
});

test('the control panel loads ten years of history, and Reset empties the app', async ({
  app: { page },
  stack,
}) => {
  const phone = page.frameLocator('iframe');
  const getStarted = phone.getByRole('button', { name: 'Get started' });
  await page.goto(stack.previewUrl);
  await getStarted.waitFor();
  await page.getByRole('button', { name: 'Ten years' }).click();
  await expect(phone.getByRole('switch')).toHaveCount(20, { timeout: 60000 });
  await page.getByRole('button', { name: 'Reset' }).click();
  await expect(getStarted).toBeVisible();
});
