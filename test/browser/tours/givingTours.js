import { abandonPaymentPage } from '../support/payments.js';

export async function visitCharities({ app, capture }) {
  const { t, page } = app;
  await app.loadSample({ dayCount: 0 });
  const heldRoute = new Promise(resolve =>
    page.route('**/api/charities*', resolve, { times: 1 }),
  );
  await app.openTab('Charities');
  await capture('charities-loading');
  await (await heldRoute).abort();
  await app.getText(t('charities.failed.title')).waitFor();
  await capture('charities-failed');
  await app.press(t('common.retry'));
  await page.getByRole('button').nth(3).waitFor();
  await capture('charities');
  await page.getByRole('searchbox').fill('zzzzqq');
  await app.getText(t('charities.noResults.title')).waitFor();
  await capture('charities-empty');
  await app.press(t('charities.clear'));
  await app.callPhone('connectivity.setOnline', false);
  await capture('charities-offline');
}

export async function visitAccount({ app, partner, capture }) {
  const { t } = app;
  await app.loadSample();
  await app.openTab('Account');
  await capture('account');
  await app.callPhone('connectivity.setOnline', false);
  await app.press(t('account.send'));
  await capture('account-offline');
  await app.callPhone('connectivity.setOnline', true);

  const checkoutId = await abandonPaymentPage(app);
  await capture('account-pending');
  await partner.startBankPayment(checkoutId);
  await app.resume();
  await capture('account-bank');
  await partner.settleBankPayment(checkoutId);
  await app.resume();
  await capture('account-paid');

  await app.getText(t('common.notice')).scrollIntoViewIfNeeded();
  await capture('account-settings');
  await app.pressRow(t('settings.currency'));
  await app.choose(t('currency.GBP'));
  await app.page.getByRole('switch').first().click();
  await capture('currency-change');
}
