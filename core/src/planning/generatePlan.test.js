import { beforeEach, expect, test } from 'vitest';
import { createMemoryDiary } from '../../../tests/support/createMemoryDiary.js';
import { logMeal, planMeal } from '../meals/mealMutations.js';
import { generatePlan } from './generatePlan.js';

const TODAY = '2027-01-07';

const createDishes = (slot, kcalValues, prefix = slot) =>
  kcalValues.map((kcal) => ({
    id: `${prefix}-${kcal}`,
    name: `${prefix} ${kcal}`,
    kcal,
    slots: [slot],
  }));
const createSlotDishes = (kcalBySlot) =>
  Object.fromEntries(
    Object.entries(kcalBySlot).map(([slot, values]) => [slot, createDishes(slot, values)]),
  );
const listKcal = (proposals) => proposals.map(({ dish }) => dish.kcal);

let diary;
beforeEach(() => {
  diary = createMemoryDiary({ date: TODAY });
});

const generateDays = (dayCount, kcalBySlot, options) =>
  generatePlan({
    days: diary.listDays(TODAY, dayCount),
    getGuideKcal: () => 1800,
    slotDishes: createSlotDishes(kcalBySlot),
    ...options,
  });

test('serves none of four dinners twice within three days, whatever their kcal', () => {
  const dinners = listKcal(generateDays(7, { dinner: [200, 650, 660, 1500] }));
  expect(dinners).toHaveLength(7);
  for (let index = 0; index < 4; index += 1) {
    expect(new Set(dinners.slice(index, index + 4)).size).toBe(4);
  }
});

test("does not repeat yesterday's dinner or one that the user planned for tomorrow", () => {
  const createItems = (kcal) => [{ name: 'Dinner', kcal, dishId: `dinner-${kcal}` }];
  diary.applyMutations([
    ...logMeal(
      diary.getMeal('2027-01-06', 'dinner'),
      { method: 'pick', items: createItems(650) },
      diary.context,
    ),
    ...planMeal(diary.getMeal('2027-01-08', 'dinner'), { items: createItems(660) }, diary.context),
  ]);
  const adjacentDays = diary.listDays('2027-01-06', 1);
  expect(listKcal(generateDays(2, { dinner: [650, 660, 900] }, { adjacentDays }))).toEqual([900]);
});

test('does not serve one dish for lunch and dinner of the same day', () => {
  const dishes = createDishes('lunch', [680, 300]).map((dish) => ({
    ...dish,
    slots: ['lunch', 'dinner'],
  }));
  const proposals = generateDays(1, {}, { slotDishes: { lunch: dishes, dinner: dishes } });
  expect(listKcal(proposals).sort()).toEqual([300, 680]);
});

test('chooses the combination nearest the guide, with a snack only if that is nearer', () => {
  const kcalBySlot = {
    breakfast: [150, 400],
    lunch: [600, 1100],
    dinner: [250, 600],
    snack: [200],
  };
  expect(listKcal(generateDays(1, kcalBySlot))).toEqual([400, 600, 600, 200]);
  expect(listKcal(generateDays(1, kcalBySlot, { getGuideKcal: () => 1600 }))).toEqual([
    400, 600, 600,
  ]);
});

test('does not move the kcal of unlogged past meals to dinner', () => {
  const isWritable = ({ slot }) => slot === 'dinner';
  expect(listKcal(generateDays(1, { lunch: [600], dinner: [1800, 700] }, { isWritable }))).toEqual([
    700,
  ]);
});

test('uses standard dishes only where own dishes would repeat', () => {
  const standardDishes = createDishes('dinner', [640, 650, 660, 670], 'standard');
  const countOwnDishes = (dinner) =>
    generateDays(4, { dinner }, { standardDishes }).filter(({ dish }) =>
      dish.id.startsWith('dinner'),
    ).length;
  expect(countOwnDishes([400, 410])).toBe(2);
  expect(countOwnDishes([400, 410, 420, 430])).toBe(4);
});

test('keeps sides and drinks out of the main slots', () => {
  const dinner = createDishes('dinner', [650]).map((dish) => ({ ...dish, category: 'side' }));
  expect(generateDays(1, {}, { slotDishes: { dinner } })).toEqual([]);
});

test('follows slot shares and dish scores', () => {
  const kcalBySlot = { breakfast: [450, 250], lunch: [600], dinner: [750, 950] };
  expect(listKcal(generateDays(1, kcalBySlot))).toEqual([450, 600, 750]);
  const slotShares = { breakfast: 0.12, dinner: 0.5 };
  expect(listKcal(generateDays(1, kcalBySlot, { slotShares }))).toEqual([250, 600, 950]);
  const scoreDish = (dish) => Number(dish.kcal === 950);
  expect(listKcal(generateDays(1, kcalBySlot, { scoreDish }))).toEqual([250, 600, 950]);
});

test('prefers meals eaten once at home to standard dishes', () => {
  const mealLogs = [500, 510, 520, 530, 650].map((kcal, index) => ({
    id: `log-${index}`,
    date: '2027-01-01',
    slot: 'dinner',
    eatenAt: index,
    method: kcal === 650 ? 'rough' : 'pick',
    items: [{ name: `Dinner ${kcal}`, kcal }],
  }));
  const standardDishes = createDishes('dinner', [660, 670], 'standard');
  const dinners = listKcal(generateDays(7, {}, { mealLogs, standardDishes }));
  expect(new Set(dinners)).toEqual(new Set([500, 510, 520, 530]));
});
