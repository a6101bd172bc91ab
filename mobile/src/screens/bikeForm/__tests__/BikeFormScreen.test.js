import { screen } from '@testing-library/react-native';

import { buildBike, buildGarageApi, buildQuote } from '../../../../test/garageFixtures';
import { buildPage, respondWithError } from '../../../../test/mockApi';
import renderScreen, { fillField, PREVIOUS_SCREEN, tap } from '../../../../test/renderScreen';
import BikeFormScreen from '../BikeFormScreen';

const VEHICLE = { fipeCode: '811147-2', year: 2021, brand: 'Honda', model: 'CG 160' };

function renderForm(handlers, params) {
  const api = {
    'GET /fipe/brands': buildPage([{ id: '80', name: 'Honda' }]),
    'GET /fipe/models': buildPage([
      { id: '1', name: 'CG 160' },
      { id: '2', name: 'XRE 300' },
    ]),
    'GET /fipe/years': buildPage([{ id: '2021-5', year: 2021, fuel: 'Flex' }]),
    'GET /fipe/vehicle': { ...VEHICLE, quote: buildQuote('2026-06', '15079.00') },
    'POST /bikes': buildBike(),
    'PATCH /bikes/{bikeId}': buildBike(),
    ...buildGarageApi(),
    ...handlers,
  };
  return renderScreen(BikeFormScreen, { api, params });
}

async function chooseVehicle() {
  for (const name of [/^Brand, model and year/, /^Honda/, /^CG 160/, /^2021/]) await tap(name);
  await fillField('Current km', '12.500');
}

test('a FIPE choice is saved with its code', async () => {
  const { api } = await renderForm();
  await chooseVehicle();
  await fillField('Plate (optional)', 'abc-1234');
  await tap('Save');
  expect(api.listBodies('POST /bikes')).toMatchObject([
    { ...VEHICLE, currentKm: 12_500, plate: 'ABC1234' },
  ]);
});

test('the model search ignores case and spacing', async () => {
  await renderForm();
  await tap(/^Brand, model and year/);
  await tap(/^Honda/);
  await fillField('Search models', 'xre300');
  expect(screen.getByText('XRE 300')).toBeOnTheScreen();
  expect(screen.queryByText('CG 160')).toBeNull();
});

test('a FIPE outage falls back to manual entry', async () => {
  const { api } = await renderForm({
    'GET /fipe/brands': respondWithError(503, 'fipe_unavailable'),
  });
  await tap(/^Brand, model and year/);
  await screen.findByText(/The FIPE table did not respond/);
  await tap('Not listed: type the details');
  const values = { Brand: 'Agrale', Model: 'Elefantré', Year: '1989', 'Current km': '0' };
  for (const [label, text] of Object.entries(values)) await fillField(label, text);
  await tap('Save');
  expect(api.listBodies('POST /bikes')).toMatchObject([
    { brand: 'Agrale', year: 1989, fipeCode: null },
  ]);
});

test('an empty form names its required fields', async () => {
  await renderForm();
  await tap('Save');
  expect(screen.getAllByRole('alert')).toHaveLength(2);
});

test('a taken plate is reported', async () => {
  await renderForm({ 'POST /bikes': respondWithError(409, 'plate_taken') });
  await chooseVehicle();
  await tap('Save');
  expect(await screen.findByText('Another of your bikes has this plate')).toBeOnTheScreen();
});

test('an edit keeps the values that did not change', async () => {
  const { api } = await renderForm({}, { bikeId: 'bike-1' });
  await tap('Blue', 'radio');
  await tap('Save');
  expect(api.listBodies('PATCH /bikes/{bikeId}')).toMatchObject([
    { ...VEHICLE, plate: 'ABC1D23', colour: 'blue' },
  ]);
});

test.each([
  ['Keep editing', []],
  ['Discard', [PREVIOUS_SCREEN]],
])('leaving a changed form asks first, and "%s" decides', async (answer, expected) => {
  const { destinations } = await renderForm();
  await fillField('Current km', '1');
  await tap('Back');
  await tap(answer);
  expect(destinations).toEqual(expected);
});
