import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { createTestDirectory } from '../support/directory.js';
import { createNumberedRows, formatIrsFile } from '../support/registerFiles.js';

const directory = await createTestDirectory();
beforeEach(directory.deleteCharities);
after(directory.close);

async function searchRows(query, rows) {
  await directory.importFiles('irs', formatIrsFile(rows));
  return directory.searchNames(query);
}

test('a well-known charity precedes names that start with the query', async () => {
  const names = await searchRows('blue lamp', [
    { name: 'Blue Lamp Club', income: 900 },
    { name: 'National Blue Lamp', income: 4_000_000_000 },
  ]);

  assert.deepEqual(names, ['National Blue Lamp', 'Blue Lamp Club']);
});

test('a name that starts with the query, after "The", precedes other matches', async () => {
  const names = await searchRows('lamp', [
    { name: 'Blue Lamp', income: 900 },
    { name: 'The Lamp Fund' },
  ]);

  assert.deepEqual(names, ['The Lamp Fund', 'Blue Lamp']);
});

test('other matches are ordered by income', async () => {
  const names = await searchRows('lamp', [
    { name: 'Amber Lamp', income: 10 },
    { name: 'Blue Lamp', income: 900 },
  ]);

  assert.deepEqual(names, ['Blue Lamp', 'Amber Lamp']);
});

test('an exact name follows at most ten well-known matches', async () => {
  const names = await searchRows('hope fund', [
    ...createNumberedRows('Hope Fund', 40, { income: 5_000_000 }),
    { name: 'Hope Fund' },
  ]);

  assert.equal(names.indexOf('Hope Fund'), 10);
});

test('a numeric name follows at most five registration numbers', async () => {
  const names = await searchRows('000', [
    ...createNumberedRows('Fund', 40),
    { name: '000 Helpline' },
  ]);

  assert.equal(names.indexOf('000 Helpline'), 5);
});

test('a correction follows exact matches, whatever its income', async () => {
  const names = await searchRows('wafer', [
    { name: 'Water Fund', income: 5_000_000 },
    { name: 'Old Wafer Fund' },
  ]);

  assert.deepEqual(names, ['Old Wafer Fund', 'Water Fund']);
});

test('corrections are omitted when exact matches fill a page', async () => {
  const names = await searchRows('wafer', [
    ...createNumberedRows('Wafer Fund', 20),
    { name: 'Water Fund' },
  ]);

  assert.equal(names.length, 20);
});

test('a mistyped whole name precedes longer corrected matches', async () => {
  const [firstName] = await searchRows('hope foundaton', [
    ...createNumberedRows('New Hope Foundation', 40, { income: 900 }),
    { name: 'Hope Foundation' },
  ]);

  assert.equal(firstName, 'Hope Foundation');
});

test('a common word is not corrected when the query has exact matches', async () => {
  const names = await searchRows('youth choir', [
    ...createNumberedRows('Youth Club', 100),
    { name: 'Youth Choir' },
    { name: 'South Choir' },
  ]);

  assert.deepEqual(names, ['Youth Choir']);
});

test('a common word is corrected when the query has no exact match', async () => {
  const names = await searchRows('youth choir', [
    ...createNumberedRows('Youth Club', 101),
    { name: 'South Choir' },
  ]);

  assert.deepEqual(names, ['South Choir']);
});
