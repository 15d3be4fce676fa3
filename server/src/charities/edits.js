import { removeArabicArticle } from '../../../src/domain/searchText.js';

const MIN_SPLIT_LENGTH = 2;

// The letters that remain after folding.
const ALPHABETS = [
  [...'abcdefghijklmnopqrstuvwxyz'],
  [...'ءابتثجحخدذرزسشصضطظعغفقكلمنهوي'],
];

/** Lists each insertion, deletion, substitution and transposition of `word`. */
export function listLetterEdits(word) {
  const alphabet = ALPHABETS.find(letters =>
    letters.some(letter => word.includes(letter)),
  );
  if (!alphabet) {
    return [];
  }
  const edits = [];
  for (let index = 0; index < word.length; index++) {
    const head = word.slice(0, index);
    const tail = word.slice(index + 1);
    edits.push(
      head + tail,
      head + tail.slice(0, 1) + word[index] + tail.slice(1),
    );
    for (const letter of alphabet) {
      edits.push(head + letter + tail, head + letter + word[index] + tail);
    }
  }
  // An edit that starts with `word` matches nothing that `word` does not.
  return edits.map(removeArabicArticle).filter(edit => !edit.startsWith(word));
}

/** Lists each result of joining two adjacent words, or splitting one in two. */
export function listSpacingEdits(words) {
  const edits = [];
  for (const [index, word] of words.entries()) {
    if (index + 1 < words.length) {
      edits.push(words.toSpliced(index, 2, word + words[index + 1]));
    }
    for (
      let end = MIN_SPLIT_LENGTH;
      end <= word.length - MIN_SPLIT_LENGTH;
      end++
    ) {
      edits.push(
        words.toSpliced(index, 1, word.slice(0, end), word.slice(end)),
      );
    }
  }
  return edits;
}
