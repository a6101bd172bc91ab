import { getCurrentPositionAsync, getLastKnownPositionAsync } from 'expo-location';

import location from '../location';

jest.mock('expo-location', () => ({
  Accuracy: { Balanced: 3 },
  getCurrentPositionAsync: jest.fn(),
  getLastKnownPositionAsync: jest.fn(),
}));

test('a recent position is used without a new fix', async () => {
  getLastKnownPositionAsync.mockResolvedValue({ coords: { latitude: -23, longitude: -46 } });
  expect(await location.getPosition()).toEqual({ lat: -23, lng: -46 });
});

test('without a recent position it requests a fix', async () => {
  getLastKnownPositionAsync.mockResolvedValue(null);
  getCurrentPositionAsync.mockResolvedValue({ coords: { latitude: -3, longitude: -60 } });
  expect(await location.getPosition()).toEqual({ lat: -3, lng: -60 });
});

test('a fix that never arrives times out', async () => {
  getLastKnownPositionAsync.mockResolvedValue(null);
  getCurrentPositionAsync.mockReturnValue(new Promise(() => {}));
  const result = location.getPosition().catch((error) => error.message);
  await jest.advanceTimersByTimeAsync(12_000);
  expect(await result).toMatch('timeout');
});
