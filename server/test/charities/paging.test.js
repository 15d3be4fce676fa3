import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import fc from 'fast-check';

import { matchesCharity } from '../../../src/domain/searchText.js';
import { PAGE_SIZE } from '../../src/charities/limits.js';
import { createTestDirectory } from '../support/directory.js';
import { formatCcewFile, formatIrsFile } from '../support/registerFiles.js';

const SEED = 4;

// Shared prefixes, numbers and near-identical words make the tiers overlap.
// The common words are stored as bitmaps, and the rare ones as arrays.
const word = fc.oneof(
  fc.constantFrom('The', 'Water', 'Waterside', 'Wafer', 'Fund', 'Işık', '900'),
  fc.stringMatching(/^W[ae][lt][aeio][rs]$/),
);
const row = fc.record({
  name: fc
    .array(word, { minLength: 1, maxLength: 4 })
    .map(words => words.join(' ')),
  income: fc.constantFrom(0, 0, 500, 2_000_000),
});
const parameters = fc.record({
  query: fc
    .tuple(fc.array(word, { minLength: 1, maxLength: 3 }), fc.nat(4))
    .map(([words, untypedLength]) => {
      const text = words.join(' ');
      return text.slice(0, text.length - untypedLength);
    }),
  country: fc.constantFrom('', 'US', 'GB'),
});

const directory = await createTestDirectory();
after(directory.close);
const rows = fc.sample(row, { seed: SEED, numRuns: 400 });
await directory.importFiles('irs', formatIrsFile(rows.slice(0, 250)));
await directory.importFiles('ccew', formatCcewFile(rows.slice(250)));
const { rows: charities } = await directory.pool.query(
  'SELECT id, name, country, registration_no AS "registrationNo" FROM charities',
);

/** Calls `checkResults(ids, exactIds)` with all pages of many random searches. */
function checkSearches(checkResults) {
  const property = fc.asyncProperty(parameters, async ({ query, country }) => {
    const items = await directory.searchItems({ query, country });
    const exactMatches = charities
      .filter(charity => !country || charity.country === country)
      .filter(charity => matchesCharity(charity, query));
    checkResults(
      items.map(({ id }) => id),
      exactMatches.map(({ id }) => id),
    );
  });
  return fc.assert(property, { seed: SEED });
}

test('pages never repeat a charity', () =>
  checkSearches(ids => assert.equal(new Set(ids).size, ids.length)));

test('pages hold every exact match, before any correction', () =>
  checkSearches((ids, exactIds) => {
    const leadingIds =
      exactIds.length < PAGE_SIZE ? ids.slice(0, exactIds.length) : ids;
    assert.deepEqual(leadingIds.sort(), exactIds.sort());
  }));
