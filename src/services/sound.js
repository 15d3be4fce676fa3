import { Vibration } from 'react-native';
import InCallManager from 'react-native-incall-manager';
import { confirmPlayback, loadTone, loopTone } from './sound/tonePlayer.js';

/**
 * @typedef {object} AlarmOptions
 * @property {string} toneId
 * @property {boolean} hasRisingVolume
 * @property {boolean} hasVibration
 *
 * @typedef {object} SoundService Plays one sound at a time. No method rejects.
 * @property {(options: AlarmOptions) => Promise<boolean>} startAlarm Resolves true once the tone is confirmed
 *   to play. The fallback ringtone does not count, because a muted Android phone silences it.
 * @property {(toneId: string) => Promise<void>} startPreview Resolves when the tone ends or is stopped.
 * @property {() => void} stopSound Also cancels a tone that is still loading.
 */

const VIBRATION_PATTERN_MS = [0, 800, 800];

async function playAlarm({ toneId, hasRisingVolume }, signal, onError) {
  const player = await loadTone(toneId, signal);
  if (!player || signal.aborted) {
    return false;
  }
  loopTone(player, { hasRisingVolume, signal, onError });
  return confirmPlayback(player, signal);
}

/** @returns {SoundService} */
export function createSound() {
  let controller = new AbortController();

  function stopSound() {
    controller.abort();
    InCallManager.stopRingtone();
    Vibration.cancel();
  }

  function replacePlayback() {
    stopSound();
    controller = new AbortController();
    return controller.signal;
  }

  async function startAlarm(options) {
    const signal = replacePlayback();

    function startFallbackRingtone() {
      if (!signal.aborted) {
        InCallManager.startRingtone('_DEFAULT_', null, 'playback');
      }
    }

    if (options.hasVibration) {
      Vibration.vibrate(VIBRATION_PATTERN_MS, true);
    }
    const playback = playAlarm(options, signal, startFallbackRingtone);
    const isConfirmed = await playback.catch(() => false);
    if (!isConfirmed) {
      startFallbackRingtone();
    }
    return isConfirmed;
  }

  async function startPreview(toneId) {
    const signal = replacePlayback();
    const player = await loadTone(toneId, signal).catch(() => null);
    if (!player) {
      return;
    }
    await new Promise(resolve => {
      signal.addEventListener('abort', resolve);
      player.play(resolve);
    });
    player.release();
  }

  return { startAlarm, startPreview, stopSound };
}
