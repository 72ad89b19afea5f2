import { bigint, timestamp } from 'drizzle-orm/pg-core';

/** Returns a `timestamptz` column that maps to a Date. */
export const createInstantColumn = () => timestamp({ withTimezone: true });

/** Returns a `bigint` column that maps to a JavaScript number. */
export const createSafeIntegerColumn = () => bigint({ mode: 'number' });
