import { readdirSync, readFileSync } from 'node:fs';
import { DIRECTORY_COUNTRIES } from '../../../src/config/directory.js';
import { CURRENCY_CODES } from '../../../src/domain/currencies.js';
import { PROOF_TYPES } from '../../../src/domain/proofs.js';
import { TONE_IDS } from '../../../src/domain/tones.js';
import { TRANSLATIONS } from '../../../src/i18n/locale.js';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function listEntries(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string'
      ? [[prefix + name, value]]
      : listEntries(value, `${prefix}${name}.`),
  );
}

function listVariables(text) {
  const names = [...text.matchAll(/{{(\w+)/g)].map(match => match[1]);
  // A plural form may spell its count out.
  return names.filter(name => name !== 'count').sort();
}

/** Each `${…}` in a key matches one segment. */
function listKeyPatterns() {
  const source = readdirSync('src', { recursive: true })
    .filter(path => /\.jsx?$/.test(path))
    .map(path => readFileSync(`src/${path}`, 'utf8'))
    .join('');
  return [...source.matchAll(/\bt\(\s*['`]([^'`]+)['`]/g)].map(
    ([, key]) => new RegExp(`^${key.replace(/\$\{.*?\}/g, '[^.]+')}$`),
  );
}

const english = new Map(listEntries(TRANSLATIONS.en));
const baseKeys = [
  ...new Set([...english.keys()].map(key => key.replace(PLURAL_SUFFIX, ''))),
];
const keyPatterns = listKeyPatterns();

test('every key in the source has a string', () => {
  expect(
    keyPatterns.filter(pattern => !baseKeys.some(key => pattern.test(key))),
  ).toEqual([]);
});

test('every string is used by the source', () => {
  expect(
    baseKeys.filter(key => !keyPatterns.some(pattern => pattern.test(key))),
  ).toEqual([]);
});

test.each([
  ['tone', TRANSLATIONS.en.tone, TONE_IDS],
  ['currency', TRANSLATIONS.en.currency, CURRENCY_CODES],
  ['country', TRANSLATIONS.en.country, DIRECTORY_COUNTRIES],
  ['proof type', TRANSLATIONS.en.proof.type, PROOF_TYPES],
])('every %s has a name', (_, names, expectedIds) => {
  expect(new Set(Object.keys(names))).toEqual(new Set(expectedIds));
});

describe.each(Object.keys(TRANSLATIONS))('"%s"', language => {
  const entries = listEntries(TRANSLATIONS[language]);

  test('has every key, with all of its plural forms', () => {
    const { pluralCategories } = new Intl.PluralRules(
      language,
    ).resolvedOptions();
    const expectedKeys = baseKeys.flatMap(key =>
      english.has(key)
        ? key
        : pluralCategories.map(category => `${key}_${category}`),
    );
    expect(entries.map(([key]) => key).sort()).toEqual(expectedKeys.sort());
  });

  test('interpolates the same variables as English', () => {
    for (const [key, text] of entries) {
      const englishText = english.get(key.replace(PLURAL_SUFFIX, '_other'));
      expect([key, listVariables(text)]).toEqual([
        key,
        listVariables(englishText),
      ]);
    }
  });
});
