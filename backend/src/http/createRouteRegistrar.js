import { createRoute, z } from '@hono/zod-openapi';
import { groupBy } from '@tsugimeshi/core';
import { ERROR_STATUSES } from '../ApiError.js';
import { authenticateToken } from '../handlers/authHandlers.js';
import { limitJsonDepth, limitJsonSize } from './jsonLimits.js';
import { isMultipartRequest } from './processUpload.js';

const errorSchema = z
  .object({ error: z.object({ code: z.enum(Object.keys(ERROR_STATUSES)), message: z.string() }) })
  .openapi('Error');

const listErrorCodes = ({ isPublic, params, query, body, form, errorCodes = [] }) => [
  ...errorCodes,
  ...(isPublic ? [] : ['unauthorized', 'account_deleted']),
  ...(params ? ['not_found'] : []),
  ...(query || body || form ? ['invalid_request'] : []),
  ...(body || form ? ['malformed_body', 'body_too_large', 'unsupported_media_type'] : []),
  ...(body ? ['nesting_too_deep'] : []),
];

function describeResponses(definition) {
  const { reply, replyType = 'application/json' } = definition;
  const codes = listErrorCodes(definition);
  const responses = reply
    ? { 200: { description: 'OK', content: { [replyType]: { schema: reply } } } }
    : { 204: { description: 'No content' } };
  for (const [status, statusCodes] of groupBy(codes, (code) => ERROR_STATUSES[code])) {
    const content = { 'application/json': { schema: errorSchema } };
    responses[status] = { description: statusCodes.join(', '), content };
  }
  return responses;
}

function describeBody({ body, form }) {
  if (!body && !form) return undefined;
  const content = {};
  if (body) content['application/json'] = { schema: body };
  if (form) {
    // Given a zod schema, the library would buffer the whole upload in order to validate it.
    const schema = z.toJSONSchema(form.extend({ file: z.file() }), { io: 'input' });
    content['multipart/form-data'] = { schema };
  }
  return { required: true, content };
}

function listJsonMiddleware({ body, form }) {
  const middleware = body ? [limitJsonSize, limitJsonDepth] : [];
  const skipForUpload = (applyLimit) => (context, next) =>
    isMultipartRequest(context) ? next() : applyLimit(context, next);
  return form ? middleware.map(skipForUpload) : middleware;
}

/**
 * Returns `addRoute(definition, handler)`, which adds a validated, documented route to `app`.
 * A definition has `method`, `path` and `summary`, and optionally:
 * - `isPublic`; every other route needs a token, and reads its session with `context.get('session')`
 * - `params`, `query`, `body`: zod schemas, read with `context.req.valid('param' | 'query' | 'json')`
 * - `form`: the zod schema of a multipart body's text fields, for the OpenAPI document
 * - `reply` and `replyType`: the schema and media type of a 200; without `reply` it is a 204
 * - `errorCodes`: the codes that are particular to the route
 */
export function createRouteRegistrar(app, dependencies) {
  app.openAPIRegistry.registerComponent('securitySchemes', 'session', {
    type: 'http',
    scheme: 'bearer',
  });

  async function requireSession(context, next) {
    const token = context.req.header('authorization')?.match(/^Bearer +(\S+)$/i)?.[1];
    context.set('session', await authenticateToken(dependencies, token));
    return next();
  }

  return function addRoute(definition, handler) {
    const { method, path, summary, isPublic, params, query } = definition;
    const route = createRoute({
      method,
      path,
      summary,
      security: isPublic ? [] : [{ session: [] }],
      middleware: [...(isPublic ? [] : [requireSession]), ...listJsonMiddleware(definition)],
      request: { params, query, body: describeBody(definition) },
      responses: describeResponses(definition),
    });
    app.openapi(route, handler);
  };
}
