import { readDelimitedRows } from '../readDelimitedRows.js';
import {
  hasValue,
  readIncome,
  readName,
  readRegistrationNo,
} from './fields.js';

const FORMAT = {
  encoding: 'windows-1252',
  columns: ['Reg charity number', 'Charity name', 'Status', 'Total income'],
};
const NUMBER_FORMAT = { pattern: /^\d{6}$/, description: '6 digits' };

function toCharity(row) {
  // Status also holds filing states, such as "Overdue: 64 days".
  if (hasValue(row, 'Status', 'removed')) {
    return null;
  }
  const registrationNo = readRegistrationNo(
    row,
    'Reg charity number',
    NUMBER_FORMAT,
  );
  return {
    id: `GB-NIC-${registrationNo}`,
    country: 'GB',
    registrationNo,
    name: readName(row, 'Charity name'),
    income: readIncome(row, 'Total income'),
  };
}

/** The register of the Charity Commission for Northern Ireland. */
export const ccni = {
  readRows: path => readDelimitedRows(path, FORMAT),
  toCharity,
};
