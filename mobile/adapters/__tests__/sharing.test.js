import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import sharing from '../sharing';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    static downloadFileAsync = jest.fn();

    constructor(...parts) {
      this.uri = parts.join('/');
    }
  },
}));

test('a download sends the headers and replaces the cached file', async () => {
  const headers = { Authorization: 'Bearer token' };
  const uri = await sharing.downloadFile({ url: 'https://api.test/a', headers, name: 'a.zip' });
  expect(uri).toBe('file:///cache/a.zip');
  expect(File.downloadFileAsync.mock.calls).toEqual([
    ['https://api.test/a', { uri }, { headers, idempotent: true }],
  ]);
});

test('a file is shared with its MIME type', async () => {
  await sharing.shareFile({ uri: 'file:///a.zip', mimeType: 'application/zip' });
  expect(shareAsync).toHaveBeenCalledWith('file:///a.zip', { mimeType: 'application/zip' });
});
