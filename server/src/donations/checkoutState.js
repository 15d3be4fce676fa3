const DONATION_STATES = {
  collecting: 'pending',
  submitting: 'pending',
  open: 'pending',
  processing: 'pending',
  paid: 'paid',
  cancelled: 'cancelled',
  expired: 'cancelled',
  failed: 'failed',
};

/** The `state` that the app sees for every donation in `checkout`. */
export function getDonationState(checkout) {
  return DONATION_STATES[checkout.status];
}

export function isAwaitingPartner(checkout) {
  return ['submitting', 'open', 'processing'].includes(checkout.status);
}

/**
 * The payment page's URL while it can be paid. Passing `expiresAt` withholds
 * the URL but changes no state: only the partner can close its page.
 */
export function getPayableUrl({ status, checkoutUrl, expiresAt }) {
  const isOverdue = expiresAt !== null && expiresAt <= new Date();
  return status === 'open' && !isOverdue ? checkoutUrl : undefined;
}

/** The body of GET /donations/:id. */
export function getDonationStatus(checkout) {
  return {
    state: getDonationState(checkout),
    checkoutUrl: getPayableUrl(checkout),
    processing: checkout.status === 'processing' || undefined,
    receiptRef: checkout.receiptRef ?? undefined,
    receiptUrl: checkout.receiptUrl ?? undefined,
    paidAt: checkout.paidAt?.toISOString(),
  };
}
