const PRODUCT_ID = 'dawnate_plus_monthly';

const GOOGLE_PLAY_OFFERS = [
  {
    id: 'trial',
    basePlanIdAndroid: 'monthly',
    offerTokenAndroid: 'trial-token',
  },
  {
    id: 'monthly',
    basePlanIdAndroid: 'monthly',
    offerTokenAndroid: 'base-plan-token',
  },
];

/** A product as react-native-iap's native module returns it. */
export function createNativeProduct(platform) {
  return {
    id: PRODUCT_ID,
    title: 'Dawnate Plus',
    description: 'Monthly',
    type: 'subs',
    platform,
    displayPrice: '€1.99',
    subscriptionOffers:
      platform === 'android' ? JSON.stringify(GOOGLE_PLAY_OFFERS) : null,
  };
}

/** A purchase as react-native-iap's native module returns it. */
export function createNativePurchase(
  platform,
  { purchaseState, isAcknowledged },
) {
  return {
    id: 'transaction-1',
    transactionId: 'transaction-1',
    purchaseToken: 'token-1',
    productId: PRODUCT_ID,
    transactionDate: 0,
    store: platform === 'ios' ? 'apple' : 'google',
    quantity: 1,
    isAutoRenewing: true,
    purchaseState,
    isAcknowledgedAndroid: platform === 'android' ? isAcknowledged : null,
  };
}
