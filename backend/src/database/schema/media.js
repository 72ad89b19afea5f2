import { index, pgEnum, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn, createSafeIntegerColumn } from '../columns.js';
import { createUserIdColumn } from './accounts.js';

export const photoPurpose = pgEnum('photo_purpose', ['meal', 'dish', 'body']);

export const photos = pgTable(
  'photos',
  {
    photoKey: uuid().notNull(),
    userId: createUserIdColumn().notNull(),
    purpose: photoPurpose().notNull(),
    // Unique for each upload, so that no upload or deletion can touch the files of another.
    storagePrefix: text().notNull(),
    byteCount: createSafeIntegerColumn().notNull(),
    unreferencedSince: createInstantColumn(),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.photoKey] }),
    index('photos_key_index').on(table.photoKey),
  ],
);

/** Media store prefixes to delete. A row outlives a crash and leaves when its files are gone. */
export const mediaDeletions = pgTable('media_deletions', {
  storagePrefix: text().primaryKey(),
  dueAt: createInstantColumn().notNull(),
});
