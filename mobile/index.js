import { registerRootComponent } from 'expo';

import createDeviceAdapters from './adapters/createDeviceAdapters';
import App from './src/App';

const apiUrl = process.env.EXPO_PUBLIC_API_URL;
if (!apiUrl) {
  throw new Error('EXPO_PUBLIC_API_URL must be set to the URL of the API when the app is built.');
}

const adapters = createDeviceAdapters();
adapters.crashReports.start(process.env.EXPO_PUBLIC_SENTRY_DSN);
adapters.splashScreen.keepVisible();

registerRootComponent(function Root() {
  return <App adapters={adapters} apiUrl={apiUrl} />;
});
