// A use is reserved by a row of `ai_results` without a result, and counted when the result is
// stored. A failure deletes the row, and after a crash it expires, so neither needs a refund.
import { AI_TIMEOUT_MS, MS_PER_DAY } from '@tsugimeshi/core';
import { and, eq, gt, isNotNull, isNull, not, or, sql } from 'drizzle-orm';
import { aiQuotaCounters, aiResults, aiUsage } from '../database/schema/ai.js';
import { getNextQuotaReset, toZonedWallClock } from '../timeZones.js';
import { runWithUserLock } from './runWithUserLock.js';

const RESERVATION_LIFETIME_MS = AI_TIMEOUT_MS + 10_000;
const RESULT_LIFETIME_MS = MS_PER_DAY;

const isRequest = (userId, requestId) =>
  and(eq(aiResults.userId, userId), eq(aiResults.requestId, requestId));
const isRunning = (now) =>
  and(isNull(aiResults.result), gt(aiResults.createdAt, new Date(now - RESERVATION_LIFETIME_MS)));
const isLive = (now) =>
  or(
    isRunning(now),
    and(isNotNull(aiResults.result), gt(aiResults.createdAt, new Date(now - RESULT_LIFETIME_MS))),
  );
const isReservation = ({ userId, requestId, createdAt }) =>
  and(isRequest(userId, requestId), eq(aiResults.createdAt, createdAt), isNull(aiResults.result));

async function readCounter(db, userId, period, now) {
  const [counter] = await db
    .select()
    .from(aiQuotaCounters)
    .where(and(eq(aiQuotaCounters.userId, userId), eq(aiQuotaCounters.period, period)));
  const { used = 0, resetsAt = null } = counter ?? {};
  return { used: resetsAt === null || resetsAt > now ? used : 0, resetsAt };
}

const selectRequest = async (db, userId, requestId, now) =>
  (
    await db
      .select()
      .from(aiResults)
      .where(and(isRequest(userId, requestId), isLive(now)))
  )[0];

/** Returns the queries on AI quota counters, usage and stored results. */
export function createAiQuotaRepository(db) {
  return {
    /** Returns `{used, resetsAt}` of `period` (`total` or `day`) at `now`; `resetsAt` may be past. */
    getCounter: (userId, period, now) => readCounter(db, userId, period, now),

    /** Returns `{feature, result}` of a stored or running request; `result` is null while it runs. */
    findRequest: (userId, requestId, now) => selectRequest(db, userId, requestId, now),

    /**
     * Reserves a use for `{userId, requestId, feature, period, limit, createdAt}`.
     * @returns {Promise<'reserved' | 'duplicate' | 'exhausted'>}
     */
    reserveUse: ({ userId, requestId, feature, period, limit, createdAt }) =>
      runWithUserLock(db, userId, async (transaction) => {
        if (await selectRequest(transaction, userId, requestId, createdAt)) return 'duplicate';
        const isOfUser = eq(aiResults.userId, userId);
        await transaction.delete(aiResults).where(and(isOfUser, not(isLive(createdAt))));
        const { used } = await readCounter(transaction, userId, period, createdAt);
        const runningCount = await transaction.$count(
          aiResults,
          and(isOfUser, isRunning(createdAt)),
        );
        if (used + runningCount >= limit) return 'exhausted';
        await transaction.insert(aiResults).values({ userId, requestId, feature, createdAt });
        return 'reserved';
      }),

    /** Stores `result` and counts the use. Returns false if `reservation` no longer exists. */
    completeUse: (reservation, result, now) =>
      runWithUserLock(db, reservation.userId, async (transaction, { timeZone }) => {
        const { userId, feature, period } = reservation;
        const { rowCount } = await transaction
          .update(aiResults)
          .set({ result })
          .where(isReservation(reservation));
        if (rowCount === 0) return false;
        const counter = await readCounter(transaction, userId, period, now);
        const values = {
          used: counter.used + 1,
          resetsAt: period === 'day' ? getNextQuotaReset(counter.resetsAt, now, timeZone) : null,
        };
        await transaction
          .insert(aiQuotaCounters)
          .values({ userId, period, ...values })
          .onConflictDoUpdate({
            target: [aiQuotaCounters.userId, aiQuotaCounters.period],
            set: values,
          });
        await transaction
          .insert(aiUsage)
          .values({ userId, feature, date: toZonedWallClock(now, timeZone).date, count: 1 })
          .onConflictDoUpdate({
            target: [aiUsage.userId, aiUsage.date, aiUsage.feature],
            set: { count: sql`${aiUsage.count} + 1` },
          });
        return true;
      }),

    releaseUse: (reservation) => db.delete(aiResults).where(isReservation(reservation)),

    deleteExpiredRequests: (now) => db.delete(aiResults).where(not(isLive(now))),
  };
}
