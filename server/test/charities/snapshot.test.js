import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { openIndexReader } from '../../src/charities/indexReader.js';
import { rebuildIndex } from '../../src/charities/rebuildIndex.js';
import { runTransaction } from '../../src/database/pool.js';
import { createTestDirectory } from '../support/directory.js';
import { createRows, formatIrsFile } from '../support/registerFiles.js';

const directory = await createTestDirectory();
beforeEach(directory.deleteCharities);
after(directory.close);

function importNames(...names) {
  return directory.importFiles('irs', formatIrsFile(createRows(...names)));
}

test('a search during an uncommitted rebuild reads the previous index', async () => {
  await importNames('Birch Fund');

  const names = await runTransaction(directory.pool, async client => {
    await client.query('UPDATE charities SET is_listed = false');
    await rebuildIndex(client);
    return directory.searchNames('fund');
  });

  assert.deepEqual(names, ['Birch Fund']);
});

test('an import that commits during a search does not change its ranks', async () => {
  await importNames('Birch Fund');

  const [charity] = await runTransaction(directory.pool, async client => {
    const reader = await openIndexReader(client, new Map());
    const ranks = await reader.findByName({ prefix: 'birch', limit: 1 });
    await importNames('Birch Fund', 'Alder Fund');
    return reader.readCharities(ranks);
  });

  assert.equal(charity.name, 'Birch Fund');
});
