import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import sharp from 'sharp';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { countAiUses, createAiForm, requestAi } from '../../../tests/support/aiRequests.js';
import {
  createMealLogChange,
  createProfileChange,
  createWeightChange,
} from '../../../tests/support/changeFixtures.js';
import { formatOutcome } from '../../../tests/support/formatOutcome.js';
import { createImage } from '../../../tests/support/imageFixtures.js';
import { pushChanges, signIn, startTestBackend } from '../../../tests/support/index.js';
import { startAdditionalInstance } from '../../../tests/support/startAdditionalInstance.js';
import {
  createModelItem,
  startFakeModelServer,
} from '../../../tests/support/startFakeModelServer.js';

const BANANA_ANSWER = { content: { items: [createModelItem('Banana')] } };
let modelServer, environment, backend, account;
beforeAll(async () => {
  modelServer = await startFakeModelServer();
  environment = { MODEL_BASE_URL: modelServer.url, LOG_LEVEL: 'silent' };
  backend = await startTestBackend({ environment });
});
afterAll(() => Promise.all([backend.close(), modelServer.close()]));
beforeEach(async () => {
  modelServer.requests = [];
  modelServer.createAnswer = () => BANANA_ANSWER;
  account = await signIn(backend);
});

const postSentence = (fields) => requestAi(account, 'sentence', { text: 'lunch', ...fields });
const createItemAnswer = (fields) => ({ content: { items: [createModelItem('Gyudon', fields)] } });
const waitForModelRequests = (count) =>
  vi.waitFor(() => expect(modelServer.requests).toHaveLength(count), { timeout: 30_000 });

/** Defers the model's answers. Returns the function that releases them. */
function deferAnswers() {
  let releaseAnswers;
  const answer = new Promise((resolve) => (releaseAnswers = () => resolve(BANANA_ANSWER)));
  modelServer.createAnswer = () => answer;
  return releaseAnswers;
}

test.each([
  [
    'truncated JSON',
    { content: '{"items": [{"name": "Gyu', finishReason: 'length' },
    '422 ai_unreadable',
  ],
  ['prose', { content: 'That looks delicious!' }, '422 ai_unreadable'],
  ['an empty list', { content: { items: [] } }, '422 ai_unreadable'],
  ['negative kcal', createItemAnswer({ kcal: -500 }), '422 ai_unreadable'],
  ['90,000 kcal', createItemAnswer({ kcal: 90_000 }), '422 ai_unreadable'],
  ['a negative amount', createItemAnswer({ count: -1 }), '422 ai_unreadable'],
  ['an amount worth 90,000 kcal', createItemAnswer({ count: 130 }), '422 ai_unreadable'],
  ['a blank name', createItemAnswer({ name: '\0 ', englishName: ' ' }), '422 ai_unreadable'],
  ['HTTP 503 while loading', { content: '', status: 503 }, '503 ai_unavailable'],
])('an answer with %s saves nothing and counts nothing', async (_, answer, expectedOutcome) => {
  modelServer.createAnswer = () => answer;
  const requestId = randomUUID();
  expect(formatOutcome(await postSentence({ requestId }))).toBe(expectedOutcome);
  expect(await countAiUses(account)).toBe(0);
  expect((await account.request('GET', `/ai/results/${requestId}`)).status).toBe(404);
  expect((await account.request('GET', '/sync')).body.changes).toEqual([]);
});

test('a timeout counts nothing, and the same requestId can be retried', async () => {
  const otherBackend = await startAdditionalInstance(backend, {
    environment,
    settings: { aiTimeoutMs: 300 },
  });
  const session = await signIn(otherBackend, { email: account.user.email });
  const fields = { requestId: randomUUID(), text: 'lunch' };
  const releaseAnswers = deferAnswers();
  expect(formatOutcome(await requestAi(session, 'sentence', fields))).toBe('504 ai_timeout');
  expect(await countAiUses(account)).toBe(0);
  releaseAnswers();
  expect((await postSentence(fields)).body.quotaUsage.used).toBe(1);
});

test('a requestId that is repeated while it runs asks the model once', async () => {
  const releaseAnswers = deferAnswers();
  const requestId = randomUUID();
  const replies = Promise.all([1, 2, 3].map(() => postSentence({ requestId })));
  await waitForModelRequests(1);
  releaseAnswers();
  expect((await replies).map(({ body }) => body.items[0].dishId)).toEqual(Array(3).fill('banana'));
  expect([modelServer.requests.length, await countAiUses(account)]).toEqual([1, 1]);
});

test('the model gets two requests at a time', async () => {
  let runningCount = 0;
  let maxRunningCount = 0;
  modelServer.createAnswer = async () => {
    runningCount += 1;
    maxRunningCount = Math.max(maxRunningCount, runningCount);
    await vi.waitUntil(() => modelServer.requests.length >= 2, { timeout: 15_000 });
    await delay(150);
    runningCount -= 1;
    return BANANA_ANSWER;
  };
  await Promise.all(Array.from({ length: 6 }, () => postSentence()));
  expect([maxRunningCount, await countAiUses(account)]).toEqual([2, 6]);
});

test('a photo sent at 200 kbit/s whose reply is lost is read once and costs one use', async () => {
  const noise = { type: 'gaussian', mean: 128, sigma: 30 };
  const image = await sharp({ create: { width: 400, height: 300, channels: 3, noise } })
    .jpeg()
    .toBuffer();
  const fields = { requestId: randomUUID(), language: 'en', images: [image] };
  const form = new Response(createAiForm(fields));
  async function* throttleBytes(bytes) {
    for (let offset = 0; offset < bytes.length; offset += 2500) {
      yield await delay(100, bytes.subarray(offset, offset + 2500));
    }
  }
  const releaseAnswers = deferAnswers();
  const connection = new AbortController();
  const lostReply = fetch(`${backend.url}/ai/photo`, {
    method: 'POST',
    headers: {
      authorization: `Bearer ${account.token}`,
      'content-type': form.headers.get('content-type'),
    },
    body: throttleBytes(Buffer.from(await form.arrayBuffer())),
    duplex: 'half',
    signal: connection.signal,
  });
  await waitForModelRequests(1);
  connection.abort();
  await expect(lostReply).rejects.toThrow();
  releaseAnswers();

  const { body } = await account.request('GET', `/ai/results/${fields.requestId}`);
  expect(body).toMatchObject({
    items: [{ dishId: 'banana' }],
    extractor: 'model',
    quotaUsage: { used: 1 },
  });
  expect((await requestAi(account, 'photo', fields)).body).toEqual(body);
  expect(modelServer.requests).toHaveLength(1);
});

test('the model gets a JPEG without metadata', async () => {
  const image = await createImage()
    .withExif({ IFD3: { GPSLatitudeRef: 'N' } })
    .webp()
    .toBuffer();
  await requestAi(account, 'photo', { images: [image] });
  const { url } = modelServer.requests[0].messages[1].content[1].image_url;
  const { format, exif } = await sharp(Buffer.from(url.split(',')[1], 'base64')).metadata();
  expect([format, exif]).toEqual(['jpeg', undefined]);
});

test('the model gets no absolute weight and no email address', async () => {
  await pushChanges(
    account,
    createProfileChange({ startWeightKg: 83.7, targetWeightKg: 71.3 }),
    createWeightChange({ date: '2025-01-06', kg: 82.6 }),
    createWeightChange({ date: '2025-01-10', kg: 81.4 }),
    createMealLogChange(),
  );
  await requestAi(account, 'review', { startDate: '2025-01-06' });
  await requestAi(account, 'plan');
  expect(modelServer.requests).toHaveLength(2);
  expect(JSON.stringify(modelServer.requests)).not.toMatch(/83\.7|71\.3|82\.6|81\.4|@/);
});
