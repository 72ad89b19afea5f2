import { z } from '@hono/zod-openapi';
import { PLAN_PREFERENCES } from '@tsugimeshi/ai';
import { MAX_PHOTOS_PER_AI_REQUEST } from '@tsugimeshi/core';
import { AI_FEATURE_HANDLERS } from '../handlers/ai/featureHandlers.js';
import { getAiResult } from '../handlers/ai/runMeteredRequest.js';
import { isMultipartRequest, processUpload } from '../http/processUpload.js';
import {
  aiReplySchema,
  aiRequestSchema,
  dateSchema,
  fridgeReplySchema,
  itemsReplySchema,
  planReplySchema,
  requestIdSchema,
  reviewReplySchema,
  sentenceSchema,
  slotSchema,
} from './aiSchemas.js';
import { languageSchema } from './commonSchemas.js';

const COMMON_ERROR_CODES = [
  'ai_free_limit',
  'ai_daily_limit',
  'rate_limited',
  'request_id_reused',
  'ai_unreadable',
  'ai_unavailable',
  'ai_timeout',
];
const IMAGE_ERROR_CODES = ['invalid_image', 'image_too_large', 'media_unavailable'];

const fridgeRequestSchema = aiRequestSchema.extend({
  date: dateSchema.optional(),
  slot: slotSchema.optional(),
});

const FEATURE_ROUTES = {
  sentence: {
    summary: 'Read the foods of a sentence',
    body: aiRequestSchema.extend({ text: sentenceSchema }),
    reply: itemsReplySchema,
  },
  photo: {
    summary: 'Read the foods in the photos of one meal',
    form: aiRequestSchema,
    reply: itemsReplySchema,
    errorCodes: [...IMAGE_ERROR_CODES, 'ai_not_configured'],
  },
  menu: {
    summary: 'Read the dishes of a printed menu',
    form: aiRequestSchema.extend({ menuLanguage: languageSchema.optional() }),
    reply: itemsReplySchema,
    errorCodes: IMAGE_ERROR_CODES,
  },
  fridge: {
    summary: 'Suggest three dishes from ingredients in a text or in photos',
    body: fridgeRequestSchema.extend({ text: sentenceSchema }),
    form: fridgeRequestSchema.extend({ text: sentenceSchema.or(z.literal('')).optional() }),
    reply: fridgeReplySchema,
    errorCodes: [...IMAGE_ERROR_CODES, 'ai_not_configured'],
  },
  plan: {
    summary: 'Propose meals for the open slots of a week',
    body: aiRequestSchema.extend({
      startDate: dateSchema.optional(),
      preferences: z.array(z.enum(PLAN_PREFERENCES)).max(PLAN_PREFERENCES.length).optional(),
    }),
    reply: planReplySchema,
    errorCodes: ['ai_no_open_slots'],
  },
  review: {
    summary: 'Review a week',
    body: aiRequestSchema.extend({ startDate: dateSchema.optional() }),
    reply: reviewReplySchema,
    errorCodes: ['ai_no_records'],
  },
};

const GET_RESULT_ROUTE = {
  method: 'get',
  path: '/ai/results/{requestId}',
  summary: 'Read the reply to an earlier request without sending its input again',
  params: z.object({ requestId: requestIdSchema }),
  reply: aiReplySchema,
  errorCodes: ['ai_timeout'],
};

/** Adds the routes under /ai. */
export function addAiRoutes(addRoute, dependencies) {
  for (const [feature, { errorCodes = [], ...definition }] of Object.entries(FEATURE_ROUTES)) {
    const route = {
      ...definition,
      method: 'post',
      path: `/ai/${feature}`,
      maxFileCount: MAX_PHOTOS_PER_AI_REQUEST,
      errorCodes: [...COMMON_ERROR_CODES, ...errorCodes],
    };
    addRoute(route, async (context) => {
      const handleRequest = (request) =>
        AI_FEATURE_HANDLERS[feature](dependencies, context.get('session').userId, request);
      const isUpload = route.form && (!route.body || isMultipartRequest(context));
      const reply = isUpload
        ? processUpload(context, route, ({ fields, filePaths }) =>
            handleRequest({ ...fields, filePaths }),
          )
        : handleRequest(context.req.valid('json'));
      return context.json(await reply);
    });
  }

  addRoute(GET_RESULT_ROUTE, async (context) => {
    const { requestId } = context.req.valid('param');
    return context.json(await getAiResult(dependencies, context.get('session').userId, requestId));
  });
}
