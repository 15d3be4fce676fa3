import { CURRENCY_CODES } from '../../../src/domain/currencies.js';
import { runTransaction } from '../database/pool.js';
import { ApiError } from '../http/errors.js';
import {
  lockCheckout,
  markRefused,
  markSubmitting,
} from './checkoutQueries.js';
import { getDonationState } from './checkoutState.js';
import { insertDonation, listDonations } from './donationQueries.js';

const MAX_TOTAL_MINOR = 100_000_000;

function assertUnchanged(field, recorded, received) {
  if (received !== recorded) {
    throw new ApiError(
      409,
      'checkout_conflict',
      `${field} is ${received}, but this checkout recorded ${recorded}`,
    );
  }
}

function assertSameTerms(checkout, line) {
  assertUnchanged('currency', checkout.currency, line.currency);
  assertUnchanged('checkoutSize', checkout.lineCount, line.checkoutSize);
}

function assertCollecting(checkout) {
  if (getDonationState(checkout) === 'cancelled') {
    throw new ApiError(422, 'checkout_cancelled', 'The checkout is cancelled', {
      state: 'cancelled',
    });
  }
  if (checkout.status !== 'collecting') {
    throw new ApiError(
      409,
      'checkout_conflict',
      `The checkout is complete: its checkoutSize is ${checkout.lineCount}`,
    );
  }
}

async function addLine(client, checkout, donations, line) {
  const refuseCheckout = async refusal => ({
    checkout: await markRefused(client, checkout.id, refusal),
  });
  const totalMinor = donations.reduce(
    (sum, donation) => sum + donation.amountMinor,
    line.amountMinor,
  );

  if (!CURRENCY_CODES.includes(line.currency)) {
    return refuseCheckout({ code: 'currency_unsupported' });
  }
  if (totalMinor > MAX_TOTAL_MINOR) {
    return refuseCheckout({ code: 'amount_too_large' });
  }
  const donationId = await insertDonation(client, checkout.id, line);
  if (!donationId) {
    const { charityId } = line;
    return refuseCheckout({ code: 'recipient_unavailable', charityId });
  }

  const isLastLine = donations.length + 1 === checkout.lineCount;
  return {
    donationId,
    checkout: isLastLine
      ? await markSubmitting(client, checkout.id, totalMinor)
      : checkout,
  };
}

/**
 * Stores one line of a checkout, once however often it is repeated, and returns
 * `{checkout, donationId}`. A refusal is returned as `checkout.refusal` rather
 * than thrown, because it has to be committed.
 */
export function recordDonation(pool, line, publicUrl) {
  return runTransaction(pool, async client => {
    const checkout = await lockCheckout(client, line, {
      status: 'collecting',
      currency: line.currency,
      lineCount: line.checkoutSize,
      language: line.language,
      publicUrl,
    });
    if (checkout.refusal) {
      return { checkout };
    }

    const donations = await listDonations(client, checkout.id);
    const recorded = donations.find(
      donation => donation.charityId === line.charityId,
    );
    if (recorded) {
      assertSameTerms(checkout, line);
      assertUnchanged('amountMinor', recorded.amountMinor, line.amountMinor);
      return { checkout, donationId: recorded.id };
    }

    assertCollecting(checkout);
    assertSameTerms(checkout, line);
    return addLine(client, checkout, donations, line);
  });
}
