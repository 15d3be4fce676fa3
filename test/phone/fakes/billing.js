import { Platform } from 'react-native';
import { createNativeProduct, createNativePurchase } from './billingRecords.js';
import { installFakeNitro } from './nitro.js';

/** Fakes react-native-iap's native module, with the billing stand-in's controls. */
function createFakeStore() {
  const state = {
    storeMode: 'normal',
    purchaseState: null,
    isAcknowledged: false,
  };
  let onPurchaseUpdate;
  let onPurchaseError;

  const getPurchase = () => createNativePurchase(Platform.OS, state);
  const isPurchased = () => state.purchaseState === 'purchased';
  const emitError = code => onPurchaseError({ code, message: code });

  function emitPurchase(purchaseState) {
    state.purchaseState = purchaseState;
    if (purchaseState === 'pending' && Platform.OS === 'ios') {
      emitError('deferred-payment');
    } else {
      onPurchaseUpdate(getPurchase());
    }
  }

  function respond(value) {
    return state.storeMode === 'hang'
      ? new Promise(() => {})
      : Promise.resolve(value);
  }

  // Offline, the worst case is a cache that predates the latest renewal.
  function respondWithList(isListed, item) {
    return respond(isListed && state.storeMode !== 'offline' ? [item] : []);
  }

  const closeSheet = {
    normal: () => emitPurchase('purchased'),
    pending: () => emitPurchase('pending'),
    cancel: () => emitError('user-cancelled'),
    refuse: () => emitError('billing-unavailable'),
  };

  const nativeModule = {
    initConnection: jest.fn(() => respond(true)),
    syncIOS: jest.fn(() => respond(true)),
    addPurchaseUpdatedListener: jest.fn(listener => {
      onPurchaseUpdate = listener;
    }),
    addPurchaseErrorListener: jest.fn(listener => {
      onPurchaseError = listener;
    }),
    fetchProducts: jest.fn((skus, type) => {
      const product = createNativeProduct(Platform.OS);
      return respondWithList(
        skus.includes(product.id) && type === product.type,
        product,
      );
    }),
    getActiveSubscriptions: jest.fn(skus => {
      const purchase = { ...getPurchase(), isActive: true };
      return respondWithList(
        isPurchased() && skus.includes(purchase.productId),
        purchase,
      );
    }),
    getAvailablePurchases: jest.fn(({ android }) =>
      respondWithList(
        android
          ? android.type === 'subs' && state.purchaseState
          : isPurchased(),
        getPurchase(),
      ),
    ),
    getPendingTransactionsIOS: jest.fn(() =>
      respondWithList(isPurchased() && !state.isAcknowledged, getPurchase()),
    ),
    requestPurchase: jest.fn(async () => closeSheet[state.storeMode]()),
    finishTransaction: jest.fn(async ({ ios, android }) => {
      const { id, purchaseToken } = getPurchase();
      state.isAcknowledged = ios
        ? ios.transactionId === id
        : android.purchaseToken === purchaseToken && !android.isConsumable;
      return state.isAcknowledged;
    }),
  };

  return {
    state,
    nativeModule,
    emitError,
    setStoreMode: storeMode => Object.assign(state, { storeMode }),
    setSubscribed: isSubscribed =>
      Object.assign(state, {
        purchaseState: isSubscribed ? 'purchased' : null,
      }),
    approvePendingPurchase: () => emitPurchase('purchased'),
  };
}

/** Creates the real billing service on a fake store. */
export function setUpBilling({ isOnline = true } = {}) {
  const store = createFakeStore();
  const connectivity = {
    subscribe(listener) {
      listener(isOnline);
      return () => {};
    },
  };
  installFakeNitro({ RnIap: store.nativeModule });
  // The library keeps its native module and its listeners in module scope.
  jest.resetModules();
  const { createBilling } = require('../../../src/services/billing.js');
  return { billing: createBilling({ connectivity }), store };
}
