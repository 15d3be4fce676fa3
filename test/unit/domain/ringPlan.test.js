import fc from 'fast-check';
import { upsertAlarm } from '../../../src/domain/alarms.js';
import { DAY_MS, SECOND_MS } from '../../../src/domain/durations.js';
import { advanceRecord, createRecord } from '../../../src/domain/record.js';
import { planRings } from '../../../src/domain/ringPlan.js';
import { setSubscription } from '../../../src/domain/tier.js';
import { EVERY_DAY, parseInstant } from '../../support/sleeper.js';

const context = { now: parseInstant('06:00'), zone: 'Europe/Berlin' };

function planAlarms(alarms, ringStyle) {
  const subscriber = setSubscription(
    createRecord({ language: 'en', currency: 'EUR' }),
    true,
    context,
  );
  const addAlarm = (current, fields, index) =>
    upsertAlarm(current, { id: `alarm${index}`, ...fields }, context);
  const record = advanceRecord(alarms.reduce(addAlarm, subscriber), context);
  return { record, ...planRings(record, { ...context, ringStyle }) };
}

const getOffsetSeconds = ({ at, ring }) => (at - ring.ringAt) / SECOND_MS;

test('a service ring has two retries, and a backstop 45 s after each start', () => {
  const { upcoming } = planAlarms([{}], 'service');
  expect(
    upcoming.map(trigger => `${trigger.kind} ${getOffsetSeconds(trigger)}`),
  ).toEqual([
    'ring 0',
    'backstop 45',
    'ring 900',
    'backstop 945',
    'ring 1800',
    'backstop 1845',
  ]);
});

test('a chain ring is notifications 30 s apart', () => {
  const offsets = planAlarms([{}], 'chain').upcoming.map(getOffsetSeconds);
  expect(offsets).toHaveLength(22);
  expect(offsets).toEqual(
    expect.arrayContaining([0, 30, 330, 900, 930, 1800, 1830]),
  );
});

describe.each([
  ['service', 49],
  ['chain', 60],
])('a %s plan', (ringStyle, maxCount) => {
  const alarmLists = fc.array(
    fc.record({
      hour: fc.nat(23),
      minute: fc.nat(59),
      weekdays: fc.subarray(EVERY_DAY),
    }),
    { maxLength: 30, size: 'max' },
  );
  const checkPlans = checkPlan =>
    fc.assert(
      fc.property(alarmLists, alarms =>
        checkPlan(planAlarms(alarms, ringStyle)),
      ),
      { seed: 1 },
    );

  test('keeps a daily alarm armed for over two weeks', () => {
    const { upcoming } = planAlarms([{ weekdays: EVERY_DAY }], ringStyle);
    expect(upcoming.at(-1).at - context.now).toBeGreaterThan(14 * DAY_MS);
  });

  test(`has at most ${maxCount} triggers, with distinct ids`, () => {
    checkPlans(({ upcoming }) => {
      expect(upcoming.length).toBeLessThanOrEqual(maxCount);
      expect(new Set(upcoming.map(({ id }) => id)).size).toBe(upcoming.length);
    });
  });

  test("arms every alarm's next occurrence", () => {
    checkPlans(({ record, upcoming }) =>
      record.alarms.every(alarm =>
        upcoming.some(
          ({ at, ring }) =>
            ring.alarmId === alarm.id && at === alarm.nextFireAt,
        ),
      ),
    );
  });
});
