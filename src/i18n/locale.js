import 'intl-pluralrules';
import { createInstance } from 'i18next';
import { createRange } from '../domain/collections.js';
import { memoize } from '../domain/memoize.js';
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
  const translateKey = memoize(key => i18n.t(key));
  return (key, values) => (values ? i18n.t(key, values) : translateKey(key));
}

function joinWith(separator) {
  return parts => parts.filter(Boolean).join(separator);
}

/** Returns `t` and every formatter, for screens and notifications alike. */
export function createLocale(language, deviceLocale) {
  const languageTag = chooseLanguageTag(language, deviceLocale);
  const { isRightToLeft } = LANGUAGES[language];
  const firstWeekday = getFirstWeekday(deviceLocale);
  const t = createTranslateFunction(language, languageTag);
  const locale = {
    t,
    language,
    languageTag,
    isRightToLeft,
    uses24HourClock: deviceLocale.uses24HourClock,
    weekOrder: createRange(7).map(index => (firstWeekday + index) % 7),
    joinList: joinWith(t('common.listSeparator')),
    joinDetails: joinWith(t('common.detailSeparator')),
    // The marks keep "12-345" from reading "345-12" in right-to-left text.
    formatCode: code => (isRightToLeft ? `\u202a${code}\u202c` : code),
    ...createNumberFormatters(languageTag),
  };
  return {
    ...locale,
    ...createTimeFormatters(locale),
    ...createDateFormatters(locale),
  };
}
