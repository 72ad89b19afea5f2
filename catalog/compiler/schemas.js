import { DISH_CATEGORIES, foldText, LANGUAGES, SLOTS } from '@tsugimeshi/core';
import { z } from 'zod';
import { AISLES, CUISINES, EXERCISE_CATEGORIES, FOOD_GROUPS } from '../src/constants.js';

const LATIN_PATTERN = /^[^\p{sc=Han}\p{sc=Hangul}\p{sc=Hiragana}\p{sc=Katakana}]+$/u;
const SCRIPT_PATTERNS = {
  en: LATIN_PATTERN,
  ja: /[\p{sc=Han}\p{sc=Hiragana}\p{sc=Katakana}]/u,
  ko: /\p{sc=Hangul}/u,
  'zh-Hans': /\p{sc=Han}/u,
  'zh-Hant': /\p{sc=Han}/u,
  vi: LATIN_PATTERN,
};

/** Splits "name/alias/alias", dropping aliases that folding makes redundant. */
function splitTerms(text) {
  const terms = text.split('/').map((term) => term.trim().normalize('NFC'));
  const foldedTerms = terms.map(foldText);
  return {
    name: terms[0],
    aliases: terms.filter(
      (term, index) => term && index > 0 && foldedTerms.indexOf(foldedTerms[index]) === index,
    ),
  };
}

const NAME_COUNT_MESSAGE = `missing or extra name: expected [${LANGUAGES.join(', ')}]`;

/** Parses to `{name, aliases}` for each language, in the order of `LANGUAGES`. */
const names = z
  .array(z.string().transform(splitTerms), NAME_COUNT_MESSAGE)
  .length(LANGUAGES.length, { error: NAME_COUNT_MESSAGE, abort: true })
  .superRefine((terms, context) =>
    LANGUAGES.forEach((language, index) => {
      const { name } = terms[index];
      if (!SCRIPT_PATTERNS[language].test(name)) {
        context.addIssue(`missing ${language} name: found "${name}"`);
      }
    }),
  );

// YAML reads 01088 as the integer 1088.
const fiveDigitCode = z
  .int()
  .min(1)
  .max(99_999)
  .transform((code) => String(code).padStart(5, '0'));
const positiveNumber = z.number().positive();
const amounts = z
  .record(z.string(), positiveNumber)
  .refine((record) => Object.keys(record).length > 0, 'must not be empty');

const foodRow = z.union([
  fiveDigitCode.transform((foodNumber) => ({ foodNumber })),
  z
    .tuple([fiveDigitCode, positiveNumber])
    .transform(([foodNumber, purchaseRatio]) => ({ foodNumber, purchaseRatio })),
  amounts.transform((blend) => ({ blend })),
]);

export const ingredientSchema = z
  .strictObject({
    names: names.optional(),
    aisle: z.enum(AISLES),
    group: z.enum(FOOD_GROUPS),
    parent: z.string().nullish(),
    containedIn: z.array(z.string()).default([]),
    food: foodRow.optional(),
    variants: z.record(z.string(), foodRow).default({}),
  })
  .refine(
    (entry) => entry.names || entry.group === 'seasoning',
    'missing names: only the group "seasoning" may omit them',
  );

export const dishSchema = z
  .strictObject({
    names,
    cuisine: z.enum(CUISINES),
    category: z.enum(DISH_CATEGORIES),
    slots: z.array(z.enum(SLOTS)),
    serving: z
      .string()
      .regex(
        /^[1-9]\d*(\/[2-9])? \S/,
        'expected a count and a unit, such as "1 bowl" or "1/2 piece"',
      ),
    pieceCount: positiveNumber.optional(),
    servedGrams: positiveNumber.optional(),
    isStaple: z.boolean().default(false),
    picture: z.string().optional(),
    recipe: amounts.optional(),
    includes: amounts.optional(),
    setMeal: amounts.optional(),
  })
  .refine(
    (dish) => Boolean(dish.setMeal) !== Boolean(dish.recipe ?? dish.includes),
    'expected either setMeal, or recipe and/or includes',
  )
  .refine((dish) => !dish.setMeal || dish.category === 'meal', 'setMeal requires category "meal"');

export const servingUnitSchema = z.strictObject({
  plural: z.string(),
  labels: z.array(z.string()).length(LANGUAGES.length),
  isCountable: z.boolean().default(false),
});

export const exerciseSchema = z.strictObject({
  names,
  category: z.enum(EXERCISE_CATEGORIES),
  code: fiveDigitCode,
  met: positiveNumber.max(30),
});
