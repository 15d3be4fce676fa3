// `period` is 'am' or 'pm' on a 12-hour clock, and null on a 24-hour clock.

export function getHourRange(period) {
  return period === null ? { min: 0, max: 23 } : { min: 1, max: 12 };
}

export function splitHour(hour, uses24HourClock) {
  return uses24HourClock
    ? { faceHour: hour, period: null }
    : { faceHour: hour % 12 || 12, period: hour < 12 ? 'am' : 'pm' };
}

export function joinHour(faceHour, period) {
  if (period === null) {
    return faceHour;
  }
  return (faceHour % 12) + (period === 'pm' ? 12 : 0);
}
