import { existsSync } from 'node:fs';
import path from 'node:path';
import { Platform } from 'react-native';

const LOAD_DURATION_MS = 100;
const TONE_DURATION_MS = 5000;

const TONE_DIRECTORY = path.join(__dirname, '../../../src/assets/tones');

function hasToneFile(fileName) {
  // Android takes a raw resource's name, and iOS a path in the bundle.
  return existsSync(
    Platform.select({
      android: `${TONE_DIRECTORY}/${fileName}.wav`,
      ios: fileName,
    }),
  );
}

/** Fakes the native modules of react-native-sound and incall-manager. */
export function createFakeAudio() {
  const playersByKey = new Map();
  const state = { category: null, canPlay: true, isRingtonePlaying: false };

  function updatePlayer(key, fields) {
    Object.assign(playersByKey.get(key), fields);
  }

  function prepare(fileName, key, options, callback) {
    if (!hasToneFile(fileName)) {
      setTimeout(() => callback({ message: 'resource not found' }, null));
      return;
    }
    const toneId = path.basename(fileName, '.wav');
    playersByKey.set(key, { toneId, category: state.category, volume: 1 });
    setTimeout(() => callback(null, {}), LOAD_DURATION_MS);
  }

  function play(key, onEnd) {
    updatePlayer(key, {
      isPlaying: state.canPlay,
      startedAt: Date.now(),
      onEnd,
    });
    setTimeout(() => {
      if (playersByKey.has(key) && !playersByKey.get(key).isLooping) {
        updatePlayer(key, { isPlaying: false });
        onEnd(true);
      }
    }, TONE_DURATION_MS);
  }

  function getCurrentTime(key, callback) {
    const { isPlaying, startedAt } = playersByKey.get(key);
    callback(isPlaying ? (Date.now() - startedAt) / 1000 : 0, isPlaying);
  }

  const RNSound = {
    addListener: jest.fn(),
    removeListeners: jest.fn(),
    prepare,
    play,
    getCurrentTime,
    release: key => playersByKey.delete(key),
    setVolume: (key, volume) => updatePlayer(key, { volume }),
    setCategory(name, mixWithOthers) {
      state.category = { name, mixWithOthers };
    },
    ...Platform.select({
      android: {
        setLooping: (key, isLooping) => updatePlayer(key, { isLooping }),
      },
      ios: {
        getDirectories: () => ({ MainBundlePath: TONE_DIRECTORY }),
        setNumberOfLoops: (key, count) =>
          updatePlayer(key, { isLooping: count < 0 }),
      },
    }),
  };

  const InCallManager = {
    setKeepScreenOn: jest.fn(),
    startRingtone() {
      state.isRingtonePlaying = true;
    },
    stopRingtone() {
      state.isRingtonePlaying = false;
    },
  };

  const listPlayers = () => [...playersByKey.values()];

  return {
    nativeModules: { RNSound, InCallManager },
    state,
    listPlayers,
    listPlayingToneIds: () =>
      listPlayers()
        .filter(player => player.isPlaying)
        .map(player => player.toneId),
    releasePlayers: () => playersByKey.clear(),
  };
}
