import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import { importRegister } from '../../src/importer/importRegister.js';
import { createTestDirectory } from '../support/directory.js';
import {
  createNumberedRows,
  formatCcewFile,
  formatCcniFile,
  formatCraFile,
  formatIrsFile,
  formatOperatorFile,
} from '../support/registerFiles.js';

const directory = await createTestDirectory();
after(directory.close);
await directory.importFiles('irs', formatIrsFile([{ name: 'EXISTING FUND' }]));

const ROWS = createNumberedRows('Fund', 30, { sortName: 'NORTH CHAPTER' });
const HEADER = 'country,registration_no,name\n';

const INVALID_FILES = {
  irs: [
    ['an empty file', '', /is empty/],
    ['a header alone', formatIrsFile([]), /no data rows/],
    [
      'an income with separators',
      formatIrsFile([{ income: '"1,200"' }]),
      /row 2: INCOME_AMT must be a number/,
    ],
    ['another register', formatOperatorFile(ROWS), /Missing columns: EIN, SUB/],
    ['a truncated row', formatIrsFile(ROWS).slice(0, -25), /row 31 .*cut off/],
    [
      'a truncated last field',
      formatIrsFile(ROWS).slice(0, -5),
      /cut off in row 31/,
    ],
    [
      'a number without its leading zero',
      formatIrsFile([{ ein: '10180687' }]),
      /row 2: EIN must be 9 digits/,
    ],
    [
      'a file without charities',
      formatIrsFile([{ subsection: '07' }]),
      /No row is a currently registered/,
    ],
    [
      'an empty second file',
      [formatIrsFile(ROWS), ''],
      /register-\d+\.txt: the file is empty/,
    ],
  ],
  ccew: [
    ['an empty file', '', /is empty/],
    ['an empty array', '[]', /is empty/],
    ['an unclosed array', formatCcewFile(ROWS).slice(0, -1), /cut off/],
    ['a truncated record', formatCcewFile(ROWS).slice(0, -40), /cut off/],
    ['a CSV file', formatIrsFile(ROWS), /not a JSON array/],
    [
      'another table',
      '[{"charity_name":"A"}]',
      /Missing columns: .*charity_registration_status/,
    ],
  ],
  ccni: [
    ['an unclosed quotation', formatCcniFile(ROWS).subarray(0, -8), /cut off/],
  ],
  cra: [['a truncated row', formatCraFile(ROWS).subarray(0, -6), /cut off/]],
  csv: [
    [
      'a missing column',
      'country;name\nTR;Umut\n',
      /Missing columns: registration_no$/,
    ],
    ['a repeated column', `name,${HEADER}A,TR,1,B\n`, /two name columns/],
    [
      'a legacy encoding',
      Buffer.from(`${HEADER}TR,1,\xc7ocuk\n`, 'latin1'),
      /not UTF-8/,
    ],
    [
      'a truncated character',
      Buffer.from(`${HEADER}TR,1,Vakfı`).subarray(0, -1),
      /cut off/,
    ],
    [
      'a name of question marks',
      `${HEADER}EG,1,???? ???\n`,
      /row 2: name .* has no letters/,
    ],
    ['a country name', `${HEADER}Türkiye,1,Umut\n`, /row 2: country must be/],
    [
      'an unassigned country code',
      `${HEADER}XX,1,Umut\n`,
      /row 2: country must be/,
    ],
    [
      'an empty number',
      `${HEADER}\nTR,,Umut\n`,
      /row 3: registration_no is empty/,
    ],
    [
      'a rounded number',
      `${HEADER}TR,1.23E+11,Umut\n`,
      /reformatted registration_no/,
    ],
    [
      'a number with decimals',
      `${HEADER}TR,1234.0,Umut\n`,
      /reformatted registration_no/,
    ],
    [
      'an unquoted delimiter',
      `${HEADER}TR,1,Umut, Sevgi\n`,
      /row 2 has more fields/,
    ],
    [
      'an oversized name',
      `${HEADER}TR,1,${'a'.repeat(501)}\n`,
      /longer than 500/,
    ],
    [
      'conflicting rows',
      `${HEADER}TR,1,Umut\nTR,1,Sevgi\n`,
      /different details .* row 2 and .* row 3/,
    ],
  ],
};

for (const [registerName, cases] of Object.entries(INVALID_FILES)) {
  for (const [defect, contents, message] of cases) {
    test(`${registerName} refuses ${defect}, even when forced`, async () => {
      await assert.rejects(
        directory.importFiles(registerName, contents, { isForced: true }),
        { message },
      );

      assert.deepEqual(await directory.searchNames(), ['Existing Fund']);
    });
  }
}

test('a missing file is named in the error', async () => {
  const options = { registerName: 'irs', paths: ['absent.csv'] };

  await assert.rejects(importRegister(directory.pool, options), {
    message: 'absent.csv: the file does not exist',
  });
});

test('an unknown register is refused with the list of registers', async () => {
  await assert.rejects(directory.importFiles('oscr', ''), {
    message: /irs, ccew, ccni, cra, csv/,
  });
});
