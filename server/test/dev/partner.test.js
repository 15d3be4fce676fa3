import assert from 'node:assert/strict';
import { test } from 'node:test';

import { PARTNER_KEY } from '../../../dev/partner/credentials.js';
import { startTestBackend } from '../support/backend.js';
import { loadPage } from '../support/pages.js';

const { partner, partnerUrl, openCheckout } = await startTestBackend();

function listButtonLabels({ source }) {
  const matches = source.matchAll(/<button[^>]*>\s*(.*?)\s*<\/button>/gs);
  return Array.from(matches, ([, label]) => label);
}

test('the payment page is marked as a test and offers four actions', async () => {
  const page = await loadPage((await openCheckout()).url);

  assert.match(page.source, /Test page\. It takes no card/);
  assert.deepEqual(listButtonLabels(page), [
    'Pay €1.50',
    'Pay later by bank',
    'Decline',
    'Cancel',
  ]);
});

test('a bank payment can be settled from the payment page', async () => {
  const { url } = await openCheckout();

  const bankPage = await loadPage(url, { action: 'startBankPayment' });
  const returnPage = await loadPage(url, { action: 'settleBankPayment' });

  assert.deepEqual(listButtonLabels(bankPage), [
    'Settle bank payment',
    'Fail bank payment',
  ]);
  assert.equal(returnPage.heading, 'Thank you');
});

test('paying twice yields one receipt', async () => {
  const { partnerId } = await openCheckout();

  const [first, second] = await Promise.all([
    partner.pay(partnerId),
    partner.pay(partnerId),
  ]);

  assert.match(first.receiptRef, /^RC-\w{4}-\w{4}$/);
  assert.equal(second.receiptRef, first.receiptRef);
});

test('a page cannot be paid after 30 minutes', async () => {
  const { partnerId } = await openCheckout();

  partner.advanceClock(30 * 60_000);

  assert.equal((await partner.pay(partnerId)).status, 'expired');
});

test('an unknown receipt reference does not verify', async () => {
  const { status } = await loadPage(`${partnerUrl}/receipts/RC-0000-0000`);

  assert.equal(status, 404);
});

test('the API requires the partner key', async () => {
  const { partnerId } = await openCheckout();

  const response = await fetch(`${partnerUrl}/checkouts/${partnerId}`);

  assert.equal(response.status, 401);
});

test('reusing an idempotency key for another request is a conflict', async () => {
  const checkout = await partner.findCheckout((await openCheckout()).partnerId);

  const response = await fetch(`${partnerUrl}/checkouts`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${PARTNER_KEY}`,
      'content-type': 'application/json',
      'idempotency-key': checkout.reference,
    },
    body: JSON.stringify({ ...checkout, currency: 'USD' }),
  });

  assert.equal(response.status, 409);
});
