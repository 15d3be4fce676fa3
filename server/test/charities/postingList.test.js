import assert from 'node:assert/strict';
import { test } from 'node:test';

import fc from 'fast-check';

import {
  decodePostingList,
  encodePostingList,
} from '../../src/charities/postingFormat.js';
import { intersectLists } from '../../src/charities/postingList.js';

// With this many entries, a list of over 100 ranks is encoded as a bitmap.
const ENTRY_COUNT = 3200;

const sortedRanks = fc
  .uniqueArray(fc.nat(300), { maxLength: 200, size: 'max' })
  .map(ranks => ranks.sort((a, b) => a - b));
const rankArrays = fc.array(sortedRanks, { minLength: 1, maxLength: 4 });

function createList(ranks) {
  return decodePostingList(
    encodePostingList({ ranks: Int32Array.from(ranks) }, ENTRY_COUNT),
  );
}

test('any mix of arrays and bitmaps intersects to the lowest common ranks', () => {
  const property = fc.property(rankArrays, fc.nat(100), (arrays, limit) => {
    const expected = arrays[0]
      .filter(rank => arrays.every(ranks => ranks.includes(rank)))
      .slice(0, limit);

    assert.deepEqual(intersectLists(arrays.map(createList), limit), expected);
  });

  fc.assert(property, { seed: 4, numRuns: 500 });
});
