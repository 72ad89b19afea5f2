import { toRecord } from '@tsugimeshi/core';
import { and, between, desc, eq, gt, isNotNull, lte, max, sql } from 'drizzle-orm';
import { photos } from '../database/schema/media.js';
import { records } from '../database/schema/records.js';
import { selectRecordPage, toPage } from './selectRecordPage.js';

/** The most JSON that one list of records holds. A single record can have 0.5 MB. */
export const MAX_LIST_BYTES = 8 * 1024 * 1024;
const ITERATION_PAGE_SIZE = { limit: 250, maxBytes: 256 * 1024 };

const isLiveRecord = (userId, type) =>
  and(eq(records.userId, userId), eq(records.type, type), isNotNull(records.data));

/**
 * Returns the queries that read a user's live records, each as `{id, ...data}`. A list ends after
 * `limit` records or `MAX_LIST_BYTES`, whichever comes first.
 */
export function createRecordRepository(db) {
  async function readPage(userId, type, { condition, ...options }) {
    const { rows, hasMore } = toPage(
      await selectRecordPage(db, {
        columns: { id: records.id, data: records.data },
        where: and(isLiveRecord(userId, type), condition),
        // A dated record's id starts with its date.
        orderColumn: 'id',
        maxBytes: MAX_LIST_BYTES,
        ...options,
      }),
    );
    return { records: rows.map(toRecord), hasMore };
  }

  async function findRecord(userId, type, id) {
    const rows = await db
      .select({ id: records.id, data: records.data })
      .from(records)
      .where(and(isLiveRecord(userId, type), eq(records.id, id)));
    return rows.map(toRecord)[0];
  }

  const readDateRange = (userId, type, { from, to, limit }) =>
    readPage(userId, type, { condition: between(records.date, from, to), limit });

  return {
    findRecord,

    findProfile: (userId) => findRecord(userId, 'profile', 'profile'),

    listRecords: async (userId, type, limit) => (await readPage(userId, type, { limit })).records,

    /** Returns the last `limit` records dated up to `to`, inclusive, oldest first. */
    async listLatestRecords(userId, type, { to, limit }) {
      const options = { condition: lte(records.date, to), direction: desc, limit };
      return (await readPage(userId, type, options)).records.reverse();
    },

    /** Returns `{records, hasMore}` for the dates `from` to `to`, both inclusive, oldest first. */
    readDateRange,

    /** Returns the `records` of `readDateRange`. */
    listDatedRecords: async (userId, type, range) =>
      (await readDateRange(userId, type, range)).records,

    /** Returns `{photoKey, date}` of each stored photo that a record names; a dish has no date. */
    listPhotoDates: (userId) =>
      db
        .select({ photoKey: photos.photoKey, date: max(records.date) })
        .from(records)
        .crossJoin(sql`unnest(${records.photoKeys}) as named_key`)
        .innerJoin(photos, and(eq(photos.userId, userId), eq(photos.photoKey, sql`named_key`)))
        .where(and(eq(records.userId, userId), isNotNull(records.photoKeys)))
        .groupBy(photos.photoKey),

    /** Yields every record of `type`, oldest date first, holding no connection between pages. */
    async *iterateRecords(userId, type) {
      let page;
      do {
        const condition = page && gt(records.id, page.records.at(-1).id);
        page = await readPage(userId, type, { condition, ...ITERATION_PAGE_SIZE });
        yield* page.records;
      } while (page.hasMore);
    },
  };
}
