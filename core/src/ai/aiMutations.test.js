import { expect, test } from 'vitest';
import { createMutationContext } from '../../../tests/support/createMutationContext.js';
import { buildDayMeals } from '../meals/dayMeals.js';
import { createPlanEntry } from '../meals/mealMutations.js';
import { addItemsToPlan, logPhotoItems } from './aiMutations.js';

const DATE = '2027-01-07';
const CONTEXT = createMutationContext(DATE, '15:00');
const CURRY = { name: 'Curry', kcal: 700 };
const TEA = { name: 'Tea', kcal: 2, category: 'drink' };
const PHOTOS = [{ photoKey: 'photo-1', capturedAt: { date: DATE, time: '13:10' } }];

const createLog = (fields) => ({
  id: `${DATE}:stored`,
  date: DATE,
  slot: 'lunch',
  items: [],
  photoKeys: [],
  ...fields,
});
const createPlan = (origin) =>
  createPlanEntry({ date: DATE, slot: 'lunch', origin, items: [TEA] }, CONTEXT);
const buildDay = (mealLogs, planEntries = []) =>
  buildDayMeals({ date: DATE, mealLogs, planEntries });
const logCurry = (meal, sourceMeal) =>
  logPhotoItems(meal, { items: [CURRY], photos: PHOTOS, sourceMeal }, CONTEXT);

test('a read photo is one log at its capture time, and replaces the plan', () => {
  expect(logCurry(buildDay([], [createPlan('user')]).lunch)).toMatchObject([
    { data: { method: 'photo', localTime: '13:10', items: [CURRY], photoKeys: ['photo-1'] } },
    { type: 'planEntry', data: { state: 'skipped' } },
  ]);
});

test.each([
  ['a new', []],
  ['a saved', ['photo-1']],
])('the items of %s photo join the existing log', (_, photoKeys) => {
  const { lunch } = buildDay([createLog({ items: [TEA], photoKeys })]);
  expect(logCurry(lunch, lunch)).toMatchObject([
    { id: `${DATE}:stored`, data: { items: [TEA, CURRY], photoKeys: ['photo-1'] } },
  ]);
});

test('a saved photo moves with its items to another slot, and earlier items stay', () => {
  const { lunch, dinner } = buildDay([createLog({ items: [TEA], photoKeys: ['photo-1'] })]);
  expect(logCurry(dinner, lunch)).toMatchObject([
    { data: { slot: 'lunch', items: [TEA], photoKeys: [] } },
    { data: { slot: 'dinner', items: [CURRY], photoKeys: ['photo-1'] } },
  ]);
});

test('items that do not fit in the log of the photo start another log', () => {
  const { lunch } = buildDay([createLog({ items: Array(100).fill(TEA) })]);
  expect(logCurry(lunch).map(({ data }) => [data.items.length, data.photoKeys.length])).toEqual([
    [100, 1],
    [1, 0],
  ]);
});

test.each([
  ['user', [TEA, CURRY]],
  ['treat', [TEA, CURRY]],
  ['auto', [CURRY]],
])('adding to a plan of origin %s keeps only what the user chose', (origin, expectedItems) => {
  const { lunch } = buildDay([], [createPlan(origin)]);
  expect(addItemsToPlan(lunch, [CURRY], CONTEXT)).toMatchObject([
    { data: { origin: 'user', items: expectedItems } },
  ]);
});
