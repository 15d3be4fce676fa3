/**
 * A set of ranks: an ascending array, or a bitmap in which bit `rank & 31` of
 * element `rank >> 5` is set. All bitmaps of one index have the same length.
 *
 * @typedef {{ ranks: Int32Array } | { bitmap: Int32Array }} PostingList
 */

export const EMPTY_LIST = { ranks: new Int32Array(0) };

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
  return ranks.subarray(0, count);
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
  return ranks.subarray(0, count);
}

function intersectBitmaps([first, ...others], limit) {
  const ranks = [];
  for (let index = 0; index < first.length && ranks.length < limit; index++) {
    let bits = first[index];
    for (let other = 0; other < others.length && bits !== 0; other++) {
      bits &= others[other][index];
    }
    for (let rank = index * 32; bits !== 0; rank++, bits >>>= 1) {
      if (bits & 1) {
        ranks.push(rank);
      }
    }
  }
  return ranks.slice(0, limit);
}

/** Returns the lowest `limit` ranks that are in every one of `lists`. */
export function intersectLists(lists, limit) {
  const bitmaps = lists.map(list => list.bitmap).filter(Boolean);
  const [shortest, ...arrays] = lists
    .map(list => list.ranks)
    .filter(Boolean)
    .sort((a, b) => a.length - b.length);
  if (!shortest) {
    return intersectBitmaps(bitmaps, limit);
  }
  // Testing a bit is the cheaper filter, so it runs on the most candidates.
  const candidates = bitmaps.reduce(intersectArrayWithBitmap, shortest);
  const ranks = arrays.reduce(intersectArrays, candidates);
  return Array.from(ranks.subarray(0, limit));
}
