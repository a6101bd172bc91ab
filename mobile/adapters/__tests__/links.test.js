import { openURL } from 'expo-linking';
import { openBrowserAsync } from 'expo-web-browser';

import links from '../links';

jest.mock('expo-linking', () => ({ openURL: jest.fn() }));
jest.mock('expo-web-browser', () => ({ openBrowserAsync: jest.fn() }));

test('openUrl rejects when no app handles the URL', async () => {
  openURL.mockRejectedValue(new Error('No handler.'));
  await expect(links.openUrl('tel:+551130000000')).rejects.toThrow('No handler.');
});

test('openInBrowser uses the in-app browser', async () => {
  await links.openInBrowser('https://example.com');
  expect(openBrowserAsync).toHaveBeenCalledWith('https://example.com');
});
