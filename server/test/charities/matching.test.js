import assert from 'node:assert/strict';
import { after, test } from 'node:test';

import fc from 'fast-check';

import { SAMPLE_CHARITIES } from '../../../dev/charities/sampleCharities.js';
import { seedCharities } from '../../../dev/charities/seedCharities.js';
import { createTestDirectory } from '../support/directory.js';

const directory = await createTestDirectory();
after(directory.close);
await seedCharities(directory.pool);

const QUERIES_BY_FIRST_RESULT = {
  'Clearwater Wells Trust': {
    'a prefix': 'clearw',
    'words in any order': 'trust wel clear',
    'a leading article': 'the clearwater',
    'a substituted letter': 'clearwoter',
    'a wrong first letter': 'klearwater',
    'a missing letter': 'clerwater wells',
    'an extra letter': 'clearwater wellls',
    'transposed letters': 'clearwater wells turst',
    'a typo in an unfinished word': 'claerwa',
    'an extra space': 'clear water wells',
    'a missing space': 'wellstrust',
    'a registration number': '000-0001',
    'a number without punctuation': '0000001',
    'a number in Arabic digits': '٠٠٠٠٠٠١',
  },
  'İstanbul Çocuk Vakfı': {
    'ASCII letters': 'istanbul',
    'a dotted capital': 'İSTANBUL',
  },
  'Işık Derneği': {
    'dotless letters': 'ışık',
    'Turkish capitals': 'IŞIK',
    'ASCII letters': 'isik',
  },
  'جمعية إشراقة الأمل الخيرية': {
    'letter variants and no article': 'اشراقه امل',
    'vowel marks': 'الأَمَل',
    'a typo in the article': 'إشراقة لاخيرية',
    'an Arabic typo': 'اسراقة',
  },
  'St Aldwyn’s Children’s Hospice': {
    'other apostrophes': "aldwyns children's",
    'a typo in a short word': 'sr aldwyn',
  },
  'Books & Breakfast Club': { '"and" for an ampersand': 'books and break' },
};

for (const [expected, queries] of Object.entries(QUERIES_BY_FIRST_RESULT)) {
  for (const [description, query] of Object.entries(queries)) {
    test(`a query with ${description} finds ${expected} first`, async () => {
      const [firstName] = await directory.searchNames(query);

      assert.equal(firstName, expected);
    });
  }
}

for (const [description, query] of Object.entries({
  'two typos in one word': 'claerwoter',
  'typos in two words': 'clearwoter turst',
  'a LIKE wildcard': '%',
  'an SQL fragment': "' OR 1=1 --",
  'the name of a country term': 'country:GB',
})) {
  test(`a query with ${description} finds nothing`, async () => {
    assert.deepEqual(await directory.searchNames(query), []);
  });
}

test('an empty query lists every charity', async () => {
  assert.deepEqual(
    new Set(await directory.searchItems()),
    new Set(SAMPLE_CHARITIES),
  );
});

test('the country filter lists exactly that country, in either case', async () => {
  const expected = SAMPLE_CHARITIES.filter(({ country }) => country === 'TR');

  assert.deepEqual(
    new Set(await directory.searchItems({ country: 'tr' })),
    new Set(expected),
  );
});

for (const query of ['clearwater', 'clearwoter', 'wellstrust', '000-0001']) {
  test(`the country filter applies to the query "${query}"`, async () => {
    assert.deepEqual(await directory.searchNames(query, { country: 'TR' }), []);
  });
}

test('any text within the length limit is accepted', async () => {
  const characters = fc.oneof(
    fc.string({ unit: 'binary', minLength: 1, maxLength: 1 }),
    fc.constantFrom(...'a1 \0\\"{},𠀀ﷺ'),
  );
  await fc.assert(
    fc.asyncProperty(
      fc.string({ unit: characters, maxLength: 100, size: 'max' }),
      async query => {
        const response = await directory.requestPage({ query });
        assert.equal(response.statusCode, 200);
      },
    ),
    { seed: 4 },
  );
});
