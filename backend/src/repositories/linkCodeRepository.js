import { and, desc, eq, isNull, lt, ne } from 'drizzle-orm';
import { ApiError } from '../ApiError.js';
import { isUniqueViolation } from '../database/databaseErrors.js';
import { links } from '../database/schema/links.js';
import { isLinkOfUser, isRedeemableLink, LINK_ID_COLUMNS } from './linkConditions.js';
import { runWithUserLock } from './runWithUserLock.js';

const MAX_PENDING_CODES_PER_USER = 100;
const LINK_FIELD_BY_ROLE = { dieter: 'clientId', pro: 'proId' };
const CODE_COLUMNS = { id: links.id, code: links.code, expiresAt: links.expiresAt };

async function explainRedemptionFailure(transaction, code, now) {
  const [link] = await transaction
    .select({ isRedeemable: isRedeemableLink(now) })
    .from(links)
    .where(eq(links.code, code));
  if (!link) return new ApiError('link_code_not_found', 'code: no such link code');
  return link.isRedeemable
    ? new ApiError('link_role_mismatch', "code: issued by an account with the caller's role")
    : new ApiError('link_code_expired', 'code: used, cancelled or expired');
}

function rejectDuplicateLink(error) {
  throw isUniqueViolation(error)
    ? new ApiError('already_linked', 'The caller is already linked to the issuer of this code')
    : error;
}

/** Returns the queries on pending links. The user's lock keeps the role fixed during each write. */
export function createLinkCodeRepository(db) {
  return {
    /** Inserts a pending link and returns `{id, code, expiresAt}`. Throws `too_many_link_codes`. */
    insertCode: ({ userId, generateCode, now, expiresAt }) =>
      runWithUserLock(db, userId, async (transaction, { role }) => {
        const pendingCount = await transaction.$count(
          links,
          and(isLinkOfUser(userId), isRedeemableLink(now)),
        );
        if (pendingCount >= MAX_PENDING_CODES_PER_USER) {
          throw new ApiError(
            'too_many_link_codes',
            `The limit is ${MAX_PENDING_CODES_PER_USER} pending codes`,
          );
        }
        let pendingCode;
        while (!pendingCode) {
          [pendingCode] = await transaction
            .insert(links)
            .values({
              [LINK_FIELD_BY_ROLE[role]]: userId,
              code: generateCode(),
              createdAt: now,
              expiresAt,
            })
            .onConflictDoNothing({ target: links.code })
            .returning(CODE_COLUMNS);
        }
        return pendingCode;
      }),

    /**
     * Activates the link of `code` and returns `{id, clientId, proId}`.
     * Throws `link_code_not_found`, `link_code_expired`, `link_role_mismatch` or `already_linked`.
     */
    redeemCode: ({ userId, code, now }) =>
      runWithUserLock(db, userId, async (transaction, { role }) => {
        const field = LINK_FIELD_BY_ROLE[role];
        const [link] = await transaction
          .update(links)
          .set({ [field]: userId, state: 'active', createdAt: now })
          .where(and(eq(links.code, code), isRedeemableLink(now), isNull(links[field])))
          .returning(LINK_ID_COLUMNS)
          .catch(rejectDuplicateLink);
        if (!link) throw await explainRedemptionFailure(transaction, code, now);
        return link;
      }),

    listPendingCodes: (userId, now) =>
      db
        .select(CODE_COLUMNS)
        .from(links)
        .where(and(isLinkOfUser(userId), isRedeemableLink(now)))
        .orderBy(desc(links.createdAt)),

    /** Deletes the pending and revoked links whose code expired before `cutoff`. */
    deleteExpiredCodes: (cutoff) =>
      db.delete(links).where(and(ne(links.state, 'active'), lt(links.expiresAt, cutoff))),
  };
}
