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

/** Returns the period after the hour turns from one unbounded value to another. */
export function turnPeriod(period, fromHour, toHour) {
  const crossingCount = Math.floor(toHour / 12) - Math.floor(fromHour / 12);
  if (period === null || crossingCount % 2 === 0) {
    return period;
  }
  return period === 'am' ? 'pm' : 'am';
}
