export function updateSettings(record, changes) {
  return { ...record, settings: { ...record.settings, ...changes } };
}

/**
 * Changes the currency of the limit, and of the alarms that have a confirmed
 * amount in `pledgeMinorByAlarmId`. Every other amount keeps its currency.
 */
export function setCurrency(
  record,
  { currency, monthlyLimitMinor, pledgeMinorByAlarmId },
) {
  const alarms = record.alarms.map(alarm =>
    alarm.id in pledgeMinorByAlarmId
      ? { ...alarm, currency, pledgeMinor: pledgeMinorByAlarmId[alarm.id] }
      : alarm,
  );
  return updateSettings({ ...record, alarms }, { currency, monthlyLimitMinor });
}
