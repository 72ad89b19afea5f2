import { isStorableText, LINK_CODE_LENGTH, MS_PER_DAY, normalizeCode } from '@tsugimeshi/core';
import { ApiError } from '../ApiError.js';
import { generateReadableCode } from '../secrets.js';

const LINK_CODE_LIFETIME_MS = 7 * MS_PER_DAY;

function requireLink(link) {
  if (!link) throw new ApiError('not_found', 'id: no such link');
  return link;
}

/** Sends `link:changed` to `userIds`, by default both sides. The change is committed, so never throws. */
export async function publishLinkChange(dependencies, link, userIds = [link.clientId, link.proId]) {
  const { repositories, realtime, logger } = dependencies;
  try {
    realtime.emitLinkChanged(
      await repositories.sockets.listSocketIds(userIds.filter(Boolean)),
      link,
    );
  } catch (error) {
    logger.warn({ error }, 'link:changed was not sent');
  }
}

/** Issues a code for the other role to redeem. Returns `{id, code, expiresAt}`. */
export const issueLinkCode = ({ repositories, clock }, userId) =>
  repositories.linkCodes.insertCode({
    userId,
    generateCode: () => generateReadableCode(LINK_CODE_LENGTH),
    now: new Date(clock.now()),
    expiresAt: new Date(clock.now() + LINK_CODE_LIFETIME_MS),
  });

/** Redeems `typedCode` and returns the link. Throws `rate_limited` and the errors of `redeemCode`. */
export async function redeemLinkCode(dependencies, userId, typedCode) {
  const { repositories, clock } = dependencies;
  // Counted first and refunded on success, so that concurrent guesses cannot pass the limit.
  await repositories.rateLimits.consumePoint('linkCode', userId);
  const code = isStorableText(typedCode) ? normalizeCode(typedCode) : '';
  const link = await repositories.linkCodes.redeemCode({
    userId,
    code,
    now: new Date(clock.now()),
  });
  await publishLinkChange(dependencies, link);
  await repositories.rateLimits.refundPoint('linkCode', userId);
  return requireLink(await repositories.links.findLink(userId, link.id));
}

/** Returns `{links, pendingCodes}` of the user. */
export async function listLinks({ repositories, clock }, userId) {
  const [links, pendingCodes] = await Promise.all([
    repositories.links.listActiveLinks(userId),
    repositories.linkCodes.listPendingCodes(userId, new Date(clock.now())),
  ]);
  return { links, pendingCodes };
}

/** Sets the professional's private label, or clears it if empty. Returns the link. */
export async function updateLinkLabel(dependencies, proId, { linkId, label }) {
  const { links } = dependencies.repositories;
  const link = requireLink(await links.updateLabel(proId, linkId, label || null));
  await publishLinkChange(dependencies, link, [proId]);
  return requireLink(await links.findLink(proId, linkId));
}

/** Ends an active link from either side, or cancels the user's pending code. */
export async function revokeLink(dependencies, userId, linkId) {
  const link = requireLink(await dependencies.repositories.links.revokeLink(userId, linkId));
  await publishLinkChange(dependencies, link);
}
