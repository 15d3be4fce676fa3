import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { createTestDirectory } from '../support/directory.js';
import {
  createRows,
  formatCcewFile,
  formatCcniFile,
  formatCraFile,
  formatIrsFile,
  formatOperatorFile,
} from '../support/registerFiles.js';

const directory = await createTestDirectory();
beforeEach(directory.deleteCharities);
after(directory.close);

const FORMATTERS = {
  irs: formatIrsFile,
  ccew: formatCcewFile,
  ccni: formatCcniFile,
  cra: formatCraFile,
  csv: formatOperatorFile,
};

async function importAndListNames(registerName, rows) {
  await directory.importFiles(registerName, FORMATTERS[registerName](rows));
  return directory.searchNames();
}

for (const [registerName, id, country, registrationNo] of [
  ['irs', 'US-EIN-000000001', 'US', '000000001'],
  ['ccew', 'GB-CHC-900001', 'GB', '900001'],
  ['ccni', 'GB-NIC-900001', 'GB', '900001'],
  ['cra', 'CA-CRA-000000001RR0001', 'CA', '000000001RR0001'],
  ['csv', 'GB-CSV-1', 'GB', '1'],
]) {
  test(`${registerName} lists a charity as ${id}, in readable case`, async () => {
    await importAndListNames(registerName, createRows('FRIENDS OF THE WELL'));

    assert.deepEqual(await directory.searchItems(), [
      {
        id,
        name: 'Friends of the Well',
        country,
        registrationNo,
        partnerAccountId: id,
      },
    ]);
  });
}

test('irs lists only exempt 501(c)(3) organizations', async () => {
  const names = await importAndListNames('irs', [
    { name: 'CONDITIONAL', status: '02' },
    { name: 'TERMINATING', status: '25' },
    { name: 'SPLIT INTEREST', status: '12' },
    { name: 'SOCIAL CLUB', subsection: '07' },
  ]);

  assert.deepEqual(names, ['Conditional', 'Terminating']);
});

test('irs appends SORT_NAME to the name of a branch only', async () => {
  const names = await importAndListNames('irs', [
    { name: 'ALDER CLUB', affiliation: '9', sortName: 'NORTH CHAPTER' },
    { name: 'BIRCH CLUB', affiliation: '9' },
    { name: 'CEDAR CLUB', sortName: 'OTHER NAME' },
  ]);

  assert.deepEqual(names, [
    'Alder Club – North Chapter',
    'Birch Club',
    'Cedar Club',
  ]);
});

test('ccew omits removed and linked charities', async () => {
  const names = await importAndListNames('ccew', [
    { name: 'Main' },
    { name: 'Linked', linkedNumber: 1 },
    { name: 'Closed', status: 'Removed' },
  ]);

  assert.deepEqual(names, ['Main']);
});

test('ccew orders charities by latest_income', async () => {
  const names = await importAndListNames('ccew', [
    { name: 'Alder' },
    { name: 'Birch', income: 1200.5 },
  ]);

  assert.deepEqual(names, ['Birch', 'Alder']);
});

test('ccni lists every status except Removed', async () => {
  const names = await importAndListNames('ccni', [
    { name: 'Late', status: 'Overdue: 64 days' },
    { name: 'Closed', status: 'Removed' },
  ]);

  assert.deepEqual(names, ['Late']);
});

test('a status is recognised in any case', async () => {
  const names = await importAndListNames('ccni', [
    { name: 'Open' },
    { name: 'Closed', status: 'REMOVED' },
  ]);

  assert.deepEqual(names, ['Open']);
});

test('ccni decodes Windows-1252', async () => {
  const names = await importAndListNames(
    'ccni',
    createRows('Se\xe1n\x92s Fund'),
  );

  assert.deepEqual(names, ['Seán’s Fund']);
});

test('cra omits revoked and suspended charities and other donees', async () => {
  const names = await importAndListNames('cra', [
    { name: 'Fined', sanction: 'Penalized' },
    { name: 'Paused', sanction: 'Suspended' },
    { name: 'Closed', status: 'Revoked-Voluntary' },
    { name: 'Town', type: 'Municipality' },
  ]);

  assert.deepEqual(names, ['Fined']);
});

test('cra reads a quotation mark as part of the name', async () => {
  const names = await importAndListNames(
    'cra',
    createRows('"Alder', '\xc9cole "B"'),
  );

  assert.deepEqual(names, ['"Alder', 'École "B"']);
});
