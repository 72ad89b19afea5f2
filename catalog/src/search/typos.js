import { memoize } from '../memoize.js';
import { hasHangul } from './hangul.js';
import { createToken } from './tokens.js';

// In a shorter word one edit makes a different word: cá and cà, パン and ハン.
const MIN_TOKEN_LENGTH = 4;
const MIN_HANGUL_KEYSTROKE_COUNT = 5;
const MAX_TOKEN_LENGTH = 24;
const MAX_TOKEN_COUNT = 6;

function isCorrectable({ text }) {
  const minLength = hasHangul(text) ? MIN_HANGUL_KEYSTROKE_COUNT : MIN_TOKEN_LENGTH;
  return (
    text.length >= minLength && text.length <= MAX_TOKEN_LENGTH && /^[\p{L}\p{N}]+$/u.test(text)
  );
}

/** Matches `text` after one substitution, deletion, insertion or transposition. */
function createTypoPattern({ text, isLatin }) {
  const variants = text.split('').flatMap((character, index) => {
    const [head, tail] = [text.slice(0, index), text.slice(index + 1)];
    return [
      `${head}\\S?${tail}`,
      `${head}${index === 0 ? '\\S' : '.'}${character}${tail}`,
      `${head}${tail.slice(0, 1)}${character}${tail.slice(1)}`,
    ];
  });
  return new RegExp(`${isLatin ? ' ' : ''}(${variants.join('|')})`);
}

function findTokenCorrections(documents, token) {
  const { text, form } = token;
  const pattern = createTypoPattern(token);
  // One edit leaves the text on one side of the middle character intact.
  const middleIndex = Math.floor(text.length / 2);
  const [head, tail] = [text.slice(0, middleIndex), text.slice(middleIndex + 1)];
  return documents
    .filter((document) => document[form].includes(head) || document[form].includes(tail))
    .map((document) => ({ document, correction: pattern.exec(document[form])?.[1] }))
    .filter(({ correction }) => correction);
}

/**
 * Returns `{document, tokens}` for each of `documents` that holds one of `tokens` with one typo,
 * with that token respelled as in the document.
 */
export function listTypoCandidates(documents, tokens) {
  if (tokens.length > MAX_TOKEN_COUNT) return [];
  return tokens.filter(isCorrectable).flatMap((token) => {
    const otherTokens = tokens.filter((other) => other !== token);
    const correctTokens = memoize((correction) => [
      ...otherTokens,
      ...correction.split(' ').map(createToken),
    ]);
    return findTokenCorrections(documents, token).map(({ document, correction }) => ({
      document,
      tokens: correctTokens(correction),
    }));
  });
}
