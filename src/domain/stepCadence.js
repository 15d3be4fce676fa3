const MIN_STEP_INTERVAL_MS = 280;
const MAX_STEP_INTERVAL_MS = 1500;

const MIN_WALK_STEPS = 5;
// In a pocket, left and right steps alternate between long and short intervals.
const MAX_INTERVAL_RATIO = 1.8;
// A turn or a double heel strike does not end a walk.
const MAX_CONSECUTIVE_OUTLIERS = 2;

// Accelerations are in m/s². A brisk walk stays below these limits.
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

function isStartOfWalk(times) {
  const intervals = times.slice(1).map((time, index) => time - times[index]);
  return (
    times.length === MIN_WALK_STEPS &&
    Math.max(...intervals) <= MAX_INTERVAL_RATIO * Math.min(...intervals)
  );
}

/**
 * Returns a function from a Peak to the number of steps that it confirms.
 * MIN_WALK_STEPS evenly spaced steps start a walk and are confirmed together.
 * During a walk, each step also confirms an atypical one just before it.
 */
export function createCadenceTracker() {
  let previousPeakAt = -Infinity;
  let unconfirmedTimes = [];
  let outlierCount = 0;
  let isWalking = false;

  return function confirmSteps(peak) {
    const intervalMs = peak.at - previousPeakAt;
    const isTooEarly = intervalMs < MIN_STEP_INTERVAL_MS;
    const isOutlier = isTooEarly || !isStepLike(peak);
    previousPeakAt = peak.at;
    outlierCount = isOutlier ? outlierCount + 1 : 0;

    if (
      intervalMs > MAX_STEP_INTERVAL_MS ||
      outlierCount > MAX_CONSECUTIVE_OUTLIERS
    ) {
      isWalking = false;
      unconfirmedTimes = [];
    }
    if (isTooEarly) {
      return 0;
    }
    if (isOutlier) {
      unconfirmedTimes = isWalking ? [...unconfirmedTimes, peak.at] : [];
      return 0;
    }
    unconfirmedTimes = [...unconfirmedTimes, peak.at].slice(-MIN_WALK_STEPS);
    isWalking ||= isStartOfWalk(unconfirmedTimes);
    return isWalking ? unconfirmedTimes.splice(0).length : 0;
  };
}
