import moment from 'moment-timezone';

// An independent statement of what a snooze costs. It imports nothing from src/.

export function sumBillable(snoozes, filter) {
  const entries = Object.entries({ ...filter, billable: true });
  return snoozes
    .filter(snooze => entries.every(([name, value]) => snooze[name] === value))
    .reduce((total, snooze) => total + snooze.amountMinor, 0);
}

/** `alarm` is the model alarm as it was at the morning's first ring. */
export function createExpectedSnooze({ snoozes, limitMinor, zone }, alarm, at) {
  const { pledgeMinor: amountMinor, currency } = alarm;
  const month = moment.tz(at, zone).format('YYYY-MM');
  const billable =
    sumBillable(snoozes, { month, currency }) + amountMinor <= limitMinor;
  return { at, month, amountMinor, currency, billable };
}
