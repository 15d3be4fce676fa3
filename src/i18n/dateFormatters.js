import { addDays } from '../domain/localTime.js';
import { memoize } from '../domain/memoize.js';

const DATE_STYLES = {
  weekday: { weekday: 'long' },
  shortWeekday: { weekday: 'short' },
  shortDay: { weekday: 'short', day: 'numeric', month: 'short' },
  longDay: { weekday: 'long', day: 'numeric', month: 'long' },
  fullDate: { day: 'numeric', month: 'long', year: 'numeric' },
  month: { month: 'long' },
  monthAndYear: { month: 'long', year: 'numeric' },
};
const REFERENCE_SUNDAY = '2023-01-01';
const MIN_RANGE_LENGTH = 3;

export function createDateFormatters({ t, languageTag, weekOrder }) {
  // In UTC, because Hermes on iOS rejects some valid zone names.
  const getDateFormat = memoize(
    style =>
      new Intl.DateTimeFormat(`${languageTag}-u-ca-gregory`, {
        ...DATE_STYLES[style],
        timeZone: 'UTC',
      }),
  );

  function formatDate(localDate, style) {
    return getDateFormat(style).format(new Date(localDate));
  }

  function formatRelativeDay(localDate, today) {
    switch (localDate) {
      case today:
        return t('date.today');
      case addDays(today, 1):
        return t('date.tomorrow');
      case addDays(today, -1):
        return t('date.yesterday');
      default:
        return formatDate(localDate, 'shortDay');
    }
  }

  function formatWeekday(weekday, style = 'weekday') {
    return formatDate(addDays(REFERENCE_SUNDAY, weekday), style);
  }

  /** "Once", "Every day", "Mon–Fri" or "Mon, Wed". */
  function formatWeekdays(weekdays) {
    const ordered = weekOrder.filter(weekday => weekdays.includes(weekday));
    if (ordered.length === 0) {
      return t('date.once');
    }
    if (ordered.length === weekOrder.length) {
      return t('date.everyDay');
    }
    const names = ordered.map(day => formatWeekday(day, 'shortWeekday'));
    const isConsecutive = weekOrder.join('').includes(ordered.join(''));
    return isConsecutive && names.length >= MIN_RANGE_LENGTH
      ? `${names[0]}–${names.at(-1)}`
      : names.join(t('common.listSeparator'));
  }

  return { formatDate, formatRelativeDay, formatWeekday, formatWeekdays };
}
