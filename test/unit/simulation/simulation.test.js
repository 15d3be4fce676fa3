import * as donations from '../../../src/domain/donations.js';
import * as morning from '../../../src/domain/morning.js';
import * as pledges from '../../../src/domain/pledges.js';
import * as ringPlan from '../../../src/domain/ringPlan.js';
import * as schedule from '../../../src/domain/schedule.js';
import * as recordFormat from '../../../src/store/runtime/recordFormat.js';
import { simulateLives } from '../../simulation/simulateLives.js';

const OPTIONS = { seed: 1, lifeCount: 6, dayCount: 61 };

afterEach(() => jest.restoreAllMocks());

test('six lives of two months break no check', async () => {
  const { morningCount, snoozeCount } = await simulateLives(OPTIONS);
  expect(morningCount).toBeGreaterThan(200);
  expect(snoozeCount).toBeGreaterThan(100);
});

describe('the checks fail when', () => {
  function breakRule(module, name, createBrokenRule) {
    const brokenRule = createBrokenRule(module[name]);
    jest.spyOn(module, name).mockImplementation(brokenRule);
    return expect(simulateLives(OPTIONS)).rejects;
  }

  test('the schedule ignores the zone', () =>
    breakRule(
      schedule,
      'findOccurrenceAfter',
      findOccurrence => (alarm, after) => findOccurrence(alarm, after, 'UTC'),
    ).toThrow(/openedMornings|No trigger was delivered/));

  test('a ring keeps its id after a snooze', () =>
    breakRule(
      morning,
      'getRingId',
      () =>
        ({ alarmId, firstRangAt }) =>
          `${alarmId}_${firstRangAt}`,
    ).toThrow(/differs from billable|no ring sounding or armed/));

  test('the monthly limit is ignored', () =>
    breakRule(
      pledges,
      'createSnooze',
      createSnooze =>
        (record, ...rest) =>
          createSnooze({ ...record, billedByCurrency: {} }, ...rest),
    ).toThrow('differs from billable'));

  test('a cancelled checkout keeps its pledges linked', () =>
    breakRule(
      donations,
      'applyCheckoutStatus',
      applyStatus =>
        (record, ...rest) => ({
          ...applyStatus(record, ...rest),
          balances: record.balances,
        }),
    ).toThrow('differs from billable'));

  test('only the soonest trigger is armed', () =>
    breakRule(ringPlan, 'planRings', planRings => (...args) => {
      const { sounding, upcoming } = planRings(...args);
      return { sounding, upcoming: upcoming.slice(0, 1) };
    }).toThrow(/No trigger was delivered|no ring sounding or armed/));

  test('archiving replaces a month instead of adding to it', () =>
    breakRule(recordFormat, 'decodeArchive', () => () => []).toThrow(
      /differs from billable|Stored mornings/,
    ));
});
