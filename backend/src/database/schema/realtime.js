import { bigserial, customType, index, pgTable, text } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../columns.js';
import { createUserIdColumn, sessions } from './accounts.js';

const bytea = customType({ dataType: () => 'bytea' });

/**
 * The open sockets of all instances. Events are addressed to these ids, so a socket stops
 * receiving in the transaction that deletes its session.
 */
export const sockets = pgTable(
  'sockets',
  {
    id: text().primaryKey(),
    userId: createUserIdColumn().notNull(),
    tokenHash: text()
      .notNull()
      .references(() => sessions.tokenHash, { onDelete: 'cascade' }),
    renewedAt: createInstantColumn().notNull().defaultNow(),
  },
  (table) => [
    index('sockets_user_index').on(table.userId),
    index('sockets_session_index').on(table.tokenHash),
  ],
);

/** `@socket.io/postgres-adapter` prescribes this table, for messages too large for NOTIFY. */
export const socketIoAttachments = pgTable('socket_io_attachments', {
  id: bigserial({ mode: 'number' }).primaryKey(),
  createdAt: createInstantColumn().defaultNow(),
  payload: bytea(),
});
