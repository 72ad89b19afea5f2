import { asc, lte, sql } from 'drizzle-orm';
import { records } from '../database/schema/records.js';

/**
 * Returns the query for the first records that match `where`, ordered by `orderColumn`: at most
 * `limit` rows and `maxBytes` of JSON in `data`, but always the first row. PostgreSQL never reads
 * the data of the rows beyond that. Pass the result to `toPage`.
 * @param {object} options.columns the selected fields; one of them is named `orderColumn`
 * @param {Function} [options.direction] Drizzle's `desc`, to reverse the order
 */
export function selectRecordPage(db, options) {
  const { columns, where, orderColumn, direction = asc, limit, maxBytes } = options;
  const order = direction(columns[orderColumn]);
  const window = sql`(order by ${order} rows unbounded preceding)`;
  const candidates = db
    .select({
      ...columns,
      isWithinMaxBytes: lte(
        sql`sum(${records.dataBytes}) over ${window}`,
        sql`greatest(${records.dataBytes}, ${maxBytes})`,
      ).as('is_within_max_bytes'),
      hasNextRow: sql`lead(true, 1, false) over ${window}`.as('has_next_row'),
    })
    .from(records)
    .where(where)
    .orderBy(order)
    .limit(limit)
    .as('candidates');
  return db
    .select()
    .from(candidates)
    .where(sql`${candidates.isWithinMaxBytes}`)
    .orderBy(direction(candidates[orderColumn]));
}

/** Returns `{rows, hasMore}` from the result of a `selectRecordPage` query. */
export const toPage = (rows) => ({ rows, hasMore: rows.at(-1)?.hasNextRow ?? false });
