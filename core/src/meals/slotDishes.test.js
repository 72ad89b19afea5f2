import { expect, test } from 'vitest';
import { buildSlotDishes } from './slotDishes.js';

const rice = { name: 'Rice', kcal: 234, category: 'side', isStaple: true };
const salmon = { name: 'Salmon', kcal: 160 };
const curry = { name: 'Curry', kcal: 700 };

const createLogs = (...itemLists) =>
  itemLists.map((items, index) => ({
    id: `2027-01-0${index + 1}:log`,
    date: `2027-01-0${index + 1}`,
    slot: 'dinner',
    eatenAt: index + 1,
    photoKeys: [`photo-${index + 1}`],
    items,
  }));
const listDinners = (mealLogs, storedDishes = []) =>
  buildSlotDishes({ mealLogs, storedDishes }).dinner;

test('derives one dish from a meal logged twice, with its latest items and photo', () => {
  const mealLogs = createLogs([salmon], [curry], [rice, salmon]);
  expect(buildSlotDishes({ mealLogs, storedDishes: [] })).toMatchObject({
    lunch: [],
    dinner: [{ name: 'Rice, Salmon', kcal: 394, useCount: 2, lastUsedAt: 3, photoKey: 'photo-3' }],
  });
});

test('keeps a side of different meals as a side', () => {
  expect(listDinners(createLogs([rice, salmon], [rice, curry]))).toMatchObject([
    { name: 'Rice', category: 'side' },
  ]);
});

test('ranks meals above a side that is eaten more often', () => {
  const mealLogs = createLogs([rice, salmon], [rice, salmon], [rice, curry]);
  expect(listDinners(mealLogs).map((dish) => dish.name)).toEqual(['Rice, Salmon', 'Rice']);
});

test('ranks by use count, then by last use', () => {
  const soup = { name: 'Soup', kcal: 300 };
  const mealLogs = createLogs([soup], [soup], [soup], [salmon], [curry], [salmon], [curry]);
  expect(listDinners(mealLogs).map((dish) => dish.name)).toEqual(['Soup', 'Curry', 'Salmon']);
});

test('does not derive a deleted frequent dish again', () => {
  const [dish] = listDinners(createLogs([curry], [curry]));
  const mealLogs = createLogs([curry], [curry], [{ name: 'ＣＵＲＲＹ', kcal: 650 }]);
  expect(listDinners(mealLogs, [{ ...dish, isHidden: true }])).toEqual([]);
});

test('counts logs towards the stored dish instead of deriving a duplicate', () => {
  const storedDish = { id: 'own', name: 'Stew', kcal: 500, slots: ['dinner'], source: 'user' };
  const items = [{ name: 'Stew', kcal: 500, dishId: 'own' }];
  expect(listDinners(createLogs(items, items), [storedDish])).toMatchObject([
    { id: 'own', useCount: 2 },
  ]);
});
