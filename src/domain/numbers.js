// Arabic-Indic, Persian and full-width digits. Each block starts at 0x...0.
const NON_ASCII_DIGITS = /[\u0660-\u0669\u06f0-\u06f9\uff10-\uff19]/g;

export function normalizeDigits(text) {
  return text.replace(NON_ASCII_DIGITS, digit =>
    String(digit.charCodeAt(0) % 16),
  );
}

export function isInRange(value, { min, max }) {
  return Number.isInteger(value) && value >= min && value <= max;
}

export function clampToRange(value, { min, max }) {
  return Math.min(Math.max(value, min), max);
}

/** Wraps around like a clock face: max + 1 is min. */
export function wrapToRange(value, { min, max }) {
  const size = max - min + 1;
  return min + ((((value - min) % size) + size) % size);
}

/** Returns null unless `text` is an integer inside `range`. */
export function parseInteger(text, range) {
  const digits = normalizeDigits(text).trim();
  return /^\d+$/.test(digits) && isInRange(Number(digits), range)
    ? Number(digits)
    : null;
}

/** Adds `delta` to a typed integer. Invalid text counts as 0. */
export function stepInteger(text, delta, range) {
  const value = parseInteger(text, { min: 0, max: Infinity }) ?? 0;
  return clampToRange(value + delta, range);
}
