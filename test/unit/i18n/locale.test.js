import { HOUR_MS, MINUTE_MS } from '../../../src/domain/durations.js';
import { chooseLanguage } from '../../../src/i18n/languages.js';
import { createLocale } from '../../../src/i18n/locale.js';

function createDeviceLocale(languageTag, uses24HourClock = true) {
  const [language, countryCode] = languageTag.split('-');
  return createLocale(language, {
    languageTags: [languageTag],
    countryCode,
    uses24HourClock,
  });
}

test.each([
  [['de-DE', 'tr-TR'], 'tr'],
  [['ar-SA'], 'ar'],
  [['fr-FR'], 'en'],
])('a phone set to %j starts in "%s"', (languageTags, expected) => {
  expect(chooseLanguage({ languageTags })).toBe(expected);
});

test.each([
  ['en-GB', true, '23:05'],
  ['en-US', false, '11:05\u00a0PM'],
  ['ar-EG', true, '٢٣:٠٥'],
  ['ar-MA', true, '23:05'],
])(
  '%s with a 24-hour setting of %s shows %s',
  (languageTag, uses24HourClock, expected) => {
    expect(
      createDeviceLocale(languageTag, uses24HourClock).formatTime({
        hour: 23,
        minute: 5,
      }),
    ).toBe(expected);
  },
);

test.each([
  ['en-US', 0],
  ['tr-TR', 1],
  ['ar-EG', 6],
])('the week of %s starts on day %i', (languageTag, expected) => {
  expect(createDeviceLocale(languageTag).weekOrder[0]).toBe(expected);
});

test('dates are Gregorian in Saudi Arabia too', () => {
  expect(createDeviceLocale('ar-SA').formatDate('2027-06-07', 'fullDate')).toBe(
    '٧ يونيو ٢٠٢٧',
  );
});

test.each([
  [[], 'Once'],
  [[0, 1, 2, 3, 4, 5, 6], 'Every day'],
  [[1, 2, 3, 4, 5], 'Mon–Fri'],
  [[0, 6], 'Sat, Sun'],
  [[1, 3, 5], 'Mon, Wed, Fri'],
])('weekdays %j read "%s"', (weekdays, expected) => {
  expect(createDeviceLocale('en-GB').formatWeekdays(weekdays)).toBe(expected);
});

test.each([
  [1, '1 min'],
  [8 * HOUR_MS, '8 h'],
  [8 * HOUR_MS + 11.5 * MINUTE_MS, '8 h 12 min'],
  [49 * HOUR_MS + MINUTE_MS, '2 days 1 h'],
])('%i ms reads "%s"', (durationMs, expected) => {
  expect(createDeviceLocale('en-GB').formatDuration(durationMs)).toBe(expected);
});

test.each([
  [0, 'لا غفوات'],
  [1, 'غفوة واحدة'],
  [2, 'غفوتان'],
  [3, '٣ غفوات'],
  [11, '١١ غفوة'],
  [100, '١٠٠ غفوة'],
])('Arabic selects the plural form for %i', (count, expected) => {
  expect(createDeviceLocale('ar-EG').t('mornings.snoozes', { count })).toBe(
    expected,
  );
});

test('interpolated text is never interpreted', () => {
  const charity = '$t(common.save) {{charity}} <b>&</b> $&';
  expect(createDeviceLocale('en-GB').t('receipt.forCharity', { charity })).toBe(
    `For ${charity}`,
  );
});
