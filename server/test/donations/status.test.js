import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startTestBackend } from '../support/backend.js';
import { delayPartnerReply } from '../support/partnerDelay.js';

const DAY_MS = 86_400_000;

const { client, partner, pool, openCheckout } = await startTestBackend();

async function getStatus(donationId) {
  return (await client.getDonation(donationId)).body;
}

function backdateCheckout(reference, dayCount) {
  return pool.query(
    `UPDATE checkouts SET created_at = created_at - $2 * interval '1 day',
                          expires_at = expires_at - $2 * interval '1 day'
     WHERE id = $1`,
    [reference, dayCount],
  );
}

test('a checkout whose tab was closed stays pending with its page', async () => {
  const { donationId, url } = await openCheckout();

  assert.deepEqual(await getStatus(donationId), {
    state: 'pending',
    checkoutUrl: url,
  });
});

test('a declined payment is failed', async () => {
  const { donationId, partnerId } = await openCheckout();

  await partner.decline(partnerId);

  assert.deepEqual(await getStatus(donationId), { state: 'failed' });
});

test('an expired page is cancelled', async () => {
  const { donationId } = await openCheckout();

  partner.advanceClock(DAY_MS);

  assert.deepEqual(await getStatus(donationId), { state: 'cancelled' });
});

test('an overdue page is withheld but pending while the partner is down', async () => {
  const { donationId, reference } = await openCheckout();
  await backdateCheckout(reference, 30);

  partner.injectFault('read', 'serverError');

  assert.deepEqual(await getStatus(donationId), { state: 'pending' });
});

for (const [action, expectedState] of [
  ['settleBankPayment', 'paid'],
  ['failBankPayment', 'failed'],
]) {
  test(`a bank payment is processing for two weeks, then ${expectedState}`, async () => {
    const { donationId, partnerId, reference } = await openCheckout();
    await partner.startBankPayment(partnerId);
    partner.advanceClock(14 * DAY_MS);
    await backdateCheckout(reference, 14);
    assert.deepEqual(await getStatus(donationId), {
      state: 'pending',
      processing: true,
    });

    await partner[action](partnerId);

    assert.equal((await getStatus(donationId)).state, expectedState);
  });
}

for (const action of ['pay', 'startBankPayment']) {
  test(`a read that began before ${action} does not reopen the checkout`, async () => {
    const { donationId, partnerId } = await openCheckout();
    const delayedReply = delayPartnerReply(partner, 'read');
    const slowStatus = getStatus(donationId);
    const sendStaleReply = await delayedReply;
    await partner[action](partnerId);
    const expected = await getStatus(donationId);

    sendStaleReply();

    assert.equal(expected.checkoutUrl, undefined);
    assert.deepEqual(await slowStatus, expected);
  });
}

test('a receipt is served while the partner is down', async () => {
  const { donationId, partnerId } = await openCheckout();
  const { receiptRef } = await partner.pay(partnerId);
  await partner.sendWebhook(partnerId);

  partner.injectFault('read', 'serverError', Infinity);

  assert.equal((await getStatus(donationId)).receiptRef, receiptRef);
});
