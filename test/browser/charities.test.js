import { expect, test } from './support/fixtures.js';
import { addAlarm, pickCharity, startFree } from './support/setups.js';

const getSearchField = app => app.page.getByRole('searchbox');
const isPageRequest = page => url =>
  url.searchParams.get('page') === String(page);

async function scrollUntil(app, isFinished) {
  await app.page.mouse.move(180, 500);
  await expect
    .poll(() => app.page.mouse.wheel(0, 400).then(isFinished), {
      intervals: [100],
    })
    .toBe(true);
}

test.beforeEach(({ app }) => startFree(app));

test('a charity from the third page of a search is pledged to and named', async ({
  app,
}) => {
  let charity;
  app.page.on('response', async response => {
    if (/query=c&page=3/.test(response.url())) {
      [charity] = (await response.json()).items;
    }
  });
  await addAlarm(app, async () => {
    await app.pressRow('Choose a charity');
    await getSearchField(app).fill('c');
    await scrollUntil(
      app,
      async () => Boolean(charity) && app.getRow(charity.name).isVisible(),
    );
    await app.pressRow(charity.name);
  });
  await app.ring();
  await expect(app.getText(`for ${charity.name}`)).toBeVisible();
  await app.pressRow('Snooze');
  await app.press("I'm up now");
  await expect(app.getText(`For ${charity.name}`)).toBeVisible();
});

test('a failed page keeps the list, and Retry loads that page', async ({
  app,
}) => {
  await app.page.route(isPageRequest(2), route => route.abort(), { times: 1 });
  await app.openTab('Charities');
  await scrollUntil(app, () => app.getButton('Retry').isVisible());
  await expect(app.getRow(/\d{3}-\d{4}/)).toBeVisible();
  await Promise.all([app.page.waitForResponse(/page=2/), app.press('Retry')]);
  await expect(app.getButton('Retry')).toBeHidden();
});

test('a late reply to an earlier query is dropped', async ({ app }) => {
  await app.openTab('Charities');
  const heldRoute = new Promise(resolve =>
    app.page.route(/query=clearwater/, resolve),
  );
  await getSearchField(app).fill('clearwater');
  const route = await heldRoute;
  await getSearchField(app).fill('waterside');
  await app.getRow('Waterside Animal Rescue').waitFor();
  await route.continue();
  await expect(app.getRow('Clearwater Wells Trust')).toBeHidden();
});

test('the country filter narrows the list', async ({ app }) => {
  await app.openTab('Charities');
  await app.press('All countries');
  await app.choose('Türkiye');
  await expect(app.getRow('Türkiye ·')).toBeVisible();
  await expect(app.getRow('United Kingdom ·')).toBeHidden();
});

test('offline, only the saved charities are listed', async ({ app }) => {
  await app.openTab('Charities');
  await pickCharity(app, 'Clearwater Wells Trust');
  await app.press('Clear search');
  await app.callPhone('connectivity.setOnline', false);
  await expect(app.getText('Charity search needs a connection')).toBeVisible();
  await expect(app.getControl('button', /\d{3}-\d{4}/)).toHaveText([
    /Clearwater Wells Trust/,
  ]);
});

for (const isOnline of [true, false]) {
  test(`Turkish letters are folded ${isOnline ? 'online' : 'offline'}`, async ({
    app,
  }) => {
    await app.openTab('Charities');
    await pickCharity(app, 'İstanbul Çocuk Vakfı');
    await pickCharity(app, 'Işık Derneği');
    await app.callPhone('connectivity.setOnline', isOnline);
    for (const query of [
      'istanbul',
      'ışık',
      'İSTANBUL',
      'IŞIK',
      'istanbul',
      'isik',
    ]) {
      await getSearchField(app).fill(query);
      await expect(
        app.getRow(query.length > 4 ? 'İstanbul Çocuk Vakfı' : 'Işık Derneği'),
      ).toBeVisible();
    }
  });
}
