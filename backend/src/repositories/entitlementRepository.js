import { MS_PER_DAY } from '@tsugimeshi/core';
import { eq } from 'drizzle-orm';
import { ApiError } from '../ApiError.js';
import { entitlements, premiumCodes } from '../database/schema/entitlements.js';
import { hashSecret } from '../secrets.js';
import { runWithUserLock } from './runWithUserLock.js';

async function selectEntitlement(db, userId, now) {
  const [row] = await db.select().from(entitlements).where(eq(entitlements.userId, userId));
  const { premium = false, expiresAt = null } = row ?? {};
  return { premium: premium && (expiresAt === null || expiresAt > now), expiresAt };
}

const upsertEntitlement = (db, userId, entitlement) =>
  db
    .insert(entitlements)
    .values({ userId, ...entitlement })
    .onConflictDoUpdate({ target: entitlements.userId, set: entitlement });

/** Returns the queries on entitlements and premium codes. Codes are stored as hashes. */
export function createEntitlementRepository(db) {
  return {
    /** Returns `{premium, expiresAt}` as it applies at `now`. */
    getEntitlement: (userId, now) => selectEntitlement(db, userId, now),

    setEntitlement: (userId, entitlement) =>
      runWithUserLock(db, userId, (transaction) =>
        upsertEntitlement(transaction, userId, entitlement),
      ),

    insertCodes: ({ codes, durationDays, now }) =>
      db
        .insert(premiumCodes)
        .values(
          codes.map((code) => ({ codeHash: hashSecret(code), durationDays, createdAt: now })),
        ),

    /**
     * Adds the days of `code` to the user's premium period. Repeating one's own redemption changes
     * nothing, so a lost reply can be retried.
     * @throws {ApiError} `invalid_receipt` or `receipt_used`
     */
    redeemCode: ({ userId, code, now }) =>
      runWithUserLock(db, userId, async (transaction) => {
        const isCode = eq(premiumCodes.codeHash, hashSecret(code));
        const [row] = await transaction.select().from(premiumCodes).where(isCode).for('update');
        if (!row) throw new ApiError('invalid_receipt', 'receipt: no such premium code');
        if (row.redeemedBy === userId) return;
        if (row.redeemedAt)
          throw new ApiError('receipt_used', 'receipt: the code was already used');
        await transaction
          .update(premiumCodes)
          .set({ redeemedAt: now, redeemedBy: userId })
          .where(isCode);
        const { premium, expiresAt } = await selectEntitlement(transaction, userId, now);
        if (premium && expiresAt === null) return;
        const startMs = (premium ? expiresAt : now).getTime();
        await upsertEntitlement(transaction, userId, {
          premium: true,
          expiresAt: new Date(startMs + row.durationDays * MS_PER_DAY),
        });
      }),
  };
}
