import { describe, expect, test } from 'vitest';
import { DEFAULT_MEAL_TIMES as mealTimes } from '../constants.js';
import { buildDayMeals } from './dayMeals.js';
import { calculateMaxCardKcal, getNextSlot, selectCards } from './nextMeal.js';

const date = '2027-01-07';

const createDay = (loggedKcalBySlot = {}, skippedSlots = []) =>
  buildDayMeals({
    date,
    mealLogs: Object.entries(loggedKcalBySlot).map(([slot, kcal]) => ({
      date,
      slot,
      photoKeys: [],
      items: [{ name: slot, kcal }],
    })),
    planEntries: skippedSlots.map((slot) => ({ date, slot, origin: 'user', state: 'skipped' })),
  });

describe('getNextSlot', () => {
  test.each([
    ['00:30', 'breakfast', createDay()],
    ['09:29', 'breakfast', createDay()],
    ['09:30', 'lunch', createDay()],
    ['15:30', 'dinner', createDay()],
    ['23:59', 'dinner', createDay()],
    ['08:00', 'dinner', createDay({ breakfast: 400 }, ['lunch'])],
    ['20:00', 'snack', createDay({ dinner: 600 })],
  ])('at %s is %s', (time, expectedSlot, dayMeals) => {
    expect(getNextSlot({ dayMeals, now: { date, time }, mealTimes })).toBe(expectedSlot);
  });
});

describe('calculateMaxCardKcal', () => {
  test.each([
    [1550, 'breakfast', 620, createDay()],
    [1870, 'dinner', 1284, createDay({ lunch: 800 })],
    [1550, 'breakfast', 930, createDay({}, ['lunch'])],
    [1550, 'snack', 60, createDay({ lunch: 800, dinner: 700 })],
  ])('with a guide of %d limits %s to %d', (guideKcal, slot, expectedKcal, dayMeals) => {
    const now = { date, time: '16:00' };
    expect(calculateMaxCardKcal({ guideKcal, dayMeals, slot, now, mealTimes })).toBe(expectedKcal);
  });
});

describe('selectCards', () => {
  const createDishes = (prefix, count, fields) =>
    Array.from({ length: count }, (_, index) => ({
      id: `${prefix}-${index}`,
      name: `${prefix} ${index}`,
      kcal: 400 + index,
      slots: ['lunch'],
      ...fields,
    }));
  const standardDishes = [
    ...createDishes('korean', 20, { cuisine: 'korean' }),
    ...createDishes('western', 20, { cuisine: 'western' }),
  ];
  const selectIds = (options) => {
    const { cards, lighterDishes } = selectCards({
      date,
      slot: 'lunch',
      maxKcal: 620,
      ownDishes: [],
      listStandardDishes: () => standardDishes,
      cuisine: 'western',
      isAvoided: () => false,
      ...options,
    });
    return { cardIds: cards.map(({ id }) => id), lighterIds: lighterDishes.map(({ id }) => id) };
  };
  const listPrefixes = (options) => selectIds(options).cardIds.map((id) => id.split('-')[0]);

  test('fills up to ten from the preferred cuisine when fewer than five own dishes fit', () => {
    expect(listPrefixes({ ownDishes: createDishes('own', 4) })).toEqual([
      ...Array(4).fill('own'),
      ...Array(6).fill('western'),
    ]);
  });

  test.each([
    [5, 5],
    [12, 10],
  ])('shows only own dishes when %d fit', (ownCount, expectedCount) => {
    const ownDishes = createDishes('own', ownCount);
    expect(listPrefixes({ ownDishes })).toEqual(Array(expectedCount).fill('own'));
  });

  test('leaves out dishes above the limit, sides and avoided dishes', () => {
    const ownDishes = [
      ...createDishes('limit', 1, { kcal: 620 }),
      ...createDishes('heavy', 1, { kcal: 621 }),
      ...createDishes('side', 1, { category: 'side' }),
      ...createDishes('shrimp', 1),
    ];
    const isAvoided = ({ id }) => /shrimp|western/.test(id);
    expect(listPrefixes({ ownDishes, isAvoided })).toEqual(['limit', ...Array(9).fill('korean')]);
  });

  test('varies the standard dishes from day to day, but not within a day', () => {
    expect(selectIds()).toEqual(selectIds());
    expect(selectIds({ date: '2027-01-08' })).not.toEqual(selectIds());
  });

  test("offers the preferred cuisine's lightest dishes when fewer than three cards fit", () => {
    const { cardIds, lighterIds } = selectIds({ maxKcal: -200 });
    expect(cardIds).toEqual([]);
    expect(lighterIds.slice(0, 2)).toEqual(['western-0', 'western-1']);
  });

  test('keeps variants of one dish apart', () => {
    const kinds = ['ramen', 'pizza', 'salad', 'curry', 'soup'];
    const dishes = kinds.flatMap((kind) =>
      createDishes(kind, 8, { cuisine: 'western' }).map((dish) => ({
        ...dish,
        id: dish.id + kind,
      })),
    );
    const prefixes = listPrefixes({ listStandardDishes: () => dishes });
    expect(new Set(prefixes.slice(0, 5))).toEqual(new Set(kinds));
  });

  test('offers foods of every cuisine, such as fruit, before those of another cuisine', () => {
    const dishes = [...standardDishes, ...createDishes('fruit', 10, { cuisine: 'common' })];
    expect(listPrefixes({ cuisine: 'japanese', listStandardDishes: () => dishes })).toEqual(
      Array(10).fill('fruit'),
    );
  });
});
