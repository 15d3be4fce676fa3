export const SECOND_MS = 1000;
export const MINUTE_MS = 60 * SECOND_MS;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

// iOS truncates a trigger to whole seconds, so it can fire up to 999 ms early.
const EARLY_DELIVERY_MS = SECOND_MS;

export function isDue(instant, now) {
  return instant - now < EARLY_DELIVERY_MS;
}
