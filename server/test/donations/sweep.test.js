import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startTestBackend } from '../support/backend.js';
import { waitUntil } from '../support/waitUntil.js';

const MINUTE_MS = 60_000;

const backend = await startTestBackend({ SWEEP_INTERVAL_MS: 25 });
const { client, partner, pool, openCheckout, getStoredStatus } = backend;

async function waitForNextStatus(checkoutId, status) {
  await waitUntil(async () => (await getStoredStatus(checkoutId)) !== status);
  return getStoredStatus(checkoutId);
}

test('the sweep stores a payment with no webhook, return or poll', async () => {
  const { checkoutId, partnerId } = await openCheckout();

  await partner.pay(partnerId);

  assert.equal(await waitForNextStatus(checkoutId, 'open'), 'paid');
});

test('the sweep stores the expiry of an abandoned page', async () => {
  const { checkoutId } = await openCheckout();

  partner.advanceClock(31 * MINUTE_MS);

  assert.equal(await waitForNextStatus(checkoutId, 'open'), 'expired');
});

test('the sweep recovers a checkout whose create reply was lost', async () => {
  const [line] = await backend.createLines();
  partner.injectFault('create', 'lostReply', 3);

  await client.postDonation(line);

  assert.equal(await waitForNextStatus(line.checkoutId, 'submitting'), 'open');
  assert.equal((await backend.listPartnerCheckouts(line)).length, 1);
});

test('the sweep resumes after a partner outage', async () => {
  const { checkoutId, partnerId } = await openCheckout();
  partner.injectFault('read', 'html', 10);

  await partner.decline(partnerId);

  assert.equal(await waitForNextStatus(checkoutId, 'open'), 'failed');
});

test('the sweep reads a week-old checkout once an hour', async () => {
  const { checkoutId, reference } = await openCheckout();
  async function getDelayMinutes() {
    const stored = await backend.getStoredCheckout(checkoutId);
    return Math.round((stored.next_sweep_at - Date.now()) / MINUTE_MS);
  }

  await pool.query(
    "UPDATE checkouts SET created_at = now() - interval '7 days' WHERE id = $1",
    [reference],
  );

  await waitUntil(async () => (await getDelayMinutes()) > 0);
  assert.equal(await getDelayMinutes(), 60);
});
