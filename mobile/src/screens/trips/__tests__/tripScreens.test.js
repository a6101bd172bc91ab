import { fireEvent, screen } from '@testing-library/react-native';

import { DEVICE_POSITION } from '../../../../test/adapters/location';
import { buildPage, failToConnect, respondWithError } from '../../../../test/mockApi';
import renderScreen, { advanceTime, PREVIOUS_SCREEN, tap } from '../../../../test/renderScreen';
import {
  FAST_ROUTE,
  PROFILE,
  SANTOS,
  SAO_PAULO,
  SHORT_ROUTE,
  TRIP,
} from '../../../../test/travelFixtures';
import { formatTravelTime } from '../routeText';
import TripDetailScreen from '../TripDetailScreen';
import TripPlannerScreen from '../TripPlannerScreen';
import TripsScreen from '../TripsScreen';

function renderPlanner(handlers, adapters) {
  const api = {
    'GET /me': PROFILE,
    'GET /cities': buildPage([SAO_PAULO, SANTOS]),
    'GET /routes': { items: [FAST_ROUTE, SHORT_ROUTE], isCarRouting: false },
    'GET /trips': buildPage([]),
    'POST /trips': TRIP,
    ...handlers,
  };
  return renderScreen(TripPlannerScreen, { api, adapters });
}

async function planTripToSantos(handlers, adapters) {
  const rendered = await renderPlanner(handlers, adapters);
  await screen.findByText('São Paulo, SP');
  await tap('Choose destination');
  await tap('Search for a city');
  await tap('Santos, SP');
  return rendered;
}

const getLastQuery = (api) => api.listRequests('GET /routes').at(-1).query;

describe('planner', () => {
  test('each route has its time, distance, toll flag and advantage', async () => {
    await planTripToSantos();
    const [first, second] = await screen.findAllByRole('radio');
    expect(first).toHaveTextContent(/2 h 25 min.*Fastest.*181.km · with tolls/);
    expect(second).toHaveTextContent(/3 h.*Shortest.*176.km · no tolls/);
  });

  test('Start saves the selected route and opens the trip', async () => {
    const { api, destinations } = await planTripToSantos();
    await tap(/3 h/, 'radio');
    await tap('Start');
    expect(api.listBodies('POST /trips')).toMatchObject([
      { origin: { cityCode: 3550308 }, dest: { cityCode: 3548500 }, chosenRoute: SHORT_ROUTE },
    ]);
    expect(destinations).toEqual([{ name: 'TripDetail', params: { trip: TRIP } }]);
  });

  test('a retry of Start reuses the trip id', async () => {
    const { api } = await planTripToSantos({ 'POST /trips': failToConnect });
    await screen.findAllByRole('radio');
    await tap('Start');
    await tap('Start');
    const [first, second] = api.listBodies('POST /trips');
    expect(second.id).toBe(first.id);
  });

  test('a tap on a line selects its route', async () => {
    await planTripToSantos();
    fireEvent(await screen.findByTestId('map'), 'polylinePress', 1);
    expect(screen.getByRole('radio', { name: /3 h/ })).toBeChecked();
  });

  test('a preference requests new routes', async () => {
    const { api } = await planTripToSantos();
    await tap('Avoid highways', 'checkbox');
    expect(getLastQuery(api)).toMatchObject({ avoidsHighways: true, avoidsTolls: false });
  });

  test('swapping reverses the request', async () => {
    const { api } = await planTripToSantos();
    await tap('Swap origin and destination');
    expect(getLastQuery(api)).toMatchObject({ from: '-23.9,-46.3', to: '-23.5,-46.6' });
  });

  test('the origin can be the current position', async () => {
    const { api } = await planTripToSantos();
    await tap(/^Origin/);
    await tap('Use my location');
    await screen.findByText('My location');
    expect(getLastQuery(api).from).toBe(`${DEVICE_POSITION.lat},${DEVICE_POSITION.lng}`);
  });

  test('the destination can be a map pin', async () => {
    const { api } = await renderPlanner();
    await screen.findByText('São Paulo, SP');
    await tap('Choose destination');
    await tap('Drop a pin');
    fireEvent.press(screen.getByTestId('map'), { lat: -22, lng: -45 });
    await tap('Use this point');
    expect(getLastQuery(api).to).toBe('-22,-45');
  });

  test('denied location leaves a path to Settings', async () => {
    await renderPlanner({}, { permissions: { getStatus: async () => 'denied' } });
    await tap(/^Origin/);
    await tap('Use my location');
    await tap('Not now');
    expect(await screen.findByRole('button', { name: 'Open Settings' })).toBeOnTheScreen();
  });

  test('a routing failure is explained, and no line is drawn', async () => {
    await planTripToSantos({ 'GET /routes': respondWithError(422, 'no_route') });
    await screen.findByText(/^No road connects/);
    expect(screen.queryByTestId('map')).toBeNull();
    expect(screen.getByRole('button', { name: 'Start' })).toBeDisabled();
  });

  test('unavoidable tolls are pointed out', async () => {
    await planTripToSantos({ 'GET /routes': { items: [FAST_ROUTE], isCarRouting: false } });
    await tap('Avoid tolls', 'checkbox');
    expect(await screen.findByText(/no toll-free way/)).toBeOnTheScreen();
  });

  test('car routing is pointed out', async () => {
    await planTripToSantos({ 'GET /routes': { items: [FAST_ROUTE], isCarRouting: true } });
    expect(await screen.findByText(/we used car rules/)).toBeOnTheScreen();
  });

  test('an unconfigured routing server disables the planner', async () => {
    await renderPlanner({ 'GET /config': { hasRouting: false } });
    expect(await screen.findByText('The planner is turned off')).toBeOnTheScreen();
  });
});

describe('saved trips', () => {
  const renderTrip = (options) =>
    renderScreen(TripDetailScreen, { params: { trip: TRIP }, ...options });

  test('an empty list says what it will hold', async () => {
    await renderScreen(TripsScreen, { api: { 'GET /trips': buildPage([]) } });
    expect(await screen.findByText('No saved trips')).toBeOnTheScreen();
  });

  test('a trip draws its route offline', async () => {
    await renderTrip({ adapters: { network: { isConnected: false } } });
    await advanceTime(0);
    expect(screen.getByTestId('map').props.polylines[0].points).toEqual([
      { lat: 38.5, lng: -120.2 },
      { lat: 40.7, lng: -120.95 },
    ]);
  });

  test('Waze receives the destination and the toll preference', async () => {
    const { adapters } = await renderTrip();
    await tap('Waze');
    expect(adapters.links.openUrl).toHaveBeenCalledWith(
      'https://waze.com/ul?ll=-23.9%2C-46.3&navigate=yes&avoid_tolls=true',
    );
  });

  test('a confirmed deletion closes the trip', async () => {
    const { destinations } = await renderTrip({ api: { 'DELETE /trips/{tripId}': null } });
    await tap('Delete trip');
    await tap('Delete');
    expect(destinations).toEqual([PREVIOUS_SCREEN]);
  });
});

test.each([
  [59, '59 min'],
  [60, '1 h'],
  [1501, '25 h 1 min'],
])('%i minutes read as %s', (minutes, expected) => {
  expect(formatTravelTime(minutes)).toBe(expected);
});
