import { z } from '@hono/zod-openapi';
import { MAX_CHANGES_PER_PUSH, RECORD_TYPES } from '@tsugimeshi/core';
import { pullChanges, pushChanges } from '../handlers/syncHandlers.js';
import { uuidSchema } from './commonSchemas.js';

const epochMsSchema = z.int().describe('Epoch milliseconds');

const changeSchema = z
  .object({
    type: z.enum(RECORD_TYPES),
    id: z.string(),
    updatedAt: epochMsSchema,
    deviceId: z.string(),
    isDeleted: z.boolean(),
    data: z.looseObject({}).optional(),
  })
  .openapi('Change');

const PUSH_ROUTE = {
  method: 'post',
  path: '/sync',
  summary: 'Store changes; the last write of a record wins',
  body: z.object({
    changes: z
      .array(z.unknown())
      .describe(`At most ${MAX_CHANGES_PER_PUSH} Change objects, each validated on its own`),
  }),
  reply: z.object({
    rejected: z.array(
      z.object({ type: z.string().nullable(), id: z.string().nullable(), code: z.string() }),
    ),
    missingPhotoKeys: z.array(uuidSchema),
    serverTime: epochMsSchema,
  }),
  errorCodes: ['too_many_changes'],
};

const PULL_ROUTE = {
  method: 'get',
  path: '/sync',
  summary: 'Read one page of the changes after a cursor',
  query: z.object({ since: z.coerce.number().int().min(0).default(0) }),
  reply: z.object({
    changes: z.array(changeSchema),
    cursor: z.int(),
    hasMore: z.boolean(),
    serverTime: epochMsSchema,
  }),
};

/** Adds the routes under /sync. */
export function addSyncRoutes(addRoute, dependencies) {
  addRoute(PUSH_ROUTE, async (context) => {
    const { changes } = context.req.valid('json');
    return context.json(await pushChanges(dependencies, context.get('session').userId, changes));
  });

  addRoute(PULL_ROUTE, async (context) => {
    const { since } = context.req.valid('query');
    return context.json(await pullChanges(dependencies, context.get('session'), since));
  });
}
