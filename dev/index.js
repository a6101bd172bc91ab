import App from '@guidao/mobile/src/App';
import fakeBilling from '@guidao/mobile/test/fakeBilling';
import { registerRootComponent } from 'expo';
import Constants from 'expo-constants';
import { Platform } from 'react-native';

import fakePushGateway from './fakes/pushGateway';

const isBrowser = Platform.OS === 'web';

// A static import would load the device libraries in the browser, where some throw on import.
const createAdapters = isBrowser
  ? require('./browser/createBrowserAdapters').default
  : require('@guidao/mobile/adapters/createDeviceAdapters').default;

/** The API runs on the computer that serves the bundle. Playwright sets GUIDAO_API_URL. */
function getApiUrl() {
  const host = isBrowser ? window.location.hostname : Constants.expoConfig.hostUri.split(':')[0];
  return globalThis.GUIDAO_API_URL ?? `http://${host}:${process.env.EXPO_PUBLIC_API_PORT ?? 8000}`;
}

const adapters = { ...createAdapters(), billing: fakeBilling, pushGateway: fakePushGateway };
adapters.splashScreen.keepVisible();

registerRootComponent(function DevelopmentRoot() {
  return <App adapters={adapters} apiUrl={getApiUrl()} />;
});
