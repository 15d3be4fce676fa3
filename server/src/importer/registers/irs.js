import { readDelimitedRows } from '../readDelimitedRows.js';
import { readIncome, readName, readRegistrationNo } from './fields.js';

const FORMAT = {
  encoding: 'utf-8',
  columns: [
    'EIN',
    'NAME',
    'SUBSECTION',
    'AFFILIATION',
    'STATUS',
    'INCOME_AMT',
    'SORT_NAME',
  ],
};
const NUMBER_FORMAT = { pattern: /^\d{9}$/, description: '9 digits' };

// Section 501(c)(3).
const CHARITABLE_SUBSECTION = 3;
// Unconditional, conditional, and terminating private foundation status.
const EXEMPT_STATUSES = [1, 2, 25];
// Branches share the NAME of their parent, and SORT_NAME distinguishes them.
const BRANCH_AFFILIATION = 9;

function toCharity(row) {
  if (
    Number(row.SUBSECTION) !== CHARITABLE_SUBSECTION ||
    !EXEMPT_STATUSES.includes(Number(row.STATUS))
  ) {
    return null;
  }
  const registrationNo = readRegistrationNo(row, 'EIN', NUMBER_FORMAT);
  const name = readName(row, 'NAME');
  const hasBranchName =
    Number(row.AFFILIATION) === BRANCH_AFFILIATION &&
    row.SORT_NAME !== '' &&
    row.SORT_NAME !== row.NAME;
  return {
    id: `US-EIN-${registrationNo}`,
    country: 'US',
    registrationNo,
    name: hasBranchName ? `${name} – ${readName(row, 'SORT_NAME')}` : name,
    income: readIncome(row, 'INCOME_AMT'),
  };
}

/** The Exempt Organizations Business Master File of the United States. */
export const irs = {
  readRows: path => readDelimitedRows(path, FORMAT),
  toCharity,
};
