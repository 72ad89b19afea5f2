import { index, integer, pgEnum, pgTable, text, uuid, varchar } from 'drizzle-orm/pg-core';
import { createInstantColumn, createSafeIntegerColumn } from '../columns.js';

export const userRole = pgEnum('user_role', ['dieter', 'pro']);

export const users = pgTable('users', {
  id: uuid().primaryKey().defaultRandom(),
  email: text().notNull().unique(),
  role: userRole().notNull().default('dieter'),
  displayName: text(),
  language: text().notNull().default('en'),
  timeZone: text().notNull().default('UTC'),
  createdAt: createInstantColumn().notNull(),
  // The last revision that a push allocated to this user's records.
  revision: createSafeIntegerColumn().notNull().default(0),
  // The time of the latest write to a record type that professionals can read.
  lastRecordAt: createInstantColumn(),
});

/** Returns a foreign key to `users.id`. Account deletion relies on its cascade. */
export const createUserIdColumn = () => uuid().references(() => users.id, { onDelete: 'cascade' });

export const sessions = pgTable(
  'sessions',
  {
    tokenHash: text().primaryKey(),
    userId: createUserIdColumn().notNull(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [index('sessions_user_index').on(table.userId)],
);

/** Token hashes of deleted accounts. They name no user. */
export const deletedAccountTokens = pgTable('deleted_account_tokens', {
  tokenHash: text().primaryKey(),
});

export const signInCodes = pgTable('sign_in_codes', {
  emailHash: text().primaryKey(),
  codeHash: text().notNull(),
  language: text().notNull(),
  attemptCount: integer().notNull().default(0),
  expiresAt: createInstantColumn().notNull(),
});

/** rate-limiter-flexible prescribes the names and the order of these columns. */
export const rateLimits = pgTable('rate_limits', {
  key: varchar({ length: 255 }).primaryKey(),
  points: integer().notNull().default(0),
  expire: createSafeIntegerColumn(),
});
