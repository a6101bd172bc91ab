import { View } from 'react-native';

/** A test fires "scan" or "error" on the element whose testID is "camera". */
export default function createScanner() {
  return { QrCamera: (props) => <View testID="camera" {...props} /> };
}
