// Cache Storage stands in for the document directory: it keeps blobs across a reload.
const openStorage = (userId) => caches.open(`uploads:${userId}`);
const buildUrl = ({ id }) => `${window.location.origin}/uploads/${id}`;

async function findFile(userId, file) {
  const response = await (await openStorage(userId)).match(buildUrl(file));
  return response ? URL.createObjectURL(await response.blob()) : null;
}

export default {
  findFile,

  async saveFile(userId, file) {
    const blob = await (await fetch(file.uri)).blob();
    await (await openStorage(userId)).put(buildUrl(file), new Response(blob));
    return findFile(userId, file);
  },

  async deleteFilesExcept(userId, keptFiles) {
    const storage = await openStorage(userId);
    const keptUrls = keptFiles.map(buildUrl);
    for (const request of await storage.keys()) {
      if (!keptUrls.includes(request.url)) await storage.delete(request);
    }
  },

  /** The preview caches no files of its own. */
  deleteCachedFiles: async () => {},
};
