import assert from 'node:assert/strict';
import { test } from 'node:test';

import { toReadableCase } from '../../src/importer/readableCase.js';

for (const expected of [
  'The Friends of the Library Inc',
  "St. Mary's School PTA",
  'O’Neill-McDonald Fund II',
  'YMCA of Washington DC LLC',
  '21st Street 4-H and K9 Club',
  'John A Smith Jr Trust Ltd',
  "Société de L'Église",
  'Alder Trust (The)',
  'Stoke-on-Trent Choir',
]) {
  test(`upper case converts to "${expected}"`, () => {
    assert.equal(toReadableCase(expected.toUpperCase(), 'en'), expected);
  });
}

test('Turkish keeps dotted and dotless i distinct', () => {
  assert.equal(
    toReadableCase('İZMİR IŞIK VE BİLİM VAKFI', 'tr'),
    'İzmir Işık ve Bilim Vakfı',
  );
});

test('a mixed-case name is not changed', () => {
  assert.equal(toReadableCase('iCARE For ALL', 'en'), 'iCARE For ALL');
});
