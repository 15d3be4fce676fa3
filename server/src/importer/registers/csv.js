import { createValueError, ImportError } from '../errors.js';
import { readDelimitedRows } from '../readDelimitedRows.js';
import { readName, readOptionalText, readRequiredText } from './fields.js';

const FORMAT = {
  encoding: 'utf-8',
  parserOptions: { ltrim: true },
  columns: ['country', 'registration_no', 'name'],
  optionalColumns: ['partner_account_id'],
  isSpreadsheet: true,
};
const MAX_NUMBER_LENGTH = 50;
// Such as 1.23E+11 or 1234.00.
const REFORMATTED_NUMBER = /^\d([.,]\d+)?E\+\d+$|^\d+[.,]00?$/i;
const REGION_NAMES = new Intl.DisplayNames('en', {
  type: 'region',
  fallback: 'none',
});

function readCountry(row) {
  const code = readRequiredText(row, 'country').toUpperCase();
  if (!/^[A-Z]{2}$/.test(code) || !REGION_NAMES.of(code)) {
    throw createValueError(row, 'country', 'a two-letter ISO code such as TR');
  }
  // Resolves an alias, such as UK for GB.
  return new Intl.Locale(`und-${code}`).region;
}

function readSpreadsheetNumber(row) {
  const text = readRequiredText(row, 'registration_no', MAX_NUMBER_LENGTH);
  if (REFORMATTED_NUMBER.test(text)) {
    throw new ImportError(
      `the spreadsheet reformatted registration_no as ${text}. Format the column as text and enter the number again`,
    );
  }
  return text;
}

function toCharity(row) {
  const country = readCountry(row);
  const registrationNo = readSpreadsheetNumber(row);
  const name = readName(row, 'name', country === 'TR' ? 'tr' : 'en');
  // Saving Arabic in a Western encoding turns every letter into "?".
  if (!/[\p{L}\p{N}]/u.test(name)) {
    throw new ImportError(
      `name "${name}" has no letters. Save the spreadsheet as "CSV UTF-8"`,
    );
  }
  return {
    id: `${country}-CSV-${registrationNo}`,
    country,
    registrationNo,
    name,
    partnerAccountId: readOptionalText(row, 'partner_account_id'),
  };
}

/** The operator's own list, for countries that publish no bulk register. */
export const csv = {
  readRows: path => readDelimitedRows(path, FORMAT),
  toCharity,
  // Choosing one of two conflicting rows could pay the wrong account.
  isConflictFatal: true,
};
