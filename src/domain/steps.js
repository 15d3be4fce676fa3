import { createCadenceTracker } from './stepCadence.js';
import { createPeakDetector } from './stepPeaks.js';
import { createMotionFilter } from './stepSignal.js';

const MAX_SAMPLE_GAP_MS = 1000;

/** Returns a function from each sample of a continuous trace to the steps that it confirms. */
function createStepDetector() {
  const filterSample = createMotionFilter();
  const detectPeak = createPeakDetector();
  const confirmSteps = createCadenceTracker();
  let latestAt = -Infinity;

  return function detectSteps(sample) {
    if (sample.t <= latestAt) {
      return 0;
    }
    const motion = filterSample(sample, sample.t - latestAt);
    const peak = detectPeak(sample.t, motion);
    latestAt = sample.t;
    return peak === null ? 0 : confirmSteps(peak);
  };
}

/**
 * Returns a function from an accelerometer sample `{ t, x, y, z }` (ms and m/s²,
 * including gravity) to the step count so far, which never decreases. Samples
 * that are out of order or not finite are ignored.
 */
export function createStepCounter() {
  let detectSteps;
  let previousAt = -Infinity;
  let stepCount = 0;

  return function addSample(sample) {
    if (![sample.t, sample.x, sample.y, sample.z].every(Number.isFinite)) {
      return stepCount;
    }
    // The first sample, a suspended app and a clock change each start a new trace.
    if (Math.abs(sample.t - previousAt) > MAX_SAMPLE_GAP_MS) {
      detectSteps = createStepDetector();
    }
    previousAt = sample.t;
    stepCount += detectSteps(sample);
    return stepCount;
  };
}
