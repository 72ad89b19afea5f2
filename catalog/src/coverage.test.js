import { describe, expect, test } from 'vitest';
import { listDishes } from './index.js';

const entries = listDishes('en');
const dishes = entries.filter(({ kind }) => kind === 'dish');

test('has at least 500 dishes', () => {
  expect(dishes.length).toBeGreaterThanOrEqual(500);
});

test('has at least 300 single foods and drinks', () => {
  expect(entries.filter(({ kind }) => kind === 'food').length).toBeGreaterThanOrEqual(300);
});

test('uses at least 250 different pictures', () => {
  expect(new Set(entries.map(({ pictureId }) => pictureId)).size).toBeGreaterThanOrEqual(250);
});

describe.each([
  ['japanese', 150],
  ['korean', 70],
  ['chinese', 70],
  ['vietnamese', 70],
  ['western', 70],
])('the %s cuisine', (cuisine, minDishCount) => {
  const cuisineDishes = dishes.filter((dish) => dish.cuisine === cuisine);

  test(`has at least ${minDishCount} dishes`, () => {
    expect(cuisineDishes.length).toBeGreaterThanOrEqual(minDishCount);
  });

  test.each([
    [12, 'breakfast'],
    [20, 'lunch'],
    [20, 'dinner'],
  ])('has at least %i meals of 300 to 600 kcal for %s', (minMealCount, slot) => {
    const meals = cuisineDishes.filter(
      ({ category, slots, kcal }) =>
        category === 'meal' && slots.includes(slot) && kcal >= 300 && kcal <= 600,
    );
    expect(meals.length).toBeGreaterThanOrEqual(minMealCount);
  });
});
