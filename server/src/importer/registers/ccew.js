import { readJsonRows } from '../readJsonRows.js';
import {
  hasValue,
  readIncome,
  readName,
  readRegistrationNo,
} from './fields.js';

const FORMAT = {
  columns: [
    'registered_charity_number',
    'linked_charity_number',
    'charity_name',
    'charity_registration_status',
  ],
};
const NUMBER_FORMAT = { pattern: /^\d{1,10}$/, description: 'a number' };

function toCharity(row) {
  // A linked charity is a fund that shares the number of its main charity.
  if (
    !hasValue(row, 'charity_registration_status', 'registered') ||
    Number(row.linked_charity_number) !== 0
  ) {
    return null;
  }
  const registrationNo = readRegistrationNo(
    row,
    'registered_charity_number',
    NUMBER_FORMAT,
  );
  return {
    id: `GB-CHC-${registrationNo}`,
    country: 'GB',
    registrationNo,
    name: readName(row, 'charity_name'),
    income: readIncome(row, 'latest_income'),
  };
}

/** The `charity` table of the Charity Commission for England and Wales. */
export const ccew = { readRows: path => readJsonRows(path, FORMAT), toCharity };
