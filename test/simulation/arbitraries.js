import fc from 'fast-check';

export const CURRENCIES = ['EUR', 'TRY'];
const ZONES = [
  'Europe/Berlin',
  'Europe/Istanbul',
  'America/New_York',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Auckland',
  'Pacific/Honolulu',
];

const faults = fc.option(
  fc.record({
    type: fc.constantFrom(
      'kill',
      'kill',
      'failWrite',
      'failScheduler',
      'offline',
    ),
    callIndex: fc.nat(8),
  }),
  { freq: 2 },
);

// One step in eight meets a fault.
const rareFaults = fc.oneof(
  { arbitrary: fc.constant(null), weight: 3 },
  faults,
);

function defineStep(weight, type, fields = {}) {
  return {
    weight,
    arbitrary: fc.record({
      type: fc.constant(type),
      fault: rareFaults,
      ...fields,
    }),
  };
}

const alarmIndex = fc.nat(2);
const currency = fc.constantFrom(...CURRENCIES);

const daytimeSteps = fc.oneof(
  defineStep(6, 'saveAlarm', {
    alarmIndex,
    fields: fc.record({
      hour: fc.constantFrom(7, 7, 2, 23),
      minute: fc.constantFrom(0, 5, 30, 55),
      weekdays: fc.oneof(
        fc.subarray([0, 1, 2, 3, 4, 5, 6]),
        fc.constant([1, 2, 3, 4, 5]),
      ),
      snoozeMinutes: fc.integer({ min: 1, max: 30 }),
      pledgeMinor: fc.integer({ min: 10, max: 300 }),
      proofType: fc.constantFrom('none', 'none', 'maths'),
      currency,
    }),
    charityIndex: fc.nat(1),
  }),
  defineStep(2, 'switchAlarm', { alarmIndex, enabled: fc.boolean() }),
  defineStep(2, 'skipAlarm', { alarmIndex }),
  defineStep(1, 'deleteAlarm', { alarmIndex }),
  defineStep(2, 'fly', { zone: fc.constantFrom(...ZONES) }),
  defineStep(2, 'moveClock', { minutes: fc.integer({ min: -300, max: 600 }) }),
  defineStep(1, 'changeCurrency', {
    currency,
    limitMinor: fc.integer({ min: 10, max: 3000 }),
  }),
  defineStep(1, 'changeLanguage', {
    language: fc.constantFrom('en', 'tr', 'ar'),
  }),
  defineStep(2, 'setSubscribed', {
    isSubscribed: fc.constantFrom(true, true, false),
  }),
  defineStep(3, 'send', { currency }),
  defineStep(3, 'closeCheckout', {
    state: fc.constantFrom('paid', 'paid', 'cancelled', 'failed'),
  }),
  defineStep(1, 'cancelCheckout'),
  defineStep(1, 'stayAway', { minutes: fc.nat(2000) }),
);

const morningSteps = fc.oneof(
  defineStep(10, 'snooze', { isFromNotification: fc.boolean() }),
  defineStep(2, 'getUp'),
  defineStep(2, 'ignoreRing', { seconds: fc.nat(200) }),
  defineStep(1, 'stayAway', { minutes: fc.nat(60) }),
  defineStep(2, 'repeatEvent', { eventIndex: fc.nat(3) }),
  defineStep(1, 'reboot', { minutes: fc.nat(50) }),
  { weight: 2, arbitrary: daytimeSteps },
);

const days = fc.record({
  daytimeSteps: fc.array(daytimeSteps, { maxLength: 1 }),
  morningSteps: fc.array(morningSteps, { minLength: 1, maxLength: 3 }),
});

export function createLives(dayCount) {
  return fc.record({
    ringStyle: fc.constantFrom('service', 'chain'),
    days: fc.array(days, { minLength: dayCount, maxLength: dayCount }),
  });
}
