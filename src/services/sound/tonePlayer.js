import { Platform } from 'react-native';
import Sound from 'react-native-sound';
import { waitForTimeout } from '../waitForTimeout.js';

// Both categories sound on a muted phone. Without mixing, Android pauses the
// tone when another app takes the audio focus.
const AUDIO_CATEGORY = Platform.select({
  android: { name: 'Alarm', mixWithOthers: true },
  ios: { name: 'Playback', mixWithOthers: false },
});

const INFINITE_LOOPS = -1;
const RAMP_START_VOLUME = 0.15;
const RAMP_STEP_COUNT = 30;
const MONITOR_INTERVAL_MS = 1000;
const CONFIRM_INTERVAL_MS = 250;
const CONFIRM_ATTEMPT_COUNT = 12;

/**
 * Resolves with a player that is released when `signal` aborts, or with null if
 * the load fails or `signal` aborts first.
 */
export function loadTone(toneId, signal) {
  return new Promise(resolve => {
    Sound.setCategory(AUDIO_CATEGORY.name, AUDIO_CATEGORY.mixWithOthers);
    const player = new Sound(`${toneId}.wav`, Sound.MAIN_BUNDLE, error => {
      // release() does nothing until the file has loaded.
      if (signal.aborted) {
        player.release();
      }
      resolve(error ? null : player);
    });
    signal.addEventListener('abort', () => {
      player.release();
      resolve(null);
    });
  });
}

function readPlayback(player) {
  return new Promise(resolve => {
    player.getCurrentTime((positionSeconds, isPlaying) =>
      resolve({ positionSeconds, isPlaying }),
    );
  });
}

// An exponential ramp is heard as an even rise.
function getRampVolume(step) {
  return RAMP_START_VOLUME ** Math.max(0, 1 - step / RAMP_STEP_COUNT);
}

/** Loops `player` until `signal` aborts. */
export function loopTone(player, { hasRisingVolume, signal, onError }) {
  let step = hasRisingVolume ? 0 : RAMP_STEP_COUNT;
  // A loop completes only on an error, which Android reports as a success.
  player
    .setNumberOfLoops(INFINITE_LOOPS)
    .setVolume(getRampVolume(step))
    .play(onError);

  const intervalId = setInterval(async () => {
    step += 1;
    player.setVolume(getRampVolume(step));
    // iOS pauses the player for a call and when headphones disconnect.
    const { isPlaying } = await readPlayback(player);
    if (!isPlaying) {
      player.play(onError);
    }
  }, MONITOR_INTERVAL_MS);
  signal.addEventListener('abort', () => clearInterval(intervalId));
}

/** Resolves true once the position of `player` has advanced. */
export async function confirmPlayback(player, signal) {
  for (let attempt = 0; attempt < CONFIRM_ATTEMPT_COUNT; attempt++) {
    await waitForTimeout(CONFIRM_INTERVAL_MS);
    if (signal.aborted) {
      return false;
    }
    const { positionSeconds, isPlaying } = await readPlayback(player);
    if (isPlaying && positionSeconds > 0) {
      return !signal.aborted;
    }
  }
  return false;
}
