import { MAX_IMAGE_PIXELS } from '@tsugimeshi/core';
import PQueue from 'p-queue';
import sharp from 'sharp';
import { ApiError } from '../../ApiError.js';

const ACCEPTED_FORMATS = ['jpeg', 'png', 'webp'];
const FULL_SIZE = { maxEdgePx: 2048, quality: 82 };
const THUMBNAIL_SIZE = { maxEdgePx: 480, quality: 75 };
const ENCODE_TIMEOUT_SECONDS = 20;

// Memory is per process, and so is this bound: a progressive JPEG is decoded whole.
const encodeQueue = new PQueue({ concurrency: 2 });
// No input is read twice, so the cache would only hold memory and file descriptors.
sharp.cache(false);

function rejectInvalidImage() {
  throw new ApiError('invalid_image', 'file: expected a complete JPEG, PNG or WebP image');
}

// sharp writes no metadata unless asked to, so GPS and every other tag are dropped.
const encodeJpeg = (input, { maxEdgePx, quality }) =>
  sharp(input, { autoOrient: true, failOn: 'error', limitInputPixels: MAX_IMAGE_PIXELS })
    .resize(maxEdgePx, maxEdgePx, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality })
    .timeout({ seconds: ENCODE_TIMEOUT_SECONDS })
    .toBuffer();

/**
 * Re-encodes the image at `filePath` as upright JPEGs without metadata.
 * @returns {Promise<{full: Buffer, thumbnail: Buffer}>}
 * @throws {ApiError} `invalid_image` or `image_too_large`
 */
export const encodePhoto = (filePath) =>
  encodeQueue.add(async () => {
    const { format, width, height } = await sharp(filePath, { limitInputPixels: false })
      .metadata()
      .catch(rejectInvalidImage);
    if (!ACCEPTED_FORMATS.includes(format)) rejectInvalidImage();
    if (width * height > MAX_IMAGE_PIXELS) {
      throw new ApiError('image_too_large', `file: the limit is ${MAX_IMAGE_PIXELS} pixels`);
    }
    const full = await encodeJpeg(filePath, FULL_SIZE).catch(rejectInvalidImage);
    return { full, thumbnail: await encodeJpeg(full, THUMBNAIL_SIZE) };
  });

/** Disables, for the whole process, the decoders of every format that uploads may not have. */
export function restrictImageDecoders() {
  sharp.block({ operation: ['VipsForeignLoad'] });
  sharp.unblock({
    operation: ['VipsForeignLoadJpeg', 'VipsForeignLoadPng', 'VipsForeignLoadWebp'],
  });
}
