import { File } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { Platform } from 'react-native';

import pdfs from '../pdfs';

const mockExistingUris = new Set();

jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('expo-file-system', () => ({
  Paths: { cache: 'file:///cache' },
  File: class {
    static downloadFileAsync = jest.fn(async (_url, file) => mockExistingUris.add(file.uri));

    constructor(...segments) {
      this.uri = segments.join('/');
      this.contentUri = this.uri.replace('file://', 'content://app');
      this.exists = mockExistingUris.has(this.uri);
    }

    async move(destination) {
      mockExistingUris.add(destination.uri);
    }
  },
}));

const PDF = { id: 'media-1', url: 'https://api.test/media/1', headers: { Authorization: 'a' } };

beforeEach(() => mockExistingUris.clear());

test('a PDF is downloaded once, with its headers', async () => {
  await pdfs.download(PDF);
  await pdfs.download(PDF);
  expect(File.downloadFileAsync.mock.calls).toEqual([
    [PDF.url, expect.anything(), { headers: PDF.headers, idempotent: true }],
  ]);
});

test('an interrupted download is not mistaken for the PDF', async () => {
  File.downloadFileAsync.mockImplementationOnce(async (_url, file) => {
    mockExistingUris.add(file.uri);
    throw new Error('Connection lost');
  });
  await expect(pdfs.download(PDF)).rejects.toThrow('Connection lost');
  expect(mockExistingUris).not.toContain('file:///cache/media-1.pdf');
});

test('only iOS has an in-app viewer', () => {
  expect(pdfs.Viewer !== null).toBe(Platform.OS === 'ios');
});

test('another app receives a content URI that it may read', async () => {
  await pdfs.openExternally('file:///cache/a.pdf');
  expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
    data: 'content://app/cache/a.pdf',
    type: 'application/pdf',
    flags: 1,
  });
});
