import { listLetterEdits, listSpacingEdits } from './edits.js';
import {
  intersectLists,
  intersectOtherLists,
  takeRanks,
} from './postingList.js';

/**
 * A query with one edit applied, and its first `limit` matches.
 *
 * @typedef {{ words: string[], ranks: number[] }} Correction
 */

// A short word is one edit away from many unrelated words, so it is accepted
// only if nothing matches exactly and other words narrow the search.
const MIN_LENGTH = 4;
const MIN_NARROWED_LENGTH = 2;

function createCorrection(words, lists, limit) {
  return { words, ranks: takeRanks(intersectLists(lists), limit) };
}

function hasMatches(correction) {
  return correction.ranks.length > 0;
}

async function correctLetters(
  reader,
  { words, terms, lists, exactCount, limit },
) {
  const isNarrowed = exactCount === 0 && words.length > 1;
  const minLength = isNarrowed ? MIN_NARROWED_LENGTH : MIN_LENGTH;
  const candidates = intersectOtherLists(lists)
    .map((otherMatches, index) => ({ term: terms[index], otherMatches }))
    .filter(({ term }) => words.includes(term))
    // If omitting a word adds no match, correcting it cannot add one either.
    .filter(
      ({ otherMatches }) =>
        takeRanks(otherMatches, exactCount + 1).length > exactCount,
    )
    .map(candidate => ({
      ...candidate,
      edits: new Set(listLetterEdits(candidate.term, minLength)),
    }));
  const listsByEdit = await reader.readPostingLists(
    candidates.flatMap(({ edits }) => [...edits]),
  );

  const corrections = candidates.flatMap(({ term, otherMatches, edits }) =>
    [...listsByEdit]
      .filter(([edit]) => edits.has(edit))
      .map(([edit, list]) => {
        const editedWords = words.map(word => (word === term ? edit : word));
        return createCorrection(editedWords, [list, otherMatches], limit);
      }),
  );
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
      const terms = [countryTerm, ...new Set(edit)];
      return createCorrection(
        edit,
        terms.map(term => listsByTerm.get(term)),
        limit,
      );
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
