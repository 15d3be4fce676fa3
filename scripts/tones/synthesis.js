export const SAMPLE_RATE_HZ = 22050;

const PEAK_AMPLITUDE = 0.89 * 32767; // -1 dBFS
const SEMITONES_FROM_A = { C: -9, D: -7, E: -5, F: -4, G: -2, A: 0, B: 2 };

/** Converts scientific pitch notation, such as 'F#5', to equal temperament. */
export function getFrequencyHz(pitch) {
  const [, letter, sharp, octave] = pitch.match(/^([A-G])(#?)(\d)$/);
  const semitones = SEMITONES_FROM_A[letter] + sharp.length;
  return 440 * 2 ** (semitones / 12 + Number(octave) - 4);
}

function countSamples(seconds) {
  return Math.round(seconds * SAMPLE_RATE_HZ);
}

// Indexes wrap, so a decay that passes the end continues at the start and the
// loop has no seam.
function mixNotes(notes, sampleCount) {
  const samples = new Float64Array(sampleCount);
  for (const { startSeconds, gain = 1, voice } of notes) {
    const startIndex = countSamples(startSeconds);
    for (let index = 0; index < countSamples(voice.durationSeconds); index++) {
      samples[(startIndex + index) % sampleCount] +=
        gain * voice.getSample(index / SAMPLE_RATE_HZ);
    }
  }
  return samples;
}

function addEchoes(samples, echoes) {
  return samples.map((sample, index) =>
    echoes.reduce(
      (sum, { delaySeconds, gain }) =>
        sum + gain * samples.at(index - countSamples(delaySeconds)),
      sample,
    ),
  );
}

// Soft saturation raises the mean level, which a phone speaker needs.
function normalizeLoudness(samples, drive) {
  const peak = samples.reduce((max, sample) => Math.max(max, Math.abs(sample)));
  const outputGain = PEAK_AMPLITUDE / Math.tanh(drive);
  return Int16Array.from(samples, sample =>
    Math.round(outputGain * Math.tanh((drive * sample) / peak)),
  );
}

/** Renders one loop of a score as 16-bit samples. */
export function renderScore({ durationSeconds, notes, echoes = [], drive }) {
  const samples = mixNotes(notes, countSamples(durationSeconds));
  return normalizeLoudness(addEchoes(samples, echoes), drive);
}
