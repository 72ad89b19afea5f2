import { inArray, lt, sql } from 'drizzle-orm';
import { sockets } from '../database/schema/realtime.js';

const listIds = (rows) => rows.map(({ id }) => id);
// One array parameter: `inArray` takes one for each id, and a statement allows 65,535.
const hasSocketId = (socketIds) => sql`${sockets.id} = any(${sql.param(socketIds)})`;

/** Returns the queries on the open sockets of all instances. */
export function createSocketRepository(db) {
  return {
    insertSocket: (id, { userId, tokenHash }) =>
      db.insert(sockets).values({ id, userId, tokenHash }),

    deleteSocket: (socketId) => db.delete(sockets).where(hasSocketId([socketId])),

    listSocketIds: async (userIds) =>
      listIds(
        await db.select({ id: sockets.id }).from(sockets).where(inArray(sockets.userId, userIds)),
      ),

    /** Renews the rows of `socketIds` and returns the ids whose session still exists. */
    renewSockets: async (socketIds) =>
      listIds(
        await db
          .update(sockets)
          .set({ renewedAt: sql`now()` })
          .where(hasSocketId(socketIds))
          .returning({ id: sockets.id }),
      ),

    /** Deletes the rows that a crashed instance left behind. */
    deleteStaleSockets: () =>
      db.delete(sockets).where(lt(sockets.renewedAt, sql`now() - interval '1 hour'`)),
  };
}
