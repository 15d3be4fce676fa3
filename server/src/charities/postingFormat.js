/**
 * A stored posting list is a sequence of big-endian 32-bit integers, as
 * PostgreSQL's `int4send` writes them, in one of three formats: 'unsorted'
 * (ranks, possibly repeated), 'sorted' (distinct ranks) or 'bitmap'.
 *
 * @typedef {{ format: string, postings: Buffer }} StoredList
 */

const { BYTES_PER_ELEMENT } = Int32Array;

function createView(buffer) {
  return new DataView(buffer.buffer, buffer.byteOffset, buffer.length);
}

function decodeIntegers(buffer) {
  const view = createView(buffer);
  const integers = new Int32Array(buffer.length / BYTES_PER_ELEMENT);
  for (let index = 0; index < integers.length; index++) {
    integers[index] = view.getInt32(index * BYTES_PER_ELEMENT);
  }
  return integers;
}

function encodeIntegers(integers) {
  const buffer = Buffer.alloc(integers.byteLength);
  const view = createView(buffer);
  integers.forEach((value, index) =>
    view.setInt32(index * BYTES_PER_ELEMENT, value),
  );
  return buffer;
}

// In place, because a list can hold millions of ranks.
function removeRepeats(sortedRanks) {
  let count = 0;
  for (const rank of sortedRanks) {
    if (count === 0 || rank !== sortedRanks[count - 1]) {
      sortedRanks[count++] = rank;
    }
  }
  return sortedRanks.subarray(0, count);
}

/** @param {StoredList} storedList */
export function decodePostingList({ format, postings }) {
  const integers = decodeIntegers(postings);
  if (format === 'bitmap') {
    return { bitmap: integers };
  }
  return {
    ranks: format === 'sorted' ? integers : removeRepeats(integers.sort()),
  };
}

/** Encodes sorted ranks below `entryCount` in whichever format is smaller. */
export function encodePostingList({ ranks }, entryCount) {
  const bitmapLength = Math.ceil(entryCount / 32);
  if (ranks.length <= bitmapLength) {
    return { format: 'sorted', postings: encodeIntegers(ranks) };
  }
  const bitmap = new Int32Array(bitmapLength);
  for (const rank of ranks) {
    bitmap[rank >> 5] |= 1 << (rank & 31);
  }
  return { format: 'bitmap', postings: encodeIntegers(bitmap) };
}
