import { View } from 'react-native';

/** Tests read the props of getByTestId('map') and call them with fireEvent. */
export default function createMaps() {
  return { isAvailable: true, MapView: (props) => <View testID="map" {...props} /> };
}
