import { listLetterEdits, listSpacingEdits } from './edits.js';
import { intersectLists } from './postingList.js';

/**
 * A query with one edit applied, and its first `limit` matches.
 *
 * @typedef {{ words: string[], ranks: number[] }} Correction
 */

// A short prefix matches many unrelated names, so an edit that gives one is
// accepted only if nothing matches exactly and other words narrow the search.
const MIN_LENGTH = 4;
const MIN_NARROWED_LENGTH = 3;
const TWO_LETTER_WORDS = new Set(['at', 'de', 'in', 'of', 'st', 'to', 've']);

// A word in more names than this is not a typo if the query has exact matches.
const MAX_RARE_WORD_COUNT = 100;

function hasMatches(correction) {
  return correction.ranks.length > 0;
}

function hasMoreMatchesThan(count, lists) {
  return intersectLists(lists, count + 1).length > count;
}

/** Lists the words that could be the typo, with the other terms' lists. */
function findCandidateWords({ words, terms, lists, exactCount }) {
  return [...new Set(words)]
    .map(word => {
      const index = terms.indexOf(word);
      return {
        word,
        list: lists[index],
        otherLists: lists.toSpliced(index, 1),
      };
    })
    .filter(
      ({ list }) =>
        exactCount === 0 || !hasMoreMatchesThan(MAX_RARE_WORD_COUNT, [list]),
    )
    .filter(
      // If omitting a word adds no match, correcting it cannot add one either.
      ({ otherLists }) => hasMoreMatchesThan(exactCount, otherLists),
    );
}

function isAcceptedEdit(edit, { words, exactCount }) {
  return exactCount === 0 && words.length > 1
    ? edit.length >= MIN_NARROWED_LENGTH || TWO_LETTER_WORDS.has(edit)
    : edit.length >= MIN_LENGTH;
}

async function correctLetters(reader, search) {
  const { words, limit } = search;
  const corrections = [];
  for (const { word: typo, otherLists } of findCandidateWords(search)) {
    const edits = listLetterEdits(typo).filter(edit =>
      isAcceptedEdit(edit, search),
    );
    for (const [edit, list] of await reader.readPostingLists(edits)) {
      corrections.push({
        words: words.map(word => (word === typo ? edit : word)),
        ranks: intersectLists([list, ...otherLists], limit),
      });
    }
  }
  return corrections.filter(hasMatches);
}

async function correctSpacing(reader, { words, countryTerm, limit }) {
  const edits = listSpacingEdits(words);
  const listsByTerm = await reader.readPostingLists([
    countryTerm,
    ...new Set(edits.flat()),
  ]);
  return edits
    .filter(edit => edit.every(word => listsByTerm.has(word)))
    .map(edit => {
      const terms = [...new Set(edit), countryTerm];
      const lists = terms.map(term => listsByTerm.get(term));
      return { words: edit, ranks: intersectLists(lists, limit) };
    })
    .filter(hasMatches);
}

/**
 * Returns the corrections of one letter that have matches or, if nothing at all
 * matches, the corrections of one space.
 *
 * @returns {Promise<Correction[]>}
 */
export async function findCorrections(reader, search) {
  const corrections = await correctLetters(reader, search);
  return corrections.length > 0 || search.exactCount > 0
    ? corrections
    : correctSpacing(reader, search);
}
