import { getDocumentAsync } from 'expo-document-picker';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';

import pickers from '../pickers';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));

function mockImage(width, height) {
  const saveAsync = async ({ format }) => ({ uri: `file:///result.${format}` });
  const image = { width, height, saveAsync, release: jest.fn() };
  const context = { resize: jest.fn(), renderAsync: async () => image, release: jest.fn() };
  ImageManipulator.manipulate.mockReturnValue(context);
  return context;
}

test('a canceled picker gives no files', async () => {
  launchImageLibraryAsync.mockResolvedValue({ canceled: true, assets: null });
  expect(await pickers.pickPhotos(3)).toEqual([]);
});

test('the kind of a document comes from its MIME type', async () => {
  const assets = [{ mimeType: 'image/heic' }, { mimeType: 'application/pdf' }];
  getDocumentAsync.mockResolvedValue({ canceled: false, assets });
  expect((await pickers.pickDocuments()).map((file) => file.kind)).toEqual(['image', 'pdf']);
});

test.each([
  [4000, 3000, [[{ height: 1080 }]]],
  [3000, 4000, [[{ width: 1080 }]]],
  [800, 600, []],
])('a %i x %i image has its short side limited', async (width, height, expected) => {
  const context = mockImage(width, height);
  await pickers.convertToJpeg('file:///photo.heic');
  expect(context.resize.mock.calls).toEqual(expected);
});

test('a small image is still re-encoded as JPEG', async () => {
  mockImage(800, 600);
  expect(await pickers.convertToJpeg('file:///photo.heic')).toBe('file:///result.jpeg');
});
