import { z } from '@hono/zod-openapi';
import { deleteAccount, getAccount, updateAccount } from '../handlers/accountHandlers.js';
import { exportAccount } from '../handlers/export/exportAccount.js';
import {
  aiUsageSchema,
  binarySchema,
  displayNameSchema,
  entitlementSchema,
  languageSchema,
  roleSchema,
  timeZoneSchema,
  userSchema,
} from './commonSchemas.js';

const accountSchema = z
  .object({
    user: userSchema,
    entitlement: entitlementSchema,
    aiUsage: aiUsageSchema,
    canReadPhotos: z.boolean(),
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

const DELETE_ACCOUNT_ROUTE = {
  method: 'delete',
  path: '/account',
  summary: 'Delete the account with all its records, photos, links and sessions',
};

const EXPORT_ACCOUNT_ROUTE = {
  method: 'get',
  path: '/account/export',
  summary: "Download all of the account's data as a zip",
  query: z.object({ decimalSeparator: z.enum(['point', 'comma']).default('point') }),
  reply: binarySchema,
  replyType: 'application/zip',
  errorCodes: ['media_unavailable'],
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

  addRoute(DELETE_ACCOUNT_ROUTE, async (context) => {
    await deleteAccount(dependencies, context.get('session').userId);
    return context.body(null, 204);
  });

  addRoute(EXPORT_ACCOUNT_ROUTE, async (context) => {
    const { userId } = context.get('session');
    const archive = await exportAccount(dependencies, userId, context.req.valid('query'));
    return context.body(archive, 200, {
      'Content-Type': EXPORT_ACCOUNT_ROUTE.replyType,
      'Content-Disposition': 'attachment; filename="tsugimeshi-export.zip"',
    });
  });
}
