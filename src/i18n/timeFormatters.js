import { splitHour } from '../domain/clockFace.js';
import { MINUTE_MS, SECOND_MS } from '../domain/durations.js';
import { getLocalTime } from '../domain/localTime.js';

export function createTimeFormatters({ t, formatNumber, uses24HourClock }) {
  /** Returns the digits apart from AM or PM, which is null on a 24-hour clock. */
  function formatTimeParts({ hour, minute }) {
    const { faceHour, period } = splitHour(hour, uses24HourClock);
    return {
      digits: `${formatNumber(faceHour, period ? 1 : 2)}:${formatNumber(minute, 2)}`,
      period: period && t(`time.period.${period}`),
    };
  }

  function formatTime(time) {
    const { digits, period } = formatTimeParts(time);
    return period ? `${digits}\u00a0${period}` : digits;
  }

  function formatInstant(instant, zone) {
    return formatTime(getLocalTime(instant, zone));
  }

  /** Rounds up to the minute and keeps the two largest units: "8 h 12 min". */
  function formatDuration(durationMs) {
    const minutes = Math.max(1, Math.ceil(durationMs / MINUTE_MS));
    const hours = Math.floor(minutes / 60);
    const days = Math.floor(hours / 24);
    const [first, second] = [
      days > 0 && t('time.days', { count: days }),
      hours % 24 > 0 && t('time.hours', { count: hours % 24 }),
      days === 0 &&
        minutes % 60 > 0 &&
        t('time.minutes', { count: minutes % 60 }),
    ].filter(Boolean);
    return second ? t('time.twoUnits', { first, second }) : first;
  }

  function formatCountdown(durationMs) {
    const seconds = Math.max(0, Math.floor(durationMs / SECOND_MS));
    const minutes = Math.floor(seconds / 60);
    return `${formatNumber(minutes)}:${formatNumber(seconds % 60, 2)}`;
  }

  return {
    formatTimeParts,
    formatTime,
    formatInstant,
    formatDuration,
    formatCountdown,
  };
}
