import { setSubscription } from '../../domain/tier.js';
import { selectSettings } from '../selectors.js';
import { commitRecord } from './commitThunks.js';

function commitSubscription(isPro) {
  return commitRecord((record, context) =>
    setSubscription(record, isPro, context),
  );
}

/** Only a definite answer changes the tier, and only in the foreground. */
export function refreshSubscription() {
  return async (dispatch, getState, { billing, lifecycle }) => {
    const wasPro = selectSettings(getState()).isPro;
    const isPro = await billing.isActive().catch(() => null);
    // A purchase that completed during the query makes its answer stale.
    const isStale = selectSettings(getState()).isPro !== wasPro;
    if (isPro !== null && !isStale && lifecycle.isForeground()) {
      await dispatch(commitSubscription(isPro));
    }
  };
}

/** Resolves to 'purchased', 'pending', 'cancelled' or 'failed'. */
export function purchaseSubscription() {
  return async (dispatch, getState, { billing }) => {
    const result = await billing.purchase().catch(() => 'failed');
    if (result === 'purchased') {
      await dispatch(commitSubscription(true));
    }
    return result;
  };
}

/** Resolves to 'restored', 'notFound' or 'failed'. */
export function restoreSubscription() {
  return async (dispatch, getState, { billing }) => {
    const result = await billing.restore().then(
      isActive => (isActive ? 'restored' : 'notFound'),
      () => 'failed',
    );
    if (result === 'restored') {
      await dispatch(commitSubscription(true));
    }
    return result;
  };
}
