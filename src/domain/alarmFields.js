import { PLEDGE_RANGE } from './amount.js';
import { CURRENCY_CODES, getDefaultAmounts } from './currencies.js';
import { isInRange } from './numbers.js';
import { PROOF_TYPES } from './proofs.js';
import { TONE_IDS } from './tones.js';

export const MAX_LABEL_LENGTH = 40;

export const FIELD_RANGES = {
  hour: { min: 0, max: 23 },
  minute: { min: 0, max: 59 },
  snoozeMinutes: { min: 1, max: 30 },
  pledgeMinor: PLEDGE_RANGE,
  mathsCount: { min: 1, max: 10 },
  mathsLevel: { min: 1, max: 3 },
  stepTarget: { min: 10, max: 500 },
};

const WEEKDAY_RANGE = { min: 0, max: 6 };

/** Returns the editable fields of a new alarm. */
export function createAlarmFields({ currency, defaultCharityId }) {
  return {
    hour: 7,
    minute: 0,
    weekdays: [],
    label: '',
    toneId: TONE_IDS[0],
    hasVibration: true,
    hasRisingVolume: true,
    snoozeMinutes: 9,
    pledgeMinor: getDefaultAmounts(currency).pledgeMinor,
    currency,
    charityId: defaultCharityId,
    proofType: 'none',
    mathsCount: 3,
    mathsLevel: 1,
    stepTarget: 30,
    spotId: null,
  };
}

export function isValidLabel(label) {
  return [...label.trim()].length <= MAX_LABEL_LENGTH;
}

const FIELD_CHECKS = [
  ...Object.entries(FIELD_RANGES).map(([name, range]) => [
    name,
    value => isInRange(value, range),
  ]),
  ['weekdays', days => days.every(day => isInRange(day, WEEKDAY_RANGE))],
  ['label', isValidLabel],
  ['toneId', toneId => TONE_IDS.includes(toneId)],
  ['currency', currency => CURRENCY_CODES.includes(currency)],
  ['proofType', proofType => PROOF_TYPES.includes(proofType)],
];

export function assertValidAlarm(alarm) {
  for (const [name, isValid] of FIELD_CHECKS) {
    if (!isValid(alarm[name])) {
      throw new RangeError(`Invalid alarm.${name}: ${alarm[name]}`);
    }
  }
}
