import {
  findUsualTime,
  listAxisTicks,
  summarizeRecentDays,
} from '../../../src/domain/history.js';
import {
  deleteAlarm,
  saveAlarm,
} from '../../../src/store/thunks/alarmThunks.js';
import { parseInstant, setUpSleeper } from '../../support/sleeper.js';

const summarize = (phone, today) =>
  summarizeRecentDays(phone.listMornings(), today);

function countSnoozesByDate(phone, today) {
  const days = summarize(phone, today).days.filter(day => day.hasAlarm);
  return Object.fromEntries(
    days.map(day => [day.localDate, day.billableCount]),
  );
}

async function finishMorning(phone, snoozeCount) {
  await phone.snoozeNextRings(snoozeCount);
  await phone.advanceTo(phone.listArmedInstants()[0]);
  await phone.getUp();
}

test('the chart has today and the 13 dates before it', () => {
  const dates = summarizeRecentDays([], '2027-04-03').days.map(
    day => day.localDate,
  );
  expect([new Set(dates).size, dates[0], dates.at(-1)]).toEqual([
    14,
    '2027-03-21',
    '2027-04-03',
  ]);
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'a snooze at 00:30 in %s counts on its local date',
  async zone => {
    const phone = await setUpSleeper({
      now: parseInstant('00:00', zone),
      defaultZone: zone,
      alarm: { hour: 0, minute: 30 },
    });
    await finishMorning(phone, 1);
    expect(countSnoozesByDate(phone, '2027-06-08')).toEqual({
      '2027-06-07': 1,
    });
  },
);

test.each([
  [23, '03-28', '03-29'],
  [25, '10-31', '11-01'],
])('a %i-hour day ends at local midnight', async (_, date, nextDate) => {
  const phone = await setUpSleeper({
    now: parseInstant(`${date} 00:00`),
    alarm: { hour: 23, minute: 55 },
  });
  await finishMorning(phone, 2);
  expect(countSnoozesByDate(phone, `2027-${nextDate}`)).toEqual({
    [`2027-${date}`]: 1,
    [`2027-${nextDate}`]: 1,
  });
});

test('a date lived on both sides of the date line has both mornings', async () => {
  const zone = 'Pacific/Auckland';
  const phone = await setUpSleeper({
    now: parseInstant('06:00', zone),
    defaultZone: zone,
  });
  await finishMorning(phone, 1);
  await phone.services.clock.setNow(parseInstant('20:00', zone));
  await phone.services.clock.setZone('Pacific/Honolulu');
  await finishMorning(phone, 2);
  expect(summarize(phone, '2027-06-07').days.at(-1)).toMatchObject({
    billableCount: 3,
    wakeTimes: [
      { hour: 7, minute: 9 },
      { hour: 7, minute: 18 },
    ],
  });
});

test('mornings in two currencies on one day are totalled apart', async () => {
  const phone = await setUpSleeper();
  await phone.dispatch(
    saveAlarm({ id: 'B', hour: 9, currency: 'TRY', pledgeMinor: 500 }),
  );
  await finishMorning(phone, 2);
  await finishMorning(phone, 1);
  expect(summarize(phone, '2027-06-07').pledged).toEqual([
    { currency: 'EUR', amountMinor: 100 },
    { currency: 'TRY', amountMinor: 500 },
  ]);
});

test('the mornings of a deleted alarm stay in the chart', async () => {
  const phone = await setUpSleeper();
  await finishMorning(phone, 2);
  await phone.dispatch(deleteAlarm('A'));
  expect(countSnoozesByDate(phone, '2027-06-07')).toEqual({ '2027-06-07': 2 });
});

test('days without an alarm, a snooze, an answer or headroom are distinct', async () => {
  const phone = await setUpSleeper({ settings: { monthlyLimitMinor: 50 } });
  await finishMorning(phone, 0);
  await phone.waitUntil('06-08 08:00');
  await finishMorning(phone, 3);
  const summary = summarize(phone, '2027-06-09');
  expect(summary.days.slice(-4)).toMatchObject([
    { hasAlarm: false },
    { hasAlarm: true, billableCount: 0, isMissed: false },
    { hasAlarm: true, isMissed: true },
    { billableCount: 1, overLimitCount: 2 },
  ]);
  expect(summary).toMatchObject({ noSnoozeCount: 1, morningCount: 3 });
});

test.each([
  [['7:00', '7:10', '11:30'], '7:10'],
  [['23:50', '0:10'], '0:00'],
  [['23:30', '23:50', '0:20'], '23:50'],
  [['6:45'], '6:45'],
])('the usual time of %j is %s', (times, expected) => {
  function parseTime(text) {
    const [hour, minute] = text.split(':').map(Number);
    return { hour, minute };
  }
  expect(findUsualTime(times.map(parseTime))).toEqual(parseTime(expected));
});

test.each([
  [0, [0, 1, 2, 3]],
  [7, [0, 2, 4, 6, 8]],
  [40, [0, 10, 20, 30, 40]],
])('the axis for a maximum of %i is %j', (maxCount, expected) => {
  expect(listAxisTicks(maxCount)).toEqual(expected);
});
