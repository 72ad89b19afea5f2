import { and, eq, gt, isNull, or } from 'drizzle-orm';
import { aiQuotaCounters } from '../database/schema/ai.js';

/** Returns the queries on AI quota counters. */
export function createAiQuotaRepository(db) {
  return {
    /** Returns the number of uses in `period` (`total` or `day`) at `now`. */
    async countUses(userId, period, now) {
      const [counter] = await db
        .select({ used: aiQuotaCounters.used })
        .from(aiQuotaCounters)
        .where(
          and(
            eq(aiQuotaCounters.userId, userId),
            eq(aiQuotaCounters.period, period),
            or(isNull(aiQuotaCounters.resetsAt), gt(aiQuotaCounters.resetsAt, now)),
          ),
        );
      return counter?.used ?? 0;
    },
  };
}
