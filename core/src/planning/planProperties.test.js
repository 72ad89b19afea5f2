import fc from 'fast-check';
import { expect, test } from 'vitest';
import { createMemoryDiary } from '../../../tests/support/createMemoryDiary.js';
import {
  addDays,
  canWriteGeneratedPlan,
  createItemsFromDish,
  generatePlan,
  isSlotPast,
  logMeal,
  planMeal,
  repeatLastWeek,
  saveTreatDay,
  SLOTS,
  toWallClock,
  writeGeneratedPlan,
} from '../index.js';

const TODAY = '2027-01-07';
const RUN_OPTIONS = { seed: 20270107, numRuns: 60 };
const DISHES = Array.from({ length: 16 }, (_, index) => ({
  id: `dish-${index}`,
  name: `Dish ${index}`,
  kcal: 100 + 55 * index,
  slots: SLOTS,
}));

const timeArbitrary = fc.constantFrom('00:30', '09:45', '16:00', '23:30');
const originArbitrary = fc.constantFrom('auto', 'lastWeek', 'ai');
const createEditsArbitrary = (kinds, minDayOffset) =>
  fc.array(
    fc.record({
      kind: fc.constantFrom(...kinds),
      date: fc.integer({ min: minDayOffset, max: 6 }).map((offset) => addDays(TODAY, offset)),
      slot: fc.constantFrom(...SLOTS),
      dish: fc.constantFrom(...DISHES),
    }),
    { minLength: 1, maxLength: 30, size: 'max' },
  );
const scenarioArbitrary = fc.record({
  time: timeArbitrary,
  edits: createEditsArbitrary(['log', 'plan', 'event'], -7),
  slotDishes: fc.record(
    Object.fromEntries(SLOTS.map((slot) => [slot, fc.subarray(DISHES.slice(0, 10))])),
  ),
  avoidedIds: fc.subarray(
    DISHES.map(({ id }) => id),
    { maxLength: 8 },
  ),
  seed: fc.string(),
});

function applyEdits(diary, edits) {
  for (const { kind, date, slot, dish } of edits) {
    const meal = diary.getMeal(date, slot);
    const items = createItemsFromDish(dish);
    const fields = kind === 'event' ? { eventNote: 'Party' } : { items };
    diary.applyMutations(
      kind === 'log'
        ? logMeal(meal, { method: 'pick', items }, diary.context)
        : planMeal(meal, fields, diary.context),
    );
  }
  return diary;
}

const createDiary = ({ time, edits }) =>
  applyEdits(createMemoryDiary({ date: TODAY, time }), edits);

function generateMutations(diary, origin, { slotDishes, avoidedIds, seed }) {
  const { nowMs, mealTimes } = diary.context;
  const options = {
    days: diary.listDays(TODAY),
    getGuideKcal: () => 1700,
    isWritable: (meal) =>
      canWriteGeneratedPlan(meal, { origin, now: toWallClock(nowMs), mealTimes }),
    isAvoided: (dish) => avoidedIds.includes(dish.id),
  };
  const proposals =
    origin === 'lastWeek'
      ? repeatLastWeek({ ...options, previousDays: diary.listDays(addDays(TODAY, -7)) })
      : generatePlan({ ...options, slotDishes, standardDishes: DISHES.slice(10), seed });
  return writeGeneratedPlan({ days: options.days, proposals, origin }, diary.context);
}

const listVisibleUserPlans = (diary) =>
  diary
    .listDays(TODAY)
    .flatMap(Object.values)
    .flatMap(({ plan }) => (plan?.origin === 'user' ? plan : []));

test('writes only to slots that are empty and not past', () => {
  let mutationCount = 0;
  const property = fc.property(scenarioArbitrary, originArbitrary, (scenario, origin) => {
    const diary = createDiary(scenario);
    for (const { data } of generateMutations(diary, origin, scenario)) {
      mutationCount += 1;
      expect(diary.getMeal(data.date, data.slot).status).toBe('empty');
      expect(isSlotPast(data, { date: TODAY, time: scenario.time }, diary.context.mealTimes)).toBe(
        false,
      );
    }
  });
  fc.assert(property, RUN_OPTIONS);
  expect(mutationCount).toBeGreaterThan(0);
});

test("keeps the user's entries when a second phone generates plans offline", () => {
  const property = fc.property(
    scenarioArbitrary,
    createEditsArbitrary(['plan', 'event'], 0),
    fc.array(originArbitrary, { minLength: 1, maxLength: 3 }),
    timeArbitrary,
    (scenario, offlineEdits, origins, secondPhoneTime) => {
      const firstPhone = createDiary(scenario);
      const secondPhone = createMemoryDiary({
        date: TODAY,
        time: secondPhoneTime,
        deviceId: 'second',
      });
      secondPhone.mergeFrom(firstPhone);

      const expectedPlans = listVisibleUserPlans(applyEdits(firstPhone, offlineEdits));
      for (const phone of [firstPhone, secondPhone]) {
        origins.forEach((origin) =>
          phone.applyMutations(generateMutations(phone, origin, scenario)),
        );
      }
      const [{ dish, slot }] = offlineEdits;
      const treatFields = { dishId: dish.id, items: createItemsFromDish(dish), weekday: 6, slot };
      secondPhone.applyMutations(
        saveTreatDay({ planEntries: [], mealLogs: [] }, treatFields, secondPhone.context),
      );
      firstPhone.mergeFrom(secondPhone);
      secondPhone.mergeFrom(firstPhone);

      expect(listVisibleUserPlans(firstPhone)).toEqual(expectedPlans);
      expect(listVisibleUserPlans(secondPhone)).toEqual(expectedPlans);
    },
  );
  fc.assert(property, RUN_OPTIONS);
});

test('never plans an avoided dish', () => {
  const property = fc.property(scenarioArbitrary, originArbitrary, (scenario, origin) => {
    const items = generateMutations(createDiary(scenario), origin, scenario).flatMap(
      ({ data }) => data.items,
    );
    expect(items.filter(({ dishId }) => scenario.avoidedIds.includes(dishId))).toEqual([]);
  });
  fc.assert(property, RUN_OPTIONS);
});

test('changes nothing on a second run, with any seed', () => {
  const property = fc.property(
    scenarioArbitrary,
    fc.constantFrom('auto', 'lastWeek'),
    fc.string(),
    (scenario, origin, seed) => {
      const diary = createDiary(scenario);
      diary.applyMutations(generateMutations(diary, origin, scenario));
      expect(generateMutations(diary, origin, { ...scenario, seed })).toEqual([]);
    },
  );
  fc.assert(property, RUN_OPTIONS);
});

test('repeats no lunch or dinner within three days if its slot has four dishes', () => {
  const dishesArbitrary = fc.subarray(DISHES.slice(4, 12), { minLength: 4 });
  const days = createMemoryDiary({ date: TODAY }).listDays(TODAY);
  const property = fc.property(
    dishesArbitrary,
    dishesArbitrary,
    fc.string(),
    (lunch, dinner, seed) => {
      const options = { days, slotDishes: { lunch, dinner }, getGuideKcal: () => 1600, seed };
      const proposals = generatePlan(options);
      const repeats = proposals.filter((first) =>
        proposals.some(
          ({ slot, dish, date }) =>
            slot === first.slot &&
            dish === first.dish &&
            date > first.date &&
            date <= addDays(first.date, 3),
        ),
      );
      expect(proposals).toHaveLength(14);
      expect(repeats).toEqual([]);
      expect(generatePlan(options)).toEqual(proposals);
    },
  );
  fc.assert(property, RUN_OPTIONS);
});
