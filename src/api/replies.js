import { isUnpayableState } from '../domain/donations.js';
import { createFieldAssertion } from '../domain/fieldAssertion.js';

// A captive portal or a proxy can answer 200 with HTML, so each reply is
// checked before it is allowed to change anything.

const DONATION_STATES = ['pending', 'paid', 'cancelled', 'failed'];
const SECURE_URL = /^(https:\/\/|http:\/\/(127\.0\.0\.1|localhost)(:\d+)?\/)/;

const assertField = createFieldAssertion('API reply');

function parseUrl(url) {
  return SECURE_URL.test(url) ? url : null;
}

export function parseCharityPage(body) {
  assertField(Array.isArray(body?.items), 'items');
  return { items: body.items, nextPage: body.nextPage };
}

export function parseCreatedDonation(body) {
  assertField(typeof body?.donationId === 'string', 'donationId');
  return { state: 'pending', serverId: body.donationId };
}

export function parseStatus(body) {
  assertField(DONATION_STATES.includes(body?.state), 'state');
  return {
    state: body.state,
    isProcessing: body.processing === true,
    checkoutUrl: parseUrl(body.checkoutUrl),
    receiptRef: body.receiptRef ?? null,
    receiptUrl: parseUrl(body.receiptUrl),
    paidAt: Date.parse(body.paidAt) || null,
  };
}

/** Returns the final state in a 422 reply, and rethrows anything else. */
export function parseRefusal(error) {
  const { status, data } = error.response ?? {};
  if (status !== 422 || !isUnpayableState(data?.state)) {
    throw error;
  }
  const { state, code, minimumMinor, charityId } = data;
  return { state, refusal: { code, minimumMinor, charityId } };
}
