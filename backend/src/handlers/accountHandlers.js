import { FREE_AI_USE_LIMIT, PREMIUM_DAILY_AI_USE_LIMIT } from '@tsugimeshi/core';
import { createAccountDeletedError } from '../ApiError.js';
import { getNextQuotaReset } from '../timeZones.js';
import { publishLinkChange } from './linkHandlers.js';
import { deleteScheduledFiles } from './mediaHandlers.js';

const FREE_QUOTA = { limit: FREE_AI_USE_LIMIT, period: 'total' };
const PREMIUM_QUOTA = { limit: PREMIUM_DAILY_AI_USE_LIMIT, period: 'day' };

/** Returns `{user, entitlement, aiUsage, canReadPhotos}`. */
export async function getAccount({ repositories, clock, ai }, userId) {
  const now = new Date(clock.now());
  const [user, entitlement] = await Promise.all([
    repositories.users.findUser(userId),
    repositories.entitlements.getEntitlement(userId, now),
  ]);
  if (!user) throw createAccountDeletedError();
  const quota = entitlement.premium ? PREMIUM_QUOTA : FREE_QUOTA;
  const { used, resetsAt } = await repositories.aiQuota.getCounter(userId, quota.period, now);
  const aiUsage = { used, ...quota };
  if (entitlement.premium) aiUsage.resetsAt = getNextQuotaReset(resetsAt, now, user.timeZone);
  return { user, entitlement, aiUsage, canReadPhotos: ai.canReadPhotos };
}

async function notifyLinkedUsers(dependencies, userId, links) {
  for (const link of links) {
    const otherUserId = link.proId === userId ? link.clientId : link.proId;
    await publishLinkChange(dependencies, link, [otherUserId]);
  }
}

/** Sets `fields` of the user and returns the account. Throws `role_locked`. */
export async function updateAccount(dependencies, userId, fields) {
  const { users, links } = dependencies.repositories;
  await users.updateUser(userId, fields);
  if (fields.displayName || fields.timeZone) {
    await notifyLinkedUsers(dependencies, userId, await links.listActiveLinks(userId));
  }
  return getAccount(dependencies, userId);
}

/**
 * Deletes every row and file of the user. The rows go in one transaction; maintenance deletes the
 * files if the process or the media store fails after it.
 */
export async function deleteAccount(dependencies, userId) {
  const { repositories, realtime, clock, logger } = dependencies;
  const { email, activeLinks } = await repositories.users.deleteUser(userId, new Date(clock.now()));
  realtime.disconnectUser(userId);
  await notifyLinkedUsers(dependencies, userId, activeLinks);
  try {
    await repositories.rateLimits.deleteCounters(email);
    await repositories.rateLimits.deleteCounters(userId);
    await deleteScheduledFiles(dependencies, userId);
  } catch (error) {
    logger.warn({ error }, 'account cleanup deferred to maintenance');
  }
}
