import { Directory, File, Paths } from 'expo-file-system';
import { Image } from 'expo-image';

const getSharingDirectory = () => new Directory(Paths.cache, 'sharing');

function deleteIfExists(entry) {
  if (entry.exists) entry.delete();
}

/** Returns the emptied cache directory that holds the file being shared. */
export function resetSharingDirectory() {
  const directory = getSharingDirectory();
  deleteIfExists(directory);
  directory.create();
  return directory;
}

function openPhotoDirectory(userId) {
  // Resolved on use: iOS moves the app's container on an update, so no absolute path is stored.
  const getDirectory = () => new Directory(Paths.document, 'photos', userId);
  const getFile = (fileName) => new File(getDirectory(), fileName);

  return {
    async listFileNames() {
      const directory = getDirectory();
      return directory.exists ? directory.list().map((file) => file.name) : [];
    },
    async findFileUri(fileName) {
      const file = getFile(fileName);
      return file.exists ? file.uri : null;
    },
    async copyFile(sourceUri, fileName) {
      getDirectory().create({ intermediates: true, idempotent: true });
      await new File(sourceUri).copy(getFile(fileName));
    },
    deleteFile: async (fileName) => deleteIfExists(getFile(fileName)),
    deleteAllFiles: async () => deleteIfExists(getDirectory()),
  };
}

/** The phone's photo files. */
export const fileStore = {
  /** Returns the directory of `userId`, which the system never purges. */
  openPhotoDirectory,

  readBytes: (uri) => new File(uri).bytes(),

  /** Resolves to the FormData value of the JPEG at `uri`, which React Native streams from disk. */
  createUploadPart: async (uri) => ({ uri, name: 'photo.jpg', type: 'image/jpeg' }),

  /** Deletes a file that the camera, the picker or `preparePhoto` left in the cache. */
  deleteTemporaryFile(uri) {
    try {
      deleteIfExists(new File(uri));
    } catch {
      // The system purges the cache directory by itself.
    }
  },

  /** Erases the cached copies of downloaded and shared files. */
  async clearCaches() {
    deleteIfExists(getSharingDirectory());
    await Promise.all([Image.clearMemoryCache(), Image.clearDiskCache()]);
  },
};
