import { and, eq, gt, lte } from 'drizzle-orm';
import { mediaDeletions } from '../database/schema/media.js';
import { iterateRows } from './iterateRows.js';

/** Returns the queries on the durable queue of media store prefixes to delete. */
export function createMediaDeletionRepository(db) {
  return {
    scheduleDeletion: (storagePrefix, dueAt) =>
      db.insert(mediaDeletions).values({ storagePrefix, dueAt }),

    completeDeletion: (storagePrefix) =>
      db.delete(mediaDeletions).where(eq(mediaDeletions.storagePrefix, storagePrefix)),

    iterateDueDeletions: (now) =>
      iterateRows((lastRow) =>
        db
          .select()
          .from(mediaDeletions)
          .where(
            and(
              lte(mediaDeletions.dueAt, now),
              lastRow && gt(mediaDeletions.storagePrefix, lastRow.storagePrefix),
            ),
          )
          .orderBy(mediaDeletions.storagePrefix),
      ),
  };
}
