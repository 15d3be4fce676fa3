import { upsertAlarm } from '../../src/domain/alarms.js';
import { upsertCharity } from '../../src/domain/charities.js';
import { groupItems } from '../../src/domain/collections.js';
import {
  addCheckout,
  applyCheckoutStatus,
} from '../../src/domain/donations.js';
import { DAY_MS, HOUR_MS } from '../../src/domain/durations.js';
import { getMonth } from '../../src/domain/localTime.js';
import { advanceRecord, createRecord } from '../../src/domain/record.js';
import { updateSettings } from '../../src/domain/settings.js';
import { encodeValue } from '../../src/store/runtime/recordFormat.js';
import { SAMPLE_CHARITIES } from '../charities/sampleCharities.js';
import { createSampleAlarms } from './sampleAlarms.js';
import { simulateMorning } from './sampleMorning.js';

const SIZES = {
  twoWeeks: {
    dayCount: 13,
    alarmCount: 3,
    snoozeCounts: [1, 0, 2, 1, 0, 2, 1, 0, 3, 0, 1, 4, 2],
    daysPerDonation: 7,
  },
  // 3,650 mornings and about 15,000 snoozes.
  tenYears: {
    dayCount: 3650,
    alarmCount: 20,
    snoozeCounts: [4, 6, 3, 5, 0, 7, 4, 2, 6],
    daysPerDonation: 30,
  },
};
const CHARITY_COUNTRIES = { en: 'GB', tr: 'TR', ar: 'EG' };
const OUTCOMES_BY_DAY = { 4: 'unanswered', 10: 'abandoned' };
const MAX_MORNING_MS = 3 * HOUR_MS;

function createSubscriber(
  { language, currency, charityName, settings },
  context,
) {
  const charity = SAMPLE_CHARITIES.find(
    ({ country }) => country === CHARITY_COUNTRIES[language],
  );
  const record = updateSettings(
    createRecord({ installId: context.createId(), language, currency }),
    {
      hasCompletedFirstRun: true,
      isPro: true,
      defaultCharityId: charity.id,
      ...settings,
    },
  );
  return upsertCharity(
    record,
    { ...charity, name: charityName ?? charity.name },
    context,
  );
}

function addAlarms(record, alarms, context) {
  const addAlarm = (current, fields) =>
    upsertAlarm(current, { id: context.createId(), ...fields }, context);
  return advanceRecord(alarms.reduce(addAlarm, record), context);
}

function payPledges(record, context) {
  const checkoutId = context.createId();
  const checkout = { checkoutId, currency: record.settings.currency };
  const status = {
    state: 'paid',
    receiptRef: `RC-${checkoutId.slice(9, 18).toUpperCase()}`,
  };
  return applyCheckoutStatus(
    addCheckout(record, checkout, context),
    checkoutId,
    status,
    context,
  );
}

function encodeArchive(archiveName, allItems) {
  const getKey = item => `${archiveName}/${getMonth(item.localDate)}`;
  return groupItems(allItems, getKey).map(items => [
    getKey(items[0]),
    encodeValue({ items }),
  ]);
}

/**
 * Returns the stored values of a subscriber whose history ends at `context.now`.
 * `options` has `size`, `language` and `currency`, and may override any figure
 * of the size, `settings`, `charityName` and the first alarm's `alarmFields`.
 */
export function createSampleValues({ size, ...overrides }, context) {
  const options = { ...SIZES[size], ...overrides };
  const { dayCount, snoozeCounts, daysPerDonation } = options;
  const [firstAlarm, ...otherAlarms] = createSampleAlarms(options);
  const startContext = {
    ...context,
    now: context.now - dayCount * DAY_MS - MAX_MORNING_MS,
  };
  const mornings = [];

  let record = createSubscriber(options, startContext);
  record = addAlarms(
    record,
    [{ ...firstAlarm, ...options.alarmFields }],
    startContext,
  );
  for (let day = 0; day < dayCount; day += 1) {
    const paidAt = record.alarms[0].nextFireAt + MAX_MORNING_MS;
    const script = {
      snoozeCount: snoozeCounts[day % snoozeCounts.length],
      outcome: OUTCOMES_BY_DAY[day % 31] ?? 'passed',
    };
    record = simulateMorning(record, script, context);
    mornings.push(...record.closedMornings);
    record = { ...record, closedMornings: [] };
    if ((day + 1) % daysPerDonation === 0) {
      record = payPledges(record, { ...context, now: paidAt });
    }
  }
  // Saving the first alarm again keeps it from ringing for the last few hours.
  record = addAlarms(record, [record.alarms[0], ...otherAlarms], context);

  return Object.fromEntries([
    ['live', encodeValue({ ...record, closedDonations: [] })],
    ...encodeArchive('mornings', mornings),
    ...encodeArchive('donations', record.closedDonations),
  ]);
}
