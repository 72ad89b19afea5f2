import { getDish } from '@tsugimeshi/catalog';
import { DEFAULT_MEAL_TIMES, listDates } from '@tsugimeshi/core';

const USUAL_DISH_IDS = {
  breakfast: ['natto-breakfast-set', 'pancakes', 'onigiri-set'],
  lunch: ['gyudon', 'shoyu-ramen', 'fried-rice', 'oyakodon', 'kitsune-udon'],
  dinner: ['karaage-set', 'curry-rice', 'tonkatsu-set', 'hamburg-steak-set', 'mapo-tofu-set'],
};

/** Returns the `diary` of the AI service at dawn on 2027-01-11, after two weeks of usual meals. */
export const createAiDiary = (fields) => ({
  now: { date: '2027-01-11', time: '06:00' },
  mealTimes: DEFAULT_MEAL_TIMES,
  storedDishes: [],
  avoidTerms: [],
  mealLogs: listDates('2026-12-28', 14).flatMap((date, dayIndex) =>
    Object.entries(USUAL_DISH_IDS).map(([slot, ids]) => ({
      id: `${date}:${slot}`,
      date,
      slot,
      eatenAt: Date.parse(date),
      photoKeys: [],
      items: getDish(ids[dayIndex % ids.length], 'en').items,
    })),
  ),
  planEntries: [],
  exerciseLogs: [],
  getGuideKcal: () => 1800,
  getWeightChangeKg: () => undefined,
  ...fields,
});
