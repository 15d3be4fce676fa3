import { saveAlarm } from '../../../src/store/thunks/alarmThunks.js';
import { changeLanguage } from '../../../src/store/thunks/settingsThunks.js';
import { parseInstant, setUpSleeper } from '../../support/sleeper.js';
import { flushPromises } from '../../support/testPhone.js';

test('Snooze delivered twice while storage loads pledges once and keeps older records', async () => {
  const phone = await setUpSleeper();
  await phone.snoozeNextRings(1);
  await phone.getUp();
  const [olderMorning] = phone.listMornings();
  await phone.waitUntil('06-08 07:00');
  const notification = phone.getNotification();
  phone.kill();
  phone.services.storage.setMode('hang');
  await phone.emitEvent('snooze', notification);
  await phone.emitEvent('snooze', notification);
  phone.services.storage.setMode('normal');
  await flushPromises();
  expect(phone.listMornings()).toMatchObject([
    olderMorning,
    { snoozes: [{ amountMinor: 50 }] },
  ]);
  expect(phone.isSounding()).toBe(false);
});

test('triggers replayed after a reboot open no morning, and the next alarm rings', async () => {
  const phone = await setUpSleeper({ alarm: { hour: 12, weekdays: [] } });
  await phone.dispatch(saveAlarm({ id: 'B', hour: 13 }));
  await phone.dispatch(saveAlarm({ id: 'C', hour: 14, minute: 1 }));
  const triggers = phone.services.scheduler.listPending();
  for (const time of ['12:00', '13:00']) {
    await phone.waitUntil(time);
    await phone.getUp();
  }
  await phone.waitUntil('13:30');
  phone.kill();
  await Promise.all(
    triggers.map(trigger => phone.emitEvent('delivered', trigger)),
  );
  expect(phone.listMornings()).toMatchObject([
    { snoozes: [] },
    { snoozes: [] },
  ]);
  await phone.waitUntil('14:01');
  expect(phone.isSounding()).toBe(true);
});

test('dismissing the sounding ring records a morning without proof', async () => {
  const phone = await setUpSleeper({ alarm: { proofType: 'maths' } });
  await phone.waitUntil('07:01');
  await phone.emitEvent('dismissed', phone.getNotification());
  expect(phone.listMornings()).toMatchObject([
    { proofResult: 'none', wokeAt: parseInstant('07:01') },
  ]);
});

test('clearing the notification of an earlier period ends nothing', async () => {
  const phone = await setUpSleeper();
  await phone.waitUntil('07:00');
  const olderNotification = phone.getNotification();
  await phone.waitUntil('07:16');
  await phone.emitEvent('dismissed', olderNotification);
  expect(phone.isSounding()).toBe(true);
});

test.each(['snooze', 'getUp', 'dismissed', 'pressed'])(
  'a "%s" event of an answered ring changes nothing',
  async type => {
    const phone = await setUpSleeper();
    await phone.waitUntil('07:00');
    const olderNotification = phone.getNotification();
    await phone.snooze();
    await phone.waitUntil('07:09');
    const expectedRecord = phone.getRecord();
    await phone.emitEvent(type, olderNotification);
    expect(phone.getRecord()).toBe(expectedRecord);
    expect(phone.isSounding()).toBe(true);
  },
);

test('the Snooze action names its price until the limit is reached', async () => {
  const phone = await setUpSleeper({ settings: { monthlyLimitMinor: 50 } });
  const getNextLabel = () =>
    phone.services.scheduler.listPending()[0].text.snoozeAction;
  expect(getNextLabel()).toBe('Snooze (+€0.50)');
  await phone.snoozeNextRings(1);
  expect(getNextLabel()).toBe('Snooze (limit reached, not billed)');
});

test('a language change translates the armed notifications', async () => {
  const phone = await setUpSleeper();
  await phone.dispatch(changeLanguage('tr'));
  const labels = phone.services.scheduler
    .listPending()
    .map(({ text }) => text.snoozeAction);
  expect(new Set(labels)).toEqual(new Set(['Ertele (+€0,50)']));
});
