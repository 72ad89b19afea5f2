import { describe, expect, test } from 'vitest';
import { compileCatalog } from './compileCatalog.js';
import { loadEntries, parseSourceFile } from './loadSources.js';
import { parseTableValue } from './nutrients.js';

const INGREDIENTS = `
defaults: {aisle: grains, group: grain}
rice: {names: [Rice, こめ, 쌀, 大米, 白米, Gạo], food: [01088, 0.5]}
onion: {names: [Onion, たまねぎ, 양파, 洋葱, 洋蔥, Hành tây], group: vegetable, food: 06153}
oil: {group: seasoning, food: 14006, variants: {onion-oil: {oil: 1, onion: 3}}}
`;
const DISHES = `
defaults: {cuisine: common, category: meal, slots: [lunch], serving: 1 bowl}
pilaf:
  names: [Pilaf, ピラフ, 필래프, 抓饭, 抓飯, Cơm pilaf]
  recipe: {rice: 200, onion: 50, oil: 10}
  servedGrams: 240
pilaf-set:
  names: [Pilaf set, ピラフセット, 필래프 정식, 抓饭套餐, 抓飯套餐, Phần pilaf]
  setMeal: {pilaf: 1.5}
`;

// Rows of the MEXT table: food number, kcal, protein, fat, carbohydrate, salt.
const foodTable = ['01088 156 2.5 0.3 37.1 0', '06153 33 1.0 0.1 8.4 0', '14006 886 0 100 0 0'].map(
  (row) => {
    const [food_number, energy_kcal, protein_g, fat_g, carbohydrate_g, salt_g] = row.split(' ');
    return { food_number, energy_kcal, protein_g, fat_g, carbohydrate_g, salt_g };
  },
);
const servingUnits = loadEntries('serving-units');

function compileFixture(searchText = '', replacement = '', kind = 'dish') {
  const parseFixture = (file, text) => parseSourceFile(file, text.replace(searchText, replacement));
  return compileCatalog({
    foodTable,
    servingUnits,
    ingredients: parseFixture('ingredients.yaml', INGREDIENTS),
    dishes: parseFixture('dishes.yaml', DISHES).map((entry) => ({ ...entry, kind })),
    exercises: [],
    pictureIds: ['pilaf', 'pilaf-set'],
  });
}

describe('compileCatalog', () => {
  test('derives the figures of a dish from its recipe', () => {
    expect(compileFixture().dishes[0]).toMatchObject({
      kcal: 417, // 312 + 16.5 + 88.6
      grams: 240,
      nutrients: {
        proteinG: expect.closeTo(5.5),
        fatG: expect.closeTo(10.65),
        carbohydrateG: expect.closeTo(78.4),
        vegetableG: 50,
      },
    });
  });

  test('lists named ingredients by their weight as bought', () => {
    expect(compileFixture().dishes[0].ingredients).toEqual([
      { id: 'rice', grams: 100 },
      { id: 'onion', grams: 50 },
    ]);
  });

  test('weights a blend by its components', () => {
    expect(compileFixture('onion: 50, oil: 10', 'onion-oil: 40').dishes[0].kcal).toBe(411); // 312 + 88.6 + 9.9
  });

  test('scales the components of a set meal', () => {
    expect(compileFixture().dishes[1]).toMatchObject({
      kcal: 626,
      grams: 360,
      components: [{ id: 'pilaf', quantity: 1.5, kcal: 626 }],
    });
  });

  test('merges included dishes into the recipe', () => {
    const { dishes } = compileFixture(
      'setMeal: {pilaf: 1.5}',
      'includes: {pilaf: 1}\n  recipe: {rice: 100}',
    );
    expect(dishes[1]).toMatchObject({ kcal: 573, grams: 340, components: undefined });
  });

  test('accepts a single food with no slots', () => {
    expect(compileFixture('[lunch]', '[]', 'food').dishes[0].slots).toEqual([]);
  });

  test.each([
    ['ingredients.yaml: onion: unknown food number 06999', '06153', '06999'],
    ['dishes.yaml: pilaf: names: missing or extra name', ', Cơm pilaf]', ']'],
    ['missing ko name', ' 필래프,', ' Pilaf,'],
    ['needs an alias in kana', ' ピラフ,', ' 洋風炊飯,'],
    ['missing picture "paella"', 'servedGrams: 240', 'picture: paella'],
    ['dishes.yaml: Map keys must be unique', 'pilaf-set:', 'pilaf:'],
    ['duplicate en name "pilaf"', 'Pilaf set', 'PILAF'],
    ['duplicate recipe key "rice"', 'onion-oil:', 'rice:'],
    ['implausible energy density 1738 kcal/100 g', 'servedGrams: 240', 'servedGrams: 24'],
    ['implausible energy 4170 kcal', 'pilaf: 1.5', 'pilaf: 10'],
    ['unknown recipe key "ghee"', 'oil: 10', 'ghee: 10'],
    ['pilaf: empty slots', '[lunch]', '[]'],
    ['unknown dish "paella"', 'pilaf: 1.5', 'paella: 1'],
    ['circular reference', 'servedGrams: 240', 'includes: {pilaf-set: 1}'],
    ['unknown unit in serving "1 bucket"', '1 bowl', '1 bucket'],
    ['unknown or circular parent "onion"', 'group: vegetable', 'parent: onion'],
    [
      'unknown recipe key or ingredient "soup" in containedIn',
      'group: vegetable',
      'containedIn: [soup]',
    ],
    ['Unrecognized key: "kcal"', 'servedGrams: 240', 'kcal: 400'],
  ])('fails with %s', (expectedMessage, searchText, replacement) => {
    expect(() => compileFixture(searchText, replacement)).toThrow(expectedMessage);
  });

  test('fails on an id that two files define', () => {
    const ingredients = ['first.yaml', 'second.yaml'].flatMap((file) =>
      parseSourceFile(file, INGREDIENTS),
    );
    expect(() => compileCatalog({ foodTable, ingredients })).toThrow(
      'second.yaml: rice: duplicate id "rice", also used by rice in first.yaml',
    );
  });
});

describe('parseTableValue', () => {
  test('reads estimates, traces and unmeasured values', () => {
    expect(['12.5', '(1.2)', 'Tr', '(Tr)', '-'].map(parseTableValue)).toEqual([12.5, 1.2, 0, 0, 0]);
  });

  test('rejects an empty cell', () => {
    expect(() => parseTableValue('')).toThrow('Invalid food table value');
  });
});
