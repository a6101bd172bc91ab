import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';

import permissions from '../permissions';

jest.mock('expo-image-picker', () => ({}));
jest.mock('expo-linking', () => ({}));
jest.mock('expo-notifications', () => ({}));
jest.mock('expo-location', () => ({
  getForegroundPermissionsAsync: jest.fn(),
  requestForegroundPermissionsAsync: jest.fn(),
}));

test.each([
  [{ granted: true, canAskAgain: true }, 'granted'],
  [{ granted: false, canAskAgain: true }, 'undetermined'],
  [{ granted: false, canAskAgain: false }, 'denied'],
])('the response %j is the status %p', async (response, expected) => {
  getForegroundPermissionsAsync.mockResolvedValue(response);
  expect(await permissions.getStatus('location')).toBe(expected);
});

test('a request resolves to the new status', async () => {
  requestForegroundPermissionsAsync.mockResolvedValue({ granted: true });
  expect(await permissions.request('location')).toBe('granted');
});
