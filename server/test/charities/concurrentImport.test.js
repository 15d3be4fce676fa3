import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { SELECT_POSTINGS } from '../../src/charities/indexStatements.js';
import { rebuildIndex } from '../../src/charities/rebuildIndex.js';
import { createCharitySearch } from '../../src/charities/search.js';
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

test('a search is correct when an import reassigns ranks between its statements', async () => {
  await importNames('Birch Fund');
  const searchCharities = createCharitySearch({
    async query(statement) {
      const result = await directory.pool.query(statement);
      if (statement.name === SELECT_POSTINGS.name) {
        await importNames('Birch Fund', 'Alder Fund');
      }
      return result;
    },
  });

  const { items } = await searchCharities({
    query: 'birch',
    page: 1,
    country: '',
  });

  assert.deepEqual(
    items.map(item => item.name),
    ['Birch Fund'],
  );
});
