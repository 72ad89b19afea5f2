import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createBodyPhotoChange, createPlanChange } from '../../../tests/support/changeFixtures.js';
import { uploadPhoto } from '../../../tests/support/imageFixtures.js';
import {
  createRequester,
  linkAccounts,
  pushChanges,
  signIn,
  startTestBackend,
} from '../../../tests/support/index.js';
import { startAdditionalInstance } from '../../../tests/support/startAdditionalInstance.js';
import { hashSecret } from '../secrets.js';

let backend, account;
beforeAll(async () => {
  backend = await startTestBackend();
});
beforeEach(async () => {
  account = await signIn(backend);
});
afterAll(() => backend.close());

const listOwnMediaPaths = async () =>
  (await backend.listMediaPaths()).filter((path) => path.includes(account.user.id));

const startInstance = (overrides) =>
  startAdditionalInstance(backend, { settings: { logLevel: 'silent' }, ...overrides });

async function listTablesContaining(values) {
  const tables = await backend.queryRows(
    "select tablename from pg_tables where schemaname = 'public' order by 1",
  );
  const matchingTables = [];
  for (const { tablename } of tables) {
    const rowsText = JSON.stringify(await backend.queryRows(`select * from ${tablename}`));
    if (values.some((value) => rowsText.includes(value))) matchingTables.push(tablename);
  }
  return matchingTables;
}

test('deletion leaves nothing of the user in any table or the media store', async () => {
  const { id, email } = account.user;
  const secondPhone = await signIn(backend, { email });
  const pro = await signIn(backend, { role: 'pro' });
  await account.request('PATCH', '/account', { displayName: 'private-name' });
  await pro.request('DELETE', `/links/${(await linkAccounts(pro, account)).id}`);
  await pro.request('PATCH', `/links/${(await linkAccounts(pro, account)).id}`, {
    label: 'private-label',
  });
  const { code } = (await account.request('POST', '/links/codes')).body;
  const photoKey = await uploadPhoto(account, { purpose: 'body' });
  await pushChanges(
    account,
    createBodyPhotoChange(photoKey),
    createPlanChange({ eventNote: 'private-note' }),
  );
  await backend.request('POST', '/auth/code', { email });
  for (const statement of [
    'insert into entitlements values ($1, true)',
    "insert into premium_codes values ('hash', 30, now(), now(), $1)",
    "insert into ai_usage values ($1, '2025-01-07', 'menu', 1)",
    "insert into ai_quota_counters values ($1, 'total', 1)",
    "insert into ai_results values ($1, 'private-request', 'menu', '{}', now())",
  ]) {
    await backend.queryRows(statement, [id]);
  }
  const privateValues = [id, email, hashSecret(id), hashSecret(email), photoKey, code, 'private-'];
  expect((await listTablesContaining(privateValues)).length).toBeGreaterThanOrEqual(12);

  expect((await account.request('DELETE', '/account')).status).toBe(204);
  expect(await listTablesContaining(privateValues)).toEqual([]);
  expect(await listOwnMediaPaths()).toEqual([]);
  expect((await pro.request('GET', '/clients')).body.clients).toEqual([]);
  expect((await signIn(backend, { email })).user.id).not.toBe(id);
  expect(await secondPhone.request('GET', '/sync')).toMatchObject({
    status: 401,
    body: { error: { code: 'account_deleted' } },
  });
});

test('a deletion that stopped before the files is finished at the next start', async () => {
  await uploadPhoto(account);
  const deleteFiles = () => Promise.reject(new Error('unavailable'));
  const failingInstance = await startInstance({ mediaStore: { deleteFiles } });
  await createRequester(failingInstance, account.token)('DELETE', '/account');
  expect(await listOwnMediaPaths()).not.toEqual([]);

  await startInstance();
  await expect.poll(() => listTablesContaining([account.user.id]), { timeout: 20_000 }).toEqual([]);
  expect(await listOwnMediaPaths()).toEqual([]);
});
