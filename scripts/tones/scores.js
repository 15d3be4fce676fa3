import { getFrequencyHz } from './synthesis.js';
import {
  BELL,
  CHIME,
  ELECTRIC_PIANO,
  MARIMBA_BAR,
  createStrike,
  createSweep,
} from './voices.js';

const REST = '.';
const ROOM_ECHOES = [
  { delaySeconds: 0.071, gain: 0.16 },
  { delaySeconds: 0.163, gain: 0.11 },
  { delaySeconds: 0.293, gain: 0.07 },
];

/** `melody` has one pitch or rest for each step, separated by spaces. */
function sequenceMelody({ instrument, stepSeconds, gain, melody }) {
  return melody.split(' ').flatMap((pitch, index) => {
    if (pitch === REST) {
      return [];
    }
    const voice = createStrike(instrument, getFrequencyHz(pitch));
    return { startSeconds: index * stepSeconds, gain, voice };
  });
}

function repeatVoice({ voice, intervalSeconds, count, gain }, startSeconds) {
  return Array.from({ length: count }, (_, index) => ({
    startSeconds: startSeconds + index * intervalSeconds,
    gain,
    voice,
  }));
}

function sequenceBursts(burst, startTimesSeconds) {
  return startTimesSeconds.flatMap(seconds => repeatVoice(burst, seconds));
}

const RISING_CALL = {
  voice: createSweep({ startHz: 1900, endHz: 3100, durationSeconds: 0.16 }),
  intervalSeconds: 0.24,
  count: 3,
};
const FALLING_CALL = {
  voice: createSweep({ startHz: 2700, endHz: 2100, durationSeconds: 0.34 }),
  intervalSeconds: 0.44,
  count: 2,
  gain: 0.85,
};
const TRILL = {
  voice: createSweep({ startHz: 3500, endHz: 2600, durationSeconds: 0.055 }),
  intervalSeconds: 0.075,
  count: 10,
  gain: 0.7,
};
const DISTANT_CALL = {
  voice: createSweep({ startHz: 1500, endHz: 1750, durationSeconds: 0.22 }),
  intervalSeconds: 0.3,
  count: 2,
  gain: 0.35,
};
const BEEPS = {
  voice: createSweep({
    startHz: 2048,
    durationSeconds: 0.09,
    rampSeconds: 0.004,
    harmonicGains: [1, 0, 0.25],
  }),
  intervalSeconds: 0.15,
  count: 4,
};
const HORN_BLASTS = {
  voice: createSweep({
    startHz: 620,
    endHz: 930,
    durationSeconds: 0.5,
    rampSeconds: 0.012,
    harmonicGains: [1, 0.8, 0.7, 0.5, 0.35, 0.2],
  }),
  intervalSeconds: 0.6,
  count: 6,
};

// Every duration divides 28.8 s, so whole repetitions nearly fill the 30 s
// between two iOS notifications.
export const SCORES = {
  first_light: {
    durationSeconds: 9.6,
    drive: 1,
    echoes: ROOM_ECHOES,
    notes: sequenceMelody({
      instrument: ELECTRIC_PIANO,
      stepSeconds: 0.4,
      melody: 'D5 F#5 A5 E6 . D6 . A5 . F#5 . . D5 G5 B5 F#6 . E6 . A5 . . . .',
    }),
  },
  wind_chimes: {
    durationSeconds: 7.2,
    drive: 1.2,
    echoes: ROOM_ECHOES,
    // Two unrelated step lengths keep the rhythm irregular.
    notes: [
      ...sequenceMelody({
        instrument: CHIME,
        stepSeconds: 0.37,
        melody: 'E6 . A5 D6 . . G6 . C6 . . A6 E6 . G5 . C6',
      }),
      ...sequenceMelody({
        instrument: CHIME,
        stepSeconds: 0.23,
        gain: 0.5,
        melody: '. G6 . . . . C7 . . . . A6 . . D6 . . . . . . D7 . . G6',
      }),
    ],
  },
  marimba: {
    durationSeconds: 4.8,
    drive: 1.4,
    echoes: ROOM_ECHOES,
    notes: [
      ...sequenceMelody({
        instrument: MARIMBA_BAR,
        stepSeconds: 0.15,
        melody:
          'G5 . C6 E6 . C6 G6 . E6 . D6 C6 . . . . A5 . C6 F6 . E6 D6 . B5 . D6 C6',
      }),
      ...sequenceMelody({
        instrument: MARIMBA_BAR,
        stepSeconds: 0.6,
        gain: 0.5,
        melody: 'C5 E5 C5 E5 F5 C5 G5',
      }),
    ],
  },
  birdsong: {
    durationSeconds: 7.2,
    drive: 0.8,
    echoes: ROOM_ECHOES,
    notes: [
      ...sequenceBursts(RISING_CALL, [0, 3.7]),
      ...sequenceBursts(TRILL, [0.85, 5.5]),
      ...sequenceBursts(FALLING_CALL, [2.1, 4.55]),
      ...sequenceBursts(DISTANT_CALL, [1.55, 3.05, 6.2]),
    ],
  },
  harbour_bells: {
    durationSeconds: 7.2,
    drive: 2.4,
    echoes: ROOM_ECHOES,
    notes: sequenceMelody({
      instrument: BELL,
      stepSeconds: 0.4,
      melody: 'B5 G#5 F#5 E5 . B5 B5 . . E5 F#5 G#5 B5 . E5 E5',
    }),
  },
  digital: {
    durationSeconds: 3.6,
    drive: 1,
    notes: sequenceBursts(BEEPS, [0, 0.9, 1.8, 2.7]),
  },
  klaxon: {
    durationSeconds: 3.6,
    drive: 3.5,
    notes: sequenceBursts(HORN_BLASTS, [0]),
  },
};
