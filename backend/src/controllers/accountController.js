import { z } from '@hono/zod-openapi';
import { getAccount, updateAccount } from '../handlers/accountHandlers.js';
import {
  displayNameSchema,
  instantSchema,
  languageSchema,
  roleSchema,
  timeZoneSchema,
  userSchema,
} from './commonSchemas.js';

const accountSchema = z
  .object({
    user: userSchema,
    entitlement: z.object({ premium: z.boolean(), expiresAt: instantSchema.nullable() }),
    aiUsage: z.object({ used: z.int(), limit: z.int(), period: z.enum(['total', 'day']) }),
  })
  .openapi('Account');

const GET_ACCOUNT_ROUTE = {
  method: 'get',
  path: '/account',
  summary: 'Read the user, entitlement and AI usage',
  reply: accountSchema,
};

const UPDATE_ACCOUNT_ROUTE = {
  method: 'patch',
  path: '/account',
  summary: 'Change the role, display name, language or time zone',
  body: z
    .object({
      role: roleSchema,
      displayName: displayNameSchema,
      language: languageSchema,
      timeZone: timeZoneSchema,
    })
    .partial(),
  reply: accountSchema,
  errorCodes: ['role_locked'],
};

/** Adds the routes under /account. */
export function addAccountRoutes(addRoute, dependencies) {
  addRoute(GET_ACCOUNT_ROUTE, async (context) =>
    context.json(await getAccount(dependencies, context.get('session').userId)),
  );

  addRoute(UPDATE_ACCOUNT_ROUTE, async (context) => {
    const { userId } = context.get('session');
    return context.json(await updateAccount(dependencies, userId, context.req.valid('json')));
  });
}
