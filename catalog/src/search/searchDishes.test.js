import { LANGUAGES } from '@tsugimeshi/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { getDish, listDishes, searchDishes, searchOwnDishes } from '../index.js';

describe('searchDishes', () => {
  test.each([
    ['beef-pho', ['pho', 'PHỞ', 'PHỞ'.normalize('NFD'), 'bo pho', 'phở bo']],
    ['shoyu-ramen', ['らーめん', 'ﾗｰﾒﾝ', 'ＲＡＭＥＮ', 'shoyu ramne']],
    ['kimchi-stew', ['김치찌', '김치찍', '김치 찌개', '김치찌게', 'stew kimchi']],
    ['karaage', ['からあげ', '唐揚げ']],
    ['rice', ['rice', 'ごはん', '밥', '米饭', '白飯', 'cơm']],
    ['banana', ['bananas', 'bannana']],
  ])('ranks %s first for %j', (expectedId, queries) => {
    for (const query of queries) {
      expect(searchDishes(query, 'en')[0], query).toBe(getDish(expectedId, 'en'));
    }
  });

  test.each([
    ['cereal', 'en', 'cereal-with-milk'],
    ['焼肉', 'ja', 'yakiniku'],
    ['핫도그', 'ko', 'korean-corn-dog'],
    ['方便面', 'zh-Hans', 'instant-noodles'],
    ['土豆', 'zh-Hans', 'boiled-potato'],
    ['土豆', 'zh-Hant', 'peanuts'],
    ['banh my', 'vi', 'banh-mi'],
  ])('gives "%s" in %s its local meaning, %s', (query, language, expectedId) => {
    expect(searchDishes(query, language)[0].id).toBe(expectedId);
  });

  test.each(LANGUAGES)('ranks every dish first for its own name in %s', (language) => {
    const outrankedDishes = listDishes(language).filter(
      (dish) => searchDishes(dish.name, language, { limit: 1 })[0] !== dish,
    );
    expect(outrankedDishes.map(({ name }) => name)).toEqual([]);
  });

  test('applies the limit and leaves out rough estimates', () => {
    expect(searchDishes('s', 'en', { limit: 3 })).toHaveLength(3);
    expect(searchDishes('ramen', 'en')).not.toContain(getDish('rough-ramen', 'en'));
  });

  test.each(['', '  ', '(', '.*', '\u0001', 'x'.repeat(10_000)])(
    'finds nothing for unusable query %#',
    (query) => {
      expect(searchDishes(query, 'en')).toEqual([]);
    },
  );

  test('accepts any text', () => {
    fc.assert(
      fc.property(
        fc.oneof(fc.string(), fc.string({ unit: 'binary' })),
        (query) => searchDishes(query, 'ja', { limit: 5 }).length <= 5,
      ),
      { seed: 1 },
    );
  });
});

describe('searchOwnDishes', () => {
  test.each([
    ['cá', ['Cà phê', 'Cá kho'], ['Cá kho']],
    ['cá', ['Cà phê'], []],
    ['ca', ['Cà phê', 'Cá kho'], ['Cà phê', 'Cá kho']],
    ['dau', ['Đậu phụ'], ['Đậu phụ']],
    ['パン', ['ハンバーグ'], []],
    ['ハン', ['メロンパン', 'ハンバーグ'], ['ハンバーグ']],
    ['cur', ['Katsu curry', 'Curry', 'Soup'], ['Curry', 'Katsu curry']],
    ['rice cake', ['Cake rice', 'Rice cake'], ['Rice cake', 'Cake rice']],
    ['dan dan', ['Dan dan noodles', 'Dan dan'], ['Dan dan', 'Dan dan noodles']],
    ['eggs', ['Egg', 'Eggs'], ['Eggs', 'Egg']],
    ['beer', ['Beef', 'Beer'], ['Beer']],
    ['ice', ['Rice', 'Iced tea'], ['Iced tea']],
    ['burger', ['Cheeseburger'], ['Cheeseburger']],
    ['mums', ['Mum’s stew'], ['Mum’s stew']],
    ['lasgna', ['Lasagna'], ['Lasagna']],
    ['kasagna', ['Lasagna'], ['Lasagna']],
    ['lasgana', ['Lasagna'], ['Lasagna']],
    ['kasgna', ['Lasagna'], []],
    ['banhmi', ['Bánh mì'], ['Bánh mì']],
    ['ㄷ', ['된장국', '라면'], ['된장국']],
    ['도', ['된장국'], ['된장국']],
    ['달', ['닭갈비'], ['닭갈비']],
    ['🍕', ['🍕 night'], ['🍕 night']],
    [' ', ['Soup'], ['Soup']],
  ])('for "%s" among %j finds %j', (query, names, expectedNames) => {
    const dishes = names.map((name) => ({ name, source: 'user' }));
    expect(searchOwnDishes(dishes, query, 'en').map(({ name }) => name)).toEqual(expectedNames);
  });

  test('finds a dish by the catalog aliases of its items, after those that match by name', () => {
    const dishes = [
      { name: 'Friday', source: 'user', items: getDish('karaage', 'en').items },
      { name: 'からあげ弁当', source: 'user' },
    ];
    expect(searchOwnDishes(dishes, 'からあげ', 'ja')).toEqual([dishes[1], dishes[0]]);
  });
});

test('assumes no typo among own dishes for a word that the catalog has', () => {
  expect(searchOwnDishes([{ name: 'Ice cream' }], 'rice', 'en')).toEqual([]);
});
