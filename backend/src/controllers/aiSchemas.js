import { z } from '@hono/zod-openapi';
import {
  addDays,
  AMOUNTS,
  DAYS_PER_WEEK,
  DISH_CATEGORIES,
  isValidDate,
  MAX_NOTE_LENGTH,
  SLOTS,
} from '@tsugimeshi/core';
import { aiUsageSchema, createTextSchema, languageSchema } from './commonSchemas.js';

export const requestIdSchema = z
  .string()
  .regex(/^[\w.:-]{1,100}$/, 'must be 1 to 100 letters, digits or "_.:-", such as a UUID');
export const aiRequestSchema = z.object({ requestId: requestIdSchema, language: languageSchema });
export const slotSchema = z.enum(SLOTS);
// A feature reads the week from this date, so the end of that week must be valid too.
export const dateSchema = z
  .string()
  .refine(
    (date) => isValidDate(date) && isValidDate(addDays(date, DAYS_PER_WEEK)),
    'must be a YYYY-MM-DD date',
  );
export const sentenceSchema = createTextSchema(MAX_NOTE_LENGTH).min(1, 'must not be blank');

const itemSchema = z
  .looseObject({
    name: z.string(),
    kcal: z.int(),
    amount: z.enum(AMOUNTS),
    quantity: z.number(),
    dishId: z.string().nullable(),
    category: z.enum(DISH_CATEGORIES).optional(),
  })
  .openapi('Item');

export const aiReplySchema = z.looseObject({
  extractor: z.enum(['builtIn', 'model', 'sample']).nullable(),
  quotaUsage: aiUsageSchema,
});

export const itemsReplySchema = aiReplySchema.extend({
  items: z.array(
    z.looseObject({
      ...itemSchema.shape,
      kcal: z.int().nullable(),
      match: z.enum(['exact', 'nearest', 'ingredients', 'none']),
      sourceText: z.string(),
      nearestName: z.string().optional(),
      portion: z
        .object({ count: z.number(), unit: z.enum(['serving', 'piece', 'g', 'ml']) })
        .optional(),
      alternatives: z.array(itemSchema),
    }),
  ),
});

const dishSchema = z.object({
  dishId: z.string(),
  name: z.string(),
  kcal: z.int(),
  items: z.array(itemSchema),
});
const ingredientsSchema = z.array(z.object({ id: z.string().nullable(), name: z.string() }));

export const fridgeReplySchema = aiReplySchema.extend({
  date: dateSchema,
  slot: slotSchema,
  ingredients: ingredientsSchema,
  suggestions: z.array(
    dishSchema.extend({
      usedIngredients: ingredientsSchema,
      missingIngredients: ingredientsSchema,
    }),
  ),
});

export const planReplySchema = aiReplySchema.extend({
  startDate: dateSchema,
  proposals: z.array(dishSchema.extend({ date: dateSchema, slot: slotSchema })),
});

export const reviewReplySchema = aiReplySchema.extend({
  date: dateSchema,
  language: languageSchema,
  text: z.string(),
  idea: z.string().optional(),
});
