// An atom is the smallest unit of matching: a Latin word, a number, or one other character. A key
// is a run of atoms without spaces, accents or plural endings, so "Ice-creams" equals "icecream".
import { foldText, removeAccents } from '@tsugimeshi/core';

const ATOM_PATTERN = /\p{sc=Latin}+(?:['’]\p{sc=Latin}+)?|\d+(?:[.,:/⁄]\d+)?|\n|[^\s\p{M}\p{Cf}]/gu;
const WORD_HYPHEN_PATTERN = /^\p{L}-\p{L}$/u;
const SCRIPT_PATTERNS = Object.entries({
  latin: /^\p{sc=Latin}/u,
  digit: /^\d/,
  han: /^\p{sc=Han}/u,
  hangul: /^\p{sc=Hangul}/u,
  katakana: /^[\p{sc=Katakana}ー]/u,
  hiragana: /^\p{sc=Hiragana}/u,
});

const getScript = (text) => SCRIPT_PATTERNS.find(([, pattern]) => pattern.test(text))?.[0];

function stemWord(word) {
  // Vietnamese writes both "mì" and "mỳ".
  if (word.length <= 3) return word.replace(/^([mlk])y$/, '$1i');
  return word
    .replace(/(..)ies?$/, '$1y')
    .replace(/(o|[^i]ch|wich|sh|ss|x)es$/, '$1')
    .replace(/([^su])s$/, '$1');
}

/** Korean ㅐ, ㅔ and ㅖ sound alike and are often confused (찌게), so they differ like accents. */
const HANGUL_E_PATTERN = /[\u1162\u1166\u1168]/;

function foldAtom(text, script) {
  if (script === 'latin') {
    return { key: stemWord(removeAccents(text).replace(/['’]/, '')), accents: listAccents(text) };
  }
  if (script !== 'hangul') {
    return { key: text === '&' ? 'and' : foldText(text) || text, accents: '' };
  }
  const jamo = text.normalize('NFD');
  return {
    key: jamo.replace(HANGUL_E_PATTERN, '\u1162').normalize('NFC'),
    accents: jamo.match(HANGUL_E_PATTERN)?.[0] ?? '',
  };
}

/** Sorted, because Vietnamese has two conventions for the vowel that carries the tone. */
const listAccents = (word) =>
  (word.normalize('NFD').match(/[\u0300-\u036fđ]/g) ?? []).sort().join('');

/** Returns `text` in NFKC, with a space before a vulgar fraction so that "1½" is not "11/2". */
export const normalizeText = (text) => text.replace(/(\d)([¼-¾⅐-⅞])/g, '$1 $2').normalize('NFKC');

/**
 * Splits the result of `normalizeText` into atoms.
 * @returns {{text: string, key: string, accents: string, script?: string, start: number, end: number}[]}
 *   `script` is undefined for punctuation and symbols.
 */
export function splitAtoms(normalizedText) {
  const atoms = [];
  for (const { 0: match, index: start } of normalizedText.matchAll(ATOM_PATTERN)) {
    if (match === '-' && WORD_HYPHEN_PATTERN.test(normalizedText.substring(start - 1, start + 2))) {
      continue;
    }
    const text = match.toLowerCase();
    const script = getScript(text);
    atoms.push({ text, ...foldAtom(text, script), script, start, end: start + match.length });
  }
  return atoms;
}

/** Returns the lookup key of `atoms`. */
export const joinKeys = (atoms) => atoms.map((atom) => atom.key).join('');

/** Returns `{key, atoms}` for a name or lexicon word. */
export function createTerm(text) {
  const atoms = splitAtoms(normalizeText(text));
  return { key: joinKeys(atoms), atoms };
}

/**
 * Returns how much the spelling of `typedAtoms` differs from `termAtoms`, whose key is the same:
 * 0 if it is identical and Infinity if it is another word. In a text that `hasAccents`, an
 * unaccented word was meant so.
 */
export function getSpellingCost(typedAtoms, termAtoms, hasAccents) {
  if (typedAtoms.length !== termAtoms.length) {
    return joinKeys(termAtoms).length >= 6 && !hasAccents ? 0.3 : Infinity;
  }
  const isSingleWord = termAtoms.length === 1;
  return typedAtoms.reduce((cost, { text, accents }, index) => {
    const termAtom = termAtoms[index];
    // A plural, or hiragana for katakana.
    if (accents === termAtom.accents) return text === termAtom.text ? cost : Math.max(cost, 0.005);
    if (accents === '' && !hasAccents) return cost + 0.02;
    if (isSingleWord && text.length <= 6) return Infinity;
    return cost + (accents === '' || isSingleWord ? 0.15 : 1.1);
  }, 0);
}
