function createSilentPlayer() {
  return { start: async () => true, stop() {} };
}

/** `createPlayer` returns `{start, stop}`. The preview's one is audible. */
export function createSoundStandIn({ createPlayer = createSilentPlayer } = {}) {
  let playback = null;

  function stopSound() {
    playback?.player.stop();
    playback?.onEnd?.();
    playback = null;
  }

  async function startPlayback(options) {
    stopSound();
    const ownPlayback = { ...options, player: createPlayer(options) };
    playback = ownPlayback;
    ownPlayback.isPlaying = await ownPlayback.player.start();
    return ownPlayback.isPlaying && playback === ownPlayback;
  }

  function startPreview(toneId) {
    return new Promise(onEnd => {
      startPlayback({ toneId, isLooping: false, onEnd }).then(isPlaying => {
        if (!isPlaying) {
          onEnd();
        }
      });
    });
  }

  return {
    stopSound,
    startAlarm: options => startPlayback({ ...options, isLooping: true }),
    startPreview,

    getPlayingToneId: () => (playback?.isPlaying ? playback.toneId : null),
  };
}
