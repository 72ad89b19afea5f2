// `database` is anything with `queryRows(statement, values)`, such as a test backend.
import { pushChanges } from '../../dev/server/pushChanges.js';

/**
 * Gives `account`, which has no records yet, `recordCount` copies of the meal log `change`:
 * `recordsPerDay` on its date and on each following date.
 */
export async function insertMealLogs(database, account, options) {
  const { change, recordCount, recordsPerDay = 4 } = options;
  await pushChanges(account, change);
  await database.queryRows(
    `with counter as (update users set revision = $2 where id = $1)
     insert into records (user_id, type, id, date, updated_at, device_id, data, revision)
     select user_id, type, copy_date || ':' || gen_random_uuid(), copy_date, updated_at, device_id,
       data || jsonb_build_object('date', copy_date), index + 1
     from records, generate_series(1, $2 - 1) as index,
       lateral (select date + (index / $3)::integer as copy_date) as dates
     where user_id = $1`,
    [account.user.id, recordCount, recordsPerDay],
  );
}

/** Links `clientCount` new dieters to the account `pro`. */
export const insertClients = (database, pro, clientCount) =>
  database.queryRows(
    `with clients as (
       insert into users (email, created_at)
       select gen_random_uuid(), now() from generate_series(1, $2) returning id)
     insert into links (client_id, pro_id, code, state, created_at, expires_at)
     select id, $1, id, 'active', now(), now() from clients`,
    [pro.user.id, clientCount],
  );
