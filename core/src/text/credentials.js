import { z } from 'zod/v3';

const MAX_EMAIL_LENGTH = 254;

/** Returns the canonical form of a typed email address: NFKC, trimmed, lower case. */
export const normalizeEmail = (text) => text.normalize('NFKC').trim().toLowerCase();

/** Returns whether `text` is an email address after `normalizeEmail`. */
export function isValidEmail(text) {
  const email = normalizeEmail(text);
  return email.length <= MAX_EMAIL_LENGTH && z.string().email().safeParse(email).success;
}

/** Returns a typed sign-in, link or premium code in upper case, without spaces and hyphens. */
export const normalizeCode = (text) =>
  text
    .normalize('NFKC')
    .replace(/[\s\-\u2010-\u2015\u2212\u30fc]/g, '')
    .toUpperCase();

/** Returns whether `text` is six digits after `normalizeCode`. */
export const isValidSignInCode = (text) => /^\d{6}$/.test(normalizeCode(text));
