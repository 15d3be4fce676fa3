import { SAMPLE_RATE_HZ } from './synthesis.js';

/**
 * @typedef {object} Voice One sounding note.
 * @property {number} durationSeconds
 * @property {(seconds: number) => number} getSample
 */

const MAX_FREQUENCY_HZ = 0.45 * SAMPLE_RATE_HZ;

// Each partial is [frequency ratio, gain, decay time constant in seconds].
export const ELECTRIC_PIANO = {
  attackSeconds: 0.03,
  partials: [
    [1, 1, 1.1],
    [1.003, 0.3, 1.1],
    [2, 0.28, 0.6],
    [3, 0.07, 0.3],
  ],
};

export const CHIME = {
  attackSeconds: 0.004,
  partials: [
    [1, 1, 1],
    [1.002, 0.4, 1],
    [2.76, 0.3, 0.35],
    [5.4, 0.1, 0.12],
  ],
};

export const MARIMBA_BAR = {
  attackSeconds: 0.003,
  partials: [
    [1, 1, 0.24],
    [4, 0.35, 0.06],
    [9.2, 0.08, 0.02],
  ],
};

export const BELL = {
  attackSeconds: 0.003,
  partials: [
    [0.5, 0.2, 1.2],
    [1, 0.8, 0.9],
    [1.19, 0.4, 0.6],
    [1.5, 0.2, 0.5],
    [2, 1, 0.7],
    [3, 0.5, 0.35],
    [4.07, 0.3, 0.2],
  ],
};

function getEnvelope(seconds, durationSeconds, rampSeconds) {
  const edgeSeconds = Math.min(seconds, durationSeconds - seconds);
  return Math.sin((Math.PI / 2) * Math.min(1, edgeSeconds / rampSeconds)) ** 2;
}

function getSine(cycles) {
  return Math.sin(2 * Math.PI * cycles);
}

/** @returns {Voice} Exponentially decaying partials. */
export function createStrike({ attackSeconds, partials }, frequencyHz) {
  const durationSeconds = 6 * Math.max(...partials.map(([, , decay]) => decay));
  const bandLimitedPartials = partials.filter(
    ([ratio]) => ratio * frequencyHz < MAX_FREQUENCY_HZ,
  );
  return {
    durationSeconds,
    getSample(seconds) {
      let sum = 0;
      for (const [ratio, gain, decaySeconds] of bandLimitedPartials) {
        const amplitude = gain * Math.exp(-seconds / decaySeconds);
        sum += amplitude * getSine(ratio * frequencyHz * seconds);
      }
      return sum * getEnvelope(seconds, durationSeconds, attackSeconds);
    },
  };
}

/** @returns {Voice} A linear frequency sweep with optional harmonics. */
export function createSweep({
  startHz,
  endHz = startHz,
  durationSeconds,
  rampSeconds = durationSeconds / 3,
  harmonicGains = [1],
}) {
  const slopeHzPerSecond = (endHz - startHz) / durationSeconds;
  return {
    durationSeconds,
    getSample(seconds) {
      const cycles = startHz * seconds + (slopeHzPerSecond * seconds ** 2) / 2;
      const sum = harmonicGains.reduce(
        (total, gain, index) => total + gain * getSine((index + 1) * cycles),
        0,
      );
      return sum * getEnvelope(seconds, durationSeconds, rampSeconds);
    },
  };
}
