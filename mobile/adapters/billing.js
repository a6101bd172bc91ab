import { requireOptionalNativeModule } from 'expo';
import Constants from 'expo-constants';
import * as Linking from 'expo-linking';
import { AppState, Platform } from 'react-native';

// docs/subscription.md holds the contract of the optional native module StoreBilling.

function findNativeModule() {
  return requireOptionalNativeModule('StoreBilling');
}

function getStore() {
  return Platform.OS === 'ios' ? 'apple' : 'google';
}

function buildProof(receipt) {
  return receipt ? { store: getStore(), receipt } : null;
}

function buildManagementUrl(productId) {
  if (Platform.OS === 'ios') return 'https://apps.apple.com/account/subscriptions';
  const sku = encodeURIComponent(productId);
  const packageName = encodeURIComponent(Constants.expoConfig.android.package);
  return `https://play.google.com/store/account/subscriptions?sku=${sku}&package=${packageName}`;
}

function waitForForeground() {
  return new Promise((resolve) => {
    const subscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') return;
      subscription.remove();
      resolve();
    });
  });
}

/** Each function takes `{ productId, accountId }`. A proof is the body of POST /billing/verify. */
export default {
  /** Resolves to `{ store, priceText }`, or null when this build cannot sell the product. */
  async getPlan({ productId }) {
    const product = await findNativeModule()?.getProduct(productId);
    return product ? { store: getStore(), priceText: product.displayPrice } : null;
  },

  /** Resolves to a proof, or null when the user closes the store's sheet. */
  async purchase({ productId, accountId }) {
    return buildProof(await findNativeModule().purchase(productId, accountId));
  },

  /** Resolves to the proof of the store account's subscription, or null. It shows no prompt. */
  async restore({ productId }) {
    return buildProof(await findNativeModule()?.getCurrentReceipt(productId));
  },

  /** Opens the store's subscription page, and resolves when the user is back in the app. */
  async manage({ productId }) {
    await Linking.openURL(buildManagementUrl(productId));
    await waitForForeground();
  },
};
