/** The countries that the search filter offers. Each needs a `country` string. */
export const DIRECTORY_COUNTRIES = [
  'GB',
  'US',
  'CA',
  'TR',
  'SA',
  'AE',
  'EG',
  'QA',
  'MA',
];
