export const STORE_MODES = [
  'normal',
  'cancel',
  'pending',
  'refuse',
  'hang',
  'offline',
];

const PERSISTENCE_KEY = 'billing';
const INITIAL_STATE = {
  storeMode: 'normal',
  isSubscribed: false,
  hasPendingPurchase: false,
};
const STORE_TIMEOUT_MS = 15000;

/**
 * A local app store. The modes cancel, pending and refuse decide the outcome of
 * `purchase`; hang and offline fail every call, after `timeoutMs` or at once.
 */
export function createBillingStandIn({
  persistence,
  timeoutMs = STORE_TIMEOUT_MS,
}) {
  const listeners = new Set();
  const readState = () =>
    persistence.readValue(PERSISTENCE_KEY) ?? INITIAL_STATE;
  const updateState = changes =>
    persistence.writeValue(PERSISTENCE_KEY, { ...readState(), ...changes });

  async function queryStore() {
    const state = readState();
    if (state.storeMode === 'offline') {
      throw new Error('The store is unreachable');
    }
    if (state.storeMode === 'hang') {
      await new Promise(resolve => setTimeout(resolve, timeoutMs));
      throw new Error(`The store did not respond within ${timeoutMs} ms`);
    }
    return state;
  }

  async function isActive() {
    return (await queryStore()).isSubscribed;
  }

  return {
    async getPlan() {
      await queryStore();
      return { displayPrice: '€1.99' };
    },
    async purchase() {
      const { storeMode, isSubscribed } = await queryStore();
      if (isSubscribed || storeMode === 'normal') {
        updateState({ isSubscribed: true, hasPendingPurchase: false });
        return 'purchased';
      }
      if (storeMode === 'pending') {
        updateState({ hasPendingPurchase: true });
        return 'pending';
      }
      if (storeMode === 'cancel') {
        return 'cancelled';
      }
      throw new Error('The store refused the purchase');
    },
    restore: isActive,
    isActive,
    manageUrl: () => 'https://store.example/subscriptions',
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },

    setSubscribed: isSubscribed => updateState({ isSubscribed }),
    isSubscribed: () => readState().isSubscribed,
    getStoreMode: () => readState().storeMode,
    setStoreMode(storeMode) {
      if (!STORE_MODES.includes(storeMode)) {
        throw new RangeError(
          `storeMode must be one of ${STORE_MODES}: ${storeMode}`,
        );
      }
      updateState({ storeMode });
    },
    approvePendingPurchase() {
      if (readState().hasPendingPurchase) {
        updateState({ isSubscribed: true, hasPendingPurchase: false });
        listeners.forEach(listener => listener());
      }
    },
  };
}
