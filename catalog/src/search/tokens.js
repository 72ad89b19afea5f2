import { foldWords, isLatinText, toLooseForm } from './documents.js';
import { hasHangul } from './hangul.js';

const PLURAL_PATTERN = /^([a-z]{2,}(?:o|ch|sh))es$|^([a-z]{3,})s$/;

/** Returns the search token of one folded `word`. `form` names the document form that it reads. */
export function createToken(word) {
  const loose = toLooseForm(word);
  const isLatin = isLatinText(word);
  const form = (isLatin ? loose === word : hasHangul(word)) ? 'loose' : 'folded';
  const text = form === 'loose' ? loose : word;
  const singular = text.replace(PLURAL_PATTERN, '$1$2');
  return {
    folded: word,
    loose,
    isLatin,
    form,
    text,
    wordStart: ` ${text}`,
    wholeWords: [...new Set([` ${text} `, ` ${singular} `])],
    // Every document that matches contains this in its loose form.
    requiredText: toLooseForm(singular),
  };
}

/** Returns a token for each word of `query`. */
export const tokenizeQuery = (query) =>
  foldWords(query.replace(/\p{Cc}/gu, ' '))
    .split(' ')
    .filter(Boolean)
    .map(createToken);
