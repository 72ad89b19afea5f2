import { addDays } from '@tsugimeshi/core';
import { ApiError } from '../ApiError.js';
import { MAX_LIST_BYTES } from '../repositories/recordRepository.js';
import { getUtcOffsetMinutes } from '../timeZones.js';

const MAX_RECORDS_PER_RANGE = 10_000;

/** Returns the clients of `proId`. Each has its current UTC offset; the zone's name is not shared. */
export async function listClients({ repositories, clock }, proId) {
  const clients = await repositories.links.listClients(proId);
  const now = new Date(clock.now());
  const offsetsByZone = {};
  return clients.map(({ timeZone, ...client }) => ({
    ...client,
    utcOffsetMinutes: (offsetsByZone[timeZone] ??= getUtcOffsetMinutes(now, timeZone)),
  }));
}

/**
 * Returns the records of `type` that a linked client has from `from` to `to`.
 * @throws {ApiError} `not_found` without an active link, or `range_too_large`
 */
export async function listClientRecords({ repositories }, type, { proId, clientId, from, to }) {
  if (!(await repositories.links.hasClient(proId, clientId))) {
    throw new ApiError('not_found', 'id: no such client');
  }
  const range = { from, to, limit: MAX_RECORDS_PER_RANGE };
  const { records, hasMore } = await repositories.records.readDateRange(clientId, type, range);
  if (hasMore) {
    throw new ApiError(
      'range_too_large',
      `from, to: the limit is ${MAX_RECORDS_PER_RANGE} records and ${MAX_LIST_BYTES} bytes; request fewer days`,
    );
  }
  return records;
}

/** Returns `{logs, previousDate}`: the logs in the range, and the last logged date before it or null. */
export async function getClientLogs(dependencies, query) {
  const logs = await listClientRecords(dependencies, 'mealLog', query);
  const { records } = dependencies.repositories;
  const [previousLog] = await records.listLatestRecords(query.clientId, 'mealLog', {
    to: addDays(query.from, -1),
    limit: 1,
  });
  return { logs, previousDate: previousLog?.date ?? null };
}

/** Returns `{weights, startWeightKg, targetWeightKg, units}`; no other profile field is shared. */
export async function getClientWeights(dependencies, query) {
  const weights = await listClientRecords(dependencies, 'weightLog', query);
  const profile = await dependencies.repositories.records.findProfile(query.clientId);
  return {
    weights,
    startWeightKg: profile?.startWeightKg ?? null,
    targetWeightKg: profile?.goal === 'lose' ? profile.targetWeightKg : null,
    units: profile?.units ?? 'metric',
  };
}
