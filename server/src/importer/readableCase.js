const MINOR_WORDS = new Set(
  'an and at by for from in of on or the to with au aux de des du et ile ve'.split(
    ' ',
  ),
);
// Initialisms with a vowel. Those without one are recognised by NO_VOWELS.
const INITIALISMS = new Set(
  `aids ame cio ems hiv naacp ni pta pto ptsa rda rnli rspca spca uk unicef us
   usa ymca ywca ny nyc`.split(/\s+/),
);
const ABBREVIATIONS = new Set(
  'ctr dr fdn ft jr ltd mr mrs mt mtn rd sr st sts tr'.split(' '),
);
const NO_VOWELS = /^[bcdfghj-np-tvwxz]+$/;
const ROMAN_NUMERAL = /^(?!xi$)x{0,3}(ix|iv|v?i{0,3})$/;
const ORDINAL = /^\d+(st|nd|rd|th)$/;
const WORD = /[\p{L}\p{N}][\p{L}\p{M}\p{N}'’]*/gu;
// The first letter, and the one after the prefix in O'Neill or McDonald.
const INITIAL_LETTERS = /(?<=^|^[dlo]['’]|^mc)\p{L}/gu;
const CONTINUED_PHRASE = /[\p{L}\p{N},][ -]$/u;

function isInitialism(word) {
  return (
    INITIALISMS.has(word) ||
    ROMAN_NUMERAL.test(word) ||
    (NO_VOWELS.test(word) && !ABBREVIATIONS.has(word)) ||
    (/\d/.test(word) && !ORDINAL.test(word))
  );
}

/**
 * Converts an all-capitals name to title case, and returns any other name as
 * it is. `language` decides whether I is the capital of i or of Turkish ı.
 */
export function toReadableCase(name, language) {
  if (/\p{Ll}/u.test(name)) {
    return name;
  }
  return name.replace(WORD, (upperCaseWord, offset) => {
    const word = upperCaseWord.toLocaleLowerCase(language);
    if (isInitialism(word)) {
      return upperCaseWord;
    }
    if (MINOR_WORDS.has(word) && CONTINUED_PHRASE.test(name.slice(0, offset))) {
      return word;
    }
    return word.replace(INITIAL_LETTERS, letter =>
      letter.toLocaleUpperCase(language),
    );
  });
}
