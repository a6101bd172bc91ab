import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';

import { buildBike, buildGarageApi } from '../../../../test/garageFixtures';
import { buildQrSeed } from '../../../../test/identityFixtures';
import { buildPage, failToConnect, respondNever } from '../../../../test/mockApi';
import renderScreen, { advanceTime, tap, USER_ID } from '../../../../test/renderScreen';
import setAppState from '../../../../test/setAppState';
import { signIdentityCode } from '../../../utils/identityCode';
import IdentityQrScreen from '../IdentityQrScreen';

const START_SECONDS = Date.parse('2026-06-15T12:00:00Z') / 1000;
const HOUR_MS = 60 * 60 * 1000;

async function renderQr({ api, ...options } = {}) {
  const handlers = { ...buildGarageApi(), 'POST /me/qr-seed': () => buildQrSeed(), ...api };
  const result = await renderScreen(IdentityQrScreen, { api: handlers, ...options });
  await advanceTime(100);
  return result;
}

function renderWithStoredSeed({ ageMs, userId = USER_ID, renewSeed = failToConnect }) {
  const items = {
    session: { version: 1, token: 'token-1', userId: USER_ID },
    qrSeed: { ...buildQrSeed({ serverTimeMs: Date.now() - ageMs }), userId, clockOffsetMs: 0 },
  };
  return renderQr({
    api: { 'POST /me/qr-seed': renewSeed },
    adapters: { secureStore: { getItem: async (key) => JSON.stringify(items[key]) } },
  });
}

const getDisplayedCode = () => screen.UNSAFE_getByType(QRCode).props.value;

function buildExpectedCode(fields) {
  const defaults = { seed: 'seed-1', userId: USER_ID, bikeId: 'bike-1', timestamp: START_SECONDS };
  return signIdentityCode({ ...defaults, ...fields });
}

test("the card shows the rider's name, level and subscription", async () => {
  await renderQr();
  expect(screen.getByText('Ana Souza')).toBeOnTheScreen();
  expect(screen.getByText(/Level 3/)).toBeOnTheScreen();
  expect(screen.getByText('Subscriber')).toBeOnTheScreen();
});

test('the code changes when the countdown ends', async () => {
  await renderQr();
  await advanceTime(59_000);
  expect(screen.getByText('1 s')).toBeOnTheScreen();
  expect(getDisplayedCode()).toBe(buildExpectedCode());
  await advanceTime(1000);
  expect(getDisplayedCode()).toBe(buildExpectedCode({ timestamp: START_SECONDS + 60 }));
});

test("the code follows the server's clock when the device's is wrong", async () => {
  const renewSeed = () => buildQrSeed({ serverTimeMs: Date.now() + 630_000 });
  await renderQr({ api: { 'POST /me/qr-seed': renewSeed } });
  expect(getDisplayedCode()).toBe(buildExpectedCode({ timestamp: START_SECONDS + 600 }));
});

test('the code is current on return from the background, before any timer fires', async () => {
  await renderQr();
  jest.setSystemTime(Date.now() + 300_000);
  await setAppState('active');
  expect(getDisplayedCode()).toBe(buildExpectedCode({ timestamp: START_SECONDS + 300 }));
});

test('the code names the chosen bike', async () => {
  const bikes = [buildBike(), buildBike({ id: 'bike-2', model: 'PCX', plate: null })];
  await renderQr({ api: { 'GET /bikes': buildPage(bikes) } });
  await tap(/^Change bike/);
  await tap('PCX');
  expect(getDisplayedCode()).toBe(buildExpectedCode({ bikeId: 'bike-2' }));
});

test('a fetched seed goes to the secure store', async () => {
  const { adapters } = await renderQr();
  expect(JSON.parse(await adapters.secureStore.getItem('qrSeed')).seed).toBe('seed-1');
});

test('a stored seed shows the code without waiting for the network', async () => {
  await renderWithStoredSeed({ ageMs: HOUR_MS, renewSeed: respondNever });
  expect(getDisplayedCode()).toBe(buildExpectedCode());
});

test('offline, the code gives way to "Connect to refresh" after 24 h', async () => {
  await renderWithStoredSeed({ ageMs: 24 * HOUR_MS - 10_000 });
  await advanceTime(9000);
  expect(getDisplayedCode()).toBe(buildExpectedCode());
  await advanceTime(2000);
  expect(screen.getByText('Connect to refresh')).toBeOnTheScreen();
});

test('a retry with a connection restores the code', async () => {
  const { api } = await renderWithStoredSeed({ ageMs: 25 * HOUR_MS });
  await screen.findByText('Connect to refresh');
  api.handlers['POST /me/qr-seed'] = () => buildQrSeed({ seed: 'seed-2' });
  await tap('Try again');
  expect(getDisplayedCode()).toBe(buildExpectedCode({ seed: 'seed-2' }));
});

test('the stored seed of another user is not used', async () => {
  await renderWithStoredSeed({ ageMs: 0, userId: 'user-2' });
  expect(await screen.findByText('Connect to refresh')).toBeOnTheScreen();
});

test('an empty garage leads to the bike form', async () => {
  const { destinations } = await renderQr({ api: { 'GET /bikes': buildPage([]) } });
  await tap('Add motorcycle');
  expect(destinations).toEqual([{ name: 'BikeForm' }]);
});
