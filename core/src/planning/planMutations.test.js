import { beforeEach, expect, test } from 'vitest';
import { createMemoryDiary } from '../../../tests/support/createMemoryDiary.js';
import {
  copyToPlans,
  countLoggedDays,
  createPlanEntry,
  eatPlan,
  getMealContent,
  logMeal,
  planEvent,
  putRecord,
  repeatLastWeek,
  SLOTS,
  writeGeneratedPlan,
} from '../index.js';

const TODAY = '2027-01-07';
const LAST_WEEK = '2026-12-31';
const curry = { name: 'Curry', kcal: 700 };
const udon = { name: 'Udon', kcal: 400 };
const shrimp = { name: 'Shrimp fry', kcal: 300 };
const rice = { name: 'Rice', kcal: 350, isStaple: true, category: 'side' };

let diary;
beforeEach(() => {
  diary = createMemoryDiary({ date: TODAY });
});

const addPlan = (fields) =>
  diary.applyMutations([
    putRecord(
      'planEntry',
      createPlanEntry({ date: TODAY, origin: 'user', ...fields }, diary.context),
    ),
  ]);
const addLog = (date, slot, items) =>
  diary.applyMutations(
    logMeal(diary.getMeal(date, slot), { method: 'pick', items }, diary.context),
  );
const listLastWeekProposals = () =>
  repeatLastWeek({
    days: diary.listDays(TODAY),
    previousDays: diary.listDays(LAST_WEEK),
    isWritable: () => true,
    isAvoided: (dish) => dish.name === shrimp.name,
  });

test('lets AI Plan replace only generated entries that are not eaten', () => {
  addPlan({ slot: 'breakfast', origin: 'auto', items: [curry] });
  diary.applyMutations(eatPlan(diary.getMeal(TODAY, 'breakfast'), diary.context));
  addPlan({ slot: 'lunch', origin: 'lastWeek', items: [curry] });
  addPlan({ slot: 'dinner', origin: 'treat', items: [curry] });
  addPlan({ slot: 'snack', eventNote: 'Party' });
  const proposals = SLOTS.map((slot) => ({ date: TODAY, slot, items: [udon] }));
  diary.applyMutations(
    writeGeneratedPlan({ days: diary.listDays(TODAY), proposals, origin: 'ai' }, diary.context),
  );
  expect(SLOTS.map((slot) => diary.getMeal(TODAY, slot).plan.origin)).toEqual([
    'auto',
    'ai',
    'treat',
    'user',
  ]);
});

test('repeats what was eaten last week, else what was planned, without events', () => {
  addPlan({ date: LAST_WEEK, slot: 'breakfast', items: [udon] });
  addPlan({ date: LAST_WEEK, slot: 'lunch', items: [udon] });
  addLog(LAST_WEEK, 'lunch', [curry]);
  addPlan({ date: LAST_WEEK, slot: 'dinner', eventNote: 'Party' });
  addLog(LAST_WEEK, 'dinner', [curry]);
  expect(listLastWeekProposals()).toEqual([
    { date: TODAY, slot: 'breakfast', items: [udon] },
    { date: TODAY, slot: 'lunch', items: [curry] },
  ]);
  expect(countLoggedDays(diary.listRecords('mealLog'))).toBe(1);
});

test('drops an avoided extra from a repeated meal, and the whole meal for an avoided main dish', () => {
  addLog(LAST_WEEK, 'lunch', [curry, shrimp]);
  addLog(LAST_WEEK, 'dinner', [shrimp, rice]);
  expect(listLastWeekProposals()).toEqual([{ date: TODAY, slot: 'lunch', items: [curry] }]);
});

test("replaces generated dishes with an event, and keeps the user's own", () => {
  addPlan({ slot: 'lunch', items: [udon] });
  addPlan({ slot: 'dinner', origin: 'auto', items: [curry] });
  for (const slot of ['lunch', 'dinner']) {
    diary.applyMutations(planEvent(diary.getMeal(TODAY, slot), 'Party', diary.context));
  }
  expect(diary.getMeal(TODAY, 'lunch').plan).toMatchObject({ eventNote: 'Party', items: [udon] });
  expect(diary.getMeal(TODAY, 'dinner').plan).toMatchObject({
    origin: 'user',
    eventNote: 'Party',
    items: [],
  });
});

test("copies dishes as the user's own plans and keeps a target's event note", () => {
  addPlan({ date: '2027-01-09', slot: 'dinner', eventNote: 'Party' });
  const getTargets = () =>
    ['2027-01-08', '2027-01-09'].map((date) => diary.getMeal(date, 'dinner'));
  diary.applyMutations(copyToPlans({ items: [curry] }, getTargets(), diary.context));
  expect(getTargets().map(({ plan }) => plan)).toMatchObject([
    { origin: 'user', items: [curry], eventNote: null },
    { origin: 'user', items: [curry], eventNote: 'Party' },
  ]);
});

test('shows only what was eaten for a past date', () => {
  addPlan({ date: LAST_WEEK, slot: 'lunch', items: [udon] });
  addPlan({ date: LAST_WEEK, slot: 'dinner', items: [udon] });
  addLog(LAST_WEEK, 'dinner', [rice]);
  expect(getMealContent(diary.getMeal(LAST_WEEK, 'lunch'), TODAY)).toEqual({
    kind: 'empty',
    items: [],
  });
  expect(getMealContent(diary.getMeal(LAST_WEEK, 'dinner'), TODAY)).toEqual({
    kind: 'eaten',
    items: [rice],
  });
});
