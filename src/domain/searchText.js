export const MAX_QUERY_LENGTH = 100;

// Letters that Unicode decomposition does not reduce to a base letter.
const LETTER_REPLACEMENTS = new Map([
  ['ı', 'i'],
  ['ß', 'ss'],
  ['æ', 'ae'],
  ['œ', 'oe'],
  ['ø', 'o'],
  ['ł', 'l'],
  ['đ', 'd'],
  ['ς', 'σ'],
  ['\u0671', '\u0627'], // alef wasla to alef
  ['\u0629', '\u0647'], // teh marbuta to heh
  ['\u0649', '\u064a'], // alef maksura to yeh
  ['\u06cc', '\u064a'], // Farsi yeh to yeh
  ['\u06a9', '\u0643'], // keheh to kaf
]);
const REPLACED_LETTERS = new RegExp(
  `[${[...LETTER_REPLACEMENTS.keys()].join('')}]`,
  'g',
);
const APOSTROPHES = /['`´‘’]/g;
// Accents, Arabic vowel marks, invisible formatting characters, and modifier
// letters such as the tatweel.
const IGNORED_CHARACTERS = /[\p{M}\p{Cf}\p{Lm}]/gu;
const ARABIC_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const INITIALISM_PERIODS = /\b([a-z])\.(?=[a-z]\b)/g;
const SEPARATORS = /[^\p{L}\p{N}]+/u;
const ONLY_SYMBOLS = /^[^\p{L}\p{N}&]+$/u;
// The prefixes al-, wal-, bil- and lil-.
const ARABIC_ARTICLE = /^(?:ال|وال|بال|لل)+/;
const INCOMPLETE_ARABIC_ARTICLE = / (?:ا|و|وا|ب|با|ل)$/;
export const LEADING_ENGLISH_ARTICLE = /^the /;

/**
 * Reduces text to lower-case words separated by single spaces, so that every
 * common spelling of a name compares equal. The directory stores the result:
 * import each register again after changing this function.
 */
export function foldSearchText(text) {
  return text
    .replace(APOSTROPHES, '')
    .normalize('NFKD')
    .toLowerCase()
    .replace(IGNORED_CHARACTERS, '')
    .replace(REPLACED_LETTERS, letter => LETTER_REPLACEMENTS.get(letter))
    .replace(ARABIC_DIGITS, convertArabicDigit)
    .replace(INITIALISM_PERIODS, '$1')
    .replace(/&/g, ' and ')
    .split(SEPARATORS)
    .map(removeArabicArticle)
    .filter(Boolean)
    .join(' ');
}

export function removeArabicArticle(word) {
  return word.replace(ARABIC_ARTICLE, '');
}

// Both Arabic digit ranges start at a multiple of 16.
function convertArabicDigit(digit) {
  return String(digit.charCodeAt(0) % 16);
}

/** Folds a registration number, so that 12-3456789 equals 123456789. */
export function foldRegistrationNo(text) {
  return foldSearchText(text).replace(/ /g, '');
}

/**
 * Returns the words that must each start a word of the name, and the prefix to
 * try on registration numbers. A blank query has no words and matches every
 * charity. A query of symbols alone matches none, and parses to null.
 *
 * @returns {{ words: string[], numberPrefix: string | null } | null}
 */
export function parseSearchQuery(query) {
  if (ONLY_SYMBOLS.test(query.trim())) {
    return null;
  }
  const text = foldSearchText(query)
    .replace(LEADING_ENGLISH_ARTICLE, '')
    .replace(INCOMPLETE_ARABIC_ARTICLE, '');
  return {
    words: text.split(' ').filter(Boolean),
    numberPrefix: /\d/.test(text) ? foldRegistrationNo(query) : null,
  };
}

/** Applies the directory's matching rules, except for typo correction. */
export function matchesCharity({ name, registrationNo }, query) {
  const parsedQuery = parseSearchQuery(query);
  if (!parsedQuery) {
    return false;
  }
  const { words, numberPrefix } = parsedQuery;
  if (
    numberPrefix &&
    foldRegistrationNo(registrationNo).startsWith(numberPrefix)
  ) {
    return true;
  }
  const nameWords = foldSearchText(name).split(' ');
  return words.every(word =>
    nameWords.some(nameWord => nameWord.startsWith(word)),
  );
}
