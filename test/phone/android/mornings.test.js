import {
  DAILY_ALARM,
  installApp,
  parseBerlinTime,
} from '../fakes/installedApp.js';

// The first launch transforms the whole store when Jest's cache is empty.
jest.setTimeout(120_000);

function getServiceRing({ notifications }) {
  const notification = notifications.state.serviceNotification;
  return notification && JSON.parse(notification.data.trigger).ring;
}

describe('without the exact-alarm permission', () => {
  const findCheck = app =>
    app
      .getStore()
      .getState()
      .session.readinessChecks.find(({ id }) => id === 'exactAlarms');

  test('the app reports that a saved alarm cannot ring', async () => {
    const app = await installApp({ canScheduleExactAlarms: false });

    expect(app.listArmedInstants()).toEqual([]);
    expect(findCheck(app).isBlocking).toBe(true);
  });

  test('granting it and resuming arms the alarm once', async () => {
    const app = await installApp({ canScheduleExactAlarms: false });

    app.settings.canScheduleExactAlarms = true;
    app.host.setAppState('active');
    await app.settleApp();

    expect(app.listArmedInstants().slice(0, 2)).toEqual([
      parseBerlinTime('07:00'),
      parseBerlinTime('07:15'),
    ]);
    expect(findCheck(app).isBlocking).toBe(false);
  });
});

describe('after a reboot', () => {
  test('replayed triggers open no morning, and a later alarm rings', async () => {
    const times = [
      [12, 0],
      [13, 0],
      [14, 1],
    ];
    const app = await installApp({
      alarms: times.map(([hour, minute]) => ({
        ...DAILY_ALARM,
        id: `at${hour}`,
        hour,
        minute,
      })),
    });
    const armed = app.notifications.listArmed();
    const replayed = ['12:00', '13:00', '14:01'].map(time =>
      armed.find(({ trigger }) => trigger.timestamp === parseBerlinTime(time)),
    );
    for (const time of ['12:00', '13:00']) {
      await app.launchApp(parseBerlinTime(time));
      await app.pressAction('getUp');
    }

    await app.launchApp(parseBerlinTime('13:30'));
    for (const { notification } of replayed) {
      app.notifications.nativeModule.displayNotification(notification);
    }
    await app.settleApp();

    expect(app.readStoredRecord()).toMatchObject({
      openMornings: [],
      balances: [],
    });
    expect(app.listStoredMornings()).toHaveLength(2);
    expect(getServiceRing(app)).toBeNull();
    await app.launchApp(parseBerlinTime('14:01'));
    expect(getServiceRing(app).alarmId).toBe('at14');
  });

  test('a skipped Tuesday stays skipped', async () => {
    const app = await installApp({ now: parseBerlinTime('20:00') });
    const {
      skipNextRing,
    } = require('../../../src/store/thunks/alarmThunks.js');
    await app.getStore().dispatch(skipNextRing('a'));

    app.notifications.restoreAfterBoot();
    await app.launchApp(parseBerlinTime('07:00', '08'));

    expect(app.audio.listPlayingToneIds()).toEqual([]);
    expect(app.listArmedInstants()[0]).toBe(parseBerlinTime('07:00', '09'));
  });

  test('a ring that was missed five minutes ago sounds at once', async () => {
    const app = await installApp();

    await app.launchApp(parseBerlinTime('07:05'));

    expect(app.audio.listPlayingToneIds()).toEqual(['marimba']);
    expect(app.notifications.listDisplayed()).toMatchObject([
      { android: { channelId: 'ring' } },
    ]);
  });

  test('rings that were missed hours ago leave no sound or notification', async () => {
    const app = await installApp();

    await app.launchApp(parseBerlinTime('11:00'));

    expect(app.audio.listPlayingToneIds()).toEqual([]);
    expect(app.notifications.listDisplayed()).toEqual([]);
  });
});

describe('the backstop', () => {
  test('never sounds while the tone plays', async () => {
    const app = await installApp();
    await app.launchApp(parseBerlinTime('07:00'));

    while (Date.now() < parseBerlinTime('07:08')) {
      expect(app.listArmedInstants('backstop')[0] - Date.now()).toBeGreaterThan(
        10_000,
      );
      await jest.advanceTimersByTimeAsync(10_000);
    }
  });

  test('stays armed in case the process is killed mid-ring', async () => {
    const app = await installApp();
    await app.launchApp(parseBerlinTime('07:00'));

    await app.runUntil(parseBerlinTime('07:04'));

    expect(
      app.listArmedInstants('backstop')[0] - Date.now(),
    ).toBeLessThanOrEqual(90_000);
  });

  test('keeps sounding if the tone cannot play', async () => {
    const app = await installApp();
    app.audio.state.canPlay = false;
    await app.launchApp(parseBerlinTime('07:00'));

    await app.runUntil(parseBerlinTime('07:01:10'));

    const channelIds = app.notifications
      .listDisplayed()
      .map(({ android }) => android.channelId);
    expect(channelIds).toContain('backstop');
  });
});

test('the Replan task moves the ring to the new zone', async () => {
  const app = await installApp({ now: Date.parse('2027-06-07T18:00Z') });
  app.host.setAppState('background');

  app.settings.zone = 'America/New_York';
  await app.host.runHeadlessTask('Replan');

  expect(app.listArmedInstants()[0]).toBe(Date.parse('2027-06-08T11:00Z'));
});

test('the second of two simultaneous alarms takes over the service', async () => {
  const app = await installApp({
    alarms: [DAILY_ALARM, { ...DAILY_ALARM, id: 'b', toneId: 'klaxon' }],
  });
  await app.launchApp(parseBerlinTime('07:00'));

  await app.pressAction('getUp');

  expect(getServiceRing(app).alarmId).toBe('b');
  expect(app.audio.listPlayingToneIds()).toEqual(['klaxon']);
});

test('an unanswered ring stops its tone and service after ten minutes', async () => {
  const app = await installApp();
  await app.launchApp(parseBerlinTime('07:00'));

  await app.runUntil(parseBerlinTime('07:10'));

  expect(app.audio.listPlayingToneIds()).toEqual([]);
  expect(getServiceRing(app)).toBeNull();
});

test('Direct Boot storage mirrors the armed rings after a snooze', async () => {
  const app = await installApp();
  await app.launchApp(parseBerlinTime('07:00'));

  await app.pressAction('snooze');

  const instants = [...app.directBootRings.values()].map(ring => ring.startAt);
  expect(new Set(instants)).toEqual(new Set(app.listArmedInstants()));
});

test('the app shows over the lock screen only until the ring is answered', async () => {
  const app = await installApp();
  const { setShowOverLockScreen } = app.nativeModules.AlarmSupport;

  await app.launchApp(parseBerlinTime('07:00'));
  expect(setShowOverLockScreen).toHaveBeenLastCalledWith(true);

  await app.pressAction('getUp');
  expect(setShowOverLockScreen).toHaveBeenLastCalledWith(false);
});
