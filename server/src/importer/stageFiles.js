import { pipeline } from 'node:stream/promises';

import { from as copyFrom } from 'pg-copy-streams';

import {
  foldRegistrationNo,
  foldSearchText,
} from '../../../src/domain/searchText.js';
import { ImportError } from './errors.js';

const ROWS_PER_CHUNK = 1000;

const CREATE_STAGING_TABLE = `
  CREATE TEMPORARY TABLE staged_rows (
    file_index integer,
    row_number integer,
    id text COLLATE "C",
    country text,
    registration_no text,
    name text,
    partner_account_id text,
    income bigint,
    search_name text COLLATE "C",
    search_number text COLLATE "C"
  ) ON COMMIT DROP`;

/** Formats a row of `staged_rows`. No value contains a tab or a line break. */
function formatCopyLine(fileIndex, rowNumber, charity) {
  const values = [
    fileIndex,
    rowNumber,
    charity.id,
    charity.country,
    charity.registrationNo,
    charity.name,
    charity.partnerAccountId || charity.id,
    charity.income ?? 0,
    foldSearchText(charity.name),
    foldRegistrationNo(charity.registrationNo),
  ];
  return `${values.join('\t').replaceAll('\\', '\\\\')}\n`;
}

function addLocation(error, location) {
  return error instanceof ImportError
    ? new ImportError(`${location}: ${error.message}`, { cause: error })
    : error;
}

function convertRow(register, { rowNumber, row }) {
  try {
    return register.toCharity(row);
  } catch (error) {
    throw addLocation(error, `row ${rowNumber}`);
  }
}

async function stageFile(client, { register, path, fileIndex, onProgress }) {
  let rowCount = 0;

  async function* generateChunks() {
    let chunk = '';
    for await (const record of register.readRows(path)) {
      const charity = convertRow(register, record);
      if (charity) {
        chunk += formatCopyLine(fileIndex, record.rowNumber, charity);
      }
      rowCount += 1;
      if (rowCount % ROWS_PER_CHUNK === 0) {
        onProgress({ phase: 'reading', path, rowCount });
        yield chunk;
        chunk = '';
      }
    }
    yield chunk;
  }

  await pipeline(
    generateChunks,
    client.query(copyFrom('COPY staged_rows FROM STDIN')),
  );
  if (rowCount === 0) {
    throw new ImportError('the file is empty: it has no data rows');
  }
  onProgress({ phase: 'read', path, rowCount });
  return rowCount;
}

/**
 * Streams the charities in `paths` into the temporary table `staged_rows`.
 * Returns the number of rows read, including those that are not charities.
 */
export async function stageFiles(client, { register, paths, onProgress }) {
  await client.query(CREATE_STAGING_TABLE);
  let rowCount = 0;
  for (const [fileIndex, path] of paths.entries()) {
    try {
      rowCount += await stageFile(client, {
        register,
        path,
        fileIndex,
        onProgress,
      });
    } catch (error) {
      throw addLocation(error, path);
    }
  }
  return rowCount;
}
