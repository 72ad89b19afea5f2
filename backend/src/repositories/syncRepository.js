import { DATED_RECORD_TYPES, listPhotoKeys, MAX_CHANGES_PER_PULL } from '@tsugimeshi/core';
import { and, eq, gt, inArray, sql } from 'drizzle-orm';
import { users } from '../database/schema/accounts.js';
import { links } from '../database/schema/links.js';
import { sockets } from '../database/schema/realtime.js';
import { records } from '../database/schema/records.js';
import { IS_ACTIVE_LINK } from './linkConditions.js';
import { selectRecordPage, toPage } from './selectRecordPage.js';

const MAX_PULL_BYTES = 1024 * 1024;
const USER_ID = sql.placeholder('userId');

/**
 * One statement, and so one round trip, for a whole push. Updating the user's counter locks that
 * row until the commit, so a user's revisions become visible in order and a cursor skips none.
 */
function preparePush(db) {
  const counter = db.$with('counter').as(
    db
      .update(users)
      .set({
        revision: sql`${users.revision} + ${sql.placeholder('rowCount')}`,
        lastRecordAt: sql`greatest(${users.lastRecordAt}, ${sql.placeholder('lastRecordAt')})`,
      })
      .where(eq(users.id, USER_ID))
      .returning({ id: users.id, revision: users.revision }),
  );
  const written = db.$with('written').as(
    db
      .insert(records)
      .select(
        sql`select counter.id, change.type, change.id, date, "updatedAt", "deviceId", data,
              "photoKeys", counter.revision + "revisionOffset"
            from counter, jsonb_to_recordset(${sql.placeholder('rows')}) as change(
              type text, id text, date date, "updatedAt" bigint, "deviceId" text, data jsonb,
              "photoKeys" uuid[], "revisionOffset" integer)`,
      )
      .onConflictDoUpdate({
        target: [records.userId, records.type, records.id],
        set: {
          updatedAt: sql`excluded.updated_at`,
          deviceId: sql`excluded.device_id`,
          data: sql`excluded.data`,
          photoKeys: sql`excluded.photo_keys`,
          revision: sql`excluded.revision`,
        },
        // The SQL form of `compareVersions`.
        setWhere: sql`(excluded.updated_at, excluded.device_id collate "C")
          > (${records.updatedAt}, ${records.deviceId})`,
      })
      .returning({ type: records.type }),
  );
  const ownSocketIds = db
    .select({ id: sockets.id })
    .from(sockets)
    .where(eq(sockets.userId, USER_ID));
  const linkSockets = db
    .select({
      linkSocket: sql`json_build_object(
        'linkId', ${links.id}, 'proId', ${links.proId}, 'socketId', ${sockets.id})`,
    })
    .from(links)
    .innerJoin(sockets, inArray(sockets.userId, [links.clientId, links.proId]))
    .where(and(eq(links.clientId, USER_ID), IS_ACTIVE_LINK));

  return db
    .with(counter, written)
    .select({
      revision: counter.revision,
      writtenTypes: sql`array(select type from written)`,
      ownSocketIds: sql`array${ownSocketIds}`,
      linkSockets: sql`array${linkSockets}`,
    })
    .from(counter)
    .prepare('push_changes');
}

const preparePull = (db) =>
  selectRecordPage(db, {
    columns: {
      type: records.type,
      id: records.id,
      updatedAt: records.updatedAt,
      deviceId: records.deviceId,
      data: records.data,
      revision: records.revision,
    },
    where: and(eq(records.userId, USER_ID), gt(records.revision, sql.placeholder('since'))),
    orderColumn: 'revision',
    limit: MAX_CHANGES_PER_PULL,
    maxBytes: MAX_PULL_BYTES,
  }).prepare('pull_changes');

function toRow({ type, id, updatedAt, deviceId, data }, index, changes) {
  const photoKeys = listPhotoKeys(data);
  return {
    type,
    id,
    date: DATED_RECORD_TYPES.includes(type) ? id.split(':')[0] : undefined,
    updatedAt,
    deviceId,
    data,
    photoKeys: photoKeys.length > 0 ? photoKeys : undefined,
    revisionOffset: index + 1 - changes.length,
  };
}

/** Returns the prepared statements of push and pull. */
export function createSyncRepository(db) {
  const pushStatement = preparePush(db);
  const pullStatement = preparePull(db);
  return {
    /**
     * Stores each of `changes` (valid, at most one for a record) that is newer than its record.
     * Returns `{revision, writtenTypes, ownSocketIds, linkSockets}`, or undefined if the user is gone.
     */
    async writeChanges(userId, changes, lastRecordAt) {
      const rows = JSON.stringify(changes.map(toRow));
      const rowCount = changes.length;
      return (await pushStatement.execute({ userId, rows, rowCount, lastRecordAt }))[0];
    },

    /** Returns `{rows, hasMore}`: one page of the rows after the revision `since`, in order. */
    readPageSince: async (userId, since) => toPage(await pullStatement.execute({ userId, since })),
  };
}
