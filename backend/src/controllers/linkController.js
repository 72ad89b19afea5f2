import { z } from '@hono/zod-openapi';
import { linkState } from '../database/schema/links.js';
import {
  issueLinkCode,
  listLinks,
  redeemLinkCode,
  revokeLink,
  updateLinkLabel,
} from '../handlers/linkHandlers.js';
import {
  idParamsSchema,
  instantSchema,
  shortTextSchema,
  typedCredentialSchema,
  uuidSchema,
} from './commonSchemas.js';

const linkSchema = z
  .object({
    id: uuidSchema,
    clientId: uuidSchema,
    proId: uuidSchema,
    state: z.enum(linkState.enumValues),
    displayName: z.string().nullable().describe("The other side's display name"),
    label: z.string().nullable().describe('Always null for the dieter'),
    createdAt: instantSchema,
  })
  .openapi('Link');

const pendingCodeSchema = z
  .object({ id: uuidSchema, code: z.string(), expiresAt: instantSchema })
  .openapi('PendingCode');

const ISSUE_CODE_ROUTE = {
  method: 'post',
  path: '/links/codes',
  summary: 'Issue a single-use code for the other role to redeem',
  reply: pendingCodeSchema,
  errorCodes: ['too_many_link_codes'],
};

const REDEEM_CODE_ROUTE = {
  method: 'post',
  path: '/links',
  summary: 'Redeem a link code',
  body: z.object({ code: typedCredentialSchema }),
  reply: linkSchema,
  errorCodes: [
    'link_code_not_found',
    'link_code_expired',
    'link_role_mismatch',
    'already_linked',
    'rate_limited',
  ],
};

const LIST_LINKS_ROUTE = {
  method: 'get',
  path: '/links',
  summary: "List the caller's active links and pending codes",
  reply: z.object({ links: z.array(linkSchema), pendingCodes: z.array(pendingCodeSchema) }),
};

const UPDATE_LABEL_ROUTE = {
  method: 'patch',
  path: '/links/{id}',
  summary: "Set the professional's private label for a client",
  params: idParamsSchema,
  body: z.object({ label: shortTextSchema.nullable() }),
  reply: linkSchema,
};

const REVOKE_LINK_ROUTE = {
  method: 'delete',
  path: '/links/{id}',
  summary: 'End a link or cancel a pending code',
  params: idParamsSchema,
};

/** Adds the routes under /links. */
export function addLinkRoutes(addRoute, dependencies) {
  addRoute(ISSUE_CODE_ROUTE, async (context) =>
    context.json(await issueLinkCode(dependencies, context.get('session').userId)),
  );

  addRoute(REDEEM_CODE_ROUTE, async (context) => {
    const { code } = context.req.valid('json');
    return context.json(await redeemLinkCode(dependencies, context.get('session').userId, code));
  });

  addRoute(LIST_LINKS_ROUTE, async (context) =>
    context.json(await listLinks(dependencies, context.get('session').userId)),
  );

  addRoute(UPDATE_LABEL_ROUTE, async (context) => {
    const update = { linkId: context.req.valid('param').id, ...context.req.valid('json') };
    return context.json(await updateLinkLabel(dependencies, context.get('session').userId, update));
  });

  addRoute(REVOKE_LINK_ROUTE, async (context) => {
    await revokeLink(dependencies, context.get('session').userId, context.req.valid('param').id);
    return context.body(null, 204);
  });
}
