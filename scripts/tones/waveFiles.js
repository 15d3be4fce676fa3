import { readFileSync, writeFileSync } from 'node:fs';
import wavefile from 'wavefile';
import { SAMPLE_RATE_HZ } from './synthesis.js';

export function readSamples(filePath) {
  const wave = new wavefile.WaveFile(readFileSync(filePath));
  return wave.getSamples(true, Int16Array);
}

/** Writes mono 16-bit PCM, which both platforms accept as a notification sound. */
export function writeSamples(filePath, samples) {
  const wave = new wavefile.WaveFile();
  wave.fromScratch(1, SAMPLE_RATE_HZ, '16', samples);
  writeFileSync(filePath, wave.toBuffer());
}
