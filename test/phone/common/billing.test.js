import { createBillingStandIn } from '../../../dev/standIns/billing.js';
import { createMemoryPersistence } from '../../../dev/standIns/persistence.js';
import { describeBillingContract } from '../../contracts/billing.js';
import { setUpBilling } from '../fakes/billing.js';

const SHEET_TIMEOUT_MS = 300_000;

describeBillingContract('stand-in', () => {
  const billing = createBillingStandIn({
    persistence: createMemoryPersistence(),
  });
  return { billing, store: billing };
});

describeBillingContract('react-native-iap', setUpBilling);

describe('billing on react-native-iap', () => {
  let billing;
  let store;
  let nativeModule;

  beforeEach(() => {
    jest.useFakeTimers();
    // The library logs each failure that these tests inject.
    jest.spyOn(console, 'error').mockImplementation(() => {});
    ({ billing, store } = setUpBilling());
    ({ nativeModule } = store);
  });

  test('creating the service and subscribing make no native call', () => {
    billing.subscribe(jest.fn());

    expect(
      Object.values(nativeModule).flatMap(method => method.mock.calls),
    ).toEqual([]);
  });

  test('a completed purchase is acknowledged', async () => {
    await billing.purchase();

    expect(store.state.isAcknowledged).toBe(true);
  });

  test('a pending purchase is not acknowledged', async () => {
    store.setStoreMode('pending');

    await billing.purchase();
    await billing.isActive();
    await jest.runAllTimersAsync();

    expect(nativeModule.finishTransaction).not.toHaveBeenCalled();
  });

  test('a failed acknowledgement does not fail the purchase', async () => {
    nativeModule.finishTransaction.mockRejectedValue(
      new Error('Service error'),
    );

    expect(await billing.purchase()).toBe('purchased');
  });

  test('status checks acknowledge an unfinished purchase once', async () => {
    store.setSubscribed(true);

    await billing.isActive();
    await jest.runAllTimersAsync();
    await billing.isActive();
    await jest.runAllTimersAsync();

    expect(store.state.isAcknowledged).toBe(true);
    expect(nativeModule.finishTransaction).toHaveBeenCalledTimes(1);
  });

  test('concurrent purchase calls open one purchase sheet', async () => {
    const outcomes = await Promise.all([
      billing.purchase(),
      billing.purchase(),
    ]);

    expect(outcomes).toEqual(['purchased', 'purchased']);
    expect(nativeModule.requestPurchase).toHaveBeenCalledTimes(1);
  });

  test('a subscriber is never shown the purchase sheet', async () => {
    store.setSubscribed(true);

    await billing.purchase();

    expect(nativeModule.requestPurchase).not.toHaveBeenCalled();
  });

  test('an already-owned error counts as purchased once the store confirms it', async () => {
    nativeModule.requestPurchase.mockImplementation(async () => {
      store.setSubscribed(true);
      store.emitError('already-owned');
    });

    expect(await billing.purchase()).toBe('purchased');
  });

  test('an already-owned error rejects if no subscription is active', async () => {
    nativeModule.requestPurchase.mockImplementation(async () =>
      store.emitError('already-owned'),
    );

    await expect(billing.purchase()).rejects.toThrow('already-owned');
  });

  test('a purchase that completes after its timeout notifies listeners', async () => {
    const listener = jest.fn();
    billing.subscribe(listener);
    nativeModule.requestPurchase.mockResolvedValue([]);
    const assertion = expect(billing.purchase()).rejects.toThrow('timed out');
    await jest.advanceTimersByTimeAsync(SHEET_TIMEOUT_MS);
    await assertion;

    store.approvePendingPurchase();

    expect(listener).toHaveBeenCalledTimes(1);
  });

  test('a connection that does not open is not a lapse', async () => {
    nativeModule.initConnection.mockResolvedValue(false);

    await expect(billing.isActive()).rejects.toThrow('could not be opened');
  });

  test('a failed subscription query is not a lapse', async () => {
    nativeModule.getActiveSubscriptions.mockRejectedValue(
      new Error('Service error'),
    );

    await expect(billing.isActive()).rejects.toThrow('Service error');
  });
});

describe("billing offline, answered from the store's cache", () => {
  test('an absent subscription is not a lapse', async () => {
    const { billing } = setUpBilling({ isOnline: false });

    await expect(billing.isActive()).rejects.toThrow('offline');
  });

  test('a cached subscription is active', async () => {
    const { billing, store } = setUpBilling({ isOnline: false });
    store.setSubscribed(true);

    expect(await billing.isActive()).toBe(true);
  });
});
