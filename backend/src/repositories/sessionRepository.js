import DataLoader from 'dataloader';
import { eq, sql } from 'drizzle-orm';
import { deletedAccountTokens, sessions, users } from '../database/schema/accounts.js';
import { USER_COLUMNS } from './userRepository.js';

/** Returns the queries on sessions. */
export function createSessionRepository(db) {
  const selectSessions = db
    .select({ tokenHash: sessions.tokenHash, userId: users.id, revision: users.revision })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .where(sql`${sessions.tokenHash} = any(${sql.placeholder('tokenHashes')})`)
    .prepare('select_sessions');

  async function loadSessions(tokenHashes) {
    const rows = await selectSessions.execute({ tokenHashes });
    const sessionsByHash = new Map(rows.map((row) => [row.tokenHash, row]));
    return tokenHashes.map((tokenHash) => sessionsByHash.get(tokenHash));
  }

  // The requests of one event loop turn share a query. It starts after the last of them arrived
  // and nothing is cached, so none of them sees a session that was already revoked.
  const sessionLoader = new DataLoader(loadSessions, {
    cache: false,
    batchScheduleFn: setImmediate,
  });

  return {
    /** Returns `{tokenHash, userId, revision}` or undefined. */
    findSession: (tokenHash) => sessionLoader.load(tokenHash),

    isDeletedAccountToken: async (tokenHash) =>
      (await db.$count(deletedAccountTokens, eq(deletedAccountTokens.tokenHash, tokenHash))) > 0,

    /** Adds a session for `newUser.email`, inserting `newUser` if it is new. Returns the user. */
    createSession: ({ tokenHash, newUser, now }) =>
      db.transaction(async (transaction) => {
        const [user] = await transaction
          .insert(users)
          .values({ ...newUser, createdAt: now })
          // DO NOTHING would neither return nor lock the existing row.
          .onConflictDoUpdate({ target: users.email, set: { email: newUser.email } })
          .returning(USER_COLUMNS);
        await transaction.insert(sessions).values({ tokenHash, userId: user.id, createdAt: now });
        return user;
      }),

    deleteSession: (tokenHash) => db.delete(sessions).where(eq(sessions.tokenHash, tokenHash)),
  };
}
