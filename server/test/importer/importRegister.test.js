import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { createTestDirectory } from '../support/directory.js';
import {
  createNumberedRows,
  createRows,
  formatCraFile,
  formatIrsFile,
} from '../support/registerFiles.js';

const NAMES = ['Alder', 'Birch', 'Cedar', 'Elm', 'Fir'];
const ROWS = createRows(...NAMES);
const NO_CHANGES = { listed: 5, added: 0, changed: 0, delisted: 0, skipped: 0 };

const directory = await createTestDirectory();
after(directory.close);
beforeEach(async () => {
  await directory.deleteCharities();
  await importRows(ROWS);
});

function importRows(rows, options) {
  return directory.importFiles('irs', formatIrsFile(rows), options);
}

test('an import counts added, changed, delisted and skipped rows', async () => {
  const counts = await importRows([
    ...createRows('Alder', 'Beech', 'Cherry', 'Elder'),
    { name: 'Fir', status: '12' },
    ...createRows('Hazel', 'Larch'),
  ]);

  assert.deepEqual(counts, {
    listed: 6,
    added: 2,
    changed: 3,
    delisted: 1,
    skipped: 1,
  });
});

test('importing the same file again changes nothing', async () => {
  assert.deepEqual(await importRows(ROWS), NO_CHANGES);
});

test('a renamed charity is found by its new name only', async () => {
  await directory.searchNames('alder');

  await importRows(ROWS.with(0, { name: 'Willow' }));

  assert.deepEqual(await directory.searchNames('alder'), []);
  assert.deepEqual(await directory.searchNames('willow'), ['Willow']);
});

test('an absent charity is delisted and its row is kept', async () => {
  await importRows(ROWS.slice(0, 4));

  const { rows } = await directory.pool.query(
    'SELECT name FROM charities WHERE NOT is_listed',
  );
  assert.deepEqual(rows, [{ name: 'Fir' }]);
  assert.deepEqual(await directory.searchNames(), NAMES.slice(0, 4));
});

test('a delisted charity that returns counts as added', async () => {
  await importRows(ROWS.slice(0, 4));

  const counts = await importRows(ROWS.with(4, { name: 'Fir Trust' }));

  assert.deepEqual(counts, { ...NO_CHANGES, added: 1 });
  assert.deepEqual(await directory.searchNames('fir'), ['Fir Trust']);
});

test('delisting over a fifth is refused', async () => {
  await assert.rejects(
    importRows(ROWS.slice(0, 3)),
    /delist 2 of the 5 .*--force/,
  );

  assert.deepEqual(await importRows(ROWS), NO_CHANGES);
});

test('delisting over a fifth succeeds when forced', async () => {
  await importRows(ROWS.slice(0, 1), { isForced: true });

  assert.deepEqual(await directory.searchNames(), ['Alder']);
});

test('an import does not delist the charities of another register', async () => {
  await directory.importFiles('cra', formatCraFile(createRows('Maple')));

  assert.deepEqual(await directory.searchNames(), [...NAMES, 'Maple']);
});

test('several files form one register, in which the first duplicate wins', async () => {
  const secondFile = formatIrsFile([
    { name: 'Duplicate' },
    { name: 'Oak', ein: '000000009' },
  ]);

  await directory.importFiles('irs', [formatIrsFile(ROWS), secondFile]);

  assert.deepEqual(await directory.searchNames(), [...NAMES, 'Oak']);
});

test('concurrent imports are both applied', async () => {
  await Promise.all([
    importRows([...ROWS, { name: 'Hazel' }]),
    directory.importFiles('cra', formatCraFile(createRows('Maple'))),
  ]);

  assert.deepEqual(await directory.searchNames(), [...NAMES, 'Hazel', 'Maple']);
});

test('progress is reported while a file is read', async () => {
  const events = [];

  await importRows(createNumberedRows('Fund', 2500), {
    onProgress: ({ phase, rowCount }) => events.push(rowCount ?? phase),
  });

  assert.deepEqual(events, [1000, 2000, 2500, 'applying', 'indexing']);
});
