/** A saved file keeps its URI. Pass the same instance to a second render to simulate a restart. */
export default function createFileStore() {
  let savedFiles = [];
  return {
    saveFile: jest.fn(async (userId, { id, uri }) => {
      savedFiles.push({ userId, id, uri });
      return uri;
    }),
    findFile: jest.fn(
      async (userId, { id }) =>
        savedFiles.find((file) => file.userId === userId && file.id === id)?.uri ?? null,
    ),
    deleteFilesExcept: jest.fn(async (userId, keptFiles) => {
      const keptIds = keptFiles.map((file) => file.id);
      savedFiles = savedFiles.filter((file) => file.userId !== userId || keptIds.includes(file.id));
    }),
    deleteCachedFiles: jest.fn(async () => {}),
    countFiles: () => savedFiles.length,
  };
}
