import { and, eq, gt, lt, lte, sql } from 'drizzle-orm';
import { signInCodes } from '../database/schema/accounts.js';
import { hashSecret } from '../secrets.js';

const MAX_ATTEMPTS_PER_CODE = 5;

const hashCode = (email, code) => hashSecret(`${email}:${code}`);

/** Returns the queries on sign-in codes. An email address has at most one. */
export function createSignInCodeRepository(db) {
  return {
    async replaceCode({ email, code, language, expiresAt }) {
      const columns = { codeHash: hashCode(email, code), language, expiresAt, attemptCount: 0 };
      await db
        .insert(signInCodes)
        .values({ emailHash: hashSecret(email), ...columns })
        .onConflictDoUpdate({ target: signInCodes.emailHash, set: columns });
    },

    /**
     * Counts one attempt; a match uses up all of them. One statement does both, so concurrent
     * requests get no extra attempt. Returns `{language}` on a match, else null.
     */
    async consumeCode({ email, code, now }) {
      const isMatch = eq(signInCodes.codeHash, hashCode(email, code));
      const [attempt] = await db
        .update(signInCodes)
        .set({
          attemptCount: sql`case when ${isMatch} then ${MAX_ATTEMPTS_PER_CODE}
            else ${signInCodes.attemptCount} + 1 end`,
        })
        .where(
          and(
            eq(signInCodes.emailHash, hashSecret(email)),
            lt(signInCodes.attemptCount, MAX_ATTEMPTS_PER_CODE),
            gt(signInCodes.expiresAt, now),
          ),
        )
        .returning({ isMatch, language: signInCodes.language });
      return attempt?.isMatch ? { language: attempt.language } : null;
    },

    deleteExpiredCodes: (now) => db.delete(signInCodes).where(lte(signInCodes.expiresAt, now)),
  };
}
