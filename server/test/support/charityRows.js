import { randomUUID } from 'node:crypto';

/** Inserts a listed charity that can be paid. It is not indexed for search. */
export async function insertCharity(pool, name = 'Clearwater Wells Trust') {
  const registrationNo = randomUUID();
  const id = `GB-CSV-${registrationNo}`;
  const partnerAccountId = `pa_${registrationNo}`;
  await pool.query(
    `INSERT INTO charities (id, register, country, registration_no, name,
                            partner_account_id, search_name, search_number)
     VALUES ($1, 'csv', 'GB', $2, $3, $4, '', '')`,
    [id, registrationNo, name, partnerAccountId],
  );
  return { id, name, partnerAccountId };
}

export function delistCharity(pool, id) {
  return pool.query('UPDATE charities SET is_listed = false WHERE id = $1', [
    id,
  ]);
}
