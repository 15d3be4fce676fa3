import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { createTemporaryDatabase } from '../../../dev/backend/database.js';
import { startBackend } from '../../../dev/backend/startBackend.js';
import { SAMPLE_CHARITIES } from '../../../dev/charities/sampleCharities.js';
import { createApiClient, createCheckoutLines } from '../support/apiClient.js';
import { loadPage } from '../support/pages.js';

const { databaseUrl, drop } = await createTemporaryDatabase();
let backend = await startBackend({ databaseUrl });
const client = createApiClient(backend.apiUrl);

after(async () => {
  await backend.stop();
  await drop();
});

async function restartBackend() {
  await backend.stop();
  backend = await startBackend({ databaseUrl });
}

async function postSampleDonation() {
  const pledge = { charityId: SAMPLE_CHARITIES[0].id, amountMinor: 150 };
  const [line] = createCheckoutLines([pledge]);
  return (await client.postDonation(line)).body;
}

test('a pending checkout can be paid after a restart', async () => {
  const { checkoutUrl } = await postSampleDonation();

  await restartBackend();

  const { heading } = await loadPage(checkoutUrl, { action: 'pay' });
  assert.equal(heading, 'Thank you');
});

test('a receipt still verifies after a restart', async () => {
  const { donationId, checkoutUrl } = await postSampleDonation();
  await loadPage(checkoutUrl, { action: 'pay' });
  const { body } = await client.getDonation(donationId);

  await restartBackend();

  const { heading, source } = await loadPage(body.receiptUrl);
  assert.equal(heading, 'Receipt');
  assert.ok(source.includes(body.receiptRef));
});
