import fc from 'fast-check';
import {
  foldSearchText,
  matchesCharity,
} from '../../../src/domain/searchText.js';

const PROPERTY_OPTIONS = { seed: 4, numRuns: 500 };

const unicodeText = fc.string({ unit: 'grapheme' });
const nameText = fc.string({
  unit: fc.constantFrom(..."abeiIİıçÇğşŞöüéß19٣ .-&'’الوبأةىـ"),
  maxLength: 30,
});

function matchesName(name, query) {
  return matchesCharity({ name, registrationNo: '000' }, query);
}

describe('foldSearchText', () => {
  test.each([
    ['case and spacing', '  RED   Cross ', 'red cross'],
    ['accents', 'Société Élèves', 'societe eleves'],
    ['dotted capital I', 'İSTANBUL', 'istanbul'],
    ['dotless i', 'Işık', 'isik'],
    ['ligatures', 'Sœurs Straße', 'soeurs strasse'],
    ['apostrophes', "Mary's Mary’s Mary´s Maryʼs", 'marys marys marys marys'],
    ['an ampersand', 'Boys&Girls', 'boys and girls'],
    ['an initialism', 'Y.M.C.A. of St.John', 'ymca of st john'],
    ['punctuation', 'Mid-Atlantic (NI)', 'mid atlantic ni'],
    ['Arabic and Persian digits', '٠١٩ ۰۱۹', '019 019'],
    ['alef variants', 'أمل إغاثه آفاق', 'امل اغاثه افاق'],
    ['teh marbuta and alef maksura', 'جمعية مستشفى', 'جمعيه مستشفي'],
    ['vowel marks and tatweel', 'خَيْـــر', 'خير'],
    ['the Arabic article', 'الخير والخير للخير', 'خير خير خير'],
    ['direction marks', '\u200fخير\u200e', 'خير'],
  ])('folds %s', (_, text, expected) => {
    expect(foldSearchText(text)).toBe(expected);
  });

  test('is idempotent', () => {
    fc.assert(
      fc.property(fc.oneof(unicodeText, nameText), text => {
        const folded = foldSearchText(text);
        expect(foldSearchText(folded)).toBe(folded);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([
    ['English upper case', text => text.toUpperCase()],
    ['Turkish upper case', text => text.toLocaleUpperCase('tr')],
    ['Turkish lower case', text => text.toLocaleLowerCase('tr')],
    ['decomposed accents', text => text.normalize('NFD')],
  ])('gives the same result for %s', (_, convertText) => {
    fc.assert(
      fc.property(nameText, text => {
        expect(foldSearchText(convertText(text))).toBe(foldSearchText(text));
      }),
      PROPERTY_OPTIONS,
    );
  });
});

describe('matchesCharity', () => {
  test.each([
    ['istanbul', 'İstanbul Çocuk Vakfı'],
    ['İSTANBUL', 'İstanbul Çocuk Vakfı'],
    ['ışık', 'Işık Derneği'],
    ['IŞIK', 'Işık Derneği'],
    ['isik', 'Işık Derneği'],
    ['trust clear', 'Clearwater Wells Trust'],
    ['the clearwater', 'Clearwater Wells Trust'],
    ['  ', 'Clearwater Wells Trust'],
    ['امل', 'جمعية الأمل'],
  ])('"%s" matches %s', (query, name) => {
    expect(matchesName(name, query)).toBe(true);
  });

  test.each(['water', 'wells fund', '%', '🙂'])(
    '"%s" does not match Clearwater Wells Trust',
    query => {
      expect(matchesName('Clearwater Wells Trust', query)).toBe(false);
    },
  );

  test.each([
    'جمعية الأمل للإغاثة والتنمية',
    'The St Mary’s Boys & Girls Club',
  ])('matches %s after every keystroke', name => {
    const queries = [...name].map((_, index) => name.slice(0, index + 1));
    expect(queries.filter(query => !matchesName(name, query))).toEqual([]);
  });

  test.each(['12-345', '123456789', '١٢٣٤'])(
    '"%s" matches a registration number',
    query => {
      const charity = { name: 'Wells Trust', registrationNo: '12-3456789' };
      expect(matchesCharity(charity, query)).toBe(true);
    },
  );
});
