import { createFakePhone } from '../fakes/phone.js';

function setUpReadiness(settings) {
  const phone = createFakePhone(settings);
  const { Linking } = phone.startProcess();
  const readiness =
    require('../../../src/services/readiness.js').createReadiness();
  return { readiness, Linking, ...phone.nativeModules };
}

test("a ready phone passes Android's five checks", async () => {
  const { readiness } = setUpReadiness();

  expect(await readiness.getChecks()).toMatchObject(
    [
      'notifications',
      'exactAlarms',
      'fullScreen',
      'battery',
      'alarmVolume',
    ].map(id => ({ id, status: 'ok' })),
  );
});

test.each([
  [{ notifications: 'denied' }, 'notifications', true],
  [{ blockedChannelId: 'ring' }, 'notifications', true],
  [{ blockedChannelId: 'backstop' }, 'notifications', true],
  [{ canScheduleExactAlarms: false }, 'exactAlarms', true],
  [{ canUseFullScreenIntent: false }, 'fullScreen', false],
  [{ isBatteryOptimized: true }, 'battery', false],
  [{ alarmVolume: 1 / 7 }, 'alarmVolume', false],
  [{ alarmVolume: 0 }, 'alarmVolume', true],
])('%j fails only %s, with isBlocking %s', async (settings, id, isBlocking) => {
  const checks = await setUpReadiness(settings).readiness.getChecks();

  expect(checks.filter(check => check.status !== 'ok')).toEqual([
    { id, status: 'failed', isBlocking },
  ]);
});

test('a check that throws is unknown and leaves the others intact', async () => {
  const { readiness, AlarmSupport } = setUpReadiness();
  AlarmSupport.getAlarmVolume.mockRejectedValue(new Error('No audio service'));

  const checks = await readiness.getChecks();

  expect(checks.map(check => check.status)).toEqual([
    'ok',
    'ok',
    'ok',
    'ok',
    'unknown',
  ]);
});

test.each([
  ['notifications', 'notifications'],
  ['exactAlarms', 'alarms'],
  ['fullScreen', 'fullscreen'],
])('%s opens the "%s" settings page', async (id, page) => {
  const { readiness, RNPermissions } = setUpReadiness();

  await readiness.openCheckSettings(id);

  expect(RNPermissions.openSettings).toHaveBeenCalledWith(page);
});

test('battery opens the battery optimization settings', async () => {
  const { readiness, NotifeeApiModule } = setUpReadiness();

  await readiness.openCheckSettings('battery');

  expect(NotifeeApiModule.openBatteryOptimizationSettings).toHaveBeenCalled();
});

test('alarmVolume opens the sound settings', async () => {
  const { readiness, Linking } = setUpReadiness();

  await readiness.openCheckSettings('alarmVolume');

  expect(Linking.sendIntent).toHaveBeenCalledWith(
    'android.settings.SOUND_SETTINGS',
  );
});
