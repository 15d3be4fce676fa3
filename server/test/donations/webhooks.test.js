import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { createWebhookSender } from '../../../dev/partner/webhookSender.js';
import { startTestBackend } from '../support/backend.js';
import { delayPartnerReply } from '../support/partnerDelay.js';
import { waitUntil } from '../support/waitUntil.js';

const HOUR_MS = 3_600_000;

const backend = await startTestBackend();
const { client, partner, openCheckout, getStoredStatus } = backend;
const webhookUrl = `${backend.apiUrl}/webhooks/partner`;

test('a webhook stores a payment whose donor never returned', async () => {
  const { checkoutId, partnerId } = await openCheckout();
  await partner.pay(partnerId);

  assert.equal(await partner.sendWebhook(partnerId), 204);

  assert.equal(await getStoredStatus(checkoutId), 'paid');
});

test('a repeated webhook changes nothing', async () => {
  const { checkoutId, partnerId } = await openCheckout();
  const message = { messageId: randomUUID(), sentAt: Date.now() };
  await partner.pay(partnerId);
  await partner.sendWebhook(partnerId, message);
  const expected = await backend.getStoredCheckout(checkoutId);

  assert.equal(await partner.sendWebhook(partnerId, message), 204);

  assert.deepEqual(await backend.getStoredCheckout(checkoutId), expected);
});

test('an earlier webhook that completes last does not undo a payment', async () => {
  const { checkoutId, partnerId } = await openCheckout();
  await partner.startBankPayment(partnerId);
  const delayedReply = delayPartnerReply(partner, 'read');
  const earlierDelivery = partner.sendWebhook(partnerId);
  const sendProcessingReply = await delayedReply;
  await partner.settleBankPayment(partnerId);
  await partner.sendWebhook(partnerId);

  sendProcessingReply();

  assert.equal(await earlierDelivery, 204);
  assert.equal(await getStoredStatus(checkoutId), 'paid');
});

test('a webhook that outruns the create reply is applied', async () => {
  const [line] = await backend.createLines();
  const delayedReply = delayPartnerReply(partner, 'create');
  const response = client.postDonation(line);
  const sendCreateReply = await delayedReply;
  const [{ id }] = await backend.listPartnerCheckouts(line);
  await partner.pay(id);

  await partner.sendWebhook(id);
  sendCreateReply();

  assert.equal((await response).body.checkoutUrl, null);
  assert.equal(await getStoredStatus(line.checkoutId), 'paid');
});

test('a webhook for an unpaid checkout leaves it open', async () => {
  const { checkoutId, partnerId } = await openCheckout();

  assert.equal(await partner.sendWebhook(partnerId), 204);

  assert.equal(await getStoredStatus(checkoutId), 'open');
});

for (const [description, options] of [
  ['another secret', { secret: btoa('a secret that the server lacks') }],
  ['a stale timestamp', { sentAt: Date.now() - HOUR_MS }],
  ['a future timestamp', { sentAt: Date.now() + HOUR_MS }],
]) {
  test(`a webhook signed with ${description} is rejected`, async () => {
    const { checkoutId, partnerId } = await openCheckout();
    await partner.pay(partnerId);

    assert.equal(await partner.sendWebhook(partnerId, options), 401);

    assert.equal(await getStoredStatus(checkoutId), 'open');
  });
}

test('an unsigned webhook is rejected', async () => {
  const response = await fetch(webhookUrl, { method: 'POST', body: '{}' });

  assert.equal(response.status, 401);
});

test('a webhook for an unknown reference is acknowledged', async () => {
  const { sendWebhook } = createWebhookSender([webhookUrl]);

  for (const reference of [randomUUID(), 'order-17', undefined]) {
    assert.equal(await sendWebhook({ id: 'co_other', reference }), 204);
  }
});

test('a webhook that the server could not apply is delivered again', async () => {
  const { checkoutId, partnerId } = await openCheckout();
  partner.setWebhooksEnabled(true);
  partner.injectFault('read', 'serverError');

  await partner.pay(partnerId);

  await waitUntil(async () => (await getStoredStatus(checkoutId)) === 'paid');
  assert.match(backend.logLines.join(''), /"statusCode":502/);
});

test('a reported payment of a cancelled checkout is logged as an error', async () => {
  const { checkoutId, partnerId, reference } = await openCheckout();
  await client.cancelCheckout(checkoutId);
  partner.injectFault('read', async ({ execute }) => ({
    ...(await execute()),
    status: 'paid',
    receiptRef: 'RC-LATE',
  }));

  await partner.sendWebhook(partnerId);

  const entry = backend.logLines.find(line => line.includes(reference));
  assert.match(entry, /"level":50.*payment of a closed checkout/);
});
