import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

const MAX_EDGE_PX = 2048;
const JPEG_QUALITY = 0.8;

/**
 * Re-encodes the image at `uri`, HEIC included, as an upright JPEG of at most `maxEdgePx` a side.
 * Only pixels are written, so no metadata survives. Resolves to the URI of a temporary file, and
 * rejects if the image cannot be decoded.
 */
export async function preparePhoto(uri, { maxEdgePx = MAX_EDGE_PX, quality = JPEG_QUALITY } = {}) {
  const context = ImageManipulator.manipulate(uri);
  // Each holds a native bitmap, which must not wait for garbage collection during a bulk import.
  const sharedObjects = [context];
  const renderImage = async () => {
    sharedObjects.push(await context.renderAsync());
    return sharedObjects.at(-1);
  };

  try {
    // Only the decoded image has the dimensions that apply after EXIF orientation.
    let image = await renderImage();
    if (Math.max(image.width, image.height) > maxEdgePx) {
      context.resize(image.width >= image.height ? { width: maxEdgePx } : { height: maxEdgePx });
      image = await renderImage();
    }
    return (await image.saveAsync({ format: SaveFormat.JPEG, compress: quality })).uri;
  } finally {
    sharedObjects.forEach((sharedObject) => sharedObject.release());
  }
}
