import assert from 'node:assert/strict';
import { test } from 'node:test';

import { startTestBackend } from '../support/backend.js';

const backend = await startTestBackend();
const { client, partner, pool, openCheckout } = backend;

const INSERT_LINE = `
  INSERT INTO donations
    (checkout_id, charity_id, charity_name, partner_account_id, amount_minor)
  VALUES ($1, gen_random_uuid(), 'Name', 'pa_1', 100)`;

function buildUpdate(assignments) {
  return `UPDATE checkouts SET ${assignments} WHERE id = $1`;
}

async function createSyncedCheckout(action) {
  const { reference, partnerId } = await openCheckout();
  await partner[action](partnerId);
  await partner.sendWebhook(partnerId);
  return reference;
}

const CHECKOUT_FACTORIES = {
  async collecting() {
    const [first] = await backend.createLines([300, 150]);
    await client.postDonation(first);
    return (await backend.getStoredCheckout(first.checkoutId)).id;
  },
  open: async () => (await openCheckout()).reference,
  processing: () => createSyncedCheckout('startBankPayment'),
  paid: () => createSyncedCheckout('pay'),
  cancelled: () => createSyncedCheckout('cancel'),
};

// By checkout status: a description, the statement and the expected error.
const VIOLATIONS = {
  collecting: [
    [
      'a submission with a missing line',
      buildUpdate("status = 'submitting', amount_minor = 300"),
      /sum of all its lines/,
    ],
    [
      'a submission without a total',
      buildUpdate("status = 'submitting'"),
      /submitted_checkout_has_total/,
    ],
    [
      'a second line for one charity',
      `INSERT INTO donations
       SELECT gen_random_uuid(), checkout_id, charity_id, 'Name', 'pa_1', 100
       FROM donations WHERE checkout_id = $1`,
      /donation_is_idempotent/,
    ],
  ],
  open: [
    ['another line', INSERT_LINE, /accepts no more lines/],
    ['another total', buildUpdate('amount_minor = 1'), /sum of all its lines/],
    ['another currency', buildUpdate("currency = 'TRY'"), /terms/],
    ['a second page', buildUpdate("partner_checkout_id = 'co_2'"), /terms/],
    [
      'a payment without a receipt',
      buildUpdate("status = 'paid'"),
      /receipt_matches_status/,
    ],
    [
      'a refusal',
      buildUpdate("status = 'failed', refusal = '{}'"),
      /refused_checkout_has_no_page/,
    ],
    [
      'a changed line',
      'UPDATE donations SET amount_minor = 1 WHERE checkout_id = $1',
      /cannot be changed/,
    ],
    [
      'a deleted line',
      'DELETE FROM donations WHERE checkout_id = $1',
      /cannot be changed or deleted/,
    ],
  ],
  processing: [['reopening', buildUpdate("status = 'open'"), /backward/]],
  paid: [
    ['cancellation', buildUpdate("status = 'cancelled'"), /final/],
    ['another receipt', buildUpdate("receipt_ref = 'RC-2'"), /final/],
    ['deletion', 'DELETE FROM checkouts WHERE id = $1', /cannot be deleted/],
  ],
  cancelled: [
    [
      'payment',
      buildUpdate("status = 'paid', receipt_ref = 'RC-1', paid_at = now()"),
      /final/,
    ],
  ],
};

for (const [status, violations] of Object.entries(VIOLATIONS)) {
  for (const [description, statement, expectedError] of violations) {
    test(`in status ${status}, the schema rejects ${description}`, async () => {
      const id = await CHECKOUT_FACTORIES[status]();

      await assert.rejects(pool.query(statement, [id]), expectedError);
    });
  }
}

test('the schema rejects a checkout inserted with a total and no lines', async () => {
  const insertion = pool.query(
    `INSERT INTO checkouts (install_id, client_checkout_id, status, currency,
                            line_count, language, amount_minor)
     VALUES (gen_random_uuid(), gen_random_uuid(), 'submitting', 'EUR', 1, 'en', 100)`,
  );

  await assert.rejects(insertion, /cannot have a total/);
});

test('only one of several concurrent inserts becomes the last line', async () => {
  const id = await CHECKOUT_FACTORIES.collecting();

  const results = await Promise.allSettled(
    Array.from({ length: 5 }, () => pool.query(INSERT_LINE, [id])),
  );

  const inserted = results.filter(({ status }) => status === 'fulfilled');
  assert.equal(inserted.length, 1);
});
