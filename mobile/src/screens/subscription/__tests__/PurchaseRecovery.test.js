import { screen } from '@testing-library/react-native';

import { respondWithError } from '../../../../test/mockApi';
import { advanceTime, renderApp } from '../../../../test/renderScreen';
import PurchaseRecovery from '../PurchaseRecovery';

const PROOF = { store: 'fake', receipt: 'user-1:active' };
const VERIFY_ROUTE = 'POST /billing/verify';

async function startApp({ subscriptionStatus = 'none', proof = PROOF, api: handlers } = {}) {
  const { api } = await renderApp({
    children: <PurchaseRecovery />,
    adapters: { billing: { restore: async () => proof } },
    api: {
      'GET /billing/plan': { productId: 'premium_monthly' },
      'GET /billing/subscription': { subscriptionStatus },
      [VERIFY_ROUTE]: { subscriptionStatus },
      ...handlers,
    },
  });
  await advanceTime(100);
  await advanceTime(100);
  return api;
}

test('a purchase that the server has not seen is sent once', async () => {
  const api = await startApp();
  expect(api.listBodies(VERIFY_ROUTE)).toEqual([PROOF]);
});

test('an active subscription is not verified again', async () => {
  const api = await startApp({ subscriptionStatus: 'active' });
  expect(api.listBodies(VERIFY_ROUTE)).toEqual([]);
});

test('a store account without a purchase sends nothing', async () => {
  const api = await startApp({ proof: null });
  expect(api.listBodies(VERIFY_ROUTE)).toEqual([]);
});

test('a refused receipt shows no error', async () => {
  const api = await startApp({
    api: { [VERIFY_ROUTE]: respondWithError(409, 'receipt_of_another_account') },
  });
  expect(api.listRequests(VERIFY_ROUTE)).toHaveLength(1);
  expect(screen.queryByText(/belongs to another/)).toBeNull();
});
