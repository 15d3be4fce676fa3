import { CURRENCY_CODES } from './currencies.js';
import { clampToRange, normalizeDigits } from './numbers.js';

export const PLEDGE_RANGE = { min: 10, max: 5000 };
export const LIMIT_RANGE = { min: 10, max: 10000000 };
const PLEDGE_STEP_MINOR = 10;

const MAX_TEXT_LENGTH = 40;
const ANY_AMOUNT = { min: 0, max: Infinity };

const INVISIBLE_MARKS =
  /[\u061c\u200b-\u200f\u202a-\u202e\u2066-\u2069\ufeff]/g;
const CURRENCY = [
  ...CURRENCY_CODES,
  '(?:US|CA|AU|C|A)?\\$',
  '(?:UK|E)?£',
  '[€₺﷼\u20c1]',
  '(?:TL|SR|QR|LE|Dhs?|S?Fr)\\.?',
  '(?:ر\\.س|د\\.إ|ج\\.م|ر\\.ق|د\\.م)\\.?',
].join('|');
const CURRENCY_AFFIX = new RegExp(`^(?:${CURRENCY}) ?| ?(?:${CURRENCY})$`, 'i');

// U+066B is the Arabic decimal mark. It never groups, so it is unambiguous.
const AMBIGUOUS_NUMBER = /^[1-9]\d{0,2}[.,]\d{3}$/;
const NUMBER_FORMATS = [
  /^(\d*)(?:[.,\u066b](\d*))?$/,
  /^([1-9]\d{0,2}(?:[ '’\u066c]\d{3})+)(?:[.,\u066b](\d*))?$/,
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:[.\u066b](\d*))?$/,
  /^([1-9]\d{0,2}(?:\.\d{3})+)(?:[,\u066b](\d*))?$/,
];

function normalizeAmount(text) {
  return normalizeDigits(text)
    .replace(/[\u060c\uff0c]/g, ',')
    .replace(/\uff0e/g, '.')
    .replace(/\s+/g, ' ')
    .replace(CURRENCY_AFFIX, '');
}

/**
 * Parses a typed amount into minor units.
 *
 * @returns {{minor: number} | {error: 'empty' | 'not-a-number' | 'ambiguous' |
 *   'too-many-decimals' | 'too-small' | 'too-large'}}
 */
export function parseAmount(text, { min, max }) {
  const visibleText = text.replace(INVISIBLE_MARKS, '').trim();
  if (visibleText === '') {
    return { error: 'empty' };
  }
  if (visibleText.length > MAX_TEXT_LENGTH) {
    return { error: 'not-a-number' };
  }

  const number = normalizeAmount(visibleText);
  if (AMBIGUOUS_NUMBER.test(number)) {
    return { error: 'ambiguous' };
  }
  const format = NUMBER_FORMATS.find(pattern => pattern.test(number));
  if (!format || !/\d/.test(number)) {
    return { error: 'not-a-number' };
  }
  const [, integerPart, fractionPart = ''] = format.exec(number);
  if (fractionPart.length > 2) {
    return { error: 'too-many-decimals' };
  }

  const minor = Number(
    integerPart.replace(/\D/g, '') + fractionPart.padEnd(2, '0'),
  );
  if (minor < min) {
    return { error: 'too-small' };
  }
  return minor > max ? { error: 'too-large' } : { minor };
}

/** Steps a typed pledge by 0.10. `direction` is 1 or -1; invalid text is 0. */
export function stepPledge(text, direction) {
  const { minor = 0 } = parseAmount(text, ANY_AMOUNT);
  return clampToRange(minor + direction * PLEDGE_STEP_MINOR, PLEDGE_RANGE);
}
