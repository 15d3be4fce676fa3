import { randomBytes, randomInt } from 'node:crypto';

const PAGE_LIFETIME_MS = 30 * 60_000;
// No 0, 1, I or O, which are easily misread.
const RECEIPT_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

const SCHEMA = `
  CREATE SCHEMA IF NOT EXISTS local_partner;
  CREATE TABLE IF NOT EXISTS local_partner.checkouts (
    position serial PRIMARY KEY,
    id text NOT NULL UNIQUE,
    idempotency_key text NOT NULL UNIQUE,
    request jsonb NOT NULL,
    status text NOT NULL DEFAULT 'open',
    expires_at timestamptz NOT NULL,
    receipt_ref text UNIQUE,
    paid_at timestamptz
  )`;

/** Each action, with the only status in which it applies. */
export const TRANSITIONS = {
  pay: { from: 'open', to: 'paid' },
  decline: { from: 'open', to: 'failed' },
  cancel: { from: 'open', to: 'cancelled' },
  expire: { from: 'open', to: 'expired' },
  startBankPayment: { from: 'open', to: 'processing' },
  settleBankPayment: { from: 'processing', to: 'paid' },
  failBankPayment: { from: 'processing', to: 'failed' },
};

export function sumLines(lines) {
  return lines.reduce((sum, line) => sum + line.amountMinor, 0);
}

function createReceiptRef() {
  const pickCharacter = () =>
    RECEIPT_ALPHABET[randomInt(RECEIPT_ALPHABET.length)];
  return 'RC-####-####'.replaceAll('#', pickCharacter);
}

/**
 * The local partner's checkouts. They have their own schema in the development
 * database, so they live exactly as long as the server's records of them.
 */
export async function createCheckoutStore({ pool, baseUrl, getNow, onChange }) {
  await pool.query(SCHEMA);

  async function queryCheckouts(statement, values) {
    const { rows } = await pool.query(statement, values);
    return rows.map(row => ({
      ...row.request,
      id: row.id,
      url: `${baseUrl}/pay/${row.id}`,
      status: row.status,
      amountMinor: sumLines(row.request.lines),
      expiresAt: row.expires_at.toISOString(),
      ...(row.status === 'paid' && {
        receiptRef: row.receipt_ref,
        receiptUrl: `${baseUrl}/receipts/${row.receipt_ref}`,
        paidAt: row.paid_at.toISOString(),
      }),
    }));
  }

  async function findCheckoutBy(column, value) {
    const [checkout] = await queryCheckouts(
      `SELECT * FROM local_partner.checkouts WHERE ${column} = $1`,
      [value],
    );
    const isOverdue =
      checkout?.status === 'open' && Date.parse(checkout.expiresAt) <= getNow();
    return isOverdue ? updateStatus(checkout.id, TRANSITIONS.expire) : checkout;
  }

  const findCheckout = id => findCheckoutBy('id', id);
  const findByIdempotencyKey = key => findCheckoutBy('idempotency_key', key);
  const findByReceipt = receiptRef => findCheckoutBy('receipt_ref', receiptRef);

  function listCheckouts() {
    return queryCheckouts(
      'SELECT * FROM local_partner.checkouts ORDER BY position',
    );
  }

  async function insertCheckout(idempotencyKey, request) {
    const id = `co_${randomBytes(12).toString('hex')}`;
    await pool.query(
      `INSERT INTO local_partner.checkouts
         (id, idempotency_key, request, expires_at)
       VALUES ($1, $2, $3, $4) ON CONFLICT (idempotency_key) DO NOTHING`,
      [id, idempotencyKey, request, new Date(getNow() + PAGE_LIFETIME_MS)],
    );
    return findByIdempotencyKey(idempotencyKey);
  }

  async function updateStatus(id, { from, to }) {
    const receipt =
      to === 'paid' ? [createReceiptRef(), new Date(getNow())] : [null, null];
    const [updated] = await queryCheckouts(
      `UPDATE local_partner.checkouts
       SET status = $3, receipt_ref = $4, paid_at = $5
       WHERE id = $1 AND status = $2 RETURNING *`,
      [id, from, to, ...receipt],
    );
    if (!updated) {
      return findCheckout(id);
    }
    onChange(updated);
    return updated;
  }

  /** Returns the checkout as it then stands, whether or not `action` applied. */
  async function applyAction(id, action) {
    const checkout = await findCheckout(id);
    return checkout && updateStatus(id, TRANSITIONS[action]);
  }

  return {
    findCheckout,
    findByIdempotencyKey,
    findByReceipt,
    listCheckouts,
    insertCheckout,
    applyAction,
  };
}
