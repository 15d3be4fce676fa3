import { intersectLists } from './postingList.js';

// A shorter word is one edit away from many unrelated words, so it is used
// only if nothing matches exactly and other words narrow the search.
const MIN_CORRECTION_LENGTH = 4;
const MIN_NARROWED_CORRECTION_LENGTH = 2;

// The letters that remain after folding.
const ALPHABETS = [
  [...'abcdefghijklmnopqrstuvwxyz'],
  [...'ءابتثجحخدذرزسشصضطظعغفقكلمنهوي'],
];

/** Lists each insertion, deletion, substitution and transposition of `word`. */
function listCorrections(word, minLength) {
  const alphabet = ALPHABETS.find(letters =>
    letters.some(letter => word.includes(letter)),
  );
  if (!alphabet) {
    return [];
  }
  const corrections = new Set();
  // Appending a letter is left out: `word` already matches as a prefix.
  for (let index = 0; index < word.length; index++) {
    const head = word.slice(0, index);
    const tail = word.slice(index + 1);
    corrections.add(head + tail);
    corrections.add(head + tail.slice(0, 1) + word[index] + tail.slice(1));
    for (const letter of alphabet) {
      corrections.add(head + letter + tail);
      corrections.add(head + letter + word[index] + tail);
    }
  }
  corrections.delete(word);
  return [...corrections].filter(({ length }) => length >= minLength);
}

function mergeRanks(rankArrays, limit) {
  return [...new Set(rankArrays.flat())].sort((a, b) => a - b).slice(0, limit);
}

/**
 * Returns, in ascending order, the first `limit` ranks that match once one of
 * `words` is corrected. `lists` holds the posting list of each word, followed
 * by the filter's, and `exactCount` is the size of their intersection.
 */
export async function findTypoMatches(
  reader,
  { words, lists, exactCount, limit },
) {
  const minLength =
    exactCount === 0 && words.length > 1
      ? MIN_NARROWED_CORRECTION_LENGTH
      : MIN_CORRECTION_LENGTH;
  const matches = [];
  for (const [index, word] of words.entries()) {
    const otherLists = lists.toSpliced(index, 1);
    // If omitting the word adds no match, correcting it cannot add one either.
    if (intersectLists(otherLists, exactCount + 1).length === exactCount) {
      continue;
    }
    const corrections = listCorrections(word, minLength);
    const listsByTerm = await reader.readPostingLists(corrections);
    for (const list of listsByTerm.values()) {
      matches.push(intersectLists([list, ...otherLists], limit));
    }
  }
  return mergeRanks(matches, limit);
}

/** Lists each way to join two adjacent words, or to split one in two. */
function listSpacingEdits(words) {
  const joins = words.slice(1).map((nextWord, index) => ({
    index,
    replacedCount: 2,
    terms: [words[index] + nextWord],
  }));
  const splits = words.flatMap((word, index) =>
    Array.from(word, (_, offset) => [word.slice(0, offset), word.slice(offset)])
      .filter(terms =>
        terms.every(({ length }) => length >= MIN_NARROWED_CORRECTION_LENGTH),
      )
      .map(terms => ({ index, replacedCount: 1, terms })),
  );
  return [...joins, ...splits];
}

/** Like findTypoMatches, for one extra or missing space, as in "redcross". */
export async function findSpacingMatches(reader, { words, lists, limit }) {
  const edits = listSpacingEdits(words);
  const listsByTerm = await reader.readPostingLists(
    edits.flatMap(edit => edit.terms),
  );
  const matches = edits
    .filter(({ terms }) => terms.every(term => listsByTerm.has(term)))
    .map(({ index, replacedCount, terms }) => {
      const newLists = terms.map(term => listsByTerm.get(term));
      return intersectLists(
        lists.toSpliced(index, replacedCount, ...newLists),
        limit,
      );
    });
  return mergeRanks(matches, limit);
}
