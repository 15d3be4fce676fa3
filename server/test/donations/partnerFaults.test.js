import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { buildTestApp } from '../support/app.js';
import { assertError } from '../support/assertError.js';
import { startTestBackend } from '../support/backend.js';
import { delayPartnerReply } from '../support/partnerDelay.js';

const backend = await startTestBackend({ PARTNER_TIMEOUT_MS: 1500 });
const { client, partner, createLines, openCheckout, getStoredStatus } = backend;

function assertPartnerUnavailable(response) {
  assertError(response, 502, { code: 'partner_unavailable' });
}

async function assertRetryOpensOnePage(line) {
  const { body } = await client.postDonation(line);
  const checkouts = await backend.listPartnerCheckouts(line);
  assert.deepEqual(
    checkouts.map(({ url }) => url),
    [body.checkoutUrl],
  );
}

function overrideNextReply(operation, fields) {
  partner.injectFault(operation, async ({ execute }) => ({
    ...(await execute()),
    ...fields,
  }));
}

for (const fault of ['rateLimit', 'serverError', 'html', 'hang', 'lostReply']) {
  test(`after ${fault} on create, a retry opens exactly one page`, async () => {
    const [line] = await createLines();
    partner.injectFault('create', fault);

    assertPartnerUnavailable(await client.postDonation(line));

    await assertRetryOpensOnePage(line);
  });

  test(`after ${fault} on read, a payment is pending until the next poll`, async () => {
    const { donationId, partnerId } = await openCheckout();
    await partner.pay(partnerId);
    partner.injectFault('read', fault);

    assert.equal((await client.getDonation(donationId)).body.state, 'pending');
    assert.equal((await client.getDonation(donationId)).body.state, 'paid');
  });

  test(`after ${fault} on cancel, only a confirmed retry cancels`, async () => {
    const { checkoutId } = await openCheckout();
    partner.injectFault('cancel', fault);

    assertPartnerUnavailable(await client.cancelCheckout(checkoutId));
    assert.equal(await getStoredStatus(checkoutId), 'open');

    const { body } = await client.cancelCheckout(checkoutId);
    assert.deepEqual(body, { state: 'cancelled' });
  });
}

test('after the client disconnects mid-request, a retry opens exactly one page', async () => {
  const [line] = await createLines();
  const connection = new AbortController();
  const delayedReply = delayPartnerReply(partner, 'create');
  const response = client.postDonation(line, connection.signal);
  const sendCreateReply = await delayedReply;

  connection.abort();
  await assert.rejects(response, { name: 'AbortError' });
  sendCreateReply();

  await assertRetryOpensOnePage(line);
});

test('a server with another PUBLIC_URL recovers a lost create reply', async t => {
  const [line] = await createLines();
  partner.injectFault('create', 'lostReply');
  await client.postDonation(line);
  const otherApp = await buildTestApp(backend.databaseUrl, {
    PUBLIC_URL: 'https://renamed.invalid',
    PARTNER_URL: backend.partnerUrl,
  });
  t.after(() => otherApp.close());

  const response = await otherApp.inject({
    method: 'POST',
    url: '/donations',
    headers: { 'x-install-id': client.installId },
    body: line,
  });

  const [{ url }] = await backend.listPartnerCheckouts(line);
  assert.equal(response.json().checkoutUrl, url);
});

for (const fault of ['wrongAmount', 'insecureUrl']) {
  test(`a page reported with ${fault} is not offered`, async () => {
    const [line] = await createLines();
    partner.injectFault('create', fault);

    assertPartnerUnavailable(await client.postDonation(line));
  });

  test(`a page always reported with ${fault} can be cancelled`, async () => {
    const [line] = await createLines();
    partner.injectFault('create', fault, Infinity);
    partner.injectFault('cancel', fault, Infinity);
    await client.postDonation(line);

    const { body } = await client.cancelCheckout(line.checkoutId);

    assert.deepEqual(body, { state: 'cancelled' });
  });
}

for (const fields of [
  { amountMinor: 1 },
  { currency: 'TRY' },
  { reference: randomUUID() },
  { id: 'co_other' },
  { receiptRef: null },
  { paidAt: 'yesterday' },
  { status: 'refunded' },
]) {
  test(`a payment reported with an invalid ${Object.keys(fields)} is not stored`, async () => {
    const { donationId, partnerId } = await openCheckout();
    await partner.pay(partnerId);
    overrideNextReply('read', fields);

    const { body } = await client.getDonation(donationId);

    assert.equal(body.state, 'pending');
  });
}

test('a payment with an insecure receiptUrl is stored without the link', async () => {
  const { donationId, partnerId } = await openCheckout();
  const { receiptRef, paidAt } = await partner.pay(partnerId);
  partner.injectFault('read', 'insecureUrl');

  const { body } = await client.getDonation(donationId);

  assert.deepEqual(body, { state: 'paid', receiptRef, paidAt });
});

test('null is accepted for the optional fields of a checkout', async () => {
  const [line] = await createLines();
  overrideNextReply('create', {
    expiresAt: null,
    receiptRef: null,
    receiptUrl: null,
    paidAt: null,
  });

  const { body } = await client.postDonation(line);

  assert.ok(body.checkoutUrl.startsWith(backend.partnerUrl));
});
