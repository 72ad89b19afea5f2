import { execFile } from 'node:child_process';
import { fileURLToPath } from 'node:url';
import { promisify } from 'node:util';
import { MS_PER_DAY } from '@tsugimeshi/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { formatOutcome } from '../../../tests/support/formatOutcome.js';
import { createFakeClock, signIn, startTestBackend } from '../../../tests/support/index.js';

const SCRIPT_PATH = fileURLToPath(new URL('../../scripts/issuePremiumCodes.js', import.meta.url));
const clock = createFakeClock();
let backend, codes;

const runScript = (...options) =>
  promisify(execFile)(process.execPath, [SCRIPT_PATH, ...options], {
    env: { DATABASE_URL: backend.databaseUrl },
  });

beforeAll(async () => {
  backend = await startTestBackend({ clock, hasFakes: false });
  codes = (await runScript('--count', '5')).stdout.trim().split('\n');
});
afterAll(() => backend.close());

const redeemCode = (account, receipt) => account.request('POST', '/entitlement', { receipt });
const getEntitlement = async (account) => (await account.request('GET', '/entitlement')).body;
const getTimeAfter = (dayCount) => new Date(clock.now() + dayCount * MS_PER_DAY).toISOString();

test('a code, however it is typed, gives thirty days; a second one extends them', async () => {
  const account = await signIn(backend);
  expect(await getEntitlement(account)).toEqual({ premium: false, expiresAt: null });
  const code = codes.pop();
  const expected = { premium: true, expiresAt: getTimeAfter(30) };
  expect((await redeemCode(account, ` ${code.toLowerCase().replaceAll('-', ' ')}`)).body).toEqual(
    expected,
  );
  expect((await redeemCode(account, code)).body).toEqual(expected);

  const expiresAt = getTimeAfter(60);
  expect((await redeemCode(account, codes.pop())).body).toEqual({ premium: true, expiresAt });
  clock.advanceTime(60 * MS_PER_DAY);
  expect(await getEntitlement(account)).toEqual({ premium: false, expiresAt });
});

test('of several accounts that redeem one code at once, one gets it', async () => {
  const accounts = await Promise.all([1, 2, 3].map(() => signIn(backend)));
  const code = codes.pop();
  const replies = await Promise.all(accounts.map((account) => redeemCode(account, code)));
  expect(replies.map(formatOutcome).sort()).toEqual([
    '200',
    '410 receipt_used',
    '410 receipt_used',
  ]);
});

test('a code stays used after its account is deleted', async () => {
  const account = await signIn(backend);
  const code = codes.pop();
  await redeemCode(account, code);
  await account.request('DELETE', '/account');
  expect(formatOutcome(await redeemCode(await signIn(backend), code))).toBe('410 receipt_used');
});

test('a user has ten failed tries an hour', async () => {
  const account = await signIn(backend);
  const replies = await Promise.all(Array.from({ length: 10 }, () => redeemCode(account, 'WRONG')));
  expect(new Set(replies.map(formatOutcome))).toEqual(new Set(['422 invalid_receipt']));
  expect(formatOutcome(await redeemCode(account, codes.pop()))).toBe('429 rate_limited');
});
