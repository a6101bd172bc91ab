import { screen } from '@testing-library/react-native';

import { buildPage, failToConnect, respondWithError } from '../../../../test/mockApi';
import { INSTANT } from '../../../../test/passportFixtures';
import renderScreen, { tap } from '../../../../test/renderScreen';
import SubscriptionScreen from '../SubscriptionScreen';
import UsedBenefitsScreen from '../UsedBenefitsScreen';

const SUBSCRIPTIONS = {
  none: { subscriptionStatus: 'none', subscribedUntil: null, autoRenew: false },
  active: { subscriptionStatus: 'active', subscribedUntil: INSTANT, autoRenew: true },
  ending: { subscriptionStatus: 'active', subscribedUntil: INSTANT, autoRenew: false },
  past_due: { subscriptionStatus: 'past_due', subscribedUntil: INSTANT, autoRenew: true },
  canceled: { subscriptionStatus: 'canceled', subscribedUntil: INSTANT, autoRenew: false },
};

function renderSubscription({ state = 'none', api, billing = {} } = {}) {
  let subscription = SUBSCRIPTIONS[state];
  return renderScreen(SubscriptionScreen, {
    adapters: { billing },
    api: {
      'GET /billing/plan': { productId: 'premium_monthly', priceBRL: '19.90', stores: ['fake'] },
      'GET /billing/subscription': () => subscription,
      'POST /billing/verify'({ body }) {
        subscription = SUBSCRIPTIONS[body.receipt.split(':')[1]];
        return subscription;
      },
      ...api,
    },
  });
}

test.each([
  ['none', 'R$ 19,90', 'Subscribe'],
  ['active', 'Renews on 15/06/2026.', 'Manage in the store'],
  ['ending', 'Premium until 15/06/2026', 'Manage in the store'],
  ['past_due', 'Benefits paused', 'Update payment'],
  ['canceled', 'Start saving again', 'Subscribe'],
])('state %s shows "%s" and offers "%s"', async (state, text, action) => {
  await renderSubscription({ state });
  expect(await screen.findByRole('button', { name: action })).toBeOnTheScreen();
  expect(screen.getByText(text)).toBeOnTheScreen();
});

test("the store's price replaces the server's", async () => {
  const getPlan = async () => ({ store: 'fake', priceText: 'R$ 21,90' });
  await renderSubscription({ billing: { getPlan } });
  expect(await screen.findByText('R$ 21,90')).toBeOnTheScreen();
});

test.each([
  ['the build has no store', null],
  ['the server cannot verify the store', { store: 'apple' }],
])('purchases are unavailable when %s', async (_case, storePlan) => {
  await renderSubscription({ billing: { getPlan: async () => storePlan } });
  expect(await screen.findByText('Purchases are unavailable in this build.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Subscribe' })).toBeNull();
});

test('a purchase activates the subscription', async () => {
  await renderSubscription();
  await tap('Subscribe');
  expect(await screen.findByText('You are Premium')).toBeOnTheScreen();
});

test('closing the store sheet verifies nothing', async () => {
  const { api } = await renderSubscription({ billing: { purchase: async () => null } });
  await tap('Subscribe');
  expect(api.listRequests('POST /billing/verify')).toEqual([]);
});

test('the store is not asked to charge while the server is unreachable', async () => {
  const { api, adapters } = await renderSubscription();
  await screen.findByRole('button', { name: 'Subscribe' });
  api.handlers['GET /billing/subscription'] = failToConnect;
  await tap('Subscribe');
  expect(adapters.billing.purchase).not.toHaveBeenCalled();
});

test('a failed verification is retried without a second purchase', async () => {
  const { api, adapters } = await renderSubscription({
    api: { 'POST /billing/verify': failToConnect },
  });
  await tap('Subscribe');
  await tap('Activate subscription');
  expect(api.listRequests('POST /billing/verify')).toHaveLength(2);
  expect(adapters.billing.purchase).toHaveBeenCalledTimes(1);
});

test('a pending payment is explained', async () => {
  const purchase = () => Promise.reject({ code: 'purchase_pending' });
  await renderSubscription({ billing: { purchase } });
  await tap('Subscribe');
  expect(await screen.findByText(/The payment is pending/)).toBeOnTheScreen();
});

test('Restore without a purchase says so', async () => {
  await renderSubscription();
  await tap('Restore purchase');
  expect(await screen.findByText(/has no active subscription/)).toBeOnTheScreen();
});

test('Restore explains a receipt of another account', async () => {
  await renderSubscription({
    billing: { restore: async () => ({ store: 'fake', receipt: 'user-2:active' }) },
    api: { 'POST /billing/verify': respondWithError(409, 'receipt_of_another_account') },
  });
  await tap('Restore purchase');
  expect(await screen.findByText(/belongs to another/)).toBeOnTheScreen();
});

test('a cancellation in the store shows on return', async () => {
  await renderSubscription({ state: 'active' });
  await tap('Manage in the store');
  expect(await screen.findByText('Not renewing')).toBeOnTheScreen();
});

test('used benefits show the partner and the total saved', async () => {
  const benefit = { id: 'use-1', date: '2026-06-15', partnerName: 'Oficina', discountBRL: null };
  await renderScreen(UsedBenefitsScreen, {
    api: {
      'GET /billing/benefits': buildPage([benefit]),
      'GET /billing/benefits/totals': { useCount: 2, discountBRL: '60.50' },
    },
  });
  expect(await screen.findByText('Oficina')).toBeOnTheScreen();
  expect(await screen.findByText('R$ 60,50')).toBeOnTheScreen();
});
