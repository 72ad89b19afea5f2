import { eq } from 'drizzle-orm';
import { entitlements } from '../database/schema/entitlements.js';

/** Returns the queries on entitlements. */
export function createEntitlementRepository(db) {
  return {
    /** Returns `{premium, expiresAt}` as it applies at `now`. */
    async getEntitlement(userId, now) {
      const [row] = await db.select().from(entitlements).where(eq(entitlements.userId, userId));
      const { premium = false, expiresAt = null } = row ?? {};
      return { premium: premium && (expiresAt === null || expiresAt > now), expiresAt };
    },
  };
}
