const TONE_URLS = import.meta.glob('../../src/assets/tones/*.wav', {
  eager: true,
  import: 'default',
});

const INITIAL_VOLUME = 0.2;
const VOLUME_PER_SECOND = 0.03;

export function createAudioPlayer({
  toneId,
  isLooping,
  hasRisingVolume,
  onEnd,
}) {
  const audio = new Audio(TONE_URLS[`../../src/assets/tones/${toneId}.wav`]);
  audio.loop = isLooping;
  audio.volume = hasRisingVolume ? INITIAL_VOLUME : 1;
  audio.onended = onEnd;
  const volumeTimer = setInterval(() => {
    audio.volume = Math.min(1, audio.volume + VOLUME_PER_SECOND);
  }, 1000);

  return {
    // Playback is refused until the page has had a click.
    start: () =>
      audio.play().then(
        () => true,
        () => false,
      ),
    stop() {
      clearInterval(volumeTimer);
      audio.pause();
    },
  };
}
