import { getCuisineForLanguage, getExercise, listDishes } from '@tsugimeshi/catalog';
import {
  addDays,
  calculateExerciseKcal,
  DEFAULT_MEAL_TIMES,
  deriveUuid,
  formatTime,
  fromWallClock,
  getDatedRecordId,
  getWeekday,
  hashToFraction,
  isCardCandidate,
  isInRange,
  listDates,
  parseTime,
  putRecord,
  rotateStandardDishes,
  roundTo,
  SLOTS,
} from '@tsugimeshi/core';

const SLOT_HABITS = {
  breakfast: { dishCount: 6, kcalRange: { min: 250, max: 520 }, probability: 0.95 },
  lunch: { dishCount: 10, kcalRange: { min: 380, max: 720 }, probability: 1 },
  dinner: { dishCount: 12, kcalRange: { min: 420, max: 760 }, probability: 0.97 },
  snack: { dishCount: 5, kcalRange: { min: 50, max: 220 }, probability: 0.5 },
};
const MEAL_TIMES = { ...DEFAULT_MEAL_TIMES, snack: '15:30' };
const WEIGH_IN_PROBABILITY = 0.8;
const EXERCISE_PROBABILITY = 0.35;
const EXERCISE_IDS = ['walking', 'yoga', 'cycling', 'badminton'];
const WEIGHT_LOSS_KG_PER_DAY = 0.035;
const MAX_WEIGHT_LOSS_KG = 4;

/** Returns a sample dieter's profile record as of `today`, with `fields` replacing its values. */
export const createSampleProfile = (today, fields) => ({
  id: 'profile',
  sex: 'female',
  birthYear: 1992,
  heightCm: 162,
  startWeightKg: 64,
  goal: 'lose',
  targetWeightKg: 57,
  targetDate: addDays(today, 150),
  activity: 'mid',
  hideWeight: false,
  mealTimes: DEFAULT_MEAL_TIMES,
  remindersOn: false,
  ...fields,
});

function listHabitualDishes(slot, language, seed) {
  const { dishCount, kcalRange } = SLOT_HABITS[slot];
  const dishes = listDishes(language).filter(
    (dish) => isCardCandidate(dish, slot) && isInRange(dish.kcal, kcalRange),
  );
  const cuisine = getCuisineForLanguage(language);
  return rotateStandardDishes(dishes, { cuisine, seed: seed + slot }).slice(0, dishCount);
}

/**
 * Returns the mutations of a believable diary for the `dayCount` days before `today`: habitual
 * meals from the cuisine of `language`, weigh-ins that drift down from `startWeightKg`, and
 * exercise. A date's meals depend only on `seed` and the date.
 * @param {object} [options.dishesBySlot] Replaces the habitual dishes; favourites come first.
 * @param {object} [options.exercisesByWeekday] Replaces the random exercise by `{type, minutes}`.
 */
export function generateHistory(options) {
  const { today, dayCount, language = 'en', seed = 'sample', startWeightKg = 64 } = options;
  const habitualDishes =
    options.dishesBySlot ??
    Object.fromEntries(SLOTS.map((slot) => [slot, listHabitualDishes(slot, language, seed)]));
  const totalLossKg = Math.min(MAX_WEIGHT_LOSS_KG, dayCount * WEIGHT_LOSS_KG_PER_DAY);

  return listDates(addDays(today, -dayCount), dayCount).flatMap((date, dayIndex) => {
    const getRandom = (label) => hashToFraction(`${label}:${date}:${seed}`);
    const createId = (label) => getDatedRecordId(date, deriveUuid(`${label}:${date}:${seed}`));
    // The exponent favours the first elements, which become the favourites.
    const selectElement = (label, elements) =>
      elements[Math.floor(getRandom(label) ** 1.5 * elements.length)];

    function createMealLog(slot) {
      const delayMinutes = Math.floor(getRandom(`time:${slot}`) * 45);
      const localTime = formatTime(parseTime(MEAL_TIMES[slot]) + delayMinutes);
      return putRecord('mealLog', {
        id: createId(slot),
        date,
        slot,
        eatenAt: fromWallClock(date, localTime).getTime(),
        localTime,
        method: 'pick',
        photoKeys: [],
        items: selectElement(`dish:${slot}`, habitualDishes[slot]).items,
      });
    }

    const trendKg = startWeightKg - (totalLossKg * dayIndex) / dayCount;
    const kg = roundTo(trendKg + (getRandom('weight') - 0.5) * 0.7, 1);
    const randomExercise = getRandom('exercise') < EXERCISE_PROBABILITY && {
      type: selectElement('exerciseType', EXERCISE_IDS),
      minutes: selectElement('exerciseMinutes', [30, 20, 45, 60]),
    };
    const exercise = options.exercisesByWeekday
      ? options.exercisesByWeekday[getWeekday(date)]
      : randomExercise;

    function createExerciseLog({ type, minutes }) {
      const { met } = getExercise(type, language);
      const kcal = calculateExerciseKcal({ met, weightKg: kg, minutes });
      return putRecord('exerciseLog', { id: createId('exercise'), date, type, minutes, met, kcal });
    }

    return [
      ...SLOTS.filter((slot) => getRandom(slot) < SLOT_HABITS[slot].probability).map(createMealLog),
      putRecord('celebration', { id: date, date }),
      getRandom('weighIn') < WEIGH_IN_PROBABILITY && putRecord('weightLog', { id: date, date, kg }),
      exercise && createExerciseLog(exercise),
    ].filter(Boolean);
  });
}
