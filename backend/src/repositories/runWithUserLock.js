import { eq } from 'drizzle-orm';
import { createAccountDeletedError } from '../ApiError.js';
import { users } from '../database/schema/accounts.js';

/**
 * Runs `operation(transaction, user)` while holding the lock on the user's row, which serialises
 * it with that user's pushes, uploads, role changes and deletion.
 * @throws {ApiError} `account_deleted` if the row is gone.
 */
export const runWithUserLock = (db, userId, operation) =>
  db.transaction(async (transaction) => {
    const [user] = await transaction.select().from(users).where(eq(users.id, userId)).for('update');
    if (!user) throw createAccountDeletedError();
    return operation(transaction, user);
  });
