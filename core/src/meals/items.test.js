import { expect, test } from 'vitest';
import {
  createItemsFromDish,
  findIdentifyingItem,
  getItemsCategory,
  joinItemNames,
  overrideItemKcal,
  resizeItem,
} from './items.js';

const rice = { name: 'Rice', kcal: 234, category: 'side', isStaple: true };
const natto = { name: 'Natto', kcal: 86, category: 'side' };
const beer = { name: 'Beer', kcal: 300, category: 'drink' };

test('scales kcal by amount and quantity without accumulating rounding error', () => {
  const largeDouble = resizeItem(natto, { amount: 'large', quantity: 2 });
  const smallest = resizeItem(largeDouble, { amount: 'small', quantity: 0.01 });
  expect(largeDouble.kcal).toBe(224);
  expect(resizeItem(smallest, { amount: 'normal', quantity: 1 }).kcal).toBe(86);
});

test('scales from a typed kcal figure', () => {
  const item = overrideItemKcal({ ...natto, quantity: 2 }, 300);
  expect(resizeItem(item, { quantity: 1 }).kcal).toBe(150);
});

test('identifies a meal by its largest item that is no staple or drink, else its largest', () => {
  expect(findIdentifyingItem([rice, natto, beer])).toBe(natto);
  expect(findIdentifyingItem([rice, beer])).toBe(beer);
});

test.each([
  ['drink', [beer]],
  ['side', [natto, beer]],
  ['meal', [natto, rice]],
  ['meal', [{ name: 'Ramen', kcal: 500 }]],
])('classifies items as %s', (expectedCategory, items) => {
  expect(getItemsCategory(items)).toBe(expectedCategory);
});

test('keeps the name of an own dish that has several items', () => {
  const dish = { id: 'own', name: 'My breakfast', source: 'user', items: [rice, natto] };
  expect(joinItemNames([...createItemsFromDish(dish), beer])).toBe('My breakfast, Beer');
});
