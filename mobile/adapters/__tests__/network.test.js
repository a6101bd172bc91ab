import NetInfo from '@react-native-community/netinfo';

import network from '../network';

jest.mock('@react-native-community/netinfo', () => ({
  configure: jest.fn(),
  addEventListener: jest.fn(),
}));

test.each([
  [true, true],
  [false, false],
  [null, true],
])('isConnected %p is reported as %p', (isConnected, expected) => {
  const listener = jest.fn();
  NetInfo.addEventListener.mockImplementation((notify) => notify({ isConnected }));
  network.subscribe(listener);
  expect(listener).toHaveBeenCalledWith(expected);
});
