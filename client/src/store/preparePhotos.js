import { isTruncatedJpeg, MAX_IMAGE_PIXELS, parseCaptureTime } from '@tsugimeshi/core';

async function prepareSource({ preparePhoto, fileStore }, source) {
  const { uri, width, height, dateTimeOriginal } = source;
  if (width * height > MAX_IMAGE_PIXELS) return { failureCode: 'tooLarge' };
  try {
    if (isTruncatedJpeg(await fileStore.readBytes(uri))) return { failureCode: 'unreadable' };
    return {
      photo: { uri: await preparePhoto(uri), capturedAt: parseCaptureTime(dateTimeOriginal) },
    };
  } catch {
    return { failureCode: 'unreadable' };
  }
}

/**
 * Converts the first `maxCount` of `sources`, from the camera or the picker, to temporary JPEGs and
 * deletes the sources, which still hold their metadata. One image is decoded at a time.
 * @param {(progress: {completedCount: number, totalCount: number}) => void} options.onProgress
 * @returns {Promise<{photos: {uri: string, capturedAt: ?object}[], failureCodes: string[]}>} Each
 *   skipped source has a code: `tooMany`, `tooLarge` or `unreadable`.
 */
export async function preparePhotos(services, sources, { maxCount, onProgress }) {
  const photos = [];
  const failureCodes = [];
  for (const [index, source] of sources.entries()) {
    onProgress({ completedCount: index, totalCount: sources.length });
    const { photo, failureCode } =
      photos.length < maxCount ? await prepareSource(services, source) : { failureCode: 'tooMany' };
    if (photo) photos.push(photo);
    else failureCodes.push(failureCode);
    services.fileStore.deleteTemporaryFile(source.uri);
  }
  return { photos, failureCodes };
}
