import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';

/** Returns a new file with `content` in the cache directory of jest-expo's in-memory file system. */
export function createCacheFile(content = 'pixels') {
  const file = new File(Paths.cache, `${randomUUID()}.jpg`);
  file.write(content);
  return file;
}

/** Makes every image decode to `dimensions`. Returns the context and the images rendered from it. */
export function mockImageDecoding(dimensions = { width: 640, height: 480 }) {
  const images = [];
  const context = {
    resize: jest.fn(() => context),
    release: jest.fn(),
    renderAsync: jest.fn(async () => {
      const saveAsync = jest.fn(async () => ({ ...dimensions, uri: createCacheFile().uri }));
      images.push({ ...dimensions, saveAsync, release: jest.fn() });
      return images.at(-1);
    }),
  };
  ImageManipulator.manipulate.mockReturnValue(context);
  return { context, images };
}
