import { date, integer, jsonb, pgEnum, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';
import { createInstantColumn } from '../columns.js';
import { createUserIdColumn } from './accounts.js';

export const aiFeature = pgEnum('ai_feature', [
  'sentence',
  'photo',
  'menu',
  'fridge',
  'plan',
  'review',
]);
export const quotaPeriod = pgEnum('quota_period', ['total', 'day']);

/** Successful uses by local date and feature. */
export const aiUsage = pgTable(
  'ai_usage',
  {
    userId: createUserIdColumn().notNull(),
    date: date().notNull(),
    feature: aiFeature().notNull(),
    count: integer().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.date, table.feature] })],
);

/** The counter that a use is reserved on: `total` for the free tier, `day` for premium. */
export const aiQuotaCounters = pgTable(
  'ai_quota_counters',
  {
    userId: createUserIdColumn().notNull(),
    period: quotaPeriod().notNull(),
    used: integer().notNull(),
    // From this instant `used` counts as 0; null for `total`. It is fixed at the day's first use,
    // so a change of time zone cannot bring it forward.
    resetsAt: createInstantColumn(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.period] })],
);

/** Replies kept for a repeated `requestId`. `result` is null while the request runs. */
export const aiResults = pgTable(
  'ai_results',
  {
    userId: createUserIdColumn().notNull(),
    requestId: text().notNull(),
    feature: aiFeature().notNull(),
    result: jsonb(),
    createdAt: createInstantColumn().notNull(),
  },
  (table) => [primaryKey({ columns: [table.userId, table.requestId] })],
);
