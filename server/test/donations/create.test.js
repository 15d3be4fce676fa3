import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createApiClient } from '../support/apiClient.js';
import { assertError } from '../support/assertError.js';
import { startTestBackend } from '../support/backend.js';

const backend = await startTestBackend();
const { client, partner, createLines, openCheckout, listPartnerCheckouts } =
  backend;

test('the partner is not called before the last line arrives', async () => {
  const [first] = await createLines([300, 150]);

  const { body } = await client.postDonation(first);

  assert.equal(body.checkoutUrl, null);
  assert.deepEqual((await client.getDonation(body.donationId)).body, {
    state: 'pending',
  });
  assert.deepEqual(await listPartnerCheckouts(first), []);
});

test('the last line opens one partner checkout for the total', async () => {
  const [first, last] = await createLines([300, 150]);
  await client.postDonation(first);

  const { body } = await client.postDonation(last);

  const checkouts = await listPartnerCheckouts(first);
  assert.deepEqual(
    checkouts.map(({ url, amountMinor }) => ({ url, amountMinor })),
    [{ url: body.checkoutUrl, amountMinor: 450 }],
  );
});

test('one payment gives every line the same receipt', async () => {
  const checkout = await openCheckout(await createLines([300, 150]));

  const { receiptRef, receiptUrl, paidAt } = await partner.pay(
    checkout.partnerId,
  );

  for (const donationId of checkout.donationIds) {
    const { body } = await client.getDonation(donationId);
    assert.deepEqual(body, { state: 'paid', receiptRef, receiptUrl, paidAt });
  }
});

test('a request without checkoutId opens its own checkout', async () => {
  const [{ charityId, amountMinor, currency }] = await createLines();
  const line = { charityId, amountMinor, currency };

  const { body } = await client.postDonation(line);

  const [{ url }] = await listPartnerCheckouts(line);
  assert.equal(body.checkoutUrl, url);
});

test('concurrent duplicates create one checkout and one donation per line', async () => {
  const lines = await createLines([100, 200, 300]);

  const responses = await Promise.all(
    [...lines, ...lines, ...lines].map(line => client.postDonation(line)),
  );

  assert.ok(responses.every(({ status }) => status === 200));
  assert.equal(new Set(responses.map(({ body }) => body.donationId)).size, 3);
  const checkouts = await listPartnerCheckouts(lines[0]);
  assert.deepEqual(
    checkouts.map(({ amountMinor }) => amountMinor),
    [600],
  );
});

for (const sentCount of [1, 2, 3]) {
  test(`a client killed after ${sentCount} of 3 lines can repeat them all`, async () => {
    const lines = await createLines([100, 200, 300]);
    const donationIds = [];
    for (const line of lines.slice(0, sentCount)) {
      donationIds.push((await client.postDonation(line)).body.donationId);
    }

    const checkout = await openCheckout(lines);

    assert.deepEqual(checkout.donationIds.slice(0, sentCount), donationIds);
    assert.equal(checkout.amountMinor, 600);
    assert.equal((await listPartnerCheckouts(lines[0])).length, 1);
  });
}

test('repeating a line after an unreported payment offers no page', async () => {
  const { line, donationId, partnerId } = await openCheckout();
  await partner.pay(partnerId);

  const { body } = await client.postDonation(line);

  assert.deepEqual(body, { donationId, checkoutUrl: null });
  assert.equal((await listPartnerCheckouts(line)).length, 1);
});

test('repeating a line in another language returns the same page', async () => {
  const { line, donationId, url } = await openCheckout();

  const { body } = await client.postDonation({ ...line, language: 'tr' });

  assert.deepEqual(body, { donationId, checkoutUrl: url });
});

for (const change of [
  { amountMinor: 151 },
  { currency: 'TRY' },
  { checkoutSize: 2 },
]) {
  test(`repeating a line with another ${Object.keys(change)} is a conflict`, async () => {
    const { line } = await openCheckout();

    const response = await client.postDonation({ ...line, ...change });

    assertError(response, 409, { code: 'checkout_conflict' });
  });
}

test('a second line in another currency is a conflict', async () => {
  const [first, last] = await createLines([300, 150]);
  await client.postDonation(first);

  const response = await client.postDonation({ ...last, currency: 'USD' });

  assertError(response, 409, { code: 'checkout_conflict' });
});

test('a later pledge cannot join a pending checkout', async () => {
  const { checkoutId } = await openCheckout();
  const [laterLine] = await createLines([50], { checkoutId });

  const response = await client.postDonation(laterLine);

  assertError(response, 409, { code: 'checkout_conflict' });
});

test('another install cannot read a donation', async () => {
  const { donationId } = await openCheckout();

  const otherClient = createApiClient(backend.apiUrl);
  const response = await otherClient.getDonation(donationId);

  assertError(response, 404, { code: 'donation_not_found' });
});

test('another install that reuses a checkoutId gets its own checkout', async () => {
  const { line } = await openCheckout();

  const { body } = await createApiClient(backend.apiUrl).postDonation(line);

  const [, second] = await listPartnerCheckouts(line);
  assert.equal(body.checkoutUrl, second.url);
});

test('a checkout holds 50 lines', async () => {
  const checkout = await openCheckout(await createLines(Array(50).fill(10)));

  assert.equal(checkout.amountMinor, 500);
});

for (const [field, value] of [
  ['amountMinor', 0],
  ['amountMinor', 1.5],
  ['amountMinor', '150'],
  ['amountMinor', true],
  ['amountMinor', [150]],
  ['charityId', undefined],
  ['charityId', 'GB\0'],
  ['currency', 'eur'],
  ['checkoutId', 'urn:uuid:0b0f6c1e-6f0a-4c57-9d43-3c1f3f2a9e11'],
  ['checkoutId', undefined],
  ['checkoutSize', 51],
  ['language', 'fr'],
]) {
  test(`${field} ${JSON.stringify(value)} is rejected by name`, async () => {
    const [line] = await createLines([150, 150], { [field]: value });

    const response = await client.postDonation(line);

    assertError(response, 400, { code: 'invalid_request' });
    assert.match(response.body.message, new RegExp(field));
  });
}
