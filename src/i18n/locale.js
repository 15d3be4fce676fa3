import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { createRange } from '../domain/collections.js';
import ar from './ar/index.js';
import { createDateFormatters } from './dateFormatters.js';
import en from './en/index.js';
import { chooseLanguageTag, getFirstWeekday, LANGUAGES } from './languages.js';
import { createNumberFormatters } from './numberFormatters.js';
import { createTimeFormatters } from './timeFormatters.js';
import tr from './tr/index.js';

export const TRANSLATIONS = { en, tr, ar };

function createTranslateFunction(language, languageTag) {
  const i18n = createInstance({
    lng: languageTag,
    fallbackLng: language,
    resources: { [language]: { translation: TRANSLATIONS[language] } },
    initAsync: false,
    // Text components and the scheduler do their own escaping.
    interpolation: { escapeValue: false },
  });
  i18n.init();
  return i18n.t;
}

/** Returns `t` and every formatter, for screens and notifications alike. */
export function createLocale(language, deviceLocale) {
  const languageTag = chooseLanguageTag(language, deviceLocale);
  const firstWeekday = getFirstWeekday(deviceLocale);
  const t = createTranslateFunction(language, languageTag);
  const locale = {
    t,
    language,
    languageTag,
    isRightToLeft: LANGUAGES[language].isRightToLeft,
    uses24HourClock: deviceLocale.uses24HourClock,
    weekOrder: createRange(7).map(index => (firstWeekday + index) % 7),
    joinDetails: (...details) =>
      details.filter(Boolean).join(t('common.detailSeparator')),
    ...createNumberFormatters(languageTag),
  };
  return {
    ...locale,
    ...createTimeFormatters(locale),
    ...createDateFormatters(locale),
  };
}
