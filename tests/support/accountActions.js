// Each `account` here is the result of `signIn`.

/** Pushes `changes` and returns the reply. Throws unless the server accepts all of them. */
export async function pushChanges(account, ...changes) {
  const { body } = await account.request('POST', '/sync', { changes });
  if (body.rejected?.length !== 0) throw new Error(`POST /sync returned ${JSON.stringify(body)}`);
  return body;
}
