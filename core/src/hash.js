/** Returns an unsigned 32-bit hash of `text`, for deterministic ordering. Not cryptographic. */
export function hashText(text) {
  let hash = 0x811c9dc5;
  for (let index = 0; index < text.length; index += 1) {
    hash = Math.imul(hash ^ text.charCodeAt(index), 0x01000193);
  }
  hash = Math.imul(hash ^ (hash >>> 16), 0x85ebca6b);
  return (hash ^ (hash >>> 13)) >>> 0;
}

/** Returns a pseudorandom number from 0 up to, but not including, 1 that depends only on `text`. */
export const hashToFraction = (text) => hashText(text) / 2 ** 32;
