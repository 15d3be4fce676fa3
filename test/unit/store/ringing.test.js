import { selectReceiptMorningId } from '../../../src/store/selectors.js';
import {
  deleteAlarm,
  saveAlarm,
  switchAlarm,
} from '../../../src/store/thunks/alarmThunks.js';
import { startTestRing } from '../../../src/store/thunks/morningThunks.js';
import {
  CHARITY,
  EVERY_DAY,
  OTHER_CHARITY,
  parseInstant,
  setUpSleeper,
} from '../../support/sleeper.js';

describe('snoozing', () => {
  test('acceptance check 5: a snooze rings on time after a kill and a restart', async () => {
    const phone = await setUpSleeper();
    await phone.waitUntil('07:02:40');
    await phone.snooze();
    phone.kill();
    await phone.waitUntil('07:06');
    await phone.launch();
    await phone.waitUntil('07:11:39');
    expect(phone.isSounding()).toBe(false);
    await phone.waitUntil('07:11:40');
    expect(phone.isSounding()).toBe(true);
  });

  test('it stops the tone, arms, saves and only then withdraws', async () => {
    const phone = await setUpSleeper();
    await phone.waitUntil('07:00');
    const callNames = [];
    phone.onCall = name => callNames.push(name);
    await phone.snooze();
    expect(
      callNames.filter((name, index) => name !== callNames[index - 1]),
    ).toEqual(['stopSound', 'armTrigger', 'writeValues', 'withdrawTrigger']);
  });

  test('editing the alarm leaves the open morning unchanged', async () => {
    const phone = await setUpSleeper();
    await phone.snoozeNextRings(1);
    await phone.waitUntil('07:03');
    await phone.dispatch(
      saveAlarm({
        id: 'A',
        snoozeMinutes: 20,
        pledgeMinor: 200,
        charityId: OTHER_CHARITY.id,
      }),
    );
    await phone.snoozeNextRings(1);
    expect(phone.listSnoozes()).toMatchObject([
      { at: parseInstant('07:00'), amountMinor: 50, charityId: CHARITY.id },
      { at: parseInstant('07:09'), amountMinor: 50, charityId: CHARITY.id },
    ]);
  });
});

describe('getting up', () => {
  test('it records the morning and requests its receipt', async () => {
    const phone = await setUpSleeper();
    await phone.waitUntil('07:01');
    await phone.getUp();
    expect(phone.listMornings()).toMatchObject([
      {
        id: selectReceiptMorningId(phone.getState()),
        proofResult: 'none',
        wokeAt: parseInstant('07:01'),
        nextAlarmAt: parseInstant('06-08 07:00'),
      },
    ]);
  });

  test.each([0, 300])(
    'a ring delivered %i ms early opens one morning',
    async earlyMs => {
      const phone = await setUpSleeper();
      const [trigger] = phone.services.scheduler.listPending();
      phone.skipTo(trigger.at - earlyMs);
      await phone.emitEvent('delivered', trigger);
      await phone.getUp();
      await phone.launch();
      await phone.waitUntil('07:01');
      expect(phone.listMornings()).toHaveLength(1);
      expect(phone.listArmedInstants()[0]).toBe(parseInstant('06-08 07:00'));
    },
  );

  test('the app shows over the lock screen only until then', async () => {
    const phone = await setUpSleeper();
    await phone.waitUntil('07:00');
    expect(phone.services.display.getState().isOverLockScreen).toBe(true);
    await phone.getUp();
    expect(phone.services.display.getState().isOverLockScreen).toBe(false);
  });
});

describe('an unanswered ring', () => {
  test.each([
    ['07:09:59', true],
    ['07:10', false],
    ['07:15', true],
    ['07:25', false],
    ['07:30', true],
    ['07:40', false],
  ])('at %s, sounding is %s', async (time, isSounding) => {
    const phone = await setUpSleeper();
    await phone.waitUntil(time);
    expect(phone.isSounding()).toBe(isSounding);
  });

  test.each([
    ['07:12', { phase: 'ringing' }],
    ['07:39', { phase: 'ringing' }],
    ['07:40', { proofResult: 'abandoned', wokeAt: null }],
  ])('found late at %s, it is %j', async (time, expected) => {
    const phone = await setUpSleeper();
    phone.skipTo(parseInstant(time));
    await phone.launch();
    expect(phone.listMornings()).toMatchObject([expected]);
  });

  test('no backstop is delivered while the app plays the tone', async () => {
    const phone = await setUpSleeper();
    await phone.waitUntil('07:45');
    expect(
      phone.deliveredTriggers.filter(({ kind }) => kind === 'backstop'),
    ).toEqual([]);
  });

  test('killing the app silences it for at most 90 s', async () => {
    const phone = await setUpSleeper();
    await phone.waitUntil('07:02');
    phone.kill();
    await phone.waitUntil('07:03:30');
    expect(phone.isSounding()).toBe(true);
  });
});

describe('removing an alarm with an open morning', () => {
  test('switching off withdraws every trigger and keeps the pledges', async () => {
    const phone = await setUpSleeper();
    await phone.snoozeNextRings(3);
    await phone.dispatch(switchAlarm('A', false));
    expect(await phone.services.scheduler.listTriggers()).toEqual([]);
    expect(phone.getRecord().balances).toMatchObject([{ amountMinor: 150 }]);
  });

  test('deleting stops the sound, keeps the receipt and ignores a late Snooze', async () => {
    const phone = await setUpSleeper();
    await phone.snoozeNextRings(1);
    await phone.waitUntil('07:09');
    const notification = phone.getNotification();
    await phone.dispatch(deleteAlarm('A'));
    await phone.emitEvent('snooze', notification);
    expect(phone.isSounding()).toBe(false);
    expect(phone.listMornings()).toMatchObject([
      {
        id: selectReceiptMorningId(phone.getState()),
        proofResult: 'none',
        snoozes: [{}],
      },
    ]);
  });
});

describe('two alarms at once', () => {
  async function ringBoth() {
    const phone = await setUpSleeper();
    await phone.dispatch(
      saveAlarm({
        id: 'B',
        weekdays: EVERY_DAY,
        toneId: 'klaxon',
        pledgeMinor: 200,
      }),
    );
    await phone.waitUntil('07:02');
    return phone;
  }

  test('the second tone follows the first', async () => {
    const phone = await ringBoth();
    expect(phone.services.sound.getPlayingToneId()).toBe('first_light');
    await phone.getUp();
    expect(phone.services.sound.getPlayingToneId()).toBe('klaxon');
    expect(phone.services.scheduler.listDisplayed()).toMatchObject([
      { ring: { alarmId: 'B' } },
    ]);
  });

  test('both are recorded and armed again', async () => {
    const phone = await ringBoth();
    await phone.getUp();
    await phone.getUp();
    expect(phone.listMornings()).toMatchObject([
      { alarmId: 'A' },
      { alarmId: 'B' },
    ]);
    expect(phone.listArmedInstants().slice(0, 2)).toEqual(
      Array(2).fill(parseInstant('06-08 07:00')),
    );
  });

  test('a repeated Snooze pledges only for the alarm that was shown', async () => {
    const phone = await ringBoth();
    const notification = phone.getNotification();
    await phone.emitEvent('snooze', notification);
    await phone.emitEvent('snooze', notification);
    expect(phone.listSnoozes()).toMatchObject([{ amountMinor: 50 }]);
    expect(phone.isSounding()).toBe(true);
  });
});

test('a test ring sounds after 10 s and records nothing', async () => {
  const phone = await setUpSleeper();
  await phone.dispatch(startTestRing());
  phone.kill();
  await phone.waitUntil('06:00:10');
  expect(phone.isSounding()).toBe(true);
  await phone.snooze();
  await phone.getUp();
  expect(phone.listMornings()).toEqual([]);
  expect(phone.getRecord().balances).toEqual([]);
});
