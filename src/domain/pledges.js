import { findCharity } from './charities.js';
import { mergeById } from './collections.js';
import { getLocalDate, getMonth } from './localTime.js';

// A billable snooze joins the open balance of its charity and currency, and a
// donation links whole balances. The live record therefore keeps a constant
// size however long pledges stay unpaid.

const TRACKED_MONTH_COUNT = 12;

// Keeps the most recently used months, so a wrong clock evicts no current one.
function addToMonth(totalsByMonth, month, amountMinor) {
  const { [month]: previousMinor = 0, ...otherMonths } = totalsByMonth;
  const entries = [
    ...Object.entries(otherMonths),
    [month, previousMinor + amountMinor],
  ];
  return Object.fromEntries(entries.slice(-TRACKED_MONTH_COUNT));
}

/** Returns the part of the limit used by unpaid, pending and paid snoozes. */
export function getBilledMinor({ billedByCurrency }, currency, month) {
  return billedByCurrency[currency]?.[month] ?? 0;
}

function isWithinLimit(record, { currency, pledgeMinor }, localDate) {
  const billedMinor = getBilledMinor(record, currency, getMonth(localDate));
  return billedMinor + pledgeMinor <= record.settings.monthlyLimitMinor;
}

/** Describes a snooze on any of `localDates`, never understating its cost. */
export function describePledge(record, morning, localDates) {
  return {
    amountMinor: morning.pledgeMinor,
    currency: morning.currency,
    charityName: findCharity(record, morning.charityId)?.name ?? null,
    isBillable: localDates.some(date => isWithinLimit(record, morning, date)),
  };
}

export function countCoveredSnoozes(monthlyLimitMinor, pledgeMinor) {
  return Math.floor(monthlyLimitMinor / pledgeMinor);
}

function isUnpaidBalanceOf({ charityId, currency }) {
  return balance =>
    balance.donationId === null &&
    balance.charityId === charityId &&
    balance.currency === currency;
}

export function createSnooze(record, morning, { now, zone, createId }) {
  const localDate = getLocalDate(now, zone);
  const billable = isWithinLimit(record, morning, localDate);
  const openBalance = record.balances.find(isUnpaidBalanceOf(morning));
  return {
    id: createId(),
    morningId: morning.id,
    at: now,
    localDate,
    amountMinor: morning.pledgeMinor,
    currency: morning.currency,
    charityId: morning.charityId,
    billable,
    balanceId: billable ? (openBalance?.id ?? createId()) : null,
  };
}

export function addPledge(record, snooze) {
  if (!snooze.billable) {
    return record;
  }
  const { balanceId, charityId, currency, amountMinor } = snooze;
  const month = getMonth(snooze.localDate);
  const previous = record.balances.find(({ id }) => id === balanceId);
  const balance = {
    id: balanceId,
    charityId,
    currency,
    donationId: null,
    amountMinor: (previous?.amountMinor ?? 0) + amountMinor,
    minorByMonth: addToMonth(previous?.minorByMonth ?? {}, month, amountMinor),
  };
  const billedByMonth = record.billedByCurrency[currency] ?? {};
  return {
    ...record,
    balances: mergeById(record.balances, [balance]),
    billedByCurrency: {
      ...record.billedByCurrency,
      [currency]: addToMonth(billedByMonth, month, amountMinor),
    },
  };
}

/** Moves the unpaid pledges of `source`, a `{charityId, currency}`. */
export function reassignPledges(record, source, charityId) {
  const isSource = isUnpaidBalanceOf(source);
  const balances = record.balances.map(balance =>
    isSource(balance) ? { ...balance, charityId } : balance,
  );
  return { ...record, balances };
}

function getSnoozeStatus(snooze, balance) {
  if (!snooze.billable) {
    return 'overLimit';
  }
  // Only a paid donation removes a balance.
  if (!balance) {
    return 'donated';
  }
  return balance.donationId === null ? 'unpaid' : 'pending';
}

/** Follows a snooze's balance to its `status`, `donationId` and `charityId`. */
export function resolveSnooze(snooze, balances, paidDonations) {
  const balance = balances.find(({ id }) => id === snooze.balanceId);
  const donation = paidDonations.find(({ balanceIds }) =>
    balanceIds.includes(snooze.balanceId),
  );
  return {
    ...snooze,
    status: getSnoozeStatus(snooze, balance),
    donationId: donation?.id ?? balance?.donationId ?? null,
    charityId: (donation ?? balance ?? snooze).charityId,
  };
}
