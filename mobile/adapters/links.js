import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

export default {
  /** Opens url in the app that handles it. Rejects when there is none, as for tel: on a tablet. */
  async openUrl(url) {
    await openURL(url);
  },

  /** Opens url in a browser tab inside the app. */
  async openInBrowser(url) {
    await openBrowserAsync(url);
  },
};
