import { z } from '@hono/zod-openapi';
import { revokeSession, sendSignInCode, verifySignInCode } from '../handlers/authHandlers.js';
import { getClientNetwork } from '../http/getClientNetwork.js';
import {
  displayNameSchema,
  languageSchema,
  roleSchema,
  timeZoneSchema,
  typedCredentialSchema,
  userSchema,
} from './commonSchemas.js';

const SEND_CODE_ROUTE = {
  method: 'post',
  path: '/auth/code',
  summary: 'Mail a six-digit sign-in code',
  isPublic: true,
  body: z.object({ email: typedCredentialSchema, language: languageSchema.default('en') }),
  errorCodes: ['invalid_email', 'rate_limited', 'mail_unavailable'],
};

const VERIFY_CODE_ROUTE = {
  method: 'post',
  path: '/auth/verify',
  summary: 'Exchange a sign-in code for a session token',
  isPublic: true,
  body: z.object({
    email: typedCredentialSchema,
    code: typedCredentialSchema,
    role: roleSchema.optional(),
    displayName: displayNameSchema.nullish(),
    timeZone: timeZoneSchema.optional(),
  }),
  reply: z.object({ token: z.string(), user: userSchema }),
  errorCodes: ['invalid_email', 'invalid_code'],
};

const SIGN_OUT_ROUTE = { method: 'delete', path: '/auth/session', summary: 'Revoke this session' };

/** Adds the routes under /auth. */
export function addAuthRoutes(addRoute, dependencies) {
  addRoute(SEND_CODE_ROUTE, async (context) => {
    const clientNetwork = getClientNetwork(context, dependencies.settings.trustedProxyCount);
    await sendSignInCode(dependencies, { ...context.req.valid('json'), clientNetwork });
    return context.body(null, 204);
  });

  addRoute(VERIFY_CODE_ROUTE, async (context) =>
    context.json(await verifySignInCode(dependencies, context.req.valid('json'))),
  );

  addRoute(SIGN_OUT_ROUTE, async (context) => {
    await revokeSession(dependencies, context.get('session'));
    return context.body(null, 204);
  });
}
