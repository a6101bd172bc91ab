import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

const FLAG_GRANT_READ_URI_PERMISSION = 1;

function PdfWebView({ uri }) {
  return <WebView source={{ uri }} originWhitelist={['file://*']} allowingReadAccessToURL={uri} />;
}

export default {
  /** Returns the URI of a cached copy. A stored file never changes, so id identifies it. */
  async download({ id, url, headers }) {
    const file = new File(Paths.cache, `${id}.pdf`);
    if (!file.exists) {
      // Android leaves a partial file when a download fails.
      const partialFile = new File(Paths.cache, `${id}.partial`);
      await File.downloadFileAsync(url, partialFile, { headers, idempotent: true });
      await partialFile.move(file);
    }
    return file.uri;
  },

  /** Displays a local PDF. Null on Android, whose web view cannot; use openExternally there. */
  Viewer: Platform.OS === 'ios' ? PdfWebView : null,

  /** Rejects when no installed app opens PDFs. */
  async openExternally(uri) {
    await startActivityAsync('android.intent.action.VIEW', {
      data: new File(uri).contentUri,
      type: 'application/pdf',
      flags: FLAG_GRANT_READ_URI_PERMISSION,
    });
  },
};
