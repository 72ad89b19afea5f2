import { ApiError } from '../ApiError.js';

const MAX_RECORDS_PER_RANGE = 10_000;

/**
 * Returns the records of `type` that a linked client has from `from` to `to`.
 * @throws {ApiError} `not_found` without an active link, or `range_too_large`
 */
export async function listClientRecords({ repositories }, type, { proId, clientId, from, to }) {
  if (!(await repositories.links.hasClient(proId, clientId))) {
    throw new ApiError('not_found', 'id: no such client');
  }
  const limit = MAX_RECORDS_PER_RANGE + 1;
  const records = await repositories.records.listDatedRecords(clientId, type, { from, to, limit });
  if (records.length === limit) {
    throw new ApiError(
      'range_too_large',
      `from, to: the limit is ${MAX_RECORDS_PER_RANGE} records`,
    );
  }
  return records;
}

/** Returns `{weights, startWeightKg, targetWeightKg}`; no other profile field is shared. */
export async function getClientWeights(dependencies, query) {
  const weights = await listClientRecords(dependencies, 'weightLog', query);
  const profile = await dependencies.repositories.records.findProfile(query.clientId);
  return {
    weights,
    startWeightKg: profile?.startWeightKg ?? null,
    targetWeightKg: profile?.goal === 'lose' ? profile.targetWeightKg : null,
  };
}
