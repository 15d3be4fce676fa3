import { findCharity } from './charities.js';
import { groupItems } from './collections.js';
import { getBilledMinor } from './pledges.js';

export function sumAmounts(items) {
  return items.reduce((total, item) => total + item.amountMinor, 0);
}

/** Amounts in different currencies are never added. */
export function sumByCurrency(items) {
  return groupItems(items, item => item.currency).map(group => ({
    currency: group[0].currency,
    amountMinor: sumAmounts(group),
  }));
}

export function listBillableSnoozes({ snoozes }) {
  return snoozes.filter(snooze => snooze.billable);
}

export function getPledgedMinor(morning) {
  return sumAmounts(listBillableSnoozes(morning));
}

function listUnpaidBalances({ balances }) {
  return balances.filter(balance => balance.donationId === null);
}

/** Returns one unpaid total per charity and currency. */
export function listUnpaidTotals(record) {
  const groups = groupItems(
    listUnpaidBalances(record),
    ({ currency, charityId }) => `${currency} ${charityId}`,
  );
  return groups.map(balances => {
    const [{ charityId, currency }] = balances;
    return {
      charityId,
      currency,
      amountMinor: sumAmounts(balances),
      balanceIds: balances.map(balance => balance.id),
      isPayable: findCharity(record, charityId)?.isPayable ?? false,
    };
  });
}

/** Summarizes `month` for the settings currency and any other one in use. */
export function summarizeMonth(record, month) {
  const currencies = new Set([
    record.settings.currency,
    ...Object.keys(record.billedByCurrency),
  ]);
  const summaries = [...currencies].map(currency => {
    const balances = listUnpaidBalances(record).filter(
      balance => balance.currency === currency,
    );
    const unpaidMinor = balances.reduce(
      (total, balance) => total + (balance.minorByMonth[month] ?? 0),
      0,
    );
    return {
      currency,
      unpaidMinor,
      earlierUnpaidMinor: sumAmounts(balances) - unpaidMinor,
      billedMinor: getBilledMinor(record, currency, month),
      limitMinor: record.settings.monthlyLimitMinor,
    };
  });
  return summaries.filter(
    ({ currency, billedMinor, earlierUnpaidMinor }) =>
      currency === record.settings.currency ||
      billedMinor + earlierUnpaidMinor > 0,
  );
}
