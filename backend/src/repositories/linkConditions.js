import { and, eq, gt, or, sql } from 'drizzle-orm';
import { links } from '../database/schema/links.js';

/** The columns that identify a link and its two sides. */
export const LINK_ID_COLUMNS = { id: links.id, clientId: links.clientId, proId: links.proId };

// A literal, so that a prepared statement's generic plan can use the partial index.
export const IS_ACTIVE_LINK = sql`${links.state} = 'active'`;

/** Returns the SQL condition for a link whose code can be redeemed at `now`. */
export const isRedeemableLink = (now) => and(eq(links.state, 'pending'), gt(links.expiresAt, now));

/** Returns the SQL condition for a link that has `userId` on either side. */
export const isLinkOfUser = (userId) => or(eq(links.clientId, userId), eq(links.proId, userId));
