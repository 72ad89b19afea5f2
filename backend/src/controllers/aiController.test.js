import { randomUUID } from 'node:crypto';
import { getDish } from '@tsugimeshi/catalog';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { renderMenu } from '../../../ai/evaluation/renderMenu.js';
import { countAiUses, requestAi } from '../../../tests/support/aiRequests.js';
import {
  createChange,
  createDishChange,
  createExerciseChange,
  createMealLogChange,
  createPlanChange,
  createProfileChange,
  createWeightChange,
} from '../../../tests/support/changeFixtures.js';
import { formatOutcome } from '../../../tests/support/formatOutcome.js';
import { createImage } from '../../../tests/support/imageFixtures.js';
import {
  createFakeClock,
  pushChanges,
  signIn,
  startTestBackend,
} from '../../../tests/support/index.js';

let backend, account, blankImage;
beforeAll(async () => {
  backend = await startTestBackend({
    clock: createFakeClock(Date.parse('2025-01-08T11:00+09:00')),
  });
  blankImage = await createImage().jpeg().toBuffer();
});
afterAll(() => backend.close());
beforeEach(async () => {
  account = await signIn(backend, { timeZone: 'Asia/Tokyo' });
});

test("a sentence resolves against the user's own dishes, and its items can be stored", async () => {
  const dish = createDishChange({ name: "Mum's green curry", kcal: 480 });
  await pushChanges(account, dish);
  const text = "half of mum's green curry and two bananas";
  const { body } = await requestAi(account, 'sentence', { text });
  expect(body).toMatchObject({
    extractor: 'builtIn',
    quotaUsage: { used: 1, limit: 10 },
    items: [
      { name: "Mum's green curry", dishId: dish.id, quantity: 0.5, kcal: 240 },
      { dishId: 'banana', amount: 'normal', quantity: 2, kcal: 2 * getDish('banana', 'en').kcal },
    ],
  });
  const items = body.items.flatMap(({ alternatives, ...item }) => [item, ...alternatives]);
  expect(items).toHaveLength(8);
  await pushChanges(account, createMealLogChange({ method: 'write', items }));

  const { body: otherReply } = await requestAi(await signIn(backend), 'sentence', { text });
  expect(JSON.stringify(otherReply)).not.toContain(dish.id);
});

test("the dev entry's photo results are marked as samples", async () => {
  // Larger than a JSON body may be, which the fridge route also accepts.
  const images = [Buffer.concat([blankImage], 3 * 1024 * 1024), blankImage];
  const { body: meal } = await requestAi(account, 'photo', { images, language: 'ja' });
  const { body: fridge } = await requestAi(account, 'fridge', { images });
  expect([meal.extractor, meal.items[0].match]).toEqual(['sample', 'exact']);
  expect([fridge.extractor, fridge.suggestions.length]).toEqual(['sample', 3]);
});

test("a menu is read in its own language and named in the user's", async () => {
  const dishIds = ['oyakodon', 'tonkatsu', 'curry-rice', 'miso-soup'];
  const dishNames = dishIds.map((id) => getDish(id, 'ja').name);
  const images = [await renderMenu({ language: 'ja', dishNames, seed: 'route' })];
  const { body } = await requestAi(account, 'menu', { images, menuLanguage: 'ja' });
  expect(body.items.map(({ name }) => name)).toEqual(dishIds.map((id) => getDish(id, 'en').name));
});

test.each([
  ['sentence', () => ({ text: 'a'.repeat(1001) }), '422 invalid_request'],
  ['sentence', () => ({ text: ' ' }), '422 invalid_request'],
  ['photo', () => ({}), '415 unsupported_media_type'],
  ['photo', () => ({ images: [Buffer.from('no image')] }), '422 invalid_image'],
  ['photo', () => ({ images: Array(7).fill(blankImage) }), '422 invalid_request'],
  ['menu', () => ({ images: [blankImage] }), '422 ai_unreadable'],
  ['fridge', () => ({ text: 'batteries' }), '422 ai_unreadable'],
  ['plan', () => ({ preferences: ['unknown'] }), '422 invalid_request'],
  ['plan', () => ({ startDate: '2024-01-01' }), '422 ai_no_open_slots'],
  ['review', () => ({}), '422 ai_no_records'],
])(
  'unusable input %# to /ai/%s is refused and counts nothing',
  async (feature, createFields, expectedOutcome) => {
    expect(formatOutcome(await requestAi(account, feature, createFields()))).toBe(expectedOutcome);
    expect(await countAiUses(account)).toBe(0);
  },
);

test('the fridge suggests for the next open meal and leaves out avoided foods', async () => {
  const text = 'chicken, eggs, onion, rice';
  const listDishIds = ({ body }) => body.suggestions.map(({ dishId }) => dishId);
  const reply = await requestAi(account, 'fridge', { text, language: 'ja' });
  expect(reply.body).toMatchObject({ date: '2025-01-08', slot: 'lunch', extractor: 'builtIn' });
  expect(listDishIds(reply)).toContain('oyakodon');

  await pushChanges(account, createChange('avoidTerm', randomUUID(), { text: 'chicken' }));
  expect(listDishIds(await requestAi(account, 'fridge', { text, language: 'ja' }))).not.toContain(
    'oyakodon',
  );
});

test("a plan covers the open main slots from the user's today, and not the user's own plans", async () => {
  await pushChanges(account, createProfileChange(), createPlanChange({ date: '2025-01-10' }));
  const { body } = await requestAi(account, 'plan');
  const meals = body.proposals
    .filter(({ slot }) => slot !== 'snack')
    .map(({ date, slot }) => `${date} ${slot}`);
  expect([meals.length, meals[0], meals.at(-1)]).toEqual([
    19,
    '2025-01-08 lunch',
    '2025-01-14 dinner',
  ]);
  expect(meals).not.toContain('2025-01-10 dinner');
});

test('a review states the synced week, and rereading the kept one is free', async () => {
  await pushChanges(
    account,
    createMealLogChange(),
    createMealLogChange({ date: '2025-01-06' }),
    createExerciseChange(),
    createWeightChange({ date: '2025-01-01', kg: 62 }),
    createWeightChange({ date: '2025-01-07', kg: 61.5 }),
  );
  const { extractor, quotaUsage, ...review } = (await requestAi(account, 'review')).body;
  expect(review.date).toBe('2025-01-02');
  expect(review.text).toMatch(/2 meals.*Oyakodon.*30 min.*eased down/);
  await pushChanges(account, createChange('weeklyReview', review.date, review));
  expect((await requestAi(account, 'review')).body).toEqual({
    ...review,
    quotaUsage,
    extractor: null,
  });
});
