import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { createProfileChange } from '../../../tests/support/changeFixtures.js';
import {
  createFakeClock,
  linkAccounts,
  pushChanges,
  signIn,
  startTestBackend,
} from '../../../tests/support/index.js';

const clock = createFakeClock();
let backend, account;
beforeAll(async () => {
  backend = await startTestBackend({ clock });
});
beforeEach(async () => {
  account = await signIn(backend);
});
afterAll(() => backend.close());

const patchAccount = async (fields) => (await account.request('PATCH', '/account', fields)).body;

test('a new account sets its role and name, and has ten free AI uses', async () => {
  const fields = { role: 'pro', displayName: '花', language: 'vi', timeZone: 'Asia/Ho_Chi_Minh' };
  expect(await patchAccount({ ...fields, email: 'other@example.com', premium: true })).toEqual({
    user: { ...account.user, ...fields },
    entitlement: { premium: false, expiresAt: null },
    aiUsage: { used: 0, limit: 10, period: 'total' },
    canReadPhotos: true,
  });
});

test('a display name has 1 to 200 characters, and a time zone must exist', async () => {
  expect((await patchAccount({ displayName: '🍜'.repeat(200) })).error).toBeUndefined();
  for (const fields of [
    { displayName: 'a'.repeat(201) },
    { displayName: ' ' },
    { timeZone: 'Asia/Nowhere' },
  ]) {
    expect((await patchAccount(fields)).error.code).toBe('invalid_request');
  }
});

test.each([
  ['a profile', () => pushChanges(account, createProfileChange())],
  ['a link', async () => linkAccounts(account, await signIn(backend, { role: 'pro' }))],
])('%s locks the role', async (_, lockRole) => {
  await lockRole();
  await account.request('POST', '/links/codes');
  expect((await patchAccount({ role: 'pro' })).error.code).toBe('role_locked');
  expect((await patchAccount({ role: 'dieter', displayName: 'Mai' })).user.displayName).toBe('Mai');
  expect((await account.request('GET', '/links')).body.pendingCodes).toHaveLength(1);
});

test('a change of role cancels the pending codes', async () => {
  await patchAccount({ role: 'pro' });
  const { code } = (await account.request('POST', '/links/codes')).body;
  expect((await patchAccount({ role: 'dieter' })).user.role).toBe('dieter');
  const dieter = await signIn(backend);
  expect((await dieter.request('POST', '/links', { code })).status).toBe(410);
});

test('of a change of role and a concurrent redemption, exactly one succeeds', async () => {
  const pro = await signIn(backend, { role: 'pro' });
  const { code } = (await pro.request('POST', '/links/codes')).body;
  const replies = await Promise.all([
    account.request('POST', '/links', { code }),
    pro.request('PATCH', '/account', { role: 'dieter' }),
  ]);
  expect(replies.map(({ status }) => status).join()).toBeOneOf(['200,409', '410,200']);
});

test('premium has twenty uses a day until it expires', async () => {
  await backend.queryRows('insert into entitlements values ($1, true, $2)', [
    account.user.id,
    new Date(clock.now() + 1),
  ]);
  expect((await account.request('GET', '/account')).body).toMatchObject({
    entitlement: { premium: true },
    aiUsage: { limit: 20, period: 'day' },
  });
  clock.advanceTime(1);
  expect((await account.request('GET', '/account')).body.entitlement.premium).toBe(false);
});
