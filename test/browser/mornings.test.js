import { expect, test } from './support/fixtures.js';

test.beforeEach(async ({ app }) => {
  await app.launch('2027-01-14T21:33:00Z');
});

test.describe('with two weeks of history', () => {
  test.beforeEach(async ({ app }) => {
    await app.loadSample();
    await app.openTab('Mornings');
  });

  test('the chart reads day by day', async ({ app }) => {
    await expect(app.getControl('button', /\d January, /)).toHaveCount(14);
    await expect(app.getRow(/ 1 January, No alarm rang$/)).toBeVisible();
  });

  test('tapping a day shows its figures', async ({ app }) => {
    await app.pressRow('10 January');
    await expect(
      app.getText('3 snoozes · €1.50 · Got up at 07:13'),
    ).toBeVisible();
  });

  test('the chart moves on at midnight', async ({ app }) => {
    await app.callPhone('clock.setNow', Date.parse('2027-01-14T22:59:58Z'));
    await expect(app.getRow('15 January, No alarm')).toBeVisible();
  });

  test("a receipt shows each snooze's payment status", async ({ app }) => {
    await app.pressRow(/^Today/);
    await expect(app.getText('Snooze at 06:45Unpaid')).toBeVisible();
    await app.press('Done');
    await app.page.mouse.move(180, 600);
    await app.page.mouse.wheel(0, 600);
    await app.pressRow('7 Jan ·');
    await expect(app.getText('Snooze at 06:45Donated')).toBeVisible();
  });
});

test('older months are read only as the list reaches them', async ({ app }) => {
  const countLoadedMonths = async () =>
    (await app.callPhone('store.getState')).history.mornings.loadedMonths
      .length;
  await app.loadSample({ dayCount: 365 });
  await app.openTab('Mornings');
  await app.getText('January 2027').hover();
  expect(await countLoadedMonths()).toBe(3);
  await expect
    .poll(() => app.page.mouse.wheel(0, 4000).then(countLoadedMonths), {
      intervals: [100],
    })
    .toBe(13);
});
