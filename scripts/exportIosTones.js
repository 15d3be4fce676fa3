// Xcode runs this to put the tones in the app bundle. iOS plays a notification's
// sound once, so each loop is repeated to fill the time until the next one.
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { SAMPLE_RATE_HZ } from './tones/synthesis.js';
import { readSamples, writeSamples } from './tones/waveFiles.js';

// iOS substitutes its default sound for a file of 30 s or more.
const MAX_SAMPLE_COUNT = 29.5 * SAMPLE_RATE_HZ;

function repeatLoop(samples) {
  const loopCount = Math.floor(MAX_SAMPLE_COUNT / samples.length);
  return new Int16Array(loopCount * samples.length).map(
    (_, index) => samples[index % samples.length],
  );
}

const inputDirectory = path.join(import.meta.dirname, '../src/assets/tones');
const outputDirectory = process.argv[2];
if (!outputDirectory) {
  console.error('Usage: node scripts/exportIosTones.js OUTPUT_DIRECTORY');
  process.exit(1);
}

const fileNames = readdirSync(inputDirectory).filter(name =>
  name.endsWith('.wav'),
);
for (const fileName of fileNames) {
  const samples = readSamples(path.join(inputDirectory, fileName));
  writeSamples(path.join(outputDirectory, fileName), repeatLoop(samples));
}
