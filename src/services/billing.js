import pTimeout from 'p-timeout';
import { Platform } from 'react-native';
import {
  ErrorCode,
  initConnection,
  purchaseErrorListener,
  purchaseUpdatedListener,
  restorePurchases,
} from 'react-native-iap';
import {
  acknowledgePurchase,
  acknowledgeUnfinishedPurchases,
  fetchProduct,
  hasPendingPurchase,
  hasSubscription,
  openPurchaseSheet,
  PRODUCT_ID,
} from './billingRequests.js';

const QUERY_TIMEOUT_MS = 15_000;
// The user may be signing in or adding a card in the store's own sheet.
const SHEET_TIMEOUT_MS = 300_000;

const MANAGE_URLS = {
  android: 'https://play.google.com/store/account/subscriptions',
  ios: 'https://apps.apple.com/account/subscriptions',
};

/**
 * @typedef {object} Billing Every promise rejects if the store fails or times out.
 * @property {() => Promise<{ displayPrice: string }>} getPlan
 * @property {() => Promise<'purchased' | 'pending' | 'cancelled'>} purchase
 *   An active subscription counts as purchased. Rejects if the store refuses.
 * @property {() => Promise<boolean>} restore
 * @property {() => Promise<boolean>} isActive Resolves only with a definite
 *   answer, and acknowledges unfinished purchases.
 * @property {() => string} manageUrl
 * @property {(listener: () => void) => () => void} subscribe Reports purchases
 *   that complete outside `purchase`, from the first store query onward.
 */

/** @returns {Billing} */
export function createBilling({ connectivity }) {
  const listeners = new Set();
  let hasStoreListeners = false;
  let currentPurchase = null;
  let openSheet = null;

  function handlePurchaseUpdate(update) {
    if (update.productId !== PRODUCT_ID) {
      return;
    }
    if (update.purchaseState !== 'purchased') {
      openSheet?.resolve('pending');
      return;
    }
    acknowledgePurchase(update);
    if (openSheet) {
      openSheet.resolve('purchased');
    } else {
      listeners.forEach(listener => listener());
    }
  }

  // Google Play can drop the connection at any time; reconnecting a live one is a no-op.
  async function connectToStore() {
    if (!hasStoreListeners) {
      purchaseUpdatedListener(handlePurchaseUpdate);
      purchaseErrorListener(error => openSheet?.reject(error));
      hasStoreListeners = true;
    }
    if (!(await initConnection())) {
      throw new Error('The store connection could not be opened');
    }
  }

  function queryStore(query) {
    return pTimeout(connectToStore().then(query), {
      milliseconds: QUERY_TIMEOUT_MS,
    });
  }

  async function readSubscriptionStatus() {
    const isSubscribed = await hasSubscription();
    acknowledgeUnfinishedPurchases();
    if (!isSubscribed) {
      // Offline, both stores answer from a cache that may predate a renewal.
      await assertOnline(connectivity);
      await fetchProduct();
    }
    return isSubscribed;
  }

  function isActive() {
    return queryStore(readSubscriptionStatus);
  }

  async function getOutcomeOfError(error) {
    switch (error.code) {
      case ErrorCode.UserCancelled:
        return 'cancelled';
      case ErrorCode.DeferredPayment:
      case ErrorCode.Pending:
        return 'pending';
      // The code alone grants nothing: the owned purchase may still be unpaid.
      case ErrorCode.AlreadyOwned:
      case ErrorCode.DuplicatePurchase:
        if (await isActive()) {
          return 'purchased';
        }
        if (await queryStore(hasPendingPurchase)) {
          return 'pending';
        }
    }
    throw new Error(`The purchase failed: ${error.message}`, { cause: error });
  }

  async function runPurchase() {
    if (await isActive()) {
      return 'purchased';
    }
    const product = await queryStore(fetchProduct);
    const outcome = new Promise((resolve, reject) => {
      openSheet = { resolve, reject };
      openPurchaseSheet(product).catch(reject);
    });
    return pTimeout(outcome, { milliseconds: SHEET_TIMEOUT_MS })
      .finally(() => {
        openSheet = null;
      })
      .catch(getOutcomeOfError);
  }

  return {
    async getPlan() {
      const { displayPrice } = await queryStore(fetchProduct);
      return { displayPrice };
    },
    purchase() {
      currentPurchase ??= runPurchase().finally(() => {
        currentPurchase = null;
      });
      return currentPurchase;
    },
    async restore() {
      if (await isActive()) {
        return true;
      }
      await pTimeout(restorePurchases(), { milliseconds: SHEET_TIMEOUT_MS });
      return isActive();
    },
    isActive,
    manageUrl: () => MANAGE_URLS[Platform.OS],
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}

async function assertOnline(connectivity) {
  let unsubscribe;
  const isOnline = await new Promise(resolve => {
    unsubscribe = connectivity.subscribe(resolve);
  });
  unsubscribe();
  if (!isOnline) {
    throw new Error('The subscription status cannot be confirmed offline');
  }
}
