import fc from 'fast-check';
import {
  LIMIT_RANGE,
  parseAmount,
  PLEDGE_RANGE,
  stepPledge,
} from '../../../src/domain/amount.js';
import { CURRENCY_CODES } from '../../../src/domain/currencies.js';
import { createNumberFormatters } from '../../../src/i18n/numberFormatters.js';
import amountCases from '../../fixtures/amounts.json';

const RANGES = { pledge: PLEDGE_RANGE, limit: LIMIT_RANGE };
const namedCases = amountCases.map(row => ({
  ...row,
  name: JSON.stringify(row.input.slice(0, 24)),
}));

test.each(namedCases.filter(row => !row.error))(
  '$name as a $field is $expected',
  ({ input, field, expected }) => {
    expect(parseAmount(input, RANGES[field])).toEqual({ minor: expected });
  },
);

test.each(namedCases.filter(row => row.error))(
  '$name as a $field is refused as $error',
  ({ input, field, error }) => {
    expect([error].flat()).toContain(parseAmount(input, RANGES[field]).error);
  },
);

test.each(['en-GB', 'en-US', 'en-CH', 'tr-TR', 'ar-EG', 'ar-MA'])(
  'every amount that %s displays parses back to itself',
  languageTag => {
    const { formatAmount, formatMoney } = createNumberFormatters(languageTag);
    const property = fc.property(
      fc.integer(LIMIT_RANGE),
      fc.constantFrom(...CURRENCY_CODES),
      (minor, currency) => {
        expect(parseAmount(formatAmount(minor), LIMIT_RANGE)).toEqual({
          minor,
        });
        expect(parseAmount(formatMoney(minor, currency), LIMIT_RANGE)).toEqual({
          minor,
        });
      },
    );
    fc.assert(property, { seed: 1 });
  },
);

test('arbitrary text gives an error or an integer in range', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0159., €٫٥-e') });
  const property = fc.property(text, input => {
    const { minor, error } = parseAmount(input, PLEDGE_RANGE);
    return (
      Boolean(error) ||
      (Number.isInteger(minor) && minor >= 10 && minor <= 5000)
    );
  });
  fc.assert(property, { seed: 1, numRuns: 2000 });
});

test.each([
  ['1,50', 1, 160],
  ['1,23', -1, 113],
  ['0.10', -1, 10],
  ['49.95', 1, 5000],
  ['150', -1, 5000],
  ['abc', 1, 10],
])('stepping "%s" by %i gives %i', (text, direction, expected) => {
  expect(stepPledge(text, direction)).toBe(expected);
});
