import { describe, expect, it } from 'vitest';
import { listDishes } from './index.js';

const entries = listDishes('en');
const dishes = entries.filter(({ kind }) => kind === 'dish');

it('has at least 500 dishes', () => {
  expect(dishes.length).toBeGreaterThanOrEqual(500);
});

it('has at least 300 single foods and drinks', () => {
  expect(entries.filter(({ kind }) => kind === 'food').length).toBeGreaterThanOrEqual(300);
});

it('uses at least 250 different pictures', () => {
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

  it(`has at least ${minDishCount} dishes`, () => {
    expect(cuisineDishes.length).toBeGreaterThanOrEqual(minDishCount);
  });

  it.each([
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
