import { installApp, parseBerlinTime } from '../fakes/installedApp.js';

const SNOOZE_DURATION_MS = 9 * 60_000;

// The first launch transforms the whole store when Jest's cache is empty.
jest.setTimeout(120_000);

let app;

beforeEach(async () => {
  app = await installApp();
});

describe('with no UI loaded', () => {
  beforeEach(() => app.launchApp(parseBerlinTime('07:00')));

  test("a delivered ring plays the alarm's tone", () => {
    expect(app.audio.listPlayingToneIds()).toEqual(['marimba']);
  });

  test('Snooze stops the tone', async () => {
    await app.pressAction('snooze');

    expect(app.audio.listPlayingToneIds()).toEqual([]);
  });

  test('Snooze removes the notification', async () => {
    await app.pressAction('snooze');

    expect(app.notifications.listDisplayed()).toEqual([]);
  });

  test('Snooze stores one pledge and arms the next ring', async () => {
    const snoozedAt = Date.now();

    await app.pressAction('snooze');

    expect(app.readStoredRecord().openMornings).toMatchObject([
      { snoozes: [{ amountMinor: 50, billable: true }] },
    ]);
    expect(app.listArmedInstants()[0]).toBe(snoozedAt + SNOOZE_DURATION_MS);
  });

  test('two Snooze events during a slow load store one pledge', async () => {
    const [notification] = app.notifications.listDisplayed();
    const { getValues } = app.storage.nativeModule;
    const readValues = getValues.getMockImplementation();
    getValues.mockImplementationOnce(async (...args) => {
      await new Promise(resolve => setTimeout(resolve, 4000));
      return readValues(...args);
    });
    await app.launchApp(parseBerlinTime('07:00:10'));

    app.notifications.pressAction(notification, 'snooze');
    await app.pressAction('snooze', notification);

    expect(app.readStoredRecord()).toMatchObject({
      alarms: [{ id: 'a' }],
      balances: [{ amountMinor: 50 }],
    });
  });

  test('getting up stores the morning and leaves tomorrow armed', async () => {
    await app.pressAction('getUp');

    expect(app.listStoredMornings()).toMatchObject([{ proofResult: 'none' }]);
    expect(app.listArmedInstants()[0]).toBe(parseBerlinTime('07:00', '08'));
  });

  test('a snooze keeps its instant across a reboot', async () => {
    const snoozedAt = Date.now();
    await app.pressAction('snooze');

    app.notifications.restoreAfterBoot();
    await app.launchApp(parseBerlinTime('07:06'));

    expect(app.listArmedInstants()[0]).toBe(snoozedAt + SNOOZE_DURATION_MS);
  });
});

test('a ring sounds although storage is unreadable', async () => {
  app.storage.nativeModule.getValues.mockRejectedValue(
    new Error('SQLITE_IOERR'),
  );

  await app.launchApp(parseBerlinTime('07:00'), 'active');

  expect(app.audio.listPlayingToneIds()).toEqual(['marimba']);
});

test('a headless ring loads no screen, billing, camera, photo or motion code', async () => {
  const onLoad = jest.fn();
  const modulePaths = [
    'react-native-iap',
    'react-native-vision-camera',
    'react-native-sensors',
    '@bam.tech/react-native-image-resizer',
    '@react-navigation/native',
  ];
  modulePaths.forEach(modulePath =>
    jest.doMock(modulePath, () => onLoad(modulePath)),
  );

  await app.launchApp(parseBerlinTime('07:00'));

  expect(onLoad).not.toHaveBeenCalled();
});
