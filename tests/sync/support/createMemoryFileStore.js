import { createImage } from '../../support/imageFixtures.js';

/** Returns the `fileStore` service of one user in memory. Every file holds the same small JPEG. */
export function createMemoryFileStore() {
  const fileNames = new Set();
  return {
    openPhotoDirectory: () => ({
      listFileNames: async () => [...fileNames],
      findFileUri: async (fileName) => (fileNames.has(fileName) ? `memory:${fileName}` : null),
      copyFile: async (_sourceUri, fileName) => void fileNames.add(fileName),
    }),
    async createUploadPart() {
      const bytes = await createImage({ width: 96, height: 96 }).jpeg().toBuffer();
      return new Blob([bytes], { type: 'image/jpeg' });
    },
  };
}
