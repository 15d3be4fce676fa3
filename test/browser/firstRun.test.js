import { expect, test } from './support/fixtures.js';
import { pickCharity, startFree } from './support/setups.js';

test('acceptance check 1: a fresh install has no alarms and no charities', async ({
  app,
}) => {
  await startFree(app);
  await expect(app.getText('No alarms yet — add one.')).toBeVisible();
  expect(await app.getRecord()).toMatchObject({ alarms: [], charities: [] });
});

test('the suggested limit follows the currency', async ({ app }) => {
  await app.launch();
  await app.pressRow('Currency');
  await app.choose('Turkish lira');
  await expect(app.getField('Monthly limit')).toHaveValue('800.00');
});

test('a typed limit survives currency changes and the restart into Arabic', async ({
  app,
}) => {
  await app.launch();
  await app.getField('Monthly limit').fill('35,5');
  await app.pressRow('Currency');
  await app.choose('Turkish lira');
  await app.restartAfter(() => app.choose('العربية'));
  await app.pressRow('العملة');
  await app.choose('يورو');
  await expect(app.getField('الحد الشهري')).toHaveValue('٣٥٫٥٠');
});

test('an ambiguous limit is refused with its reason', async ({ app }) => {
  await app.launch();
  await app.getField('Monthly limit').fill('1.000');
  await app.press('Get started');
  await expect(app.page.getByRole('alert')).toContainText(
    'thousands or decimals',
  );
});

test('the default charity is preselected in a new alarm', async ({ app }) => {
  await app.launch();
  await app.pressRow('Default charity');
  await pickCharity(app, 'Clearwater Wells Trust');
  await app.press('Get started');
  await app.press('Add alarm');
  await expect(app.getRow('Clearwater Wells Trust')).toBeVisible();
});

test('the notice stands on First run, the editor, Charities, Account and About', async ({
  app,
}) => {
  const screenOpeners = [
    () => app.launch(),
    () => app.press('Get started').then(() => app.press('Add alarm')),
    () => app.press('Cancel').then(() => app.openTab('Charities')),
    () => app.openTab('Account'),
    () => app.pressRow('About'),
  ];
  for (const openScreen of screenOpeners) {
    await openScreen();
    await expect(
      app.getText('makes no claim about tax deductibility'),
    ).toBeVisible();
  }
});

test.describe('on a Turkish phone', () => {
  test.use({ locale: 'tr-TR', language: 'tr' });

  test('the language and the currency default from the device', async ({
    app,
  }) => {
    await app.launch();
    await expect(app.getRow('Türk lirası')).toBeVisible();
  });
});
