import { DAY_MS } from '../../src/domain/durations.js';
import { expect, test } from './support/fixtures.js';
import {
  abandonPaymentPage,
  expectGiven,
  expectUnpaid,
  finishOnPartnerPage,
  getCheckoutId,
} from './support/payments.js';
import {
  finishSnoozedMorning,
  pickCharity,
  startWithPledge,
} from './support/setups.js';

test.beforeEach(({ app }) => startWithPledge(app));

test('acceptance check 8: a cancelled donation is absent and unpaid again', async ({
  app,
}) => {
  await finishOnPartnerPage(app, await app.openPaymentPage(), 'Cancel');
  await expectUnpaid(app, '€1.50');
  await expect(app.getText('No donations yet')).toBeVisible();
});

test('acceptance check 9: a paid donation shows a reference that can be copied', async ({
  app,
  partner,
}) => {
  const paymentPage = await app.openPaymentPage();
  const checkoutId = getCheckoutId(paymentPage);
  await finishOnPartnerPage(app, paymentPage, 'Pay €1.50');
  await expect(app.getText('Thank you!')).toBeVisible();
  const { receiptRef } = await partner.findCheckout(checkoutId);
  await app.press(`Copy receipt reference ${receiptRef}`);
  expect(await app.page.evaluate(() => navigator.clipboard.readText())).toBe(
    receiptRef,
  );
});

test('a payment made without returning is found at launch and can be verified', async ({
  app,
  partner,
  context,
}) => {
  const { receiptRef } = await partner.pay(await abandonPaymentPage(app));
  await app.restart();
  await app.openTab('Account');
  const [receiptPage] = await Promise.all([
    context.waitForEvent('page'),
    app.pressRow('Verify receipt'),
  ]);
  await expect(receiptPage.getByText(receiptRef)).toBeVisible();
});

test('two charities are paid in one payment', async ({ app }) => {
  await app.openTab('Alarms');
  await finishSnoozedMorning(app);
  await app.pressRow('Work');
  await app.pressRow('Clearwater Wells Trust');
  await pickCharity(app, 'Waterside Animal Rescue');
  await app.press('Save');
  await app.snooze();
  await app.openTab('Account');
  await finishOnPartnerPage(app, await app.openPaymentPage(), 'Pay €3.00');
  await expect(app.getControl('button', /^Copy receipt/)).toHaveCount(2);
});

test('a double click on Send creates one checkout', async ({
  app,
  partner,
}) => {
  const initialCount = (await partner.listCheckouts()).length;
  await app.getButton('Send donations').dblclick();
  await expect(app.getButton('Resume')).toBeEnabled();
  expect(await partner.listCheckouts()).toHaveLength(initialCount + 1);
});

test('after returning without paying, Resume opens the same page', async ({
  app,
}) => {
  const checkoutId = await abandonPaymentPage(app);
  await app.resume();
  await expect(app.getText('Awaiting confirmation')).toBeVisible();
  expect(getCheckoutId(await app.openPaymentPage('Resume'))).toBe(checkoutId);
});

test("Cancel closes the partner's page for good", async ({ app, partner }) => {
  const checkoutId = await abandonPaymentPage(app);
  await app.press('Cancel');
  await expectUnpaid(app, '€1.50');
  expect((await partner.pay(checkoutId)).status).toBe('cancelled');
});

test('a payment that reaches the partner before Cancel is paid', async ({
  app,
  partner,
}) => {
  const checkoutId = await abandonPaymentPage(app);
  partner.setWebhooksEnabled(false);
  await app.page.route('**/cancel', route =>
    partner.pay(checkoutId).then(() => route.continue()),
  );
  await app.press('Cancel');
  await expectGiven(app, '€1.50');
  await expectUnpaid(app, '€0.00');
});

test('a snooze made while a payment is pending stays unpaid', async ({
  app,
  partner,
}) => {
  const checkoutId = await abandonPaymentPage(app);
  await app.snooze(2);
  await partner.pay(checkoutId);
  await app.resume();
  await expectGiven(app, '€1.50');
  await expectUnpaid(app, '€3.00');
});

for (const [settleMethod, expectResult] of [
  ['settleBankPayment', expectGiven],
  ['failBankPayment', expectUnpaid],
]) {
  test(`a bank payment waits two weeks for ${settleMethod}`, async ({
    app,
    partner,
  }) => {
    const checkoutId = await abandonPaymentPage(app);
    await partner.startBankPayment(checkoutId);
    await partner.advanceClock(14 * DAY_MS);
    await app.advanceClock(14.5 * DAY_MS);
    await app.resume();
    await expect(app.getText('Bank payment under way')).toBeVisible();
    await expect(app.getControl('button', /^(Resume|Cancel)$/)).toHaveCount(0);
    await partner[settleMethod](checkoutId);
    await app.resume();
    await expectResult(app, '€1.50');
  });
}
