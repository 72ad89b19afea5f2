import { beforeEach, expect, test } from 'vitest';
import { createMemoryDiary } from '../../../tests/support/createMemoryDiary.js';
import {
  addStandardDishes,
  buildSlotDishes,
  createDish,
  createItemsFromDish,
  deleteDish,
  logMeal,
  putAvoidTerm,
  splitAvoidTerms,
  updateDish,
} from '../index.js';

const curry = { name: 'Curry', kcal: 700 };

let diary;
beforeEach(() => {
  diary = createMemoryDiary({ date: '2027-01-07' });
});

const getSlotDishes = () =>
  buildSlotDishes({
    mealLogs: diary.listRecords('mealLog'),
    storedDishes: diary.listRecords('dish'),
  });

function logLunchTwice(items) {
  for (const date of ['2027-01-05', '2027-01-06']) {
    diary.applyMutations(
      logMeal(diary.getMeal(date, 'lunch'), { method: 'pick', items }, diary.context),
    );
  }
}

test('does not derive a deleted frequent dish again', () => {
  logLunchTwice([curry]);
  diary.applyMutations(deleteDish(getSlotDishes().lunch[0]));
  logLunchTwice([curry]);
  expect(getSlotDishes().lunch).toEqual([]);
});

test('stores an edited frequent dish under its derived id, without usage counters', () => {
  logLunchTwice([curry]);
  const [dish] = getSlotDishes().lunch;
  const mutations = updateDish(dish, { name: 'Friday curry' });
  diary.applyMutations(mutations);
  expect(mutations[0].data).not.toHaveProperty('useCount');
  expect(getSlotDishes().lunch).toMatchObject([
    { id: dish.id, name: 'Friday curry', hasCustomName: true, useCount: 2 },
  ]);
});

test('leaves past logs unchanged when an own dish is edited, moved and deleted', () => {
  diary.applyMutations(createDish({ ...curry, slots: ['lunch'] }, diary.context));
  logLunchTwice(createItemsFromDish(getSlotDishes().lunch[0]));
  diary.applyMutations(updateDish(getSlotDishes().lunch[0], { kcal: 500, slots: ['dinner'] }));
  expect(getSlotDishes()).toMatchObject({ lunch: [], dinner: [{ kcal: 500 }] });
  diary.applyMutations(deleteDish(getSlotDishes().dinner[0]));
  expect(getSlotDishes()).toMatchObject({ lunch: [], dinner: [] });
  expect(diary.listRecords('mealLog')).toMatchObject([{ items: [curry] }, { items: [curry] }]);
});

test('keeps one dish when a standard dish is added to two slots', () => {
  const standardDishes = [{ ...curry, id: 'curry', items: [{ ...curry, dishId: 'curry' }] }];
  for (const slot of ['dinner', 'lunch', 'lunch']) {
    diary.applyMutations(
      addStandardDishes({ standardDishes, slot, storedDishes: diary.listRecords('dish') }),
    );
  }
  expect(diary.listRecords('dish')).toMatchObject([
    { source: 'standard', slots: ['lunch', 'dinner'] },
  ]);
});

test('splits typed avoid terms at commas and gives one term one id', () => {
  expect(splitAvoidTerms(' shrimp, blue cheese、えび，, ')).toEqual([
    'shrimp',
    'blue cheese',
    'えび',
  ]);
  expect(putAvoidTerm('ｴﾋﾞ').id).toBe(putAvoidTerm('えび').id);
});
