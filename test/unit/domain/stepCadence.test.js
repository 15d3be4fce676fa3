import { createCadenceTracker } from '../../../src/domain/stepCadence.js';

const STEP = { intervalMs: 560, rise: 2, sideways: 1, intensity: 2 };
const SIDEWAYS_PEAK = { ...STEP, sideways: 5 };
const EARLY_PEAK = { ...STEP, intervalMs: 200 };
const WALK_START = Array(5).fill(STEP);

/** Returns the number of steps that each of `peaks` confirms. */
function listConfirmedSteps(peaks) {
  const confirmSteps = createCadenceTracker();
  let at = 0;
  return peaks.map(({ intervalMs, ...peak }) => {
    at += intervalMs;
    return confirmSteps({ ...peak, at });
  });
}

test('an atypical step during a walk is confirmed by the next step', () => {
  const counts = listConfirmedSteps([...WALK_START, SIDEWAYS_PEAK, STEP]);

  expect(counts).toEqual([0, 0, 0, 0, 5, 0, 2]);
});

test('three atypical peaks in a row end the walk without counting', () => {
  const waving = Array(3).fill(SIDEWAYS_PEAK);

  const counts = listConfirmedSteps([...WALK_START, ...waving, STEP]);

  expect(counts).toEqual([0, 0, 0, 0, 5, 0, 0, 0, 0]);
});

test('waving in which every other peak is step-like never starts a walk', () => {
  const counts = listConfirmedSteps(
    Array(10).fill([STEP, SIDEWAYS_PEAK]).flat(),
  );

  expect(Math.max(...counts)).toBe(0);
});

test('steps with a double heel strike count once each', () => {
  const counts = listConfirmedSteps(Array(6).fill([STEP, EARLY_PEAK]).flat());

  expect(counts.filter(count => count > 0)).toEqual([5, 1]);
});
