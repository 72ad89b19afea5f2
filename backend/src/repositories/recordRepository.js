import { and, between, desc, eq, gt, isNotNull, lte } from 'drizzle-orm';
import { records } from '../database/schema/records.js';
import { iterateRows } from './iterateRows.js';

const toRecord = ({ id, data }) => ({ id, ...data });

/** Returns the queries that read a user's live records, each as `{id, ...data}`. */
export function createRecordRepository(db) {
  const selectRecords = (userId, type, condition, order = records.id) =>
    db
      .select({ id: records.id, data: records.data })
      .from(records)
      .where(
        and(eq(records.userId, userId), eq(records.type, type), isNotNull(records.data), condition),
      )
      // A dated record's id starts with its date.
      .orderBy(order);

  return {
    findProfile: async (userId) => (await selectRecords(userId, 'profile')).map(toRecord)[0],

    findRecord: async (userId, type, id) =>
      (await selectRecords(userId, type, eq(records.id, id))).map(toRecord)[0],

    listRecords: async (userId, type, limit) =>
      (await selectRecords(userId, type).limit(limit)).map(toRecord),

    /** Returns the last `limit` records dated up to `to`, inclusive, oldest first. */
    async listLatestRecords(userId, type, { to, limit }) {
      const query = selectRecords(userId, type, lte(records.date, to), desc(records.id));
      return (await query.limit(limit)).map(toRecord).reverse();
    },

    /** Returns up to `limit` records dated `from` to `to`, both inclusive, oldest first. */
    async listDatedRecords(userId, type, { from, to, limit }) {
      const rows = await selectRecords(userId, type, between(records.date, from, to)).limit(limit);
      return rows.map(toRecord);
    },

    /** Yields every record of `type`, oldest date first. */
    async *iterateRecords(userId, type) {
      const rows = iterateRows((lastRow) =>
        selectRecords(userId, type, lastRow && gt(records.id, lastRow.id)),
      );
      for await (const row of rows) yield toRecord(row);
    },
  };
}
