import { z } from '@hono/zod-openapi';

const HEALTH_ROUTE = {
  method: 'get',
  path: '/health',
  summary: 'Check that this instance can query the database',
  isPublic: true,
  reply: z.object({ status: z.literal('ok') }),
  errorCodes: ['database_unavailable'],
};

const OPENAPI_ROUTE = {
  method: 'get',
  path: '/openapi.json',
  summary: 'Read this document',
  isPublic: true,
  reply: z.looseObject({}),
};

/** Adds /health, and /openapi.json, which describes the routes of `app`. */
export function addSystemRoutes(addRoute, { database }, app) {
  addRoute(HEALTH_ROUTE, async (context) => {
    await database.pool.query('select 1');
    return context.json({ status: 'ok' });
  });

  let document;
  addRoute(OPENAPI_ROUTE, (context) => {
    document ??= app.getOpenAPI31Document({
      openapi: '3.1.0',
      info: { title: 'Tsugimeshi API', version: '1' },
    });
    return context.json(document);
  });
}
