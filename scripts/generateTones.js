import { SCORES } from './tones/scores.js';
import { renderScore } from './tones/synthesis.js';
import { writeSamples } from './tones/waveFiles.js';

const outputDirectory = new URL('../src/assets/tones/', import.meta.url);

for (const [toneId, score] of Object.entries(SCORES)) {
  writeSamples(new URL(`${toneId}.wav`, outputDirectory), renderScore(score));
  console.log(`${toneId}.wav: ${score.durationSeconds} s`);
}
