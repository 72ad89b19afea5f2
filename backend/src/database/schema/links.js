import { sql } from 'drizzle-orm';
import { check, index, pgEnum, pgTable, text, uniqueIndex, uuid } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../columns.js';
import { createUserIdColumn } from './accounts.js';

export const linkState = pgEnum('link_state', ['pending', 'active', 'revoked']);

/** A pending link has only the id of the side that issued its code. */
export const links = pgTable(
  'links',
  {
    id: uuid().primaryKey().defaultRandom(),
    clientId: createUserIdColumn(),
    proId: createUserIdColumn(),
    code: text().notNull().unique(),
    state: linkState().notNull().default('pending'),
    // Visible to the professional only.
    label: text(),
    // When the code was issued; reset when it is redeemed.
    createdAt: createInstantColumn().notNull(),
    expiresAt: createInstantColumn().notNull(),
  },
  ({ clientId, proId, state }) => [
    index('links_client_index').on(clientId),
    index('links_pro_index').on(proId),
    uniqueIndex('links_active_pair_index')
      .on(clientId, proId)
      .where(sql`${state} = 'active'`),
    check(
      'links_active_pair_check',
      sql`${state} <> 'active' or (${clientId} <> ${proId}) is true`,
    ),
  ],
);
