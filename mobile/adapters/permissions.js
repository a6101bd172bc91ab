import {
  getCameraPermissionsAsync,
  getMediaLibraryPermissionsAsync,
  requestCameraPermissionsAsync,
  requestMediaLibraryPermissionsAsync,
} from 'expo-image-picker';
import { openSettings } from 'expo-linking';
import { getForegroundPermissionsAsync, requestForegroundPermissionsAsync } from 'expo-location';
import { getPermissionsAsync, requestPermissionsAsync } from 'expo-notifications';

const PERMISSIONS = {
  camera: { get: getCameraPermissionsAsync, request: requestCameraPermissionsAsync },
  photos: { get: getMediaLibraryPermissionsAsync, request: requestMediaLibraryPermissionsAsync },
  location: { get: getForegroundPermissionsAsync, request: requestForegroundPermissionsAsync },
  notifications: { get: getPermissionsAsync, request: requestPermissionsAsync },
};

function convertResponse({ granted, canAskAgain }) {
  if (granted) return 'granted';
  return canAskAgain ? 'undetermined' : 'denied';
}

/** A status is "granted", "undetermined" (the system can prompt) or "denied" (only Settings can). */
export default {
  getStatus: async (name) => convertResponse(await PERMISSIONS[name].get()),
  /** Shows the system prompt and resolves to the new status. */
  request: async (name) => convertResponse(await PERMISSIONS[name].request()),
  openSettings: () => openSettings(),
};
