const QUERY_TIMEOUT_MS = 15_000;
const STORE_METHODS = ['getPlan', 'purchase', 'restore', 'isActive'];

/** `setUp` returns `{ billing, store }`, where `store` has the stand-in's controls. */
export function describeBillingContract(name, setUp) {
  describe(`billing contract: ${name}`, () => {
    let billing;
    let store;

    beforeEach(() => {
      jest.useFakeTimers();
      ({ billing, store } = setUp());
    });

    test("the plan has the store's price", async () => {
      expect(await billing.getPlan()).toEqual({ displayPrice: '€1.99' });
    });

    test('the subscription is managed at an HTTPS URL', () => {
      expect(billing.manageUrl()).toMatch(/^https:\/\/.+\/subscriptions$/);
    });

    test('a new user is not subscribed', async () => {
      expect(await billing.isActive()).toBe(false);
    });

    test('a purchase activates the subscription', async () => {
      expect(await billing.purchase()).toBe('purchased');
      expect(await billing.isActive()).toBe(true);
    });

    test.each([
      ['cancelled', 'cancel'],
      ['pending', 'pending'],
    ])('a %s purchase grants nothing', async (expectedOutcome, storeMode) => {
      store.setStoreMode(storeMode);

      expect(await billing.purchase()).toBe(expectedOutcome);
      expect(await billing.isActive()).toBe(false);
    });

    test('a refused purchase rejects and grants nothing', async () => {
      store.setStoreMode('refuse');

      await expect(billing.purchase()).rejects.toThrow();
      expect(await billing.isActive()).toBe(false);
    });

    test('a cancelled purchase can be retried', async () => {
      store.setStoreMode('cancel');
      await billing.purchase();
      store.setStoreMode('normal');

      expect(await billing.purchase()).toBe('purchased');
    });

    test('a subscription that is already owned counts as purchased', async () => {
      store.setSubscribed(true);
      store.setStoreMode('refuse');

      expect(await billing.purchase()).toBe('purchased');
    });

    test('approving a pending purchase notifies current listeners only', async () => {
      const listener = jest.fn();
      const removedListener = jest.fn();
      billing.subscribe(listener);
      billing.subscribe(removedListener)();
      store.setStoreMode('pending');
      await billing.purchase();

      store.approvePendingPurchase();

      expect(listener).toHaveBeenCalledTimes(1);
      expect(removedListener).not.toHaveBeenCalled();
      expect(await billing.isActive()).toBe(true);
    });

    test('a purchase that completes at once notifies no listener', async () => {
      const listener = jest.fn();
      billing.subscribe(listener);

      await billing.purchase();

      expect(listener).not.toHaveBeenCalled();
    });

    test.each([true, false])(
      'restore resolves to the subscription status %s',
      async isSubscribed => {
        store.setSubscribed(isSubscribed);

        expect(await billing.restore()).toBe(isSubscribed);
      },
    );

    test('an expired subscription is reported as inactive', async () => {
      await billing.purchase();
      store.setSubscribed(false);

      expect(await billing.isActive()).toBe(false);
    });

    test.each(STORE_METHODS)(
      '%s rejects offline at launch instead of reporting a lapse',
      async method => {
        store.setSubscribed(true);
        store.setStoreMode('offline');

        await expect(billing[method]()).rejects.toThrow();
      },
    );

    test.each(STORE_METHODS)(
      '%s times out if the store hangs',
      async method => {
        store.setStoreMode('hang');

        const assertion = expect(billing[method]()).rejects.toThrow();
        await jest.advanceTimersByTimeAsync(QUERY_TIMEOUT_MS);

        await assertion;
      },
    );

    test.each(['offline', 'hang'])(
      'the status is readable again after the %s mode ends',
      async storeMode => {
        store.setSubscribed(true);
        store.setStoreMode(storeMode);
        await Promise.allSettled([
          billing.isActive(),
          jest.advanceTimersByTimeAsync(QUERY_TIMEOUT_MS),
        ]);
        store.setStoreMode('normal');

        expect(await billing.isActive()).toBe(true);
      },
    );
  });
}
