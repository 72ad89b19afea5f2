// The model is untrained, so these tests cover the requests and their schemas, not accuracy.
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createAiDiary } from '../../../tests/support/createAiDiary.js';
import { createImage } from '../../../tests/support/imageFixtures.js';
import { startLlamaServer } from '../../../tests/support/startLlamaServer.js';
import { planWeek } from '../plan/planWeek.js';
import { reviewWeek } from '../review/reviewWeek.js';
import { createModelClient } from './createModelClient.js';
import { createModelReader } from './createModelReader.js';

let server, model, images, lastCompletion;

async function fetchCompletion(url, options) {
  const response = await fetch(url, options);
  lastCompletion = await response.clone().json();
  return response;
}

beforeAll(async () => {
  server = await startLlamaServer();
  model = createModelClient({ baseUrl: server.url, fetch: fetchCompletion });
  images = Array(2).fill(await createImage().jpeg().toBuffer());
});
afterAll(() => server?.close());

test.each(['readSentence', 'readMealPhotos', 'readMenuPhotos', 'readFridgePhotos'])(
  '%s gets an answer within its schema',
  async (methodName) => {
    const input = methodName === 'readSentence' ? { text: '親子丼と味噌汁' } : { images };
    const readInput = createModelReader(model)[methodName];
    const { cause } = await readInput({ language: 'ja', menuLanguage: 'ko', ...input }).catch(
      (error) => error,
    );
    const [{ message, finish_reason: finishReason }] = lastCompletion.choices;
    expect(message.content).toMatch(/^\s*{\s*"items"\s*:\s*\[\s*(]|{\s*"name")/);
    // Random output can run into max_tokens, and the server's grammar cannot bound a fraction.
    const isCountOutOfRange = cause?.issues?.every(({ path }) => path.at(-1) === 'count');
    expect(finishReason === 'length' || isCountOutOfRange ? undefined : cause).toBeUndefined();
  },
);

test('random choices of dishes still give a complete week', async () => {
  const input = { language: 'ja', diary: createAiDiary(), preferences: ['moreFish'], seed: 'a' };
  const { proposals } = await planWeek(input, model);
  expect(proposals.filter(({ slot }) => slot !== 'snack')).toHaveLength(21);
});

test('random wording is replaced by the built-in review', async () => {
  const input = { language: 'ja', diary: createAiDiary(), startDate: '2027-01-04' };
  expect(await reviewWeek(input, model)).toEqual(await reviewWeek(input));
});
