import { randomUUID } from 'node:crypto';
import { beforeEach, expect, test } from 'vitest';
import { DEFAULT_MEAL_TIMES } from '../constants.js';
import { fromWallClock } from '../dates/dates.js';
import { putRecord } from '../records/changes.js';
import { validateChange } from '../records/validateChange.js';
import { buildDayMeals } from './dayMeals.js';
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
const context = {
  nowMs: fromWallClock(DATE, '12:10').getTime(),
  mealTimes: DEFAULT_MEAL_TIMES,
  createUuid: randomUUID,
};
const curry = [{ name: 'Curry', kcal: 700 }];
const udon = [{ name: 'Udon', kcal: 400 }];

let records;
beforeEach(() => {
  records = { mealLog: new Map(), planEntry: new Map() };
});

function applyMutations(mutations) {
  for (const mutation of mutations) {
    const { type, id, isDeleted, data } = mutation;
    expect(validateChange({ ...mutation, updatedAt: 1, deviceId: 'a' }, 1).error).toBeUndefined();
    if (isDeleted) records[type].delete(id);
    else records[type].set(id, { id, ...data });
  }
}

const getMeal = (slot = 'lunch', date = DATE) =>
  buildDayMeals({
    date,
    mealLogs: [...records.mealLog.values()],
    planEntries: [...records.planEntry.values()],
  })[slot];

test('logs a plan under the same id on two phones', () => {
  applyMutations(planMeal(getMeal(), { items: curry }, context));
  applyMutations([...eatPlan(getMeal(), context), ...eatPlan(getMeal(), context)]);
  expect(getMeal()).toMatchObject({
    status: 'eaten',
    plan: { state: 'eaten' },
    logs: [{ method: 'plan', items: curry, localTime: '12:10' }],
  });
});

test('logs a second planned snack separately', () => {
  for (const items of [curry, udon]) {
    applyMutations(planMeal(getMeal('snack'), { items }, context));
    applyMutations(eatPlan(getMeal('snack'), context));
  }
  expect(getMeal('snack').logs).toHaveLength(2);
});

test.each([
  ['meal', 'skipped'],
  ['side', 'planned'],
  ['drink', 'planned'],
])('after another %s is logged, leaves the plan %s', (category, expectedState) => {
  applyMutations(planMeal(getMeal(), { items: curry }, context));
  const items = [{ name: 'Other', kcal: 100, category }];
  applyMutations(logMeal(getMeal(), { method: 'pick', items }, context));
  expect(getMeal().plan.state).toBe(expectedState);
});

test('shows a slot as eaten when another phone planned it without knowing of the log', () => {
  const planMutations = planMeal(getMeal(), { items: curry }, context);
  applyMutations(logMeal(getMeal(), { method: 'pick', items: udon }, context));
  applyMutations(planMutations);
  expect(getMeal().status).toBe('eaten');
});

test('keeps an event open after drinks, until any food is logged', () => {
  applyMutations(planMeal(getMeal(), { eventNote: 'Party' }, context));
  const statuses = ['drink', 'drink', 'side'].map((category) => {
    const items = [{ name: category, kcal: 100, category }];
    applyMutations(logMeal(getMeal(), { method: 'pick', items }, context));
    return getMeal().status;
  });
  expect(statuses).toEqual(['planned', 'planned', 'eaten']);
});

test('reopens the plan when its log is deleted', () => {
  applyMutations(planMeal(getMeal(), { items: curry }, context));
  applyMutations(eatPlan(getMeal(), context));
  applyMutations(deleteMealLogs(getMeal()));
  expect(getMeal()).toMatchObject({ status: 'planned', logs: [] });
});

test("adds a photo to the slot's existing log", () => {
  const photoKeys = [randomUUID()];
  applyMutations(logMeal(getMeal(), { method: 'pick', items: udon }, context));
  applyMutations(addMealPhotos(getMeal(), photoKeys, context));
  expect(getMeal().logs).toMatchObject([{ items: udon, photoKeys }]);
});

test("shows the user's plan, else the treat, else the newest generated one, and clears all", () => {
  const visibleOrigins = ['lastWeek', 'auto', 'treat', 'ai', 'user'].map((origin, index) => {
    const fields = { date: DATE, slot: 'lunch', origin, items: udon };
    applyMutations([putRecord('planEntry', createPlanEntry(fields, { ...context, nowMs: index }))]);
    return getMeal().plan.origin;
  });
  expect(visibleOrigins).toEqual(['lastWeek', 'auto', 'treat', 'treat', 'user']);
  applyMutations(clearPlan(getMeal()));
  expect(getMeal().status).toBe('empty');
});

test('restores the planned dishes when a skip is reverted', () => {
  applyMutations(planMeal(getMeal(), { items: curry }, context));
  applyMutations(skipMeal(getMeal(), context));
  expect(getMeal().status).toBe('skipped');
  applyMutations(unskipMeal(getMeal()));
  expect(getMeal()).toMatchObject({ status: 'planned', plan: { items: curry } });
});

test("moves a log to another month, at the target slot's meal time", () => {
  applyMutations(logMeal(getMeal(), { method: 'rough', items: udon }, context));
  applyMutations(moveMeal(getMeal(), getMeal('dinner', '2026-12-31'), context));
  expect(getMeal().status).toBe('empty');
  expect(getMeal('dinner', '2026-12-31').logs).toMatchObject([
    { method: 'rough', items: udon, localTime: '19:00' },
  ]);
});

test('moves a plan without the drink that is logged beside it', () => {
  const coffee = [{ name: 'Coffee', kcal: 7, category: 'drink' }];
  applyMutations(planMeal(getMeal(), { items: curry }, context));
  applyMutations(logMeal(getMeal(), { method: 'pick', items: coffee }, context));
  applyMutations(movePlan(getMeal(), getMeal('lunch', '2027-01-08'), context));
  expect(getMeal()).toMatchObject({ plan: undefined, loggedItems: coffee });
  expect(getMeal('lunch', '2027-01-08')).toMatchObject({ plan: { items: curry }, logs: [] });
});
