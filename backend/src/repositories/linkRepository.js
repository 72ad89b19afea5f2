import { and, desc, eq, ne, sql } from 'drizzle-orm';
import { users } from '../database/schema/accounts.js';
import { links } from '../database/schema/links.js';
import { IS_ACTIVE_LINK, isLinkOfUser, LINK_ID_COLUMNS } from './linkConditions.js';

/** Returns the queries on links between a dieter and a professional. */
export function createLinkRepository(db) {
  // A link as `userId` sees it: with the other side's name, and the label for the professional only.
  const selectLinks = (userId, condition) =>
    db
      .select({
        ...LINK_ID_COLUMNS,
        state: links.state,
        displayName: users.displayName,
        label: sql`case when ${eq(links.proId, userId)} then ${links.label} end`,
        createdAt: links.createdAt,
      })
      .from(links)
      .innerJoin(
        users,
        eq(users.id, sql`coalesce(nullif(${links.proId}, ${userId}), ${links.clientId})`),
      )
      .where(and(isLinkOfUser(userId), condition))
      .orderBy(desc(links.createdAt));

  const isActiveLinkOfPro = (proId) => and(eq(links.proId, proId), IS_ACTIVE_LINK);

  return {
    listActiveLinks: (userId) => selectLinks(userId, IS_ACTIVE_LINK),

    findLink: async (userId, linkId) => (await selectLinks(userId, eq(links.id, linkId)))[0],

    /** Returns `{id, clientId, proId}`, or undefined unless it is an active link of `proId`. */
    async updateLabel(proId, linkId, label) {
      const [link] = await db
        .update(links)
        .set({ label })
        .where(and(eq(links.id, linkId), isActiveLinkOfPro(proId)))
        .returning(LINK_ID_COLUMNS);
      return link;
    },

    /** Returns `{id, clientId, proId}`, or undefined unless it is the user's and not yet revoked. */
    async revokeLink(userId, linkId) {
      const [link] = await db
        .update(links)
        .set({ state: 'revoked', label: null })
        .where(and(eq(links.id, linkId), isLinkOfUser(userId), ne(links.state, 'revoked')))
        .returning(LINK_ID_COLUMNS);
      return link;
    },

    hasClient: async (proId, clientId) =>
      (await db.$count(links, and(isActiveLinkOfPro(proId), eq(links.clientId, clientId)))) > 0,

    listClients: (proId) =>
      db
        .select({
          id: users.id,
          displayName: users.displayName,
          label: links.label,
          linkId: links.id,
          linkedAt: links.createdAt,
          lastRecordAt: users.lastRecordAt,
          timeZone: users.timeZone,
        })
        .from(links)
        .innerJoin(users, eq(users.id, links.clientId))
        .where(isActiveLinkOfPro(proId))
        .orderBy(desc(links.createdAt)),
  };
}
