import { HOUR_MS } from '../../../src/domain/durations.js';
import { getLocalDate } from '../../../src/domain/localTime.js';
import { selectNextAlarmAt, selectZone } from '../../../src/store/selectors.js';
import {
  saveAlarm,
  skipNextRing,
  switchAlarm,
} from '../../../src/store/thunks/alarmThunks.js';
import {
  EVERY_DAY,
  parseInstant,
  setUpSleeper,
} from '../../support/sleeper.js';

const NEW_YORK = 'America/New_York';

describe('daylight saving', () => {
  test('an alarm set before the spring gap rings at its wall time, 8 h later', async () => {
    const now = parseInstant('03-27 23:30');
    const phone = await setUpSleeper({ now, alarm: { hour: 8, minute: 30 } });
    expect(selectNextAlarmAt(phone.getState()) - now).toBe(8 * HOUR_MS);
    phone.kill();
    await phone.waitUntil('03-28 06:30', 'UTC');
    expect(phone.isSounding()).toBe(true);
    expect(phone.getMorning().firstRangAt).toBe(phone.getNow());
  });

  test('a repeated wall time rings on its first pass only', async () => {
    const phone = await setUpSleeper({
      now: parseInstant('11-07 04:00', 'UTC'),
      defaultZone: NEW_YORK,
      alarm: { hour: 1, minute: 30 },
    });
    await phone.waitUntil('11-07 05:30', 'UTC');
    await phone.getUp();
    await phone.waitUntil('11-07 06:30', 'UTC');
    expect(phone.isSounding()).toBe(false);
    expect(phone.listArmedInstants()[0]).toBe(
      parseInstant('11-08 06:30', 'UTC'),
    );
  });
});

describe('travel and clock changes', () => {
  test('after a zone change the alarm rings once, by the new wall clock', async () => {
    const phone = await setUpSleeper({ now: parseInstant('18:00', 'UTC') });
    await phone.services.clock.setZone(NEW_YORK);
    await phone.waitUntil('06-08 11:00', 'UTC');
    expect(phone.listMornings()).toMatchObject([
      {
        firstRangAt: parseInstant('06-08 11:00', 'UTC'),
        localDate: '2027-06-08',
      },
    ]);
    expect(selectZone(phone.getState())).toBe(NEW_YORK);
  });

  test('a snooze keeps its instant across a zone change', async () => {
    const phone = await setUpSleeper();
    await phone.snoozeNextRings(1);
    await phone.services.clock.setZone(NEW_YORK);
    expect(phone.listArmedInstants()[0]).toBe(parseInstant('07:09'));
  });

  test.each([
    ['within 12 hours does not ring again', NEW_YORK, '06-08 07:00'],
    ['after 12 hours rings again', 'Pacific/Pago_Pago', '06-07 07:00'],
  ])('an occurrence that recurs %s', async (_, zone, expectedTime) => {
    const phone = await setUpSleeper();
    await phone.waitUntil('07:00');
    await phone.getUp();
    await phone.services.clock.setZone(zone);
    expect(phone.listArmedInstants()[0]).toBe(parseInstant(expectedTime, zone));
  });

  test('a second zone change does not repeat an occurrence within 12 hours', async () => {
    const phone = await setUpSleeper();
    await phone.waitUntil('07:00');
    await phone.getUp();
    await phone.services.clock.setZone('Pacific/Pago_Pago');
    await phone.services.clock.setZone(NEW_YORK);
    expect(phone.listArmedInstants()[0]).toBe(
      parseInstant('06-08 07:00', NEW_YORK),
    );
  });

  test('an alarm that a zone change jumps over rings at once', async () => {
    const phone = await setUpSleeper({ now: parseInstant('06:30') });
    await phone.services.clock.setZone('Europe/Istanbul');
    expect(phone.isSounding()).toBe(true);
  });

  test('a clock set back during a ring keeps it ringing', async () => {
    const phone = await setUpSleeper();
    await phone.waitUntil('07:01');
    await phone.services.clock.setNow(parseInstant('05:00'));
    expect(phone.isSounding()).toBe(true);
  });

  test('a clock reset to the year 2000 and corrected invents no mornings', async () => {
    const phone = await setUpSleeper();
    await phone.services.clock.setNow(Date.UTC(2000, 0, 1));
    await phone.services.clock.setNow(parseInstant('06:05'));
    expect(phone.listMornings()).toEqual([]);
    expect(phone.listArmedInstants()[0]).toBe(parseInstant('07:00'));
  });

  test('a clock set days ahead and corrected still rings today', async () => {
    const phone = await setUpSleeper();
    await phone.services.clock.setNow(parseInstant('06-10 12:00'));
    await phone.services.clock.setNow(parseInstant('06:05'));
    await phone.waitUntil('07:00');
    expect(phone.isSounding()).toBe(true);
  });
});

describe('one-off alarms', () => {
  test('it switches off, its snooze rings, and no next alarm is recorded', async () => {
    const phone = await setUpSleeper({ alarm: { weekdays: [] } });
    await phone.snoozeNextRings(1);
    await phone.waitUntil('07:09');
    expect(phone.isSounding()).toBe(true);
    await phone.getUp();
    expect(phone.listArmedInstants()).toEqual([]);
    expect(phone.listMornings()).toMatchObject([{ nextAlarmAt: null }]);
  });

  test('switched on after midnight, it rings on that local date', async () => {
    const phone = await setUpSleeper({
      now: parseInstant('23:50'),
      alarm: { weekdays: [] },
    });
    await phone.dispatch(switchAlarm('A', false));
    await phone.waitUntil('06-08 00:30');
    await phone.dispatch(switchAlarm('A', true));
    expect(getLocalDate(phone.listArmedInstants()[0], 'Europe/Berlin')).toBe(
      '2027-06-08',
    );
  });
});

describe('skip next', () => {
  async function skipTuesday() {
    const phone = await setUpSleeper({ now: parseInstant('20:00') });
    await phone.dispatch(skipNextRing('A'));
    return phone;
  }

  test('it survives a reboot and omits exactly one occurrence', async () => {
    const phone = await skipTuesday();
    await phone.launch();
    expect(selectNextAlarmAt(phone.getState())).toBe(
      parseInstant('06-09 07:00'),
    );
    await phone.waitUntil('06-09 07:00');
    expect(phone.listMornings()).toMatchObject([
      { localDate: '2027-06-09', phase: 'ringing' },
    ]);
  });

  test.each([
    [
      'undoing it restores the occurrence',
      switchAlarm('A', true),
      '06-08 07:00',
    ],
    ['a new time cancels it', saveAlarm({ id: 'A', hour: 8 }), '06-08 08:00'],
    [
      'a new label keeps it',
      saveAlarm({ id: 'A', label: 'Gym' }),
      '06-09 07:00',
    ],
  ])('%s', async (_, action, expectedTime) => {
    const phone = await skipTuesday();
    await phone.dispatch(action);
    expect(phone.listArmedInstants()[0]).toBe(parseInstant(expectedTime));
  });
});

test.each(['service', 'chain'])(
  'two ignored alarms ring daily for three days and pledge nothing (%s)',
  async ringStyle => {
    const phone = await setUpSleeper({ ringStyle });
    await phone.dispatch(
      saveAlarm({ id: 'B', minute: 30, weekdays: EVERY_DAY }),
    );
    phone.kill();
    await phone.advanceTo(parseInstant('06-10 06:00'), { canStartApp: false });
    await phone.launch();
    const firstRings = phone.deliveredTriggers.filter(
      ({ at, ring }) => at === ring.firstRangAt,
    );
    expect(firstRings).toHaveLength(6);
    expect(phone.listMornings()).toMatchObject(
      Array(6).fill({ proofResult: 'abandoned', wokeAt: null, snoozes: [] }),
    );
  },
);
