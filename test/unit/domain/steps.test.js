import fc from 'fast-check';
import {
  concatenateSamples,
  createShakeSamples,
  createStillSamples,
  createWalkSamples,
} from '../../../dev/standIns/motionSamples.js';
import { createStepCounter } from '../../../src/domain/steps.js';

const PROPERTY_OPTIONS = { seed: 1, numRuns: 30 };
const PAUSE = createStillSamples({ durationMs: 2000 });
const TEN_STEPS = createWalkSamples({ stepCount: 10 });

/** Returns the count after each sample of `segments`, with a pause before and after them. */
function listCounts(...segments) {
  return concatenateSamples([PAUSE, ...segments, PAUSE]).map(
    createStepCounter(),
  );
}

function countSteps(...segments) {
  return listCounts(...segments).at(-1);
}

function rollSample({ t, x, y, z }, degrees) {
  const cosine = Math.cos((degrees * Math.PI) / 180);
  const sine = Math.sin((degrees * Math.PI) / 180);
  return { t, x: x * cosine + z * sine, y, z: z * cosine - x * sine };
}

describe('walking', () => {
  test('the first five steps count together and later ones singly', () => {
    expect([...new Set(listCounts(TEN_STEPS))]).toEqual([0, 5, 6, 7, 8, 9, 10]);
  });

  test('a slow shuffle loses at most its first step', () => {
    expect(
      countSteps(
        createWalkSamples({
          stepCount: 10,
          stepIntervalMs: 1200,
          amplitude: 0.4,
        }),
      ),
    ).toBeGreaterThanOrEqual(9);
  });

  test('the count is within one step at any cadence, strength and sample rate', () => {
    const gait = fc.record({
      stepCount: fc.integer({ min: 10, max: 20 }),
      stepIntervalMs: fc.integer({ min: 400, max: 1300 }),
      amplitude: fc.integer({ min: 1, max: 5 }),
      sampleIntervalMs: fc.integer({ min: 10, max: 66 }),
    });
    fc.assert(
      fc.property(gait, options => {
        const error =
          countSteps(createWalkSamples(options)) - options.stepCount;
        expect(Math.abs(error)).toBeLessThanOrEqual(1);
      }),
      PROPERTY_OPTIONS,
    );
  });

  test.each([45, 90, 180])(
    'a phone rolled by %i degrees counts the same',
    degrees => {
      const samples = concatenateSamples([PAUSE, TEN_STEPS, PAUSE]).map(
        sample => rollSample(sample, degrees),
      );

      expect(samples.map(createStepCounter()).at(-1)).toBe(10);
    },
  );

  test('tilting the phone during a walk loses no step', () => {
    const samples = createWalkSamples({ stepCount: 20 }).map(sample =>
      rollSample(
        sample,
        45 * Math.max(0, 1 - Math.abs(sample.t - 6000) / 1500),
      ),
    );

    expect(countSteps(samples)).toBe(20);
  });

  test('the slow, soft steps of a turn count', () => {
    const turn = createWalkSamples({
      stepCount: 3,
      stepIntervalMs: 1100,
      amplitude: 0.6,
    });

    expect(countSteps(TEN_STEPS, turn, TEN_STEPS)).toBe(23);
  });

  test('a step during which the phone swings counts once the walk continues', () => {
    const swingingStep = createWalkSamples({
      stepCount: 1,
      stepIntervalMs: 560,
    }).map(sample =>
      rollSample(sample, 80 * Math.sin((2 * Math.PI * sample.t) / 560)),
    );

    expect(countSteps(TEN_STEPS, swingingStep, TEN_STEPS)).toBe(21);
  });

  test('walks separated by a pause add up', () => {
    expect(countSteps(TEN_STEPS, PAUSE, TEN_STEPS)).toBe(20);
  });
});

describe('other motion', () => {
  test('a phone held still counts nothing', () => {
    expect(countSteps(createStillSamples({ durationMs: 30_000 }))).toBe(0);
  });

  test('short bursts of movement never add up', () => {
    const burst = createWalkSamples({ stepCount: 3 });

    expect(countSteps(burst, PAUSE, burst, PAUSE, burst)).toBe(0);
  });

  test('irregular jolts count nothing', () => {
    const jolt = createWalkSamples({ stepCount: 1, stepIntervalMs: 400 });
    const gap = createStillSamples({ durationMs: 800 });

    expect(countSteps(...Array(6).fill([jolt, jolt, gap]).flat())).toBe(0);
  });

  describe.each([
    ['hard shaking', { periodMs: 240, upAmplitude: 14, sidewaysAmplitude: 18 }],
    [
      'hard vertical shaking at a walking cadence',
      { periodMs: 450, upAmplitude: 25, sidewaysAmplitude: 0 },
    ],
    [
      'light, fast shaking',
      { periodMs: 200, upAmplitude: 5, sidewaysAmplitude: 0 },
    ],
    ['wide waving', { periodMs: 900, upAmplitude: 4, sidewaysAmplitude: 10 }],
    ['gentle waving', { periodMs: 1200, upAmplitude: 0, sidewaysAmplitude: 4 }],
  ])('%s', (_, options) => {
    const movement = createShakeSamples({ durationMs: 15_000, ...options });

    test('it counts nothing', () => {
      expect(countSteps(movement)).toBe(0);
    });

    test('it adds at most one step to a walk that it follows', () => {
      expect(countSteps(TEN_STEPS, movement)).toBeLessThanOrEqual(11);
    });
  });
});

describe('faulty samples', () => {
  test('repeated samples are ignored', () => {
    expect(countSteps(TEN_STEPS.flatMap(sample => [sample, sample]))).toBe(10);
  });

  test.each(['t', 'x'])('a sample whose %s is not finite is ignored', field => {
    expect(
      countSteps(TEN_STEPS.with(40, { ...TEN_STEPS[40], [field]: NaN })),
    ).toBe(10);
  });

  test.each([3_600_000, -3_600_000])(
    'counting continues after the clock jumps by %i ms',
    offsetMs => {
      const shiftedSteps = TEN_STEPS.map(sample => ({
        ...sample,
        t: sample.t + offsetMs,
      }));

      expect(countSteps(TEN_STEPS, shiftedSteps)).toBe(20);
    },
  );

  test('arbitrary readings never stop a later walk from counting', () => {
    const axis = fc.double({ min: -80, max: 80 });
    const readings = fc.array(fc.record({ x: axis, y: axis, z: axis }), {
      maxLength: 100,
      size: 'max',
    });
    fc.assert(
      fc.property(readings, values => {
        const noise = values.map((value, index) => ({
          ...value,
          t: 20 * index,
        }));
        expect(
          countSteps(noise, PAUSE, PAUSE, TEN_STEPS),
        ).toBeGreaterThanOrEqual(10);
      }),
      PROPERTY_OPTIONS,
    );
  });
});
