import { Platform } from 'react-native';
import { createSoundStandIn } from '../../../dev/standIns/sound.js';
import { TONE_IDS } from '../../../src/domain/tones.js';
import {
  ALARM_OPTIONS,
  describeSoundContract,
  settlePlayback,
} from '../../contracts/sound.js';
import { createFakePhone } from '../fakes/phone.js';

function setUpSound() {
  const { audio, nativeModules, startProcess } = createFakePhone();
  const { Vibration } = startProcess();
  return {
    service: require('../../../src/services/sound.js').createSound(),
    listPlayingToneIds: audio.listPlayingToneIds,
    disablePlayback() {
      audio.state.canPlay = false;
    },
    audio,
    nativeModules,
    Vibration,
  };
}

describeSoundContract('stand-in', () => {
  jest.useFakeTimers();
  const start = jest.fn().mockResolvedValue(true);
  const service = createSoundStandIn({
    createPlayer: () => ({ start, stop: jest.fn() }),
  });
  return {
    service,
    listPlayingToneIds: () => [service.getPlayingToneId()].filter(Boolean),
    disablePlayback: () => start.mockResolvedValue(false),
  };
});

describeSoundContract('react-native-sound', setUpSound);

describe('sound on react-native-sound', () => {
  let service;
  let audio;
  let nativeModules;
  let Vibration;

  beforeEach(() => {
    ({ service, audio, nativeModules, Vibration } = setUpSound());
  });

  function startAlarm(overrides) {
    return settlePlayback(
      service.startAlarm({ ...ALARM_OPTIONS, ...overrides }),
    );
  }

  test.each(TONE_IDS)('%s is found among the bundled files', async toneId => {
    expect(await startAlarm({ toneId })).toBe(true);
  });

  test('the audio category sounds on a muted phone', async () => {
    await startAlarm();

    expect(audio.listPlayers()[0].category).toEqual(
      Platform.select({
        android: { name: 'Alarm', mixWithOthers: true },
        ios: { name: 'Playback', mixWithOthers: false },
      }),
    );
  });

  test('a steady alarm starts at full volume', async () => {
    await startAlarm();

    expect(audio.listPlayers()[0].volume).toBe(1);
  });

  test.each([
    [500, 0.15],
    [15_500, 0.39],
    [30_500, 1],
    [90_000, 1],
  ])('after %i ms a rising volume is %d', async (elapsedMs, expected) => {
    service.startAlarm({ ...ALARM_OPTIONS, hasRisingVolume: true });

    await jest.advanceTimersByTimeAsync(elapsedMs);

    expect(audio.listPlayers()[0].volume).toBeCloseTo(expected);
  });

  test('a tone that the system paused resumes', async () => {
    await startAlarm();

    audio.listPlayers()[0].isPlaying = false;
    await jest.advanceTimersByTimeAsync(1000);

    expect(audio.listPlayingToneIds()).toEqual(['marimba']);
  });

  test('a missing tone plays the ringtone, unconfirmed', async () => {
    expect(await startAlarm({ toneId: 'missing' })).toBe(false);
    expect(audio.state.isRingtonePlaying).toBe(true);
  });

  test('a native exception plays the ringtone, unconfirmed', async () => {
    jest.spyOn(nativeModules.RNSound, 'prepare').mockImplementation(() => {
      throw new Error('Media server died');
    });

    expect(await startAlarm()).toBe(false);
    expect(audio.state.isRingtonePlaying).toBe(true);
  });

  test('an error that is reported as a completion plays the ringtone', async () => {
    await startAlarm();

    audio.listPlayers()[0].onEnd(true);

    expect(audio.state.isRingtonePlaying).toBe(true);
  });

  test('stopping ends the ringtone', async () => {
    await startAlarm({ toneId: 'missing' });

    service.stopSound();

    expect(audio.state.isRingtonePlaying).toBe(false);
  });

  test.each(['marimba', 'missing'])(
    'stopping while %s loads leaves no player, ringtone or timer',
    async toneId => {
      const confirmation = startAlarm({ toneId });

      service.stopSound();
      await confirmation;

      expect(audio.listPlayers()).toEqual([]);
      expect(audio.state.isRingtonePlaying).toBe(false);
      expect(jest.getTimerCount()).toBe(0);
    },
  );

  test.each([
    [true, [[expect.any(Array), true]]],
    [false, []],
  ])(
    'hasVibration %s decides whether a pattern repeats',
    async (hasVibration, expectedCalls) => {
      await startAlarm({ hasVibration });

      expect(Vibration.vibrate.mock.calls).toEqual(expectedCalls);
    },
  );

  test('stopping cancels the vibration', async () => {
    await startAlarm({ hasVibration: true });
    Vibration.cancel.mockClear();

    service.stopSound();

    expect(Vibration.cancel).toHaveBeenCalled();
  });

  test.each(['birdsong', 'missing'])(
    'a preview of %s ends by itself and leaves no player',
    async toneId => {
      await Promise.all([
        service.startPreview(toneId),
        jest.runAllTimersAsync(),
      ]);

      expect(audio.listPlayers()).toEqual([]);
    },
  );
});
