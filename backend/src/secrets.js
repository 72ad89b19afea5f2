import { hash, randomBytes, randomInt } from 'node:crypto';

// Without 0, O, 1 and I, which are easily confused.
const READABLE_ALPHABET = '23456789ABCDEFGHJKLMNPQRSTUVWXYZ';

const generateString = (alphabet, length) =>
  Array.from({ length }, () => alphabet[randomInt(alphabet.length)]).join('');

/** Returns the SHA-256 digest of `text`, in base64url. */
export const hashSecret = (text) => hash('sha256', text, 'base64url');

/** Returns a random 256-bit session token. */
export const generateSessionToken = () => randomBytes(32).toString('base64url');

/** Returns six random digits. */
export const generateSignInCode = () => generateString('0123456789', 6);

/** Returns `length` random characters for a person to type, with five bits of entropy each. */
export const generateReadableCode = (length) => generateString(READABLE_ALPHABET, length);
