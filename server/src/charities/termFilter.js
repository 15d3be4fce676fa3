// A Bloom filter of the indexed terms, with one hash function. A typo has
// hundreds of possible corrections, and this rules out most without a query.

// Gives about 6% false positives.
const BYTES_PER_TERM = 2;

const FNV_OFFSET_BASIS = 0x811c9dc5;
const FNV_PRIME = 0x01000193;

function getBitIndex(filter, term) {
  let hash = FNV_OFFSET_BASIS;
  for (let index = 0; index < term.length; index++) {
    hash = Math.imul(hash ^ term.charCodeAt(index), FNV_PRIME);
  }
  return (hash >>> 0) % (filter.length * 8);
}

export function createTermFilter(termCount) {
  return Buffer.alloc(Math.max(termCount, 1) * BYTES_PER_TERM);
}

export function addTerm(filter, term) {
  const bitIndex = getBitIndex(filter, term);
  filter[bitIndex >> 3] |= 1 << (bitIndex & 7);
}

export function canContainTerm(filter, term) {
  const bitIndex = getBitIndex(filter, term);
  return (filter[bitIndex >> 3] & (1 << (bitIndex & 7))) !== 0;
}
