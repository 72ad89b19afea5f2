import { and, desc, eq, exists, gt, inArray, isNull, lte, not, or, sql, sum } from 'drizzle-orm';
import { ApiError } from '../ApiError.js';
import { links } from '../database/schema/links.js';
import { mediaDeletions, photos } from '../database/schema/media.js';
import { records } from '../database/schema/records.js';
import { iterateRows } from './iterateRows.js';
import { IS_ACTIVE_LINK } from './linkConditions.js';
import { runWithUserLock } from './runWithUserLock.js';

const MAX_STORED_BYTES_PER_USER = 10 * 1024 ** 3;

const isOwnPhoto = (userId, photoKey) =>
  and(eq(photos.userId, userId), eq(photos.photoKey, photoKey));

/** Returns the queries on stored photos. */
export function createPhotoRepository(db) {
  // True for a photo that a live record of its owner names; of `type`, if that is given.
  const isReferenced = (type) =>
    exists(
      db
        .select({ id: records.id })
        .from(records)
        .where(
          and(
            eq(records.userId, photos.userId),
            sql`${records.photoKeys} @> array[${photos.photoKey}]`,
            type && eq(records.type, type),
          ),
        ),
    );

  const isSharedWith = (proId) =>
    and(
      eq(photos.purpose, 'meal'),
      exists(
        db
          .select({ id: links.id })
          .from(links)
          .where(and(eq(links.clientId, photos.userId), eq(links.proId, proId), IS_ACTIVE_LINK)),
      ),
      isReferenced('mealLog'),
      not(isReferenced('bodyPhoto')),
    );

  return {
    hasPhoto: async (userId, photoKey) =>
      (await db.$count(photos, isOwnPhoto(userId, photoKey))) > 0,

    /** Returns `{storagePrefix}` if the user owns the photo or may see it as a professional. */
    async findVisiblePhoto(userId, photoKey) {
      const isOwner = eq(photos.userId, userId);
      const [photo] = await db
        .select({ storagePrefix: photos.storagePrefix })
        .from(photos)
        .where(and(eq(photos.photoKey, photoKey), or(isOwner, isSharedWith(userId))))
        .orderBy(desc(isOwner))
        .limit(1);
      return photo;
    },

    /**
     * Inserts `photo` and cancels the scheduled deletion of its files. Does neither if a concurrent
     * upload has stored the same key. Throws `storage_full`.
     */
    insertPhoto: (photo) =>
      runWithUserLock(db, photo.userId, async (transaction) => {
        const { rowCount } = await transaction.insert(photos).values(photo).onConflictDoNothing();
        if (rowCount === 0) return;
        const [{ storedBytes }] = await transaction
          .select({ storedBytes: sum(photos.byteCount).mapWith(Number) })
          .from(photos)
          .where(eq(photos.userId, photo.userId));
        if (storedBytes > MAX_STORED_BYTES_PER_USER) {
          throw new ApiError(
            'storage_full',
            `The limit of a user's photos is ${MAX_STORED_BYTES_PER_USER} bytes`,
          );
        }
        await transaction
          .delete(mediaDeletions)
          .where(eq(mediaDeletions.storagePrefix, photo.storagePrefix));
      }),

    /**
     * Marks the photos as referenced and returns those of `photoKeys` that are not stored. The row
     * locks order it with the removal of expired photos: a photo is either kept or reported.
     */
    async retainPhotos(userId, photoKeys) {
      const rows = await db
        .update(photos)
        .set({ unreferencedSince: null })
        .where(and(eq(photos.userId, userId), inArray(photos.photoKey, photoKeys)))
        .returning({ photoKey: photos.photoKey });
      const storedKeys = new Set(rows.map(({ photoKey }) => photoKey));
      return photoKeys.filter((photoKey) => !storedKeys.has(photoKey.toLowerCase()));
    },

    /** Schedules the deletion of the photos that no record has named since `cutoff`. */
    async expireUnreferencedPhotos({ now, cutoff }) {
      const isUnmarked = isNull(photos.unreferencedSince);
      await db
        .update(photos)
        .set({ unreferencedSince: null })
        .where(and(not(isUnmarked), isReferenced()));
      await db
        .update(photos)
        .set({ unreferencedSince: now })
        .where(and(isUnmarked, not(isReferenced())));
      const expired = db.$with('expired').as(
        db
          .delete(photos)
          .where(and(lte(photos.unreferencedSince, cutoff), not(isReferenced())))
          .returning({ storagePrefix: photos.storagePrefix, dueAt: photos.unreferencedSince }),
      );
      await db.with(expired).insert(mediaDeletions).select(db.select().from(expired));
    },

    /** Yields the user's photos as `{photoKey, purpose, storagePrefix}`. */
    iteratePhotos: (userId) =>
      iterateRows((lastRow) =>
        db
          .select({
            photoKey: photos.photoKey,
            purpose: photos.purpose,
            storagePrefix: photos.storagePrefix,
          })
          .from(photos)
          .where(and(eq(photos.userId, userId), lastRow && gt(photos.photoKey, lastRow.photoKey)))
          .orderBy(photos.photoKey),
      ),
  };
}
