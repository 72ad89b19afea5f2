import { getTableName } from 'drizzle-orm';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../ApiError.js';
import { rateLimits } from '../database/schema/accounts.js';
import { hashSecret } from '../secrets.js';

const SECONDS_PER_HOUR = 3600;
const SECONDS_PER_DAY = 24 * SECONDS_PER_HOUR;

const listRules = ({ signInCodesPerIpPerHour }) => [
  {
    name: 'signInIp',
    points: signInCodesPerIpPerHour,
    duration: SECONDS_PER_HOUR,
    unit: 'codes an hour for an IP address',
  },
  {
    name: 'signInHourly',
    points: 5,
    duration: SECONDS_PER_HOUR,
    unit: 'codes an hour for an email address',
  },
  {
    name: 'signInDaily',
    points: 20,
    duration: SECONDS_PER_DAY,
    unit: 'codes a day for an email address',
  },
  { name: 'linkCode', points: 10, duration: SECONDS_PER_HOUR, unit: 'failed link codes an hour' },
  {
    name: 'premiumCode',
    points: 10,
    duration: SECONDS_PER_HOUR,
    unit: 'failed premium codes an hour',
  },
  { name: 'aiAttempt', points: 120, duration: SECONDS_PER_HOUR, unit: 'AI attempts an hour' },
];

/** Returns fixed-window counters that all instances share. Subjects are stored as hashes. */
export function createRateLimitRepository(pool, settings) {
  const createLimiter = ({ name, points, duration }) =>
    new RateLimiterPostgres({
      storeClient: pool,
      storeType: 'pool',
      tableName: getTableName(rateLimits),
      tableCreated: true,
      clearExpiredByTimeout: false,
      keyPrefix: name,
      points,
      duration,
    });
  const rules = Object.fromEntries(
    listRules(settings).map((rule) => [rule.name, { ...rule, limiter: createLimiter(rule) }]),
  );

  return {
    /** Counts one use of `ruleName` by `subject`. Throws `rate_limited` past the limit. */
    async consumePoint(ruleName, subject) {
      const { limiter, points, unit } = rules[ruleName];
      try {
        await limiter.consume(hashSecret(subject));
      } catch (rejection) {
        if (!(rejection instanceof RateLimiterRes)) throw rejection;
        throw new ApiError('rate_limited', `The limit is ${points} ${unit}`, {
          headers: { 'Retry-After': String(Math.ceil(rejection.msBeforeNext / 1000)) },
        });
      }
    },

    /** Reverts one `consumePoint`. */
    refundPoint: (ruleName, subject) => rules[ruleName].limiter.reward(hashSecret(subject)),

    /** Deletes every counter of `subject`. */
    async deleteCounters(subject) {
      for (const { limiter } of Object.values(rules)) await limiter.delete(hashSecret(subject));
    },

    // Covers the whole table. The library stamps its windows with the system time.
    deleteExpiredCounters: () => rules.signInIp.limiter.clearExpired(Date.now()),
  };
}
