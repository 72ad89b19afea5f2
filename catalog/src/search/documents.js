// A document holds the terms (name first, then aliases) of one dish in one language, in two forms:
// `folded` keeps accents and syllables, and `loose` has no accents and Hangul as keystrokes.
// Every term is padded with spaces, so that a word boundary is always a space.
import { foldText, removeAccents } from '@tsugimeshi/core';
import { decomposeHangul } from './hangul.js';

const TERM_SEPARATOR = '\u0001';
const DOCUMENT_SEPARATOR = '\u0002';

/** Returns whether the folded `text` has no kana, Han character or Hangul. */
export const isLatinText = (text) => !/[\u1100-\u11ff\u3040-\ud7af]/.test(text);

/** Folds `text`, drops apostrophes and turns other punctuation into word boundaries. */
export const foldWords = (text) =>
  foldText(text)
    .replace(/['’]/g, '')
    .replace(/ ?\p{P}[\p{P} ]*/gu, ' ')
    .trim();

/** Like `foldWords`, without the optional spaces inside Japanese, Korean and Chinese names. */
export const normalizeTerm = (text) =>
  foldWords(text).replace(/([\u3040-\ud7af]) (?=[\u3040-\ud7af])/g, '$1');

/** Returns the loose form of `foldedText`. */
export const toLooseForm = (foldedText) => decomposeHangul(removeAccents(foldedText));

/**
 * Returns `{key, language, folded, loose}` for each of `entries` (`{key, texts}`). All texts are
 * normalized as one string, because each `normalize` call is a native call on Hermes.
 */
export function createDocuments(entries, language) {
  const joinedText = entries
    .map(({ texts }) => texts.join(` ${TERM_SEPARATOR} `).replaceAll(DOCUMENT_SEPARATOR, ' '))
    .join(` ${DOCUMENT_SEPARATOR} `);
  const foldedText = ` ${normalizeTerm(joinedText)} `;
  const foldedTexts = foldedText.split(DOCUMENT_SEPARATOR);
  const looseTexts = toLooseForm(foldedText).split(DOCUMENT_SEPARATOR);
  return entries.map(({ key }, index) => ({
    key,
    language,
    folded: foldedTexts[index],
    loose: looseTexts[index],
    terms: undefined,
  }));
}

/** Returns `{folded, loose}` for each term of `document`, splitting it on first use. */
export function listDocumentTerms(document) {
  if (!document.terms) {
    const looseTerms = document.loose.split(TERM_SEPARATOR);
    document.terms = document.folded
      .split(TERM_SEPARATOR)
      .map((folded, index) => ({ folded, loose: looseTerms[index] }));
  }
  return document.terms;
}
