import {
  applyCheckoutStatus,
  findCheckout,
  isUnpayableState,
  setServerId,
} from '../../domain/donations.js';
import { selectSettings } from '../selectors.js';
import { noticeChanged } from '../slices/checkoutSlice.js';
import { commitRecord } from './commitThunks.js';

const REFUSAL_NOTICES = {
  amount_too_small: 'belowMinimum',
  currency_unsupported: 'currencyUnsupported',
  recipient_unavailable: 'charityUnavailable',
};

export class UnsavedCheckoutError extends Error {}

function createNotice({ amountMinor, currency }, { state, refusal }) {
  return {
    type: REFUSAL_NOTICES[refusal?.code] ?? state,
    amountMinor: refusal?.minimumMinor ?? amountMinor,
    currency,
  };
}

// Every request is idempotent, so a sync can stop anywhere and run again.
function fetchStatus(checkout) {
  return async (dispatch, getState, { api }) => {
    if (checkout.isCancelRequested) {
      const status = await api.cancelCheckout(checkout.id);
      if (isUnpayableState(status.state)) {
        return status;
      }
    }

    let { serverId } = checkout.donations[0];
    for (const donation of checkout.donations.filter(line => !line.serverId)) {
      const reply = await api.createDonation({
        charityId: donation.charityId,
        amountMinor: donation.amountMinor,
        currency: donation.currency,
        checkoutId: checkout.id,
        checkoutSize: checkout.donations.length,
        language: selectSettings(getState()).language,
      });
      if (isUnpayableState(reply.state)) {
        return reply;
      }
      serverId = reply.serverId;
      await dispatch(
        commitRecord(record =>
          setServerId(record, donation.id, reply.serverId),
        ),
      );
    }
    return api.getDonationStatus(serverId);
  };
}

/**
 * Brings one checkout up to date with the server. Resolves to its payment
 * page's address, or to null if it cannot be paid now. A rejection leaves the
 * checkout pending.
 */
export function syncCheckout(checkoutId) {
  return async (dispatch, getState) => {
    const getCheckout = () => findCheckout(getState().record, checkoutId);

    // Pledges paid under a link that storage never kept would be paid again.
    const { isSaved } = await dispatch(commitRecord());
    if (!isSaved) {
      throw new UnsavedCheckoutError(`Checkout ${checkoutId} is not saved.`);
    }
    const status =
      getCheckout() && (await dispatch(fetchStatus(getCheckout())));

    // A concurrent sync may have closed it in the meantime.
    const checkout = getCheckout();
    if (!checkout) {
      return null;
    }
    if (status.state !== 'pending') {
      dispatch(noticeChanged(createNotice(checkout, status)));
    }
    await dispatch(
      commitRecord((record, context) =>
        applyCheckoutStatus(record, checkoutId, status, context),
      ),
    );
    return status.checkoutUrl ?? null;
  };
}
