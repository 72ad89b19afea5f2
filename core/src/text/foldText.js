const KATAKANA_TO_HIRAGANA_OFFSET = 0x60;

/**
 * Folds `text` for comparison: NFKC, lower case, katakana as hiragana and single spaces.
 * Accents and voicing marks are kept, because they change the word.
 */
export const foldText = (text) =>
  text
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[ァ-ヶ]/g, (kana) =>
      String.fromCharCode(kana.charCodeAt(0) - KATAKANA_TO_HIRAGANA_OFFSET),
    )
    .replace(/\s+/g, ' ')
    .trim();

/** Removes Latin accents from `foldedText`. Kana voicing marks and Hangul are unchanged. */
export const removeAccents = (foldedText) =>
  foldedText
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/đ/g, 'd')
    .normalize('NFC');

/** Returns the length of `text` in Unicode code points. */
export const countCharacters = (text) => Array.from(text).length;

const UNSTORABLE_CHARACTERS = /[\0\p{Surrogate}]/gu;
export const STORABLE_TEXT_PATTERN = /^[^\0\p{Surrogate}]*$/u;

/** Returns whether `text` is free of NUL and lone surrogates, which PostgreSQL rejects. */
export const isStorableText = (text) => STORABLE_TEXT_PATTERN.test(text);

/** Prepares typed or pasted `text` for saving: trims it and removes NUL and lone surrogates. */
export const sanitizeText = (text) => text.replace(UNSTORABLE_CHARACTERS, '').trim();
