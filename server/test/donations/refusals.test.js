import assert from 'node:assert/strict';
import { test } from 'node:test';

import { assertError } from '../support/assertError.js';
import { startTestBackend } from '../support/backend.js';
import { delistCharity, insertCharity } from '../support/charityRows.js';

const backend = await startTestBackend();
const { pool, partner, client, createLines, openCheckout } = backend;

function assertRefusal(response, expectedFields) {
  assertError(response, 422, { state: 'failed', ...expectedFields });
}

test('a total below the minimum is refused with the minimum', async () => {
  const [line] = await createLines([99]);

  const response = await client.postDonation(line);

  assertRefusal(response, { code: 'amount_too_small', minimumMinor: 100 });
});

test('the minimum applies to the total, not to each line', async () => {
  const checkout = await openCheckout(await createLines([50, 50]));

  assert.equal(checkout.status, 'open');
});

test('every line repeats the refusal after its cause is gone', async () => {
  const lines = await createLines([30, 30]);
  await client.postDonation(lines[0]);
  await client.postDonation(lines[1]);
  partner.setMinimum(10);

  for (const line of lines) {
    const response = await client.postDonation(line);
    assertRefusal(response, { code: 'amount_too_small', minimumMinor: 100 });
  }
});

for (const amountMinor of [100_000_001, 2 ** 31, 1e300]) {
  test(`an amountMinor of ${amountMinor} is refused as too large`, async () => {
    const [line] = await createLines([amountMinor]);

    assertRefusal(await client.postDonation(line), {
      code: 'amount_too_large',
    });
  });
}

test('the maximum applies to the total', async () => {
  const [first, last] = await createLines([100_000_000, 1]);
  assert.equal((await client.postDonation(first)).status, 200);

  assertRefusal(await client.postDonation(last), { code: 'amount_too_large' });
});

test('a currency that the app does not offer is refused', async () => {
  const [line] = await createLines([500], { currency: 'JPY' });

  const response = await client.postDonation(line);

  assertRefusal(response, { code: 'currency_unsupported' });
});

test('a currency that the partner does not take is refused', async () => {
  partner.refuseCurrency('TRY');
  const [line] = await createLines([500], { currency: 'TRY' });

  const response = await client.postDonation(line);

  assertRefusal(response, { code: 'currency_unsupported' });
});

test('a recipient that the partner refuses is named by charityId', async () => {
  const { id: charityId, partnerAccountId } = await insertCharity(pool);
  partner.refuseRecipient(partnerAccountId);
  const [first, last] = await createLines([150, 300]);
  await client.postDonation({ ...first, charityId });

  const response = await client.postDonation(last);

  assertRefusal(response, { code: 'recipient_unavailable', charityId });
});

test('a refusal code outside the contract still fails the checkout', async () => {
  partner.injectFault('create', 'unknownRefusal');
  const [line] = await createLines();

  assertRefusal(await client.postDonation(line), { code: 'partner_refused' });
});

test('an unknown charity is refused', async () => {
  const charityId = "GB-CHC-0' --";
  const [line] = await createLines([150], { charityId });

  const response = await client.postDonation(line);

  assertRefusal(response, { code: 'recipient_unavailable', charityId });
});

test('a delisted charity fails the lines before it too', async () => {
  const [first, last] = await createLines([300, 150]);
  const { donationId } = (await client.postDonation(first)).body;
  const { charityId } = last;
  await delistCharity(pool, charityId);

  const response = await client.postDonation(last);

  assertRefusal(response, { code: 'recipient_unavailable', charityId });
  assert.equal((await client.getDonation(donationId)).body.state, 'failed');
  assert.deepEqual(await backend.listPartnerCheckouts(first), []);
});

test('a repeated line succeeds after its charity is delisted', async () => {
  const { line, donationId, url } = await openCheckout();
  await delistCharity(pool, line.charityId);

  const { body } = await client.postDonation(line);

  assert.deepEqual(body, { donationId, checkoutUrl: url });
});

test('an invalid extra line cannot fail a payable checkout', async () => {
  const { line, checkoutId } = await openCheckout();

  const response = await client.postDonation({ ...line, charityId: 'unknown' });

  assertError(response, 409, { code: 'checkout_conflict' });
  assert.equal(await backend.getStoredStatus(checkoutId), 'open');
});
