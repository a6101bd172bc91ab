import { screen } from '@testing-library/react-native';

import { buildGarageApi } from '../../../../test/garageFixtures';
import { respondWithError } from '../../../../test/mockApi';
import renderScreen, { tap } from '../../../../test/renderScreen';
import { UPGRADE_RESULT } from '../../../../test/travelFixtures';
import buildMarketplaceLinks from '../marketplaces';
import UpgradeIdeasScreen from '../UpgradeIdeasScreen';

const READ = 'GET /bikes/{bikeId}/upgrade-ideas';
const GENERATE = 'POST /bikes/{bikeId}/upgrade-ideas';
const NO_IDEAS = { result: null, requestsLeft: 10, dailyLimit: 10 };
const IDEAS = { result: UPGRADE_RESULT, requestsLeft: 9, dailyLimit: 10 };

function renderIdeas(handlers) {
  const api = { ...buildGarageApi(), [READ]: IDEAS, [GENERATE]: IDEAS, ...handlers };
  return renderScreen(UpgradeIdeasScreen, { api, params: { bikeId: 'bike-1' } });
}

test('the request carries the budget, the riding style and the language', async () => {
  const { api } = await renderIdeas({ [READ]: NO_IDEAS });
  await tap(/^Budget per item/);
  await tap('Above R$ 3.000');
  await tap(/^How you ride/);
  await tap('Off-road');
  await tap('Get ideas');
  expect(api.listBodies(GENERATE)).toEqual([
    { budgetBand: 'above_3000', ridingStyle: 'off_road', language: 'en' },
  ]);
});

test.each(['Top case', 'AI-generated', '9 of 10 requests left today'])(
  'the last result shows %p',
  async (text) => {
    await renderIdeas();
    expect(await screen.findByText(text)).toBeOnTheScreen();
  },
);

test('a marketplace link opens in the browser', async () => {
  const { adapters } = await renderIdeas();
  await tap('Search for Top case on OLX', 'link');
  expect(adapters.links.openInBrowser).toHaveBeenCalledWith(
    'https://www.olx.com.br/brasil?q=ba%C3%BA%20cg',
  );
});

test('a failure is reported and keeps the last result', async () => {
  await renderIdeas({ [GENERATE]: respondWithError(503, 'suggestions_unavailable') });
  await tap('Get new ideas');
  await screen.findByText('Suggestions unavailable, try later');
  expect(screen.getByText('Top case')).toBeOnTheScreen();
});

test('a used quota disables the request', async () => {
  await renderIdeas({ [READ]: { ...IDEAS, requestsLeft: 0 } });
  expect(await screen.findByRole('button', { name: 'Get new ideas' })).toBeDisabled();
});

test('an unconfigured model disables the feature', async () => {
  await renderIdeas({ 'GET /config': { hasUpgradeIdeas: false } });
  await screen.findByText('New ideas are turned off');
  expect(screen.queryByRole('button', { name: /^Get/ })).toBeNull();
});

test('URL syntax in a search query stays text', () => {
  expect(buildMarketplaceLinks('../Pneu 90/90&x=#á').map((link) => link.url)).toEqual([
    'https://lista.mercadolivre.com.br/pneu-90-90-x-%C3%A1',
    'https://www.olx.com.br/brasil?q=..%2FPneu%2090%2F90%26x%3D%23%C3%A1',
    'https://shopee.com.br/search?keyword=..%2FPneu%2090%2F90%26x%3D%23%C3%A1',
    'https://www.amazon.com.br/s?k=..%2FPneu%2090%2F90%26x%3D%23%C3%A1',
  ]);
});
