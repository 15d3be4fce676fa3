import { changeLanguage } from '../../../src/store/thunks/settingsThunks.js';
import { setUpSleeper } from '../../support/sleeper.js';
import { ENGLISH_DEVICE } from '../../support/testHost.js';

test('English on an Arabic phone takes one restart, and the snooze still rings', async () => {
  const phone = await setUpSleeper({
    deviceLocale: { ...ENGLISH_DEVICE, languageTags: ['ar-SA'] },
  });
  await phone.snoozeNextRings(1);
  await phone.dispatch(changeLanguage('en'));
  await phone.launch();
  await phone.waitUntil('07:09');
  expect(phone.host.restartCount).toBe(1);
  expect(phone.services.locale.isRightToLeft()).toBe(false);
  expect(phone.isSounding()).toBe(true);
});

test('a language of the same direction needs no restart', async () => {
  const phone = await setUpSleeper();
  await phone.dispatch(changeLanguage('tr'));
  expect(phone.host.restartCount).toBe(0);
});

test('there is no restart during a ring', async () => {
  const phone = await setUpSleeper();
  await phone.waitUntil('07:00');
  await phone.dispatch(changeLanguage('ar'));
  expect(phone.host.restartCount).toBe(0);
});

test('there is no restart while the record is unsaved', async () => {
  const phone = await setUpSleeper();
  phone.services.storage.setMode('full');
  await phone.dispatch(changeLanguage('ar'));
  expect(phone.host.restartCount).toBe(0);
});

test('a restart that fails to change the direction is not repeated', async () => {
  const phone = await setUpSleeper();
  await phone.dispatch(changeLanguage('ar'));
  phone.host.persistence.writeValue('isRightToLeft', false);
  await phone.launch();
  expect(phone.host.restartCount).toBe(1);
});
