import { SECOND_MS } from '../../../src/domain/durations.js';
import {
  selectArchive,
  selectBlockingCheck,
  selectIsSaved,
  selectLoadError,
  selectMornings,
} from '../../../src/store/selectors.js';
import { loadArchive } from '../../../src/store/thunks/historyThunks.js';
import { parseInstant, setUpSleeper } from '../../support/sleeper.js';

describe.each([
  ['truncated JSON', text => text.slice(0, 99), 'unreadable'],
  ['an empty string', () => '', 'unreadable'],
  [
    'an invalid alarm',
    text => text.replace('"hour":7', '"hour":77'),
    'unreadable',
  ],
  [
    'a newer format',
    text => text.replace('"formatVersion":1', '"formatVersion":2'),
    'newerFormat',
  ],
])('with a live record that is %s', (_, damageText, expectedError) => {
  async function launchDamaged() {
    const phone = await setUpSleeper();
    const { values } = phone.host.database;
    values.live = damageText(values.live);
    const expectedValues = { ...values };
    await phone.launch();
    await phone.waitUntil('07:00');
    return { phone, expectedValues };
  }

  test(`the load error is "${expectedError}"`, async () => {
    const { phone } = await launchDamaged();
    expect(selectLoadError(phone.getState())).toBe(expectedError);
  });

  test('the armed alarm rings and can be stopped', async () => {
    const { phone } = await launchDamaged();
    expect(phone.isSounding()).toBe(true);
    await phone.emitEvent('getUp', phone.getNotification());
    await phone.waitUntil('07:16');
    expect(phone.isSounding()).toBe(false);
  });

  test('a snooze rings again and overwrites nothing', async () => {
    const { phone, expectedValues } = await launchDamaged();
    await phone.emitEvent('snooze', phone.getNotification());
    expect(phone.isSounding()).toBe(false);
    await phone.waitUntil('07:09');
    expect(phone.isSounding()).toBe(true);
    expect(phone.host.database.values).toEqual(expectedValues);
  });
});

test('a ring sounds within 2 s when the read hangs', async () => {
  const phone = await setUpSleeper();
  phone.kill();
  phone.services.storage.setMode('hang');
  await phone.waitUntil('07:00:02');
  expect(phone.isSounding()).toBe(true);
});

describe.each(['full', 'hang'])('in storage mode "%s"', mode => {
  async function snoozeWithoutStorage(time) {
    const phone = await setUpSleeper();
    await phone.waitUntil(time);
    phone.services.storage.setMode(mode);
    await phone.snooze();
    return phone;
  }

  test('the next ring is armed at once', async () => {
    const phone = await snoozeWithoutStorage('07:00');
    expect(phone.listArmedInstants()[0]).toBe(parseInstant('07:09'));
  });

  test('the failure is reported, and the save is retried until it succeeds', async () => {
    const phone = await snoozeWithoutStorage('07:00');
    await phone.advanceBy(5 * SECOND_MS);
    expect(selectIsSaved(phone.getState())).toBe(false);
    phone.services.storage.setMode('normal');
    await phone.advanceBy(30 * SECOND_MS);
    expect(selectIsSaved(phone.getState())).toBe(true);
    expect(phone.listSnoozes()).toHaveLength(1);
  });

  test('an unsaved snooze still rings after a kill, past the answer timeout', async () => {
    const phone = await snoozeWithoutStorage('07:35');
    phone.kill();
    phone.services.storage.setMode('normal');
    phone.skipTo(parseInstant('07:42'));
    await phone.launch();
    await phone.waitUntil('07:44');
    expect(phone.isSounding()).toBe(true);
  });
});

describe('with a damaged month', () => {
  const DAMAGED_TEXT = '{"formatVersion":1,"items":[{"id"';

  async function closeMorningIntoDamage() {
    const phone = await setUpSleeper({
      storedValues: { 'mornings/2027-06': DAMAGED_TEXT },
    });
    await phone.waitUntil('07:00');
    await phone.getUp();
    await phone.launch();
    await phone.dispatch(loadArchive('mornings'));
    return phone;
  }

  test('the month is named and never overwritten', async () => {
    const phone = await closeMorningIntoDamage();
    expect(
      selectArchive(phone.getState(), 'mornings').unreadableMonths,
    ).toEqual(['2027-06']);
    expect(phone.host.database.values['mornings/2027-06']).toBe(DAMAGED_TEXT);
  });

  test('its new mornings are kept in the live record', async () => {
    const phone = await closeMorningIntoDamage();
    expect(selectMornings(phone.getState())).toMatchObject([
      { localDate: '2027-06-07' },
    ]);
  });
});

describe('when the scheduler refuses a snooze', () => {
  async function snoozeWithoutScheduler() {
    const phone = await setUpSleeper();
    await phone.waitUntil('07:00');
    phone.services.scheduler.setFailing(true);
    await phone.snooze();
    return phone;
  }

  test('the failure is reported until a retry arms the ring', async () => {
    const phone = await snoozeWithoutScheduler();
    expect(selectBlockingCheck(phone.getState()).id).toBe('scheduler');
    phone.services.scheduler.setFailing(false);
    await phone.advanceBy(30 * SECOND_MS);
    expect(selectBlockingCheck(phone.getState())).toBeNull();
    expect(phone.listArmedInstants()[0]).toBe(parseInstant('07:09'));
  });

  test("the old ring's triggers restart a killed app, which then rings on time", async () => {
    const phone = await snoozeWithoutScheduler();
    phone.kill();
    await phone.waitUntil('07:09');
    expect(phone.isSounding()).toBe(true);
  });
});

describe('when an unreadable record becomes readable', () => {
  async function answerWithoutRecord(type) {
    const phone = await setUpSleeper();
    phone.kill();
    phone.services.storage.setMode('unreadable');
    await phone.waitUntil('07:00');
    await phone.emitEvent(type, phone.getNotification());
    phone.services.storage.setMode('normal');
    return phone;
  }

  test('an earlier "I\'m up" is recorded at its own time', async () => {
    const phone = await answerWithoutRecord('getUp');
    await phone.waitUntil('07:20');
    await phone.resume();
    expect(phone.listMornings()).toMatchObject([
      { proofResult: 'none', wokeAt: parseInstant('07:00') },
    ]);
  });

  test('a Snooze action that named no price pledges nothing', async () => {
    const phone = await answerWithoutRecord('snooze');
    phone.kill();
    await phone.advanceTo(parseInstant('07:09'), { canStartApp: false });
    await phone.emitEvent('snooze', phone.getNotification());
    expect(phone.getMorning()).toMatchObject({
      ringAt: parseInstant('07:18'),
      snoozes: [],
    });
  });
});
