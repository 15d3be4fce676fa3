import { foldSearchText } from '../../../../src/domain/searchText.js';
import { createValueError, ImportError } from '../errors.js';
import { toReadableCase } from '../readableCase.js';

const DEFAULT_MAX_LENGTH = 500;

/** Returns the value on one line, without control or direction characters. */
export function readOptionalText(row, column, maxLength = DEFAULT_MAX_LENGTH) {
  const text = String(row[column] ?? '')
    .replace(/[\p{Bidi_Control}\u200b]/gu, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim()
    .normalize();
  if (text.length > maxLength) {
    throw new ImportError(`${column} is longer than ${maxLength} characters`);
  }
  return text;
}

export function readRequiredText(row, column, maxLength) {
  const text = readOptionalText(row, column, maxLength);
  if (text === '') {
    throw new ImportError(`${column} is empty`);
  }
  return text;
}

export function readName(row, column, language = 'en') {
  return toReadableCase(readRequiredText(row, column), language);
}

export function readRegistrationNo(row, column, { pattern, description }) {
  const text = String(row[column]);
  if (!pattern.test(text)) {
    throw createValueError(row, column, description);
  }
  return text;
}

/** A blank or negative income counts as 0. */
export function readIncome(row, column) {
  const income = Math.round(Number(row[column] ?? 0));
  if (!Number.isSafeInteger(income)) {
    throw createValueError(row, column, 'a number without separators');
  }
  return Math.max(income, 0);
}

/** Compares with the lower-case `expected`, ignoring case and punctuation. */
export function hasValue(row, column, expected) {
  return foldSearchText(String(row[column])) === expected;
}
