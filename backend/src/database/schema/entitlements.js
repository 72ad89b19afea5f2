import { boolean, index, integer, pgTable, text, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../columns.js';
import { createUserIdColumn, users } from './accounts.js';

/** A user without a row is on the free tier. Null `expiresAt` means no expiry. */
export const entitlements = pgTable('entitlements', {
  userId: createUserIdColumn().primaryKey(),
  premium: boolean().notNull(),
  expiresAt: createInstantColumn(),
});

export const premiumCodes = pgTable(
  'premium_codes',
  {
    codeHash: text().primaryKey(),
    durationDays: integer().notNull(),
    createdAt: createInstantColumn().notNull(),
    // Stays set after the account is deleted, so that the code remains used.
    redeemedAt: createInstantColumn(),
    redeemedBy: uuid().references(() => users.id, { onDelete: 'set null' }),
  },
  (table) => [index('premium_codes_user_index').on(table.redeemedBy)],
);
