import moment from 'moment-timezone';

// An independent statement of when alarms ring. It imports nothing from src/.

const MINUTE_MS = 60000;
const REPEAT_GUARD_MS = 12 * 60 * MINUTE_MS;
const ANSWER_TIMEOUT_MS = 40 * MINUTE_MS;
const DATE_FORMAT = 'YYYY-MM-DD';

/** Lists the occurrences of a model alarm in the interval (from, to]. */
export function listOccurrences(alarm, { from, to, zone }) {
  const { hour, minute, weekdays } = alarm;
  const day = moment.utc(moment.tz(from, zone).format(DATE_FORMAT));
  const occurrences = [];
  for (let at = -Infinity; at <= to; day.add(1, 'day')) {
    const date = day.format(DATE_FORMAT);
    const key = `${date} ${hour}:${minute}`;
    at = moment
      .tz([day.year(), day.month(), day.date(), hour, minute], zone)
      .valueOf();
    const isScheduled = weekdays.length === 0 || weekdays.includes(day.day());
    const hasJustRung = Math.abs(at - alarm.rangAt[key]) < REPEAT_GUARD_MS;
    if (
      at > from &&
      at <= to &&
      isScheduled &&
      !hasJustRung &&
      date !== alarm.skippedDate
    ) {
      occurrences.push({ alarm, date, key, at });
    }
  }
  return weekdays.length === 0 ? occurrences.slice(0, 1) : occurrences;
}

export function listActiveAlarms({ alarms, isPro }) {
  return (isPro ? alarms : alarms.slice(0, 1)).filter(alarm => alarm.enabled);
}

export function isWithinAnswerTimeout({ at }, now) {
  return now - at < ANSWER_TIMEOUT_MS;
}

export function getStartOfDate(date, zone) {
  return moment.tz(date, zone).valueOf();
}

/** Only a ring of the past 12 hours keeps its occurrence from repeating. */
export function forgetOldRings({ alarms }, now) {
  for (const alarm of alarms) {
    alarm.rangAt = Object.fromEntries(
      Object.entries(alarm.rangAt).filter(
        ([, at]) => Math.abs(now - at) < REPEAT_GUARD_MS,
      ),
    );
  }
}
