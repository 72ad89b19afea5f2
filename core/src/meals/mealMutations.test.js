import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { createMemoryDiary } from '../../../tests/support/createMemoryDiary.js';
import { createMutationContext } from '../../../tests/support/createMutationContext.js';
import { putRecord } from '../records/changes.js';
import {
  addMealPhotos,
  clearPlan,
  createPlanEntry,
  deleteMealLogs,
  eatPlan,
  logMeal,
  moveMeal,
  movePlan,
  planMeal,
  skipMeal,
  unskipMeal,
} from './mealMutations.js';

const DATE = '2027-01-07';
const context = createMutationContext(DATE, '12:10');
const curry = [{ name: 'Curry', kcal: 700 }];
const udon = [{ name: 'Udon', kcal: 400 }];

let diary;
beforeEach(() => {
  diary = createMemoryDiary({ date: DATE });
});

const getMeal = (slot = 'lunch', date = DATE) => diary.getMeal(date, slot);

test('logs a plan under the same id on two phones', () => {
  diary.applyMutations(planMeal(getMeal(), { items: curry }, context));
  diary.applyMutations([...eatPlan(getMeal(), context), ...eatPlan(getMeal(), context)]);
  expect(getMeal()).toMatchObject({
    status: 'eaten',
    plan: { state: 'eaten' },
    logs: [{ method: 'plan', items: curry, localTime: '12:10' }],
  });
});

test('logs a second planned snack separately', () => {
  for (const items of [curry, udon]) {
    diary.applyMutations(planMeal(getMeal('snack'), { items }, context));
    diary.applyMutations(eatPlan(getMeal('snack'), context));
  }
  expect(getMeal('snack').logs).toHaveLength(2);
});

test.each([
  ['meal', 'skipped'],
  ['side', 'planned'],
  ['drink', 'planned'],
])('after another %s is logged, leaves the plan %s', (category, expectedState) => {
  diary.applyMutations(planMeal(getMeal(), { items: curry }, context));
  const items = [{ name: 'Other', kcal: 100, category }];
  diary.applyMutations(logMeal(getMeal(), { method: 'pick', items }, context));
  expect(getMeal().plan.state).toBe(expectedState);
});

test('shows a slot as eaten when another phone planned it without knowing of the log', () => {
  const planMutations = planMeal(getMeal(), { items: curry }, context);
  diary.applyMutations(logMeal(getMeal(), { method: 'pick', items: udon }, context));
  diary.applyMutations(planMutations);
  expect(getMeal().status).toBe('eaten');
});

test('keeps an event open after drinks, until any food is logged', () => {
  diary.applyMutations(planMeal(getMeal(), { eventNote: 'Party' }, context));
  const statuses = ['drink', 'drink', 'side'].map((category) => {
    const items = [{ name: category, kcal: 100, category }];
    diary.applyMutations(logMeal(getMeal(), { method: 'pick', items }, context));
    return getMeal().status;
  });
  expect(statuses).toEqual(['planned', 'planned', 'eaten']);
});

test('reopens the plan when its log is deleted', () => {
  diary.applyMutations(planMeal(getMeal(), { items: curry }, context));
  diary.applyMutations(eatPlan(getMeal(), context));
  diary.applyMutations(deleteMealLogs(getMeal()));
  expect(getMeal()).toMatchObject({ status: 'planned', logs: [] });
});

test("adds a photo to the slot's existing log", () => {
  const photoKeys = [randomUUID()];
  diary.applyMutations(logMeal(getMeal(), { method: 'pick', items: udon }, context));
  diary.applyMutations(addMealPhotos(getMeal(), photoKeys, context));
  expect(getMeal().logs).toMatchObject([{ items: udon, photoKeys }]);
});

test("shows the user's plan, else the treat, else the newest generated one, and clears all", () => {
  const visibleOrigins = ['lastWeek', 'auto', 'treat', 'ai', 'user'].map((origin, index) => {
    const fields = { date: DATE, slot: 'lunch', origin, items: udon };
    diary.applyMutations([
      putRecord('planEntry', createPlanEntry(fields, { ...context, nowMs: index })),
    ]);
    return getMeal().plan.origin;
  });
  expect(visibleOrigins).toEqual(['lastWeek', 'auto', 'treat', 'treat', 'user']);
  diary.applyMutations(clearPlan(getMeal()));
  expect(getMeal().status).toBe('empty');
});

test('restores the planned dishes when a skip is reverted', () => {
  diary.applyMutations(planMeal(getMeal(), { items: curry }, context));
  diary.applyMutations(skipMeal(getMeal(), context));
  expect(getMeal().status).toBe('skipped');
  diary.applyMutations(unskipMeal(getMeal()));
  expect(getMeal()).toMatchObject({ status: 'planned', plan: { items: curry } });
});

test("moves a log to another month, at the target slot's meal time", () => {
  diary.applyMutations(logMeal(getMeal(), { method: 'rough', items: udon }, context));
  diary.applyMutations(moveMeal(getMeal(), getMeal('dinner', '2026-12-31'), context));
  expect(getMeal().status).toBe('empty');
  expect(getMeal('dinner', '2026-12-31').logs).toMatchObject([
    { method: 'rough', items: udon, localTime: '19:00' },
  ]);
});

test('moves a plan without the drink that is logged beside it', () => {
  const coffee = [{ name: 'Coffee', kcal: 7, category: 'drink' }];
  diary.applyMutations(planMeal(getMeal(), { items: curry }, context));
  diary.applyMutations(logMeal(getMeal(), { method: 'pick', items: coffee }, context));
  diary.applyMutations(movePlan(getMeal(), getMeal('lunch', '2027-01-08'), context));
  expect(getMeal()).toMatchObject({ plan: undefined, loggedItems: coffee });
  expect(getMeal('lunch', '2027-01-08')).toMatchObject({ plan: { items: curry }, logs: [] });
});
