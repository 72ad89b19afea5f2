import { expect, test } from 'vitest';
import { getDish } from '../src/index.js';
import { calculateMedian, compareEnergy, loadPairs } from './compareEnergy.js';

const rows = ['80 analyzed g', '120 analyzed g', '19 calculated g', '50 analyzed ml'].map((row) => {
  const [energy_kcal, method, basis_unit] = row.split(' ');
  return { name_ko: '찌개', energy_kcal, method, basis_unit };
});
const findDish = (id) => ({ stew: { kcal: 300, grams: 400 } })[id];
const comparePairs = (keysByDishId) =>
  compareEnergy({ tableName: 'mfds', rows, keysByDishId, findDish });

test('compares a dish with the median of the rows analyzed by weight', () => {
  expect(comparePairs({ stew: '찌개' })).toEqual([
    { id: 'stew', kcalPer100G: 75, referenceKcalPer100G: 100, difference: -0.25 },
  ]);
});

test('rejects a pair with an unknown dish or reference', () => {
  expect(() => comparePairs({ soup: '찌개' })).toThrow('unknown dish "soup"');
  expect(() => comparePairs({ stew: '국' })).toThrow('no mfds row with name_ko "국"');
});

test('sorts numerically for the median', () => {
  expect(calculateMedian([100, 9, 20])).toBe(20);
});

test('pairs at least 150 existing dishes, each once', () => {
  const ids = Object.values(loadPairs()).flatMap(Object.keys);
  expect(ids.filter((id) => getDish(id, 'en')?.kind !== 'dish')).toEqual([]);
  expect(new Set(ids).size).toBe(ids.length);
  expect(ids.length).toBeGreaterThanOrEqual(150);
});
