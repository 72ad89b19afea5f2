import { createAvoidFilter, getDish } from '@tsugimeshi/catalog';
import { countDaysBetween, groupBy, RECORD_SCHEMAS, sumKcal } from '@tsugimeshi/core';
import { expect, test } from 'vitest';
import { createAiDiary } from '../../../tests/support/createAiDiary.js';
import { summarizeItems } from '../foods/summarizeItems.js';
import { planWeek } from './planWeek.js';
import { PLAN_PREFERENCES } from './preferences.js';

const diary = createAiDiary();
const eatenIds = new Set(diary.mealLogs.map(({ items }) => items[0].dishId));
const createPlan = (fields, model) =>
  planWeek({ language: 'ja', diary, seed: 'a', ...fields }, model);

const sumNutrient = (name) => (proposals) =>
  summarizeItems(proposals.flatMap(({ items }) => items))[name];
const sumSlotKcal = (slot) => (proposals) =>
  sumKcal(proposals.filter((other) => other.slot === slot));
const MEASURES = {
  lightBreakfast: [sumSlotKcal('breakfast'), -1],
  lightDinner: [sumSlotKcal('dinner'), -1],
  moreVegetables: [sumNutrient('vegetableG'), 1],
  moreProtein: [sumNutrient('proteinG'), 1],
  lessSalt: [sumNutrient('saltG'), -1],
  lessFat: [sumNutrient('fatG'), -1],
  fewerCarbs: [sumNutrient('carbohydrateG'), -1],
  moreFish: [sumNutrient('fishG'), 1],
  lessMeat: [sumNutrient('meatG'), -1],
  somethingNew: [
    (proposals) => proposals.filter(({ items }) => !eatenIds.has(items[0].dishId)).length,
    1,
  ],
};

function expectValidWeek(proposals) {
  expect(proposals.filter(({ slot }) => slot !== 'snack')).toHaveLength(21);
  for (const dayProposals of groupBy(proposals, ({ date }) => date).values()) {
    expect(Math.abs(sumKcal(dayProposals) / 1800 - 1)).toBeLessThan(0.15);
  }
  const mains = proposals.filter(({ slot }) => slot === 'lunch' || slot === 'dinner');
  for (const uses of groupBy(mains, ({ items }) => items[0].dishId).values()) {
    uses
      .slice(1)
      .forEach(({ date }, index) =>
        expect(countDaysBetween(uses[index].date, date)).toBeGreaterThan(3),
      );
  }
  for (const proposal of proposals) {
    RECORD_SCHEMAS.planEntry.parse({ ...proposal, origin: 'ai', state: 'planned' });
  }
}

test.each(PLAN_PREFERENCES)(
  '%s moves its measure by a tenth or more and keeps the week valid',
  async (preference) => {
    const [measureWeek, direction] = MEASURES[preference];
    const baseline = measureWeek((await createPlan()).proposals);
    const { proposals } = await createPlan({ preferences: [preference] });
    expect(direction * (measureWeek(proposals) - baseline)).toBeGreaterThan(0.1 * baseline);
    expectValidWeek(proposals);
  },
);

test('an avoided food outweighs a preference for it', async () => {
  const { proposals } = await createPlan({
    preferences: ['moreFish'],
    diary: createAiDiary({ avoidTerms: ['fish'] }),
  });
  expect(proposals.filter(createAvoidFilter(['fish'], 'ja'))).toEqual([]);
  expectValidWeek(proposals);
});

test('a new user gets a full week', async () => {
  expectValidWeek((await createPlan({ diary: createAiDiary({ mealLogs: [] }) })).proposals);
});

/** Returns a model that chooses the first dish of every slot on every day. */
const createRepetitiveModel = () => ({
  requestAnswer: async ({ data, schema }) =>
    schema.parse(
      Object.fromEntries(
        data.days.map(({ date, slots }) => [
          date,
          Object.fromEntries(slots.map((slot) => [slot, 1])),
        ]),
      ),
    ),
});

test("the model's days are kept if they pass the recheck, and replanned otherwise", async () => {
  const { proposals, extractor } = await createPlan({}, createRepetitiveModel());
  const dinnerNames = proposals.filter(({ slot }) => slot === 'dinner').map(({ name }) => name);
  expect([extractor, dinnerNames[4]]).toEqual(['model', dinnerNames[0]]);
  expectValidWeek(proposals);
});

test("a preference keeps breakfast in the user's cuisine", async () => {
  const { proposals } = await createPlan({
    language: 'en',
    diary: { ...diary, mealLogs: [], storedDishes: [] },
    preferences: ['moreVegetables', 'lightBreakfast'],
  });
  const breakfasts = proposals.filter(({ slot }) => slot === 'breakfast');
  expect(breakfasts).toHaveLength(7);
  for (const { dishId } of breakfasts) {
    expect(['western', 'common']).toContain(getDish(dishId, 'en').cuisine);
  }
});
