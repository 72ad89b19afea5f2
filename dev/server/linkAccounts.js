/** Links two accounts with a code that `issuer` issues. Returns the link as `redeemer` sees it. */
export async function linkAccounts(issuer, redeemer) {
  const { code } = (await issuer.request('POST', '/links/codes')).body;
  const { status, body } = await redeemer.request('POST', '/links', { code });
  if (status !== 200) throw new Error(`POST /links returned ${status}: ${body.error.code}`);
  return body;
}
