const HASH_FORMAT = /^[0-9a-f]{16}$/i;

function parseHash(hash) {
  if (!HASH_FORMAT.test(hash)) {
    throw new RangeError(`hash must be 16 hexadecimal digits: ${hash}`);
  }
  return {
    high: parseInt(hash.slice(0, 8), 16),
    low: parseInt(hash.slice(8), 16),
  };
}

function countSetBits(word) {
  let count = 0;
  for (let remaining = word; remaining !== 0; remaining &= remaining - 1) {
    count++;
  }
  return count;
}

/** Counts the bits that differ between two 64-bit hexadecimal hashes. */
export function getHammingDistance(firstHash, secondHash) {
  const first = parseHash(firstHash);
  const second = parseHash(secondHash);
  return (
    countSetBits(first.high ^ second.high) +
    countSetBits(first.low ^ second.low)
  );
}
