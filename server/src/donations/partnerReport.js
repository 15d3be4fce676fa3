import { isSecureUrl } from '../http/secureUrl.js';
import { PartnerError } from './partnerClient.js';

const UNPAID_FINAL_STATUSES = ['cancelled', 'expired', 'failed'];

function assertField(partnerCheckout, field, expected) {
  if (partnerCheckout[field] !== expected) {
    throw new PartnerError(`reply/${field} does not match the checkout`);
  }
}

function readPaymentPage({ url, expiresAt }) {
  if (!isSecureUrl(url)) {
    throw new PartnerError('reply/url must be an https or loopback URL');
  }
  return { checkoutUrl: url, expiresAt: expiresAt && new Date(expiresAt) };
}

function readReceipt({ receiptRef, receiptUrl, paidAt }) {
  if (!receiptRef) {
    throw new PartnerError('a paid checkout must have a receiptRef');
  }
  return {
    receiptRef,
    // The money has moved, so an unusable link must not keep it pending.
    receiptUrl: isSecureUrl(receiptUrl) ? receiptUrl : null,
    paidAt: new Date(paidAt ?? Date.now()),
  };
}

/**
 * Checks the partner's copy of `checkout` against ours, and returns the values
 * to store. Throws a PartnerError if they disagree.
 */
export function readPartnerReport(checkout, partnerCheckout) {
  const { id, status } = partnerCheckout;
  const report = { partnerCheckoutId: id, status };
  assertField(partnerCheckout, 'reference', checkout.id);
  assertField(partnerCheckout, 'id', checkout.partnerCheckoutId ?? id);
  // A page with wrong terms can still be closed, which frees its pledges.
  if (UNPAID_FINAL_STATUSES.includes(status)) {
    return report;
  }

  assertField(partnerCheckout, 'amountMinor', checkout.amountMinor);
  assertField(partnerCheckout, 'currency', checkout.currency);
  return {
    ...report,
    ...(status === 'open' && readPaymentPage(partnerCheckout)),
    ...(status === 'paid' && readReceipt(partnerCheckout)),
  };
}
