import { z } from '@hono/zod-openapi';
import { getEntitlement, redeemReceipt } from '../handlers/entitlementHandlers.js';
import { entitlementSchema, typedCredentialSchema } from './commonSchemas.js';

const GET_ENTITLEMENT_ROUTE = {
  method: 'get',
  path: '/entitlement',
  summary: 'Read the entitlement',
  reply: entitlementSchema,
};

const REDEEM_RECEIPT_ROUTE = {
  method: 'post',
  path: '/entitlement',
  summary: 'Redeem a premium code',
  body: z.object({ receipt: typedCredentialSchema }),
  reply: entitlementSchema,
  errorCodes: ['invalid_receipt', 'receipt_used', 'rate_limited'],
};

/** Adds the routes under /entitlement. */
export function addEntitlementRoutes(addRoute, dependencies) {
  addRoute(GET_ENTITLEMENT_ROUTE, async (context) =>
    context.json(await getEntitlement(dependencies, context.get('session').userId)),
  );

  addRoute(REDEEM_RECEIPT_ROUTE, async (context) => {
    const { receipt } = context.req.valid('json');
    return context.json(await redeemReceipt(dependencies, context.get('session').userId, receipt));
  });
}
