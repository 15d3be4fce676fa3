const MIN_RUN_STEPS = 6;

/** Returns a function from an accelerometer sample (ms, m/s²) to the step count so far. */
export function createStepCounter() {
  let previousAt = null;
  let smoothed = 0;
  let mean = 0;
  let isAboveThreshold = false;
  let lastStepAt = -Infinity;
  let runLength = 0;
  let stepCount = 0;

  return function addSample({ t, x, y, z }) {
    const magnitude = Math.hypot(x, y, z);
    const elapsedMs = previousAt === null ? Infinity : t - previousAt;
    previousAt = t;
    smoothed += (magnitude - smoothed) * (1 - Math.exp(-elapsedMs / 100));
    mean += (magnitude - mean) * (1 - Math.exp(-elapsedMs / 1000));
    if (smoothed < mean) {
      isAboveThreshold = false;
    } else if (!isAboveThreshold && smoothed - mean > 0.3) {
      isAboveThreshold = true;
      const intervalMs = t - lastStepAt;
      lastStepAt = t;
      runLength = intervalMs >= 330 && intervalMs <= 1300 ? runLength + 1 : 1;
      if (runLength >= MIN_RUN_STEPS) {
        stepCount += runLength === MIN_RUN_STEPS ? MIN_RUN_STEPS : 1;
      }
    }
    return stepCount;
  };
}
