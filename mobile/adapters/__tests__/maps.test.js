import { fireEvent, render, screen } from '@testing-library/react-native';
import { Platform } from 'react-native';

import maps from '../maps';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), isRunningInExpoGo: () => false }));
jest.mock('expo-constants', () => ({
  expoConfig: {
    plugins: ['expo-localization', ['react-native-maps', { androidGoogleMapsApiKey: 'key' }]],
  },
}));
jest.mock('react-native-maps', () => {
  const { View } = require('react-native');
  return {
    __esModule: true,
    default: ({ ref: _ref, ...props }) => <View testID="native-map" {...props} />,
    Marker: View,
    Polyline: View,
  };
});

const coordinate = { latitude: -23, longitude: -46 };

test('a build without a Google Maps key has a map only on iOS', () => {
  jest.isolateModules(() => {
    require('expo-constants').expoConfig.plugins = [['react-native-maps', {}]];
    expect(require('../maps').default.isAvailable).toBe(Platform.OS === 'ios');
  });
});

test('the initial region is centred on the markers', () => {
  const markers = [
    { id: 'north', lat: -22, lng: -46 },
    { id: 'south', lat: -24, lng: -46 },
  ];
  render(<maps.MapView markers={markers} />);
  expect(screen.getByTestId('native-map').props.initialRegion).toMatchObject(coordinate);
});

test('a press on the map reports its point', () => {
  const onPress = jest.fn();
  render(<maps.MapView onPress={onPress} />);
  fireEvent.press(screen.getByTestId('native-map'), { nativeEvent: { coordinate } });
  expect(onPress).toHaveBeenCalledWith({ lat: -23, lng: -46 });
});

test('a press on a marker is not a press on the map', () => {
  const onPress = jest.fn();
  render(<maps.MapView onPress={onPress} />);
  const nativeEvent = { action: 'marker-press', coordinate };
  fireEvent.press(screen.getByTestId('native-map'), { nativeEvent });
  expect(onPress).not.toHaveBeenCalled();
});
