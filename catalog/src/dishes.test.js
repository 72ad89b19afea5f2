import { execFileSync } from 'node:child_process';
import { itemSchema, LANGUAGES, sumKcal } from '@tsugimeshi/core';
import { describe, expect, test } from 'vitest';
import sections from '../generated/catalog.json' with { type: 'json' };
import {
  getCuisineForLanguage,
  getDish,
  getDishIngredients,
  getExercise,
  getIngredient,
  getServingLabel,
  listDishes,
  listDishTerms,
  listExercises,
  listIngredientAncestorIds,
  listIngredientTerms,
  listRoughEstimates,
} from './index.js';

describe('dishes', () => {
  test('gives 150 g of rice the figures of MEXT row 01088', () => {
    expect(getDish('rice', 'ja')).toMatchObject({
      name: 'ご飯',
      kcal: 234,
      grams: 150,
      source: 'standard',
      pictureId: 'rice',
      nutrients: { proteinG: 3.8, vegetableG: 0 },
    });
    expect(getDish('rice', 'ja').items).toEqual([
      {
        name: 'ご飯',
        kcal: 234,
        amount: 'normal',
        quantity: 1,
        dishId: 'rice',
        category: 'side',
        isStaple: true,
      },
    ]);
  });

  test('gives a set meal one item for each component', () => {
    const parentDish = { id: 'grilled-salmon-set', name: 'Grilled salmon set' };
    expect(getDish(parentDish.id, 'en').items).toMatchObject(
      ['grilled-salmon', 'rice', 'miso-soup'].map((dishId) => ({ dishId, parentDish })),
    );
  });

  test.each(LANGUAGES)('has valid items that sum to the kcal of each dish in %s', (language) => {
    for (const { items, kcal } of [...listDishes(language), ...listRoughEstimates(language)]) {
      expect(itemSchema.array().parse(items)).toEqual(items);
      expect(sumKcal(items)).toBe(kcal);
    }
  });

  test('returns the same objects on each call', () => {
    expect(listDishes('ko')).toBe(listDishes('ko'));
    expect(listDishes('ko')).toContain(getDish('rice', 'ko'));
  });

  test.each(['unknown', 'constructor', null, undefined])('has nothing for the id %s', (id) => {
    expect([
      getDish(id, 'en'),
      getServingLabel(id, 'en'),
      getDishIngredients(id),
      listDishTerms(id),
    ]).toEqual([undefined, undefined, [], []]);
  });

  test('formats a serving with the counter of each language', () => {
    expect(LANGUAGES.map((language) => getServingLabel('gyoza', language))).toEqual([
      '6 pieces',
      '6個',
      '6개',
      '6个',
      '6個',
      '6 cái',
    ]);
    expect(getServingLabel('shoyu-ramen', 'en')).toBe('1 bowl');
    expect(getDish('gyoza', 'en').pieceCount).toBe(6);
  });

  test('keeps the rough estimates apart, with Ramen first', () => {
    expect(listRoughEstimates('en').length).toBeGreaterThanOrEqual(28);
    expect(listRoughEstimates('en')[0]).toMatchObject({ id: 'rough-ramen', name: 'Ramen' });
    expect(listRoughEstimates('en').filter(({ items }) => items.length !== 1)).toEqual([]);
    expect(listDishes('en').filter(({ id }) => id.startsWith('rough-'))).toEqual([]);
  });

  test('maps each language to its cuisine', () => {
    expect(LANGUAGES.map(getCuisineForLanguage)).toEqual([
      'western',
      'japanese',
      'korean',
      'chinese',
      'chinese',
      'vietnamese',
    ]);
  });

  test('parses only the base data and one language for the first paint', () => {
    const script = `
      const catalog = await import('@tsugimeshi/catalog');
      const { parse } = JSON;
      JSON.parse = (text) => (console.log(text), parse(text));
      const isAvoided = catalog.createAvoidFilter([], 'ko');
      for (const dish of catalog.listDishes('ko')) {
        isAvoided(catalog.localizeDish(dish, 'ko'));
        catalog.findPictureId({ dishId: dish.id, name: dish.name });
      }`;
    const output = execFileSync(process.execPath, ['--input-type=module', '--eval', script], {
      encoding: 'utf8',
    });
    const parsedTexts = output.split('\n');
    expect(Object.keys(sections).filter((name) => parsedTexts.includes(sections[name]))).toEqual([
      'dishes',
      'dishes.names.ko',
    ]);
  });
});

describe('ingredients', () => {
  test('links a cut to its general foods', () => {
    expect(getIngredient('pork-belly', 'ko')).toEqual({
      id: 'pork-belly',
      name: '삼겹살',
      aisle: 'meat',
      group: 'meat',
      parentId: 'pork',
    });
    expect(listIngredientAncestorIds('pork-belly')).toEqual(['pork', 'meat']);
  });

  test('leaves oil and salt out of the main ingredients', () => {
    expect(getDishIngredients('fried-egg')).toEqual([{ id: 'egg', grams: 50 }]);
  });

  test('lists aliases with their language', () => {
    expect(listIngredientTerms('shrimp')).toContainEqual({
      text: '海老',
      language: 'ja',
      isAlias: true,
    });
  });
});

describe('exercises', () => {
  test('offers at least 48 types with the values of the Compendium', () => {
    expect(listExercises('vi').length).toBeGreaterThanOrEqual(48);
    expect(getExercise('jogging', 'en')).toEqual({
      id: 'jogging',
      name: 'Jogging',
      met: 7.5,
      category: 'running',
      code: '12020',
    });
  });
});
