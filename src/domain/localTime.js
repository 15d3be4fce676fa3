import moment from 'moment-timezone';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations.js';

// A zone is an IANA name or a fixed offset such as "UTC+03:00". A local date
// is "YYYY-MM-DD" and a month "YYYY-MM". Date's local methods are never used,
// because Hermes keeps its launch time zone until the process ends.

const FIXED_ZONE = /^UTC([+-]\d\d:\d\d)$/;

function getOffsetMs(instant, zone) {
  const fixedOffset = FIXED_ZONE.exec(zone)?.[1];
  return fixedOffset
    ? moment.duration(fixedOffset).asMilliseconds()
    : -moment.tz.zone(zone).utcOffset(instant) * MINUTE_MS;
}

/**
 * Returns `zoneName` if the bundled rules agree with the phone's clock, and the
 * phone's fixed offset otherwise. `phoneOffsetMinutes` is east of UTC, or null
 * when it is unknown.
 */
export function resolveZone(zoneName, now, phoneOffsetMinutes) {
  const isConsistent =
    moment.tz.zone(zoneName) !== null &&
    (phoneOffsetMinutes === null ||
      getOffsetMs(now, zoneName) === phoneOffsetMinutes * MINUTE_MS);
  if (isConsistent) {
    return zoneName;
  }
  const phoneTime = moment.utc(now).utcOffset(phoneOffsetMinutes ?? 0);
  return `UTC${phoneTime.format('Z')}`;
}

function formatUtcDate(instant) {
  return new Date(instant).toISOString().slice(0, 10);
}

export function getLocalDate(instant, zone) {
  return formatUtcDate(instant + getOffsetMs(instant, zone));
}

export function getLocalTime(instant, zone) {
  const wallClock = new Date(instant + getOffsetMs(instant, zone));
  return { hour: wallClock.getUTCHours(), minute: wallClock.getUTCMinutes() };
}

export function getMonth(localDate) {
  return localDate.slice(0, 7);
}

/** 0 is Sunday. */
export function getWeekday(localDate) {
  return new Date(localDate).getUTCDay();
}

export function addDays(localDate, dayCount) {
  return formatUtcDate(Date.parse(localDate) + dayCount * DAY_MS);
}

/**
 * Returns the instant of a wall-clock time. A time that daylight saving skips
 * moves forward by the gap, and a repeated time resolves to its first pass.
 */
export function resolveWallTime(localDate, { hour, minute }, zone) {
  const wallClock = Date.parse(localDate) + hour * HOUR_MS + minute * MINUTE_MS;
  const offsetBefore = getOffsetMs(wallClock - DAY_MS, zone);
  const offsetAfter = getOffsetMs(wallClock + DAY_MS, zone);
  const validOffset = [offsetBefore, offsetAfter].find(
    offset => getOffsetMs(wallClock - offset, zone) === offset,
  );
  return wallClock - (validOffset ?? offsetBefore);
}
