import { Directory, File, Paths } from 'expo-file-system';

import fileStore from '../fileStore';

// jest-expo provides an in-memory expo-file-system.
jest.mock('expo-image', () => ({
  Image: { clearDiskCache: jest.fn(), clearMemoryCache: jest.fn() },
}));

function createCachedFile(id) {
  const file = new File(Paths.cache, `${id}.pdf`);
  file.create({ intermediates: true, overwrite: true });
  file.write(`content of ${id}`);
  return { id, kind: 'pdf', uri: file.uri };
}

afterEach(() => {
  const directory = new Directory(Paths.document, 'uploads');
  if (directory.exists) directory.delete();
});

test('a saved file outlives the cache directory', async () => {
  const file = createCachedFile('a');
  await fileStore.saveFile('user-1', file);
  await fileStore.deleteCachedFiles();
  expect(new File(file.uri).exists).toBe(false);
  expect(await new File(await fileStore.findFile('user-1', file)).text()).toBe('content of a');
});

test('another user does not find the file', async () => {
  const file = createCachedFile('a');
  await fileStore.saveFile('user-1', file);
  expect(await fileStore.findFile('user-2', file)).toBeNull();
});

test('only the listed files are kept', async () => {
  const [kept, deleted] = [createCachedFile('a'), createCachedFile('b')];
  const keptUri = await fileStore.saveFile('user-1', kept);
  await fileStore.saveFile('user-1', deleted);
  await fileStore.deleteFilesExcept('user-1', [kept]);
  expect(await fileStore.findFile('user-1', kept)).toBe(keptUri);
  expect(await fileStore.findFile('user-1', deleted)).toBeNull();
});

test.each(['fills.csv', 'trip.gpx', 'guidao.zip'])(
  'the cached export %s is deleted',
  async (name) => {
    const file = new File(Paths.cache, name);
    file.create({ intermediates: true, overwrite: true });
    await fileStore.deleteCachedFiles();
    expect(file.exists).toBe(false);
  },
);
