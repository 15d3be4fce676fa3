import { ImportError } from './errors.js';

// Delisting more than this usually means that a file is missing or incomplete.
const MAX_DELISTED_FRACTION = 1 / 5;

const REMOVE_DUPLICATES = `
  CREATE TEMPORARY TABLE imported ON COMMIT DROP AS
  SELECT DISTINCT ON (id) staged_rows.*, charities.is_listed IS TRUE AS was_listed
  FROM staged_rows
  LEFT JOIN charities USING (id)
  ORDER BY id, file_index, row_number`;

const SELECT_CONFLICT = `
  SELECT imported.registration_no,
         imported.file_index AS first_file, imported.row_number AS first_row,
         staged_rows.file_index AS second_file, staged_rows.row_number AS second_row
  FROM imported
  JOIN staged_rows USING (id)
  WHERE (imported.name, imported.partner_account_id)
     <> (staged_rows.name, staged_rows.partner_account_id)
  ORDER BY second_file, second_row
  LIMIT 1`;

const COUNT_LISTED = `
  SELECT count(*)::integer FROM charities WHERE register = $1 AND is_listed`;

const DELIST_ABSENT = `
  UPDATE charities
  SET is_listed = false
  WHERE register = $1 AND is_listed
    AND NOT EXISTS (SELECT FROM imported WHERE imported.id = charities.id)`;

const MUTABLE_COLUMNS = [
  'name',
  'partner_account_id',
  'income',
  'search_name',
  'search_number',
];

function listMutableColumns(table) {
  return MUTABLE_COLUMNS.map(column => `${table}.${column}`).join();
}

const UPDATE_CHANGED = `
  UPDATE charities
  SET (${MUTABLE_COLUMNS.join()}) = (${listMutableColumns('imported')})
  FROM imported
  WHERE imported.id = charities.id AND is_listed
    AND (${listMutableColumns('charities')}) <> (${listMutableColumns('imported')})`;

// The conflict clause lists a delisted charity again.
const INSERT_UNLISTED = `
  INSERT INTO charities (id, register, country, registration_no, ${MUTABLE_COLUMNS.join()})
  SELECT id, $1, country, registration_no, ${MUTABLE_COLUMNS.join()}
  FROM imported
  WHERE NOT was_listed
  ON CONFLICT (id) DO UPDATE
  SET (is_listed, ${MUTABLE_COLUMNS.join()}) = (true, ${listMutableColumns('excluded')})`;

async function checkConflicts(client, paths) {
  const { rows } = await client.query(SELECT_CONFLICT);
  const [conflict] = rows;
  if (conflict) {
    throw new ImportError(
      `Registration number ${conflict.registration_no} has different details in ` +
        `${paths[conflict.first_file]} row ${conflict.first_row} and ` +
        `${paths[conflict.second_file]} row ${conflict.second_row}`,
    );
  }
}

async function delistAbsentCharities(client, { registerName, isForced }) {
  const { rows } = await client.query(COUNT_LISTED, [registerName]);
  const listedCount = rows[0].count;
  const { rowCount } = await client.query(DELIST_ABSENT, [registerName]);
  if (!isForced && rowCount > listedCount * MAX_DELISTED_FRACTION) {
    throw new ImportError(
      `This import would delist ${rowCount} of the ${listedCount} listed ` +
        `${registerName} charities, which is over a fifth. Pass every file of ` +
        'the register in one command, or add --force',
    );
  }
  return rowCount;
}

/** Makes the register's listed charities equal to `staged_rows`. */
export async function applyStagedRows(
  client,
  { register, registerName, paths, isForced },
) {
  const { rowCount: listed } = await client.query(REMOVE_DUPLICATES);
  if (listed === 0) {
    throw new ImportError('No row is a currently registered charity');
  }
  // Autovacuum does not collect statistics on temporary tables.
  await client.query('ANALYZE imported');
  if (register.isConflictFatal) {
    await checkConflicts(client, paths);
  }
  const delisted = await delistAbsentCharities(client, {
    registerName,
    isForced,
  });
  const { rowCount: changed } = await client.query(UPDATE_CHANGED);
  const { rowCount: added } = await client.query(INSERT_UNLISTED, [
    registerName,
  ]);
  return { listed, added, changed, delisted };
}
