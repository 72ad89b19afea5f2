import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { createMemoryDiary } from '../../../tests/support/createMemoryDiary.js';
import {
  clearPlan,
  deleteTreatDay,
  extendTreatDay,
  listTreatTargets,
  logMeal,
  planMeal,
  saveTreatDay,
} from '../index.js';

const TODAY = '2027-03-01';
const PIZZA_ON_SUNDAY = {
  dishId: 'pizza',
  items: [{ name: 'Pizza', kcal: 900 }],
  weekday: 0,
  slot: 'dinner',
};
const CAKE = { dishId: 'cake', items: [{ name: 'Cake', kcal: 400 }] };

const getState = (diary) => ({
  treatDay: diary.listRecords('treatDay')[0],
  planEntries: diary.listRecords('planEntry'),
  mealLogs: diary.listRecords('mealLog'),
});
const applyTreatDay = (diary, fields) =>
  diary.applyMutations(saveTreatDay(getState(diary), fields, diary.context));
const applyExtension = (diary) =>
  diary.applyMutations(extendTreatDay(getState(diary), diary.context));
const listDinners = (diary, dayCount = 77) =>
  diary
    .listDays(TODAY, dayCount)
    .flatMap(({ dinner: { date, plan } }) =>
      plan ? `${date.slice(5)} ${plan.items[0].name}` : [],
    );

function openSecondPhone(date) {
  const secondPhone = createMemoryDiary({ date, deviceId: 'second' });
  secondPhone.mergeFrom(diary);
  return secondPhone;
}

let diary;
beforeEach(() => {
  vi.stubEnv('TZ', 'America/New_York');
  diary = createMemoryDiary({ date: TODAY });
  applyTreatDay(diary, PIZZA_ON_SUNDAY);
});
afterEach(() => vi.unstubAllEnvs());

test('plans eight Sundays across the daylight-saving change', () => {
  const sundays = ['03-07', '03-14', '03-21', '03-28', '04-04', '04-11', '04-18', '04-25'];
  expect(listDinners(diary)).toEqual(sundays.map((date) => `${date} Pizza`));
});

test("starts next week once today's slot has closed", () => {
  const targets = listTreatTargets(
    { weekday: 1, slot: 'lunch' },
    { date: TODAY, time: '16:00' },
    diary.context.mealTimes,
  );
  expect([targets[0].date, targets.length]).toEqual(['2027-03-08', 8]);
});

test('does not reopen a slot that is already logged', () => {
  diary.applyMutations(
    logMeal(diary.getMeal(TODAY, 'dinner'), { method: 'pick', items: CAKE.items }, diary.context),
  );
  applyTreatDay(diary, { weekday: 1 });
  expect(diary.getMeal(TODAY, 'dinner').status).toBe('eaten');
});

test('extends by a week, and leaves an occurrence cleared on another phone cleared', () => {
  const secondPhone = openSecondPhone('2027-03-08');
  diary.applyMutations(clearPlan(diary.getMeal('2027-03-14', 'dinner')));
  applyExtension(secondPhone);
  secondPhone.mergeFrom(diary);
  applyExtension(secondPhone);
  expect(listDinners(secondPhone).at(-1)).toBe('05-02 Pizza');
  expect(listDinners(secondPhone)).not.toContain('03-14 Pizza');
});

test('replaces only untouched occurrences when the dish changes', () => {
  diary.applyMutations(clearPlan(diary.getMeal('2027-03-07', 'dinner')));
  diary.applyMutations(
    planMeal(
      diary.getMeal('2027-03-14', 'dinner'),
      { items: [{ name: 'Soup', kcal: 200 }] },
      diary.context,
    ),
  );
  applyTreatDay(diary, CAKE);
  applyExtension(diary);
  expect(listDinners(diary, 28)).toEqual(['03-14 Soup', '03-21 Cake', '03-28 Cake']);
});

test('deletes what an offline phone added to a series that has since changed', () => {
  const secondPhone = openSecondPhone('2027-03-08');
  applyExtension(secondPhone);
  applyTreatDay(diary, { ...CAKE, weekday: 5 });
  secondPhone.mergeFrom(diary);
  applyExtension(secondPhone);
  expect(listDinners(secondPhone).join()).not.toContain('Pizza');
});

test('keeps past occurrences when it is turned off', () => {
  const secondPhone = openSecondPhone('2027-03-08');
  secondPhone.applyMutations(deleteTreatDay(getState(secondPhone), secondPhone.context));
  expect(listDinners(secondPhone)).toEqual(['03-07 Pizza']);
});
