import { markCharityUnpayable } from './charities.js';
import { groupItems } from './collections.js';
import { getLocalDate } from './localTime.js';
import { listUnpaidTotals, sumAmounts } from './totals.js';

// The API's limit. Any further charity is left for the next checkout.
const MAX_CHECKOUT_SIZE = 50;

/** Groups the pending donations into the payments that they belong to. */
export function listCheckouts({ pendingDonations }) {
  return groupItems(pendingDonations, ({ checkoutId }) => checkoutId).map(
    donations => ({
      id: donations[0].checkoutId,
      currency: donations[0].currency,
      isProcessing: donations[0].isProcessing,
      isCancelRequested: donations[0].isCancelRequested,
      amountMinor: sumAmounts(donations),
      donations,
    }),
  );
}

export function findCheckout(record, checkoutId) {
  return listCheckouts(record).find(checkout => checkout.id === checkoutId);
}

export function getCheckoutStage({ isProcessing, isCancelRequested }) {
  if (isProcessing) {
    return 'processing';
  }
  return isCancelRequested ? 'cancelling' : 'open';
}

export function isUnpayableState(state) {
  return state === 'cancelled' || state === 'failed';
}

function findDonationOf(balance, donations) {
  return donations.find(({ balanceIds }) => balanceIds.includes(balance.id));
}

/** Links the payable pledges in `currency` to one donation per charity. */
export function addCheckout(record, { checkoutId, currency }, context) {
  const donations = listUnpaidTotals(record)
    .filter(total => total.currency === currency && total.isPayable)
    .slice(0, MAX_CHECKOUT_SIZE)
    .map(({ charityId, amountMinor, balanceIds }) => ({
      id: context.createId(),
      serverId: null,
      checkoutId,
      charityId,
      amountMinor,
      currency,
      balanceIds,
      state: 'pending',
      isProcessing: false,
      isCancelRequested: false,
      createdAt: context.now,
    }));
  const balances = record.balances.map(balance => ({
    ...balance,
    donationId: findDonationOf(balance, donations)?.id ?? balance.donationId,
  }));
  const pendingDonations = [...record.pendingDonations, ...donations];
  return { ...record, balances, pendingDonations };
}

function updateDonations(record, isTarget, changes) {
  const pendingDonations = record.pendingDonations.map(donation =>
    isTarget(donation) ? { ...donation, ...changes } : donation,
  );
  return { ...record, pendingDonations };
}

function isInCheckout(checkoutId) {
  return donation => donation.checkoutId === checkoutId;
}

export function setServerId(record, donationId, serverId) {
  return updateDonations(record, ({ id }) => id === donationId, { serverId });
}

export function requestCancel(record, checkoutId) {
  const changes = { isCancelRequested: true };
  return updateDonations(record, isInCheckout(checkoutId), changes);
}

function closeDonation(donation, status, { now, zone }) {
  const { isProcessing, isCancelRequested, ...fields } = donation;
  const paidAt = status.state === 'paid' ? (status.paidAt ?? now) : null;
  return {
    ...fields,
    state: status.state,
    receiptRef: status.receiptRef ?? null,
    receiptUrl: status.receiptUrl ?? null,
    paidAt,
    localDate: getLocalDate(paidAt ?? now, zone),
  };
}

function closeCheckout(record, checkoutId, status, context) {
  const donations = record.pendingDonations.filter(isInCheckout(checkoutId));
  const isLinked = balance => findDonationOf(balance, donations) !== undefined;
  const balances =
    status.state === 'paid'
      ? record.balances.filter(balance => !isLinked(balance))
      : record.balances.map(balance =>
          isLinked(balance) ? { ...balance, donationId: null } : balance,
        );
  return {
    ...record,
    balances,
    pendingDonations: record.pendingDonations.filter(
      donation => !donations.includes(donation),
    ),
    closedDonations: [
      ...record.closedDonations,
      ...donations.map(donation => closeDonation(donation, status, context)),
    ],
  };
}

/** Applies the server's answer, which alone settles or unlinks pledges. */
export function applyCheckoutStatus(record, checkoutId, status, context) {
  if (status.state === 'pending') {
    // A bank payment under way cannot be cancelled and never reopens.
    const changes = { isProcessing: true, isCancelRequested: false };
    return status.isProcessing
      ? updateDonations(record, isInCheckout(checkoutId), changes)
      : record;
  }
  const closedRecord = closeCheckout(record, checkoutId, status, context);
  return status.refusal?.code === 'recipient_unavailable'
    ? markCharityUnpayable(closedRecord, status.refusal.charityId)
    : closedRecord;
}
