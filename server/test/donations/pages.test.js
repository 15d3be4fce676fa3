import assert from 'node:assert/strict';
import { createHash, randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { TRANSLATIONS } from '../../src/pages/translations.js';
import { startTestBackend } from '../support/backend.js';
import { insertCharity } from '../support/charityRows.js';
import { loadPage } from '../support/pages.js';

const { apiUrl, partner, pool, createLines, openCheckout, getStoredStatus } =
  await startTestBackend();

test('paying leads to a thank-you with the total and the receipt', async () => {
  const { url, partnerId } = await openCheckout(await createLines([300, 105]));

  const { heading, source } = await loadPage(url, { action: 'pay' });

  const { receiptUrl } = await partner.findCheckout(partnerId);
  assert.equal(heading, 'Thank you');
  assert.ok(source.includes('€4.05'));
  assert.ok(source.includes(`href="${receiptUrl}"`));
  assert.ok(source.includes('href="dawnate://account"'));
});

test('returning without paying offers the payment page again', async () => {
  const { url, returnUrl, checkoutId } = await openCheckout();

  const { heading, source } = await loadPage(returnUrl);

  assert.equal(heading, 'Not paid yet');
  assert.ok(source.includes(`href="${url}"`));
  assert.equal(await getStoredStatus(checkoutId), 'open');
});

test('Cancel on the payment page closes the checkout at the partner', async () => {
  const { url, partnerId } = await openCheckout();

  const { heading } = await loadPage(url, { action: 'leave' });

  assert.equal(heading, 'Payment cancelled');
  assert.equal((await partner.findCheckout(partnerId)).status, 'cancelled');
});

for (const [action, expectedHeading] of [
  ['pay', 'Thank you'],
  ['decline', 'Payment didn’t go through'],
  ['expire', 'The payment page expired'],
  ['startBankPayment', 'Bank payment under way'],
]) {
  test(`after ${action}, the cancel page says "${expectedHeading}"`, async () => {
    const { cancelUrl, partnerId } = await openCheckout();
    await partner[action](partnerId);

    assert.equal((await loadPage(cancelUrl)).heading, expectedHeading);
  });
}

for (const [page, operation] of [
  ['returnUrl', 'read'],
  ['cancelUrl', 'cancel'],
]) {
  test(`${page} claims no outcome while the partner is down`, async () => {
    const checkout = await openCheckout();
    partner.injectFault(operation, 'serverError');

    const { heading, source } = await loadPage(checkout[page]);

    assert.equal(heading, 'Awaiting confirmation');
    assert.ok(source.includes('href="dawnate://account"'));
  });
}

test('a HEAD request to the cancel page cancels nothing', async () => {
  const { cancelUrl, checkoutId } = await openCheckout();

  await fetch(cancelUrl, { method: 'HEAD' });

  assert.equal(await getStoredStatus(checkoutId), 'open');
});

for (const [language, direction, expectedHeading] of [
  ['tr', 'ltr', 'Teşekkürler'],
  ['ar', 'rtl', 'شكرًا لك'],
]) {
  test(`both sites follow the checkout language ${language}`, async () => {
    const { url } = await openCheckout(await createLines([150], { language }));
    const rootTag = `<html lang="${language}" dir="${direction}">`;

    const paymentPage = await loadPage(url);
    const returnPage = await loadPage(url, { action: 'pay' });

    assert.ok(paymentPage.source.includes(rootTag));
    assert.ok(returnPage.source.includes(rootTag));
    assert.equal(returnPage.heading, expectedHeading);
  });

  test(`language ${language} has every English key`, () => {
    assert.deepEqual(
      Object.keys(TRANSLATIONS[language]),
      Object.keys(TRANSLATIONS.en),
    );
  });
}

test('markup in a charity name stays text on both sites', async () => {
  const { id: charityId } = await insertCharity(pool, '<i>Cats & "Dogs"</i>');
  const checkout = await openCheckout(await createLines([150], { charityId }));

  for (const url of [checkout.url, checkout.returnUrl]) {
    const { source } = await loadPage(url);
    assert.ok(
      source.includes('&lt;i&gt;Cats &amp; &quot;Dogs&quot;&lt;/i&gt;'),
    );
  }
});

test('an unknown or truncated reference gets a 404 page', async () => {
  for (const path of [`en/${randomUUID()}`, 'en/0b0f6c1e', 'constructor/1']) {
    const { status, heading } = await loadPage(`${apiUrl}/return/${path}`);
    assert.equal(status, 404);
    assert.equal(heading, 'We can’t find this payment');
  }
});

test('the content security policy allows the inline stylesheet', async () => {
  const { headers, source } = await loadPage((await openCheckout()).returnUrl);

  const [, stylesheet] = source.match(/<style>(.*)<\/style>/s);
  const hash = createHash('sha256').update(stylesheet).digest('base64');
  assert.ok(headers.get('content-security-policy').includes(hash));
});
