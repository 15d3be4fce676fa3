export const ALARM_OPTIONS = {
  toneId: 'marimba',
  hasRisingVolume: false,
  hasVibration: false,
};

/** Advances the fake timers past a tone's load and confirmation. */
export async function settlePlayback(promise) {
  await jest.advanceTimersByTimeAsync(4000);
  return promise;
}

/** `setUp` returns `{ service, listPlayingToneIds(), disablePlayback() }`. */
export function describeSoundContract(name, setUp) {
  describe(`sound contract: ${name}`, () => {
    let service;
    let device;

    beforeEach(() => {
      ({ service, ...device } = setUp());
    });

    test('an alarm resolves true once its tone plays', async () => {
      expect(await settlePlayback(service.startAlarm(ALARM_OPTIONS))).toBe(
        true,
      );
    });

    test('an alarm still plays after ten minutes', async () => {
      service.startAlarm(ALARM_OPTIONS);

      await jest.advanceTimersByTimeAsync(600_000);

      expect(device.listPlayingToneIds()).toEqual(['marimba']);
    });

    test('stopping is synchronous', async () => {
      await settlePlayback(service.startAlarm(ALARM_OPTIONS));

      service.stopSound();

      expect(device.listPlayingToneIds()).toEqual([]);
    });

    test('an alarm stopped before its tone has loaded never plays', async () => {
      const confirmation = service.startAlarm(ALARM_OPTIONS);

      service.stopSound();

      expect(await settlePlayback(confirmation)).toBe(false);
      expect(device.listPlayingToneIds()).toEqual([]);
    });

    test('a second alarm replaces one that is still loading', async () => {
      service.startAlarm(ALARM_OPTIONS);

      await settlePlayback(
        service.startAlarm({ ...ALARM_OPTIONS, toneId: 'klaxon' }),
      );

      expect(device.listPlayingToneIds()).toEqual(['klaxon']);
    });

    test('an alarm replaces a preview', async () => {
      const preview = service.startPreview('birdsong');
      await settlePlayback();

      await settlePlayback(
        Promise.all([preview, service.startAlarm(ALARM_OPTIONS)]),
      );

      expect(device.listPlayingToneIds()).toEqual(['marimba']);
    });

    test('an alarm that cannot play resolves false', async () => {
      device.disablePlayback();

      expect(await settlePlayback(service.startAlarm(ALARM_OPTIONS))).toBe(
        false,
      );
    });

    test('a preview plays its tone', async () => {
      service.startPreview('birdsong');

      await settlePlayback();

      expect(device.listPlayingToneIds()).toEqual(['birdsong']);
    });

    test('a preview resolves when it is stopped', async () => {
      const preview = service.startPreview('birdsong');
      await settlePlayback();

      service.stopSound();

      await expect(preview).resolves.toBeUndefined();
    });
  });
}
