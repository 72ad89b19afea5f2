/**
 * Pushes `changes` as `account` (from `signIn`) and returns the reply.
 * @throws {Error} unless the server accepts all of them.
 */
export async function pushChanges(account, ...changes) {
  const { status, body } = await account.request('POST', '/sync', { changes });
  if (status !== 200 || body.rejected.length > 0) {
    throw new Error(`POST /sync returned ${status}: ${JSON.stringify(body)}`);
  }
  return body;
}
