import { setUpBilling } from '../fakes/billing.js';

test('a purchase names the product', async () => {
  const { billing, store } = setUpBilling();

  await billing.purchase();

  expect(store.nativeModule.requestPurchase).toHaveBeenCalledWith({
    type: 'subs',
    apple: { sku: 'dawnate_plus_monthly' },
  });
});

test('a subscription in its billing grace period is active', async () => {
  const { billing, store } = setUpBilling();
  store.nativeModule.getActiveSubscriptions.mockResolvedValue([
    {
      productId: 'dawnate_plus_monthly',
      isActive: false,
      renewalInfoIOS: { isInBillingRetry: true },
    },
  ]);

  expect(await billing.isActive()).toBe(true);
});

test('restore finds a subscription that only an App Store sync reveals', async () => {
  const { billing, store } = setUpBilling();
  store.nativeModule.syncIOS.mockImplementation(async () => {
    store.setSubscribed(true);
    return true;
  });

  expect(await billing.restore()).toBe(true);
});

test('the subscription is managed in the App Store', () => {
  expect(setUpBilling().billing.manageUrl()).toContain('//apps.apple.com/');
});
