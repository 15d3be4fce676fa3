export function describeDay(day, locale) {
  const { t, formatTime, formatTotals, joinDetails, joinList } = locale;
  const { billableCount, overLimitCount, wakeTimes } = day;
  if (!day.hasAlarm) {
    return t('mornings.noAlarm');
  }
  return joinDetails([
    t('mornings.snoozes', { count: billableCount + overLimitCount }),
    overLimitCount > 0 &&
      t('mornings.overLimitCount', { total: overLimitCount }),
    ...formatTotals(day.pledged),
    wakeTimes.length > 0 &&
      t('mornings.gotUpAt', { times: joinList(wakeTimes.map(formatTime)) }),
    day.isMissed && t('mornings.missed'),
  ]);
}
