import { getDishIngredients } from '@tsugimeshi/catalog';
import { expect, test } from 'vitest';
import { createAiDiary } from '../../../tests/support/createAiDiary.js';
import { createAiService } from '../index.js';

const suggestDishes = (language, text) =>
  createAiService().suggestFromFridge({ language, text, diary: createAiDiary() });
const listIds = (entries) => entries.map(({ id }) => id);

test.each([
  ['en', '6 eggs, some tomatos and half an onion, but no milk'],
  ['ja', '卵トマト玉ねぎがある'],
  ['ko', '계란이랑 토마토, 양파 있어요'],
  ['zh-Hans', '冰箱里有鸡蛋西红柿和洋葱'],
  ['zh-Hant', '雞蛋、番茄、洋蔥'],
  ['vi', 'tu lanh con trung, ca chua va hanh tay'],
])('%s: reads the ingredients of "%s"', async (language, text) => {
  expect(listIds((await suggestDishes(language, text)).ingredients)).toEqual([
    'egg',
    'tomato',
    'onion',
  ]);
});

test('the best-covered dish comes first, and each names what is missing', async () => {
  const { suggestions } = await suggestDishes('zh-Hans', '鸡蛋，番茄，小葱');
  expect(suggestions).toHaveLength(3);
  expect(suggestions[0].missingIngredients).toEqual([]);
  expect(suggestions.map(({ dishId }) => dishId)).toContain('tomato-egg-stir-fry');
  for (const { dishId, usedIngredients, missingIngredients } of suggestions) {
    expect(listIds([...usedIngredients, ...missingIngredients]).sort()).toEqual(
      listIds(getDishIngredients(dishId)).sort(),
    );
  }
});

test.each([
  ['en', 'chicken thighs, broccoli, rice', /nuggets/],
  ['ja', '鶏もも 大根', /feet|salad-chicken|wings/],
  ['zh-Hant', '豬肉片 高麗菜', /sausage|ribs/],
])('%s: %s suggests no ready-made food and no other cut', async (language, text, idPattern) => {
  const { suggestions } = await suggestDishes(language, text);
  expect(suggestions.filter(({ dishId }) => idPattern.test(dishId))).toEqual([]);
});

test('an unknown ingredient is reported by name, and ham is no pork', async () => {
  const { ingredients, suggestions } = await suggestDishes('en', 'ham, ackee');
  expect(ingredients).toEqual([
    { id: 'ham', name: 'Ham' },
    { id: null, name: 'Ackee' },
  ]);
  expect(suggestions.flatMap(({ usedIngredients }) => listIds(usedIngredients))).toEqual(
    Array(3).fill('ham'),
  );
});
