import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createApiClient } from '../support/apiClient.js';
import { assertError } from '../support/assertError.js';
import { startTestBackend } from '../support/backend.js';
import { delayPartnerReply } from '../support/partnerDelay.js';

const CANCELLED = { status: 200, body: { state: 'cancelled' } };
const CANCELLED_ERROR = { code: 'checkout_cancelled', state: 'cancelled' };

const backend = await startTestBackend();
const { client, partner, createLines, openCheckout } = backend;

async function listPartnerStatuses(line) {
  return (await backend.listPartnerCheckouts(line)).map(({ status }) => status);
}

test('a cancelled checkout can no longer be paid', async () => {
  const { checkoutId, partnerId } = await openCheckout();

  assert.deepEqual(await client.cancelCheckout(checkoutId), CANCELLED);

  assert.equal((await partner.pay(partnerId)).status, 'cancelled');
});

test('a repeated cancel gives the same reply', async () => {
  const { checkoutId } = await openCheckout();
  await client.cancelCheckout(checkoutId);

  assert.deepEqual(await client.cancelCheckout(checkoutId), CANCELLED);
});

for (const [action, state] of [
  ['pay', 'paid'],
  ['decline', 'failed'],
  ['startBankPayment', 'pending'],
]) {
  test(`a cancel after ${action} reports ${state}`, async () => {
    const { checkoutId, partnerId } = await openCheckout();
    await partner[action](partnerId);

    assert.deepEqual((await client.cancelCheckout(checkoutId)).body, { state });
  });
}

test('a cancel concurrent with a payment reports the outcome at the partner', async () => {
  const { checkoutId, partnerId } = await openCheckout();
  partner.injectFault('cancel', async ({ execute }) => {
    const [reply] = await Promise.all([execute(), partner.pay(partnerId)]);
    return reply;
  });

  const { body } = await client.cancelCheckout(checkoutId);

  assert.equal(body.state, (await partner.findCheckout(partnerId)).status);
});

test('cancelling an unknown checkout blocks a line that arrives late', async () => {
  const [line] = await createLines();

  assert.deepEqual(await client.cancelCheckout(line.checkoutId), CANCELLED);

  assertError(await client.postDonation(line), 422, CANCELLED_ERROR);
  assert.deepEqual(await listPartnerStatuses(line), []);
});

test('cancelling an incomplete checkout blocks its last line', async () => {
  const [first, last] = await createLines([300, 150]);
  await client.postDonation(first);

  assert.deepEqual(await client.cancelCheckout(first.checkoutId), CANCELLED);

  assertError(await client.postDonation(last), 422, CANCELLED_ERROR);
});

test('a known line of a cancelled checkout is returned without a page', async () => {
  const { line, checkoutId, donationId } = await openCheckout();
  await client.cancelCheckout(checkoutId);

  const { body } = await client.postDonation(line);

  assert.deepEqual(body, { donationId, checkoutUrl: null });
});

test('a cancel closes a page whose create reply was lost', async () => {
  const [line] = await createLines();
  partner.injectFault('create', 'lostReply');
  await client.postDonation(line);

  assert.deepEqual(await client.cancelCheckout(line.checkoutId), CANCELLED);

  assert.deepEqual(await listPartnerStatuses(line), ['cancelled']);
});

test('a cancel that overtakes the create reply withholds the page', async () => {
  const [line] = await createLines();
  const delayedReply = delayPartnerReply(partner, 'create');
  const slowResponse = client.postDonation(line);
  const sendCreateReply = await delayedReply;

  await client.cancelCheckout(line.checkoutId);
  sendCreateReply();

  assert.equal((await slowResponse).body.checkoutUrl, null);
  assert.deepEqual(await listPartnerStatuses(line), ['cancelled']);
});

test('a cancel reports failed if the partner refuses the checkout', async () => {
  const [line] = await createLines([10]);
  partner.injectFault('create', 'serverError');
  await client.postDonation(line);

  const { body } = await client.cancelCheckout(line.checkoutId);

  assert.deepEqual(body, { state: 'failed' });
});

test('another install cannot cancel a checkout', async () => {
  const { line, checkoutId } = await openCheckout();

  await createApiClient(backend.apiUrl).cancelCheckout(checkoutId);

  assert.equal(await backend.getStoredStatus(checkoutId), 'open');
  assert.deepEqual(await listPartnerStatuses(line), ['open']);
});
