import { readDelimitedRows } from '../readDelimitedRows.js';
import { hasValue, readName, readRegistrationNo } from './fields.js';

const FORMAT = {
  encoding: 'windows-1252',
  delimiters: ['\t'],
  // Fields are never quoted, so a quotation mark is part of the name.
  parserOptions: { quote: false },
  columns: [
    'BN/Registration number',
    'Organization name',
    'Status',
    'Type of qualified donee',
    'Sanction',
  ],
};
// Several charities can share the first nine digits.
const NUMBER_FORMAT = {
  pattern: /^\d{9}RR\d{4}$/,
  description: '9 digits, RR and 4 digits',
};

function toCharity(row) {
  if (
    !hasValue(row, 'Status', 'registered') ||
    !hasValue(row, 'Type of qualified donee', 'charity') ||
    /suspended/i.test(row.Sanction)
  ) {
    return null;
  }
  const registrationNo = readRegistrationNo(
    row,
    'BN/Registration number',
    NUMBER_FORMAT,
  );
  return {
    id: `CA-CRA-${registrationNo}`,
    country: 'CA',
    registrationNo,
    name: readName(row, 'Organization name'),
  };
}

/** The list of charities of the Canada Revenue Agency. */
export const cra = {
  readRows: path => readDelimitedRows(path, FORMAT),
  toCharity,
};
