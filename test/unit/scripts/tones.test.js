import { execFileSync } from 'node:child_process';
import { mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { WaveFile } from 'wavefile';
import { SCORES } from '../../../scripts/tones/scores.js';
import { SAMPLE_RATE_HZ } from '../../../scripts/tones/synthesis.js';
import { TONE_IDS } from '../../../src/domain/tones.js';
import { resolvePath } from '../native/projectFiles.js';

const TONE_DIRECTORY = resolvePath('src/assets/tones');
const FULL_SCALE = 32768;

function readSamples(filePath) {
  return new WaveFile(readFileSync(filePath)).getSamples();
}

function getLevelDbfs(samples) {
  const energy = samples.reduce((sum, sample) => sum + sample ** 2, 0);
  return 10 * Math.log10(energy / samples.length / FULL_SCALE ** 2);
}

let iosDirectory;

beforeAll(() => {
  iosDirectory = mkdtempSync(path.join(tmpdir(), 'dawnate-tones-'));
  execFileSync(process.execPath, [
    resolvePath('scripts/exportIosTones.js'),
    iosDirectory,
  ]);
});

afterAll(() => rmSync(iosDirectory, { recursive: true }));

test('the app, the scores and the files list the same tones', () => {
  expect(Object.keys(SCORES)).toEqual(TONE_IDS);
  expect(readdirSync(TONE_DIRECTORY).sort()).toEqual(
    TONE_IDS.map(toneId => `${toneId}.wav`).sort(),
  );
});

describe.each(TONE_IDS)('%s', toneId => {
  const filePath = path.join(TONE_DIRECTORY, `${toneId}.wav`);
  const samples = readSamples(filePath);

  test('is a valid Android resource name', () => {
    expect(toneId).toMatch(/^[a-z][a-z0-9_]*$/);
  });

  test('is mono 16-bit PCM', () => {
    expect(new WaveFile(readFileSync(filePath)).fmt).toMatchObject({
      audioFormat: 1,
      numChannels: 1,
      bitsPerSample: 16,
    });
  });

  test('has a mean level above -14 dBFS', () => {
    expect(getLevelDbfs(samples)).toBeGreaterThan(-14);
  });

  test('does not clip', () => {
    expect(samples.every(sample => Math.abs(sample) < 0.9 * FULL_SCALE)).toBe(
      true,
    );
  });

  test('has no larger step at the loop seam than just before it', () => {
    const tail = [...samples.slice(-500)];
    const steps = tail
      .slice(1)
      .map((sample, index) => Math.abs(sample - tail[index]));

    expect(Math.abs(samples[0] - samples.at(-1))).toBeLessThanOrEqual(
      Math.max(...steps),
    );
  });

  test('lasts 28.8 s on iOS, under the 30 s limit', () => {
    const iosSamples = readSamples(path.join(iosDirectory, `${toneId}.wav`));

    expect(iosSamples.length / SAMPLE_RATE_HZ).toBe(28.8);
  });
});
