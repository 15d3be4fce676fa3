import { expect, test } from './support/fixtures.js';
import {
  expectGiven,
  expectUnpaid,
  finishOnPartnerPage,
} from './support/payments.js';
import { pickCharity, startWithPledge } from './support/setups.js';

const routeOnce =
  handleRoute =>
  ({ page }) =>
    page.route('**/api/donations', handleRoute, { times: 1 });

const FAULTS = {
  'a reply lost after the server acted': routeOnce(route =>
    route.fetch().then(() => route.abort()),
  ),
  'a reply lost after the partner acted': (app, partner) =>
    partner.injectFault('create', 'lostReply'),
  'a 15 s hang': routeOnce(() => {}),
  'a 429': routeOnce(route =>
    route.fulfill({ status: 429, json: { code: 'rate_limited' } }),
  ),
  'a 500': routeOnce(route => route.fulfill({ status: 500 })),
  'an HTML reply': routeOnce(route =>
    route.fulfill({ contentType: 'text/html', body: '<h1>Log in</h1>' }),
  ),
};

test.beforeEach(({ app }) => startWithPledge(app));

for (const [faultName, injectFault] of Object.entries(FAULTS)) {
  test(`after ${faultName}, Resume pays exactly once`, async ({
    app,
    partner,
  }) => {
    const initialCount = (await partner.listCheckouts()).length;
    await injectFault(app, partner);
    await app.press('Send donations');
    await expect(
      app.getText('We couldn’t reach the payment service'),
    ).toBeVisible({ timeout: 30000 });
    await finishOnPartnerPage(
      app,
      await app.openPaymentPage('Resume'),
      'Pay €1.50',
    );
    await expectGiven(app, '€1.50');
    expect(await partner.listCheckouts()).toHaveLength(initialCount + 1);
  });
}

test('offline, Send says so and leaves the pledges unpaid until reconnect', async ({
  app,
}) => {
  await app.callPhone('connectivity.setOnline', false);
  await app.press('Send donations');
  await expect(app.getText('You’re offline')).toBeVisible();
  await app.callPhone('connectivity.setOnline', true);
  await expect(app.getText('You’re offline')).toBeHidden();
  await expectUnpaid(app, '€1.50');
  expect(app.page.context().pages()).toHaveLength(1);
});

test("below the partner's minimum, the minimum is named", async ({
  app,
  partner,
}) => {
  partner.setMinimum(500);
  await app.press('Send donations');
  await expect(app.getText('minimum payment is €5.00')).toBeVisible();
  await expectUnpaid(app, '€1.50');
});

test('pledges to a charity that cannot be paid can be moved and sent', async ({
  app,
  partner,
}) => {
  const [charity] = (await app.getRecord()).charities;
  partner.refuseRecipient(charity.partnerAccountId);
  await app.press('Send donations');
  await app.pressRow('Clearwater Wells Trust can no longer be paid');
  await pickCharity(app, 'Waterside Animal Rescue');
  await finishOnPartnerPage(app, await app.openPaymentPage(), 'Pay €1.50');
  await expectGiven(app, '€1.50');
});
