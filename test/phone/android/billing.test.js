import { setUpBilling } from '../fakes/billing.js';

test("a purchase carries the base plan's offer token", async () => {
  const { billing, store } = setUpBilling();

  await billing.purchase();

  expect(store.nativeModule.requestPurchase).toHaveBeenCalledWith({
    type: 'subs',
    google: {
      skus: ['dawnate_plus_monthly'],
      subscriptionOffers: [
        { sku: 'dawnate_plus_monthly', offerToken: 'base-plan-token' },
      ],
    },
  });
});

test('an already-owned error for an unpaid purchase stays pending', async () => {
  const { billing, store } = setUpBilling();
  store.setStoreMode('pending');
  await billing.purchase();
  store.nativeModule.requestPurchase.mockImplementation(async () =>
    store.emitError('already-owned'),
  );

  expect(await billing.purchase()).toBe('pending');
});

test('the subscription is managed in Google Play', () => {
  expect(setUpBilling().billing.manageUrl()).toContain('//play.google.com/');
});
