import { requestCameraPermissionsAsync } from 'expo-image-picker';
import { openSettings } from 'expo-linking';

export default {
  requestCamera: async () => (await requestCameraPermissionsAsync()).granted,
  openSettings: () => openSettings(),
};
