import { and, eq, isNotNull } from 'drizzle-orm';
import { ApiError } from '../ApiError.js';
import { deletedAccountTokens, sessions, signInCodes, users } from '../database/schema/accounts.js';
import { links } from '../database/schema/links.js';
import { mediaDeletions } from '../database/schema/media.js';
import { records } from '../database/schema/records.js';
import { hashSecret } from '../secrets.js';
import { IS_ACTIVE_LINK, isLinkOfUser, LINK_ID_COLUMNS } from './linkConditions.js';
import { runWithUserLock } from './runWithUserLock.js';

/** The columns of the `user` object in replies. */
export const USER_COLUMNS = {
  id: users.id,
  email: users.email,
  role: users.role,
  displayName: users.displayName,
  language: users.language,
  timeZone: users.timeZone,
  createdAt: users.createdAt,
};

async function isRoleLocked(transaction, userId) {
  const profileCount = await transaction.$count(
    records,
    and(eq(records.userId, userId), eq(records.type, 'profile'), isNotNull(records.data)),
  );
  const linkCount = await transaction.$count(links, and(isLinkOfUser(userId), IS_ACTIVE_LINK));
  return profileCount + linkCount > 0;
}

async function prepareRoleChange(transaction, userId) {
  // Cancelled before the check: this waits for a concurrent redemption, whose link then counts.
  await transaction
    .update(links)
    .set({ state: 'revoked' })
    .where(and(isLinkOfUser(userId), eq(links.state, 'pending')));
  if (await isRoleLocked(transaction, userId)) {
    throw new ApiError('role_locked', 'role: cannot change while a profile or link exists');
  }
}

/** Returns the queries on users. */
export function createUserRepository(db) {
  return {
    findUser: async (userId) =>
      (await db.select(USER_COLUMNS).from(users).where(eq(users.id, userId)))[0],

    /** Sets `fields`. Another role cancels the user's pending codes, or throws `role_locked`. */
    updateUser: (userId, fields) =>
      runWithUserLock(db, userId, async (transaction, user) => {
        const { role = user.role } = fields;
        if (role !== user.role) await prepareRoleChange(transaction, userId);
        await transaction
          .update(users)
          .set({ ...fields, role })
          .where(eq(users.id, userId));
      }),

    /**
     * Deletes the user's rows in one transaction, which also queues the deletion of their files.
     * Returns `{email, activeLinks}`, each link as `{id, clientId, proId}`.
     */
    deleteUser: (userId, now) =>
      runWithUserLock(db, userId, async (transaction, { email }) => {
        const activeLinks = await transaction
          .delete(links)
          .where(and(isLinkOfUser(userId), IS_ACTIVE_LINK))
          .returning(LINK_ID_COLUMNS);
        const tokenHashes = transaction
          .select({ tokenHash: sessions.tokenHash })
          .from(sessions)
          .where(eq(sessions.userId, userId));
        await transaction.insert(deletedAccountTokens).select(tokenHashes);
        await transaction.insert(mediaDeletions).values({ storagePrefix: userId, dueAt: now });
        await transaction.delete(signInCodes).where(eq(signInCodes.emailHash, hashSecret(email)));
        await transaction.delete(users).where(eq(users.id, userId));
        return { email, activeLinks };
      }),
  };
}
