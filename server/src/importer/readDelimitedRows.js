import { open } from 'node:fs/promises';

import { ImportError } from './errors.js';
import { findHeader } from './findHeader.js';
import { hasText, parseRecords } from './parseRecords.js';
import { readText } from './readText.js';

/**
 * @typedef {object} DelimitedFormat
 * @property {string} encoding
 * @property {string[]} [delimiters] Defaults to comma, semicolon and tab.
 * @property {string[]} columns
 * @property {string[]} [optionalColumns]
 * @property {object} [parserOptions] Further csv-parse options.
 * @property {boolean} [isSpreadsheet] Spreadsheets may omit the empty fields at
 *   the end of a row, and the final line break.
 */

async function hasFinalLineBreak(path) {
  const file = await open(path);
  try {
    const { size } = await file.stat();
    const { buffer } = await file.read(Buffer.alloc(1), 0, 1, size - 1);
    return /[\r\n]/.test(buffer.toString());
  } finally {
    await file.close();
  }
}

function getFieldCountRange(header, format) {
  if (!format.isSpreadsheet) {
    return { min: header.fieldCount, max: header.fieldCount };
  }
  const indexes = format.columns.map(name => header.columnIndexes.get(name));
  return { min: Math.max(...indexes) + 1, max: header.fields.length };
}

function checkFieldCount({ rowNumber, fields }, header, { min, max }) {
  if (fields.length < min) {
    throw new ImportError(
      `row ${rowNumber} has ${fields.length} of ${header.fieldCount} fields. The row is incomplete or the file is cut off`,
    );
  }
  if (fields.findLastIndex(hasText) >= max) {
    throw new ImportError(
      `row ${rowNumber} has more fields than the header. Quote any value that contains the delimiter`,
    );
  }
}

async function checkLastRecord(path, { rowNumber, fields }, header, format) {
  const canBeCutOff = format.isSpreadsheet
    ? fields.length < header.fieldCount
    : hasText(fields.at(-1));
  if (canBeCutOff && !(await hasFinalLineBreak(path))) {
    throw new ImportError(
      `the file is cut off in row ${rowNumber}. If that row is complete, end it with a line break`,
    );
  }
}

function isHeader({ fields }, header) {
  return fields.every((field, index) => field === header.fields[index]);
}

/**
 * Yields `{ rowNumber, row }` for each data row; `row` is keyed by column name.
 *
 * @param {string} path
 * @param {DelimitedFormat} format
 */
export async function* readDelimitedRows(path, format) {
  const header = await findHeader(path, format);
  const fieldCountRange = getFieldCountRange(header, format);
  const records = parseRecords(readText(path, format.encoding), {
    ...format.parserOptions,
    delimiter: header.delimiter,
  });
  let lastRecord;
  for await (const record of records) {
    if (record.rowNumber < header.rowNumber || isHeader(record, header)) {
      continue;
    }
    checkFieldCount(record, header, fieldCountRange);
    const row = {};
    for (const [column, index] of header.columnIndexes) {
      row[column] = record.fields[index]?.trim() ?? '';
    }
    yield { rowNumber: record.rowNumber, row };
    lastRecord = record;
  }
  if (lastRecord) {
    await checkLastRecord(path, lastRecord, header, format);
  }
}
