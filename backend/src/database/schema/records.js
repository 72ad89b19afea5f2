import { isNotNull, sql } from 'drizzle-orm';
import { date, index, integer, jsonb, pgTable, primaryKey, text, uuid } from 'drizzle-orm/pg-core';
import { createSafeIntegerColumn } from '../columns.js';
import { createUserIdColumn } from './accounts.js';

/** The latest version of every diary record. A tombstone has null `data`. */
export const records = pgTable(
  'records',
  {
    userId: createUserIdColumn().notNull(),
    type: text().notNull(),
    id: text().notNull(),
    date: date(),
    updatedAt: createSafeIntegerColumn().notNull(),
    deviceId: text().notNull(),
    data: jsonb(),
    // The photo keys in `data`; null if there is none, which keeps the row out of the GIN index.
    photoKeys: uuid().array(),
    revision: createSafeIntegerColumn().notNull(),
    // The size of `data` as JSON, by which a query bounds its result without reading the data.
    dataBytes: integer()
      .notNull()
      .generatedAlwaysAs(sql`coalesce(octet_length(data::text), 0)`),
  },
  (table) => [
    primaryKey({ columns: [table.userId, table.type, table.id] }),
    index('records_revision_index').on(table.userId, table.revision),
    index('records_date_index').on(table.userId, table.type, table.date),
    index('records_photo_keys_index')
      .using('gin', table.photoKeys)
      .where(isNotNull(table.photoKeys)),
  ],
);
