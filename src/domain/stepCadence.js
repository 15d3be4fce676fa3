const MIN_STEP_INTERVAL_MS = 280;
const MAX_STEP_INTERVAL_MS = 1500;

const MIN_WALK_STEPS = 5;
// In a pocket, left and right steps alternate between long and short intervals.
const MAX_INTERVAL_RATIO = 1.8;
// A turn or a double heel strike does not end a walk.
const MAX_SKIPPED_PEAKS = 2;

// In m/s². A brisk walk with the phone in a pocket stays below both.
const MAX_INTENSITY = 7.5;
const MAX_SIDEWAYS = 3.2;
const MAX_SIDEWAYS_PER_RISE = 2;

/** Shaking is more intense than walking, and waving is mostly sideways. */
function isStepLike({ rise, sideways, intensity }) {
  return (
    intensity <= MAX_INTENSITY &&
    sideways <= Math.min(MAX_SIDEWAYS, MAX_SIDEWAYS_PER_RISE * rise)
  );
}

function isEvenlySpaced(times) {
  const intervals = times.slice(1).map((time, index) => time - times[index]);
  return Math.max(...intervals) <= MAX_INTERVAL_RATIO * Math.min(...intervals);
}

/**
 * Returns a function from a Peak to the number of steps that it confirms.
 * MIN_WALK_STEPS evenly spaced steps start a walk and are confirmed together.
 * Later steps count one by one, until a pause or a series of other peaks.
 */
export function createCadenceTracker() {
  let previousPeakAt = -Infinity;
  let unconfirmedTimes = [];
  let skippedPeakCount = 0;
  let isWalking = false;

  return function confirmSteps(peak) {
    const intervalMs = peak.at - previousPeakAt;
    const isStep = intervalMs >= MIN_STEP_INTERVAL_MS && isStepLike(peak);
    previousPeakAt = peak.at;
    skippedPeakCount = isStep ? 0 : skippedPeakCount + 1;

    if (
      intervalMs > MAX_STEP_INTERVAL_MS ||
      skippedPeakCount > (isWalking ? MAX_SKIPPED_PEAKS : 0)
    ) {
      isWalking = false;
      unconfirmedTimes = [];
    }
    if (!isStep) {
      return 0;
    }
    if (isWalking) {
      return 1;
    }
    unconfirmedTimes = [...unconfirmedTimes, peak.at].slice(-MIN_WALK_STEPS);
    isWalking =
      unconfirmedTimes.length === MIN_WALK_STEPS &&
      isEvenlySpaced(unconfirmedTimes);
    return isWalking ? MIN_WALK_STEPS : 0;
  };
}
