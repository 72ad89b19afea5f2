import { isValidEmail, MS_PER_MINUTE, normalizeCode, normalizeEmail } from '@tsugimeshi/core';
import { ApiError, createAccountDeletedError } from '../ApiError.js';
import { generateSessionToken, generateSignInCode, hashSecret } from '../secrets.js';
import { composeSignInMail } from '../services/mail/composeSignInMail.js';

const SIGN_IN_CODE_LIFETIME_MINUTES = 10;

function parseEmail(text) {
  if (!isValidEmail(text)) throw new ApiError('invalid_email', 'email: not an email address');
  return normalizeEmail(text);
}

/**
 * Mails a new sign-in code, which replaces the previous one. Never reads the users table.
 * @throws {ApiError} `invalid_email`, `rate_limited` or `mail_unavailable`
 */
export async function sendSignInCode({ repositories, mailer, clock }, request) {
  const { language, clientNetwork } = request;
  const email = parseEmail(request.email);
  await repositories.rateLimits.consumePoint('signInIp', clientNetwork);
  await repositories.rateLimits.consumePoint('signInHourly', email);
  await repositories.rateLimits.consumePoint('signInDaily', email);

  const code = generateSignInCode();
  const lifetimeMinutes = SIGN_IN_CODE_LIFETIME_MINUTES;
  try {
    await mailer.sendMail({ to: email, ...composeSignInMail({ code, language, lifetimeMinutes }) });
  } catch (cause) {
    // The code is stored only after delivery, so this refund allows no extra guess.
    await repositories.rateLimits.refundPoint('signInHourly', email);
    await repositories.rateLimits.refundPoint('signInDaily', email);
    throw new ApiError('mail_unavailable', 'The SMTP server did not accept the mail', { cause });
  }
  const expiresAt = new Date(clock.now() + lifetimeMinutes * MS_PER_MINUTE);
  await repositories.signInCodes.replaceCode({ email, code, language, expiresAt });
}

/**
 * Exchanges a code for `{token, user}`. `role`, `displayName` and `timeZone` apply to a new account.
 * @throws {ApiError} `invalid_email` or `invalid_code`
 */
export async function verifySignInCode({ repositories, clock }, request) {
  const { role, displayName, timeZone } = request;
  const email = parseEmail(request.email);
  const code = normalizeCode(request.code);
  const now = new Date(clock.now());
  const match = await repositories.signInCodes.consumeCode({ email, code, now });
  if (!match) throw new ApiError('invalid_code', 'code: wrong, used, expired or out of attempts');

  const token = generateSessionToken();
  const user = await repositories.sessions.createSession({
    tokenHash: hashSecret(token),
    newUser: { email, role, displayName, timeZone, language: match.language },
    now,
  });
  return { token, user };
}

/**
 * Returns the session of `token`. Nothing is cached, so a revocation applies at once everywhere.
 * @throws {ApiError} `unauthorized` or `account_deleted`
 */
export async function authenticateToken({ repositories }, token) {
  if (typeof token !== 'string') throw new ApiError('unauthorized', 'A bearer token is required');
  const tokenHash = hashSecret(token);
  const session = await repositories.sessions.findSession(tokenHash);
  if (session) return session;
  if (await repositories.sessions.isDeletedAccountToken(tokenHash)) {
    throw createAccountDeletedError();
  }
  throw new ApiError('unauthorized', 'The token is unknown or revoked');
}

/** Revokes `session` and disconnects its sockets on every instance. */
export async function revokeSession({ repositories, realtime }, session) {
  await repositories.sessions.deleteSession(session.tokenHash);
  realtime.disconnectSession(session.tokenHash);
}
