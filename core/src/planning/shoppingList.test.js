import { beforeEach, expect, test } from 'vitest';
import { createMemoryDiary } from '../../../tests/support/createMemoryDiary.js';
import {
  buildShoppingList,
  eatPlan,
  listDates,
  moveMeal,
  planMeal,
  togglePurchase,
} from '../index.js';

const TODAY = '2027-01-07';
const RECIPES = { risotto: [{ id: 'rice', grams: 100 }] };
const risotto = { name: 'Risotto', kcal: 600, dishId: 'risotto' };

let diary;
beforeEach(() => {
  diary = createMemoryDiary({ date: TODAY });
});

const planDinner = (date, items) =>
  diary.applyMutations(planMeal(diary.getMeal(date, 'dinner'), { items }, diary.context));
const buildList = (purchases, today = TODAY) =>
  buildShoppingList({
    days: diary.listDays(today),
    today,
    purchases,
    listIngredients: (item) => RECIPES[item.dishId],
  });
const toggleFirstEntry = (purchases = {}) =>
  togglePurchase(purchases, buildList(purchases)[0], { dates: listDates(TODAY, 7), today: TODAY });

test('sums the open plans by amount and quantity, and names a dish without a recipe', () => {
  planDinner(TODAY, [risotto]);
  diary.applyMutations(eatPlan(diary.getMeal(TODAY, 'dinner'), diary.context));
  planDinner('2027-01-08', [
    { ...risotto, amount: 'large', quantity: 2 },
    { name: 'Stew', kcal: 300 },
  ]);
  planDinner('2027-01-09', [risotto, { name: 'stew', kcal: 300 }]);
  expect(buildList()).toMatchObject([
    { id: 'rice', amount: 360 },
    { name: 'Stew', amount: 2 },
  ]);
});

test('keeps an entry checked when a day passes or its meal moves', () => {
  planDinner(TODAY, [risotto]);
  planDinner('2027-01-09', [risotto]);
  const purchases = toggleFirstEntry();
  diary.applyMutations(
    moveMeal(
      diary.getMeal('2027-01-09', 'dinner'),
      diary.getMeal('2027-01-11', 'lunch'),
      diary.context,
    ),
  );
  expect(buildList(purchases, '2027-01-08')).toMatchObject([{ amount: 100, missingAmount: 0 }]);
  expect(toggleFirstEntry(purchases)).toEqual({});
});

test('asks only for the extra amount when more is planned, and resets next week', () => {
  planDinner(TODAY, [risotto]);
  const purchases = toggleFirstEntry();
  planDinner('2027-01-08', [{ ...risotto, amount: 'small' }]);
  planDinner('2027-01-14', [risotto]);
  expect(buildList(purchases)).toMatchObject([{ amount: 170, missingAmount: 70 }]);
  expect(buildList(purchases, '2027-01-14')).toMatchObject([{ amount: 100, missingAmount: 100 }]);
});
