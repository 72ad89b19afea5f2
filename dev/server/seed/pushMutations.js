import { MAX_CHANGES_PER_PUSH } from '@tsugimeshi/core';
import { pushChanges } from '../pushChanges.js';

/**
 * Pushes `mutations` as the signed-in `account` (from `signIn`), stamped with `updatedAt`.
 * @throws {Error} if the server refuses any of them.
 */
export async function pushMutations(account, mutations, updatedAt = Date.now()) {
  const changes = mutations.map((mutation) => ({ ...mutation, updatedAt, deviceId: 'seed' }));
  while (changes.length > 0) {
    await pushChanges(account, ...changes.splice(0, MAX_CHANGES_PER_PUSH));
  }
}
