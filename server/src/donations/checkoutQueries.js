const COLUMNS = `
  id, status, currency, language, refusal,
  line_count AS "lineCount",
  public_url AS "publicUrl",
  amount_minor AS "amountMinor",
  partner_checkout_id AS "partnerCheckoutId",
  checkout_url AS "checkoutUrl",
  expires_at AS "expiresAt",
  receipt_ref AS "receiptRef",
  receipt_url AS "receiptUrl",
  paid_at AS "paidAt"`;

export async function findCheckout(database, id) {
  const { rows } = await database.query(
    `SELECT ${COLUMNS} FROM checkouts WHERE id = $1`,
    [id],
  );
  return rows[0];
}

export async function findCheckoutByDonation(database, installId, donationId) {
  const { rows } = await database.query(
    `SELECT ${COLUMNS} FROM checkouts
     WHERE install_id = $1
       AND id = (SELECT checkout_id FROM donations WHERE donations.id = $2)`,
    [installId, donationId],
  );
  return rows[0];
}

/**
 * Locks an install's checkout until the transaction ends. If it is absent, it
 * is first created from `initialValues`.
 */
export async function lockCheckout(
  client,
  { installId, checkoutId },
  initialValues,
) {
  const { status, currency, lineCount, language, publicUrl } = initialValues;
  await client.query(
    `INSERT INTO checkouts (install_id, client_checkout_id, status, currency,
                            line_count, language, public_url)
     VALUES ($1, $2, $3, $4, $5, $6, $7)
     ON CONFLICT (install_id, client_checkout_id) DO NOTHING`,
    [installId, checkoutId, status, currency, lineCount, language, publicUrl],
  );
  const { rows } = await client.query(
    `SELECT ${COLUMNS} FROM checkouts
     WHERE install_id = $1 AND client_checkout_id = $2 FOR UPDATE`,
    [installId, checkoutId],
  );
  return rows[0];
}

/**
 * Runs a conditional UPDATE whose $1 is `id`, and returns the row as it then
 * stands, also when a concurrent request changed it first.
 */
async function updateCheckout(database, id, clauses, values = []) {
  const { rows } = await database.query(
    `UPDATE checkouts ${clauses} RETURNING ${COLUMNS}`,
    [id, ...values],
  );
  return rows[0] ?? findCheckout(database, id);
}

export function markSubmitting(database, id, amountMinor) {
  return updateCheckout(
    database,
    id,
    `SET status = 'submitting', amount_minor = $2
     WHERE id = $1 AND status = 'collecting'`,
    [amountMinor],
  );
}

export function markRefused(database, id, refusal) {
  return updateCheckout(
    database,
    id,
    `SET status = 'failed', refusal = $2
     WHERE id = $1 AND status IN ('collecting', 'submitting')`,
    [refusal],
  );
}

export function cancelIfCollecting(database, id) {
  return updateCheckout(
    database,
    id,
    `SET status = 'cancelled' WHERE id = $1 AND status = 'collecting'`,
  );
}

/** Ignores a `report` that is no newer than the stored status. */
export function advanceStatus(database, id, report) {
  return updateCheckout(
    database,
    id,
    `SET status = $2, partner_checkout_id = $3, checkout_url = $4,
         expires_at = $5, receipt_ref = $6, receipt_url = $7, paid_at = $8
     WHERE id = $1 AND NOT is_final(status) AND status < $2
       AND coalesce(partner_checkout_id, $3) = $3`,
    [
      report.status,
      report.partnerCheckoutId,
      report.checkoutUrl,
      report.expiresAt,
      report.receiptRef,
      report.receiptUrl,
      report.paidAt,
    ],
  );
}

/**
 * Returns up to `limit` unsettled checkouts that are due, and postpones them so
 * that no other server copy reads them too. The delay is a tenth of the
 * checkout's age, between `minimumDelayMs` and one hour.
 */
export async function claimDueCheckouts(database, limit, minimumDelayMs) {
  const { rows } = await database.query(
    `UPDATE checkouts
     SET next_sweep_at = now() + greatest(
       $2 * interval '1 millisecond',
       least((now() - created_at) / 10, interval '1 hour'))
     WHERE id = ANY (ARRAY(
       SELECT id FROM checkouts
       WHERE status IN ('submitting', 'open', 'processing')
         AND next_sweep_at <= now()
       ORDER BY next_sweep_at LIMIT $1 FOR UPDATE SKIP LOCKED))
     RETURNING ${COLUMNS}`,
    [limit, minimumDelayMs],
  );
  return rows;
}
