import { addCheckout, requestCancel } from '../../domain/donations.js';
import {
  selectBusyCheckoutId,
  selectCheckouts,
  selectHasRecord,
  selectIsOnline,
} from '../selectors.js';
import {
  noticeChanged,
  requestFinished,
  requestStarted,
} from '../slices/checkoutSlice.js';
import { syncCheckout, UnsavedCheckoutError } from './checkoutSyncThunks.js';
import { commitRecord } from './commitThunks.js';

// Runs what a tap asked for: one request at a time, with failures reported.
function runRequest(checkoutId, request) {
  return async (dispatch, getState) => {
    if (selectBusyCheckoutId(getState()) !== null) {
      return;
    }
    if (!selectIsOnline(getState())) {
      dispatch(noticeChanged({ type: 'offline' }));
      return;
    }
    dispatch(requestStarted(checkoutId));
    try {
      await request();
    } catch (error) {
      const isUnsaved = error instanceof UnsavedCheckoutError;
      dispatch(noticeChanged({ type: isUnsaved ? 'unsaved' : 'unreachable' }));
    } finally {
      dispatch(requestFinished());
    }
  };
}

function openPaymentPage(checkoutId) {
  return async (dispatch, getState, { links }) => {
    const checkoutUrl = await dispatch(syncCheckout(checkoutId));
    if (checkoutUrl) {
      await links.openUrl(checkoutUrl);
    }
  };
}

/** Pays every charity's unpaid pledges in `currency` as one payment. */
export function sendDonations(currency) {
  return (dispatch, getState, { createId }) => {
    const checkoutId = createId();
    return dispatch(
      runRequest(checkoutId, async () => {
        await dispatch(
          commitRecord((record, context) =>
            addCheckout(record, { checkoutId, currency }, context),
          ),
        );
        await dispatch(openPaymentPage(checkoutId));
      }),
    );
  };
}

export function resumeCheckout(checkoutId) {
  return dispatch =>
    dispatch(
      runRequest(checkoutId, () => dispatch(openPaymentPage(checkoutId))),
    );
}

/** The request is stored first, so that it is repeated until it is answered. */
export function cancelCheckout(checkoutId) {
  return async dispatch => {
    await dispatch(commitRecord(record => requestCancel(record, checkoutId)));
    await dispatch(
      runRequest(checkoutId, () => dispatch(syncCheckout(checkoutId))),
    );
  };
}

/** Runs the queued status checks and cancels. It never opens a page. */
export function refreshCheckouts() {
  return async (dispatch, getState) => {
    if (selectHasRecord(getState()) && selectIsOnline(getState())) {
      await Promise.allSettled(
        selectCheckouts(getState()).map(({ id }) => dispatch(syncCheckout(id))),
      );
    }
  };
}
