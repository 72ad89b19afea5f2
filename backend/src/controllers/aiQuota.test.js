import { randomUUID } from 'node:crypto';
import { MS_PER_HOUR } from '@tsugimeshi/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { FAKE_RECEIPTS } from '../../../dev/fakeReceipts.js';
import { countAiUses, requestAi } from '../../../tests/support/aiRequests.js';
import { formatOutcome } from '../../../tests/support/formatOutcome.js';
import { createFakeClock, signIn, startTestBackend } from '../../../tests/support/index.js';
import { startAdditionalInstance } from '../../../tests/support/startAdditionalInstance.js';

const clock = createFakeClock(Date.UTC(2027, 0, 7));
let backend;
beforeAll(async () => {
  backend = await startTestBackend({ clock });
});
afterAll(() => backend.close());

const setTime = (isoTime) => clock.advanceTime(Date.parse(isoTime) - clock.now());
const postSentence = (account, fields) =>
  requestAi(account, 'sentence', { text: 'a banana', ...fields });

async function signInWithPremium(timeZone) {
  const account = await signIn(backend, { timeZone });
  await account.request('POST', '/entitlement', { receipt: FAKE_RECEIPTS.premium });
  return account;
}

async function exhaustQuota(account) {
  let admittedCount = 0;
  while ((await postSentence(account)).status === 200) admittedCount += 1;
  return admittedCount;
}

test('fifty concurrent requests with ten uses left admit ten, across two instances', async () => {
  const otherBackend = await startAdditionalInstance(backend, { clock });
  const account = await signIn(backend);
  const sessions = [account, await signIn(otherBackend, { email: account.user.email })];

  const replies = await Promise.all(
    Array.from({ length: 50 }, (_, index) => postSentence(sessions[index % 2])),
  );
  expect(replies.map(formatOutcome).sort()).toEqual([
    ...Array(10).fill('200'),
    ...Array(40).fill('429 ai_free_limit'),
  ]);
  expect(await countAiUses(account)).toBe(10);
});

test('uses are recorded by local date and feature, and failures are not', async () => {
  setTime('2027-01-07T16:00Z');
  const account = await signIn(backend, { timeZone: 'Asia/Tokyo' });
  await postSentence(account);
  await postSentence(account);
  await requestAi(account, 'fridge', { text: 'eggs' });
  expect(formatOutcome(await postSentence(account, { text: '?!' }))).toBe('422 ai_unreadable');
  expect(
    await backend.queryRows(
      'select date::text, feature, count from ai_usage where user_id = $1 order by count',
      [account.user.id],
    ),
  ).toEqual([
    { date: '2027-01-08', feature: 'fridge', count: 1 },
    { date: '2027-01-08', feature: 'sentence', count: 2 },
  ]);
});

test('a repeated requestId returns the stored result for a day, also at the limit', async () => {
  const [account, otherAccount] = [await signIn(backend), await signIn(backend)];
  const requestId = randomUUID();
  const { body: firstReply } = await postSentence(account, { requestId });
  await exhaustQuota(account);

  const { body: repeatedReply } = await postSentence(account, { requestId, text: 'an apple' });
  expect(repeatedReply).toEqual({
    ...firstReply,
    quotaUsage: { used: 10, limit: 10, period: 'total' },
  });
  expect((await account.request('GET', `/ai/results/${requestId}`)).body).toEqual(repeatedReply);
  expect((await otherAccount.request('GET', `/ai/results/${requestId}`)).status).toBe(404);
  expect(formatOutcome(await requestAi(account, 'plan', { requestId }))).toBe(
    '409 request_id_reused',
  );

  clock.advanceTime(24 * MS_PER_HOUR);
  expect(formatOutcome(await postSentence(account, { requestId }))).toBe('429 ai_free_limit');
});

test('the reservation of a crashed instance expires without costing a use', async () => {
  const account = await signIn(backend);
  await backend.queryRows("insert into ai_results values ($1, 'crashed', 'sentence', null, $2)", [
    account.user.id,
    new Date(clock.now() - 60_000),
  ]);
  expect((await postSentence(account, { requestId: 'crashed' })).status).toBe(200);
  expect(await exhaustQuota(account)).toBe(9);
});

test("premium has twenty uses until midnight in the account's time zone", async () => {
  setTime('2027-02-01T23:00+09:00');
  const account = await signInWithPremium('Asia/Tokyo');
  expect(await exhaustQuota(account)).toBe(20);
  const refusal = await postSentence(account);
  expect([formatOutcome(refusal), refusal.headers.get('retry-after')]).toEqual([
    '429 ai_daily_limit',
    '3600',
  ]);

  setTime('2027-02-02T00:00+09:00');
  expect((await postSentence(account)).body.quotaUsage).toEqual({
    used: 1,
    limit: 20,
    period: 'day',
    resetsAt: '2027-02-02T15:00:00.000Z',
  });
});

test('changing the time zone grants no extra uses', async () => {
  setTime('2027-03-01T21:30+09:00');
  const account = await signInWithPremium('Asia/Tokyo');
  const setTimeZone = (timeZone) => account.request('PATCH', '/account', { timeZone });
  await exhaustQuota(account);

  // It is already tomorrow in Auckland.
  await setTimeZone('Pacific/Auckland');
  expect(await exhaustQuota(account)).toBe(0);

  // Shanghai's midnight comes one hour after Tokyo's.
  setTime('2027-03-02T00:00+09:00');
  await setTimeZone('Asia/Shanghai');
  expect(await exhaustQuota(account)).toBe(20);
  setTime('2027-03-02T00:00+08:00');
  expect(await exhaustQuota(account)).toBe(0);
  setTime('2027-03-03T00:00+08:00');
  expect((await postSentence(account)).status).toBe(200);
});

test('the 23-hour day of a daylight-saving change ends at its midnight', async () => {
  setTime('2027-03-13T12:00-05:00');
  const account = await signInWithPremium('America/New_York');
  await postSentence(account);
  setTime('2027-03-14T12:00-04:00');
  expect((await postSentence(account)).body.quotaUsage.resetsAt).toBe('2027-03-15T04:00:00.000Z');
});

test('premium uses leave the free uses untouched', async () => {
  const account = await signInWithPremium('UTC');
  await postSentence(account);
  await account.request('POST', '/entitlement', { receipt: FAKE_RECEIPTS.expired });
  expect((await postSentence(account)).body.quotaUsage).toEqual({
    used: 1,
    limit: 10,
    period: 'total',
  });
});
