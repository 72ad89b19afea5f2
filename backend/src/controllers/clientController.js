import { z } from '@hono/zod-openapi';
import { DATE_RANGE, isValidDate, UNIT_SYSTEMS } from '@tsugimeshi/core';
import {
  getClientLogs,
  getClientWeights,
  listClientRecords,
  listClients,
} from '../handlers/clientHandlers.js';
import { idParamsSchema, instantSchema, uuidSchema } from './commonSchemas.js';

const dateSchema = z.string().refine(isValidDate, 'must be a YYYY-MM-DD date');
const recordsSchema = z.array(z.looseObject({ id: z.string(), date: dateSchema }));

const LIST_CLIENTS_ROUTE = {
  method: 'get',
  path: '/clients',
  summary: "List the professional's linked clients",
  reply: z.object({
    clients: z.array(
      z.object({
        id: uuidSchema,
        displayName: z.string().nullable(),
        label: z.string().nullable(),
        linkId: uuidSchema,
        linkedAt: instantSchema,
        lastRecordAt: instantSchema.nullable(),
        utcOffsetMinutes: z.number(),
      }),
    ),
  }),
};

const defineRecordsRoute = (name, replyFields) => ({
  method: 'get',
  path: `/clients/{id}/${name}`,
  summary: `Read a linked client's ${name}`,
  params: idParamsSchema,
  query: z
    .object({ from: dateSchema.default(DATE_RANGE.min), to: dateSchema.default(DATE_RANGE.max) })
    .refine(({ from, to }) => from <= to, { path: ['from'], error: 'must not be after to' }),
  reply: z.object({ [name]: recordsSchema, ...replyFields }),
  errorCodes: ['range_too_large'],
});

const PLANS_ROUTE = defineRecordsRoute('plans');
const LOGS_ROUTE = defineRecordsRoute('logs', { previousDate: dateSchema.nullable() });
const WEIGHTS_ROUTE = defineRecordsRoute('weights', {
  startWeightKg: z.number().nullable(),
  targetWeightKg: z.number().nullable(),
  units: z.enum(UNIT_SYSTEMS),
});

const readClientQuery = (context) => ({
  proId: context.get('session').userId,
  clientId: context.req.valid('param').id,
  ...context.req.valid('query'),
});

/** Adds the professional's read-only routes under /clients. */
export function addClientRoutes(addRoute, dependencies) {
  addRoute(LIST_CLIENTS_ROUTE, async (context) => {
    const { userId } = context.get('session');
    return context.json({ clients: await listClients(dependencies, userId) });
  });

  addRoute(PLANS_ROUTE, async (context) => {
    const plans = await listClientRecords(dependencies, 'planEntry', readClientQuery(context));
    return context.json({ plans });
  });

  addRoute(LOGS_ROUTE, async (context) =>
    context.json(await getClientLogs(dependencies, readClientQuery(context))),
  );

  addRoute(WEIGHTS_ROUTE, async (context) =>
    context.json(await getClientWeights(dependencies, readClientQuery(context))),
  );
}
