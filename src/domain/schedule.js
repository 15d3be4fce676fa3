import {
  addDays,
  getLocalDate,
  getWeekday,
  resolveWallTime,
} from './localTime.js';

export function isRepeating({ weekdays }) {
  return weekdays.length > 0;
}

/** Returns the first `{localDate, at}` of `schedule` strictly after `after`. */
export function findOccurrenceAfter(schedule, after, zone) {
  // A daylight-saving gap can move yesterday's occurrence past midnight.
  let localDate = addDays(getLocalDate(after, zone), -1);
  for (;;) {
    if (
      !isRepeating(schedule) ||
      schedule.weekdays.includes(getWeekday(localDate))
    ) {
      const at = resolveWallTime(localDate, schedule, zone);
      if (at > after) {
        return { localDate, at };
      }
    }
    localDate = addDays(localDate, 1);
  }
}

/** Returns the instant at which `{hour, minute, weekdays}` next rings. */
export function nextRing(schedule, nowMs, zone) {
  return findOccurrenceAfter(schedule, nowMs, zone).at;
}
