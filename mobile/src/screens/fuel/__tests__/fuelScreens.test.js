import { screen } from '@testing-library/react-native';

import { buildCosts, buildFill } from '../../../../test/costFixtures';
import { buildGarageApi } from '../../../../test/garageFixtures';
import { buildPage, failToConnect, respondWithError } from '../../../../test/mockApi';
import { OFFLINE } from '../../../../test/offlineFixtures';
import renderScreen, {
  fillField,
  PREVIOUS_SCREEN,
  renderApp,
  tap,
} from '../../../../test/renderScreen';
import FuelFormScreen from '../FuelFormScreen';
import FuelLogScreen from '../FuelLogScreen';

const LIST_FILLS = 'GET /bikes/{bikeId}/fills';
const CREATE_FILL = 'POST /bikes/{bikeId}/fills';
const UPDATE_FILL = 'PATCH /fills/{fillId}';
const DELETE_FILL = 'DELETE /fills/{fillId}';

function buildApi(handlers) {
  return {
    ...buildGarageApi(),
    'GET /bikes/{bikeId}/costs': buildCosts(),
    [LIST_FILLS]: buildPage([]),
    [CREATE_FILL]: buildFill(),
    ...handlers,
  };
}

function renderForBike(ScreenComponent, handlers, params) {
  const api = buildApi(handlers);
  return renderScreen(ScreenComponent, { api, params: { bikeId: 'bike-1', ...params } });
}

async function submitFill(litres = '7,5') {
  await fillField('Km on the odometer', '12.300');
  await fillField('Litres', litres);
  await fillField('Total paid', '45');
  await tap('Save');
}

describe('fuel form', () => {
  test('a new fill is a full tank of gasoline today', async () => {
    const { api } = await renderForBike(FuelFormScreen);
    await submitFill();
    expect(api.listBodies(CREATE_FILL)).toEqual([
      {
        id: expect.any(String),
        date: '2026-06-15',
        km: 12_300,
        litres: '7.500',
        totalBRL: '45.00',
        fuelType: 'gasoline',
        isFullTank: true,
        followsMissedFill: false,
      },
    ]);
  });

  test('the fuel and tank choices are sent', async () => {
    const { api } = await renderForBike(FuelFormScreen);
    await tap('Ethanol', 'tab');
    await tap('I filled the tank', 'switch');
    await tap('I missed the previous one', 'switch');
    await submitFill();
    expect(api.listBodies(CREATE_FILL)).toMatchObject([
      { fuelType: 'ethanol', isFullTank: false, followsMissedFill: true },
    ]);
  });

  test('the confirmation states the consumption', async () => {
    await renderForBike(FuelFormScreen);
    await submitFill();
    expect(await screen.findByText('Saved. This tank did 35,0 km/L.')).toBeOnTheScreen();
  });

  test.each(['0', '100,1'])('%s litres is a field error', async (litres) => {
    await renderForBike(FuelFormScreen);
    await submitFill(litres);
    expect(await screen.findByText('Use more than 0 and up to 100 litres')).toBeOnTheScreen();
  });

  test('a km conflict names the fill', async () => {
    const refusal = respondWithError(422, 'km_lower_than_fill', { date: '2026-06-01' });
    await renderForBike(FuelFormScreen, { [CREATE_FILL]: refusal });
    await submitFill();
    expect(await screen.findByText('Km lower than the fill-up on 01/06/2026')).toBeOnTheScreen();
  });

  test('an edit updates the stored fill', async () => {
    const fill = buildFill();
    const { api } = await renderForBike(FuelFormScreen, { [UPDATE_FILL]: fill }, { fill });
    await fillField('Litres', '8');
    await tap('Save');
    expect(api.listBodies(UPDATE_FILL)).toMatchObject([{ km: 12_000, litres: '8.000' }]);
  });

  test('a confirmed deletion closes the form', async () => {
    const params = { fill: buildFill() };
    const { destinations } = await renderForBike(FuelFormScreen, { [DELETE_FILL]: null }, params);
    await tap('Delete fill-up');
    await tap('Delete');
    expect(destinations).toEqual([PREVIOUS_SCREEN]);
  });

  test('a deletion closes an edited form without the discard question', async () => {
    const params = { fill: buildFill() };
    const { destinations } = await renderForBike(FuelFormScreen, { [DELETE_FILL]: null }, params);
    await fillField('Litres', '8');
    await tap('Delete fill-up');
    await tap('Delete');
    expect(destinations).toEqual([PREVIOUS_SCREEN]);
  });
});

describe('fuel log', () => {
  test('a fill shows its consumption', async () => {
    await renderForBike(FuelLogScreen, {
      [LIST_FILLS]: buildPage([buildFill({ kmPerLitre: 31.26 })]),
    });
    expect(await screen.findByText('31,3 km/L')).toBeOnTheScreen();
  });

  test('an empty log says how to start', async () => {
    await renderForBike(FuelLogScreen);
    expect(await screen.findByText(/^Fill the tank and log it/)).toBeOnTheScreen();
  });

  test('a failed load offers a retry', async () => {
    await renderForBike(FuelLogScreen, { [LIST_FILLS]: respondWithError(400, 'internal_error') });
    expect(await screen.findByRole('button', { name: 'Try again' })).toBeOnTheScreen();
  });
});

test('a fill saved offline raises the km in the garage', async () => {
  await renderApp({ api: buildApi({ [CREATE_FILL]: failToConnect }), adapters: OFFLINE });
  await tap('Refuel');
  await submitFill();
  expect(await screen.findByText(/^12\.300\skm/)).toBeOnTheScreen();
});
