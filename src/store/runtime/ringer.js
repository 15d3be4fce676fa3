/** Serializes playback: one ring at a time, and no preview over a ring. */
export function createRinger(sound) {
  let playback = null;

  function stopAnyRing() {
    if (playback) {
      playback = null;
      sound.stopSound();
    }
  }

  return {
    stopAnyRing,

    stopRing(ringId) {
      if (playback?.ringId === ringId) {
        stopAnyRing();
      }
    },

    /** Resolves to true if this call started the tone. Retries a failed one. */
    async startRing(ringId, { toneId, hasRisingVolume, hasVibration }) {
      if (playback?.ringId === ringId && playback.status !== 'failed') {
        return false;
      }
      const attempt = { ringId, status: 'starting' };
      playback = attempt;
      const options = { toneId, hasRisingVolume, hasVibration };
      const isConfirmed = await sound.startAlarm(options);
      attempt.status = isConfirmed ? 'playing' : 'failed';
      return isConfirmed;
    },

    isTonePlaying() {
      return playback?.status === 'playing';
    },

    async startPreview(toneId) {
      if (!playback) {
        await sound.startPreview(toneId);
      }
    },

    stopPreview() {
      if (!playback) {
        sound.stopSound();
      }
    },
  };
}
