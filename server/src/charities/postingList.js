/**
 * An ascending set of ranks.
 *
 * @typedef {object} PostingList
 * @property {number} size An upper bound on the number of ranks.
 * @property {(rank: number) => number} findNext Returns the first member that
 *   is at least `rank`, or Infinity.
 */

const BYTES_PER_RANK = 4;

/** Decodes concatenated big-endian integers, as `int4send` writes them. */
function decodeRanks(buffer) {
  const ranks = new Int32Array(buffer.length / BYTES_PER_RANK);
  for (let index = 0; index < ranks.length; index++) {
    ranks[index] = buffer.readInt32BE(index * BYTES_PER_RANK);
  }
  return ranks;
}

function createArrayList(sortedRanks) {
  function findNext(rank) {
    let low = 0;
    let high = sortedRanks.length;
    while (low < high) {
      const middle = (low + high) >> 1;
      if (sortedRanks[middle] < rank) {
        low = middle + 1;
      } else {
        high = middle;
      }
    }
    return low < sortedRanks.length ? sortedRanks[low] : Infinity;
  }
  return { size: sortedRanks.length, findNext };
}

function createBitmapList(bitmap) {
  const bitCount = bitmap.length * 8;
  function findNext(firstRank) {
    let rank = firstRank;
    while (rank < bitCount) {
      const remainingBits = bitmap[rank >> 3] >> (rank & 7);
      if (remainingBits & 1) {
        return rank;
      }
      rank += remainingBits === 0 ? 8 - (rank & 7) : 1;
    }
    return Infinity;
  }
  return { size: bitCount, findNext };
}

/** The ranks from 0 to `size` - 1. */
export function createRangeList(size) {
  return { size, findNext: rank => (rank < size ? rank : Infinity) };
}

export const EMPTY_LIST = createRangeList(0);

/** `postings` is a bitmap, or ranks in any order and possibly repeated. */
export function decodePostingList({ postings, isBitmap }) {
  return isBitmap
    ? createBitmapList(postings)
    : createArrayList(decodeRanks(postings).sort());
}

export function convertToBitmap(postings, byteLength) {
  const bitmap = Buffer.alloc(byteLength);
  for (const rank of decodeRanks(postings)) {
    bitmap[rank >> 3] |= 1 << (rank & 7);
  }
  return bitmap;
}

/** Returns the first `limit` ranks that are in every one of `lists`. */
export function intersectLists(lists, limit) {
  const [shortest, ...others] = lists.toSorted((a, b) => a.size - b.size);
  const ranks = [];
  let candidate = shortest.findNext(0);
  while (candidate !== Infinity && ranks.length < limit) {
    let next = candidate;
    for (let index = 0; index < others.length && next === candidate; index++) {
      next = others[index].findNext(candidate);
    }
    if (next === candidate) {
      ranks.push(candidate);
      next += 1;
    }
    candidate = shortest.findNext(next);
  }
  return ranks;
}
