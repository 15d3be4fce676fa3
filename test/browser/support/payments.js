import { expect } from '@playwright/test';

export function getCheckoutId(paymentPage) {
  return paymentPage.url().split('/').at(-1);
}

/** Presses a button on the partner's page, and returns to the app. */
export async function finishOnPartnerPage(app, paymentPage, buttonName) {
  await paymentPage.getByRole('button', { name: buttonName }).click();
  await paymentPage.getByRole('link', { name: 'to Dawnate' }).waitFor();
  await paymentPage.close();
  await app.callPhone('links.deliverUrl', 'dawnate://account');
}

/** Opens the payment page and closes it again. Returns the partner's id. */
export async function abandonPaymentPage(app) {
  const paymentPage = await app.openPaymentPage();
  await paymentPage.close();
  return getCheckoutId(paymentPage);
}

export async function expectGiven(app, amount) {
  await expect(app.getText(`Given so far: ${amount}`)).toBeVisible();
}

export async function expectUnpaid(app, amount) {
  await expect(app.getText(`Pledged, not yet sent${amount}`)).toBeVisible();
}
