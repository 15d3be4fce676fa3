// Ordered from gentle to harsh. Each id names a file in src/assets/tones/.
export const TONE_IDS = [
  'first_light',
  'wind_chimes',
  'marimba',
  'birdsong',
  'harbour_bells',
  'digital',
  'klaxon',
];
