// Each `account` here is the result of `signIn`.

/** Pushes `changes` and returns the reply. Throws unless the server accepts all of them. */
export async function pushChanges(account, ...changes) {
  const { body } = await account.request('POST', '/sync', { changes });
  if (body.rejected?.length !== 0) throw new Error(`POST /sync returned ${JSON.stringify(body)}`);
  return body;
}

/** Links two accounts with a code that `issuer` issues. Returns the link as `redeemer` sees it. */
export async function linkAccounts(issuer, redeemer) {
  const { code } = (await issuer.request('POST', '/links/codes')).body;
  const { status, body } = await redeemer.request('POST', '/links', { code });
  if (status !== 200) throw new Error(`POST /links returned ${status}: ${body.error.code}`);
  return body;
}
