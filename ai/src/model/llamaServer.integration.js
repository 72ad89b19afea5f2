// The model is untrained, so these tests cover the requests and their schemas, not accuracy.
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createDiary } from '../../../tests/support/createDiary.js';
import { createImage } from '../../../tests/support/imageFixtures.js';
import { startLlamaServer } from '../../../tests/support/startLlamaServer.js';
import { planWeek } from '../plan/planWeek.js';
import { reviewWeek } from '../review/reviewWeek.js';
import { createModelClient } from './createModelClient.js';
import { createModelReader } from './createModelReader.js';

let server, model, images;
beforeAll(async () => {
  server = await startLlamaServer();
  model = createModelClient({ baseUrl: server.url });
  images = Array(2).fill(await createImage().jpeg().toBuffer());
});
afterAll(() => server?.close());

test.each(['readSentence', 'readMealPhotos', 'readMenuPhotos', 'readFridgePhotos'])(
  '%s gets an answer within its schema',
  async (methodName) => {
    const input = methodName === 'readSentence' ? { text: '親子丼と味噌汁' } : { images };
    const mentions = await createModelReader(model)[methodName]({
      language: 'ja',
      menuLanguage: 'ko',
      ...input,
    });
    expect(mentions).toBeInstanceOf(Array);
  },
);

test('random choices of dishes still give a complete week', async () => {
  const input = { language: 'ja', diary: createDiary(), preferences: ['moreFish'], seed: 'a' };
  const { proposals } = await planWeek(input, model);
  expect(proposals.filter(({ slot }) => slot !== 'snack')).toHaveLength(21);
});

test('random wording gives way to the built-in review', async () => {
  const input = { language: 'ja', diary: createDiary(), startDate: '2027-01-04' };
  expect(await reviewWeek(input, model)).toEqual(await reviewWeek(input));
});
