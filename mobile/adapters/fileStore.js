import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

const EXTENSIONS = { image: 'jpg', pdf: 'pdf' };
/** Downloads, exports, and the copies that the pickers and the image manipulator make. */
const PERSONAL_CACHE_ENTRY =
  /\.(csv|gpx|jpg|partial|pdf|zip)$|^(DocumentPicker|ImageManipulator|ImagePicker)$/;

const buildDirectory = (userId) => new Directory(Paths.document, 'uploads', userId);
const buildName = ({ id, kind }) => `${id}.${EXTENSIONS[kind]}`;
const buildFile = (userId, file) => new File(buildDirectory(userId), buildName(file));

/** Keeps the files of queued records in the document directory, which the system never purges. */
export default {
  /** Copies the local file `{ id, kind, uri }` unless a copy exists, and returns the copy's URI. */
  async saveFile(userId, file) {
    const copy = buildFile(userId, file);
    if (!copy.exists) {
      const directory = buildDirectory(userId);
      directory.create({ intermediates: true, idempotent: true });
      // A full disk must not leave a truncated file under the final name.
      const partialCopy = new File(directory, `${file.id}.partial`);
      await new File(file.uri).copy(partialCopy, { overwrite: true });
      await partialCopy.move(copy);
    }
    return copy.uri;
  },

  /** Returns the current URI of a saved file, or null. iOS changes the URI on an app update. */
  async findFile(userId, file) {
    const copy = buildFile(userId, file);
    return copy.exists ? copy.uri : null;
  },

  async deleteFilesExcept(userId, keptFiles) {
    const directory = buildDirectory(userId);
    if (!directory.exists) return;
    const keptNames = keptFiles.map(buildName);
    for (const entry of directory.list()) {
      if (!keptNames.includes(entry.name)) entry.delete();
    }
  },

  /** Deletes the cached images and documents of the user whose session has ended. */
  async deleteCachedFiles() {
    for (const entry of Paths.cache.list()) {
      if (PERSONAL_CACHE_ENTRY.test(entry.name)) entry.delete();
    }
    await Promise.all([Image.clearDiskCache(), Image.clearMemoryCache()]);
  },
};
