import { del, delMany, get, keys, set } from 'idb-keyval';

const readBlob = async (uri) => (await fetch(uri)).blob();

function openPhotoDirectory(userId) {
  const prefix = `photos/${userId}/`;
  const objectUrls = new Map();
  const listPaths = async () => (await keys()).filter((path) => path.startsWith(prefix));

  return {
    listFileNames: async () => (await listPaths()).map((path) => path.slice(prefix.length)),
    async findFileUri(fileName) {
      const blob = await get(prefix + fileName);
      if (!blob) return null;
      if (!objectUrls.has(fileName)) objectUrls.set(fileName, URL.createObjectURL(blob));
      return objectUrls.get(fileName);
    },
    copyFile: async (sourceUri, fileName) => set(prefix + fileName, await readBlob(sourceUri)),
    deleteFile: (fileName) => del(prefix + fileName),
    deleteAllFiles: async () => delMany(await listPaths()),
  };
}

/** Stands in for expo-file-system: files are blobs in IndexedDB, and URIs are object URLs. */
export const browserFileStore = {
  openPhotoDirectory,
  readBytes: async (uri) => new Uint8Array(await (await readBlob(uri)).arrayBuffer()),
  createUploadPart: readBlob,
  deleteTemporaryFile: (uri) => URL.revokeObjectURL(uri),
  // The server's `Cache-Control: no-store` keeps photos out of the browser's cache.
  clearCaches: async () => {},
};
