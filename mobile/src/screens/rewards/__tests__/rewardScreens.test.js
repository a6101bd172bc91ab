import { screen } from '@testing-library/react-native';

import { buildPage, failToConnect, respondWithError } from '../../../../test/mockApi';
import {
  buildPassport,
  buildPassportApi,
  buildRedemption,
  buildReward,
  INSTANT,
} from '../../../../test/passportFixtures';
import renderScreen, { fillField, tap } from '../../../../test/renderScreen';
import RedemptionScreen from '../RedemptionScreen';
import RewardCodeScreen from '../RewardCodeScreen';
import RewardFormScreen from '../RewardFormScreen';
import RewardsScreen from '../RewardsScreen';

describe('catalogue', () => {
  async function redeem(handlers) {
    const result = await renderScreen(RewardsScreen, {
      api: { ...buildPassportApi(), ...handlers },
    });
    await tap('Redeem Lavagem');
    await tap('Confirm redemption');
    return result;
  }

  test('an empty catalogue says so', async () => {
    await renderScreen(RewardsScreen, {
      api: { ...buildPassportApi(), 'GET /rewards': buildPage([]) },
    });
    expect(await screen.findByText('No rewards for now')).toBeOnTheScreen();
  });

  test('a redemption opens its code', async () => {
    const { destinations } = await redeem();
    expect(destinations).toEqual([
      { name: 'Redemption', params: { redemptionId: 'redemption-1' } },
    ]);
  });

  test.each([
    [{ cost: 941 }, 'You need 1 more point for this reward.'],
    [{ minimumLevel: 4 }, 'This reward unlocks at level 4.'],
    [{ stock: 0 }, 'This reward has sold out.'],
  ])('a reward with %j cannot be confirmed', async (reward, explanation) => {
    await renderScreen(RewardsScreen, { api: buildPassportApi({ reward }) });
    await tap(/Lavagem/);
    expect(screen.getByText(explanation)).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm redemption' })).toBeDisabled();
  });

  test("the server's refusal is shown", async () => {
    await redeem({ 'POST /redemptions': respondWithError(409, 'reward_out_of_stock') });
    expect(await screen.findByText('This reward has sold out.')).toBeOnTheScreen();
  });

  test('a retry after a lost response repeats the id, although the balance fell', async () => {
    let points = 940;
    const { api } = await redeem({
      'GET /passport': () => buildPassport({ points }),
      'POST /redemptions'() {
        points = 0;
        return failToConnect();
      },
    });
    await screen.findByText('0 points');
    await tap('Confirm redemption');
    const [first, second] = api.listBodies('POST /redemptions');
    expect(second).toEqual(first);
  });
});

test('a used code shows its date and no instructions', async () => {
  await renderScreen(RedemptionScreen, {
    params: { redemptionId: 'redemption-1' },
    api: { 'GET /redemptions/{redemptionId}': buildRedemption({ usedAt: INSTANT }) },
  });
  expect(await screen.findByText('Used on 15/06/2026')).toBeOnTheScreen();
  expect(screen.queryByText(/Show this code/)).toBeNull();
});

describe('code validation', () => {
  async function checkCode(api, code = 'abcd 2345') {
    const result = await renderScreen(RewardCodeScreen, { api });
    await fillField('Reward code', code);
    await tap('Check code');
    return result;
  }

  test('a short code is a field error', async () => {
    await checkCode({}, 'abc');
    expect(screen.getByText('The code has 8 letters and digits')).toBeOnTheScreen();
  });

  test('an unknown code is a field error', async () => {
    await checkCode({ 'GET /reward-codes/{code}': respondWithError(404, 'reward_code_unknown') });
    expect(await screen.findByText(/Code not found/)).toBeOnTheScreen();
  });

  test('staff mark a code as used', async () => {
    await checkCode({
      'GET /reward-codes/{code}': buildRedemption(),
      'POST /reward-codes/{code}/use': buildRedemption({ usedAt: INSTANT }),
    });
    await tap('Mark as used');
    expect(screen.getByText('Code validated')).toBeOnTheScreen();
  });

  test('a code used since the lookup is refused', async () => {
    const { api } = await checkCode({
      'GET /reward-codes/{code}': buildRedemption(),
      'POST /reward-codes/{code}/use': respondWithError(409, 'reward_code_used'),
    });
    api.handlers['GET /reward-codes/{code}'] = buildRedemption({ usedAt: INSTANT });
    await tap('Mark as used');
    expect(screen.getByText('This code was already used')).toBeOnTheScreen();
  });

  test.each([
    [true, 'Code validated'],
    [false, 'This code was already used'],
  ])('a retry after a lost response with isUsedHere=%s shows "%s"', async (isUsedHere, text) => {
    const { api } = await checkCode({
      'GET /reward-codes/{code}': buildRedemption(),
      'POST /reward-codes/{code}/use': failToConnect,
    });
    await tap('Mark as used');
    api.handlers['POST /reward-codes/{code}/use'] = respondWithError(409, 'reward_code_used');
    api.handlers['GET /reward-codes/{code}'] = buildRedemption({ usedAt: INSTANT, isUsedHere });
    await tap('Mark as used');
    expect(screen.getByText(text)).toBeOnTheScreen();
  });
});

describe('editor', () => {
  const PATCH_ROUTE = 'PATCH /operator/rewards/{rewardId}';
  const renderEditor = () =>
    renderScreen(RewardFormScreen, {
      params: { reward: buildReward() },
      api: { [PATCH_ROUTE]: buildReward() },
    });

  test('a new reward is sent with parsed numbers', async () => {
    const { api } = await renderScreen(RewardFormScreen, {
      api: { 'POST /operator/rewards': buildReward() },
    });
    await fillField('Name', 'Viseira');
    await fillField('Cost in points', '2.000');
    await fillField('Stock', '0');
    await tap('Save');
    expect(api.listBodies('POST /operator/rewards')).toMatchObject([
      { title: 'Viseira', cost: 2000, stock: 0, partnerId: null },
    ]);
  });

  test('an edit sends only the changed fields', async () => {
    const { api } = await renderEditor();
    await fillField('Cost in points', '500');
    await tap('Save');
    expect(api.listBodies(PATCH_ROUTE)).toEqual([{ cost: 500 }]);
  });

  test('retirement waits for the confirmation', async () => {
    const { api } = await renderEditor();
    await tap('Retire from the catalogue');
    expect(api.listBodies(PATCH_ROUTE)).toEqual([]);
    await tap('Retire');
    expect(api.listBodies(PATCH_ROUTE)).toEqual([{ isRetired: true }]);
  });
});
