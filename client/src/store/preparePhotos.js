import { MAX_IMAGE_PIXELS, parseCaptureTime } from '@tsugimeshi/core';

/**
 * Converts the first `maxCount` of `sources`, from the camera or the picker, to temporary JPEGs and
 * deletes the sources, which still hold their metadata. One image is decoded at a time.
 * @param {(progress: {completedCount: number, totalCount: number}) => void} options.onProgress
 * @returns {Promise<{photos: {uri: string, capturedAt: ?object}[], failureCodes: string[]}>} Each
 *   skipped source has a code: `tooMany`, `tooLarge` or `unreadable`.
 */
export async function preparePhotos({ preparePhoto, fileStore }, sources, options) {
  const { maxCount, onProgress } = options;
  const photos = [];
  const failureCodes = [];

  for (const [index, { uri, width, height, dateTimeOriginal }] of sources.entries()) {
    onProgress({ completedCount: index, totalCount: sources.length });
    if (photos.length >= maxCount) failureCodes.push('tooMany');
    else if (width * height > MAX_IMAGE_PIXELS) failureCodes.push('tooLarge');
    else {
      try {
        photos.push({
          uri: await preparePhoto(uri),
          capturedAt: parseCaptureTime(dateTimeOriginal),
        });
      } catch {
        failureCodes.push('unreadable');
      }
    }
    fileStore.deleteTemporaryFile(uri);
  }
  return { photos, failureCodes };
}
