import { createRange } from './collections.js';
import { MINUTE_MS } from './durations.js';
import { addDays, getLocalDate, getLocalTime } from './localTime.js';
import { listBillableSnoozes, sumByCurrency } from './totals.js';

export const CHART_DAY_COUNT = 14;
const MINUTES_PER_DAY = 24 * 60;
const MAX_AXIS_INTERVALS = 4;
const MIN_AXIS_MAXIMUM = 3;

function hasWokenUp(morning) {
  return morning.proofResult !== 'abandoned';
}

function getWakeDate({ wokeAt, zone }) {
  return getLocalDate(wokeAt, zone);
}

/** Returns the local time of getting up or, without one, of the first ring. */
export function getMorningTime({ wokeAt, firstRangAt, zone }) {
  return getLocalTime(wokeAt ?? firstRangAt, zone);
}

export function getMinutesToWake({ wokeAt, firstRangAt }) {
  return Math.max(0, Math.floor((wokeAt - firstRangAt) / MINUTE_MS));
}

function summarizeDay(mornings, localDate) {
  const snoozes = mornings
    .flatMap(morning => morning.snoozes)
    .filter(snooze => snooze.localDate === localDate);
  const billableSnoozes = listBillableSnoozes({ snoozes });
  const wakeTimes = mornings
    .filter(hasWokenUp)
    .filter(morning => getWakeDate(morning) === localDate)
    .sort((first, second) => first.wokeAt - second.wokeAt)
    .map(getMorningTime);
  const ownMornings = mornings.filter(
    morning => morning.localDate === localDate,
  );
  return {
    localDate,
    hasAlarm: ownMornings.length + snoozes.length + wakeTimes.length > 0,
    isMissed: ownMornings.length > 0 && !ownMornings.some(hasWokenUp),
    billableCount: billableSnoozes.length,
    overLimitCount: snoozes.length - billableSnoozes.length,
    pledged: sumByCurrency(billableSnoozes),
    wakeTimes,
  };
}

/**
 * Returns the median time of day. The day is cut at the longest gap between
 * the times, so 23:50 and 00:10 give 00:00.
 */
export function findUsualTime(times) {
  if (times.length === 0) {
    return null;
  }
  const sorted = times
    .map(({ hour, minute }) => hour * 60 + minute)
    .sort((first, second) => first - second);
  const twoDays = [...sorted, ...sorted.map(time => time + MINUTES_PER_DAY)];
  const gaps = sorted.map((time, index) => twoDays[index + 1] - time);
  const firstIndex = gaps.indexOf(Math.max(...gaps)) + 1;
  const middleIndex = firstIndex + (sorted.length - 1) / 2;
  const median =
    (twoDays[Math.floor(middleIndex)] + twoDays[Math.ceil(middleIndex)]) / 2;
  const minuteOfDay = Math.round(median) % MINUTES_PER_DAY;
  return { hour: Math.floor(minuteOfDay / 60), minute: minuteOfDay % 60 };
}

/** Summarizes `today` and the 13 local days before it. */
export function summarizeRecentDays(allMornings, today) {
  const firstDate = addDays(today, 1 - CHART_DAY_COUNT);
  // A morning of the day before can have snoozes after midnight.
  const dayBefore = addDays(firstDate, -1);
  const mornings = allMornings.filter(
    ({ localDate }) => localDate >= dayBefore,
  );
  const days = createRange(CHART_DAY_COUNT).map(index =>
    summarizeDay(mornings, addDays(firstDate, index)),
  );
  const countedMornings = mornings.filter(
    ({ localDate }) => localDate >= firstDate && localDate <= today,
  );
  return {
    days,
    usualWakeTime: findUsualTime(days.flatMap(day => day.wakeTimes)),
    morningCount: countedMornings.length,
    noSnoozeCount: countedMornings.filter(isFirstRingWakeUp).length,
    pledged: sumByCurrency(days.flatMap(day => day.pledged)),
  };
}

export function isFirstRingWakeUp(morning) {
  return hasWokenUp(morning) && morning.snoozes.length === 0;
}

/** Returns evenly spaced whole numbers from 0 to at least `maxCount`. */
export function listAxisTicks(maxCount) {
  const maximum = Math.max(maxCount, MIN_AXIS_MAXIMUM);
  const minStep = Math.ceil(maximum / MAX_AXIS_INTERVALS);
  const step = minStep <= 2 ? minStep : Math.ceil(minStep / 5) * 5;
  return createRange(Math.ceil(maximum / step) + 1).map(index => index * step);
}
