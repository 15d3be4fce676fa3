export async function listDonations(database, checkoutId) {
  const { rows } = await database.query(
    `SELECT id,
            charity_id AS "charityId",
            charity_name AS "charityName",
            partner_account_id AS "partnerAccountId",
            amount_minor AS "amountMinor"
     FROM donations WHERE checkout_id = $1
     ORDER BY amount_minor DESC, charity_id`,
    [checkoutId],
  );
  return rows;
}

/** Returns the donation's id, or undefined if the charity is not listed. */
export async function insertDonation(
  database,
  checkoutId,
  { charityId, amountMinor },
) {
  const { rows } = await database.query(
    `INSERT INTO donations
       (checkout_id, charity_id, charity_name, partner_account_id, amount_minor)
     SELECT $1, id, name, partner_account_id, $3
     FROM charities WHERE id = $2 AND is_listed
     RETURNING id`,
    [checkoutId, charityId, amountMinor],
  );
  return rows[0]?.id;
}
