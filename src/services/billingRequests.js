import { Platform } from 'react-native';
import {
  fetchProducts,
  finishTransaction,
  getAvailablePurchases,
  getPendingTransactionsIOS,
  hasActiveSubscriptions,
  requestPurchase,
} from 'react-native-iap';

export const PRODUCT_ID = 'dawnate_plus_monthly';

export async function fetchProduct() {
  const [product] = await fetchProducts({ skus: [PRODUCT_ID], type: 'subs' });
  // Google Play returns an unavailable product with an empty price.
  if (!product?.displayPrice) {
    throw new Error(`The store does not offer the product ${PRODUCT_ID}`);
  }
  return product;
}

/**
 * Includes an App Store billing grace period, which both `getAvailablePurchases`
 * and a subscription's own `isActive` field report as expired.
 */
export function hasSubscription() {
  return hasActiveSubscriptions([PRODUCT_ID]);
}

export async function hasPendingPurchase() {
  const purchases = await getAvailablePurchases();
  return purchases.some(({ purchaseState }) => purchaseState === 'pending');
}

/** The outcome arrives through the library's purchase listeners, not through the promise. */
export function openPurchaseSheet(product) {
  // `displayPrice` is the base plan's price, so only the base plan is bought.
  const subscriptionOffers = product.subscriptionOffers
    ?.filter(offer => offer.id === offer.basePlanIdAndroid)
    .slice(0, 1)
    .map(offer => ({ sku: PRODUCT_ID, offerToken: offer.offerTokenAndroid }));
  return requestPurchase({
    type: 'subs',
    request: {
      apple: { sku: PRODUCT_ID },
      google: { skus: [PRODUCT_ID], subscriptionOffers },
    },
  });
}

/** Google Play refunds a purchase that is not acknowledged within three days. */
export async function acknowledgePurchase(purchase) {
  try {
    await finishTransaction({ purchase, isConsumable: false });
  } catch {
    // The user has paid regardless, and acknowledgeUnfinishedPurchases retries.
  }
}

export async function acknowledgeUnfinishedPurchases() {
  const listPurchases =
    Platform.OS === 'ios' ? getPendingTransactionsIOS : getAvailablePurchases;
  // Every status check calls this function, so a failed listing is retried.
  const purchases = await listPurchases().catch(() => []);
  purchases
    .filter(
      ({ purchaseState, isAcknowledgedAndroid }) =>
        purchaseState === 'purchased' && !isAcknowledgedAndroid,
    )
    .forEach(acknowledgePurchase);
}
