import assert from 'node:assert/strict';

export function sumAmountsBy(items, getKey) {
  const totals = {};
  for (const item of items) {
    totals[getKey(item)] = (totals[getKey(item)] ?? 0) + item.amountMinor;
  }
  return totals;
}

async function listServerPayments(pool) {
  const { rows } = await pool.query(
    `SELECT currency, charity_id AS "charityId",
            donations.amount_minor AS "amountMinor"
     FROM donations JOIN checkouts ON checkouts.id = checkout_id
     WHERE status = 'paid'`,
  );
  return rows;
}

function listPartnerPayments(partnerCheckouts, charities) {
  const charityIds = new Map(
    charities.map(({ id, partnerAccountId }) => [partnerAccountId, id]),
  );
  return partnerCheckouts
    .filter(({ status }) => status === 'paid')
    .flatMap(({ currency, lines }) =>
      lines.map(({ partnerAccountId, amountMinor }) => ({
        currency,
        charityId: charityIds.get(partnerAccountId),
        amountMinor,
      })),
    );
}

/** What the partner, the server and the donors each hold to be paid. */
export async function createReport({ pool, partner }, charities, paidPledges) {
  const partnerCheckouts = await partner.listCheckouts();
  const { rows: statusCounts } = await pool.query(
    'SELECT status, count(*)::integer FROM checkouts GROUP BY 1 ORDER BY 1',
  );
  return {
    statusCounts,
    payablePages: partnerCheckouts.filter(({ status }) =>
      ['open', 'processing'].includes(status),
    ),
    payments: {
      partner: listPartnerPayments(partnerCheckouts, charities),
      server: await listServerPayments(pool),
      donors: paidPledges,
    },
  };
}

/** Asserts that all three agree, for each charity in each currency. */
export function assertReconciled({ payments, payablePages }) {
  const sumByRecipient = items =>
    sumAmountsBy(items, item => `${item.currency} ${item.charityId}`);
  const expected = sumByRecipient(payments.partner);

  assert.notDeepEqual(expected, {});
  assert.deepEqual(sumByRecipient(payments.server), expected);
  assert.deepEqual(sumByRecipient(payments.donors), expected);
  assert.deepEqual(payablePages, []);
}
