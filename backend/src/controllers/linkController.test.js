import { MS_PER_DAY } from '@tsugimeshi/core';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import {
  createFakeClock,
  linkAccounts,
  signIn,
  startTestBackend,
} from '../../../tests/support/index.js';

const SEVEN_DAYS_MS = 7 * MS_PER_DAY;
const clock = createFakeClock();
let backend, dieter, pro;
beforeAll(async () => {
  backend = await startTestBackend({ clock });
});
beforeEach(async () => {
  [dieter, pro] = await Promise.all([
    signIn(backend, { displayName: 'Hana' }),
    signIn(backend, { role: 'pro', displayName: 'Midori Clinic' }),
  ]);
});
afterAll(() => backend.close());

const issueCode = async (account) => (await account.request('POST', '/links/codes')).body;
const listLinks = async (account) => (await account.request('GET', '/links')).body;

async function redeemCode(account, code) {
  const { status, body } = await account.request('POST', '/links', { code });
  return `${status} ${body.error?.code ?? body.state}`;
}

test('either role issues a code, and each side sees the name of the other', async () => {
  for (const [issuer, redeemer] of [
    [dieter, pro],
    [pro, dieter],
  ]) {
    const link = await linkAccounts(issuer, redeemer);
    expect(link).toMatchObject({ clientId: dieter.user.id, proId: pro.user.id, state: 'active' });
    expect(link.displayName).toBe(issuer.user.displayName);
    expect(await listLinks(issuer)).toEqual({
      links: [{ ...link, displayName: redeemer.user.displayName }],
      pendingCodes: [],
    });
    expect((await issuer.request('DELETE', `/links/${link.id}`)).status).toBe(204);
    expect((await listLinks(redeemer)).links).toEqual([]);
  }
});

test('a code is read regardless of case, width, spaces and hyphens', async () => {
  const { code } = await issueCode(dieter);
  const fullWidthSuffix = code
    .slice(4)
    .replace(/./g, (letter) => String.fromCharCode(letter.charCodeAt(0) + 0xfee0));
  expect(await redeemCode(pro, ` ${code.slice(0, 4).toLowerCase()}-${fullWidthSuffix}`)).toBe(
    '200 active',
  );
});

test('a code lasts seven days', async () => {
  const [first, second] = [await issueCode(dieter), await issueCode(dieter)];
  expect(Date.parse(first.expiresAt)).toBe(clock.now() + SEVEN_DAYS_MS);
  clock.advanceTime(SEVEN_DAYS_MS - 1);
  expect(await redeemCode(pro, first.code)).toBe('200 active');
  clock.advanceTime(1);
  expect(await redeemCode(pro, second.code)).toBe('410 link_code_expired');
  expect((await listLinks(dieter)).pendingCodes).toEqual([]);
});

test('a pending code is listed and can be cancelled', async () => {
  const pendingCode = await issueCode(pro);
  expect((await listLinks(pro)).pendingCodes).toEqual([pendingCode]);
  await pro.request('DELETE', `/links/${pendingCode.id}`);
  expect(await redeemCode(dieter, pendingCode.code)).toBe('410 link_code_expired');
});

test('twenty concurrent redemptions of one code make one link', async () => {
  const dieters = await Promise.all(Array.from({ length: 20 }, () => signIn(backend)));
  const { code } = await issueCode(pro);
  const results = await Promise.all(dieters.map((account) => redeemCode(account, code)));
  expect(results.sort()).toEqual(['200 active', ...Array(19).fill('410 link_code_expired')]);
  expect((await listLinks(pro)).links).toHaveLength(1);
});

test('the same role or an existing link refuses a code and leaves it valid', async () => {
  await linkAccounts(pro, dieter);
  const { code } = await issueCode(pro);
  expect(await redeemCode(pro, code)).toBe('409 link_role_mismatch');
  expect(await redeemCode(dieter, code)).toBe('409 already_linked');
  expect(await redeemCode(await signIn(backend), code)).toBe('200 active');
});

test('a user has ten failed attempts an hour, and a success is not one of them', async () => {
  await linkAccounts(dieter, pro);
  const results = await Promise.all(Array.from({ length: 11 }, () => redeemCode(pro, 'AAAA\0AAA')));
  expect(results.sort()).toEqual([
    ...Array(10).fill('404 link_code_not_found'),
    '429 rate_limited',
  ]);
});

test('a user has at most 100 pending codes, none with 0, O, 1 or I', async () => {
  for (let index = 0; index < 100; index += 1) {
    expect((await issueCode(pro)).code).toMatch(/^[2-9A-HJ-NP-Z]{8}$/);
  }
  expect((await issueCode(pro)).error.code).toBe('too_many_link_codes');
});

test("the professional's label is hidden from the dieter", async () => {
  const { id } = await linkAccounts(dieter, pro);
  const setLabel = async (label) => (await pro.request('PATCH', `/links/${id}`, { label })).body;
  expect((await setLabel(' Tuesday group ')).label).toBe('Tuesday group');
  expect((await pro.request('GET', '/clients')).body.clients[0].label).toBe('Tuesday group');
  expect((await listLinks(dieter)).links[0].label).toBeNull();
  expect((await setLabel('')).label).toBeNull();
});
