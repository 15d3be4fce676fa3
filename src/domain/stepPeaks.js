// In m/s²: above hand tremor and below a shuffle on carpet.
const MIN_RISE = 0.4;

/**
 * @typedef {object} Peak One cycle of the vertical acceleration.
 * @property {number} at The time of its maximum.
 * @property {number} rise From the preceding trough to the maximum.
 * @property {number} sideways The cycle's mean.
 * @property {number} intensity The cycle's mean.
 */

function createCycle(trough) {
  return {
    trough,
    maximum: null,
    sampleCount: 0,
    sidewaysSum: 0,
    intensitySum: 0,
  };
}

/** @returns {Peak} */
function summarizeCycle({
  trough,
  maximum,
  sampleCount,
  sidewaysSum,
  intensitySum,
}) {
  return {
    at: maximum.at,
    rise: maximum.value - trough,
    sideways: sidewaysSum / sampleCount,
    intensity: intensitySum / sampleCount,
  };
}

/** Returns a function from a time and its Motion to the Peak that they complete, or null. */
export function createPeakDetector() {
  let cycle = createCycle(0);

  return function detectPeak(at, { vertical, sideways, intensity }) {
    cycle.sampleCount++;
    cycle.sidewaysSum += sideways;
    cycle.intensitySum += intensity;

    if (cycle.maximum === null) {
      cycle.trough = Math.min(cycle.trough, vertical);
      if (vertical > 0 && vertical - cycle.trough >= MIN_RISE) {
        cycle.maximum = { at, value: vertical };
      }
    } else if (vertical > cycle.maximum.value) {
      cycle.maximum = { at, value: vertical };
    } else if (cycle.maximum.value - vertical >= MIN_RISE) {
      const peak = summarizeCycle(cycle);
      cycle = createCycle(vertical);
      return peak;
    }
    return null;
  };
}
