/**
 * A set of ranks: an ascending array, or a bitmap in which bit `rank & 31` of
 * element `rank >> 5` is set. All bitmaps of one index have the same length.
 *
 * @typedef {{ ranks: Int32Array } | { bitmap: Int32Array }} PostingList
 */

// How far intersectArrays jumps ahead in the longer array.
const SKIP_LENGTH = 16;

function intersectArrays(shorter, longer) {
  const ranks = new Int32Array(shorter.length);
  let count = 0;
  let cursor = 0;
  for (let index = 0; index < shorter.length; index++) {
    const rank = shorter[index];
    while (
      cursor + SKIP_LENGTH < longer.length &&
      longer[cursor + SKIP_LENGTH] <= rank
    ) {
      cursor += SKIP_LENGTH;
    }
    while (cursor + 1 < longer.length && longer[cursor] < rank) {
      cursor += 1;
    }
    if (longer[cursor] === rank) {
      ranks[count++] = rank;
    }
  }
  return { ranks: ranks.subarray(0, count) };
}

function intersectArrayWithBitmap(candidates, bitmap) {
  const ranks = new Int32Array(candidates.length);
  let count = 0;
  for (let index = 0; index < candidates.length; index++) {
    const rank = candidates[index];
    if (bitmap[rank >> 5] & (1 << (rank & 31))) {
      ranks[count++] = rank;
    }
  }
  return { ranks: ranks.subarray(0, count) };
}

function intersectBitmaps(first, second) {
  const bitmap = new Int32Array(first.length);
  for (let index = 0; index < bitmap.length; index++) {
    bitmap[index] = first[index] & second[index];
  }
  return { bitmap };
}

/** Orders arrays by length, and before bitmaps. */
function compareLists(first, second) {
  const getSortKey = list => list.ranks?.length ?? Number.MAX_SAFE_INTEGER;
  return getSortKey(first) - getSortKey(second);
}

function intersectPair(first, second) {
  const [shorter, longer] = [first, second].sort(compareLists);
  if (shorter.bitmap) {
    return intersectBitmaps(shorter.bitmap, longer.bitmap);
  }
  return longer.bitmap
    ? intersectArrayWithBitmap(shorter.ranks, longer.bitmap)
    : intersectArrays(shorter.ranks, longer.ranks);
}

export const EMPTY_LIST = { ranks: new Int32Array(0) };

export function intersectLists(lists) {
  return lists.toSorted(compareLists).reduce(intersectPair);
}

/**
 * For each of two or more lists, returns the intersection of all the others.
 * Adding lists from the shortest up shares the expensive first intersections.
 */
export function intersectOtherLists(lists) {
  const [first, second, ...rest] = [...lists.keys()].sort((a, b) =>
    compareLists(lists[a], lists[b]),
  );
  const results = new Map([
    [first, lists[second]],
    [second, lists[first]],
  ]);
  let previous = second;
  for (const current of rest) {
    const withoutCurrent = intersectPair(
      results.get(previous),
      lists[previous],
    );
    for (const [index, result] of results) {
      results.set(index, intersectPair(result, lists[current]));
    }
    results.set(current, withoutCurrent);
    previous = current;
  }
  return lists.map((_, index) => results.get(index));
}

/** Returns the lowest `limit` ranks of a list, as an array. */
export function takeRanks({ ranks, bitmap }, limit) {
  if (ranks) {
    return Array.from(ranks.subarray(0, limit));
  }
  const result = [];
  for (let index = 0; index < bitmap.length && result.length < limit; index++) {
    for (let bit = 0; bit < 32 && bitmap[index] !== 0; bit++) {
      if (bitmap[index] & (1 << bit)) {
        result.push(index * 32 + bit);
      }
    }
  }
  return result.slice(0, limit);
}
