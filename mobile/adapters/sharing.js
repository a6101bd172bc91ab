import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

export default {
  /** Downloads url to the cache directory as `name`, replacing that file, and returns its URI. */
  async downloadFile({ url, headers, name }) {
    const file = new File(Paths.cache, name);
    await File.downloadFileAsync(url, file, { headers, idempotent: true });
    return file.uri;
  },

  /** Opens the system share sheet for a local file. */
  shareFile: ({ uri, mimeType }) => shareAsync(uri, { mimeType }),
};
