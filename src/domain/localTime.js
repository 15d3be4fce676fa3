import moment from 'moment-timezone';
import { DAY_MS, HOUR_MS, MINUTE_MS } from './durations.js';
import { memoize } from './memoize.js';

// A zone is an IANA name or a fixed offset such as "UTC+03:00". A local date
// is "YYYY-MM-DD" and a month "YYYY-MM". Date's local methods are never used,
// because Hermes keeps its launch time zone until the process ends.

const FIXED_ZONE = /^UTC([+-]\d\d:\d\d)$/;

const getOffsetRule = memoize(zone => {
  const fixedOffset = FIXED_ZONE.exec(zone)?.[1];
  if (fixedOffset) {
    const offsetMs = moment.duration(fixedOffset).asMilliseconds();
    return () => offsetMs;
  }
  const rules = moment.tz.zone(zone);
  return instant => -rules.utcOffset(instant) * MINUTE_MS;
});

function getOffsetMs(instant, zone) {
  return getOffsetRule(zone)(instant);
}

// A ring plan converts the same few dates hundreds of times.
const parseEpochDay = memoize(localDate => Date.parse(localDate) / DAY_MS);
const formatEpochDay = memoize(epochDay =>
  new Date(epochDay * DAY_MS).toISOString().slice(0, 10),
);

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

export function getLocalDate(instant, zone) {
  const wallClock = instant + getOffsetMs(instant, zone);
  return formatEpochDay(Math.floor(wallClock / DAY_MS));
}

export function getLocalTime(instant, zone) {
  const wallClock = new Date(instant + getOffsetMs(instant, zone));
  return { hour: wallClock.getUTCHours(), minute: wallClock.getUTCMinutes() };
}

export function getMonth(localDate) {
  return localDate.slice(0, 7);
}

/** 0 is Sunday. */
export const getWeekday = memoize(localDate => new Date(localDate).getUTCDay());

export function addDays(localDate, dayCount) {
  return formatEpochDay(parseEpochDay(localDate) + dayCount);
}

/**
 * Returns the instant of a wall-clock time. A time that daylight saving skips
 * moves forward by the gap, and a repeated time resolves to its first pass.
 */
export function resolveWallTime(localDate, { hour, minute }, zone) {
  const wallClock =
    parseEpochDay(localDate) * DAY_MS + hour * HOUR_MS + minute * MINUTE_MS;
  const offsetBefore = getOffsetMs(wallClock - DAY_MS, zone);
  const offsetAfter = getOffsetMs(wallClock + DAY_MS, zone);
  const validOffset = [offsetBefore, offsetAfter].find(
    offset => getOffsetMs(wallClock - offset, zone) === offset,
  );
  return wallClock - (validOffset ?? offsetBefore);
}
