// zod/v3 adds 0.1 MB to the phone bundle; zod 4 adds 0.55 MB.
import { z } from 'zod/v3';
import {
  ACTIVITY_LEVELS,
  AMOUNTS,
  DISH_CATEGORIES,
  GOALS,
  LANGUAGES,
  SEXES,
  SLOTS,
  UNIT_SYSTEMS,
} from '../constants.js';
import {
  DATE_RANGE,
  EXERCISE_MINUTES_RANGE,
  HEIGHT_CM_RANGE,
  ITEM_KCAL_RANGE,
  MAX_ITEMS_PER_MEAL,
  MAX_NAME_LENGTH,
  MAX_NOTE_LENGTH,
  MAX_PHOTOS_PER_MEAL,
  MAX_REVIEW_LENGTH,
  QUANTITY_RANGE,
  WEIGHT_KG_RANGE,
} from '../limits.js';
import { STORABLE_TEXT_PATTERN } from '../text/foldText.js';

const MAX_TIMESTAMP_MS = Date.UTC(3000, 0);

const createRangeSchema = ({ min, max }) => z.number().min(min).max(max);
// zod/v3's `refine` allocates an accessor on each call, which keeps the whole input alive until a
// full garbage collection. Frequent fields therefore use built-in checks only.
const createTextSchema = (maxLength) =>
  z
    .string()
    .regex(STORABLE_TEXT_PATTERN, 'must not contain NUL or a lone surrogate')
    .regex(new RegExp(`^[^]{0,${maxLength}}$`, 'u'), `must be at most ${maxLength} characters`);

const name = createTextSchema(MAX_NAME_LENGTH).regex(/\S/, 'must not be blank');
const date = z
  .string()
  .date('must be a YYYY-MM-DD date')
  .regex(/^(19|2)/, `must be from ${DATE_RANGE.min} to ${DATE_RANGE.max}`);
const time = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'must be an HH:mm time');
const timestamp = z.union([
  z.number().int().min(0).max(MAX_TIMESTAMP_MS),
  z.string().max(40).datetime({ offset: true }),
]);
const uuid = z.string().uuid();
const slot = z.enum(SLOTS);
const category = z.enum(DISH_CATEGORIES);
const dishId = createTextSchema(MAX_NAME_LENGTH);
const weightKg = createRangeSchema(WEIGHT_KG_RANGE);
const totalKcal = createRangeSchema({
  min: 0,
  max: ITEM_KCAL_RANGE.max * MAX_ITEMS_PER_MEAL,
}).int();

/** One line of a log, plan or dish. `kcal` is the total, after `amount` and `quantity`. */
export const itemSchema = z.object({
  name,
  kcal: createRangeSchema(ITEM_KCAL_RANGE).int(),
  amount: z.enum(AMOUNTS).nullish(),
  quantity: createRangeSchema(QUANTITY_RANGE).nullish(),
  // kcal of one normal serving, kept so that repeated resizing accumulates no rounding error.
  servingKcal: z.number().finite().min(0).optional(),
  dishId: dishId.nullish(),
  category: category.optional(),
  isStaple: z.boolean().optional(),
  // A standard dish's name follows the app's language unless the user replaced it.
  hasCustomName: z.boolean().optional(),
  // The set meal or own dish that the item was added with.
  parentDish: z.object({ id: dishId, name, category: category.optional() }).optional(),
});
const items = z.array(itemSchema).max(MAX_ITEMS_PER_MEAL);

/** The schema of `data` for each record type. A new field of a released type must be optional. */
export const RECORD_SCHEMAS = {
  profile: z
    .object({
      sex: z.enum(SEXES),
      birthYear: z.number().int().min(1900).max(2999),
      heightCm: createRangeSchema(HEIGHT_CM_RANGE),
      startWeightKg: weightKg,
      goal: z.enum(GOALS),
      targetWeightKg: weightKg.nullish(),
      targetDate: date.nullish(),
      activity: z.enum(ACTIVITY_LEVELS),
      hideWeight: z.boolean(),
      mealTimes: z.object({ breakfast: time, lunch: time, dinner: time }),
      remindersOn: z.boolean(),
      loggingReminderOn: z.boolean().optional(),
      units: z.enum(UNIT_SYSTEMS).optional(),
      // The target weight for which the switch to "keep" was already offered.
      keepOfferedForKg: weightKg.optional(),
    })
    .refine(
      ({ goal, targetWeightKg, targetDate }) => goal === 'keep' || (targetWeightKg && targetDate),
      'goal "lose" requires targetWeightKg and targetDate',
    ),
  dish: z.object({
    name,
    kcal: totalKcal,
    photoKey: uuid.nullish(),
    slots: z.array(slot).max(SLOTS.length),
    source: z.enum(['standard', 'user', 'frequent']),
    items: items.optional(),
    category: category.optional(),
    hasCustomName: z.boolean().optional(),
    // A deleted frequent dish is stored as hidden, so that the logs do not derive it again.
    isHidden: z.boolean().optional(),
  }),
  avoidTerm: z.object({ text: name }),
  planEntry: z.object({
    date,
    slot,
    dishId: dishId.nullish(),
    eventNote: createTextSchema(MAX_NOTE_LENGTH).nullish(),
    origin: z.enum(['user', 'auto', 'lastWeek', 'ai', 'treat']),
    state: z.enum(['planned', 'eaten', 'skipped']),
    items: items.optional(),
    // The UUID in the id of the log that "Ate" creates, on whichever phone.
    logUuid: uuid.optional(),
    plannedAt: timestamp.optional(),
  }),
  mealLog: z.object({
    date,
    slot,
    eatenAt: timestamp,
    method: z.enum(['plan', 'same', 'pick', 'write', 'photo', 'menu', 'rough']),
    photoKeys: z.array(uuid).max(MAX_PHOTOS_PER_MEAL),
    items,
    // The dieter's wall-clock time, which reads the same in every time zone.
    localTime: time.optional(),
  }),
  treatDay: z.object({
    dishId,
    weekday: z.number().int().min(0).max(6),
    slot: slot.optional(),
    items: items.optional(),
    // Part of each occurrence's id; renewed when the treat day changes.
    seriesId: uuid.optional(),
  }),
  exerciseLog: z.object({
    date,
    type: name,
    minutes: createRangeSchema(EXERCISE_MINUTES_RANGE).int(),
    met: z.number().positive().max(30),
    kcal: totalKcal,
    loggedAt: timestamp.optional(),
  }),
  weightLog: z.object({ date, kg: weightKg }),
  bodyPhoto: z.object({ date, photoKey: uuid }),
  celebration: z.object({ date: date.optional() }),
  weeklyReview: z.object({
    date: date.optional(),
    text: createTextSchema(MAX_REVIEW_LENGTH),
    idea: createTextSchema(MAX_NOTE_LENGTH).optional(),
    language: z.enum(LANGUAGES).optional(),
  }),
};
