import { randomUUID } from 'node:crypto';
import { MS_PER_HOUR } from '@tsugimeshi/core';
import { ApiError } from '../ApiError.js';
import { encodePhoto } from '../services/media/encodePhoto.js';
import { publishLinkChange } from './linkHandlers.js';

const INCOMPLETE_UPLOAD_LIFETIME_MS = MS_PER_HOUR;

/** Returns the media store path of a photo's `size`, which is `full` or `thumbnail`. */
export const getPhotoPath = (storagePrefix, size) => `${storagePrefix}/${size}.jpg`;

// A photo usually arrives after its log, when the professional's viewer has already refetched.
async function publishSharedPhoto(dependencies, userId, photoKey) {
  const { links, photos } = dependencies.repositories;
  for (const link of await links.listActiveLinks(userId)) {
    if (link.clientId === userId && (await photos.findVisiblePhoto(link.proId, photoKey))) {
      await publishLinkChange(dependencies, link);
    }
  }
}

/**
 * Stores the image at `filePath` and returns its key. A key that is already stored keeps its image
 * and purpose, so a retry is harmless.
 * @throws {ApiError} `invalid_image`, `image_too_large`, `storage_full` or `media_unavailable`
 */
export async function storePhoto(dependencies, userId, upload) {
  const { repositories, mediaStore, clock } = dependencies;
  const { filePath, purpose, photoKey = randomUUID() } = upload;
  if (await repositories.photos.hasPhoto(userId, photoKey)) return photoKey;
  const { full, thumbnail } = await encodePhoto(filePath);

  // The deletion is scheduled first and cancelled with the insert, so no failure orphans a file.
  const storagePrefix = `${userId}/${randomUUID()}`;
  const dueAt = new Date(clock.now() + INCOMPLETE_UPLOAD_LIFETIME_MS);
  await repositories.mediaDeletions.scheduleDeletion(storagePrefix, dueAt);
  await Promise.all([
    mediaStore.writeFile(getPhotoPath(storagePrefix, 'full'), full),
    mediaStore.writeFile(getPhotoPath(storagePrefix, 'thumbnail'), thumbnail),
  ]);
  try {
    await repositories.photos.insertPhoto({
      userId,
      photoKey,
      purpose,
      storagePrefix,
      byteCount: full.length + thumbnail.length,
      unreferencedSince: new Date(clock.now()),
    });
  } catch (error) {
    // After any other error the insert may have committed, so the files are left to the queue.
    if (error instanceof ApiError) await deleteScheduledFiles(dependencies, storagePrefix);
    throw error;
  }
  await publishSharedPhoto(dependencies, userId, photoKey);
  return photoKey;
}

/** Returns the JPEG bytes of a photo that `userId` may see. Throws `not_found` otherwise. */
export async function readPhoto({ repositories, mediaStore }, userId, { photoKey, size }) {
  const photo = await repositories.photos.findVisiblePhoto(userId, photoKey);
  const bytes = photo && (await mediaStore.readFile(getPhotoPath(photo.storagePrefix, size)));
  if (!bytes) throw new ApiError('not_found', 'photoKey: no such photo');
  return bytes;
}

/** Deletes the files under `storagePrefix`, then its entry in the deletion queue. */
export async function deleteScheduledFiles({ repositories, mediaStore }, storagePrefix) {
  await mediaStore.deleteFiles(storagePrefix);
  await repositories.mediaDeletions.completeDeletion(storagePrefix);
}
