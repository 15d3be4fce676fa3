// `defaultTag` formats a language that the phone itself is not set to.
export const LANGUAGES = {
  en: { name: 'English', defaultTag: 'en-GB', isRightToLeft: false },
  tr: { name: 'Türkçe', defaultTag: 'tr-TR', isRightToLeft: false },
  ar: { name: 'العربية', defaultTag: 'ar-EG', isRightToLeft: true },
};

export const LANGUAGE_OPTIONS = Object.entries(LANGUAGES).map(
  ([code, { name }]) => ({ value: code, label: name, language: code }),
);

// From CLDR's week data, which Hermes lacks. Other regions start on Monday.
const SATURDAY_REGIONS = 'AF BH DJ DZ EG IQ IR JO KW LY OM QA SD SY'.split(' ');
const SUNDAY_REGIONS = (
  'AG AS BD BR BS BT BW BZ CA CO DM DO ET GT GU HK HN ID IL IN JM JP KE KH ' +
  'KR LA MH MM MO MT MX MZ NI NP PA PE PH PK PR PT PY SA SG SV TH TT TW UM ' +
  'US VE VI WS YE ZA ZW'
).split(' ');

function getLanguageCode(languageTag) {
  return languageTag.split('-')[0];
}

export function chooseLanguage({ languageTags }) {
  const codes = languageTags.map(getLanguageCode);
  return codes.find(code => code in LANGUAGES) ?? 'en';
}

export function chooseLanguageTag(language, { languageTags }) {
  return (
    languageTags.find(tag => getLanguageCode(tag) === language) ??
    LANGUAGES[language].defaultTag
  );
}

/** 0 is Sunday. */
export function getFirstWeekday({ countryCode }) {
  if (SATURDAY_REGIONS.includes(countryCode)) {
    return 6;
  }
  return SUNDAY_REGIONS.includes(countryCode) ? 0 : 1;
}
