// No answer schema has a field for energy: a model names foods and amounts, and nothing else.
import { z } from 'zod';
import { getLanguageName } from './languageNames.js';

const nameSchema = z.string().min(1).max(80);
const namesShape = { name: nameSchema, englishName: nameSchema };

const mealSchema = z.strictObject({
  items: z
    .array(
      z.strictObject({
        ...namesShape,
        count: z.number().positive().max(5000),
        unit: z.enum(['serving', 'piece', 'g', 'ml']),
        size: z.enum(['small', 'normal', 'large']),
        ingredients: z
          .array(z.strictObject({ name: nameSchema, grams: z.int().min(1).max(1000) }))
          .max(10),
      }),
    )
    .max(30),
});
const nameListSchema = z.strictObject({ items: z.array(z.strictObject(namesShape)).max(100) });

const describeMealAnswer = (
  language,
) => `Answer with JSON: {"items": [{"name", "englishName", "count", "unit", "size", "ingredients": [{"name", "grams"}]}]}.
name: the everyday name of the dish or drink in ${getLanguageName(language)}, without its amount.
englishName: the same in English.
count and unit: how much was eaten, in "serving", "piece", "g" or "ml". Use 1 serving if unknown.
size: "small" or "large" if the portion is clearly so, otherwise "normal".
ingredients: the main ingredients of one serving, or of one piece if unit is "piece", including oil and sugar, with plain English names and grams as eaten.
List each dish once. If there is no food, answer {"items": []}.`;

const describeNameListAnswer = (
  nameRule,
) => `Answer with JSON: {"items": [{"name", "englishName"}]}.
name: ${nameRule}. englishName: its plain English name.
If there is none, answer {"items": []}.`;

/**
 * Returns the extraction steps that `model` performs. Each takes `{language, text | images, signal}`
 * and resolves to mentions for `resolveMentions`. `images` are JPEG buffers.
 */
export function createModelReader(model) {
  const requestItems = async ({ text, images, signal }, request) =>
    (await model.requestAnswer({ ...request, data: { text }, images }, signal)).items;
  return {
    extractor: 'model',
    readSentence: (input) =>
      requestItems(input, {
        name: 'sentence',
        instructions: `List the foods and drinks that the diary entry in "text" says were eaten. Leave out those that it says were not.\n${describeMealAnswer(input.language)}`,
        schema: mealSchema,
        maxTokens: 2000,
      }),
    readMealPhotos: (input) =>
      requestItems(input, {
        name: 'photo',
        instructions: `List the foods and drinks in these photos of one meal.\n${describeMealAnswer(input.language)}`,
        schema: mealSchema,
        maxTokens: 2000,
      }),
    readMenuPhotos: (input) =>
      requestItems(input, {
        name: 'menu',
        instructions: `List the dishes and drinks on this printed menu, which is probably in ${getLanguageName(input.menuLanguage)}. Leave out prices, headings and descriptions.\n${describeNameListAnswer('exactly as printed')}`,
        schema: nameListSchema,
        maxTokens: 3000,
      }),
    readFridgePhotos: (input) =>
      requestItems(input, {
        name: 'fridge',
        instructions: `List the cooking ingredients in these photos of a fridge or pantry.\n${describeNameListAnswer(`the ingredient in ${getLanguageName(input.language)}, without a brand`)}`,
        schema: nameListSchema,
        maxTokens: 1500,
      }),
  };
}
