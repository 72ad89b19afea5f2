/**
 * Returns a `fileStore` service for Node. `files` maps each URI to its bytes, so a test adds a
 * temporary file with `files.set(uri, bytes)`.
 */
export function createMemoryFileStore() {
  const files = new Map();
  const listUris = (prefix) => [...files.keys()].filter((uri) => uri.startsWith(prefix));
  const deleteFiles = async (prefix) => listUris(prefix).forEach((uri) => files.delete(uri));

  return {
    files,
    openPhotoDirectory(userId) {
      const prefix = `photos/${userId}/`;
      return {
        listFileNames: async () => listUris(prefix).map((uri) => uri.slice(prefix.length)),
        findFileUri: async (fileName) => (files.has(prefix + fileName) ? prefix + fileName : null),
        copyFile: async (sourceUri, fileName) => files.set(prefix + fileName, files.get(sourceUri)),
        deleteFile: async (fileName) => files.delete(prefix + fileName),
        deleteAllFiles: () => deleteFiles(prefix),
      };
    },
    readBytes: async (uri) => files.get(uri),
    createUploadPart: async (uri) => new Blob([files.get(uri)], { type: 'image/jpeg' }),
    deleteTemporaryFile: (uri) => files.delete(uri),
    clearCaches: () => deleteFiles('cache/'),
  };
}
