import assert from 'node:assert/strict';
import { after, beforeEach, test } from 'node:test';

import { createTestDirectory } from '../support/directory.js';

const directory = await createTestDirectory();
beforeEach(directory.deleteCharities);
after(directory.close);

const HEADER = 'country,registration_no,name';
const ROW = 'TR,007,"Işık, Umut Derneği"';
const EXPECTED_ITEM = {
  id: 'TR-CSV-007',
  name: 'Işık, Umut Derneği',
  country: 'TR',
  registrationNo: '007',
  partnerAccountId: 'TR-CSV-007',
};

async function importAndListItems(content) {
  await directory.importFiles('csv', content);
  return directory.searchItems();
}

for (const [variant, content] of Object.entries({
  'a byte order mark': `\ufeff"country",registration_no,name\r\n${ROW}\r\n`,
  'mixed line endings': `Title\r\n${HEADER}\r${ROW}\n`,
  'no final line break': `${HEADER}\n${ROW}`,
  semicolons: 'country;registration_no;name\nTR;007;Işık, Umut Derneği\n',
  'quoted fields and semicolons':
    '"country";"registration_no";"name"\n"TR";"007";"Işık, Umut Derneği"\n',
  tabs: 'country\tnote\tregistration_no\tname\nTR\t\t007\tIşık, Umut Derneği\n',
  'a semicolon before a closing quote': `${HEADER},note\n${ROW},"a, b;"\n`,
  'a separator hint': `sep=,\n${HEADER}\n${ROW}\n`,
  'title rows': `Charities; by name,,\n,,\n${HEADER}\n${ROW}\n`,
  'blank rows': `\n${HEADER}\n\n,,\n${ROW}\n , ,\n\n`,
  'header case and spacing': `Country,REGİSTRATİON NO., Name \n${ROW}\n`,
  'a repeated header': `${HEADER}\n${ROW}\n${HEADER}\n`,
  'reordered and extra columns':
    ',name,note,registration_no,country\n,"Işık, Umut Derneği",x,007,TR,,\n',
  'padded values': `${HEADER}\n tr , 007\u00a0, "Işık,  Umut Derneği "\n`,
  'a line break in a cell': `${HEADER}\nTR,007,"Işık,\nUmut Derneği"\n`,
  'direction marks': `${HEADER}\n\u200eTR,\u200f007,"Işık, Umut Derneği"\n`,
  'decomposed accents': `${HEADER}\n${ROW.normalize('NFD')}\n`,
  'a Turkish upper-case name': `${HEADER}\nTR,007,"IŞIK, UMUT DERNEĞİ"\n`,
  'an omitted optional field': `${HEADER},partner_account_id\n${ROW}\n`,
  'an identical duplicate row': `${HEADER}\n${ROW}\n${ROW}\n`,
})) {
  test(`a file with ${variant} gives the same charity`, async () => {
    assert.deepEqual(await importAndListItems(content), [EXPECTED_ITEM]);
  });
}

test('partner_account_id replaces the default account', async () => {
  const [item] = await importAndListItems(
    `${HEADER},Partner Account ID\n${ROW},pa_88\n`,
  );

  assert.equal(item.partnerAccountId, 'pa_88');
});

test('the country code UK is stored as GB', async () => {
  const [item] = await importAndListItems(`${HEADER}\nUK,1,Alder Trust\n`);

  assert.equal(item.country, 'GB');
});

test('characters that are special in SQL and COPY are stored as text', async () => {
  const name = "Tom's \\N \\. 100% <b>Fund</b>; --";

  const [item] = await importAndListItems(`${HEADER}\nGB,1,${name}\n`);

  assert.equal(item.name, name);
});
