const SMOOTHING_MS = 80;
const BASELINE_MS = 500;
const GRAVITY = 9.81;
const AXES = ['x', 'y', 'z'];

/** An exponential moving average that weights by elapsed time, so any sample rate works. */
function createMovingAverage(timeConstantMs) {
  let average = 0;
  return function addValue(value, elapsedMs) {
    average += (value - average) * (1 - Math.exp(-elapsedMs / timeConstantMs));
    return average;
  };
}

/** Splits a signal into its slow `baseline` and its `oscillation` at walking frequencies. */
function createBandFilter() {
  const smoothOnce = createMovingAverage(SMOOTHING_MS);
  const smoothTwice = createMovingAverage(SMOOTHING_MS);
  const trackBaseline = createMovingAverage(BASELINE_MS);
  return function addValue(value, elapsedMs) {
    const smoothed = smoothTwice(smoothOnce(value, elapsedMs), elapsedMs);
    const baseline = trackBaseline(smoothed, elapsedMs);
    return { baseline, oscillation: smoothed - baseline };
  };
}

/** The part of the oscillation that is perpendicular to gravity, which is the baseline. */
function getSidewaysAcceleration([x, y, z]) {
  const crossProductLength = Math.hypot(
    y.oscillation * z.baseline - z.oscillation * y.baseline,
    z.oscillation * x.baseline - x.oscillation * z.baseline,
    x.oscillation * y.baseline - y.oscillation * x.baseline,
  );
  return (
    crossProductLength / (Math.hypot(x.baseline, y.baseline, z.baseline) || 1)
  );
}

/**
 * @typedef {object} Motion Accelerations in m/s², independent of how the phone is held.
 * @property {number} vertical Smoothed and signed; it completes one cycle per step.
 * @property {number} sideways Smoothed and unsigned.
 * @property {number} intensity The unsmoothed magnitude's distance from gravity.
 */

/** Returns a function from a sample to its Motion. An infinite `elapsedMs` initializes the filter. */
export function createMotionFilter() {
  const filterMagnitude = createBandFilter();
  const axisFilters = AXES.map(createBandFilter);
  return function filterSample(sample, elapsedMs) {
    const magnitude = Math.hypot(sample.x, sample.y, sample.z);
    const axes = AXES.map((axis, index) =>
      axisFilters[index](sample[axis], elapsedMs),
    );
    return {
      vertical: filterMagnitude(magnitude, elapsedMs).oscillation,
      sideways: getSidewaysAcceleration(axes),
      intensity: Math.abs(magnitude - GRAVITY),
    };
  };
}
