import { randomUUID } from 'node:crypto';
import { LANGUAGES, MS_PER_MINUTE } from '@tsugimeshi/core';
import { afterAll, beforeAll, expect, test } from 'vitest';
import {
  createFakeClock,
  createRequester,
  signIn,
  startTestBackend,
} from '../../../tests/support/index.js';
import { startAdditionalInstance } from '../../../tests/support/startAdditionalInstance.js';

const clock = createFakeClock();
let backend;
beforeAll(async () => {
  backend = await startTestBackend({ clock });
});
afterAll(() => backend.close());

const createEmail = () => `${randomUUID()}@example.com`;
const postCode = (email, language) => backend.request('POST', '/auth/code', { email, language });
const verifyCode = (body) => backend.request('POST', '/auth/verify', body);
const listStatuses = (responses) => responses.map(({ status }) => status).sort();
const runConcurrently = (length, operation) => Promise.all(Array.from({ length }, operation));

async function requestCode(email = createEmail()) {
  expect((await postCode(email)).status).toBe(204);
  return { email, code: backend.inbox.findLatestCode(email) };
}

test('a first sign-in creates a dieter without a display name', async () => {
  const { user } = await signIn(backend, { email: 'first@example.com', language: 'ja' });
  expect(user).toEqual({
    id: expect.any(String),
    email: 'first@example.com',
    role: 'dieter',
    displayName: null,
    language: 'ja',
    timeZone: 'UTC',
    createdAt: new Date(clock.now()).toISOString(),
  });
});

test('case and spaces in the address reach the same account, whose role stays', async () => {
  const first = await signIn(backend, { email: 'name@example.com', role: 'pro' });
  const second = await signIn(backend, { email: ' Name@Example.COM ', role: 'dieter' });
  expect(second.user).toMatchObject({ id: first.user.id, role: 'pro' });
});

test.each([
  ['with a space', (code) => `${code.slice(0, 3)} ${code.slice(3)}`],
  ['in full-width digits', (code) => code.replace(/\d/g, (digit) => '０１２３４５６７８９'[digit])],
])('a code pasted %s is accepted', async (_, formatCode) => {
  const { email, code } = await requestCode();
  expect((await verifyCode({ email, code: formatCode(code) })).status).toBe(200);
});

test('each language has its own mail, which /dev/mail serves', async () => {
  const subjects = await Promise.all(
    LANGUAGES.map(async (language) => {
      const email = createEmail();
      await postCode(email, language);
      const { body } = await backend.request('GET', `/dev/mail?to=${email}`);
      expect(body).toMatchObject([{ to: email, text: expect.stringMatching(/^\d{6}$/m) }]);
      return body[0].subject.replace(/\d{6}/, '');
    }),
  );
  expect(new Set(subjects).size).toBe(6);
});

test.each(['', 'name', 'a@example.com, b@example.com', 'a@example.com\r\nBcc: b@example.com'])(
  'the address %j is refused',
  async (email) => {
    expect(await postCode(email)).toMatchObject({
      status: 422,
      body: { error: { code: 'invalid_email' } },
    });
  },
);

test('concurrent requests can use a code only once', async () => {
  const credentials = await requestCode();
  const responses = await runConcurrently(4, () => verifyCode(credentials));
  expect(listStatuses(responses)).toEqual([200, 401, 401, 401]);
});

test('a code is valid for ten minutes', async () => {
  const [first, second] = await runConcurrently(2, () => requestCode());
  clock.advanceTime(10 * MS_PER_MINUTE - 1);
  expect((await verifyCode(first)).status).toBe(200);
  clock.advanceTime(1);
  expect((await verifyCode(second)).body.error.code).toBe('invalid_code');
});

test.each([
  [4, 200],
  [5, 401],
])('after %i wrong attempts the right code gets %i', async (attemptCount, expectedStatus) => {
  const { email, code } = await requestCode();
  await runConcurrently(attemptCount, () => verifyCode({ email, code: `${code}0` }));
  expect((await verifyCode({ email, code })).status).toBe(expectedStatus);
});

test('an address gets five codes an hour and twenty a day', async () => {
  const email = createEmail();
  for (let hour = 0; hour < 4; hour += 1) {
    const responses = await runConcurrently(6, () => postCode(email));
    expect(listStatuses(responses)).toEqual([204, 204, 204, 204, 204, 429]);
    await backend.queryRows("update rate_limits set expire = 1 where key like 'signInHourly:%'");
  }
  const { body, headers } = await postCode(email);
  expect(body.error).toEqual({ code: 'rate_limited', message: expect.stringContaining('20') });
  expect(Number(headers.get('retry-after'))).toBeGreaterThan(3600);
});

test('codes that were used count towards the limit', async () => {
  const email = createEmail();
  for (let index = 0; index < 5; index += 1) await signIn(backend, { email });
  expect((await postCode(email)).status).toBe(429);
});

test('the IP limit counts the address that the trusted proxy reports', async () => {
  const settings = { trustedProxyCount: 1, signInCodesPerIpPerHour: 1 };
  const instance = await startAdditionalInstance(backend, { settings });
  async function postCodeFrom(forwardedFor) {
    const response = await fetch(`${instance.url}/auth/code`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor },
      body: JSON.stringify({ email: createEmail() }),
    });
    return response.status;
  }
  expect(await postCodeFrom('192.0.2.1')).toBe(204);
  expect(await postCodeFrom('192.0.2.9, 192.0.2.1')).toBe(429);
  expect(await postCodeFrom('2001:db8::1')).toBe(204);
  expect(await postCodeFrom('2001:db8::2')).toBe(429);
});

test('signing out revokes that session at once on another instance, and no other', async () => {
  const instance = await startAdditionalInstance(backend);
  const first = await signIn(backend);
  const second = await signIn(backend, { email: first.user.email });
  const requestInstance = createRequester(instance, first.token);
  expect((await requestInstance('GET', '/sync?since=0')).status).toBe(200);
  expect((await first.request('DELETE', '/auth/session')).status).toBe(204);
  expect((await requestInstance('GET', '/sync?since=0')).body.error.code).toBe('unauthorized');
  expect((await second.request('GET', '/account')).status).toBe(200);
});

test('the database holds neither a token nor a code', async () => {
  const { token } = await signIn(backend);
  const { code } = await requestCode();
  const storedText = JSON.stringify([
    await backend.queryRows('select * from sessions'),
    await backend.queryRows('select * from sign_in_codes'),
  ]);
  expect(storedText).not.toContain(token);
  expect(storedText).not.toContain(`"${code}"`);
});
