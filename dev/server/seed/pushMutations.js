import { MAX_CHANGES_PER_PUSH } from '@tsugimeshi/core';

/**
 * Pushes `mutations` as the signed-in `account` (from `signIn`), stamped with `updatedAt`.
 * @throws {Error} if the server refuses any of them.
 */
export async function pushMutations(account, mutations, updatedAt = Date.now()) {
  const changes = mutations.map((mutation) => ({ ...mutation, updatedAt, deviceId: 'seed' }));
  while (changes.length > 0) {
    const batch = changes.splice(0, MAX_CHANGES_PER_PUSH);
    const { status, body } = await account.request('POST', '/sync', { changes: batch });
    if (status !== 200 || body.rejected.length > 0) {
      throw new Error(`POST /sync returned ${status}: ${JSON.stringify(body)}`);
    }
  }
}
