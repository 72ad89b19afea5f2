import { randomUUID } from 'node:crypto';

const DATE = '2025-01-07';

/** Returns a change that stores `data` as the record `id` of `type`. */
export const createChange = (type, id, data) => ({
  type,
  id,
  updatedAt: Date.UTC(2025, 0, 7, 12),
  deviceId: 'device-a',
  isDeleted: false,
  data,
});

// Each of these returns a valid change; `fields` replaces fields of its data.

export const createProfileChange = (fields) =>
  createChange('profile', 'profile', {
    sex: 'female',
    birthYear: 1990,
    heightCm: 160,
    startWeightKg: 62,
    goal: 'lose',
    targetWeightKg: 56,
    targetDate: '2030-01-01',
    activity: 'mid',
    hideWeight: false,
    mealTimes: { breakfast: '07:00', lunch: '12:00', dinner: '19:00' },
    remindersOn: false,
    ...fields,
  });

export const createWeightChange = ({ date = DATE, kg = 61.5 } = {}) =>
  createChange('weightLog', date, { date, kg });

export const createMealLogChange = ({ date = DATE, ...fields } = {}) =>
  createChange('mealLog', `${date}:${randomUUID()}`, {
    date,
    slot: 'lunch',
    eatenAt: Date.UTC(2025, 0, 7, 12),
    method: 'pick',
    photoKeys: [],
    items: [{ name: 'Oyakodon', kcal: 650 }],
    ...fields,
  });

/** Returns a meal log of about 330 kB: 100 items whose every text is 200 four-byte characters. */
export function createLargeMealLogChange(fields) {
  const text = '🍜'.repeat(200);
  const item = { name: text, kcal: 1, dishId: text, parentDish: { id: text, name: text } };
  return createMealLogChange({ items: Array(100).fill(item), ...fields });
}

export const createPlanChange = ({ date = DATE, ...fields } = {}) =>
  createChange('planEntry', `${date}:dinner:user`, {
    date,
    slot: 'dinner',
    origin: 'user',
    state: 'planned',
    items: [{ name: 'Phở bò', kcal: 480 }],
    ...fields,
  });

export const createExerciseChange = (fields) =>
  createChange('exerciseLog', `${DATE}:${randomUUID()}`, {
    date: DATE,
    type: 'walking',
    minutes: 30,
    met: 3.5,
    kcal: 108,
    ...fields,
  });

export const createDishChange = (fields) =>
  createChange('dish', randomUUID(), {
    name: 'Lentil stew',
    kcal: 480,
    slots: ['dinner'],
    source: 'user',
    ...fields,
  });

export const createBodyPhotoChange = (photoKey) =>
  createChange('bodyPhoto', `${DATE}:${randomUUID()}`, { date: DATE, photoKey });

/** Returns the tombstone that supersedes `change`. */
export const createTombstone = ({ type, id, updatedAt, deviceId }) => ({
  type,
  id,
  updatedAt: updatedAt + 1,
  deviceId,
  isDeleted: true,
});
