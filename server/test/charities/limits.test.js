import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { createTestDirectory } from '../support/directory.js';
import { createNumberedRows, formatIrsFile } from '../support/registerFiles.js';

const directory = await createTestDirectory();
after(directory.close);
await directory.importFiles(
  'irs',
  formatIrsFile([
    ...createNumberedRows('Water Fund', 10_050),
    ...createNumberedRows('Orchard Trust', 20),
  ]),
);

async function readPage(parameters) {
  const { items, nextPage } = (await directory.requestPage(parameters)).json();
  return { itemCount: items.length, nextPage };
}

for (const [description, parameters, expected] of [
  ['no parameters', {}, { itemCount: 20, nextPage: 2 }],
  [
    'empty parameters',
    { query: '', page: '', country: '' },
    { itemCount: 20, nextPage: 2 },
  ],
  [
    'exactly one page of matches',
    { query: 'orchard' },
    { itemCount: 20, nextPage: null },
  ],
  [
    'a page past the matches',
    { query: 'orchard', page: 2 },
    { itemCount: 0, nextPage: null },
  ],
  ['page 499', { query: 'fund', page: 499 }, { itemCount: 20, nextPage: 500 }],
  ['page 500', { query: 'fund', page: 500 }, { itemCount: 20, nextPage: null }],
  [
    'a query of 100 characters',
    { query: 'x'.repeat(100) },
    { itemCount: 0, nextPage: null },
  ],
]) {
  test(`${description}: ${expected.itemCount} items and nextPage ${expected.nextPage}`, async () => {
    assert.deepEqual(await readPage(parameters), expected);
  });
}

for (const [description, parameters, message] of [
  ['a query of 101 characters', { query: 'x'.repeat(101) }, /query .* 100/],
  ['page 0', { page: 0 }, /page .* 1/],
  ['page 501', { page: 501 }, /page .* 500/],
  ['a fractional page', { page: 1.5 }, /page .* integer/],
  ['an infinite page', { page: 'Infinity' }, /page/],
  ['a three-letter country', { country: 'USA' }, /country/],
]) {
  test(`${description} is refused with a message that names it`, async () => {
    const response = await directory.requestPage(parameters);

    assert.equal(response.statusCode, 400);
    assert.match(response.json().message, message);
  });
}
