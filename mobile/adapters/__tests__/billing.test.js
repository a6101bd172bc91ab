import { requireOptionalNativeModule } from 'expo';
import { openURL } from 'expo-linking';
import { AppState, Platform } from 'react-native';

import billing from '../billing';

jest.mock('expo', () => ({ requireOptionalNativeModule: jest.fn() }));
jest.mock('expo-linking', () => ({ openURL: jest.fn(async () => true) }));
jest.mock('expo-constants', () => ({ expoConfig: { android: { package: 'br.com.guidao.app' } } }));

const PRODUCT = { productId: 'premium_monthly', accountId: 'user-1' };
const STORE = Platform.select({ ios: 'apple', android: 'google' });

test('without the native module there is no plan and nothing to restore', async () => {
  requireOptionalNativeModule.mockReturnValue(null);
  expect([await billing.getPlan(PRODUCT), await billing.restore(PRODUCT)]).toEqual([null, null]);
});

test("the plan has the store's price", async () => {
  requireOptionalNativeModule.mockReturnValue({
    getProduct: async () => ({ displayPrice: 'R$ 19,90' }),
  });
  expect(await billing.getPlan(PRODUCT)).toEqual({ store: STORE, priceText: 'R$ 19,90' });
});

test('a purchase is bound to the account', async () => {
  const purchase = jest.fn(async () => 'receipt-1');
  requireOptionalNativeModule.mockReturnValue({ purchase });
  expect(await billing.purchase(PRODUCT)).toEqual({ store: STORE, receipt: 'receipt-1' });
  expect(purchase).toHaveBeenCalledWith('premium_monthly', 'user-1');
});

test("manage opens the store's page and resolves on return", async () => {
  const remove = jest.fn();
  jest.spyOn(AppState, 'addEventListener').mockImplementationOnce((_name, listener) => {
    Promise.resolve('active').then(listener);
    return { remove };
  });
  await billing.manage(PRODUCT);
  expect(openURL).toHaveBeenCalledWith(
    Platform.select({
      ios: 'https://apps.apple.com/account/subscriptions',
      android:
        'https://play.google.com/store/account/subscriptions?sku=premium_monthly&package=br.com.guidao.app',
    }),
  );
  expect(remove).toHaveBeenCalled();
});
