// The task of the child processes that encodePhoto.js starts.
import sharp from 'sharp';

const FULL_SIZE = { maxEdgePx: 2048, quality: 82 };
const THUMBNAIL_SIZE = { maxEdgePx: 480, quality: 75 };
const ENCODE_TIMEOUT_SECONDS = 20;

// No input is read twice, so the cache would only hold memory and file descriptors.
sharp.cache(false);
// With MALLOC_ARENA_MAX set, the default is a thread, with its own buffers, for each core.
sharp.concurrency(1);
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'] });

// sharp writes no metadata unless asked to, so GPS and every other tag are dropped.
const encodeJpeg = (input, { maxEdgePx, quality }) =>
  sharp(input, { autoOrient: true, failOn: 'error' })
    .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality })
    .timeout({ seconds: ENCODE_TIMEOUT_SECONDS })
    .toBuffer();

/** Resolves to the `{full, thumbnail}` JPEGs of the image at `filePath`, or to `{errorCode}`. */
export async function encodeFile({ filePath, maxPixelCount }) {
  try {
    const { width, height } = await sharp(filePath, { limitInputPixels: false }).metadata();
    if (width * height > maxPixelCount) return { errorCode: 'image_too_large' };
    const full = await encodeJpeg(filePath, FULL_SIZE);
    return { full, thumbnail: await encodeJpeg(full, THUMBNAIL_SIZE) };
  } catch {
    return { errorCode: 'invalid_image' };
  }
}
